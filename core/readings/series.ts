/** One quantity over a stretch of time. */

import type { HourField, Value } from '../weather/snapshot';

import { AHEAD_HOURS, type Moment, type HourValues, type Stretch } from './moment';

export interface Point {
  time: number;
  value: Value;
}

/** A sample that has the wanted value. */
export interface KnownPoint extends HourValues {
  value: number;
}

export function knownOf(stretch: Stretch, field: HourField): KnownPoint[] {
  const known: KnownPoint[] = [];
  for (const { time, values } of stretch) {
    const value = values[field];
    if (value !== null) known.push({ time, values, value });
  }
  return known;
}

/** Whether no coming hour lacks the field, as a claim about all of them needs. */
export function isComplete(ahead: Stretch, field: HourField): boolean {
  return knownOf(ahead, field).length > AHEAD_HOURS;
}

/** The first of the items that score highest. */
export function best<Item>(
  items: readonly Item[],
  score: (item: Item) => number,
): Item | undefined {
  return items.reduce<Item | undefined>(
    (found, item) => (found === undefined || score(item) > score(found) ? item : found),
    undefined,
  );
}

export interface Extremes {
  low: KnownPoint;
  high: KnownPoint;
}

export function extremesOf(series: readonly KnownPoint[]): Extremes | null {
  const [low, high] = [best(series, ({ value }) => -value), best(series, ({ value }) => value)];
  return low && high ? { low, high } : null;
}

/** Every earlier and later pair that lies at most `within` apart. */
export function pairsOf<Item extends { time: number }>(
  series: readonly Item[],
  within = Infinity,
): [from: Item, to: Item][] {
  return series.flatMap((from, index) =>
    series
      .slice(index + 1)
      .filter((to) => to.time - from.time <= within)
      .map((to): [Item, Item] => [from, to]),
  );
}

/** The hours between two instants, with the present value among them. */
export function pointsAround(at: Moment, field: HourField, from: number, to: number): Point[] {
  const { hourly } = at.snapshot;
  const hours = hourly.time.flatMap((time, row) =>
    time >= from && time <= to && time !== at.time
      ? { time, value: hourly[field][row] ?? null }
      : [],
  );
  return [...hours, { time: at.time, value: at.values[field] }].sort((a, b) => a.time - b.time);
}
