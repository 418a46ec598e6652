import type { FeatureCollection, Point } from 'geojson';
import type { Ref } from 'react';

import { type Coordinates, nearestWithin, radians } from '@/core/geo';
import type { Place } from '@/core/places';
import type { Playback, PlaybackEvent } from '@/core/radar/playback';

const EQUATOR_KM = 40_075;
const WORLD_POINTS = 512;
const TAP_RADIUS_POINTS = 22;

/** One mounted frame, as a raster source with its layer. */
export interface RainLayer {
  id: string;
  tiles: string;
  visible: boolean;
  ready: boolean;
}

export interface MapControls {
  zoomBy: (levels: number) => void;
  flyTo: (center: Coordinates) => void;
}

/** What the phone's map and the web's both take. */
export interface RainMapProps {
  ref: Ref<MapControls>;
  /** Where it opens. Later moves go through the controls. */
  start: Coordinates;
  layers: RainLayer[];
  /** The deepest zoom with tiles. Beyond it they are enlarged. */
  tileZoom: number;
  marks: FeatureCollection<Point>;
  onEvent: (event: PlaybackEvent) => void;
  onPress: (spot: Coordinates, zoom: number) => void;
}

export function rainLayers({ mounts, shown }: Playback): RainLayer[] {
  return (
    mounts
      .map(({ tiles, attempt, ready }) => ({
        id: `rain-${attempt}-${tiles}`,
        tiles,
        visible: tiles === shown?.tiles,
        ready,
      }))
      // A steady order, since moving a layer in the phone's view tree reloads it.
      .sort((a, b) => (a.id < b.id ? -1 : 1))
  );
}

export function marksOf(
  places: Place[],
  selected: Place,
  probe: Coordinates | null,
): FeatureCollection<Point> {
  const marks = [
    ...places.map((place) => ({ spot: place, kind: place.id === selected.id ? 'pin' : 'saved' })),
    ...(probe ? [{ spot: probe, kind: 'probe' }] : []),
  ];
  return {
    type: 'FeatureCollection',
    features: marks.map(({ spot, kind }) => ({
      type: 'Feature',
      properties: { kind },
      geometry: { type: 'Point', coordinates: [spot.lon, spot.lat] },
    })),
  };
}

/** The nearest place under a finger. */
export function tappedPlace(places: Place[], spot: Coordinates, zoom: number): Place | undefined {
  const kmPerPoint = (EQUATOR_KM * Math.cos(radians(spot.lat))) / (WORLD_POINTS * 2 ** zoom);
  return nearestWithin(places, spot, TAP_RADIUS_POINTS * kmPerPoint);
}
