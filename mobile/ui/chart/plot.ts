import { scaleLinear } from 'd3-scale';

import { clamp } from '@/core/numbers';
import type { Moment } from '@/core/readings/moment';
import type { Point, Reading } from '@/core/readings/reading';
import { amount, fromMetric, type Measure, toMetric } from '@/core/units';
import type { StateField } from '@/core/weather/snapshot';
import { TONES } from '@/theme/tones';

import { across, type Axis, type Span, timeSpan, upward, valueSpan } from './geometry';

const TICKS = 4;

/** The room that a band's word takes, and where it may start. */
const WORD = { width: 30, height: 9, starts: [0, 70, 35, 52] };

/** A chart, worked out and ready to draw. Its values are in the stored unit. */
export interface Plot {
  x: Axis;
  y: Axis;
  span: Span;
  zone: string;
  now: number;
  main: { points: Point[]; color: string };
  companion?: Point[];
  ticks: { value: number; label: string }[];
  /** `wordAt` is where the band's word starts, clear of the lines; null where it has no room. */
  bands: { top: number; bottom: number; color: string; word: string; wordAt: number | null }[];
  nights: Span[];
}

function nightsOf(moments: readonly Moment[]): Span[] {
  const nights: [number, number][] = [];
  moments.forEach(({ time, values }, index) => {
    if (values.isDay !== 0) return;
    const end = moments[index + 1]?.time ?? time;
    const last = nights.at(-1);
    if (last?.[1] === time) last[1] = end;
    else nights.push([time, end]);
  });
  return nights;
}

/** Round numbers in the user's unit, and the span that they frame. */
function ruler([low, high]: Span, measure: Measure): { span: Span; ticks: Plot['ticks'] } {
  const shown = scaleLinear(
    [low, high].map((end) => fromMetric(end, measure)),
    [0, 1],
  ).nice(TICKS);
  const [from = low, to = high] = shown.domain().map((end) => toMetric(end, measure));
  const ticks = shown.ticks(TICKS).map((tick) => {
    const value = toMetric(tick, measure);
    const { digits, symbol } = amount(value, { ...measure, fine: undefined });
    return { value, label: symbol.length === 1 ? digits + symbol : digits };
  });
  return { span: [from, to], ticks };
}

function clearStart(lines: { x: number; y: number }[][], top: number): number | null {
  const isClear = (start: number): boolean =>
    lines.every((line) => {
      const beside = line.filter(({ x }) => x >= start && x <= start + WORD.width);
      return beside.every(({ y }) => y < top) || beside.every(({ y }) => y > top + WORD.height);
    });
  return WORD.starts.find(isClear) ?? null;
}

export function plotOf(
  { field, measure, chart }: Pick<Reading, 'field' | 'measure' | 'chart'>,
  moments: readonly Moment[],
  present: Moment,
): Plot {
  const series = (of: StateField): Point[] =>
    moments.map(({ time, values }) => ({ time, value: values[of] }));
  const points = series(field);
  const companion = chart.companion && series(chart.companion.field);
  const range = valueSpan([...points, ...(companion ?? [])], chart.leastSpan, chart.floor);
  const { span: values, ticks } = ruler(range, measure(present.measures));
  const y = upward(values);
  const edge = (value: number): number => y(clamp(value, ...values));

  const span = timeSpan(moments);
  const x = across(span);
  const drawn = [points, companion ?? []].map((line) =>
    line.flatMap(({ time, value }) => (value === null ? [] : { x: x(time), y: y(value) })),
  );

  const bands = (chart.bands ?? []).map(({ from, word, tone }, index, all) => {
    const top = edge(all[index + 1]?.from ?? Infinity);
    const bottom = index === 0 ? 100 : edge(from);
    const wordAt = bottom - top < WORD.height ? null : clearStart(drawn, top);
    return { top, bottom, color: TONES[tone], word, wordAt };
  });
  return {
    x,
    y,
    span,
    zone: present.snapshot.zone,
    now: present.time,
    main: { points, color: TONES[chart.tone] },
    companion,
    ticks: points.some(({ value }) => value !== null) ? ticks : [],
    bands: bands.filter(({ top, bottom, word }) => word && bottom > top),
    nights: nightsOf(moments),
  };
}
