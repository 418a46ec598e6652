import { z } from 'zod';

import { coarsen, type Coordinates, nearestWithin, sharesWeather } from './geo';

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  admin1: z.string().nullable(),
  /** The district within that region, where the geocoder names one. */
  admin2: z.string().optional(),
  /** Empty where the geocoder names none, as for Antarctica. */
  country: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  /** The zone at the time of saving. A snapshot's own zone is the one to show times in. */
  timezone: z.string(),
  isCurrent: z.boolean(),
  order: z.number(),
  alertsEnabled: z.boolean(),
  createdAt: z.string(),
});

export type Place = z.infer<typeof placeSchema>;

/** A named spot that is not saved yet: a search result, or the device's position. */
export type Locality = Pick<
  Place,
  'name' | 'admin1' | 'admin2' | 'country' | 'lat' | 'lon' | 'timezone'
>;

/** The name of the current location while no town is known there. */
export const UNNAMED = 'Current location';

const DUPLICATE_KM = 1;

/** The nearest of the places within 1 km. */
export function findDuplicate(places: readonly Place[], spot: Coordinates): Place | undefined {
  return nearestWithin(places, spot, DUPLICATE_KM);
}

function namesakesOf(place: Locality, places: readonly Locality[]): Locality[] {
  return places.filter((other) => other.name === place.name && !sharesWeather(other, place));
}

/** The place's district, if one of the others is another town of its name in its region. */
function tellingDistrict(place: Locality, places: readonly Locality[]): string | undefined {
  const sharesRegion = namesakesOf(place, places).some(
    ({ admin1, country }) => admin1 === place.admin1 && country === place.country,
  );
  return sharesRegion ? place.admin2 : undefined;
}

/** `Maine, United States`, after the district where only that tells it from one of the places. */
export function regionOf(place: Locality, places: readonly Locality[] = []): string {
  return [tellingDistrict(place, places), place.admin1, place.country].filter(Boolean).join(', ');
}

/** `Portland`, or `Portland, Maine` where one of the places is another town of that name. */
export function distinctName(place: Locality, places: readonly Locality[]): string {
  const namesakes = namesakesOf(place, places);
  if (namesakes.length === 0) return place.name;
  // The current location has no country, and could be in this one.
  const isAloneInCountry = namesakes.every(({ country }) => country && country !== place.country);
  const region =
    (isAloneInCountry && place.country) ||
    tellingDistrict(place, places) ||
    place.admin1 ||
    place.country;
  return region ? `${place.name}, ${region}` : place.name;
}

/** The coordinates that may leave the device. */
export function sharedCoordinates(place: Place): Coordinates {
  return place.isCurrent ? coarsen(place) : { lat: place.lat, lon: place.lon };
}
