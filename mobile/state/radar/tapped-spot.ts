import { useMemo, useState } from 'react';

import { type Coordinates, wrapLongitude } from '@/core/geo';
import { round } from '@/core/numbers';
import type { Place } from '@/core/places';

import { savePlace } from '../places';
import { townAt, useTownName } from '../towns';

/** About ten metres: well within a pixel at the closest zoom. */
const DECIMALS = 4;

export interface TappedSpot extends Coordinates {
  name: string;
}

/** `52.10° N, 4.30° E`, for a spot far from any town. */
function inDegrees({ lat, lon }: Coordinates): string {
  const part = (degrees: number, sides: string): string =>
    `${Math.abs(degrees).toFixed(2)}° ${sides[Number(degrees < 0)]}`;
  return `${part(lat, 'NS')}, ${part(lon, 'EW')}`;
}

export interface Tap {
  position: Coordinates | null;
  /** The same, once with its name. */
  spot: TappedSpot | null;
  setPosition: (position: Coordinates | null) => void;
}

/** The spot that the user tapped on a place's map. Leaving the place or the screen forgets it. */
export function useTap(place: Place, active: boolean): Tap {
  const [tapped, setTapped] = useState<Coordinates | null>(null);
  const [tappedFor, setTappedFor] = useState(place.id);
  if (tappedFor !== place.id || (tapped && !active)) {
    setTappedFor(place.id);
    setTapped(null);
  }

  const position = useMemo(
    () =>
      tapped && {
        lat: round(tapped.lat, DECIMALS),
        lon: round(wrapLongitude(tapped.lon), DECIMALS),
      },
    [tapped],
  );
  const town = useTownName(position);
  const spot = useMemo(
    () => position && { ...position, name: town === null ? inDegrees(position) : (town ?? '…') },
    [position, town],
  );
  return { position, spot, setPosition: setTapped };
}

/** Saves it as a place, and selects that. Far from any town, its zone comes with its forecast. */
export async function saveSpot(spot: TappedSpot): Promise<void> {
  const { admin1 = null, country = '', timezone = '' } = (await townAt(spot)) ?? {};
  savePlace({ ...spot, admin1, country, timezone });
}
