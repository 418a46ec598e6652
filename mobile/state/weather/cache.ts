import { z } from 'zod';

import type { Place } from '@/core/places';
import { isExpired } from '@/core/weather/freshness';

import { queryClient } from '../network/query-client';
import { CACHE_PREFIX, dropCached, readEntry, writeEntry } from '../storage/entries';

const QUERY_ROOT = 'weather';

const originSchema = z.object({ name: z.string(), lat: z.number(), lon: z.number() });

export interface CacheEntry<Data> {
  fetchedAt: number;
  /** Where this was fetched for. The current location may have moved on since. */
  origin: z.infer<typeof originSchema>;
  data: Data;
}

/** One kind of weather in storage, with an entry for each place. */
export interface WeatherCache<Data> {
  /** Followed by a place's id, the key of the query that holds its entry. */
  queryKey: readonly string[];
  /** Starts a place's query off with its stored entry, or with null. */
  restore: (placeId: string) => Promise<void>;
  save: (place: Place, data: Data) => CacheEntry<Data>;
}

export function createWeatherCache<Data extends { fetchedAt: number }>(
  kind: string,
  schema: z.ZodType<Data>,
): WeatherCache<Data> {
  const entrySchema = z.object({ fetchedAt: z.number(), origin: originSchema, data: schema });
  const storageKey = (placeId: string): string => `${CACHE_PREFIX}${kind}:${placeId}`;
  const queryKey = [QUERY_ROOT, kind];

  return {
    queryKey,

    async restore(placeId) {
      const key = [...queryKey, placeId];
      const isEmpty = (): boolean => queryClient.getQueryData(key) === undefined;
      if (!isEmpty()) return;
      const stored = await readEntry(storageKey(placeId), entrySchema);
      if (isEmpty()) queryClient.setQueryData(key, stored);
    },

    save({ id, name, lat, lon }, data) {
      const entry = { fetchedAt: data.fetchedAt, origin: { name, lat, lon }, data };
      void writeEntry(storageKey(id), entry);
      return entry;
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
