import { useQuery } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { type Coordinates, sharesWeather } from '@/core/geo';
import { type Failure, RequestError } from '@/core/http';
import type { Place } from '@/core/places';
import { MINUTE } from '@/core/time';
import type { AirQuality } from '@/core/weather/air';
import { isFresh } from '@/core/weather/freshness';
import type { Snapshot } from '@/core/weather/snapshot';

import { useNow } from '../app/clock';
import { queryClient, useIsOnline } from '../network/query-client';
import { usePlaceName } from '../places';

import {
  AIR,
  type WeatherKind,
  FORECAST,
  type Held,
  refreshWeather,
  retryAtOf,
  unexpired,
  weatherQuery,
} from './queries';

const RETRY_EVERY = 2 * MINUTE;

export type Problem = Failure | 'offline';

export interface Weather<Data> {
  /** Cached data comes at once, however stale, while newer data is fetched. */
  data: Data | null;
  /** The name that goes with `data`: the old one, after a move, until the new weather is in. */
  name: string;
  /** Where `name` is. */
  spot: Coordinates;
  /** True when `data` can't be kept up to date: offline, or stale since an attempt failed. */
  behind: boolean;
  /** True while storage or the provider is being asked. */
  loading: boolean;
  /** Why the last attempt to fetch came to nothing. */
  problem: Problem | null;
  /** When the provider will take requests again, if it has said. */
  retryAt: number | null;
  /** Fetches both the forecast and the air. */
  refresh: () => Promise<void>;
}

export interface WeatherOptions {
  /** For the place that the user is looking at. */
  urgent?: boolean;
  /** Reads the cache and leaves the provider alone. */
  cachedOnly?: boolean;
}

function isStale(held: Held<unknown>, place: Place, now: number): boolean {
  return !held || !sharesWeather(held.origin, place) || !isFresh(held.fetchedAt, now);
}

function problemOf(error: Error | null): Problem | null {
  return error && (error instanceof RequestError ? error.failure : 'unreachable');
}

function useWeather<Data>(
  kind: WeatherKind<Data>,
  place: Place,
  { urgent, cachedOnly }: WeatherOptions = {},
): Weather<Data> {
  const now = useNow();
  const online = useIsOnline();
  const name = usePlaceName(place);
  const { data, error, isEnabled, isFetching, isPaused, refetch } = useQuery({
    ...weatherQuery(kind, place, urgent),
    enabled: ({ state }) =>
      !cachedOnly &&
      state.data !== undefined &&
      isStale(state.data, place, now) &&
      now >= (retryAtOf(state.error) ?? now),
    refetchInterval: RETRY_EVERY,
  });

  // The library sees the weather age. It doesn't act on an entry that is stale as it comes in.
  useEffect(() => {
    if (data === undefined) void kind.restore(place.id);
    else if (isEnabled) void refetch({ cancelRefetch: false });
  }, [kind, place, data, isEnabled, refetch]);

  const entry = unexpired(data, now);
  const loading = data === undefined || isFetching || (isEnabled && !isPaused && !error);
  const left = entry && !sharesWeather(entry.origin, place) ? entry.origin : null;
  return {
    data: entry?.data ?? null,
    name: left?.name ?? name,
    spot: left ?? place,
    behind:
      entry !== null && (!online || (isStale(entry, place, now) && (error !== null || !loading))),
    loading,
    problem: isPaused ? 'offline' : problemOf(error),
    retryAt: retryAtOf(error),
    refresh: () => refreshWeather(place),
  };
}

export function useForecast(place: Place, options?: WeatherOptions): Weather<Snapshot> {
  return useWeather(FORECAST, place, options);
}

/** It stands under the forecast's name, so after a move it is withheld while the two differ. */
export function useAirQuality(place: Place, options?: WeatherOptions): Weather<AirQuality> {
  const { name, spot } = useForecast(place, { ...options, cachedOnly: true });
  const air = useWeather(AIR, place, options);
  return { ...air, name, spot, data: sharesWeather(air.spot, spot) ? air.data : null };
}

/** The forecasts that are in memory, by their place's id. */
function heldForecasts(): Map<unknown, Held<Snapshot> | undefined> {
  const entries = queryClient.getQueriesData<Held<Snapshot>>({ queryKey: FORECAST.queryKey });
  return new Map(entries.map(([key, held]) => [key.at(-1), held]));
}

/** What is cached for each place, in order. Nothing is fetched. */
export function useCachedForecasts(places: readonly Place[]): (Snapshot | null)[] {
  const now = useNow();
  const [held, setHeld] = useState(heldForecasts);

  // One subscription: an observer for each of hundreds of queries takes too long to set up.
  useEffect(() => {
    const follow = debounce(() => {
      const latest = heldForecasts();
      setHeld((before) => {
        // The library drops a query that has no observer, so what was seen is kept.
        const next = new Map([...before, ...latest]);
        return shallow(before, next) ? before : next;
      });
    });
    const unsubscribe = queryClient.getQueryCache().subscribe(follow);
    const known = heldForecasts();
    for (const { id } of places) if (known.get(id) === undefined) void FORECAST.restore(id);
    follow();
    return () => {
      unsubscribe();
      follow.cancel();
    };
  }, [places]);

  return places.map(({ id }) => unexpired(held.get(id), now)?.data ?? null);
}
