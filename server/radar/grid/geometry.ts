/** Where a grid lies on Earth. Columns run west to east and rows north to south. */

import proj4 from 'proj4';

import { type Coordinates, distanceKm, wrapLongitude } from '@/core/geo';
import type { RadarSource } from '@/core/radar/api';

import type { GridShape } from './cells';

export interface Geometry {
  /** A PROJ string. */
  proj: string;
  /** The outer cell edges, in the projection's units. */
  corners: { xMin: number; yMin: number; xMax: number; yMax: number };
  width: number;
  height: number;
}

/** In cells from the north-west corner, so the first cell's centre is at 0.5, 0.5. */
export interface Position {
  col: number;
  row: number;
}

export interface Grid extends Geometry, GridShape {
  /** The same for grids that lie on each other. */
  key: string;
  centre: Coordinates;
  /** NaN far from the grid, where projections fold back on themselves. */
  locate: (spot: Coordinates) => Position;
  coordinatesAt: (position: Position) => Coordinates;
  /** The whole cell that holds the spot, or null outside the grid. */
  cellAt: (spot: Coordinates) => Position | null;
}

export const DEGREES = '+proj=longlat';

const REACH_KM = 8000;
const EDGE_SAMPLES = 32;

/** Throws for a spot that the projection can't show. */
export function project(proj: string, { lat, lon }: Coordinates): [x: number, y: number] {
  const { forward } = converter(proj);
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 360;
  const point = isOnEarth ? forward<[number, number]>([lon, lat]) : undefined;
  if (!point?.every(Number.isFinite)) throw new Error('its grid does not fit on Earth');
  return point;
}

function converter(proj: string): proj4.Converter {
  try {
    return proj4(proj);
  } catch {
    throw new Error('its projection is unknown');
  }
}

export function geometryOf({ proj, corners, width, height }: Geometry): Geometry {
  return { proj, corners, width, height };
}

/** Throws where the geometry describes no area on Earth. */
export function createGrid(geometry: Geometry): Grid {
  const { proj, corners, width, height } = geometry;
  const { forward, inverse } = converter(proj);
  const xStep = (corners.xMax - corners.xMin) / width;
  const yStep = (corners.yMax - corners.yMin) / height;
  const xMiddle = (corners.xMin + corners.xMax) / 2;
  const inDegrees = proj.includes(DEGREES);

  function coordinatesAt({ col, row }: Position): Coordinates {
    const [lon, lat] = inverse<[number, number]>([
      corners.xMin + col * xStep,
      corners.yMax - row * yStep,
    ]);
    return { lat, lon: wrapLongitude(lon) };
  }

  function locate(spot: Coordinates): Position {
    if (distanceKm(spot, centre) > REACH_KM) return { col: NaN, row: NaN };
    const [x, y] = forward<[number, number]>([wrapLongitude(spot.lon), spot.lat]);
    const nearX = inDegrees ? xMiddle + wrapLongitude(x - xMiddle) : x;
    return { col: (nearX - corners.xMin) / xStep, row: (corners.yMax - y) / yStep };
  }

  function cellAt(spot: Coordinates): Position | null {
    const { col, row } = locate(spot);
    const inside = col >= 0 && col < width && row >= 0 && row < height;
    return inside ? { col: Math.floor(col), row: Math.floor(row) } : null;
  }

  if (!(xStep > 0 && yStep > 0 && Number.isFinite(xStep + yStep))) {
    throw new Error('its grid has no area');
  }
  const [col, row] = [width / 2, height / 2];
  const centre = coordinatesAt({ col, row });
  const cellKm = {
    x: distanceKm(centre, coordinatesAt({ col: col + 1, row })),
    y: distanceKm(centre, coordinatesAt({ col, row: row + 1 })),
  };
  const spanKm = Math.max(cellKm.x * width, cellKm.y * height);
  if (!(Math.abs(centre.lat) <= 90 && Math.min(cellKm.x, cellKm.y) > 0.01 && spanKm < REACH_KM)) {
    throw new Error('its grid does not fit on Earth');
  }
  const key = [proj, width, height, centre.lat.toFixed(2), centre.lon.toFixed(2), spanKm.toFixed()];
  return {
    ...geometryOf(geometry),
    key: key.join(),
    centre,
    cellKm,
    locate,
    coordinatesAt,
    cellAt,
  };
}

/** The grid that has one cell for each `stride` × `stride` of this one. */
export function coarserGrid(grid: Grid, stride: number): Grid {
  const { xMin, yMin, xMax, yMax } = grid.corners;
  const [width, height] = [Math.ceil(grid.width / stride), Math.ceil(grid.height / stride)];
  const corners = {
    xMin,
    yMax,
    xMax: xMin + ((xMax - xMin) * width * stride) / grid.width,
    yMin: yMax - ((yMax - yMin) * height * stride) / grid.height,
  };
  return createGrid({ proj: grid.proj, corners, width, height });
}

export function boundsOf(grid: Grid): RadarSource['bounds'] {
  const { width, height, centre } = grid;
  const outline = Array.from({ length: EDGE_SAMPLES + 1 }, (_, step) => step / EDGE_SAMPLES)
    .flatMap((share) => [
      { col: share * width, row: 0 },
      { col: share * width, row: height },
      { col: 0, row: share * height },
      { col: width, row: share * height },
    ])
    .map(grid.coordinatesAt)
    .filter(({ lat, lon }) => Number.isFinite(lat + lon));
  const lats = outline.map(({ lat }) => lat);
  const pole = [90, -90].find((lat) => grid.cellAt({ lat, lon: 0 }));
  if (pole) return [-180, Math.min(pole, ...lats), 180, Math.max(pole, ...lats)];

  const offsets = outline.map(({ lon }) => wrapLongitude(lon - centre.lon));
  const west = wrapLongitude(centre.lon + Math.min(...offsets));
  const span = Math.max(...offsets) - Math.min(...offsets);
  return [west, Math.min(...lats), west + span, Math.max(...lats)];
}
