/** The two stored forms of a rain grid: an image to draw from, and a scan's exact cells. */

import { createHash } from 'node:crypto';
import { constants } from 'node:zlib';

import { NO_DATA } from '../grid/cells';
import type { Geometry } from '../grid/geometry';

import { CODE_OF, HEAVY, NO_DATA_CODE } from './codes';
import {
  BLOCK_SIDE,
  type Block,
  type Blocks,
  blocksAcross,
  cutBlocks,
  packBlocks,
  type Raster,
} from './raster';

export interface FrameImage {
  /** Coded rates at full size, then halved again and again down to one cell. */
  levels: [Raster, ...Raster[]];
  digest: string;
}

export interface StoredScan {
  time: number;
  image: FrameImage;
  exact: Raster;
}

type Size = Pick<Geometry, 'width' | 'height'>;

const HALF = BLOCK_SIDE / 2;
const QUICK = { level: 1, strategy: constants.Z_RLE };

function encodeBlock(block: Block<Uint16Array>): Block<Uint8Array> {
  if (typeof block === 'number') return CODE_OF[block]!;
  const codes = new Uint8Array(block.length);
  for (let at = 0; at < block.length; at++) codes[at] = CODE_OF[block[at]!]!;
  return codes;
}

/** Four cells as one. A mean alone would wash out the small intense cells that matter most. */
function merge(a: number, b: number, c: number, d: number): number {
  const most = Math.max(a, b, c, d);
  if (most < HEAVY) return (a + b + c + d + 2) >> 2;
  if (most !== NO_DATA_CODE) return most;
  const known = [a, b, c, d].filter((code) => code !== NO_DATA_CODE);
  const strongest = Math.max(...known);
  return known.length > 1 || strongest >= HEAVY ? strongest : NO_DATA_CODE;
}

function shrinkInto(target: Uint8Array, corner: number, block: Block<Uint8Array>): void {
  for (let row = 0; row < HALF; row++) {
    let to = corner + row * BLOCK_SIDE;
    if (typeof block === 'number') {
      target.fill(block, to, to + HALF);
      continue;
    }
    for (let from = 2 * row * BLOCK_SIDE, end = from + BLOCK_SIDE; from < end; from += 2) {
      const a = block[from]!;
      const b = block[from + 1]!;
      const c = block[from + BLOCK_SIDE]!;
      const d = block[from + BLOCK_SIDE + 1]!;
      target[to++] = a === b && a === c && a === d ? a : merge(a, b, c, d);
    }
  }
}

function halve({ width, height, blocks }: Blocks<Uint8Array>): Blocks<Uint8Array> {
  const [columns, rows] = [blocksAcross(width), blocksAcross(height)];
  const blockAt = (across: number, down: number): Block<Uint8Array> =>
    across < columns && down < rows ? blocks[down * columns + across]! : NO_DATA_CODE;

  const halved: Block<Uint8Array>[] = [];
  for (let down = 0; down < rows; down += 2) {
    for (let across = 0; across < columns; across += 2) {
      const quarters = [0, 1, 2, 3].map((at) => blockAt(across + (at & 1), down + (at >> 1)));
      if (quarters.every((quarter) => quarter === quarters[0])) {
        halved.push(quarters[0]!);
        continue;
      }
      const block = new Uint8Array(BLOCK_SIDE * BLOCK_SIDE);
      quarters.forEach((quarter, at) =>
        shrinkInto(block, (at >> 1) * HALF * BLOCK_SIDE + (at & 1) * HALF, quarter),
      );
      halved.push(block);
    }
  }
  return { width: Math.ceil(width / 2), height: Math.ceil(height / 2), blocks: halved };
}

export function makeFrameImage(cells: Uint16Array, size: Size): FrameImage {
  let level = cutBlocks(cells, size, NO_DATA, encodeBlock);
  const levels: FrameImage['levels'] = [packBlocks(level, QUICK)];
  while (level.width > 1 || level.height > 1) {
    level = halve(level);
    levels.push(packBlocks(level, QUICK));
  }
  return { levels, digest: createHash('sha256').update(levels[0].data).digest('hex') };
}

export function storeScan(time: number, cells: Uint16Array, size: Size): StoredScan {
  const blocks = cutBlocks(cells, size, NO_DATA, (block) =>
    typeof block === 'number' ? block : block.slice(),
  );
  return { time, image: makeFrameImage(cells, size), exact: packBlocks(blocks, { level: 1 }) };
}
