import { onlineManager, useQueries, useQuery } from '@tanstack/react-query';

import { type Coordinates, sharesWeather } from '@/core/geo';
import { type Failure, RequestError } from '@/core/http';
import type { CallOptions } from '@/core/open-meteo/client';
import { type Place, sharedCoordinates } from '@/core/places';
import { MINUTE } from '@/core/time';
import { type AirQuality, airQualitySchema } from '@/core/weather/air';
import { isExpired, isFresh } from '@/core/weather/freshness';
import { type Snapshot, snapshotSchema } from '@/core/weather/snapshot';

import { openMeteo } from './backend';
import { useNow } from './clock';
import { notify } from './notices';
import { usePlaceName } from './places';
import { createWeatherCache, type WeatherCache } from './weather-cache';
import { upgradeAirQuality, upgradeSnapshot } from './weather-upgrade';

const RETRY_EVERY = 2 * MINUTE;

interface Feed<Data> {
  name: string;
  cache: WeatherCache<Data>;
  fetch: (spot: Coordinates, options: CallOptions) => Promise<Data>;
}

export const forecastCache = createWeatherCache('forecast', snapshotSchema, upgradeSnapshot);

const FORECAST: Feed<Snapshot> = {
  name: 'forecast',
  cache: forecastCache,
  fetch: openMeteo.forecast,
};

const AIR: Feed<AirQuality> = {
  name: 'air',
  cache: createWeatherCache('air', airQualitySchema, upgradeAirQuality),
  fetch: openMeteo.airQuality,
};

export type Problem = Failure | 'offline';

export interface Weather<Data> {
  /** Cached data comes at once, however stale, while newer data is fetched. */
  data: Data | null;
  /** The name that goes with `data`: the old one, after a move, until the new weather is in. */
  name: string;
  stale: boolean;
  /** True while storage or the provider is being asked. */
  loading: boolean;
  /** Why the last attempt to fetch came to nothing. */
  problem: Problem | null;
  refresh: () => Promise<void>;
}

export interface WeatherOptions {
  /** For the place that the user is looking at. */
  urgent?: boolean;
  /** Reads the cache and leaves the provider alone. */
  cachedOnly?: boolean;
}

/** The feeds whose last request failed. An outage is announced when the first one joins. */
const failing = new Set<string>();

function announceOutage(feed: string): void {
  if (failing.size === 0) notify("Couldn't update the weather. Showing the last forecast.");
  failing.add(feed);
}

function problemOf(error: Error | null): Problem | null {
  return error && (error instanceof RequestError ? error.failure : 'unreachable');
}

function useFeed<Data>(
  feed: Feed<Data>,
  place: Place,
  { urgent, cachedOnly }: WeatherOptions = {},
): Weather<Data> {
  const now = useNow();
  const name = usePlaceName(place);
  const cached = useQuery(feed.cache.query(place.id));
  const entry = cached.data && !isExpired(cached.data.fetchedAt, now) ? cached.data : null;
  const moved = entry !== null && !sharesWeather(entry.origin, place);
  const stale = entry === null || moved || !isFresh(entry.fetchedAt, now);
  const spot = sharedCoordinates(place);

  // This query only keeps the cache filled. It runs for as long as the entry is stale.
  const update = useQuery({
    queryKey: ['weather-update', feed.name, place.id, spot],
    enabled: cached.isSuccess && stale && !cachedOnly,
    refetchInterval: RETRY_EVERY,
    queryFn: async ({ signal }) => {
      try {
        feed.cache.put(place, await feed.fetch(spot, { signal, urgent }));
        failing.delete(feed.name);
        return null;
      } catch (error) {
        if (entry && !signal.aborted) announceOutage(feed.name);
        throw error;
      }
    },
  });

  return {
    data: entry?.data ?? null,
    name: moved ? entry.origin.name : name,
    stale,
    loading: cached.isPending || update.isFetching,
    problem: update.isPaused ? 'offline' : problemOf(update.error),
    async refresh() {
      if (!onlineManager.isOnline()) return notify("You're offline.");
      // Someone who asks again is owed an answer again.
      failing.clear();
      await update.refetch({ cancelRefetch: false });
    },
  };
}

export function useForecast(place: Place, options?: WeatherOptions): Weather<Snapshot> {
  return useFeed(FORECAST, place, options);
}

export function useAirQuality(place: Place, options?: WeatherOptions): Weather<AirQuality> {
  return useFeed(AIR, place, options);
}

/** What is cached for each place, in order. Nothing is fetched. */
export function useCachedForecasts(places: readonly Place[]): (Snapshot | null)[] {
  const now = useNow();
  const entries = useQueries({ queries: places.map(({ id }) => forecastCache.query(id)) });
  return entries.map(({ data }) => (data && !isExpired(data.fetchedAt, now) ? data.data : null));
}
