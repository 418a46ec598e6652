/** Cells hold a rain rate in 0.01 mm/h, in rows from north to south. */

export const UNITS_PER_MM = 100;
export const NO_DATA = 65_535;

export interface GridShape {
  width: number;
  height: number;
  cellKm: { x: number; y: number };
}

/** In cells from the north-west corner. It ends before `right` and `bottom`. */
export interface CellBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Scan {
  time: number;
  cells: Uint16Array;
}

export function wholeGrid({ width, height }: Pick<GridShape, 'width' | 'height'>): CellBox {
  return { left: 0, top: 0, right: width, bottom: height };
}

/** A copy of the cells in a window of a grid that is `width` cells wide. */
export function cropCells(cells: Uint16Array, width: number, window: CellBox): Uint16Array {
  const { left, top, right, bottom } = window;
  const cropped = new Uint16Array((right - left) * (bottom - top));
  for (let row = top; row < bottom; row++) {
    cropped.set(
      cells.subarray(row * width + left, row * width + right),
      (row - top) * (right - left),
    );
  }
  return cropped;
}

/** From mm/h, with NaN for no data. An outlier is clamped, or it would wrap round. */
export function toCell(rate: number): number {
  if (rate > 0) return Math.min(NO_DATA - 1, Math.floor(rate * UNITS_PER_MM + 0.5));
  return Number.isNaN(rate) ? NO_DATA : 0;
}

export function toCells(rates: Float32Array): Uint16Array {
  const cells = new Uint16Array(rates.length);
  for (let at = 0; at < rates.length; at++) cells[at] = toCell(rates[at]!);
  return cells;
}
