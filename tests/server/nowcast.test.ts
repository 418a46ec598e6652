import { expect, test } from 'vitest';

import { MINUTE } from '@/core/time';
import { NO_DATA } from '@/server/radar/grid/cells';
import { nowcast, pickHistory, rainOutlook } from '@/server/radar/nowcast';

const SIZE_KM = 300;

/** `rain` gives mm/h, or null for no data, at km east and south and at minutes from the last scan. */
function forecast(rain, { cellKm = 1, minutes = [-15, -10, -5, 0], lead = 60 } = {}) {
  const width = SIZE_KM / cellKm;
  const km = (index) => (index + 0.5) * cellKm;
  const scans = minutes.map((minute) => ({
    time: minute * MINUTE,
    cells: Uint16Array.from({ length: width ** 2 }, (_, at) => {
      const rate = rain(km(at % width), km(Math.floor(at / width)), minute);
      return rate === null ? NO_DATA : Math.round(100 * rate);
    }),
  }));
  const [cells] = nowcast({ width, height: width, cellKm: { x: cellKm, y: cellKm } }, scans, [
    lead,
  ]);
  const wet = [...cells.keys()].filter((at) => cells[at] >= 500 && cells[at] !== NO_DATA);
  const mean = (of) => wet.reduce((sum, at) => sum + km(of(at)), 0) / wet.length;
  return {
    cells,
    at: (x, y) => cells[Math.floor(y / cellKm) * width + Math.floor(x / cellKm)],
    peak: wet.reduce((most, at) => Math.max(most, cells[at] / 100), 0),
    missBy: (x, y) =>
      Math.hypot(mean((at) => at % width) - x, mean((at) => Math.floor(at / width)) - y),
  };
}

const cell = (x, y) => 40 * Math.exp(-(x ** 2 + y ** 2) / 120);
const drifting = (x, y, minute) => cell(x - 100 - minute, y - 180 + minute / 2);

test.each([
  { cellKm: 1, minutes: [-15, -10, -5, 0] },
  { cellKm: 0.5, minutes: [-6, -4, -2, 0] },
  { cellKm: 2, minutes: [-30, -15, 0] },
  { cellKm: 1, minutes: [-25, -20, -5, 0] },
])('a storm lands where it is heading, still heavy, with %o', (options) => {
  const { missBy, peak } = forecast(drifting, options);
  expect(missBy(160, 150)).toBeLessThan(4);
  expect(peak).toBeGreaterThan(28);
  expect(peak).toBeLessThanOrEqual(41);
});

test('storms in different winds each keep their own course', () => {
  const { at } = forecast(
    (x, y, minute) => cell(x - 100 - minute, y - 50) + cell(x - 200 + minute, y - 250),
    { lead: 30 },
  );
  expect(Math.min(at(130, 50), at(170, 250))).toBeGreaterThan(1500);
});

test('rain that would come from beyond the coverage is unknown, not dry', () => {
  const { at } = forecast((x, y, minute) => (x < 40 ? null : drifting(x, y, minute)));
  expect([at(20, 100), at(70, 100), at(250, 100)]).toEqual([NO_DATA, NO_DATA, 0]);
});

test('a single scan stays where it is', () => {
  expect(forecast(drifting, { minutes: [0] }).missBy(100, 180)).toBeLessThan(1);
});

test.each([
  [0, 0],
  [null, NO_DATA],
])('a grid of %s stays so, however small', (rate, expected) => {
  for (const cellKm of [2, 100, 300])
    expect(new Set(forecast(() => rate, { cellKm }).cells)).toEqual(new Set([expected]));
});

test('history is a few spread-out scans, and none that is stale', () => {
  const pick = (minutes) =>
    pickHistory(minutes.map((minute) => minute * MINUTE)).map((time) => time / MINUTE);
  expect(pick(Array.from({ length: 25 }, (_, step) => 5 * step))).toEqual([90, 100, 110, 115, 120]);
  expect(pick([0, 120])).toEqual([120]);
});

test('the chance spreads, and the range widens, further ahead', () => {
  const nearRain = (east) => (east < -8 ? 4 : 0);
  const [soon, late] = [5, 90].map((lead) => rainOutlook(nearRain, lead));
  expect([soon.chance < 0.05, soon.high]).toEqual([true, 0]);
  expect([late.chance > 0.25, late.high > 4]).toEqual([true, true]);
  expect(rainOutlook(() => null, 5)).toBeNull();
});
