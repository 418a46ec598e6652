import { expect, test } from 'vitest';

import {
  caveatOf,
  describeMotion,
  gapLabel,
  isMoving,
  relativeTime,
  scanAge,
} from '@/core/radar/frames/words';
import { MINUTE } from '@/core/time';
import { measuresFor, METRIC } from '@/core/units';

import { SOURCE } from '../../../support/radar-replies';

const NOW = Date.parse('2026-06-10T14:00Z');
const { wind } = measuresFor(METRIC);

test.each([
  [0, 'now'],
  [25, 'in 25 min'],
  [120, 'in 2 h'],
  [-65, '1 h 5 min ago'],
])('%d minutes from now is "%s"', (minutes, words) => {
  expect(relativeTime(NOW + minutes * MINUTE, NOW)).toBe(words);
});

test.each([
  [SOURCE, 25, 'scan 25 min ago', null],
  [SOURCE, 26, 'scan 26 min ago', 'Radar out of date'],
  [{ ...SOURCE, stepMinutes: 30 }, 46, 'scan 46 min ago', 'Radar out of date'],
  [{ ...SOURCE, kind: 'demo' }, 0, 'scan just now', 'Demo rain'],
  [SOURCE, 1, 'scan 1 min ago', null],
  [SOURCE, -2, 'scan just now', null],
])(
  'a scan has its age, and a caveat unless it is real and recent (%#)',
  (source, age, ...words) => {
    const scan = NOW - age * MINUTE;
    expect([scanAge(scan, NOW), caveatOf(source, scan, NOW)]).toEqual(words);
  },
);

test.each([
  [22, 35, 'Moving north at 35 km/h'],
  [23, 35, 'Moving north-east at 35 km/h'],
  [359, 5, 'Moving north at 5 km/h'],
  [-90, 80, 'Moving west at 80 km/h'],
  [90, 4, 'Barely moving'],
])('toward %d° at %d km/h is "%s"', (toward, kmh, words) => {
  expect(describeMotion({ toward, kmh }, wind, 'text')).toBe(words);
});

test("a model's map is never out of date, and its gaps are not a radar's", () => {
  const model = { ...SOURCE, kind: 'model' };
  expect(caveatOf(model, NOW - 90 * MINUTE, NOW)).toBeNull();
  expect([model, SOURCE, null].map(gapLabel)).toEqual(['No data', 'No radar', 'No radar']);
});

test('rain moves from 5 km/h on', () => {
  expect([{ kmh: 5 }, { kmh: 4.9 }, null].map(isMoving)).toEqual([true, false, false]);
});
