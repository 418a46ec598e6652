/** The base map's land, water and borders. */

import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { BaseLayer, BorderKind } from '@/core/base-map';
import type { Scheme } from '@/theme/colors';
import { MAP_COLORS } from '@/theme/map';

export const BASE_SOURCE = 'base';

/** Rain lies under this layer, so that coasts, borders and names stay readable through it. */
export const ABOVE_RAIN = 'coast';

/** A value that changes evenly from one zoom to the next: `[zoom, value]` each. */
function byZoom(...stops: [number, number][]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

function fill(layer: BaseLayer, color: string): FillLayerSpecification {
  return {
    id: layer,
    type: 'fill',
    source: BASE_SOURCE,
    'source-layer': layer,
    // Smoothing is a second pass over every shore, which the coast's line covers anyway.
    paint: { 'fill-color': color, 'fill-antialias': false },
  };
}

function line(
  id: string,
  layer: BaseLayer,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return { id, type: 'line', source: BASE_SOURCE, 'source-layer': layer, paint };
}

/** What lies under the rain. */
export function groundLayers(scheme: Scheme): LayerSpecification[] {
  const { land, water, river } = MAP_COLORS[scheme];
  return [
    { id: 'land', type: 'background', paint: { 'background-color': land } },
    fill('ocean', water),
    fill('islands', land),
    line('rivers', 'rivers', {
      'line-color': river,
      'line-width': byZoom([3, 0.6], [8, 1.8]),
      // They run a few kilometres off, so close in they would pass on a village's wrong side.
      'line-opacity': byZoom([8, 1], [9, 0]),
    }),
    fill('lakes', water),
  ];
}

/** What lies over it. Lakes have no outline, since large ones are cut along straight lines. */
export function outlineLayers(scheme: Scheme): LayerSpecification[] {
  const colors = MAP_COLORS[scheme];
  const coast = {
    'line-color': colors.coast,
    'line-width': byZoom([2, 0.4], [6, 0.9]),
  };
  const border = (kind: BorderKind, width: number, opacity: number): LayerSpecification => ({
    ...line(kind, 'borders', {
      'line-color': colors.border,
      'line-width': byZoom([2, width / 2], [6, width]),
      'line-opacity': opacity,
    }),
    filter: ['==', ['get', 'kind'], kind],
  });
  return [
    line(ABOVE_RAIN, 'ocean', coast),
    line('island-coast', 'islands', coast),
    border('county', 0.6, 0.22),
    border('state', 0.9, 0.45),
    border('country', 1.2, 0.75),
  ];
}
