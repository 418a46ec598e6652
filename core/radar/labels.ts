import { clamp, round } from '../numbers';
import { MINUTE } from '../time';
import { amount, type Measure, PERCENT } from '../units';

import type { DrySpell } from './answer';
import type { Motion, RadarSource } from './api';
import { isScanLate } from './frame-list';
import { intensityOf, type Sample, TRACE_MM_PER_HOUR } from './rain';

export const MODEL_LABEL = 'Model estimate';

const HEADINGS = 'north north-east east south-east south south-west west north-west'.split(' ');

/** Slower than this, a direction is noise. */
const STILL_KMH = 5;

type Voice = 'text' | 'spoken';

/** `25 min`, `2 h` or `1 h 5 min`. */
function duration(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, rest > 0 && `${rest} min`].filter(Boolean).join(' ');
}

/** `in 25 min`, `now` or `1 h 5 min ago`. */
export function relativeTime(instant: number, now: number): string {
  const minutes = Math.round(Math.abs(instant - now) / MINUTE);
  if (minutes === 0) return 'now';
  return instant > now ? `in ${duration(minutes)}` : `${duration(minutes)} ago`;
}

/** The same for a frame. A model's stands for the whole step that it begins. */
export function frameAge(time: number, source: RadarSource | null, now: number): string {
  const lasts = source?.kind === 'model' ? source.stepMinutes * MINUTE : 0;
  return time <= now && now < time + lasts ? 'now' : relativeTime(time, now);
}

/** Rounded down, since it is a promise. It breaks only after "Dry". */
export function drySpellLabel({ start, end, open }: DrySpell): string {
  const span = duration(5 * Math.floor((end - start) / MINUTE / 5)).replaceAll(' ', '\u00A0');
  return `Dry ${span}${open ? '+' : ''}`;
}

/** What the map is made from, and how old that is. */
export function sourceLabel(source: RadarSource, scanTime: number, now: number): string {
  const age = scanTime >= now ? 'just now' : relativeTime(scanTime, now);
  const scan = `${source.kind === 'demo' ? 'Demo' : 'Radar'} scan ${age}`;
  const label = source.kind === 'model' ? MODEL_LABEL : scan;
  return isScanLate(source, scanTime, now) ? `${label} · out of date` : label;
}

/** What the map itself must say, lest it pass for recent radar. */
export function caveatOf(source: RadarSource, scanTime: number, now: number): string | null {
  if (isScanLate(source, scanTime, now)) return 'Out of date';
  return { radar: null, model: 'Model', demo: 'Demo' }[source.kind];
}

/** What hatching means. */
export function gapLabel(source: RadarSource | null): string {
  return source?.kind === 'model' ? 'No data' : 'No radar';
}

export function isMoving(motion: Motion | null | undefined): motion is Motion {
  return (motion?.kmh ?? 0) >= STILL_KMH;
}

/** `Moving north-east at 35 km/h` */
export function describeMotion(motion: Motion, wind: Measure, voice: Voice): string {
  if (motion.kmh < STILL_KMH) return 'Barely moving';
  const heading = HEADINGS.at(round(motion.toward / 45) % HEADINGS.length);
  return `Moving ${heading} at ${amount(motion.kmh, wind)[voice]}`;
}

/** To the nearest 5%, and never a certainty either way. */
function describeChance(chance: number, voice: Voice): string {
  const percent = 5 * round(20 * chance);
  const under = percent > 0 ? '' : { text: '<', spoken: 'under ' }[voice];
  return `${under}${amount(clamp(percent, 5, 95), PERCENT)[voice]} chance of rain`;
}

interface Telling {
  source: RadarSource | null;
  rainRate: Measure;
  voice: Voice;
}

/** A sample's rate, with its chance if it is a forecast and else its word. Unknown is not dry. */
export function describeSample(
  { mmPerHour, chance }: Sample,
  isForecast: boolean,
  { source, rainRate, voice }: Telling,
): { rate: string; odds: string | null } {
  if (mmPerHour === null) return { rate: `${gapLabel(source)} here`, odds: null };
  const isDry = mmPerHour < TRACE_MM_PER_HOUR;
  const word = isDry ? null : intensityOf(mmPerHour);
  return {
    rate: isDry ? 'Dry' : amount(mmPerHour, rainRate)[voice],
    odds: isForecast && chance !== null ? describeChance(chance, voice) : word,
  };
}
