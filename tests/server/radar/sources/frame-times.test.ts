import fc from 'fast-check';
import { expect, it } from 'vitest';

import { MINUTE, SECOND } from '@/core/time';
import { frameTimes, missingTimes } from '@/server/radar/sources/frame-times';

const shown = (minutes: number[]) =>
  frameTimes(minutes.map((minute) => minute * MINUTE)).map((time) => time / MINUTE);

it.each([
  { scans: [], frames: [] },
  { scans: [3, 8, 13, 23], frames: [3, 8, 13, 23] },
  { scans: [0, 2, 4, 6, 8], frames: [0, 4, 8] },
  { scans: [0, 2, 4, 6, 8, 10], frames: [0, 4, 10] },
  { scans: [2, 4, 6, 8, 10, 12], frames: [4, 8, 12] },
  { scans: [0, 2.5, 5, 7.5, 10, 12.5, 15], frames: [0, 5, 10, 15] },
  { scans: [0, 3, 6, 9, 12], frames: [0, 6, 12] },
])('shows $frames of the scans at $scans', ({ scans, frames }) => {
  expect(shown(scans)).toEqual(frames);
});

it('ends on the newest scan, keeps frames four minutes apart, and keeps the earlier ones as scans come', () => {
  const step = fc.constantFrom(1, 2, 3, 4, 5, 10);
  const wander = fc.array(fc.integer({ min: -5, max: 5 }), { minLength: 20, maxLength: 40 });
  fc.assert(
    fc.property(step, fc.nat(60), wander, (step, first, wander) => {
      const times = wander.map((late, index) => (first + index * step) * MINUTE + late * SECOND);
      const [before, after] = [frameTimes(times.slice(0, -1)), frameTimes(times)];
      const gaps = after.slice(1).map((time, index) => Math.round((time - after[index]) / MINUTE));
      expect(after.at(-1)).toBe(times.at(-1));
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(4);
      expect(Math.max(...gaps)).toBeLessThanOrEqual(Math.max(step, 9));
      expect(after).toEqual(expect.arrayContaining(before.slice(0, -1)));
    }),
  );
});

it.each([1, 2, 2.5, 3, 5, 10, 15])('finds no gap in a whole feed with a step of %d min', (step) => {
  for (let count = 2; count < 20; count++) {
    const times = Array.from({ length: count }, (_, index) => (7 + index * step) * MINUTE);
    expect(missingTimes(frameTimes(times), Math.round(step))).toEqual([]);
  }
});

it('finds each frame that is missing', () => {
  const missing = missingTimes(
    [0, 10, 40.2, 50].map((minute) => minute * MINUTE),
    10,
  );
  expect(missing).toEqual([20 * MINUTE, 30 * MINUTE]);
});
