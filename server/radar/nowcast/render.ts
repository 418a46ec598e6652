/** Paints the nodes' rain at the grid's own size, with the scan's fine texture carried along. */

import { TRACE_MM_PER_HOUR } from '@/core/radar/rain';

import { type GridShape, NO_DATA, UNITS_PER_MM } from '../grid/cells';

import { type Field, rescale, sample } from './field';
import type { Odds } from './odds';
import type { Paths } from './paths';
import { finestCells, fromLog, HIGHEST_MM_PER_HOUR, LOG_OF_CELL, toLog } from './pyramid';

/** Texture is true at first. It fades to a share that keeps rain looking like rain. */
export const TEXTURE = { minutes: 12, lasting: 0.25 };
/** Where all the nodes around are below this, no texture lifts a cell into rain. */
const BARE_LOG = -0.5;

const STEPS_PER_LOG = 256;
const CELL_OF_STEP = Uint16Array.from(
  { length: Math.ceil(toLog(HIGHEST_MM_PER_HOUR) * STEPS_PER_LOG) },
  (_, step) => {
    const rate = fromLog((step + 0.5) / STEPS_PER_LOG);
    return rate < TRACE_MM_PER_HOUR ? 0 : Math.round(rate * UNITS_PER_MM);
  },
);

/** For each cell, the log rain that level 1 misses. */
function textureOf(
  shape: GridShape,
  cells: Uint16Array,
  coarse: Field,
  side: number,
): Float32Array {
  const texture = new Float32Array(cells.length);
  for (let row = 0, at = 0; row < shape.height; row++) {
    const y = rescale(row, side);
    const nearest = Math.floor(row / side) * coarse.width;
    for (let column = 0; column < shape.width; column++, at++) {
      const cell = cells[at]!;
      if (cell === NO_DATA || coarse.values[nearest + ((column / side) | 0)] === 0) continue;
      texture[at] = LOG_OF_CELL[cell]! - sample(coarse, rescale(column, side), y);
    }
  }
  return texture;
}

/** Each call reuses one frame. */
export function createRenderer(
  shape: GridShape,
  scan: Uint16Array,
  coarse: Field,
): (rain: Field, odds: Odds, paths: Paths, lead: number) => Uint16Array {
  const { width, height } = shape;
  const side = 2 * finestCells(shape).factor;
  const texture = textureOf(shape, scan, coarse, side);
  const blank = scan.map((cell) => (cell === NO_DATA ? NO_DATA : 0));
  const frame = new Uint16Array(scan.length);

  return ({ values }, { width: across, height: down, spacing, unseen }, paths, lead) => {
    const share = TEXTURE.lasting + (1 - TEXTURE.lasting) * Math.exp(-lead / TEXTURE.minutes);
    const step = side * spacing;
    const [east, south] = [paths.velocity.east.values, paths.velocity.south.values];

    /** The cells between a node and the three to its east and south. */
    function paintSquare(x: number, y: number, isUnseen: boolean): void {
      const top = Math.max(0, y) * across;
      const bottom = Math.min(down - 1, y + 1) * across;
      const left = Math.max(0, x);
      const right = Math.min(across - 1, x + 1);
      const a = values[top + left]!;
      const b = values[top + right]!;
      const c = values[bottom + left]!;
      const d = values[bottom + right]!;
      const isBare = a < BARE_LOG && b < BARE_LOG && c < BARE_LOG && d < BARE_LOG;
      if (isBare && !isUnseen) return;

      const own = (Math.max(0, y) * coarse.width + left) * spacing;
      const backX = Math.round(side * paths.reach * east[own]!);
      const backY = Math.round(side * paths.reach * south[own]!);
      const firstColumn = x * step + side / 2;
      const firstRow = y * step + side / 2;
      const lastColumn = Math.min(width, firstColumn + step);
      const dry = isUnseen ? NO_DATA : 0;
      for (let row = Math.max(0, firstRow); row < Math.min(height, firstRow + step); row++) {
        const lower = (row - firstRow + 0.5) / step;
        const start = a + (c - a) * lower;
        const rise = (b + (d - b) * lower - start) / step;
        const from = row >= backY && row - backY < height ? (row - backY) * width - backX : null;
        for (let column = Math.max(0, firstColumn); column < lastColumn; column++) {
          const at = row * width + column;
          if (frame[at] === NO_DATA) continue;
          let log = start + rise * (column - firstColumn + 0.5);
          if (from !== null && !isBare && column >= backX && column - backX < width) {
            log += share * texture[from + column]!;
          }
          const index = Math.min(CELL_OF_STEP.length - 1, (log * STEPS_PER_LOG) | 0);
          frame[at] = (index > 0 && CELL_OF_STEP[index]!) || dry;
        }
      }
    }

    frame.set(blank);
    for (let y = -1; y < down; y++) {
      for (let x = -1; x < across; x++) {
        paintSquare(x, y, unseen[Math.max(0, y) * across + Math.max(0, x)] === 1);
      }
    }
    return frame;
  };
}
