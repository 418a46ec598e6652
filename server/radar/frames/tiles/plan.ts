/** Works out where a Web Mercator tile lies on a grid. One plan serves all of a loop's frames. */

import { type Coordinates, radians } from '@/core/geo';
import { clamp } from '@/core/numbers';

import type { Grid, Position } from '../../grid/geometry';
import { BLOCK_SIDE, blocksAcross } from '../raster';

import { BLEND_REACH } from './blend';

export const TILE_SIZE = 256;
/** Positions are projected every so many pixels, and interpolated between. */
export const MESH_STEP = 16;
export const MESH_NODES = TILE_SIZE / MESH_STEP + 1;

const NUDGE_DEGREES = 0.01;
const MERCATOR_LIMIT = 85;
/** A phone then shows 15 km at most. Up to here tiles are drawn, not enlarged, and stay smooth. */
export const MAX_ZOOM = 12;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface TilePlan {
  /** Which of an image's levels to draw from. */
  level: number;
  /** The level's blocks that the tile touches. There are none where it misses the grid. */
  window: { across: number; down: number; columns: number; rows: number };
  /** The column and row of each node, in the level's cells from the window's corner. */
  mesh: Float32Array;
  /** The most cells that a pixel spans. */
  pixelSpan: number;
}

/** The most cells that a pixel spans at zoom 0, from the grid's north edge to its south. */
function cellsPerPixel(grid: Grid): number {
  const spans = [0, 0.5, 1].flatMap((share) => {
    const spot = grid.coordinatesAt({ col: grid.width / 2, row: share * grid.height });
    const lat = clamp(spot.lat, -MERCATOR_LIMIT, MERCATOR_LIMIT);
    const from = grid.locate({ lat, lon: spot.lon });
    const east = grid.locate({ lat, lon: spot.lon + NUDGE_DEGREES });
    const north = grid.locate({ lat: lat + NUDGE_DEGREES * Math.cos(radians(lat)), lon: spot.lon });
    return [east, north].map(({ col, row }) => Math.hypot(col - from.col, row - from.row) || 0);
  });
  return (Math.max(...spans) / NUDGE_DEGREES) * (360 / TILE_SIZE);
}

const measured = new WeakMap<Grid, number>();

function pixelSpanAt(grid: Grid, zoom: number): number {
  const span = measured.get(grid) ?? cellsPerPixel(grid);
  measured.set(grid, span);
  return span / 2 ** zoom;
}

/** `x` and `y` may hold fractions of a tile. */
function tileCoordinates({ z, x, y }: TileAddress): Coordinates {
  const lat = (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) * 180) / Math.PI;
  return { lat, lon: (x / 2 ** z) * 360 - 180 };
}

/** Where the middle of a spot's pixel lies on the grid at the deepest zoom, and the pixel's span. */
export function finestPixelAt(
  grid: Grid,
  { lat, lon }: Coordinates,
): Position & { pixelSpan: number } {
  const middle = (share: number): number =>
    (Math.floor(share * 2 ** MAX_ZOOM * TILE_SIZE) + 0.5) / TILE_SIZE;
  const x = middle((lon + 180) / 360);
  const y = middle((1 - Math.asinh(Math.tan(radians(lat))) / Math.PI) / 2);
  const position = grid.locate(tileCoordinates({ z: MAX_ZOOM, x, y }));
  return { ...position, pixelSpan: pixelSpanAt(grid, MAX_ZOOM) };
}

function blockRange(positions: number[], cells: number): [first: number, count: number] {
  const known = positions.filter(Number.isFinite);
  const first = Math.max(0, Math.floor((Math.min(...known) - BLEND_REACH) / BLOCK_SIDE));
  const end = Math.min(
    blocksAcross(cells),
    Math.ceil((Math.max(...known) + BLEND_REACH) / BLOCK_SIDE),
  );
  return end > first ? [first, end - first] : [0, 0];
}

export function planTile(grid: Grid, { z, x, y }: TileAddress): TilePlan {
  // One level for a whole zoom, so that tiles meet without seams. Its cells are no smaller than a
  // pixel, so that none is passed over.
  const span = pixelSpanAt(grid, z);
  const coarsest = Math.ceil(Math.log2(Math.max(grid.width, grid.height)));
  const level = clamp(Math.ceil(Math.log2(span)), 0, coarsest);
  const shrink = 2 ** level;
  const share = MESH_STEP / TILE_SIZE;
  const nodes = Array.from({ length: MESH_NODES ** 2 }, (_, node) => {
    const [right, below] = [node % MESH_NODES, Math.floor(node / MESH_NODES)];
    return grid.locate(tileCoordinates({ z, x: x + right * share, y: y + below * share }));
  });
  const cols = nodes.map(({ col }) => col / shrink);
  const rows = nodes.map(({ row }) => row / shrink);
  const [across, columnCount] = blockRange(cols, grid.width / shrink);
  const [down, rowCount] = blockRange(rows, grid.height / shrink);

  const mesh = new Float32Array(2 * nodes.length);
  nodes.forEach((_, node) => {
    mesh[2 * node] = cols[node]! - across * BLOCK_SIDE;
    mesh[2 * node + 1] = rows[node]! - down * BLOCK_SIDE;
  });
  const window = { across, down, columns: columnCount, rows: rowCount };
  return { level, window, mesh, pixelSpan: span / shrink };
}
