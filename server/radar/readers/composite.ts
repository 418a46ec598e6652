import { NO_DATA, UNITS_PER_MM } from '../grid/cells';
import type { Geometry, Position } from '../grid/geometry';

export interface Rain {
  /** A cell's mm/h as the file has it, or NaN where unknown. */
  rateAt: (cell: Position) => number;
  cells: () => Uint16Array;
}

/** What a provider's file holds. */
export interface Composite extends Rain {
  time: number;
  geometry: Geometry;
  credit: string;
  /** Some providers publish their own forecasts beside the scan, under the same time. */
  isForecast: boolean;
}

/** Outliers are clamped, since they would otherwise wrap round or read as no data. */
export function toCells(rates: Float32Array): Uint16Array {
  const cells = new Uint16Array(rates.length);
  for (let at = 0; at < rates.length; at++) {
    const rate = rates[at]!;
    if (rate > 0) cells[at] = Math.min(NO_DATA - 1, rate * UNITS_PER_MM + 0.5);
    else if (Number.isNaN(rate)) cells[at] = NO_DATA;
  }
  return cells;
}

/** From `YYYYMMDDHHmmss`, in UTC. */
export function parseStamp(stamp: string): number {
  const iso = stamp.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5:$6Z');
  const time = iso === stamp ? NaN : Date.parse(iso);
  if (Number.isNaN(time)) throw new Error('its time is not a time');
  return time;
}
