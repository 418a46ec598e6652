/** The places as the backend knows them. */

import type { AlertSubject, WatchedPlace } from '@/core/alerts/api';
import { sharesWeather } from '@/core/geo';
import { distinctName, type Place, sharedCoordinates, UNNAMED } from '@/core/places';

import { visiblePlaces } from '../places';

import { useAlertChoices } from './choices';

/** The backend learns a new position only after a move of over 5 km. */
function describe(place: Place, namesakes: Place[]): WatchedPlace {
  const { id, isCurrent } = place;
  const { sentLocation } = useAlertChoices.getState();
  const name = distinctName(place, namesakes);
  if (sentLocation?.id === id && sharesWeather(sentLocation, place)) {
    return sentLocation.name === UNNAMED ? { ...sentLocation, name } : sentLocation;
  }
  return { id, name, isCurrent, ...sharedCoordinates(place) };
}

export function watchedPlaces(places: Place[]): WatchedPlace[] {
  const byName = new Map<string, Place[]>();
  for (const place of places) byName.set(place.name, [...(byName.get(place.name) ?? []), place]);
  return places
    .filter((place) => place.alertsEnabled)
    .map((place) => describe(place, byName.get(place.name) ?? []));
}

/** The current location may have moved on since, and a deleted town may have been saved again. */
export function placeOf({ placeId, placeName }: AlertSubject): Place | undefined {
  const places = visiblePlaces();
  const hasName = (place: Place): boolean => describe(place, places).name === placeName;
  const own = places.find(({ id }) => id === placeId);
  if (own && (!own.isCurrent || placeName === undefined || hasName(own))) return own;
  return places.find((place) => placeName?.startsWith(place.name) && hasName(place));
}
