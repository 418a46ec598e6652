/** The rate that a frame gives for a spot: what is said of it must fit what is drawn there. */

import type { Coordinates } from '@/core/geo';
import { RAIN_BANDS } from '@/core/radar/rain/palette';

import { NO_DATA, UNITS_PER_MM } from '../grid/cells';

import { NO_DATA_CODE, rateOfCode } from './codes';
import type { RainFrame } from './frame';
import { cellReader } from './raster';
import { blend, BLEND_REACH, CELL_STEPS, patchOf } from './tiles/blend';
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
  const [width, before] = [2 * BLEND_REACH, BLEND_REACH - 1];
  const cells = Uint8Array.from(
    { length: width * width },
    (_, at) =>
      read(left - before + (at % width), top - before + Math.floor(at / width)) ?? NO_DATA_CODE,
  );
  const steps = (share: number): number => Math.floor(share * CELL_STEPS);
  const [east, south] = [steps(col - 0.5 - left), steps(row - 0.5 - top)];
  return rateOfCode(blend(patchOf(cells, width, pixelSpan), before * width + before, east, south));
}

function bandOf(mmPerHour: number): number {
  return RAIN_BANDS.filter(({ from }) => mmPerHour >= from).length;
}

/** A cell's rate, unless tiles, which blend between cells, give the spot another colour. */
export function fitToTiles(mmPerHour: number, frame: RainFrame, spot: Coordinates): number {
  const drawn = drawnRate(frame, spot) ?? mmPerHour;
  return bandOf(drawn) === bandOf(mmPerHour) ? mmPerHour : drawn;
}
