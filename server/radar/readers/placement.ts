/**
 * Where a file's grid lies. Files state corners, cell sizes and a count of cells, and any of the
 * three can be wrong, so each is checked against the others.
 */

import type { Coordinates } from '@/core/geo';

import { DEGREES, type Geometry, project } from '../grid/geometry';

/** Upper left, upper right, lower left and lower right. */
export const CORNER_NAMES = ['UL', 'UR', 'LL', 'LR'] as const;

type CornerName = (typeof CORNER_NAMES)[number];
type Box = Geometry['corners'];

interface Corner {
  name: CornerName;
  x: number;
  y: number;
}

export interface StatedGrid {
  proj: string;
  /** Of the values that the file really holds. */
  width: number;
  height: number;
  /** False where the file claims another width or height. */
  isSizeAsStated: boolean;
  corners: Partial<Record<CornerName, Coordinates>>;
  /** Meant to be in the projection's units. NaN where it isn't stated. */
  cellSize: { x: number; y: number };
}

/** As shares of the grid's side: what rounding explains, and what a slip in one corner does. */
const ROUNDING = 0.002;
const SLIP = 0.03;
/** Cell sizes come in the projection's units, in kilometres, or in metres on a grid of degrees. */
const CELL_UNITS = [1, 1000, 1 / 111_200];
const LENGTHS = ['a', 'b', 'R', 'x_0', 'y_0'];

/** A PROJ string in metres or degrees, from one as providers type it. */
export function tidyProjection(text: string): string {
  const terms = text
    .replace(/\s*=\s*/g, '=')
    .split(/(?<![\d.][eE]|=)\+|\s+/)
    .filter((term) => term !== '' && term !== 'units=km')
    .map((term) => term.split('='));
  const isEarthInKm = terms.some(([name, size]) => /^[aR]$/.test(name!) && Number(size) < 10_000);
  return terms
    .map(([name = '', value]) => {
      if (value === undefined) return `+${name}`;
      return `+${name}=${isEarthInKm && LENGTHS.includes(name) ? Number(value) * 1000 : value}`;
    })
    .join(' ')
    .replace(/\+proj=(latlong?|lonlat)\b/, DEGREES);
}

/** The smallest box around the corners, each on its own side. Unstated sides are infinite. */
function boxAround(corners: Corner[]): Box {
  const side = (pattern: RegExp, axis: 'x' | 'y'): number[] =>
    corners.filter(({ name }) => pattern.test(name)).map((corner) => corner[axis]);
  return {
    xMin: Math.min(...side(/L$/, 'x')),
    xMax: Math.max(...side(/R$/, 'x')),
    yMin: Math.min(...side(/^L/, 'y')),
    yMax: Math.max(...side(/^U/, 'y')),
  };
}

/** Sides that no corner gives follow from the opposite side and the cell size. */
function completed(box: Box, { width, height, cellSize }: StatedGrid): Box {
  const or = (side: number, otherwise: number): number =>
    Number.isFinite(side) ? side : otherwise;
  return {
    xMin: or(box.xMin, box.xMax - width * cellSize.x),
    xMax: or(box.xMax, box.xMin + width * cellSize.x),
    yMin: or(box.yMin, box.yMax - height * cellSize.y),
    yMax: or(box.yMax, box.yMin + height * cellSize.y),
  };
}

function isCornerOf(box: Box, { name, x, y }: Corner, stated: StatedGrid, share: number): boolean {
  const near = (gap: number, span: number, cells: number): boolean =>
    Math.abs(gap) <= span * Math.max(share, 1.5 / cells);
  return (
    near(x - (name.endsWith('L') ? box.xMin : box.xMax), box.xMax - box.xMin, stated.width) &&
    near(y - (name.startsWith('L') ? box.yMin : box.yMax), box.yMax - box.yMin, stated.height)
  );
}

/** The stated cell sizes in the projection's units, where that many cells about fill the box. */
function confirmedSizes(box: Box, stated: StatedGrid, share = SLIP): { x?: number; y?: number } {
  const confirm = (span: number, cells: number, size: number): number | undefined =>
    CELL_UNITS.map((unit) => size * unit).find(
      (scaled) => Math.abs(span / scaled - cells) <= Math.max(1.25, cells * share),
    );
  return {
    x: confirm(box.xMax - box.xMin, stated.width, stated.cellSize.x),
    y: confirm(box.yMax - box.yMin, stated.height, stated.cellSize.y),
  };
}

/** One corner may be a little astray, as DMI's is, if the others and the cell size all agree. */
function agreedBox(corners: Corner[], stated: StatedGrid): Box {
  const fits = (box: Box, some: Corner[], share: number): boolean =>
    some.every((corner) => isCornerOf(box, corner, stated, share));

  const whole = completed(boxAround(corners), stated);
  if (Object.values(whole).some((side) => !Number.isFinite(side))) {
    throw new Error('it has too few corners to place its grid');
  }
  if (whole.xMax <= whole.xMin || whole.yMax <= whole.yMin) {
    throw new Error('its corners are swapped');
  }
  if (fits(whole, corners, ROUNDING)) return whole;
  for (const stray of corners.length === CORNER_NAMES.length ? corners : []) {
    const others = corners.filter((corner) => corner !== stray);
    const box = boxAround(others);
    const { x, y } = confirmedSizes(box, stated, ROUNDING);
    if (x && y && fits(box, others, ROUNDING) && fits(box, [stray], SLIP)) return box;
  }
  throw new Error('its corners are no rectangle in its projection');
}

/** Some providers give the centres of the corner cells, which shows as a span one cell short. */
function outerEdges(box: Box, stated: StatedGrid): Box {
  const { x = NaN, y = NaN } = confirmedSizes(box, stated);
  const isOneShort = (cells: number, count: number): boolean => Math.abs(count - 1 - cells) < 0.25;
  const { xMin, xMax, yMin, yMax } = box;
  return isOneShort((xMax - xMin) / x, stated.width) && isOneShort((yMax - yMin) / y, stated.height)
    ? { xMin: xMin - x / 2, xMax: xMax + x / 2, yMin: yMin - y / 2, yMax: yMax + y / 2 }
    : box;
}

/** Corners that form a rectangle vouch for each other, and outweigh the cell size. Two can't. */
function checkCellSize(box: Box, cornerCount: number, stated: StatedGrid): void {
  const { width, height, cellSize, isSizeAsStated } = stated;
  const { x, y } = confirmedSizes(box, stated);
  if (!isSizeAsStated && !(x && y)) {
    throw new Error(`its ${width}×${height} cells are not the grid that it describes`);
  }
  const shape = (box.xMax - box.xMin) / width / ((box.yMax - box.yMin) / height);
  // A size of 1 is what writers leave in the field when they don't know it.
  const isUnstated = [NaN, 0, 1].includes(cellSize.x);
  if (cornerCount < 3 && !x && !y && !(isUnstated && Math.abs(shape - 1) < SLIP)) {
    throw new Error('its two corners and its cell size disagree');
  }
}

export function placeGrid(stated: StatedGrid): Geometry {
  const { proj, width, height } = stated;
  const corners = CORNER_NAMES.flatMap((name) => {
    const spot = stated.corners[name];
    if (!spot) return [];
    const [x, y] = project(proj, spot);
    return { name, x, y };
  });
  const box = agreedBox(corners, stated);
  checkCellSize(box, corners.length, stated);
  return { proj, corners: outerEdges(box, stated), width, height };
}
