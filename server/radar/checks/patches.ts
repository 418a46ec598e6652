/** Cells are named by their index in the grid, and neighbours touch by a side or a corner. */

import type { GridShape } from '../grid/cells';
import type { Size } from '../nowcast/field';

/** The side of a cell in km, as though it were square. */
export function cellSideKm({ cellKm }: GridShape): number {
  return Math.sqrt(cellKm.x * cellKm.y);
}

/** Visits the cells up to `reach` rows and columns away, the cell itself among them. */
export function forEachNear(
  { width, height }: Size,
  at: number,
  reach: number,
  visit: (other: number) => void,
): void {
  const [col, row] = [at % width, Math.floor(at / width)];
  const [left, right] = [Math.max(0, col - reach), Math.min(width - 1, col + reach)];
  for (let y = Math.max(0, row - reach); y <= Math.min(height - 1, row + reach); y++) {
    for (let x = left; x <= right; x++) visit(y * width + x);
  }
}

/** The indices from 0 up to `count` that pass the test. */
export function indicesWhere(count: number, passes: (at: number) => boolean): number[] {
  const found: number[] = [];
  for (let at = 0; at < count; at++) if (passes(at)) found.push(at);
  return found;
}

/** These cells and all within `reach` of them. */
export function near(size: Size, cells: Iterable<number>, reach: number): Set<number> {
  const found = new Set<number>();
  for (const at of cells) forEachNear(size, at, reach, (other) => found.add(other));
  return found;
}

export function maskOf({ width, height }: Size, cells: Iterable<number>): Uint8Array {
  const mask = new Uint8Array(width * height);
  for (const at of cells) mask[at] = 1;
  return mask;
}

/** Groups the cells into patches that hang together. */
export function patchesOf(size: Size, cells: readonly number[]): number[][] {
  const waiting = maskOf(size, cells);
  const patches: number[][] = [];
  let patch: number[] = [];
  const join = (at: number): void => {
    if (!waiting[at]) return;
    waiting[at] = 0;
    patch.push(at);
  };
  for (const first of cells) {
    if (!waiting[first]) continue;
    patches.push((patch = []));
    join(first);
    for (let next = 0; next < patch.length; next++) forEachNear(size, patch[next]!, 1, join);
  }
  return patches;
}

export function sumOver(cells: Iterable<number>, values: ArrayLike<number>): number {
  let sum = 0;
  for (const at of cells) sum += values[at]!;
  return sum;
}

export function meanOver(cells: readonly number[], values: ArrayLike<number>): number {
  return sumOver(cells, values) / cells.length;
}
