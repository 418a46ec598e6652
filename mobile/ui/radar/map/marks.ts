/** What the user has put on the map: the pin, the saved places, a tapped spot and the rain's way. */

import type { Feature, FeatureCollection, Point } from 'geojson';

import { kmPerPoint } from '@/core/base-map';
import { type Coordinates, nearestWithin, radians } from '@/core/geo';
import { toMapAlphabet } from '@/core/map-alphabet';
import type { Place } from '@/core/places';
import type { Motion } from '@/core/radar/api';

/** The pin as it is drawn. A wider target would take the taps that ask about the next village. */
export const PIN_RADIUS = 11;

export const MARKS_SOURCE = 'marks';

export type MarkKind = 'pin' | 'saved' | 'spot' | 'motion' | 'namesake';

/** The end of the pin's name that touches the pin. The name points away from the arrow. */
export type Anchor = 'left' | 'right';

export type Marks = FeatureCollection<Point>;

export const NO_MARKS: Marks = { type: 'FeatureCollection', features: [] };

export function mark(kind: MarkKind, { lon, lat }: Coordinates, details = {}): Feature<Point> {
  return {
    type: 'Feature',
    properties: { kind, ...details },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  };
}

/** The motion's arrow points at the tapped spot, or else at the selected place's pin. */
export function marksOf(
  places: Place[],
  selected: Place,
  spot: Coordinates | null,
  motion: Motion | null = null,
): Marks {
  const isFromEast = motion !== null && Math.sin(radians(motion.toward)) < 0;
  const anchor: Anchor = isFromEast ? 'right' : 'left';
  const named = (place: Place): Feature<Point> => {
    const label = toMapAlphabet(place.name) ?? '';
    return place.id === selected.id
      ? mark('pin', place, { label, anchor })
      : mark('saved', place, { label });
  };
  return {
    type: 'FeatureCollection',
    features: [
      ...places.map(named),
      ...(spot ? [mark('spot', spot)] : []),
      ...(motion ? [mark('motion', spot ?? selected, motion)] : []),
    ],
  };
}

/** The place whose mark was tapped, measured in points on the screen. */
export function tappedPlace(places: Place[], spot: Coordinates, zoom: number): Place | undefined {
  return nearestWithin(places, spot, PIN_RADIUS * kmPerPoint(zoom, spot.lat));
}
