/** What both maps draw. Only the rain's layers are added later. */

import type {
  RasterLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { ALL_TOWNS_ZOOM } from '@/core/base-map';
import { CLOSE_RAIN_OPACITY, type MapLook, RAIN_OPACITY } from '@/theme/map';

import type { MapFiles } from './files';
import { BASE_SOURCE, groundLayers, outlineLayers } from './ground-layers';
import { MARKS_SOURCE, NO_MARKS } from './marks';
import { nameLayers } from './name-layers';

export const RAIN_TILE_POINTS = 256;

/** The map opens short of this zoom everywhere, so there the rain has the legend's colours. */
const RAIN_FADES_FROM = 7.6;

export function mapStyle(
  look: MapLook,
  { tiles, folder }: MapFiles,
  marks = NO_MARKS,
): StyleSpecification {
  return {
    version: 8,
    glyphs: `${folder}{fontstack}-{range}.pbf`,
    sprite: `${folder}sprite`,
    sources: {
      [BASE_SOURCE]: { type: 'vector', ...tiles },
      [MARKS_SOURCE]: { type: 'geojson', data: marks },
    },
    layers: [...groundLayers(look.scheme), ...outlineLayers(look.scheme), ...nameLayers(look)],
  };
}

type RainPaint = NonNullable<RasterLayerSpecification['paint']>;

const HIDDEN_RAIN: RainPaint = {
  'raster-opacity': 0,
  // A frame must replace the last one at once: during a fade, both would be half there.
  'raster-opacity-transition': { duration: 0, delay: 0 },
  'raster-fade-duration': 0,
};

const SHOWN_RAIN: RainPaint = {
  ...HIDDEN_RAIN,
  'raster-opacity': [
    'interpolate',
    ['linear'],
    ['zoom'],
    RAIN_FADES_FROM,
    RAIN_OPACITY,
    ALL_TOWNS_ZOOM,
    CLOSE_RAIN_OPACITY,
  ],
};

export function rainPaint(visible: boolean): RainPaint {
  return visible ? SHOWN_RAIN : HIDDEN_RAIN;
}
