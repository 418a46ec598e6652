import { expect, test } from 'vitest';

import { chartDays, cursorOn, describeDay, nameTime } from '@/core/readings/days';
import { DAY, HOUR, MINUTE } from '@/core/time';

import { ahead, daily, NINE, presentOf, reading, steps } from '../support/readings';

test('the days reach from yesterday to the tenth, and today holds the present', () => {
  const present = presentOf({}, { later: 10 * MINUTE });
  const days = chartDays(present);
  expect([days[0].date, days.at(-1).date]).toEqual(['2026-06-09', '2026-06-19']);
  expect(days.map(({ samples }) => samples.length)).toEqual([24, 25, ...Array(9).fill(24)]);
  expect(cursorOn(days, present, null)).toEqual({ day: days[1], at: present });
});

test('a day on which the clocks change has its own hours', () => {
  const now = Date.parse('2026-10-24T09:10Z');
  const { span, samples } = chartDays(presentOf({}, { now, zone: 'Europe/Berlin' }))[2];
  expect([(span[1] - span[0]) / HOUR, samples.length]).toEqual([25, 25]);
});

test('an old forecast keeps the days that it has, and a cursor that drops off returns to now', () => {
  const present = presentOf({}, { later: 6 * DAY });
  const days = chartDays(present);
  expect(days).toHaveLength(5);
  expect(cursorOn(days, present, NINE).at).toBe(present);
});

test('a time names its date once its weekday could mean two days', () => {
  const present = presentOf({});
  expect([0, -1, 1, 2, 7].map((days) => nameTime(NINE + days * DAY, present))).toEqual([
    'Now',
    'Yesterday 09:00',
    'Tomorrow 09:00',
    'Friday 09:00',
    'Wednesday 17 June 09:00',
  ]);
});

const swing = (mean, size) => daily((hour) => mean + size * Math.cos(((hour - 15) / 12) * Math.PI));

test.each([
  ['Low of 11° at 03:00, high of 19° at 15:00', false, 'temperature', { tempC: swing(15, 4) }],
  [
    'Low of −3° at 03:00, high of 5° at 15:00, with frost until 09:00 and from 22:00',
    true,
    'temperature',
    { tempC: swing(1, 4) },
  ],
  ['Steady near −5°, with frost all day', true, 'temperature', { tempC: -5 }],
  [
    'Low of 26° at 03:00, high of 38° at 15:00, with dangerous heat from 11:00 to 20:00',
    true,
    'feels-like',
    { feelsC: swing(32, 6) },
  ],
  [
    'Builds from 06:00 and eases by 22:00: up to 52 km/h from the west, with gusts to 81',
    true,
    'wind',
    { windKmh: swing(32, 20), gustKmh: 81 },
  ],
  [
    'Up to 10 km/h from the north-east',
    false,
    'wind',
    { windKmh: 10, gustKmh: 12, windDirDeg: 45 },
  ],
  [
    'Peaks at 5 around 15:00, so protect your skin from 12:00 to 19:00',
    false,
    'uv',
    { uv: (time) => Math.max(0, swing(-2, 7)(time)) },
  ],
  ['Stays at 0, so you need no protection', false, 'uv', { uv: 0 }],
  [
    'Fog until 09:00, down to 200 m',
    true,
    'visibility',
    { code: 45, visibilityM: steps(200, [24, 15_000]) },
  ],
  ['Good, at 18 km or more', false, 'visibility', {}],
  [
    'Falls from 1010 at 00:00 to 999 hPa at 11:00',
    true,
    'pressure',
    { pressureHpa: ahead((hours) => 1010 - Math.min(11, Math.max(0, hours - 15))) },
  ],
  ['Steady near 1018 hPa', false, 'pressure', {}],
  ['No forecast for this day', false, 'humidity', { humidityPct: steps(60, [5, null]) }],
])('tomorrow is "%s"', (text, hazard, id, script) => {
  const present = presentOf(script);
  const tomorrow = chartDays(present)[2];
  const sentence = describeDay(reading(id), present, tomorrow);
  expect(sentence).toMatchObject({ text, hazard });
  expect(tomorrow.samples.map(({ time }) => time)).toContain(sentence.focus.time);
});
