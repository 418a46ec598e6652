/** What the base map's build and the app agree on. */

import { radians } from './geo';

const EQUATOR_KM = 40_075;

/** The width of the world at zoom 0. Each zoom doubles it. */
const WORLD_POINTS = 512;

export function kmPerPoint(zoom: number, lat: number): number {
  return (EQUATOR_KM * Math.cos(radians(lat))) / (WORLD_POINTS * 2 ** zoom);
}

/** The zoom at which a point on the screen spans this many kilometres. */
export function zoomFor(km: number, lat: number): number {
  return Math.log2(kmPerPoint(0, lat) / km);
}
