import { decode } from 'fast-png';

import type { Coordinates } from '@/core/geo';
import { RAIN_BANDS } from '@/core/radar/rain/palette';

/** The tile that holds a spot, and the spot's pixel in it. */
export function tileAt({ lat, lon }: Coordinates, z: number) {
  const across = ((lon + 180) / 360) * 2 ** z;
  const down = ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z;
  const [x, y] = [Math.floor(across), Math.floor(down)];
  return { z, x, y, left: Math.floor((across - x) * 256), top: Math.floor((down - y) * 256) };
}

/** Gives each pixel's red, green, blue and alpha. */
export function readTile(png: Uint8Array) {
  const { data, palette, width } = decode(png);
  return (left: number, top: number) => {
    const at = top * width + left;
    const [red, green, blue, alpha = 255] = palette[(data[at >> 1] >> (at % 2 ? 0 : 4)) & 15];
    return [red, green, blue, alpha];
  };
}

export const CLEAR = [0, 0, 0, 0];

export const legendColour = (mmPerHour: number) =>
  RAIN_BANDS.findLast(({ from }) => mmPerHour >= from)?.rgba ?? CLEAR;
