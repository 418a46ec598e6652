import { MINUTE } from '@/core/time';
import { seededRandom } from '@/scripts/fit/random';
import { NO_DATA } from '@/server/radar/grid/cells';

import { squareGrid } from './spot-forecast';

const KM = 320;
const CELL_KM = 2;
const MINUTES = Array.from({ length: 28 }, (_, step) => 5 * step);

/** Larger patches of rain are fewer, weaker and last longer. */
const SIZES = [
  { km: 3.5, mmPerHour: 22, minutes: 50, perCluster: 60 },
  { km: 9, mmPerHour: 5, minutes: 120, perCluster: 8 },
  { km: 24, mmPerHour: 1.2, minutes: 400, perCluster: 1 },
];

/**
 * A recording of clusters of showers that form, move with the wind and die, each on a slightly
 * different course. The wind is in km/h, east and south. One corner has no coverage.
 */
export function generateStorms(seed: number, wind: [number, number], strength = 1) {
  const random = seededRandom(seed);
  const around = (middle, reach) => middle + reach * (2 * random() - 1);
  const clusters = Array.from({ length: 9 }, () => [
    around(KM / 2, KM / 2),
    around(KM / 2, KM / 2),
  ]);
  const patches = clusters.flatMap((centre) =>
    SIZES.flatMap(({ km, mmPerHour, minutes, perCluster }) =>
      Array.from({ length: perCluster }, () => ({
        place: centre.map((own) => around(own, 32)),
        course: wind.map((kmh) => around(kmh, 6) / 60),
        km: around(km, km / 3),
        peak: strength * mmPerHour * 2 * random() ** 2,
        prime: around(70, 120),
        minutes,
      })),
    ),
  );

  const grid = squareGrid(KM, CELL_KM);
  const side = grid.width;
  const scans = MINUTES.map((minute) => {
    const rates = new Float32Array(side * side);
    for (const { place, course, km, peak, prime, minutes } of patches) {
      const life = 1 - ((2 * (minute - prime)) / minutes) ** 2;
      if (life <= 0) continue;
      const [x, y] = place.map((own, axis) => (own + course[axis] * (minute - 70)) / CELL_KM);
      const radius = km / CELL_KM;
      const span = (middle) => [
        Math.max(0, Math.round(middle - 3 * radius)),
        Math.min(side, middle + 3 * radius),
      ];
      const [[left, right], [top, bottom]] = [span(x), span(y)];
      for (let row = top; row < bottom; row++) {
        for (let col = left; col < right; col++) {
          rates[row * side + col] +=
            peak * life ** 2 * Math.exp(-((col - x) ** 2 + (row - y) ** 2) / radius ** 2);
        }
      }
    }
    const cells = Uint16Array.from(rates, (rate, at) => {
      if ((at % side) + at / side < side / 3) return NO_DATA;
      const measured = rate * around(1, 0.4);
      return measured < 0.1 ? 0 : Math.round(100 * measured);
    });
    return { time: minute * MINUTE, cells };
  });
  return { grid, scans, stepMinutes: 5, starts: [12, 15], credit: 'Generated' };
}
