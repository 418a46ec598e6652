import { skipToken, useQuery } from '@tanstack/react-query';

import towns from '@/assets/generated/towns.txt';
import type { Coordinates } from '@/core/geo';
import { nameOfPosition } from '@/core/towns';

import { readAsset } from './assets';

/** `Zeist`, `Near Zeist`, or null far from any town and when the towns can't be read. */
export async function townName(spot: Coordinates): Promise<string | null> {
  const name = nameOfPosition(spot, await readAsset(towns).catch(() => ''));
  return name === 'Current location' ? null : name;
}

export function useTownName(spot: Coordinates | null): string | undefined {
  const { data } = useQuery({
    queryKey: ['town', spot?.lat, spot?.lon],
    queryFn: spot ? () => townName(spot) : skipToken,
    networkMode: 'always',
  });
  return data ?? undefined;
}
