import { encode } from 'fast-png';

import { lerp } from '@/core/numbers';

import { NO_DATA_CODE } from '../codes';
import { BLOCK_SIDE, type Block, inflateBlock, pasteBlock } from '../raster';

import { blend, BLEND_REACH, type Patch, patchOf } from './blend';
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
/** Positions are whole numbers of 1/65536 cell. */
const ONE_CELL = 1 << 16;

function hatch(x: number, y: number): number {
  return (x + y) % STRIPE_PERIOD < STRIPE_WIDTH ? STRIPE : CLEAR;
}

/** The window's cells inside a border of no data, so that every cell has all its neighbours. */
function assemble({ plan: { window, pixelSpan }, blocks }: TileJob): Patch {
  const width = window.columns * BLOCK_SIDE + 2 * BLEND_REACH;
  const cells = new Uint8Array(width * (window.rows * BLOCK_SIDE + 2 * BLEND_REACH)).fill(
    NO_DATA_CODE,
  );
  blocks.forEach((block, index) => {
    const [across, down] = [index % window.columns, Math.floor(index / window.columns)];
    pasteBlock(
      inflateBlock(block),
      { cells, width },
      across * BLOCK_SIDE + BLEND_REACH,
      down * BLOCK_SIDE + BLEND_REACH,
    );
  });
  return patchOf(cells, width, pixelSpan);
}

/** Fills a row of pixels with codes of their colours. `line` holds the positions of its mesh nodes. */
function sampleRow(patch: Patch, line: Int32Array, codes: Uint8Array): void {
  const { cells, width } = patch;
  const [lastCol, lastRow] = [width - BLEND_REACH, cells.length / width - BLEND_REACH];
  const colours = COLOUR_OF;
  const first = BLEND_REACH - 1;
  for (let node = 0, x = 0; x < codes.length; node += 2) {
    const colStep = ((line[node + 2]! - line[node]!) / MESH_STEP) | 0;
    const rowStep = ((line[node + 3]! - line[node + 1]!) / MESH_STEP) | 0;
    let col = (line[node]! + (colStep >> 1)) | 0;
    let row = (line[node + 1]! + (rowStep >> 1)) | 0;
    for (const end = x + MESH_STEP; x < end; x++) {
      const left = col >> 16;
      const top = row >> 16;
      if (left < first || left >= lastCol || top < first || top >= lastRow) codes[x] = NO_DATA_CODE;
      else {
        const at = top * width + left;
        const a = cells[at]!;
        const colour = colours[a];
        const isFlat =
          colour === colours[cells[at + 1]!] &&
          colour === colours[cells[at + width]!] &&
          colour === colours[cells[at + width + 1]!];
        codes[x] = isFlat ? a : blend(patch, at, (col >> 8) & 255, (row >> 8) & 255);
      }
      col = (col + colStep) | 0;
      row = (row + rowStep) | 0;
    }
  }
}

/** A palette index for each pixel, from the coded rates that `codesOf` gives for each row. */
function colourRows(codesOf: (y: number) => Uint8Array): Uint8Array {
  const pixels = new Uint8Array(TILE_SIZE * TILE_SIZE);
  const colours = COLOUR_OF;
  for (let y = 0, at = 0; y < TILE_SIZE; y++) {
    const codes = codesOf(y);
    for (let x = 0; x < codes.length; x++) {
      const code = codes[x]!;
      pixels[at++] = code === NO_DATA_CODE ? hatch(x, y) : colours[code]!;
    }
  }
  return pixels;
}

export function paintTile(job: TileJob): Uint8Array {
  const { mesh } = job.plan;
  const patch = assemble(job);
  const line = new Int32Array(2 * MESH_NODES);
  const codes = new Uint8Array(TILE_SIZE);
  return colourRows((y) => {
    const above = Math.floor(y / MESH_STEP) * line.length;
    const fall = ((y % MESH_STEP) + 0.5) / MESH_STEP;
    for (let at = 0; at < line.length; at++) {
      // Counted from the middle of the border's first cell.
      line[at] =
        (lerp(mesh[above + at]!, mesh[above + line.length + at]!, fall) + BLEND_REACH - 0.5) *
        ONE_CELL;
    }
    sampleRow(patch, line, codes);
    return codes;
  });
}

/** A tile of one coded rate throughout. */
export function paintUniform(code: number): Uint8Array {
  const codes = new Uint8Array(TILE_SIZE).fill(code);
  return colourRows(() => codes);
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
