/** Humidity and dew point describe the same air, so each one's word minds the other's value. */

import { round, type Scale } from '../numbers';
import type { Value } from '../weather/snapshot';

import type { Band } from './reading';
import { bandOf } from './scales';

const STICKY_FROM_C = 13;
export const MUGGY_FROM_C = 18;

const DRY: Band = { from: 0, word: 'Dry', tone: 'orange' };
const MODERATE: Band = { from: 30, word: 'Moderate', tone: 'green' };
const HIGH: Band = { from: 60, word: 'High', tone: 'teal' };
const DAMP: Band = { from: 85, word: 'Damp', tone: 'blue' };

export const SATURATION: Scale<Band> = [DRY, MODERATE, HIGH, DAMP];

export const COMFORT: Scale<Band> = [
  { from: -10, word: 'Not sticky', tone: 'neutral' },
  { from: 5, word: 'Comfortable', tone: 'teal' },
  { from: STICKY_FROM_C, word: 'A little sticky', tone: 'green' },
  { from: 16, word: 'Sticky', tone: 'yellow' },
  { from: MUGGY_FROM_C, word: 'Muggy', tone: 'orange' },
  { from: 21, word: 'Oppressive', tone: 'red' },
  { from: 24, word: 'Stifling', tone: 'violet' },
];

/** Only air that feels sticky is called humid, and such air is never called dry. */
export function humidityWord(humidityPct: number, dewPointC: Value): string {
  const band = bandOf(SATURATION, humidityPct);
  if (dewPointC === null || round(dewPointC) < STICKY_FROM_C) return band.word;
  if (band === DRY) return 'Low';
  if (band === MODERATE && round(dewPointC) < MUGGY_FROM_C) return band.word;
  return band === DAMP ? 'Very humid' : 'Humid';
}

/** Cold air holds little vapour even in fog, when nobody would call it dry or comfortable. */
export function dewPointWord(dewPointC: number, humidityPct: Value): string {
  const band = bandOf(COMFORT, dewPointC);
  if (humidityPct === null || band.from >= STICKY_FROM_C) return band.word;
  const saturation = bandOf(SATURATION, humidityPct);
  if (band !== COMFORT[0]) return saturation === DAMP ? 'Cool' : band.word;
  return saturation === DAMP ? 'Raw' : saturation === HIGH ? 'Crisp' : 'Dry';
}
