import { MINUTE } from '@/core/time';
import { NO_DATA } from '@/server/radar/grid/cells';

/** In mm/h, or null for no data, at km east and south and at minutes from the last scan. */
export type Rain = (x: number, y: number, minute: number) => number | null;

/** A round storm some 40 km across, with lumps as real ones have. */
export const storm = (x: number, y: number, peak = 30) =>
  peak *
  Math.max(0, Math.exp(-(x ** 2 + y ** 2) / 250) - 0.02) *
  (1 + 0.3 * Math.sin(x / 2.5) * Math.cos(y / 3));

export function scansOf(rain: Rain, { width, height, cellKm }, minutes: number[]) {
  return minutes.map((minute) => ({
    time: minute * MINUTE,
    cells: new Uint16Array(width * height).map((_, at) => {
      const [x, y] = [(at % width) + 0.5, Math.floor(at / width) + 0.5];
      const rate = rain(x * cellKm.x, y * cellKm.y, minute);
      return rate === null ? NO_DATA : Math.round(100 * rate);
    }),
  }));
}
