import { type Coordinates, distanceKm } from './geo';

const IN_TOWN_KM = 5;
const NEAR_TOWN_KM = 30;
const KM_PER_DEGREE = 111;

/**
 * Names a position from the bundled towns, so that no geocoder learns where the user is.
 * `towns` has a line for each, largest first: name, latitude and longitude, between tabs.
 */
export function nameOfPosition(position: Coordinates, towns: string): string {
  let nearest = { name: 'Current location', km: NEAR_TOWN_KM };
  for (const line of towns.split('\n')) {
    const [name, lat, lon] = line.split('\t');
    if (Math.abs(Number(lat) - position.lat) * KM_PER_DEGREE > NEAR_TOWN_KM) continue;
    const km = distanceKm(position, { lat: Number(lat), lon: Number(lon) });
    // The largest town in reach wins, or a suburb would name half of a city.
    if (name && km <= IN_TOWN_KM) return name;
    if (km <= nearest.km) nearest = { name: `Near ${name}`, km };
  }
  return nearest.name;
}
