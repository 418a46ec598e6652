/** What every reader makes of a provider's file. */

import type { CellBox } from '../grid/cells';
import type { Geometry } from '../grid/geometry';

import type { Product } from './product';

/** Numbers as a file stores them, row by row. */
export type StoredValues =
  | Uint8Array
  | Int8Array
  | Uint16Array
  | Int16Array
  | Uint32Array
  | Int32Array
  | Float32Array
  | Float64Array;

/** Rain from several radars on one grid. Its values are unpacked only when they are asked for. */
export interface Composite {
  time: number;
  geometry: Geometry;
  product: Product;
  credit: string;
  /** Some providers publish their own forecasts beside the scan, under the same time. */
  isForecast: boolean;
  /** How many rows are packed together, and so are best read together. */
  packedRows: number;
  read: (window: CellBox) => Promise<StoredValues>;
  /** A stored value in mm/h, or NaN where the rain is unknown. */
  rateOf: (stored: number) => number;
}

/** For a file that doesn't say who made it. */
export const ANONYMOUS_CREDIT = 'Weather radar';

/** Also reads the ways in which C and Python print numbers that aren't finite. */
export function parseNumber(text: string): number {
  return text === '' ? NaN : Number(text.replace(/inf(inity)?$/i, 'Infinity'));
}
