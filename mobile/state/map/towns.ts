import type { Coordinates } from '@/core/geo';
import type { Locality } from '@/core/places';
import { districtAt, nameOf, type Whereabouts, whereabouts } from '@/core/towns';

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

/** A spot picked on the map, in its town's region and zone. Its district names it, if it has one. */
export async function localityAt(spot: Coordinates): Promise<Locality | null> {
  const found = await whereIs(spot);
  if (!found) return null;
  const { admin1, country, timezone } = found.town;
  const district = districtAt(
    spot,
    await townsAround(spot, 'district').catch(() => []),
    found.town,
  );
  return { ...spot, name: district?.name ?? nameOf(found), admin1, country, timezone };
}
