import { skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { type Coordinates, wrapLongitude } from '@/core/geo';
import { round } from '@/core/numbers';
import type { Place } from '@/core/places';
import type { FrameList } from '@/core/radar/frame-list';

import { savePlace } from '../places';
import { queryClient } from '../queries';
import { localityAt, townName } from '../towns';

import { spotQuery } from './queries';

/** About ten metres: well within a pixel at the closest zoom. */
const DECIMALS = 4;

/** A tap's answer gets this head start, so that a quick one shows without a blank before it. */
const HEAD_START_MS = 200;

export interface TappedSpot extends Coordinates {
  name: string;
}

/** `52.10° N, 4.30° E`, for a spot far from any town. */
function inDegrees({ lat, lon }: Coordinates): string {
  const part = (degrees: number, sides: string): string =>
    `${Math.abs(degrees).toFixed(2)}° ${sides[Number(degrees < 0)]}`;
  return `${part(lat, 'NS')}, ${part(lon, 'EW')}`;
}

function nameQuery(position: Coordinates | null): UseQueryOptions<string> {
  return {
    queryKey: ['spot-name', position],
    queryFn: position ? async () => (await townName(position)) ?? inDegrees(position) : skipToken,
    staleTime: Infinity,
    networkMode: 'always',
  };
}

export interface Tap {
  position: Coordinates | null;
  /** The same, with its name. */
  spot: TappedSpot | null;
  choose: (pressed: Coordinates, frameList: FrameList) => Promise<void>;
  clear: () => void;
}

/** The spot that the user tapped on a place's map. Leaving the place or the screen forgets it. */
export function useTap(place: Place, active: boolean): Tap {
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [placeId, setPlaceId] = useState(place.id);
  if (placeId !== place.id || (position && !active)) {
    setPlaceId(place.id);
    setPosition(null);
  }
  const { data: name = '…' } = useQuery(nameQuery(position));

  async function choose({ lat, lon }: Coordinates, frameList: FrameList): Promise<void> {
    const chosen = { lat: round(lat, DECIMALS), lon: round(wrapLongitude(lon), DECIMALS) };
    const answer = Promise.all([
      queryClient.prefetchQuery(spotQuery(chosen, frameList)),
      queryClient.prefetchQuery(nameQuery(chosen)),
    ]);
    await Promise.race([answer, new Promise((done) => setTimeout(done, HEAD_START_MS))]);
    setPosition(chosen);
  }

  return {
    position,
    spot: useMemo(() => position && { ...position, name }, [position, name]),
    choose,
    clear: useCallback(() => setPosition(null), []),
  };
}

/** Saves it as a place, and selects that. Far from any town, its zone comes with its forecast. */
export async function saveSpot({ lat, lon }: Coordinates): Promise<void> {
  const position = { lat, lon };
  const name = await queryClient.fetchQuery(nameQuery(position));
  const { admin1 = null, country = '', timezone = '' } = (await localityAt(position)) ?? {};
  savePlace({ ...position, name, admin1, country, timezone });
}
