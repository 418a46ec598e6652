/** Which places get a forecast, when the provider's quota can't pay for all. */

import type { WatchedPlace } from '@/core/alerts/api';
import { type Coordinates, sharesWeather } from '@/core/geo';
import { round } from '@/core/numbers';
import { DAY } from '@/core/time';

import type { Install } from './database/schema';

/** About 5 km, near the size of the models' own cells. */
const CELLS_PER_DEGREE = 20;

/** An install that has been silent for longer gets only what the others leave. */
const ACTIVE_DAYS = 7;

export type Cell = [key: string, spot: Coordinates];

/** Places in one cell share a forecast. */
export function cellOf({ lat, lon }: Coordinates): string {
  return [lat, lon].map((degrees) => round(degrees * CELLS_PER_DEGREE)).join();
}

/** A saved place beside the current location stands in for it, which spares a forecast. */
export function distinctPlaces({ places }: Pick<Install, 'places'>): WatchedPlace[] {
  const saved = places.filter((place) => !place.isCurrent);
  const current = places.find((place) => place.isCurrent);
  if (!current) return saved;
  const first = saved.find((place) => sharesWeather(place, current)) ?? current;
  return [first, ...saved.filter((place) => place !== first)];
}

/** Every list's first place, then every second one, and so on. */
function* inRounds(lists: WatchedPlace[][]): Generator<WatchedPlace> {
  for (let rank = 0, waiting = lists; waiting.length > 0; rank++) {
    waiting = waiting.filter((places) => places.length > rank);
    for (const places of waiting) yield places[rank]!;
  }
}

/**
 * The cells that the installs ask for, in the order in which the quota pays for them. A cell is
 * fetched at the first place in it, since its centre could be at sea or up a hill.
 */
export function rankCells(installs: Install[], now: number): Cell[] {
  const daysSilent = ({ seenAt }: Install): number => Math.max(0, Math.floor((now - seenAt) / DAY));
  const byActivity = [...installs].sort((a, b) => daysSilent(a) - daysSilent(b));
  const active = byActivity.filter((install) => daysSilent(install) < ACTIVE_DAYS);
  const cells = new Map<string, Coordinates>();
  for (const group of [active, byActivity.slice(active.length)]) {
    for (const { lat, lon } of inRounds(group.map(distinctPlaces))) {
      const cell = cellOf({ lat, lon });
      if (!cells.has(cell)) cells.set(cell, { lat, lon });
    }
  }
  return [...cells];
}
