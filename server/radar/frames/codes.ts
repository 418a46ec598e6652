/**
 * Rain rates in one byte: steps of about 5%, cut at every colour band's edge, so that a coded rate
 * always keeps its colour and its word.
 */

import { RAIN_BANDS } from '@/core/radar/rain/palette';
import { HEAVY_RAIN_MM_PER_HOUR } from '@/core/weather/thresholds';

import { NO_DATA, UNITS_PER_MM } from '../grid/cells';

export const NO_DATA_CODE = 255;

const GROWTH = 1.05;
/** Anything fainter is far below the first colour, and would only cost space. */
const FAINTEST_UNITS = 5;

const toUnits = (mmPerHour: number): number => Math.round(mmPerHour * UNITS_PER_MM);

/** The lowest rate of each code, in grid units. */
const FLOORS = ((): number[] => {
  const floors = new Set([0, ...RAIN_BANDS.map(({ from }) => toUnits(from))]);
  for (let units = FAINTEST_UNITS; units < NO_DATA; units = Math.ceil(units * GROWTH)) {
    floors.add(units);
  }
  return [...floors].sort((a, b) => a - b);
})();

/** Indexed by a cell's value. */
export const CODE_OF = new Uint8Array(NO_DATA + 1).fill(NO_DATA_CODE);
FLOORS.forEach((floor, code) => CODE_OF.fill(code, floor, FLOORS[code + 1] ?? NO_DATA));

export const HEAVY = CODE_OF[toUnits(HEAVY_RAIN_MM_PER_HOUR)]!;

/** The middle of the code's range in mm/h, or null for no data. */
export function rateOfCode(code: number): number | null {
  const floor = FLOORS[code];
  if (floor === undefined) return null;
  return code === 0 ? 0 : Math.floor((floor + (FLOORS[code + 1] ?? NO_DATA)) / 2) / UNITS_PER_MM;
}
