import { encode } from 'fast-png';

import { UNKNOWN } from '../store/codes';
import { BLOCK, type Block, inflateBlock, pasteBlock } from '../store/raster';

import { CLEAR, COLOUR_OF, PALETTE, STRIPE } from './colours';
import { MESH_NODES, MESH_STEP, TILE_SIZE, type TilePlan } from './plan';

export interface TileJob {
  plan: TilePlan;
  /** The stored blocks of the plan's window, row by row. */
  blocks: Block<Uint8Array>[];
}

/** The period divides the tile's size, so the stripes run on across tiles. */
const STRIPE_PERIOD = 16;
const STRIPE_WIDTH = 2;
const WEIGHT_STEPS = 256;
/** In cells. It allows for a grid that is turned or stretched against the map. */
const FLAT_MARGIN = 0.04;

function hatch(x: number, y: number): number {
  return (x + y) % STRIPE_PERIOD < STRIPE_WIDTH ? STRIPE : CLEAR;
}

/** The window's cells inside a border of no data, so that every cell has four neighbours. */
function assemble({ plan: { window }, blocks }: TileJob): { cells: Uint8Array; width: number } {
  const width = window.columns * BLOCK + 2;
  const cells = new Uint8Array(width * (window.rows * BLOCK + 2)).fill(UNKNOWN);
  blocks.forEach((block, index) => {
    const [across, down] = [index % window.columns, Math.floor(index / window.columns)];
    pasteBlock(inflateBlock(block), cells, width, across * BLOCK + 1, down * BLOCK + 1);
  });
  return { cells, width };
}

/**
 * How much the farther of two cells counts, along the way between their centres. It is flat for a
 * pixel around each centre, so that every cell shows its own value, however sharp a peak it is.
 */
function blendWeights(pixelSpan: number): Uint16Array {
  const flat = Math.min(0.499, pixelSpan / 2 + FLAT_MARGIN);
  return Uint16Array.from({ length: WEIGHT_STEPS }, (_, step) => {
    const share = ((step + 0.5) / WEIGHT_STEPS - flat) / (1 - 2 * flat);
    return Math.round(Math.min(1, Math.max(0, share)) * WEIGHT_STEPS);
  });
}

/** A palette index for each pixel. */
export function paintTile(job: TileJob): Uint8Array {
  const { mesh, pixelSpan } = job.plan;
  const { cells, width } = assemble(job);
  const [lastCol, lastRow] = [width - 1, cells.length / width - 1];
  const weights = blendWeights(pixelSpan);
  const pixels = new Uint8Array(TILE_SIZE * TILE_SIZE);
  const line = new Float32Array(2 * MESH_NODES);

  for (let y = 0; y < TILE_SIZE; y++) {
    const above = Math.floor(y / MESH_STEP) * line.length;
    const fall = ((y % MESH_STEP) + 0.5) / MESH_STEP;
    for (let at = 0; at < line.length; at++) {
      // The border adds a cell and a centre lies half a cell in, which leaves half a cell.
      line[at] = mesh[above + at]! * (1 - fall) + mesh[above + line.length + at]! * fall + 0.5;
    }

    for (let node = 0, x = 0; x < TILE_SIZE; node += 2) {
      const colStep = (line[node + 2]! - line[node]!) / MESH_STEP;
      const rowStep = (line[node + 3]! - line[node + 1]!) / MESH_STEP;
      let col = line[node]! + colStep / 2;
      let row = line[node + 1]! + rowStep / 2;

      for (const end = x + MESH_STEP; x < end; x++, col += colStep, row += rowStep) {
        let code = UNKNOWN;
        if (col >= 0 && col < lastCol && row >= 0 && row < lastRow) {
          const at = (row | 0) * width + (col | 0);
          const a = cells[at]!;
          const b = cells[at + 1]!;
          const c = cells[at + width]!;
          const d = cells[at + width + 1]!;
          if (a === b && a === c && a === d) code = a;
          else {
            const east = weights[(col * WEIGHT_STEPS) & (WEIGHT_STEPS - 1)]!;
            const south = weights[(row * WEIGHT_STEPS) & (WEIGHT_STEPS - 1)]!;
            code = blend(a, b, c, d, east, south);
          }
        }
        pixels[y * TILE_SIZE + x] = code === UNKNOWN ? hatch(x, y) : COLOUR_OF[code]!;
      }
    }
  }
  return pixels;
}

/** Beside unknown cells there is nothing to blend with, so the nearest cell stands. */
function blend(a: number, b: number, c: number, d: number, east: number, south: number): number {
  if (a === UNKNOWN || b === UNKNOWN || c === UNKNOWN || d === UNKNOWN) {
    const isWest = east < WEIGHT_STEPS / 2;
    return south < WEIGHT_STEPS / 2 ? (isWest ? a : b) : isWest ? c : d;
  }
  const upper = a * WEIGHT_STEPS + (b - a) * east;
  const lower = c * WEIGHT_STEPS + (d - c) * east;
  return ((upper * WEIGHT_STEPS + (lower - upper) * south) / WEIGHT_STEPS ** 2 + 0.5) | 0;
}

/** A tile of one coded rate throughout. */
export function paintUniform(code: number): Uint8Array {
  return Uint8Array.from({ length: TILE_SIZE * TILE_SIZE }, (_, at) =>
    code === UNKNOWN ? hatch(at % TILE_SIZE, Math.floor(at / TILE_SIZE)) : COLOUR_OF[code]!,
  );
}

/** Two pixels a byte, which allows sixteen colours. */
export function encodeTile(pixels: Uint8Array): Uint8Array {
  const data = new Uint8Array(pixels.length / 2);
  for (let at = 0; at < data.length; at++) data[at] = (pixels[2 * at]! << 4) | pixels[2 * at + 1]!;
  const palette = PALETTE.map((rgba) => [...rgba]);
  return encode(
    { width: TILE_SIZE, height: TILE_SIZE, data, depth: 4, channels: 1, palette },
    { zlib: { level: 6 } },
  );
}
