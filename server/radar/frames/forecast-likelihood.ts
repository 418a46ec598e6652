/** A step's chances and likely ranges, packed as three bytes side by side for each node. */

import { clamp } from '@/core/numbers';
import { TRACE_MM_PER_HOUR } from '@/core/radar/rain/series';

import type { Position } from '../grid/geometry';
import {
  type Likelihood,
  type Field,
  fromLog,
  type NodeSpacing,
  onLattice,
  sample,
} from '../nowcast';

import { cellReader, cutBlocks, packBlocks, type Raster } from './raster';

const PARTS = 3;
const CHANCE_STEPS = 200;
const STEPS_PER_LOG = 40;
const MOST_STEPS = 255;

export type StoredLikelihood = Raster & NodeSpacing;

export function packLikelihood({
  chance,
  low,
  high,
  step,
  offset,
}: Likelihood<Field> & NodeSpacing): StoredLikelihood {
  const cells = new Uint16Array(PARTS * chance.values.length);
  for (let node = 0; node < chance.values.length; node++) {
    if (chance.values[node] === 0) continue;
    cells[PARTS * node] = chance.values[node]! * CHANCE_STEPS + 0.5;
    cells[PARTS * node + 1] = Math.min(MOST_STEPS, low.values[node]! * STEPS_PER_LOG + 0.5);
    cells[PARTS * node + 2] = Math.min(MOST_STEPS, high.values[node]! * STEPS_PER_LOG + 0.5);
  }
  const size = { width: PARTS * chance.width, height: chance.height };
  const blocks = cutBlocks(cells, size, 0, (block) =>
    typeof block === 'number' ? block : new Uint8Array(block),
  );
  return { ...packBlocks(blocks, { level: 1 }), step, offset };
}

/** Gives the chance of rain, and the likely range in mm/h, at a position on the grid. */
export function likelihoodReader(
  stored: StoredLikelihood,
): (position: Position) => Likelihood<number> {
  const read = cellReader(stored);
  const [lastX, lastY] = [stored.width / PARTS - 1, stored.height - 1];
  return (position) => {
    const [x, y] = onLattice(stored, position);
    const [left, top] = [clamp(Math.floor(x), 0, lastX), clamp(Math.floor(y), 0, lastY)];
    const [right, bottom] = [Math.min(left + 1, lastX), Math.min(top + 1, lastY)];
    const between = (part: number): number => {
      const at = (column: number, row: number): number => read(PARTS * column + part, row)!;
      const values = Float32Array.of(
        at(left, top),
        at(right, top),
        at(left, bottom),
        at(right, bottom),
      );
      return sample({ width: 2, height: 2, values }, x - left, y - top);
    };
    const rate = (part: number): number => {
      const mmPerHour = fromLog(between(part) / STEPS_PER_LOG);
      return mmPerHour < TRACE_MM_PER_HOUR ? 0 : mmPerHour;
    };
    return { chance: between(0) / CHANCE_STEPS, low: rate(1), high: rate(2) };
  };
}
