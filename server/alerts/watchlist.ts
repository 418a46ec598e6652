/** Which places get a forecast, when the provider's quota can't pay for all. */

import type { WatchedPlace } from '@/core/alerts/api';
import { type Coordinates, sharesWeather } from '@/core/geo';
import { groupBy } from '@/core/lists';
import { round } from '@/core/numbers';
import { DAY } from '@/core/time';

import { type Channels, takesPushes } from './channels';
import type { Install } from './database/schema';
import { CALLER_SHARE, type Cell } from './quota';

/** About 5 km, near the size of the models' own cells. */
const CELLS_PER_DEGREE = 20;

/** An install that takes no pushes gets its alerts only by calling, so after this it is getting none. */
const SILENT_AFTER = 2 * DAY;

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

/** One whose address is not known yet stands alone. */
export function callerOf({ caller, key }: Install): string {
  return caller ?? key;
}

/** Every list's first item, then every second one, and so on. */
function* inRounds<Item>(lists: Item[][]): Generator<Item> {
  for (let rank = 0, waiting = lists; waiting.length > 0; rank++) {
    waiting = waiting.filter((items) => items.length > rank);
    for (const items of waiting) yield items[rank]!;
  }
}

/** Each install in turn adds its cells, up to its caller's share. The callers then take turns. */
function addCells(cells: Map<string, Coordinates>, installs: Install[], share: number): void {
  const isNew = (place: WatchedPlace): boolean => !cells.has(cellOf(place));
  // A cell is fetched at the first place in it, since its centre could be at sea or up a hill.
  const add = ({ lat, lon }: WatchedPlace): unknown =>
    cells.set(cellOf({ lat, lon }), { lat, lon });

  const taken = new Map<string, number>();
  for (const install of installs) {
    const caller = callerOf(install);
    for (const place of distinctPlaces(install)) {
      const count = taken.get(caller) ?? 0;
      if (count >= share || !isNew(place)) continue;
      add(place);
      taken.set(caller, count + 1);
    }
  }

  const waiting = [...groupBy(installs, callerOf).values()].map((own) => [
    ...inRounds(own.map((install) => distinctPlaces(install).filter(isNew))),
  ]);
  for (const place of inRounds(waiting)) if (isNew(place)) add(place);
}

/**
 * The cells that the installs ask for, in the order in which the quota pays for `affordable` of
 * them. The installs come oldest first, and silent ones get only what the others leave.
 */
export function rankCells(
  installs: Install[],
  affordable: number,
  channels: Channels,
  now: number,
): Cell[] {
  const isActive = (install: Install): boolean =>
    now - install.seenAt < SILENT_AFTER || takesPushes(install, channels);
  const silent = installs
    .filter((install) => !isActive(install))
    .sort((a, b) => b.seenAt - a.seenAt);
  const cells = new Map<string, Coordinates>();
  for (const group of [installs.filter(isActive), silent])
    addCells(cells, group, Math.ceil(affordable * CALLER_SHARE));
  return [...cells];
}
