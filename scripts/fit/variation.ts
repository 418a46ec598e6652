/** Makes more weather out of few events: fainter, faster, larger, or seen by a smaller radar. */

import { type GridShape, NO_DATA, type Scan } from '@/server/radar/grid/cells';
import { finestCells } from '@/server/radar/nowcast/pyramid';

import type { Random } from './random';

const RATE_SCALES = { least: 0.25, most: 2 };
const TIME_SCALES = { least: 0.7, most: 1.4 };
/** The shares of starts that are resized, and that lose part of their coverage. */
const RESIZED = 0.25;
const CROPPED = 0.25;

export interface Variation {
  shape: GridShape;
  rateScale: number;
  timeScale: number;
  vary: (scan: Scan) => Scan;
}

function scaleWithin({ least, most }: typeof RATE_SCALES, random: Random): number {
  return least * (most / least) ** random();
}

/** A fine grid is taken as twice as coarse, and a coarse one as twice as fine. */
function resized(shape: GridShape): GridShape {
  const scale = finestCells(shape).factor > 1 ? 2 : 0.5;
  return { ...shape, cellKm: { x: scale * shape.cellKm.x, y: scale * shape.cellKm.y } };
}

/** The columns of each row that a round radar somewhere on the grid would see. */
function randomRange({ width, height }: GridShape, random: Random): (row: number) => number[] {
  const [x, y] = [width * (0.3 + 0.4 * random()), height * (0.3 + 0.4 * random())];
  const radius = Math.min(width, height) * (0.25 + 0.2 * random());
  return (row) => {
    const half = Math.sqrt(Math.max(0, radius ** 2 - (row - y) ** 2));
    return [Math.max(0, Math.round(x - half)), Math.min(width, Math.round(x + half))];
  };
}

export function createVariation(grid: GridShape, random: Random): Variation {
  const rateScale = scaleWithin(RATE_SCALES, random);
  const timeScale = scaleWithin(TIME_SCALES, random);
  const shape = random() < RESIZED ? resized(grid) : grid;
  const rangeOf = random() < CROPPED ? randomRange(grid, random) : () => [0, grid.width];

  function vary({ time, cells }: Scan): Scan {
    const varied = new Uint16Array(cells.length).fill(NO_DATA);
    for (let row = 0; row < grid.height; row++) {
      const [from = 0, to = 0] = rangeOf(row).map((column) => row * grid.width + column);
      for (let at = from; at < to; at++) {
        if (cells[at] !== NO_DATA) varied[at] = Math.min(NO_DATA - 1, cells[at]! * rateScale + 0.5);
      }
    }
    return { time: time * timeScale, cells: varied };
  }
  return { shape, rateScale, timeScale, vary };
}
