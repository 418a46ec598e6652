/** What a chart's edges and background show. */

import { scaleLinear } from 'd3-scale';

import { sayHour } from '@/core/readings/speech';
import { HOUR, localDate, localHour, shortWeekday, startOfDate } from '@/core/time';
import { amount, fromMetric, type Measure, toMetric } from '@/core/units';

import type { Span } from './geometry';
import type { Plot } from './plot';

const VALUE_TICKS = 4;

/** In points. A value nearer to the plot's edge would stick out of it. */
const TICK_MARGIN = 6;

export interface Tick {
  at: number;
  label: string;
}

/** `21°`, `60%` or `52`: a longer unit stands beside the chart, unless it varies with the value. */
export function shortValue(value: number, measure: Measure): string {
  const { digits, symbol, text } = amount(value, measure);
  return symbol.length === 1 || measure.fine ? text : digits;
}

/** Round numbers in the user's unit. */
export function valueTicks({ y, height, style, measure, points }: Plot): Tick[] {
  if (points.every(({ value }) => value === null)) return [];
  const ends = [style.floor ?? y.invert(height - TICK_MARGIN), y.invert(TICK_MARGIN)];
  const shown = scaleLinear(
    ends.map((end) => fromMetric(end, measure)),
    [0, 1],
  );
  return shown.ticks(VALUE_TICKS).map((tick) => {
    const at = toMetric(tick, measure);
    return { at, label: shortValue(at, { ...measure, fine: undefined }) };
  });
}

/** Every so many hours by the place's clock. A midnight that starts another day names it. */
export function hourTicks({ span: [from, to], present }: Plot, every: number): Tick[] {
  const { zone } = present.snapshot;
  const ticks: Tick[] = [];
  for (let at = startOfDate(localDate(from, zone), zone); at < to; at += HOUR) {
    const hour = localHour(at, zone);
    if (at < from || hour % every !== 0) continue;
    const label =
      hour === 0 && at > from ? shortWeekday(localDate(at, zone)) : sayHour(present, at);
    ticks.push({ at, label });
  }
  return ticks;
}

/** Dusk and dawn fall halfway between a light sample and a dark one. */
export function nightsOf({ samples, span }: Plot): Span[] {
  const nights: [number, number][] = [];
  samples.forEach(({ time, values }, index) => {
    if (values.isDay !== 0) return;
    const [before, after] = [samples[index - 1], samples[index + 1]];
    const start = before ? (before.time + time) / 2 : span[0];
    const end = after ? (time + after.time) / 2 : span[1];
    const last = nights.at(-1);
    if (last?.[1] === start) last[1] = end;
    else nights.push([start, end]);
  });
  return nights;
}
