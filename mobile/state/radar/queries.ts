import {
  queryOptions,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Coordinates } from '@/core/geo';
import { type Place, sharedCoordinates } from '@/core/places';
import {
  type FrameList,
  frameListSchema,
  type PointSeries,
  pointSeriesSchema,
} from '@/core/radar/api';
import { freshRadarSamples, type RainSeries } from '@/core/radar/rain';
import { MINUTE, SECOND } from '@/core/time';

import { requestBackend } from '../backend';
import { useNow } from '../clock';
import { queryClient } from '../queries';

const REFRESH = 10 * MINUTE;
const RETRY = 15 * SECOND;

/** Coming back to the radar after this long is worth a new scan. */
const FRESH_FOR = 2 * MINUTE;

const at = ({ lat, lon }: Coordinates): string => `?lat=${lat}&lon=${lon}`;

function pointQuery(spot: Coordinates): UseQueryOptions<PointSeries> {
  return queryOptions<PointSeries>({
    queryKey: ['radar-point', spot],
    queryFn: ({ signal }) =>
      requestBackend(`/radar/point${at(spot)}`, pointSeriesSchema, { signal }),
    staleTime: FRESH_FOR,
  });
}

/** The rain at a spot. It is asked for only while `active`. */
export function usePointSeries(spot: Coordinates, active: boolean): PointSeries | undefined {
  return useQuery({ ...pointQuery(spot), enabled: active, refetchInterval: REFRESH }).data;
}

export interface Radar {
  list: FrameList;
  /** Fetched with the list, so that map, graph and sentence tell of the same scan. */
  point: PointSeries | undefined;
}

export function useRadar(spot: Coordinates, active: boolean): UseQueryResult<Radar> {
  return useQuery<Radar>({
    queryKey: ['radar', spot],
    enabled: active,
    staleTime: FRESH_FOR,
    refetchInterval: ({ state }) =>
      state.error ? RETRY : state.data?.list.unavailable ? FRESH_FOR : REFRESH,
    queryFn: async ({ signal }) => {
      const list = await requestBackend(`/radar/frames${at(spot)}`, frameListSchema, { signal });
      const point = await queryClient
        .fetchQuery({ ...pointQuery(spot), staleTime: 0 })
        .catch(() => undefined);
      return { list, point };
    },
  });
}

/** The radar's view of a place, while it is recent enough to go by. It is fetched only while `active`. */
export function useFreshRadar(place: Place, active: boolean): RainSeries | null {
  const now = useNow();
  const point = usePointSeries(sharedCoordinates(place), active);
  return useMemo(() => {
    const samples = freshRadarSamples(point, now);
    const scanTime = (point?.scanTime ?? 0) * SECOND;
    return samples.length > 0 ? { basis: 'radar', samples, scanTime } : null;
  }, [point, now]);
}
