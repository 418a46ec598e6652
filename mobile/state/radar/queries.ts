/** Every request for radar. Home and Radar share them, so that they can't disagree. */

import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Coordinates } from '@/core/geo';
import { RequestError } from '@/core/http';
import { type Place, sharedCoordinates } from '@/core/places';
import { framesReplySchema, pointReplySchema } from '@/core/radar/api';
import { freshRadar, type FrameList, frameListOf, seriesOf } from '@/core/radar/frames/list';
import type { RainSeries } from '@/core/radar/rain/series';
import { MINUTE, SECOND } from '@/core/time';

import { useNow } from '../app/clock';
import { requestBackend } from '../network/backend';
import { queryClient } from '../network/query-client';

const REFRESH = 10 * MINUTE;
const RETRY = 10 * SECOND;

/** Coming back to the radar after this long is worth a new scan. */
const FRESH_FOR = 2 * MINUTE;

const GONE = 410;

/** One lost request is made up for at once. A silent server would only keep the user waiting. */
const SECOND_TRY = {
  retry: (failures: number, error: Error) =>
    failures === 0 && error instanceof RequestError && error.failure !== 'timeout',
  retryDelay: 0,
};

/** `scans` is radar alone, and free. The others spend the backend's budget for model maps. */
const LIST_OPTIONS = { scans: '&only=radar', map: '', day: '&range=24h' };

type ListKind = keyof typeof LIST_OPTIONS;

const at = ({ lat, lon }: Coordinates): string => `lat=${lat}&lon=${lon}`;
const listKey = (kind: ListKind, spot: Coordinates): unknown[] => ['radar', kind, spot];

/** Also while the next attempt is under way, when the query itself forgets its error. */
function hasFailed({ errorUpdatedAt, dataUpdatedAt }: UseQueryResult): boolean {
  return errorUpdatedAt > dataUpdatedAt;
}

function useList(kind: ListKind, place: Place, enabled: boolean): UseQueryResult<FrameList> {
  const spot = sharedCoordinates(place);
  return useQuery<FrameList>({
    ...SECOND_TRY,
    queryKey: listKey(kind, spot),
    enabled,
    staleTime: FRESH_FOR,
    refetchInterval: ({ state }) =>
      state.error ? RETRY : state.data?.unavailable ? FRESH_FOR : REFRESH,
    queryFn: async ({ signal }) => {
      const path = `/radar/frames?${at(spot)}${LIST_OPTIONS[kind]}`;
      const list = frameListOf(await requestBackend(path, framesReplySchema, { signal }));
      // Radar may have come in since the first request.
      if (kind === 'map' && freshRadar(list, Date.now())) {
        queryClient.setQueryData(listKey('scans', spot), list);
      }
      return list;
    },
  });
}

/** Asks again for whatever radar is on screen. */
export function refreshRadar(): Promise<void> {
  return queryClient.refetchQueries({ queryKey: ['radar'], type: 'active' });
}

/** The radar's view of a place, while it is recent enough to go by. Fetched only while `active`. */
export function useFreshRadar(place: Place, active: boolean): RainSeries | null {
  return freshRadar(useList('scans', place, active).data, useNow());
}

/** True while radar may be about to overrule whatever the forecast says of a place. */
export function useIsRadarPending(place: Place, active: boolean): boolean {
  const now = useNow();
  const scans = useList('scans', place, active);
  const { data, dataUpdatedAt, isFetching } = scans;
  const hasLapsed = !data || (freshRadar(data, dataUpdatedAt) !== null && !freshRadar(data, now));
  return hasLapsed && isFetching && !hasFailed(scans);
}

export interface FrameListRequest {
  /** The last one loaded, also after a failure. */
  list: FrameList | undefined;
  /** A list that may have frames is still to come. */
  loading: boolean;
  failed: boolean;
}

/** The frames for a place's map: its radar's, or else a model's. */
export function useFrameList(place: Place, active: boolean): FrameListRequest {
  const now = useNow();
  const scans = useList('scans', place, active);
  const lacksRadar = scans.data !== undefined && !freshRadar(scans.data, now);
  const map = useList('map', place, active && lacksRadar && !scans.isFetching);
  return {
    list: (lacksRadar && map.data) || scans.data,
    loading: !(lacksRadar ? map : scans).data,
    failed: hasFailed(scans) || (lacksRadar && hasFailed(map)),
  };
}

/** The model's frames for the next day. It is asked for only while `wanted`. */
export function useDayList(place: Place, wanted: boolean): FrameListRequest {
  const day = useList('day', place, wanted);
  return { list: day.data, loading: !day.data, failed: hasFailed(day) };
}

/** Starts a newly saved spot on the frames that it was tapped in, until it has lists of its own. */
export function lendLists(from: Place, spot: Coordinates): void {
  for (const kind of ['scans', 'map'] as const) {
    const list = queryClient.getQueryData<FrameList>(listKey(kind, sharedCoordinates(from)));
    if (!list) continue;
    const series = queryClient.getQueryData<RainSeries>(spotQuery(spot, list).queryKey) ?? null;
    queryClient.setQueryData(listKey(kind, spot), { ...list, series }, { updatedAt: 0 });
  }
}

export function spotQuery(
  spot: Coordinates | null,
  list: FrameList | undefined,
): UseQueryOptions<RainSeries | null> {
  const id = list?.id;
  return {
    ...SECOND_TRY,
    queryKey: ['radar', 'spot', spot, id],
    staleTime: Infinity,
    queryFn: async ({ signal }) => {
      if (!spot || !id) return null;
      const path = `/radar/point?${at(spot)}&list=${encodeURIComponent(id)}`;
      return seriesOf(await requestBackend(path, pointReplySchema, { signal }));
    },
  };
}

export interface SpotRequest {
  /** Undefined until the backend has answered. */
  series: RainSeries | null | undefined;
  loading: boolean;
  failed: boolean;
}

/** The rain at a spot, in the very frames of a list. */
export function useSpotSeries(
  spot: Coordinates | null,
  list: FrameList | undefined,
  active: boolean,
): SpotRequest {
  const query = useQuery({
    ...spotQuery(spot, list),
    enabled: active && spot !== null,
    refetchInterval: ({ state }) => (state.error ? RETRY : false),
    // A refreshed list doesn't blank the spot's answer while it is asked for again.
    placeholderData: (before, asked) => (asked?.queryKey[2] === spot ? before : undefined),
  });

  const isListGone = query.error instanceof RequestError && query.error.status === GONE;
  useEffect(() => {
    if (isListGone) void refreshRadar();
  }, [isListGone]);

  const failed = hasFailed(query);
  return { series: query.data, loading: query.isLoading && !failed, failed };
}
