/** The places as the backend knows them, and the way back from an alert to its place. */

import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { type AlertSubject, type WatchedPlace, watchedPlaceSchema } from '@/core/alerts/api';
import { sharesWeather } from '@/core/geo';
import { groupBy } from '@/core/lists';
import { distinctName, type Place, sharedCoordinates, UNNAMED } from '@/core/places';

import { useSession } from '../app/session';
import { placesRestored, visiblePlaces } from '../places';
import { useSettings } from '../settings';
import { createPersistedStore } from '../storage/persisted-store';

import { useAlertChoices } from './choices';

const FORMER_PLACES_KEPT = 20;

/** Where the ids lay that the backend no longer has. An alert carries no coordinates. */
const useFormerPlaces = createPersistedStore(
  'alerts-former-places',
  z.object({ places: z.array(watchedPlaceSchema).catch([]) }),
);

/** A place is deleted only while the app runs, so this needn't be stored. */
let sentSaved: WatchedPlace[] = [];

/** Only a move of over 5 km is told, and under a new id: to an alert it is another place. */
function describe(place: Place, namesakes: Place[]): WatchedPlace {
  const { id, isCurrent } = place;
  const described = {
    id,
    name: distinctName(place, namesakes),
    isCurrent,
    ...sharedCoordinates(place),
  };
  if (!isCurrent) return described;
  const { sentLocation } = useAlertChoices.getState();
  if (!sentLocation || !sharesWeather(sentLocation, place))
    return { ...described, id: randomUUID() };
  return sentLocation.name === UNNAMED ? { ...sentLocation, name: described.name } : sentLocation;
}

/** Takes note that the backend is to have these places and no others, and words them for it. */
export function watchPlaces(places: Place[]): WatchedPlace[] {
  const byName = groupBy(places, ({ name }) => name);
  const watched = places
    .filter((place) => place.alertsEnabled)
    .map((place) => describe(place, byName.get(place.name) ?? []));

  const { sentLocation } = useAlertChoices.getState();
  const ids = new Set(watched.map(({ id }) => id));
  const dropped = [sentLocation ?? [], sentSaved].flat().filter(({ id }) => !ids.has(id));
  if (dropped.length > 0) {
    const former = [...dropped, ...useFormerPlaces.getState().places];
    useFormerPlaces.setState({ places: former.slice(0, FORMER_PLACES_KEPT) });
  }
  sentSaved = watched.filter(({ isCurrent }) => !isCurrent);
  useAlertChoices.setState({ sentLocation: watched.find(({ isCurrent }) => isCurrent) ?? null });
  return watched;
}

/** The current location may have moved on since, and a deleted town may have been saved again. */
export async function placeOf({ placeId }: AlertSubject): Promise<Place | undefined> {
  // An alert can be what starts the app.
  await Promise.all([
    useAlertChoices.restored,
    useFormerPlaces.restored,
    useSettings.restored,
    useSession.restored,
    placesRestored,
  ]);
  const places = visiblePlaces();
  const own = places.find(({ id }) => id === placeId);
  const { sentLocation } = useAlertChoices.getState();
  const spot = [sentLocation, ...useFormerPlaces.getState().places].find(
    (each) => each?.id === placeId,
  );
  if (!spot || (own && !own.isCurrent)) return own;
  const nearby = places.filter((place) => sharesWeather(place, spot));
  return nearby.find(({ alertsEnabled }) => alertsEnabled) ?? nearby[0];
}
