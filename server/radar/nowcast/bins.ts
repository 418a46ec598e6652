/** Log rain in whole steps, fine enough not to show, so that it can be counted and ranked. */

import { type GridShape, NO_DATA } from '../grid/cells';

import type { Level } from './pyramid';

export const BINS = 2048;
export const BINS_PER_LOG = 250;

/** The bin of a cell whose rain is, or would come from, beyond the coverage. */
export const UNKNOWN = -1;

/** Coverage is judged at this level, which closes small gaps in it. */
const COVERAGE_LEVEL = 2;
const KNOWN_FROM = 0.05;

export function binOf(log: number): number {
  const bin = (log * BINS_PER_LOG + 0.5) | 0;
  return bin < 0 ? 0 : bin >= BINS ? BINS - 1 : bin;
}

/** One of the scan's own cells for each working cell: an average would blunt the peaks. */
export function binScan(
  shape: GridShape,
  cells: Uint16Array,
  factor: number,
  levels: Level[],
  logs: Float32Array,
): Int16Array {
  const { width, height, values: filled } = levels[0]!.rain;
  const coverage = levels[COVERAGE_LEVEL]!.coverage;
  const bins = new Int16Array(width * height);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const cell = cells[(y * shape.width + x) * factor]!;
      const seen = coverage.values[(y >> COVERAGE_LEVEL) * coverage.width + (x >> COVERAGE_LEVEL)]!;
      if (cell !== NO_DATA) bins[at] = binOf(logs[cell]!);
      else bins[at] = seen < KNOWN_FROM ? UNKNOWN : binOf(filled[at]!);
    }
  }
  return bins;
}
