import { classify } from '@/core/numbers';
import { NO_RADAR_RGBA, RAIN_BANDS, type Rgba } from '@/core/radar/rain/palette';

import { rateOfCode } from '../codes';

const CLEAR_RGBA: Rgba = [0, 0, 0, 0];

/** Raise it when tiles are drawn differently, because caches keep them for good. */
const DRAWING_VERSION = 2;

export const TILE_STYLE = JSON.stringify([DRAWING_VERSION, RAIN_BANDS, NO_RADAR_RGBA]);

/** A PNG lists transparency only for its first colours, so the opaque ones go last. */
export const PALETTE = [CLEAR_RGBA, NO_RADAR_RGBA, ...RAIN_BANDS.map(({ rgba }) => rgba)].sort(
  (a, b) => a[3] - b[3],
);

export const CLEAR = PALETTE.indexOf(CLEAR_RGBA);
export const STRIPE = PALETTE.indexOf(NO_RADAR_RGBA);

/** The palette index of each coded rate. */
export const COLOUR_OF = Uint8Array.from({ length: 256 }, (_, code) => {
  const rate = rateOfCode(code);
  if (rate === null) return STRIPE;
  return rate < RAIN_BANDS[0].from ? CLEAR : PALETTE.indexOf(classify(RAIN_BANDS, rate).rgba);
});
