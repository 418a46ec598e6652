import type { Place } from '@/core/places';
import type { Span } from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';
import { conditionsAt, valueAt } from '@/core/weather/forecast';
import type { HourField, Snapshot, Value, Values } from '@/core/weather/snapshot';

import { usePlaces } from '../places';

import { useCachedForecasts } from '.';

const NONE: Place[] = [];

/** The places to rank, each with its cached forecast. */
export interface Rivals {
  places: Place[];
  snapshots: (Snapshot | null)[];
}

/** Nothing is fetched. One place alone is no ranking. */
export function useRivals(): Rivals {
  const saved = usePlaces();
  const places = saved.length > 1 ? saved : NONE;
  return { places, snapshots: useCachedForecasts(places) };
}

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

/** Highest first, missing last. */
export function rank({ places, snapshots }: Rivals, reading: Reading, when: When): Rank[] {
  const { floor, leastSpan } = reading.chart;
  const values = snapshots.map((snapshot) => snapshot && valueOf(reading, snapshot, when));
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
