import { expect, test } from 'vitest';

import { periodsOf, underCursor } from '@/core/readings/periods';
import { nameTime, sayThere } from '@/core/readings/speech';
import { storyOf, warningIn } from '@/core/readings/story';
import { DAY, HOUR, MINUTE } from '@/core/time';

import { ahead, daily, NINE, presentOf, reading, steps } from '../../support/readings';

const daysOf = (present) => periodsOf(present).slice(1);

test('at 22:00 a sheet opens on one stretch, from six hours back to 24 ahead', () => {
  const present = presentOf({}, { now: NINE + 13 * HOUR });
  const { period, at } = underCursor(periodsOf(present), present, { date: null, time: null });
  expect(at).toBe(present);
  expect(period.samples.map(({ time }) => (time - present.time) / HOUR)).toEqual(
    Array.from({ length: 31 }, (_, hour) => hour - 6),
  );
});

test('the days reach from yesterday to the tenth, and today holds the present', () => {
  const present = presentOf({}, { later: 10 * MINUTE });
  const days = daysOf(present);
  expect([days[0].date, days.at(-1).date]).toEqual(['2026-06-09', '2026-06-19']);
  expect(days.map(({ samples }) => samples.length)).toEqual([24, 25, ...Array(9).fill(24)]);
  expect(days[1].samples).toContain(present);
});

test('a day on which the clocks change has its own hours', () => {
  const now = Date.parse('2026-10-24T09:10Z');
  const { span, samples } = daysOf(presentOf({}, { now, zone: 'Europe/Berlin' }))[2];
  expect([(span[1] - span[0]) / HOUR, samples.length]).toEqual([25, 25]);
});

test('an old forecast keeps the days that it has, and a cursor that drops off returns to now', () => {
  const present = presentOf({}, { later: 6 * DAY });
  const days = daysOf(present);
  expect(days).toHaveLength(5);
  const cursor = { date: '2026-06-10', time: NINE };
  expect(underCursor(periodsOf(present), present, cursor)).toMatchObject({
    period: { date: null },
    at: { time: present.time },
  });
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

test.each([
  ['Europe/London', '10:00 there'],
  ['Pacific/Honolulu', 'Tue 23:00 there'],
  ['Atlantic/Reykjavik', null],
])('a place in %s is ranked at: %s', (zone, there) => {
  expect(sayThere(presentOf({}, { zone }), presentOf({}), NINE)).toBe(there);
});

test.each([
  ['ended this morning', steps(4, [-6, -2], [-1, 4]), [undefined, undefined]],
  ['begins tonight', steps(4, [13, -2], [22, 4]), ['Frost', undefined]],
  ['begins after midnight', steps(4, [19, -2], [22, 4]), [undefined, 'Frost']],
  ['lasts for days', -5, [undefined, undefined]],
])('the marks on today and tomorrow for a frost that %s', (_case, tempC, marks) => {
  const days = daysOf(presentOf({ tempC })).slice(1, 3);
  expect(days.map((day) => warningIn(reading('temperature'), day)?.name)).toEqual(marks);
});

test('the next 24 hours lead with the line of the tile, and leave out the shoulders of a gale', () => {
  const present = presentOf({
    gustKmh: steps(40, [3, 65], [4, 40], [11, 70], [13, 86], [20, 65], [21, 40]),
    windDirDeg: steps(225, [15, 315]),
  });
  expect(storyOf(reading('wind'), present, periodsOf(present)[0])).toMatchObject({
    headline: { text: 'Gale gusts 21:00–04:00, to 86 km/h' },
    notes: [
      'Strong gusts 11:00–12:00, to 65 km/h',
      'Up to 36 km/h from the south-west, with gusts to 86 km/h',
      'Veering north-west by Thu 00:00',
    ],
  });
});

const swing = (mean, size) => daily((hour) => mean + size * Math.cos(((hour - 15) / 12) * Math.PI));

test.each([
  ['temperature', { tempC: swing(15, 4) }, 'usual', 'Low of 11° at 03:00, high of 19° at 15:00'],
  [
    'temperature',
    { tempC: swing(1, 4) },
    'caution',
    'Frost from 22:00, to −1° | Low of −3° at 03:00, high of 5° at 15:00 | Frost until 09:00, to −3°',
  ],
  ['temperature', { tempC: -5 }, 'usual', 'Steady near −5° | Frost all day, to −5°'],
  [
    'feels-like',
    { feelsC: swing(32, 6.1) },
    'danger',
    'Dangerous heat 11:00–20:00, to 38° | Low of 26° at 03:00, high of 38° at 15:00',
  ],
  [
    'wind',
    { windKmh: swing(32, 20), gustKmh: 81 },
    'danger',
    'Gale gusts all day, to 81 km/h | Builds from 06:00 and eases by 22:00: up to 52 km/h from the west, with gusts to 81 km/h',
  ],
  [
    'wind',
    { windKmh: 10, gustKmh: 12, windDirDeg: 45 },
    'usual',
    'Up to 10 km/h from the north-east',
  ],
  [
    'uv',
    { uv: (time) => Math.max(0, swing(-2, 7)(time)) },
    'usual',
    'High of 5 at 14:00, so protect your skin 11:00–18:00',
  ],
  ['uv', { uv: 0 }, 'usual', 'Stays at 0, so you need no protection'],
  [
    'visibility',
    { humidityPct: 98, visibilityM: steps(200, [24, 15_000]) },
    'caution',
    'Fog until 09:00, to 200 m | Very poor to good, with a low of 200 m at 00:00',
  ],
  ['visibility', {}, 'usual', 'Good, at 18 km or more'],
  ['dew-point', { dewPointC: 20 }, 'usual', 'Steady near 20° | Muggy all day'],
  [
    'pressure',
    { pressureHpa: ahead((hours) => 1010 - Math.min(11, Math.max(0, hours - 15))) },
    'usual',
    'Falls from 1010 hPa at 00:00 to 999 hPa at 11:00',
  ],
  ['pressure', {}, 'usual', 'Steady near 1018 hPa'],
  ['precipitation', {}, 'usual', 'Dry throughout'],
  [
    'precipitation',
    { code: 61, precipMm: steps(0, [14, 1], [19, 0]) },
    'usual',
    '3.0 mm in all | Rain until 03:00, 3.0 mm',
  ],
  ['humidity', { humidityPct: steps(60, [5, null]) }, 'usual', 'No forecast for these hours'],
])('tomorrow on %s, case %#', (id, script, weight, text) => {
  const present = presentOf(script);
  const tomorrow = daysOf(present)[2];
  const { headline, notes, focus } = storyOf(reading(id), present, tomorrow);
  expect([headline.weight, [headline.text, ...notes].join(' | ')]).toEqual([weight, text]);
  expect(tomorrow.samples.map(({ time }) => time)).toContain(focus);
});
