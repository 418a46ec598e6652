import { round } from './numbers';

export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371;

/** Nearer than this, two positions share their weather. */
const SAME_WEATHER_KM = 5;

export function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function distanceKm(a: Coordinates, b: Coordinates): number {
  const north = Math.sin(radians(b.lat - a.lat) / 2) ** 2;
  const east = Math.sin(radians(b.lon - a.lon) / 2) ** 2;
  const chord = north + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function nearestWithin<Spot extends Coordinates>(
  spots: readonly Spot[],
  target: Coordinates,
  km: number,
): Spot | undefined {
  return spots
    .filter((spot) => distanceKm(spot, target) <= km)
    .sort((a, b) => distanceKm(a, target) - distanceKm(b, target))[0];
}

export function sharesWeather(a: Coordinates, b: Coordinates): boolean {
  return distanceKm(a, b) <= SAME_WEATHER_KM;
}

/** The same meridian, from -180 up to 180. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Two decimals, about a kilometre: as exactly as the device's position is ever sent. */
export function coarsen({ lat, lon }: Coordinates): Coordinates {
  return { lat: round(lat, 2), lon: round(lon, 2) };
}
