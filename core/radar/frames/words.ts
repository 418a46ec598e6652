/** Words for when a frame is, what it is made from, and how its rain moves. */

import { round } from '../../numbers';
import { MINUTE } from '../../time';
import { amount, type Measure } from '../../units';
import type { Motion, RadarSource } from '../api';

import { isScanLate } from './list';

export const MODEL_LABEL = 'Model estimate';

const HEADINGS = 'north north-east east south-east south south-west west north-west'.split(' ');

/** Slower than this, a direction is noise. */
const STILL_KMH = 5;

/** `in 25 min`, `now` or `1 h 5 min ago`. */
export function relativeTime(instant: number, now: number): string {
  const minutes = Math.round(Math.abs(instant - now) / MINUTE);
  if (minutes === 0) return 'now';
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  const span = [hours > 0 && `${hours} h`, rest > 0 && `${rest} min`].filter(Boolean).join(' ');
  return instant > now ? `in ${span}` : `${span} ago`;
}

/** `scan 11 min ago` */
export function scanAge(scanTime: number, now: number): string {
  return `scan ${now - scanTime < MINUTE / 2 ? 'just now' : relativeTime(scanTime, now)}`;
}

/** What a radar's map must say of itself, lest it pass for real and recent rain. */
export function caveatOf(source: RadarSource, scanTime: number, now: number): string | null {
  if (source.kind === 'model') return null;
  if (isScanLate(source, scanTime, now)) return 'Radar out of date';
  return source.kind === 'demo' ? 'Demo rain' : null;
}

/** What hatching means. */
export function gapLabel(source: RadarSource | null): string {
  return source?.kind === 'model' ? 'No data' : 'No radar';
}

export function isMoving(motion: Motion | null | undefined): motion is Motion {
  return (motion?.kmh ?? 0) >= STILL_KMH;
}

/** `Moving north-east at 35 km/h` */
export function describeMotion(motion: Motion, wind: Measure, voice: 'text' | 'spoken'): string {
  if (motion.kmh < STILL_KMH) return 'Barely moving';
  const heading = HEADINGS.at(round(motion.toward / 45) % HEADINGS.length);
  return `Moving ${heading} at ${amount(motion.kmh, wind)[voice]}`;
}
