/** Finds towns in the base map's deepest tiles. */

import { VectorTile } from '@mapbox/vector-tile';
import type { Point } from 'geojson';
import { PbfReader } from 'pbf';

import {
  DEEPEST_TILES,
  kmPerPoint,
  TILE_POINTS,
  tilePosition,
  type TownProperties,
} from './base-map';
import type { Coordinates } from './geo';
import { NEAR_TOWN_KM, type Town } from './towns';

const TILES_ACROSS = 2 ** DEEPEST_TILES;

export interface TileIndex {
  x: number;
  y: number;
}

/** The tiles that hold the towns near a spot. */
export function tilesAround(spot: Coordinates): TileIndex[] {
  const { x, y } = tilePosition(spot, DEEPEST_TILES);
  const reach = NEAR_TOWN_KM / (TILE_POINTS * kmPerPoint(DEEPEST_TILES, spot.lat));
  const span = (middle: number): number[] => {
    const first = Math.floor(middle - reach);
    return Array.from({ length: Math.floor(middle + reach) - first + 1 }, (_, n) => first + n);
  };
  const rows = span(y).filter((row) => row >= 0 && row < TILES_ACROSS);
  return span(x).flatMap((column) =>
    rows.map((row) => ({ x: (column + TILES_ACROSS) % TILES_ACROSS, y: row })),
  );
}

/** A district is a part of a city. It has no region, country or zone of its own. */
export type TownKind = 'town' | 'district';

export function townsInTile(
  bytes: ArrayBuffer,
  { x, y }: TileIndex,
  kind: TownKind = 'town',
): Town[] {
  const layer = new VectorTile(new PbfReader(bytes)).layers.towns;
  if (!layer) return [];
  return Array.from({ length: layer.length }, (_, index) => layer.feature(index))
    .filter(({ properties }) => Boolean(properties.district) === (kind === 'district'))
    .map((feature) => {
      const { geometry, properties } = feature.toGeoJSON(x, y, DEEPEST_TILES);
      const [lon = 0, lat = 0] = (geometry as Point).coordinates;
      const { label, name, people, region, country = '', zone = '' } = properties as TownProperties;
      return {
        name: name ?? label,
        admin1: region || null,
        country,
        timezone: zone,
        people,
        lat,
        lon,
      };
    });
}
