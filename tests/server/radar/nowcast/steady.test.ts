import { expect, test } from 'vitest';

import { seededRandom } from '@/scripts/fit/random';

import { spotForecast, squareGrid } from '../../../support/spot-forecast';
import { scansOf } from '../../../support/synthetic-rain';

const grid = squareGrid(160, 2);
const forecast = (rain, minutes = [-30, -20, -10, -5, 0]) =>
  spotForecast(grid, scansOf(rain, grid, minutes));
const band = (x, rate = 6, halfWidth = 10) => (Math.abs(x - 80) < halfWidth ? rate : 0);
const random = seededRandom(1);

test.each([
  ['a band of 6 mm/h', 6, (x) => band(x)],
  ['a narrow band', 6, (x) => band(x, 6, 6)],
  ['a band with soft edges', 6, (x) => 6 * Math.exp(-(((x - 81) / 12) ** 2))],
  ['a band that flickers', 6, (x) => band(x) * (0.9 + 0.2 * random())],
  ['light rain', 1, (x) => band(x, 1)],
  ['a downpour', 20, (x) => band(x, 20)],
  ['a band in its first two scans', 6, (x) => band(x), [-5, 0]],
])('standing still, %s stays what it is for two hours', (_, rate, rain, minutes?) => {
  const { rates, chances } = forecast(rain, minutes)(40, 40);
  expect(Math.min(...rates)).toBeGreaterThan(0.85 * rate);
  expect(Math.max(...rates)).toBeLessThan(1.15 * rate);
  expect(Math.min(...chances)).toBeGreaterThan(0.7);
});

test('a standing band of 6 mm/h is called heavy nowhere, and does not spread', () => {
  const at = forecast((x) => band(x));
  for (let col = 35; col < 45; col++) expect(at(col, 40).headline).toMatch(/^Moderate rain/);
  expect(Math.max(...at(47, 40).rates)).toBe(0);
});

test('an unchanging band that moves arrives as strong as it is', () => {
  const at = forecast((x, y, minute) => band(x + 30 - (2 / 3) * minute, 6, 15));
  const peaks = Array.from({ length: 20 }, (_, step) => Math.max(...at(35 + step, 40).rates));
  expect(Math.min(...peaks)).toBeGreaterThan(5);
  expect(Math.max(...peaks)).toBeLessThan(7.6);
});

test('a standing band that is growing is not held', () => {
  const { rates } = forecast((x, y, minute) => band(x) * 2 ** (minute / 20))(40, 40);
  expect(Math.max(...rates)).toBeGreaterThan(7.6);
});

test('rain that only the newest scan had in sight is not taken for steady', () => {
  const { rates } = forecast((x, y, minute) => (minute < 0 ? null : band(x, 6, 6)))(40, 40);
  expect(rates.slice(0, 12).some((rate) => Math.abs(rate - 6) > 1.5)).toBe(true);
});
