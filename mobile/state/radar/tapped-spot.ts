import { skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { type Coordinates, wrapLongitude } from '@/core/geo';
import { round } from '@/core/numbers';
import { findDuplicate, type Locality, type Place } from '@/core/places';
import type { FrameList } from '@/core/radar/frames/list';

import { notify } from '../app/notices';
import { localityAt } from '../map/towns';
import { queryClient } from '../network/query-client';
import { savePlace, selectPlace, usePlaceStore } from '../places';

import { lendLists, spotQuery } from './queries';

/** About ten metres: well within a pixel at the closest zoom. */
const DECIMALS = 4;

/** A tap's answer gets this head start, so that a quick one shows without a blank before it. */
const HEAD_START_MS = 200;

/** A spot far from any town is named like `52.10° N, 4.30° E`. */
function nowhere({ lat, lon }: Coordinates): Locality {
  const part = (degrees: number, sides: string): string =>
    `${Math.abs(degrees).toFixed(2)}° ${sides[Number(degrees < 0)]}`;
  const name = `${part(lat, 'NS')}, ${part(lon, 'EW')}`;
  return { lat, lon, name, admin1: null, country: '', timezone: '' };
}

function localityQuery(position: Coordinates | null): UseQueryOptions<Locality> {
  return {
    queryKey: ['spot-locality', position],
    queryFn: position ? async () => (await localityAt(position)) ?? nowhere(position) : skipToken,
    staleTime: Infinity,
    networkMode: 'always',
  };
}

export interface Tap {
  /** Where the answer is read. It outlasts saving, so that the answer on screen stays. */
  position: Coordinates | null;
  /** The spot's name, until it is saved. */
  name: string | null;
  /** The spot's time zone. Empty where it has none of its own. */
  zone: string;
  choose: (pressed: Coordinates, list: FrameList) => Promise<void>;
  clear: () => void;
  /** Saves the spot and opens it. `shownZone` stands in where it has no zone of its own. */
  save: (shownZone?: string) => Promise<void>;
}

/** The spot that the user tapped on a place's map. Leaving the place or the screen forgets it. */
export function useTap(place: Place, focused: boolean): Tap {
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [placeId, setPlaceId] = useState(place.id);
  const isSaved = position?.lat === place.lat && position.lon === place.lon;
  if (placeId !== place.id) setPlaceId(place.id);
  if (position && (!focused || (placeId !== place.id && !isSaved))) setPosition(null);
  const { data: locality } = useQuery(localityQuery(position));

  async function choose({ lat, lon }: Coordinates, list: FrameList): Promise<void> {
    const chosen = { lat: round(lat, DECIMALS), lon: round(wrapLongitude(lon), DECIMALS) };
    const answer = Promise.all([
      queryClient.prefetchQuery(spotQuery(chosen, list)),
      queryClient.prefetchQuery(localityQuery(chosen)),
    ]);
    await Promise.race([answer, new Promise((done) => setTimeout(done, HEAD_START_MS))]);
    setPosition(chosen);
  }

  async function save(shownZone = ''): Promise<void> {
    if (!position) return;
    const existing = findDuplicate(usePlaceStore.getState().saved, position);
    if (existing) {
      notify(`${existing.name} is already saved, within 1 km of that spot.`);
      selectPlace(existing.id);
      return setPosition(null);
    }
    const found = await queryClient.fetchQuery(localityQuery(position));
    lendLists(place, position);
    savePlace({ ...found, timezone: found.timezone || shownZone });
  }

  return {
    position,
    name: position && !isSaved ? (locality?.name ?? '…') : null,
    zone: isSaved ? place.timezone : (locality?.timezone ?? ''),
    choose,
    clear: useCallback(() => setPosition(null), []),
    save,
  };
}
