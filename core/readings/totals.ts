/** What falls over a stretch of time. Snow is measured as snow, and never as the water in it. */

import { round } from '../numbers';
import { HOUR } from '../time';
import { type Amount, amount, type Measures } from '../units';
import { type Hour, hoursFrom } from '../weather/forecast';
import { precipitationOf } from '../weather/precipitation';
import type { Snapshot } from '../weather/snapshot';

import type { Span } from './moment';

export interface Fallen {
  /** All of it as water, which is how rain and snow compare. */
  waterMm: number;
  liquidMm: number;
  snowCm: number;
}

/** An hour counts by the share of it that lies in the span. Null if any amount is unknown. */
export function fallenIn(
  hours: readonly { time: number; end: number; row: Hour }[],
  [from, to]: Span,
): Fallen | null {
  let [water, liquid, snow] = [0, 0, 0];
  for (const { time, end, row } of hours) {
    const share = Math.max(0, Math.min(end, to) - Math.max(time, from)) / HOUR;
    if (share === 0) continue;
    if (row.precipMm === null) return null;
    const { liquidMm, snowCm } = precipitationOf(row);
    water += share * row.precipMm;
    liquid += share * (liquidMm ?? 0);
    snow += share * (snowCm ?? 0);
  }
  return { waterMm: round(water, 4), liquidMm: round(liquid, 4), snowCm: round(snow, 4) };
}

/** Null unless the forecast has every hour of the span, since a part would pass for the whole. */
export function fallenBetween(snapshot: Snapshot, span: Span): Fallen | null {
  const [from, to] = span;
  const hours = hoursFrom(snapshot, from, Math.ceil((to - from) / HOUR) + 1).map((row) => ({
    time: row.time,
    end: row.time + HOUR,
    row,
  }));
  const isCovered = (hours[0]?.time ?? to) <= from && (hours.at(-1)?.end ?? from) >= to;
  return isCovered ? fallenIn(hours, span) : null;
}

/** An amount in its own unit. It is named where it could be taken for the other kind. */
export interface Portion {
  shown: Amount;
  of: 'snow' | 'rain' | null;
}

/** Rain, snow, or both with the greater first. Nothing is `0 mm`. */
export function portionsOf(fallen: Fallen, measures: Measures): [Portion, ...Portion[]] {
  const { waterMm, liquidMm, snowCm } = fallen;
  if (snowCm === 0) return [{ shown: amount(waterMm, measures.rain), of: null }];
  const snow: Portion = { shown: amount(snowCm, measures.snow), of: 'snow' };
  const rain: Portion = { shown: amount(liquidMm, measures.rain), of: 'rain' };
  if (liquidMm === 0) return [snow];
  return liquidMm > waterMm / 2 ? [rain, snow] : [snow, rain];
}

/** `9 mm`, or `12 cm of snow and 3 mm of rain`. */
export function sayPortions(portions: readonly Portion[], voice: 'text' | 'spoken'): string {
  return portions.map(({ shown, of }) => shown[voice] + (of ? ` of ${of}` : '')).join(' and ');
}
