/**
 * A grid kept as deflated square blocks. Most of a composite is dry or out of range and costs a
 * byte or two a block, and a reader inflates only the blocks that it looks at.
 */

import { deflateRawSync, inflateRawSync, type ZlibOptions } from 'node:zlib';

import type { CellBox } from '../grid/cells';

export const BLOCK_SIDE = 128;

type Cells = Uint8Array | Uint16Array;

/** The one value of a uniform block, or its cells row by row. */
export type Block<Of extends Cells = Cells> = number | Of;

export interface Blocks<Of extends Cells = Cells> {
  width: number;
  height: number;
  /** Row by row. Beyond the grid's edge they hold no data. */
  blocks: Block<Of>[];
}

export interface Raster {
  width: number;
  height: number;
  /** Where each block's bytes start in `data`, and lastly where they all end. */
  starts: Uint32Array;
  data: Uint8Array;
}

/** A uniform block is stored as its value, which is shorter than any deflated block. */
const UNIFORM_BYTES = 2;

export function blocksAcross(cells: number): number {
  return Math.ceil(cells / BLOCK_SIDE);
}

/** Copies each block into one scratch array, which `keep` has to copy or convert. */
export function cutBlocks<Of extends Cells>(
  cells: Uint16Array,
  { width, height }: { width: number; height: number },
  padding: number,
  keep: (block: Block<Uint16Array>) => Block<Of>,
): Blocks<Of> {
  const scratch = new Uint16Array(BLOCK_SIDE * BLOCK_SIDE);
  const bytes = Buffer.from(scratch.buffer);
  // A block is uniform when it equals itself moved along by one cell.
  const [head, tail] = [bytes.subarray(0, -2), bytes.subarray(2)];
  const blocks: Block<Of>[] = [];
  for (let top = 0; top < height; top += BLOCK_SIDE) {
    for (let left = 0; left < width; left += BLOCK_SIDE) {
      const [rows, columns] = [
        Math.min(BLOCK_SIDE, height - top),
        Math.min(BLOCK_SIDE, width - left),
      ];
      if (rows < BLOCK_SIDE || columns < BLOCK_SIDE) scratch.fill(padding);
      for (let row = 0; row < rows; row++) {
        const from = (top + row) * width + left;
        scratch.set(cells.subarray(from, from + columns), row * BLOCK_SIDE);
      }
      blocks.push(keep(head.equals(tail) ? scratch[0]! : scratch));
    }
  }
  return { width, height, blocks };
}

export function packBlocks({ width, height, blocks }: Blocks, options: ZlibOptions): Raster {
  const parts = blocks.map((block) =>
    typeof block === 'number' ? Uint8Array.of(block, block >> 8) : deflateRawSync(block, options),
  );
  const starts = new Uint32Array(parts.length + 1);
  parts.forEach((part, index) => (starts[index + 1] = starts[index]! + part.length));
  const data = new Uint8Array(starts.at(-1)!);
  parts.forEach((part, index) => data.set(part, starts[index]));
  return { width, height, starts, data };
}

/** A block as it is stored: its one value, or a view of its deflated bytes. */
export function storedBlock(raster: Raster, across: number, down: number): Block<Uint8Array> {
  const index = down * blocksAcross(raster.width) + across;
  const bytes = raster.data.subarray(raster.starts[index], raster.starts[index + 1]);
  return bytes.length === UNIFORM_BYTES ? bytes[0]! | (bytes[1]! << 8) : bytes;
}

export function inflateBlock(stored: Block<Uint8Array>): Block {
  if (typeof stored === 'number') return stored;
  const bytes = inflateRawSync(stored, { chunkSize: 2 * BLOCK_SIDE * BLOCK_SIDE + 64 });
  const isBytes = bytes.length === BLOCK_SIDE * BLOCK_SIDE;
  return isBytes ? bytes : new Uint16Array(bytes.buffer, bytes.byteOffset, BLOCK_SIDE * BLOCK_SIDE);
}

/** Copies a block into a grid, taking every `stride`th row and column, as far as they fit. */
export function pasteBlock(
  block: Block,
  { cells, width }: { cells: Cells; width: number },
  left: number,
  top: number,
  stride = 1,
): void {
  const rows = Math.min(BLOCK_SIDE / stride, cells.length / width - top);
  const columns = Math.min(BLOCK_SIDE / stride, width - left);
  for (let row = 0; row < rows; row++) {
    const [from, to] = [row * stride * BLOCK_SIDE, (top + row) * width + left];
    if (typeof block === 'number') cells.fill(block, to, to + columns);
    else if (stride === 1) cells.set(block.subarray(from, from + columns), to);
    else for (let at = 0; at < columns; at++) cells[to + at] = block[from + at * stride]!;
  }
}

export function unpackCells(raster: Raster, stride = 1): Uint16Array {
  const width = Math.ceil(raster.width / stride);
  const cells = new Uint16Array(width * Math.ceil(raster.height / stride));
  const side = BLOCK_SIDE / stride;
  for (let down = 0; down < blocksAcross(raster.height); down++) {
    for (let across = 0; across < blocksAcross(raster.width); across++) {
      const block = inflateBlock(storedBlock(raster, across, down));
      if (block !== 0) pasteBlock(block, { cells, width }, across * side, down * side, stride);
    }
  }
  return cells;
}

/** Inflates only the blocks that the window touches. */
export function unpackWindow(raster: Raster, { left, top, right, bottom }: CellBox): Uint16Array {
  const width = right - left;
  const cells = new Uint16Array(width * (bottom - top));
  for (let y = top - (top % BLOCK_SIDE); y < bottom; y += BLOCK_SIDE) {
    for (let x = left - (left % BLOCK_SIDE); x < right; x += BLOCK_SIDE) {
      const block = inflateBlock(storedBlock(raster, x / BLOCK_SIDE, y / BLOCK_SIDE));
      const [first, end] = [Math.max(left, x), Math.min(right, x + BLOCK_SIDE)];
      for (let row = Math.max(top, y); row < Math.min(bottom, y + BLOCK_SIDE); row++) {
        const [from, to] = [(row - y) * BLOCK_SIDE + first - x, (row - top) * width + first - left];
        if (typeof block === 'number') cells.fill(block, to, to + end - first);
        else cells.set(block.subarray(from, from + end - first), to);
      }
    }
  }
  return cells;
}

/** Reads whole cells, inflating each block once. Undefined outside the grid. */
export function cellReader(raster: Raster): (col: number, row: number) => number | undefined {
  const inflated = new Map<number, Block>();
  return (col, row) => {
    if (!(col >= 0 && col < raster.width && row >= 0 && row < raster.height)) return undefined;
    const [across, down] = [Math.floor(col / BLOCK_SIDE), Math.floor(row / BLOCK_SIDE)];
    const key = down * raster.width + across;
    const block = inflated.get(key) ?? inflateBlock(storedBlock(raster, across, down));
    inflated.set(key, block);
    return typeof block === 'number'
      ? block
      : block[(row % BLOCK_SIDE) * BLOCK_SIDE + (col % BLOCK_SIDE)];
  };
}
