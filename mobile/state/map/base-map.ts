import { PMTiles, type Source } from 'pmtiles';

import archive from '@/assets/generated/map/world.pmtiles';
import { DEEPEST_TILES } from '@/core/base-map';
import type { Coordinates } from '@/core/geo';
import { type TileIndex, tilesAround, type TownKind, townsInTile } from '@/core/town-tiles';
import type { Town } from '@/core/towns';

import { queryClient } from '../network/query-client';

import { readAssetRange } from './assets';

/** The bundled archive of vector tiles. */
export const ARCHIVE: number = archive;

const source: Source = {
  getKey: () => 'base-map',
  getBytes: async (offset, length) => ({ data: await readAssetRange(ARCHIVE, offset, length) }),
};

let reader = new PMTiles(source);

/** A tile with nothing in it has no bytes. */
export async function readBaseTile(z: number, x: number, y: number): Promise<ArrayBuffer> {
  try {
    return (await reader.getZxy(z, x, y))?.data ?? new ArrayBuffer(0);
  } catch (error) {
    // A reader remembers for good that it failed to read a directory.
    reader = new PMTiles(source);
    throw error;
  }
}

/** For queries of the archive: it never changes, and a phone reads it without a connection. */
export const BUNDLED = { staleTime: Infinity, networkMode: 'always' } as const;

function townsIn(tile: TileIndex, kind: TownKind): Promise<Town[]> {
  return queryClient.fetchQuery({
    ...BUNDLED,
    queryKey: ['towns', tile, kind],
    queryFn: async () => townsInTile(await readBaseTile(DEEPEST_TILES, tile.x, tile.y), tile, kind),
  });
}

/** Every town, or district, that a spot could be named after, and some beyond. */
export async function townsAround(spot: Coordinates, kind: TownKind = 'town'): Promise<Town[]> {
  return (await Promise.all(tilesAround(spot).map((tile) => townsIn(tile, kind)))).flat();
}
