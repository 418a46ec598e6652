import type { Place } from '@/core/places';
import type { Span } from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';
import { conditionsAt, valueAt } from '@/core/weather/forecast';
import type { HourField, Snapshot, Value, Values } from '@/core/weather/snapshot';

import { useCachedForecasts } from './weather';

export interface Rank {
  /**
   * Its position, so that rows stay put while places move through them. A list in a browser
   * loses sight of a row that moves, which then would never be fetched.
   */
  id: string;
  place: Place;
  /** The length of its bar, from 0 to 1. Null without a value. */
  share: number | null;
}

/** The instant at which places are compared, and the span for a reading that adds up. */
interface When {
  now: number;
  time: number;
  span: Span;
}

function valueOf(
  { field, totalOver }: Reading,
  snapshot: Snapshot,
  { now, time, span }: When,
): Value {
  if (totalOver) return totalOver(snapshot, span)?.waterMm ?? null;
  const present: Partial<Values<HourField>> = time === now ? conditionsAt(snapshot, now) : {};
  return present[field] ?? valueAt(snapshot, field, time);
}

function rank(places: Place[], values: Value[], { floor, leastSpan }: Reading['chart']): Rank[] {
  const known = values.filter((value) => value !== null);
  // Without a true zero, the lowest place still gets a bar.
  const foot = floor ?? Math.min(...known) - leastSpan / 2;
  const reach = Math.max(leastSpan, Math.max(...known) - foot);
  return places
    .map((place, index) => {
      const value = values[index] ?? null;
      return { place, share: value === null ? null : (value - foot) / reach };
    })
    .sort((a, b) => (b.share ?? -1) - (a.share ?? -1))
    .map((each, index) => ({ ...each, id: String(index) }));
}

/** The places by their cached reading: highest first, missing last. Nothing is fetched. */
export function useRanking(places: Place[], reading: Reading, when: When): Rank[] {
  const snapshots = useCachedForecasts(places);
  const values = snapshots.map((snapshot) => snapshot && valueOf(reading, snapshot, when));
  return rank(places, values, reading.chart);
}
