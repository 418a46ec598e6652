/** How a pixel's coded rate follows from the four cells around it. */

import { clamp } from '@/core/numbers';

import { NO_DATA_CODE } from '../codes';

/** Weights are whole numbers of 1/256. */
export const WEIGHT_STEPS = 256;
/** In cells. It allows for a grid that is turned or stretched against the map. */
const FLAT_MARGIN = 0.04;

/**
 * How much the farther of two cells counts, `step` 256ths of the way between their centres. It is
 * flat for a pixel around each centre, so that every cell shows its own value, however sharp a peak.
 */
export function blendWeight(step: number, pixelSpan: number): number {
  const flat = Math.min(0.499, pixelSpan / 2 + FLAT_MARGIN);
  const share = ((step + 0.5) / WEIGHT_STEPS - flat) / (1 - 2 * flat);
  return Math.round(clamp(share, 0, 1) * WEIGHT_STEPS);
}

/** `a b` above `c d`. Beside a cell without data there is nothing to blend, so the nearest stands. */
export function blend(
  a: number,
  b: number,
  c: number,
  d: number,
  east: number,
  south: number,
): number {
  if (a === NO_DATA_CODE || b === NO_DATA_CODE || c === NO_DATA_CODE || d === NO_DATA_CODE) {
    return south < 128 ? (east < 128 ? a : b) : east < 128 ? c : d;
  }
  const upper = (a << 8) + (b - a) * east;
  const lower = (c << 8) + (d - c) * east;
  return ((upper << 8) + (lower - upper) * south + 0x8000) >> 16;
}
