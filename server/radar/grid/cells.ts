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
