/** What both map views draw: the base map, the rain's layers and the marks. */

import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  LayerSpecification,
  RasterLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { Scheme } from '@/theme/colors';
import { MAP_COLORS, RAIN_OPACITY } from '@/theme/map';

import { FONT_STACK, type MapFiles } from './files';
import { MARKS_SOURCE, NO_MARKS } from './marks';

export const TILE_SIZE = 256;

/** Rain lies under this layer, so that coasts, borders and names stay readable through it. */
export const ABOVE_RAIN = 'coast';

const ofKind = (kind: string): ExpressionSpecification => ['==', ['get', 'kind'], kind];

function baseLayers(scheme: Scheme): LayerSpecification[] {
  const colors = MAP_COLORS[scheme];
  const line = (kind: string, color: string, width: number, opacity = 1): LayerSpecification => ({
    id: `${kind}-line`,
    type: 'line',
    source: 'details',
    filter: ofKind(kind),
    paint: { 'line-color': color, 'line-width': width, 'line-opacity': opacity },
  });
  return [
    { id: 'water', type: 'background', paint: { 'background-color': colors.water } },
    { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': colors.land } },
    line('river', colors.river, 1.2),
    {
      id: 'lakes',
      type: 'fill',
      source: 'details',
      filter: ofKind('lake'),
      paint: { 'fill-color': colors.water },
    },
    {
      id: ABOVE_RAIN,
      type: 'line',
      source: 'land',
      paint: { 'line-color': colors.coast, 'line-width': 0.7 },
    },
    line('lake', colors.coast, 0.6, 0.7),
    line('state', colors.border, 0.6, 0.45),
    line('border', colors.border, 1),
    {
      id: 'towns',
      type: 'symbol',
      source: 'details',
      // `k` is the population in thousands.
      filter: ['>=', ['coalesce', ['get', 'k'], -1], ['step', ['zoom'], 1500, 4, 400, 5, 70, 6, 0]],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [FONT_STACK],
        'text-size': ['step', ['get', 'k'], 11, 500, 12.5],
        'text-padding': 16,
        'text-variable-anchor': ['center', 'bottom', 'top'],
        'text-radial-offset': 1.9,
        'symbol-sort-key': ['-', 0, ['get', 'k']],
      },
      paint: { 'text-color': colors.town, 'text-halo-color': colors.halo, 'text-halo-width': 1.3 },
    },
  ];
}

export function mapStyle(scheme: Scheme, { land, details, glyphs }: MapFiles): StyleSpecification {
  return {
    version: 8,
    glyphs,
    sources: {
      land: { type: 'geojson', data: land, maxzoom: 8 },
      details: { type: 'geojson', data: details, maxzoom: 8 },
      [MARKS_SOURCE]: { type: 'geojson', data: NO_MARKS },
    },
    layers: [...baseLayers(scheme), ...markLayers(scheme)],
  };
}

export function rainPaint(visible: boolean): RasterLayerSpecification['paint'] {
  return {
    'raster-opacity': visible ? RAIN_OPACITY : 0,
    // A frame must replace the last one at once: during a fade, both would be half there.
    'raster-opacity-transition': { duration: 0, delay: 0 },
    'raster-fade-duration': 0,
  };
}

function markLayers(scheme: Scheme): (CircleLayerSpecification | SymbolLayerSpecification)[] {
  const { pin, halo } = MAP_COLORS[scheme];
  const circle = (
    id: string,
    kind: string,
    paint: CircleLayerSpecification['paint'],
  ): CircleLayerSpecification => ({
    id,
    type: 'circle',
    source: MARKS_SOURCE,
    filter: ofKind(kind),
    paint,
  });
  const dot = (radius: number, fill: string, rim: string): CircleLayerSpecification['paint'] => ({
    'circle-radius': radius,
    'circle-color': fill,
    'circle-stroke-color': rim,
    'circle-stroke-width': 2.5,
  });
  return [
    circle('saved', 'saved', dot(4.5, halo, pin)),
    circle('spot', 'spot', { ...dot(9, halo, pin), 'circle-opacity': 0 }),
    circle('pin-glow', 'pin', { 'circle-radius': 15, 'circle-color': pin, 'circle-opacity': 0.18 }),
    circle('pin', 'pin', dot(5.5, pin, halo)),
    {
      id: 'mark-names',
      type: 'symbol',
      source: MARKS_SOURCE,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [FONT_STACK],
        'text-size': 14,
        'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
        'text-radial-offset': 1,
      },
      paint: { 'text-color': pin, 'text-halo-color': halo, 'text-halo-width': 1.5 },
    },
  ];
}
