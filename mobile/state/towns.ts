import type { Coordinates } from '@/core/geo';
import { nameOf, type Town, type Whereabouts, whereabouts } from '@/core/towns';

import { townsAround } from './base-map';

/** On the web, the towns can't be read without a connection. */
async function whereIs(spot: Coordinates, zone?: string): Promise<Whereabouts | null> {
  return whereabouts(spot, await townsAround(spot).catch(() => []), zone);
}

/** `Zeist` or `Near Zeist`, or null where no town is known. `zone` is the spot's time zone. */
export async function townName(spot: Coordinates, zone?: string): Promise<string | null> {
  const found = await whereIs(spot, zone);
  return found && nameOf(found);
}

/** The town that a spot is named after, with its region, country and zone. */
export async function townAt(spot: Coordinates): Promise<Town | null> {
  return (await whereIs(spot))?.town ?? null;
}
