import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { historyOf, loadEvent } from '@/scripts/fit/events';
import { NO_DATA } from '@/server/radar/grid/cells';
import { distancesTo } from '@/server/radar/nowcast/field';

import { hasRecordedData, recorded } from '../../../support/recorded';
import { spotForecast, squareGrid } from '../../../support/spot-forecast';
import { scansOf, storm } from '../../../support/synthetic-rain';

const grid = squareGrid(240, 2);
const forecast = (rain) => spotForecast(grid, scansOf(rain, grid, [-30, -20, -10, -5, 0]));
const SPOT = [60, 60] as const;

/** Rain moves east at 40 km/h. The spot lies at 120 km, and the band's front 30 km west of it. */
const moved = (x, minute) => x - (2 / 3) * minute;
const band = (x, y, minute) => (Math.abs(moved(x, minute) - 80) < 10 ? 6 : 0);
const tellsTheWind = (x, y, minute) => storm(moved(x, minute) - 170, y - 70);

describe('a band 30 km away, behind no data that starts at 12 km', () => {
  test.each([
    ['was never seen', (x) => x < 108, band],
    ['was seen until the last two scans', (x, y, minute) => x < 108 && minute > -10, band],
    ['lies in a strip without data', (x) => x < 108 && x > 50, band],
    ['shows on both sides of a hole', (x, y) => Math.hypot(x - 58, y - 120) < 50, band],
    [
      'moves as a storm in sight does',
      (x) => x < 108,
      (...at) => band(...at) + tellsTheWind(...at),
    ],
  ])('is not promised away if it %s', (_, isHidden, rain) => {
    const { dryMinutes, rates } = forecast((...at) => (isHidden(...at) ? null : rain(...at)))(
      ...SPOT,
    );
    expect(dryMinutes).toBeGreaterThanOrEqual(15);
    expect(dryMinutes).toBeLessThanOrEqual(30);
    expect(rates[8]).toBeNull();
  });
});

test.each([
  ['downwind', (x, y) => x > 132 && y > 100],
  ['to one side', (x, y) => y > 140],
  ['of a few km, upwind', (x, y) => Math.hypot(x - 100, y - 120) < 4],
  ['along a spoke, upwind', (x) => Math.abs(x - 100) < 2],
])('where rain shows the wind, no data %s takes nothing from the promise', (_, isHidden) => {
  const rain = (x, y, minute) => (isHidden(x, y) ? null : storm(moved(x, minute) - 120, y - 40));
  expect(forecast(rain)(...SPOT).dryMinutes).toBe(120);
});

test('on a dry day, the promise grows with the distance from the edge of the coverage', () => {
  const at = forecast((x) => (x < 100 ? null : 0));
  const [near, further, far] = [55, 65, 85].map((col) => at(col, 60).dryMinutes);
  expect(near).toBeLessThanOrEqual(30);
  expect(further).toBeGreaterThan(near + 30);
  expect(far).toBe(120);
});

test('drizzle that comes from out of sight gives no promise of nothing heavier', () => {
  const rain = (x, y, minute) => (x < 108 ? null : 0.15 + tellsTheWind(x, y, minute));
  const { rates } = forecast(rain)(60, 100);
  expect(rates.slice(12).filter((rate) => rate !== null && rate < 0.45)).toEqual([]);
});

test('distances are within a twelfth of the straight line', () => {
  const cell = fc.tuple(fc.nat(12), fc.nat(8));
  fc.assert(
    fc.property(fc.array(cell, { minLength: 1, maxLength: 4 }), cell, (marks, [x, y]) => {
      const field = { width: 13, height: 9, values: new Float32Array(13 * 9) };
      for (const [col, row] of marks) field.values[row * 13 + col] = 1;
      const straight = Math.min(...marks.map(([col, row]) => Math.hypot(col - x, row - y)));
      const found = distancesTo(field, (value) => value === 1).values[y * 13 + x];
      expect(Math.abs(found - straight)).toBeLessThanOrEqual(straight / 12);
    }),
  );
});

test.skipIf(!hasRecordedData)('real storms that come out of a hole break no promise', async () => {
  const { grid, scans, starts } = await loadEvent(recorded('radar', 'events', 'knmi-20110910'));
  const { width } = grid;
  const isLost = (at) => Math.hypot((at % width) - 90, at / width - 200) < 50;
  const start = starts[0];
  const holed = historyOf(scans.slice(0, start + 1)).map((scan) => ({
    ...scan,
    cells: scan.cells.map((cell, at) => (isLost(at) ? NO_DATA : cell)),
  }));
  const spot = spotForecast(grid, holed);
  const hour = scans.slice(start + 1, start + 13);
  const earliness = [...holed.at(-1).cells].flatMap((cell, at) => {
    const step = hour.findIndex(({ cells }) => cells[at] >= 250 && cells[at] !== NO_DATA);
    if (at % 5 > 0 || cell >= 50 || step < 0) return [];
    return spot(at % width, Math.floor(at / width)).dryMinutes - 5 * (step + 1);
  });
  expect(earliness.length).toBeGreaterThan(200);
  expect(earliness.filter((minutes) => minutes > 10).length / earliness.length).toBeLessThan(0.01);
});
