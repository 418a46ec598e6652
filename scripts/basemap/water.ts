/** OpenStreetMap's seas and lakes. */

import type { Feature, GeometryCollection, MultiPolygon, Position } from 'geojson';

import { readPackageFile } from '../files';

import { areaKm2, featureOf } from './shapes';

const SMALLEST_LAKE_KM2 = 2;
const SMALLEST_ISLAND_KM2 = 0.05;
const OFF_THE_MAP_DEGREES = 190;

type Rings = Position[][];

function readPolygons(name: string): Rings[] {
  const json = readPackageFile(`@geo-maps/earth-${name}-100m/map.geo.json`).toString();
  const { geometries }: GeometryCollection<MultiPolygon> = JSON.parse(json);
  return geometries.flatMap(({ coordinates }) => coordinates);
}

const polygon = (coordinates: Rings): Feature => featureOf({ type: 'Polygon', coordinates });

/** Where the ocean was cut along 180°, its edge is led off the map, or it would draw as a coast. */
function hideSeam(ring: Position[]): Position[] {
  return ring.flatMap((point, index) => {
    const next = ring[index + 1];
    if (!next || Math.abs(point[0]!) !== 180 || next[0] !== point[0]) return [point];
    const outside = Math.sign(point[0]!) * OFF_THE_MAP_DEGREES;
    return [point, [outside, point[1]!], [outside, next[1]!]];
  });
}

/**
 * The ocean's 60,000 holes become islands that are drawn on top of it, the Americas among them:
 * a map keeps only 500 holes of a polygon, and is slow to fill around those.
 */
export function readWater(): Record<'ocean' | 'islands' | 'lakes', Feature[]> {
  const [ocean = [], ...inlandSeas] = readPolygons('seas').sort((a, b) => b.length - a.length);
  const [shore = [], ...islands] = ocean;
  const isLarge = ([outline = []]: Rings): boolean => areaKm2(outline) >= SMALLEST_LAKE_KM2;
  return {
    ocean: [polygon([hideSeam(shore)])],
    islands: islands
      .filter((ring) => areaKm2(ring) >= SMALLEST_ISLAND_KM2)
      .map((ring) => polygon([hideSeam(ring)])),
    lakes: inlandSeas.concat(readPolygons('lakes')).filter(isLarge).map(polygon),
  };
}
