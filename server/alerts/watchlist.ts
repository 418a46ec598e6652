/** Which places get a forecast, when the provider's quota can't pay for all. */

import type { WatchedPlace } from '@/core/alerts/api';
import { type Coordinates, sharesWeather } from '@/core/geo';
import { round } from '@/core/numbers';

import type { Install } from './database/schema';

/** About 5 km, near the size of the models' own cells. */
const CELLS_PER_DEGREE = 20;

/** Places in one cell share a forecast. */
export function cellOf({ lat, lon }: Coordinates): string {
  return [lat, lon].map((degrees) => round(degrees * CELLS_PER_DEGREE)).join();
}

/** A current location beside a saved place would only repeat that place's alerts. */
export function distinctPlaces({ places }: Pick<Install, 'places'>): WatchedPlace[] {
  const saved = places.filter((place) => !place.isCurrent);
  const current = places.find((place) => place.isCurrent);
  return current && !saved.some((place) => sharesWeather(place, current))
    ? [current, ...saved]
    : saved;
}

/**
 * Deals out the cells in rounds: every install's first place, then every second one, and so on.
 * A cell is fetched at the first place in it, since its centre could be at sea or up a hill.
 */
export function chooseCells(lists: WatchedPlace[][], most: number): Map<string, Coordinates> {
  const chosen = new Map<string, Coordinates>();
  for (let rank = 0, waiting = lists; waiting.length > 0; rank++) {
    waiting = waiting.filter((places) => places.length > rank);
    for (const places of waiting) {
      if (chosen.size >= most) return chosen;
      const { lat, lon } = places[rank]!;
      const cell = cellOf({ lat, lon });
      if (!chosen.has(cell)) chosen.set(cell, { lat, lon });
    }
  }
  return chosen;
}
