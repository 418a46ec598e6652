import { expect, test } from 'vitest';

import { caveatOf, describeMotion, relativeTime, scanAge } from '@/core/radar/frames/words';
import { MINUTE } from '@/core/time';
import { measuresFor, METRIC } from '@/core/units';

import { SOURCE } from '../../../support/radar-replies';

const { wind } = measuresFor(METRIC);

test.each([
  [0, 'now'],
  [25, 'in 25 min'],
  [120, 'in 2 h'],
  [-65, '1 h 5 min ago'],
])('%d minutes from now is "%s"', (minutes, words) => {
  expect(relativeTime(minutes * MINUTE, 0)).toBe(words);
});

test.each([
  [SOURCE, 25, 'scan 25 min ago', null],
  [SOURCE, 26, 'scan 26 min ago', 'Radar out of date'],
  [{ ...SOURCE, stepMinutes: 30 }, 46, 'scan 46 min ago', 'Radar out of date'],
  [{ ...SOURCE, kind: 'demo' }, 0, 'scan just now', 'Demo rain'],
  [SOURCE, -2, 'scan just now', null],
])(
  'a scan has its age, and a caveat unless it is real and recent (%#)',
  (source, age, ...words) => {
    expect([scanAge(0, age * MINUTE), caveatOf(source, 0, age * MINUTE)]).toEqual(words);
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
