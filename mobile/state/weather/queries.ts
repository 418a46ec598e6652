/** One query for each place and kind of weather: storage starts it off, the provider renews it. */

import {
  CancelledError,
  onlineManager,
  queryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';

import type { Coordinates } from '@/core/geo';
import { RequestError } from '@/core/http';
import type { CallOptions } from '@/core/open-meteo/client';
import { type Place, sharedCoordinates } from '@/core/places';
import { formatWait } from '@/core/time';
import { type AirQuality, airQualitySchema } from '@/core/weather/air';
import { isExpired } from '@/core/weather/freshness';
import { type Snapshot, snapshotSchema } from '@/core/weather/snapshot';

import { notify } from '../app/notices';
import { openMeteo } from '../network/backend';
import { queryClient } from '../network/query-client';

import { type CacheEntry, createWeatherCache, type WeatherCache } from './cache';

export interface WeatherKind<Data> extends WeatherCache<Data> {
  fetch: (spot: Coordinates, options: CallOptions) => Promise<Data>;
  onFailure?: (place: Place, error: unknown) => void;
}

/** Null when storage has nothing. */
export type Held<Data> = CacheEntry<Data> | null;

export const FORECAST: WeatherKind<Snapshot> = {
  ...createWeatherCache('forecast', snapshotSchema),
  fetch: openMeteo.forecast,
  onFailure(place, error) {
    if (!isOutage()) announceFailure(place, error);
  },
};

/** Its card tells of its own failures. */
export const AIR: WeatherKind<AirQuality> = {
  ...createWeatherCache('air', airQualitySchema),
  fetch: openMeteo.airQuality,
};

export function weatherQuery<Data>(
  kind: WeatherKind<Data>,
  place: Place,
  urgent?: boolean,
): UseQueryOptions<Held<Data>> {
  return queryOptions<Held<Data>>({
    queryKey: [...kind.queryKey, place.id],
    structuralSharing: false,
    async queryFn({ signal }) {
      try {
        return kind.save(place, await kind.fetch(sharedCoordinates(place), { signal, urgent }));
      } catch (error) {
        if (!signal.aborted) kind.onFailure?.(place, error);
        throw error;
      }
    },
  });
}

export function unexpired<Data>(held: Held<Data> | undefined, now: number): Held<Data> {
  return held && !isExpired(held.fetchedAt, now) ? held : null;
}

/** When the provider will take requests again, if it refused one and said so. */
export function retryAtOf(error: unknown): number | null {
  return (error instanceof RequestError && error.retryAt) || null;
}

/** Whether a cached forecast has already failed to update, with none arriving since. */
function isOutage(): boolean {
  const states = queryClient
    .getQueryCache()
    .findAll({ queryKey: FORECAST.queryKey })
    .map(({ state }) => ({ ...state, data: state.data as Held<Snapshot> | undefined }));
  const lastArrival = Math.max(0, ...states.map(({ data }) => data?.fetchedAt ?? 0));
  return states.some(
    ({ data, error, errorUpdatedAt }) => data && error && errorUpdatedAt >= lastArrival,
  );
}

/** A place without a forecast has an error card instead. */
function announceFailure(place: Place, error: unknown): void {
  const now = Date.now();
  const held = queryClient.getQueryData<Held<Snapshot>>([...FORECAST.queryKey, place.id]);
  if (!unexpired(held, now)) return;
  const retryAt = retryAtOf(error);
  const advice = retryAt
    ? `Try again in ${formatWait(retryAt - now)}`
    : 'Showing the last forecast';
  notify(`Couldn't update the weather. ${advice}.`);
}

/** Fetches a place's forecast and air. Someone who asks is owed an answer, in an outage too. */
export async function refreshWeather(place: Place): Promise<void> {
  if (!onlineManager.isOnline()) return notify("You're offline.");
  await Promise.all([
    queryClient.fetchQuery(weatherQuery(FORECAST, place, true)).catch((error: unknown) => {
      if (!(error instanceof CancelledError)) announceFailure(place, error);
    }),
    queryClient.prefetchQuery(weatherQuery(AIR, place, true)),
  ]);
}
