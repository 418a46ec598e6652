import type { Place } from '@/core/places';
import { sampleAt, type Span } from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';
import { conditionsAt } from '@/core/weather/forecast';
import type { Snapshot, Value } from '@/core/weather/snapshot';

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

/**
 * The places by their cached reading at `time`, or its total over `span`: highest first, missing
 * last. Nothing is fetched.
 */
export function useRanking(
  places: Place[],
  { field, chart, totalOver }: Reading,
  now: number,
  time: number,
  span: Span,
): Rank[] {
  const valueOf = (snapshot: Snapshot): Value => {
    if (totalOver) return totalOver(snapshot, span)?.waterMm ?? null;
    const { values } = sampleAt(snapshot, time);
    return (time === now ? { ...values, ...conditionsAt(snapshot, now) } : values)[field];
  };
  const values = useCachedForecasts(places).map((snapshot) => snapshot && valueOf(snapshot));
  const known = values.filter((value) => value !== null);
  // Without a true zero, the lowest place still gets a bar.
  const foot = chart.floor ?? Math.min(...known) - chart.leastSpan / 2;
  const reach = Math.max(chart.leastSpan, Math.max(...known) - foot);
  return places
    .map((place, index) => {
      const value = values[index] ?? null;
      return { place, share: value === null ? null : (value - foot) / reach };
    })
    .sort((a, b) => (b.share ?? -1) - (a.share ?? -1))
    .map((rank, index) => ({ ...rank, id: String(index) }));
}
