import type { Ref } from 'react';

import type { Coordinates } from '@/core/geo';
import type { Playback, PlaybackEvent } from '@/core/radar/playback';
import type { MapLook } from '@/theme/map';

import type { Marks } from './marks';
import type { MapView } from './view';

/** How often a map that failed to load tries again. */
export const RETRY_MAP_MS = 3000;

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

/** The points of the map that are covered, from its top and from its bottom. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface RainMapProps {
  ref: Ref<MapControls>;
  /** What a screen reader says of the map. */
  label: string;
  /** Where it opens. Later moves go through the controls. */
  start: Coordinates;
  /** The map centres in the part that this leaves open. */
  padding?: MapPadding;
  layers: RainLayer[];
  /** The deepest zoom with tiles. Beyond it they are enlarged. */
  tileZoom: number;
  marks: Marks;
  /** Fills the pin with this rate's colour, where the place has a forecast of its own. */
  pinMmPerHour?: number | null;
  onEvent: (event: PlaybackEvent) => void;
  onPress: (spot: Coordinates, zoom: number) => void;
}

/** What the phone's map and the web's both take. Neither follows a change of its look. */
export interface CanvasProps extends Omit<RainMapProps, 'ref' | 'padding' | 'pinMmPerHour'> {
  ref: Ref<MapCamera>;
  look: MapLook;
  padding: MapPadding;
  pinColor: string | null;
}

export interface MapCamera {
  moveTo: (view: MapView) => void;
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
