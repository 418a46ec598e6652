import type { Scale } from '../numbers';
import { HEAVY_RAIN_MM_PER_HOUR } from '../weather/thresholds';

export type Rgba = readonly [red: number, green: number, blue: number, alpha: number];

export interface RainBand {
  /** In mm/h. */
  from: number;
  rgba: Rgba;
}

/** Blues for light and moderate rain, warm colours for heavy. Tiles and the legend both use it. */
export const RAIN_BANDS: Scale<RainBand> = [
  { from: 0.1, rgba: [146, 211, 245, 255] },
  { from: 0.5, rgba: [92, 182, 234, 255] },
  { from: 1, rgba: [52, 150, 220, 255] },
  { from: 2.5, rgba: [30, 102, 196, 255] },
  { from: HEAVY_RAIN_MM_PER_HOUR, rgba: [246, 204, 56, 255] },
  { from: 15, rgba: [240, 134, 40, 255] },
  { from: 30, rgba: [208, 48, 66, 255] },
  { from: 60, rgba: [142, 36, 150, 255] },
];

/** The diagonal stripes over areas without radar. */
export const NO_RADAR_RGBA: Rgba = [128, 140, 158, 90];
