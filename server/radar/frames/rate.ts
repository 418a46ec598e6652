/** The rate that a frame gives for a spot: what is said of it must fit what is drawn there. */

import type { Coordinates } from '@/core/geo';
import { RAIN_BANDS } from '@/core/radar/palette';

import { NO_DATA, UNITS_PER_MM } from '../grid/cells';

import { NO_DATA_CODE, rateOfCode } from './codes';
import type { RainFrame } from './frame';
import { cellReader } from './raster';
import { blend, blendWeight, WEIGHT_STEPS } from './tiles/blend';
import { finestPixelAt } from './tiles/plan';

/** The mm/h of the cell that holds the spot. Null where it has no data, and beyond the edge. */
export function rateAt({ grid, image, exact }: RainFrame, spot: Coordinates): number | null {
  const cell = grid.cellAt(spot);
  if (!cell) return null;
  const value = cellReader(exact ?? image.levels[0])(cell.col, cell.row);
  if (!exact) return rateOfCode(value ?? NO_DATA_CODE);
  return value === undefined || value === NO_DATA ? null : value / UNITS_PER_MM;
}

function drawnRate({ grid, image }: RainFrame, spot: Coordinates): number | null {
  const { col, row, pixelSpan } = finestPixelAt(grid, spot);
  const [left, top] = [Math.floor(col - 0.5), Math.floor(row - 0.5)];
  const read = cellReader(image.levels[0]);
  const code = (east: number, south: number): number =>
    read(left + east, top + south) ?? NO_DATA_CODE;
  const weight = (share: number): number =>
    blendWeight(Math.floor(share * WEIGHT_STEPS), pixelSpan);
  const [east, south] = [weight(col - 0.5 - left), weight(row - 0.5 - top)];
  return rateOfCode(blend(code(0, 0), code(1, 0), code(0, 1), code(1, 1), east, south));
}

function bandOf(mmPerHour: number): number {
  return RAIN_BANDS.filter(({ from }) => mmPerHour >= from).length;
}

/**
 * A cell's rate, unless the spot lies on so sharp an edge that tiles, which blend between cells,
 * are more than one colour away from it. There it is the rate that is drawn.
 */
export function fitToTiles(mmPerHour: number, frame: RainFrame, spot: Coordinates): number {
  const drawn = drawnRate(frame, spot) ?? mmPerHour;
  return Math.abs(bandOf(drawn) - bandOf(mmPerHour)) > 1 ? drawn : mmPerHour;
}
