import { expect, test } from 'vitest';

import {
  forecastGridOf,
  forecastJob,
  forecastReader,
  makeForecast,
} from '@/server/radar/frames/forecast';
import { storeScan } from '@/server/radar/frames/image';
import { createGrid } from '@/server/radar/grid/geometry';
import { nowcast } from '@/server/radar/nowcast';

import { scansOf, storm } from '../../../support/synthetic-rain';

/** Far from its projection's meridian, so that the grid's up is some 27° east of north. */
const grid = createGrid({
  proj: '+proj=stere +lat_0=90 +lat_ts=60 +lon_0=0 +ellps=WGS84',
  corners: { xMin: 1_300_000, xMax: 1_600_000, yMin: -3_000_000, yMax: -2_700_000 },
  width: 300,
  height: 300,
});
const scans = scansOf((x, y, minute) => storm(x - 150, y - 200 + minute), grid, [-20, -10, -5, 0]);
const stored = scans.map(({ time, cells }) => storeScan(time, cells, grid));
const forecast = makeForecast(forecastJob(grid, stored));
const read = forecastReader(structuredClone(forecast), forecastGridOf(grid));
const at = (col, row) => read(grid.coordinatesAt({ col: col + 0.5, row: row + 0.5 }));

test('one scan gives no forecast, and the same scans always the same', () => {
  expect(forecastJob(grid, stored.slice(-1))).toBeNull();
  expect(makeForecast(forecastJob(grid, stored))).toEqual(forecast);
});

test("a spot's rate is the frame's, and lies within its likely range", () => {
  const { cells } = nowcast(grid, scans).at(30);
  for (let row = 130; row < 210; row += 3) {
    const { mmPerHour, low, high } = at(150, row).samples[5];
    expect(Math.abs(mmPerHour - cells[row * 300 + 150] / 100)).toBeLessThan(0.01 + mmPerHour / 20);
    expect([low <= mmPerHour, mmPerHour <= high]).toEqual([true, true]);
  }
});

test('the chance rises as the storm nears, and is less sure further ahead', () => {
  const [soon, late] = [at(150, 190).samples[1], at(150, 80).samples[23]];
  expect(at(150, 120).samples[0].chance).toBeLessThan(0.03);
  expect(soon.chance).toBeGreaterThan(0.95);
  expect(late.chance).toBeGreaterThan(0.3);
  expect(late.chance).toBeLessThan(0.95);
  expect(late.low / late.high).toBeLessThan(soon.low / soon.high);
});

test('motion is told from true north, and only near rain', () => {
  const { toward, kmh } = at(150, 190).motion;
  expect(Math.abs(toward - 27)).toBeLessThan(4);
  expect(Math.abs(kmh - 60)).toBeLessThan(4);
  expect(at(5, 5).motion).toBeNull();
});

test('a spot outside the grid is unknown', () => {
  const { samples, motion } = at(-20, 100);
  expect([new Set(samples.map(({ mmPerHour }) => mmPerHour)), motion]).toEqual([
    new Set([null]),
    null,
  ]);
});
