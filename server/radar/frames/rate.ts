import type { Coordinates } from '@/core/geo';

import { NO_DATA, UNITS_PER_MM } from '../grid/cells';

import { rateOfCode, NO_DATA_CODE } from './codes';
import type { RainFrame } from './frame';
import { cellReader } from './raster';

/** A frame's mm/h at a spot. Null where it has no data, and beyond its edge. */
export function rateAt({ grid, image, exact }: RainFrame, spot: Coordinates): number | null {
  const cell = grid.cellAt(spot);
  if (!cell) return null;
  const value = cellReader(exact ?? image.levels[0])(cell.col, cell.row);
  if (!exact) return rateOfCode(value ?? NO_DATA_CODE);
  return value === undefined || value === NO_DATA ? null : value / UNITS_PER_MM;
}
