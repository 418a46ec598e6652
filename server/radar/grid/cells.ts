/** Cells hold a rain rate in 0.01 mm/h, in rows from north to south. */

export const UNITS_PER_MM = 100;
export const NO_DATA = 65_535;

export interface GridShape {
  width: number;
  height: number;
  cellKm: { x: number; y: number };
}

export interface Scan {
  time: number;
  cells: Uint16Array;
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
