import { useQueries } from '@tanstack/react-query';

import type { Place } from '@/core/places';
import { conditionsAt } from '@/core/weather/forecast';
import { isExpired } from '@/core/weather/freshness';
import type { StateField } from '@/core/weather/snapshot';

import { useNow } from './clock';
import { forecastCache } from './weather';

/** The places by their cached value of a field: highest first, missing last. Nothing is fetched. */
export function useRanking(places: Place[], field: StateField): Place[] {
  const now = useNow();
  const entries = useQueries({ queries: places.map(({ id }) => forecastCache.query(id)) });
  return places
    .map((place, index) => {
      const entry = entries[index]?.data;
      const usable = entry && !isExpired(entry.fetchedAt, now);
      return {
        place,
        value: (usable ? conditionsAt(entry.data, now)[field] : null) ?? -Number.MAX_VALUE,
      };
    })
    .sort((a, b) => b.value - a.value)
    .map(({ place }) => place);
}
