import { classify, round, type Scale } from '../numbers';

import type { Band, Tone } from './reading';

const KMH_PER_MS = 3.6;

/** Beaufort's limits are in m/s to one decimal. */
const force = (metresPerSecond: number, word: string, tone: Tone): Band => ({
  from: metresPerSecond * KMH_PER_MS,
  word,
  tone,
});

export const BEAUFORT: Scale<Band> = [
  force(0, 'Calm', 'neutral'),
  force(0.3, 'Light air', 'neutral'),
  force(1.6, 'Light breeze', 'neutral'),
  force(3.4, 'Gentle breeze', 'teal'),
  force(5.5, 'Moderate breeze', 'green'),
  force(8, 'Fresh breeze', 'yellow'),
  force(10.8, 'Strong breeze', 'orange'),
  force(13.9, 'Near gale', 'orange'),
  force(17.2, 'Gale', 'red'),
  force(20.8, 'Strong gale', 'red'),
  force(24.5, 'Storm', 'violet'),
  force(28.5, 'Violent storm', 'violet'),
  force(32.7, 'Hurricane force', 'violet'),
];

export function beaufortBand(kmh: number): Band {
  return classify(BEAUFORT, round(kmh / KMH_PER_MS, 1) * KMH_PER_MS);
}

/** From 0, calm, to 12. */
export const beaufortForce = (kmh: number): number => BEAUFORT.indexOf(beaufortBand(kmh));
