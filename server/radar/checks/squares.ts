/** A scan in squares of about 10 km: all that it takes to compare it with the scans before. */

import { HOUR } from '@/core/time';

import { type GridShape, NO_DATA, UNITS_PER_MM } from '../grid/cells';

import { cellSideKm, forEachNear, indicesWhere, type Size } from './patches';

const SIDE_KM = 10;
/** Rain seldom travels faster. */
const FASTEST_KMH = 100;
export const RAINY_UNITS = 0.2 * UNITS_PER_MM;

export interface Squares extends Size {
  /** In cells. */
  side: number;
  sideKm: number;
  /** The mean of the square's known cells, rounded up so that any rain shows. */
  rate: Uint16Array;
  /** The percentage of its cells that have data. */
  seen: Uint8Array;
}

export function squareSide(shape: GridShape): number {
  return Math.max(1, Math.round(SIDE_KM / cellSideKm(shape)));
}

export function squareOf(
  shape: GridShape,
  { side, width }: Pick<Squares, 'side' | 'width'>,
  cell: number,
): number {
  return Math.floor(cell / shape.width / side) * width + Math.floor((cell % shape.width) / side);
}

/** Only the `wet` cells count as rain. */
export function toSquares(shape: GridShape, cells: Uint16Array, wet: Iterable<number>): Squares {
  const side = squareSide(shape);
  const [width, height] = [Math.ceil(shape.width / side), Math.ceil(shape.height / side)];
  const [sums, known] = [new Float64Array(width * height), new Uint32Array(width * height)];
  for (const at of wet) sums[squareOf(shape, { side, width }, at)]! += cells[at]!;
  for (let row = 0, at = 0; row < shape.height; row++) {
    const rowEnd = at + shape.width;
    for (let square = Math.floor(row / side) * width; at < rowEnd; square++) {
      let count = 0;
      for (const end = Math.min(rowEnd, at + side); at < end; at++)
        if (cells[at] !== NO_DATA) count++;
      known[square]! += count;
    }
  }
  const [rate, seen] = [new Uint16Array(sums.length), new Uint8Array(sums.length)];
  for (let at = 0; at < sums.length; at++) {
    const across = Math.min(side, shape.width - (at % width) * side);
    const down = Math.min(side, shape.height - Math.floor(at / width) * side);
    rate[at] = Math.ceil(sums[at]! / (known[at] || 1));
    seen[at] = Math.ceil((100 * known[at]!) / (across * down));
  }
  return { width, height, side, sideKm: side * cellSideKm(shape), rate, seen };
}

export function areaKm2({ sideKm }: Squares, count: number): number {
  return count * sideKm ** 2;
}

export function rainySquares({ rate }: Squares): number[] {
  return indicesWhere(rate.length, (at) => rate[at]! >= RAINY_UNITS);
}

/** How many squares rain can cross in this time. */
export function travelIn({ sideKm }: Squares, elapsed: number): number {
  return Math.ceil((FASTEST_KMH * elapsed) / HOUR / sideKm);
}

/** True if the radar sees all around the square, so that no rain can have come or gone unseen. */
export function isInFullView(squares: Squares, at: number, reach: number): boolean {
  let count = 0;
  forEachNear(squares, at, reach, (near) => void (count += Number(squares.seen[near]! >= 50)));
  return count === (2 * reach + 1) ** 2;
}
