import { skipToken, useQuery } from '@tanstack/react-query';

import type { Coordinates } from '@/core/geo';
import { nameOf, type Town, whereabouts } from '@/core/towns';

import { BUNDLED, townsAround } from './base-map';

async function findName(spot: Coordinates, zone?: string): Promise<string | null> {
  const found = whereabouts(spot, await townsAround(spot), zone);
  return found && nameOf(found);
}

/** `Zeist` or `Near Zeist`. Null far from any town, and where the towns can't be read. */
export function townName(spot: Coordinates, zone?: string): Promise<string | null> {
  return findName(spot, zone).catch(() => null);
}

/** As `townName`, and undefined until that is known. */
export function useTownName(spot: Coordinates | null): string | null | undefined {
  const { data, isError } = useQuery({
    ...BUNDLED,
    queryKey: ['town-name', spot?.lat, spot?.lon],
    queryFn: spot ? () => findName(spot) : skipToken,
  });
  return isError ? null : data;
}

/** The town that a spot is named after, with its region, country and zone. */
export async function townAt(spot: Coordinates): Promise<Town | null> {
  return whereabouts(spot, await townsAround(spot).catch(() => []))?.town ?? null;
}
