import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import type { Place } from '@/core/places';
import { isExpired } from '@/core/weather/freshness';

import { queryClient } from './queries';
import { CACHE_PREFIX, dropCached, readEntry, writeEntry } from './storage';

const QUERY_ROOT = 'cached-weather';

const originSchema = z.object({ name: z.string(), lat: z.number(), lon: z.number() });

export interface CacheEntry<Data> {
  fetchedAt: number;
  /** Where this was fetched for. The current location may have moved on since. */
  origin: z.infer<typeof originSchema>;
  data: Data;
}

export interface WeatherCache<Data> {
  /** A place's entry: read from storage once, then kept up to date by `put`. */
  query: (placeId: string) => UseQueryOptions<CacheEntry<Data> | null>;
  put: (place: Place, data: Data) => void;
}

export function createWeatherCache<Data extends { fetchedAt: number }>(
  kind: string,
  schema: z.ZodType<Data>,
  upgrade: (first: CacheEntry<Data>) => Data,
): WeatherCache<Data> {
  const entrySchema = z.object({ fetchedAt: z.number(), origin: originSchema, data: schema });
  const storageKey = (placeId: string): string => `${CACHE_PREFIX}${kind}:${placeId}`;

  const query: WeatherCache<Data>['query'] = (placeId) =>
    queryOptions<CacheEntry<Data> | null>({
      queryKey: [QUERY_ROOT, kind, placeId],
      queryFn: () =>
        readEntry(storageKey(placeId), entrySchema, (first) => ({
          ...first,
          data: upgrade(first),
        })),
      staleTime: Infinity,
      networkMode: 'always',
    });

  return {
    query,
    put({ id, name, lat, lon }, data) {
      const entry = { fetchedAt: data.fetchedAt, origin: { name, lat, lon }, data };
      queryClient.setQueryData(query(id).queryKey, entry);
      void writeEntry(storageKey(id), entry);
    },
  };
}

/** Leaves places and settings. What is on screen is fetched again. */
export async function clearWeatherCache(): Promise<void> {
  await dropCached(() => true);
  await queryClient.resetQueries({ queryKey: [QUERY_ROOT] });
}

export function purgeExpiredWeather(): Promise<void> {
  return dropCached((fetchedAt) => isExpired(fetchedAt, Date.now()));
}
