import type { Scale } from '../../numbers';
import { HEAVY_RAIN_MM_PER_HOUR } from '../../weather/thresholds';

export type Rgba = readonly [red: number, green: number, blue: number, alpha: number];

export interface RainBand {
  /** In mm/h. */
  from: number;
  rgba: Rgba;
}

/**
 * Blues for light and moderate rain, warm colours for heavy. The blues differ in opacity, so that
 * one set of tiles darkens a light map, and brightens a dark one, as the rain gets heavier.
 * There is no violet, which the red-green blind would take for one of the blues.
 */
export const RAIN_BANDS: Scale<RainBand> = [
  { from: 0.1, rgba: [60, 165, 245, 76] },
  { from: 0.5, rgba: [45, 155, 248, 130] },
  { from: 1, rgba: [34, 145, 252, 192] },
  { from: 2.5, rgba: [20, 128, 255, 255] },
  { from: HEAVY_RAIN_MM_PER_HOUR, rgba: [255, 200, 10, 255] },
  { from: 15, rgba: [255, 130, 10, 255] },
  { from: 30, rgba: [232, 36, 28, 255] },
  { from: 60, rgba: [255, 20, 100, 255] },
];

/** The diagonal stripes over areas without radar. */
export const NO_RADAR_RGBA: Rgba = [128, 140, 158, 90];
