import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type Coordinates, nearestWithin } from '@/core/geo';
import { toMapAlphabet } from '@/core/map-alphabet';
import { NEAR_TOWN_KM, type Town } from '@/core/towns';
import { BUNDLED, townsAround } from '@/state/map/base-map';

import { mark, type Marks } from './marks';

async function findNamesake(spot: Coordinates, label: string): Promise<Town | null> {
  const towns = (await townsAround(spot)).filter(({ name }) => toMapAlphabet(name) === label);
  return nearestWithin(towns, spot, NEAR_TOWN_KM) ?? null;
}

/**
 * Adds an unseen mark on the town that the pin is named after. It takes that town's room, so that
 * the name isn't written twice when the pin is away from the centre.
 */
export function useMarksWithNamesake(marks: Marks): Marks {
  const pin = marks.features.find(({ properties }) => properties?.kind === 'pin');
  const [lon = 0, lat = 0] = pin?.geometry.coordinates ?? [];
  const label: string | undefined = pin?.properties?.label;
  const { data: town } = useQuery({
    ...BUNDLED,
    queryKey: ['namesake', lat, lon, label],
    queryFn: label ? () => findNamesake({ lat, lon }, label) : skipToken,
  });
  return useMemo(
    () => (town ? { ...marks, features: [...marks.features, mark('namesake', town)] } : marks),
    [marks, town],
  );
}
