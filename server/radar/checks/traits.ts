/** What the checks need to know of one scan. It is measured once, and is small enough to keep. */

import { TRACE_MM_PER_HOUR } from '@/core/radar/rain/series';

import { type GridShape, NO_DATA, type Scan, UNITS_PER_MM } from '../grid/cells';

import { maskOf } from './patches';
import { findSpecks, type Specks } from './specks';
import { findStreaks, type Streak } from './spokes';
import { type Squares, toSquares } from './squares';

const TRACE_UNITS = TRACE_MM_PER_HOUR * UNITS_PER_MM;

export interface Traits {
  time: number;
  specks: Specks;
  streaks: Streak[];
  squares: Squares;
  /** How many cells are wetter than their four neighbours, specks aside. */
  summits: number;
}

export function traitsOf(shape: GridShape, { time, cells }: Scan): Traits {
  const wet: number[] = [];
  for (let at = 0; at < cells.length; at++) {
    if (cells[at]! >= TRACE_UNITS && cells[at] !== NO_DATA) wet.push(at);
  }
  const specks = findSpecks(shape, cells, wet);
  const isSpeck = maskOf(shape, specks.cells);
  const rain = wet.filter((at) => !isSpeck[at]);
  const { width } = shape;
  const isSummit = (at: number): boolean =>
    cells[at]! > Math.max(cells[at - 1]!, cells[at + 1]!, cells[at - width]!, cells[at + width]!);
  const squares = toSquares(shape, cells, { rain, specks: specks.cells });
  return {
    time,
    specks,
    streaks: findStreaks(shape, cells, wet),
    squares,
    summits: rain.filter(isSummit).length,
  };
}
