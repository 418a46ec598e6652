import { type GridShape, NO_DATA, UNITS_PER_MM } from '../grid/cells';

import { createField, type Field, halve, rescale, sample } from './field';
import { PARAMETERS } from './parameters';

/** From the working cell up to one 32 times as large. */
export const LEVELS = 6;

/** With less coverage than this, a cell takes its rain from the next larger one. */
const LEAST_COVERAGE = 0.02;

export interface Level {
  /** Log rain. Gaps in the coverage are filled from around them, so edges don't look dry. */
  rain: Field;
  /** The share of each cell that radar sees. */
  coverage: Field;
}

export function toLog(units: number): number {
  return Math.log1p(units / UNITS_PER_MM / PARAMETERS.kneeMmPerHour);
}

export function fromLog(log: number): number {
  return Math.expm1(log) * PARAMETERS.kneeMmPerHour * UNITS_PER_MM;
}

/** `toLog` for every possible cell. */
export function logTable(): Float32Array {
  const table = new Float32Array(NO_DATA + 1);
  for (let units = 1; units < NO_DATA; units++) table[units] = toLog(units);
  return table;
}

/** Averages squares of `factor` cells, with no-data counting as nothing. */
function average(
  { width, height }: GridShape,
  cells: Uint16Array,
  factor: number,
  logs: Float32Array,
): Level {
  const size = [Math.ceil(width / factor), Math.ceil(height / factor)] as const;
  const rain = createField(...size);
  const coverage = createField(...size);
  const sums = rain.values;
  const seen = coverage.values;
  const share = 1 / factor ** 2;
  for (let row = 0; row < height; row++) {
    const end = (row + 1) * width;
    let out = Math.floor(row / factor) * rain.width;
    for (let at = row * width; at < end; out++) {
      let sum = 0;
      let count = 0;
      for (const stop = Math.min(end, at + factor); at < stop; at++) {
        const cell = cells[at]!;
        if (cell === NO_DATA) continue;
        sum += logs[cell]!;
        count++;
      }
      sums[out]! += sum * share;
      seen[out]! += count * share;
    }
  }
  return { rain, coverage };
}

function fillGaps({ rain, coverage }: Level, coarser: Level | undefined): void {
  const { width, height, values } = rain;
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const seen = coverage.values[at]!;
      if (seen > LEAST_COVERAGE) values[at]! /= seen;
      else values[at] = coarser ? sample(coarser.rain, rescale(x, 2), rescale(y, 2)) : 0;
    }
  }
}

/** A scan at ever halved sizes, finest first. Its first level has cells of `factor` grid cells. */
export function buildPyramid(
  shape: GridShape,
  cells: Uint16Array,
  factor: number,
  count: number,
  logs: Float32Array,
): Level[] {
  const levels = [average(shape, cells, factor, logs)];
  while (levels.length < count) {
    const { rain, coverage } = levels.at(-1)!;
    levels.push({ rain: halve(rain), coverage: halve(coverage) });
  }
  for (let index = count - 1; index >= 0; index--) fillGaps(levels[index]!, levels[index + 1]);
  return levels;
}
