/** A scan in squares of about 10 km: all that it takes to compare it with the scans before. */

import { HOUR } from '@/core/time';

import { type GridShape, NO_DATA, UNITS_PER_MM } from '../grid/cells';
import type { Size } from '../nowcast/field';

import { cellSideKm, forEachNear, indicesWhere, sumOver } from './patches';

const SIDE_KM = 10;
/** Rain seldom travels faster. */
const FASTEST_KMH = 100;
const LEAST_LOSS = 0.7;
export const RAINY_UNITS = 0.2 * UNITS_PER_MM;

export interface Squares extends Size {
  /** In cells. */
  side: number;
  sideKm: number;
  /** The mean of its known cells without the specks, so that clutter makes no dry day look wet. */
  rate: Uint16Array;
  /** The same with the specks, most of which are small showers. */
  total: Uint16Array;
  /** A checksum of the cells in `rate`. It changes when rain moves within the square. */
  checksum: Uint8Array;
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

export function toSquares(
  shape: GridShape,
  cells: Uint16Array,
  wet: Record<'rain' | 'specks', Iterable<number>>,
): Squares {
  const side = squareSide(shape);
  const [width, height] = [Math.ceil(shape.width / side), Math.ceil(shape.height / side)];
  const known = new Uint32Array(width * height);
  for (let row = 0, at = 0; row < shape.height; row++) {
    const rowEnd = at + shape.width;
    for (let square = Math.floor(row / side) * width; at < rowEnd; square++) {
      let count = 0;
      for (const end = Math.min(rowEnd, at + side); at < end; at++) {
        if (cells[at] !== NO_DATA) count++;
      }
      known[square]! += count;
    }
  }
  const seen = new Uint8Array(known.length).map((_, at) => {
    const across = Math.min(side, shape.width - (at % width) * side);
    const down = Math.min(side, shape.height - Math.floor(at / width) * side);
    return Math.ceil((100 * known[at]!) / (across * down));
  });

  const sums = new Float64Array(known.length);
  const layout = { side, width };
  /** Adds the cells to those before. Means are rounded up, so that any rain shows. */
  function meansWith(added: Iterable<number>): Uint16Array {
    for (const at of added) sums[squareOf(shape, layout, at)]! += cells[at]!;
    return new Uint16Array(sums.length).map((_, at) => Math.ceil(sums[at]! / (known[at] || 1)));
  }
  const [rate, total] = [meansWith(wet.rain), meansWith(wet.specks)];
  const checksum = new Uint8Array(known.length);
  for (const at of wet.rain) {
    checksum[squareOf(shape, layout, at)]! +=
      Math.imul(at ^ (at << 13) ^ cells[at]!, at | 1) >>> 12;
  }
  return { width, height, side, sideKm: side * cellSideKm(shape), rate, total, checksum, seen };
}

export function areaKm2({ sideKm }: Squares, count: number): number {
  return count * sideKm ** 2;
}

export function rainySquares({ rate }: Squares): number[] {
  return indicesWhere(rate.length, (at) => rate[at]! >= RAINY_UNITS);
}

/** True if so much `rain` is missing from these squares, and didn't just move or break into specks. */
export function isRainGone(
  rain: number,
  around: Iterable<number>,
  before: Squares,
  after: Squares,
): boolean {
  return sumOver(around, before.total) - sumOver(around, after.total) >= LEAST_LOSS * rain;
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
