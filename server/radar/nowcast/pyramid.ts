/** A scan as log rain, on cells of about 2 km and at ever halved sizes. */

import { type GridShape, NO_DATA, type Scan, UNITS_PER_MM } from '../grid/cells';

import { createField, enlarge, type Field, halvings } from './field';

/** Finer detail doesn't outlive the first step. */
const FINEST_KM = 2;
/** Level 0 has the finest cells, and each level after it cells twice as wide. */
export const TOP_LEVEL = 5;

/** Rates count linearly below this, and logarithmically above. */
const KNEE_MM_PER_HOUR = 0.5;
/** Higher rates are hail or clutter, and would only mislead. */
export const HIGHEST_MM_PER_HOUR = 150;
/** With less coverage than this, a cell takes its rain from the next larger one. */
const LEAST_COVERAGE = 0.02;

export interface PyramidLevel {
  /** Log rain. Gaps in the coverage are filled from around them, so edges don't look dry. */
  rain: Field;
  /** The share of each cell that radar sees. */
  coverage: Field;
}

export function toLog(mmPerHour: number): number {
  return Math.log1p(Math.min(mmPerHour, HIGHEST_MM_PER_HOUR) / KNEE_MM_PER_HOUR);
}

export function fromLog(log: number): number {
  return Math.expm1(log) * KNEE_MM_PER_HOUR;
}

export const LOG_OF_CELL = Float32Array.from({ length: NO_DATA }, (_, cell) =>
  toLog(cell / UNITS_PER_MM),
);

/** How many of a grid's cells make one of level 0, each way, and how wide that one is. */
export function finestCells({ cellKm }: GridShape): { factor: number; km: number } {
  const gridKm = Math.sqrt(cellKm.x * cellKm.y);
  const factor = Math.max(1, Math.round(FINEST_KM / gridKm));
  return { factor, km: factor * gridKm };
}

/** Averages squares of `factor` cells, with no-data counting as nothing. */
function average(
  { width, height }: GridShape,
  cells: Uint16Array,
  factor: number,
  spare?: PyramidLevel,
): PyramidLevel {
  const size = { width: Math.ceil(width / factor), height: Math.ceil(height / factor) };
  const { rain, coverage } = spare ?? { rain: createField(size), coverage: createField(size) };
  const [sums, seen] = [rain.values.fill(0), coverage.values.fill(0)];
  const share = 1 / factor ** 2;
  for (let row = 0, at = 0; row < height; row++) {
    const first = ((row / factor) | 0) * size.width;
    for (let column = 0; column < width; column++, at++) {
      if (cells[at] === NO_DATA) continue;
      const square = first + ((column / factor) | 0);
      sums[square]! += share * LOG_OF_CELL[cells[at]!]!;
      seen[square]! += share;
    }
  }
  return { rain, coverage };
}

function fillGaps({ rain, coverage }: PyramidLevel, coarser: PyramidLevel | undefined): void {
  const [values, seen] = [rain.values, coverage.values];
  const around = (coarser ? enlarge(coarser.rain, rain) : createField(rain)).values;
  for (let at = 0; at < values.length; at++) {
    values[at] = seen[at]! > LEAST_COVERAGE ? values[at]! / seen[at]! : around[at]!;
  }
}

/**
 * A pyramid for each scan. Only the last has level 0: the others borrow its memory on their way,
 * since that level is most of a pyramid.
 */
export function buildPyramids(shape: GridShape, scans: readonly Scan[]): PyramidLevel[][] {
  let finest: PyramidLevel | undefined;
  return scans.map(({ cells }, order) => {
    finest = average(shape, cells, finestCells(shape).factor, finest);
    const coverages = halvings(finest.coverage, TOP_LEVEL);
    const levels = halvings(finest.rain, TOP_LEVEL).map((rain, level) => ({
      rain,
      coverage: coverages[level]!,
    }));
    if (order < scans.length - 1) delete levels[0];
    for (let level = TOP_LEVEL; levels[level]; level--) fillGaps(levels[level]!, levels[level + 1]);
    return levels;
  });
}

/** A field of one level, at the size of another. */
export function atLevel(
  field: Field,
  from: number,
  to: number,
  levels: readonly PyramidLevel[],
): Field {
  if (from <= to) return halvings(field, to - from).at(-1)!;
  return atLevel(enlarge(field, levels[from - 1]!.rain), from - 1, to, levels);
}
