/** What the base map's build and the app agree on. */

import { type Coordinates, radians } from './geo';
import { clamp } from './numbers';

const EQUATOR_KM = 40_075;

/** The map ends here, short of the poles. */
export const FARTHEST_LATITUDE = 85.05;

/** The width of a tile on the screen. The world is one tile at zoom 0, and each zoom doubles it. */
export const TILE_POINTS = 512;

/** Beyond it, the archive's tiles are enlarged. So those at this zoom hold every town. */
export const DEEPEST_TILES = 7;

/** From this zoom on, no town is held back. */
export const ALL_TOWNS_ZOOM = 10;

export type BaseLayer = 'ocean' | 'islands' | 'lakes' | 'rivers' | 'borders' | 'towns';

export type BorderKind = 'country' | 'state' | 'county';

/** A town in a tile. */
export interface TownProperties {
  /** In letters that the map has. */
  label: string;
  /** The zoom from which it is drawn. */
  rank: number;
  people: number;
  district?: true;
  /** Only where the label differs. This and the rest are left out above the deepest tiles. */
  name?: string;
  region?: string;
  country?: string;
  zone?: string;
}

function onMap(lat: number): number {
  return radians(clamp(lat, -FARTHEST_LATITUDE, FARTHEST_LATITUDE));
}

export function kmPerPoint(zoom: number, lat: number): number {
  return (EQUATOR_KM * Math.cos(onMap(lat))) / (TILE_POINTS * 2 ** zoom);
}

/** The zoom at which a point on the screen spans this many kilometres. */
export function zoomFor(km: number, lat: number): number {
  return Math.log2(kmPerPoint(0, lat) / km);
}

/** How many tiles a spot lies east and south of the map's top left corner. */
export function tilePosition({ lat, lon }: Coordinates, zoom: number): { x: number; y: number } {
  return {
    x: 2 ** zoom * (0.5 + lon / 360),
    y: 2 ** zoom * (0.5 - Math.asinh(Math.tan(onMap(lat))) / (2 * Math.PI)),
  };
}
