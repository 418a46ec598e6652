import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { create } from 'zustand';

import { moved } from '@/core/lists';
import { distinctName, findDuplicate, type Locality, type Place, placeSchema } from '@/core/places';

import { notify } from '../app/notices';
import { useSession } from '../app/session';
import { useSettings } from '../settings';
import { readEntries, removeEntry, writeEntry } from '../storage/entries';

const KEY_PREFIX = 'place:';

interface Places {
  /** In the user's order, without the current location. */
  saved: Place[];
  /** The last position found, kept while it is hidden too. */
  current: Place | null;
}

export const usePlaceStore = create<Places>()(() => ({ saved: [], current: null }));

function show(places: Place[]): void {
  usePlaceStore.setState({
    saved: places.filter((place) => !place.isCurrent).sort((a, b) => a.order - b.order),
    current: places.find((place) => place.isCurrent) ?? null,
  });
}

function allPlaces(): Place[] {
  return listed(usePlaceStore.getState(), true);
}

export const placesRestored: Promise<void> = readEntries(KEY_PREFIX, placeSchema).then(show, () =>
  notify("Couldn't read your places. Open the app again to retry."),
);

/** Adds or replaces places. Putting back a removed place returns it to its position. */
export function putPlaces(...places: Place[]): void {
  const ids = new Set(places.map((place) => place.id));
  show([...allPlaces().filter((place) => !ids.has(place.id)), ...places]);
  for (const place of places) void writeEntry(KEY_PREFIX + place.id, place);
}

export function removePlace(id: string): void {
  show(allPlaces().filter((place) => place.id !== id));
  void removeEntry(KEY_PREFIX + id);
}

let selections = 0;

export function selectPlace(id: string): void {
  selections++;
  useSession.setState({ selectedId: id });
}

/** For a choice whose place comes later: the function selects it unless a newer choice was made. */
export function reserveSelection(): (id: string) => void {
  const reserved = selections;
  return (id) => {
    if (selections === reserved) selectPlace(id);
  };
}

function createPlace(locality: Locality, isCurrent: boolean): Place {
  const last = usePlaceStore.getState().saved.at(-1);
  return {
    ...locality,
    id: randomUUID(),
    isCurrent,
    // Later than any place that is waiting for its undo, too.
    order: Math.max((last?.order ?? 0) + 1, Date.now()),
    alertsEnabled: true,
    createdAt: new Date().toISOString(),
  };
}

/**
 * Saves a place and selects it. A saved place within 1 km is selected instead. The current
 * location doesn't count: it moves on, and the town would be lost.
 */
export function savePlace(locality: Locality): Place {
  const existing = findDuplicate(usePlaceStore.getState().saved, locality);
  const place = existing ?? createPlace(locality, false);
  if (!existing) putPlaces(place);
  selectPlace(place.id);
  useSession.setState({ onboarded: true });
  return place;
}

export function setCurrentPlace(locality: Locality): Place {
  const { current } = usePlaceStore.getState();
  const place = current ? { ...current, ...locality } : createPlace(locality, true);
  putPlaces(place);
  return place;
}

/** Moves a saved place. The others keep their set of `order` values, so few are rewritten. */
export function movePlace(from: number, to: number): void {
  const { saved } = usePlaceStore.getState();
  let order = -Infinity;
  const renumbered = moved(saved, from, to).flatMap((place, index) => {
    order = Math.max(order + 1, saved[index]?.order ?? 0);
    return order === place.order ? [] : { ...place, order };
  });
  putPlaces(...renumbered);
}

function listed({ saved, current }: Places, showsCurrent: boolean): Place[] {
  return current && showsCurrent ? [current, ...saved] : saved;
}

/** The places that the user sees: the current location first, if it is on and allowed. */
export function visiblePlaces(): Place[] {
  const wanted = useSettings.getState().useCurrentLocation;
  return listed(usePlaceStore.getState(), wanted && !useSession.getState().locationDenied);
}

/** As `visiblePlaces`, for components. */
export function usePlaces(): Place[] {
  const places = usePlaceStore();
  const wanted = useSettings((settings) => settings.useCurrentLocation);
  const denied = useSession((session) => session.locationDenied);
  return useMemo(() => listed(places, wanted && !denied), [places, wanted, denied]);
}

export function usePlace(id: string | null | undefined): Place | undefined {
  return usePlaces().find((place) => place.id === id);
}

export function useSelectedPlace(): Place | undefined {
  const places = usePlaces();
  const id = useSession((session) => session.selectedId);
  return places.find((place) => place.id === id) ?? places[0];
}

/** The name to show for a place, with its region where the user has another of that name. */
export function usePlaceName(place: Locality): string {
  return usePlaceStore((places) => distinctName(place, listed(places, true)));
}
