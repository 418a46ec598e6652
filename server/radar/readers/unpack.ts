/** Turns a composite's values into a scan's cells, a band of rows at a time. */

import { NO_DATA, toCell } from '../grid/cells';
import { coarserGrid, createGrid, type Grid, type Position } from '../grid/geometry';
import { MAX_CELLS } from '../limits';

import type { Composite, StoredValues } from './composite';

const LEAST_BAND_ROWS = 256;
/** A grid up to this size is kept as it is, however fine. */
const EASY_CELLS = 4_000_000;
/** A larger one is reduced to cells of about a kilometre, which is as sharp as radar sees. */
const WANTED_CELL_KM = 1.05;

/** How many of a file's cells, each way, make one cell of its scan. */
function reductionOf({ width, height, cellKm }: Grid): number {
  if (width * height <= EASY_CELLS) return 1;
  const toFit = Math.ceil(Math.sqrt((width * height) / MAX_CELLS));
  return Math.max(toFit, Math.floor(WANTED_CELL_KM / Math.max(cellKm.x, cellKm.y)));
}

function bandRowsOf({ packedRows }: Composite): number {
  return Math.ceil(LEAST_BAND_ROWS / packedRows) * packedRows;
}

/** Works out each value of a narrow type once, and each run of equal values of a wide type. */
function cellConverter({ rateOf }: Composite): (values: StoredValues, into: Uint16Array) => void {
  let table: Uint16Array | undefined;
  return (values, into) => {
    if (values instanceof Uint8Array || values instanceof Uint16Array) {
      const length = 2 ** (8 * values.BYTES_PER_ELEMENT);
      const cellOf = (table ??= Uint16Array.from({ length }, (_, value) => toCell(rateOf(value))));
      for (let at = 0; at < values.length; at++) into[at] = cellOf[values[at]!]!;
      return;
    }
    for (let at = 0, last = NaN, cell = NO_DATA; at < values.length; at++) {
      const value = values[at]!;
      if (value !== last) cell = toCell(rateOf((last = value)));
      into[at] = cell;
    }
  };
}

/** Averages each square of cells, which keeps the amount of water. One mostly unseen is unknown. */
function reduceRows(rows: Uint16Array, width: number, side: number, into: Uint16Array): void {
  const height = rows.length / width;
  for (let left = 0, at = 0; left < width; left += side, at++) {
    const right = Math.min(width, left + side);
    let sum = 0;
    let known = 0;
    for (let start = 0; start < rows.length; start += width) {
      for (let col = left; col < right; col++) {
        const cell = rows[start + col]!;
        if (cell === NO_DATA) continue;
        sum += cell;
        known++;
      }
    }
    into[at] = 2 * known >= (right - left) * height ? sum / known + 0.5 : NO_DATA;
  }
}

/** The scan's grid is the file's own, unless that is finer than we need. */
export async function unpack(composite: Composite): Promise<{ grid: Grid; cells: Uint16Array }> {
  const fileGrid = createGrid(composite.geometry);
  const { width, height } = fileGrid;
  const side = reductionOf(fileGrid);
  const grid = side === 1 ? fileGrid : coarserGrid(fileGrid, side);
  const cells = new Uint16Array(grid.width * grid.height);
  const convert = cellConverter(composite);
  const bandRows = bandRowsOf(composite);
  // The file's rows that are on their way to becoming one row of the scan.
  const pending = new Uint16Array(side * width);

  for (let top = 0; top < height; top += bandRows) {
    const bottom = Math.min(height, top + bandRows);
    const band = await composite.read({ left: 0, top, right: width, bottom });
    for (let row = top; row < bottom; row++) {
      const values = band.subarray((row - top) * width, (row - top + 1) * width);
      const scanRow = cells.subarray(Math.floor(row / side) * grid.width);
      const place = row % side;
      convert(values, side === 1 ? scanRow : pending.subarray(place * width));
      if (side > 1 && (place === side - 1 || row === height - 1)) {
        reduceRows(pending.subarray(0, (place + 1) * width), width, side, scanRow);
      }
    }
  }
  return { grid, cells };
}

/**
 * The file's own cells in mm/h, or NaN. Only the bands that hold them are unpacked, and the first
 * band if there are none, so that a file whose values can't be read never passes.
 */
export async function ratesAt(composite: Composite, cells: (Position | null)[]): Promise<number[]> {
  const bandRows = bandRowsOf(composite);
  const bandOf = (cell: Position): number => Math.floor(cell.row / bandRows);
  const inside = cells.filter((cell) => cell !== null);
  const wanted = inside.length > 0 ? inside : [{ col: 0, row: 0 }];
  const rates = new Map<Position | null, number>();
  for (const band of new Set(wanted.map(bandOf))) {
    const members = wanted.filter((cell) => bandOf(cell) === band);
    const [cols, rows] = [members.map(({ col }) => col), members.map(({ row }) => row)];
    const [left, right] = [Math.min(...cols), Math.max(...cols) + 1];
    const [top, bottom] = [Math.min(...rows), Math.max(...rows) + 1];
    const values = await composite.read({ left, top, right, bottom });
    for (const cell of members) {
      const stored = values[(cell.row - top) * (right - left) + cell.col - left]!;
      rates.set(cell, composite.rateOf(stored));
    }
  }
  return cells.map((cell) => rates.get(cell) ?? NaN);
}
