/** Names a spot from the bundled towns, so that no geocoder learns where the user is. */

import { type Coordinates, distanceKm, nearestWithin } from './geo';
import type { Locality } from './places';

/** Farther than this from every town, a spot has no name. */
export const NEAR_TOWN_KM = 30;

export interface Town extends Locality {
  people: number;
}

export interface Whereabouts {
  town: Town;
  /** In the town, rather than near it. */
  inside: boolean;
}

/**
 * About how far a town reaches from its centre: 1 km for 5,000 people, 4 km for 100,000 and 16 km
 * for 3 million. Larger towns are denser, so it grows more slowly than the square root.
 */
function radiusKm({ people }: Town): number {
  return 0.03 * Math.max(people, 500) ** 0.42;
}

/** A town's listed centre is often this far from its real one. */
const SLACK_KM = 0.5;

/** How much farther a town counts if its clocks are not the phone's: a border lies between. */
const OTHER_ZONE = 3;

/**
 * The town that someone at the spot is most likely standing in: the one that they are the fewest
 * of its radii from. So a suburb keeps its own middle, and the city has what lies between.
 * `zone` is the time zone at the spot, where that is known.
 */
export function whereabouts(
  spot: Coordinates,
  towns: readonly Town[],
  zone?: string,
): Whereabouts | null {
  const near = towns
    .map((town) => ({ town, km: distanceKm(spot, town), radius: radiusKm(town) }))
    .filter(({ km }) => km <= NEAR_TOWN_KM);
  const [around] = near
    .filter(({ km, radius }) => km <= radius + SLACK_KM)
    .map(({ town, km, radius }) => ({
      town,
      radii: (km / radius) * (town.timezone === zone ? 1 : OTHER_ZONE),
    }))
    .sort((a, b) => a.radii - b.radii);
  if (around) return { town: around.town, inside: true };

  const [nearestEdge] = near.sort((a, b) => a.km - a.radius - (b.km - b.radius));
  return nearestEdge ? { town: nearestEdge.town, inside: false } : null;
}

/** The district that a spot lies in, unless the middle of its `town` is nearer. */
export function districtAt(spot: Coordinates, districts: readonly Town[], town: Town): Town | null {
  const around = districts.filter((each) => distanceKm(spot, each) <= radiusKm(each) + SLACK_KM);
  return nearestWithin(around, spot, distanceKm(spot, town)) ?? null;
}

export function nameOf({ town, inside }: Whereabouts): string {
  return inside ? town.name : `Near ${town.name}`;
}
