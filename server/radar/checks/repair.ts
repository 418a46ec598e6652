/** Carries out on a scan's cells what was found about it. */

import { MINUTE } from '@/core/time';

import { type GridShape, NO_DATA, wholeGrid, type CellBox } from '../grid/cells';
import { type Model, nowcast } from '../nowcast';

import { removeClutter } from './clutter';
import { windowAround } from './dropouts';
import type { Bridge, Cleaning, Repair } from './findings';
import { cellSideKm } from './patches';
import { squareSide } from './squares';

/** Around a hole, a bridge looks at the rain that can reach it, and enough more to see its motion. */
const MARGIN_KM = 150;

/** Gives a copy of a window of the scan of that time, as it came. */
export type ReadCells = (time: number, window: CellBox) => Uint16Array;

export function changesCells({ clutter, spokes, silent, bridges }: Repair): boolean {
  return [clutter, spokes, silent, bridges].some(({ length }) => length > 0);
}

function shapeOf(grid: GridShape, { left, top, right, bottom }: CellBox): GridShape {
  return { width: right - left, height: bottom - top, cellKm: grid.cellKm };
}

/** Visits the cells that both windows hold, by their index in each. */
function forEachShared(
  first: CellBox,
  second: CellBox,
  visit: (inFirst: number, inSecond: number) => void,
): void {
  const indexIn = ({ left, top, right }: CellBox, col: number, row: number): number =>
    (row - top) * (right - left) + col - left;
  for (
    let row = Math.max(first.top, second.top);
    row < Math.min(first.bottom, second.bottom);
    row++
  ) {
    for (
      let col = Math.max(first.left, second.left);
      col < Math.min(first.right, second.right);
      col++
    ) {
      visit(indexIn(first, col, row), indexIn(second, col, row));
    }
  }
}

function cleanCells(
  grid: GridShape,
  cleaning: Cleaning,
  window: CellBox,
  read: ReadCells,
): Uint16Array {
  const { left, top, right, bottom } = window;
  const cells = read(cleaning.time, window);
  const inWindow = (indices: Uint32Array): Uint32Array =>
    Uint32Array.from(
      [...indices].flatMap((at) => {
        const [col, row] = [at % grid.width, Math.floor(at / grid.width)];
        const isInside = col >= left && col < right && row >= top && row < bottom;
        return isInside ? (row - top) * (right - left) + col - left : [];
      }),
    );
  for (const at of inWindow(cleaning.spokes)) cells[at] = 0;
  removeClutter(shapeOf(grid, window), cells, inWindow(cleaning.clutter));
  const side = squareSide(grid);
  for (const square of cleaning.silent) {
    const own = windowAround(grid, { side, width: Math.ceil(grid.width / side) }, [square], 0);
    forEachShared(window, own, (at) => (cells[at] ||= NO_DATA));
  }
  return cells;
}

function widen(grid: GridShape, { left, top, right, bottom }: CellBox): CellBox {
  const margin = Math.round(MARGIN_KM / cellSideKm(grid));
  return {
    left: Math.max(0, left - margin),
    top: Math.max(0, top - margin),
    right: Math.min(grid.width, right + margin),
    bottom: Math.min(grid.height, bottom + margin),
  };
}

export function repairedCells(
  grid: GridShape,
  repair: Repair,
  read: ReadCells,
  model?: Model,
): Uint16Array {
  const cells = cleanCells(grid, repair, wholeGrid(grid), read);

  function fill({ window: hole, lastSeen, history }: Bridge): void {
    const window = widen(grid, hole);
    const scans = history.map((cleaning) => ({
      time: cleaning.time,
      cells: cleanCells(grid, cleaning, window, read),
    }));
    const forecast = nowcast(shapeOf(grid, window), scans, model).at(
      (repair.time - lastSeen) / MINUTE,
    ).cells;
    for (let row = hole.top; row < hole.bottom; row++) {
      for (let col = hole.left; col < hole.right; col++) {
        const at = row * grid.width + col;
        if (cells[at] !== NO_DATA) continue;
        cells[at] =
          forecast[(row - window.top) * (window.right - window.left) + col - window.left]!;
      }
    }
  }

  repair.bridges.forEach(fill);
  return cells;
}
