import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addDays,
  dayName,
  fixedZone,
  localTime,
  formatDate,
  DAY,
  formatDayAndTime,
  formatHour,
  formatTime,
  formatWait,
  HOUR,
  isKnownZone,
  localDate,
  MINUTE,
  offsetAt,
  startOfDate,
  weekdayName,
} from '@/core/time';

const at = Date.parse;
const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'), 'Etc/GMT-1', 'GMT');
const instants = fc.integer({ min: at('2020-01-01'), max: at('2035-01-01') });

test("today is the place's, not the phone's", () => {
  const today = localDate(at('2026-06-26T23:30Z'), 'Europe/London');
  expect([weekdayName(today), formatDate(today)]).toEqual(['Saturday', '27 June']);
});

test.each([
  ['2026-01-01T03:00Z', 'Asia/Tokyo', '12:00'],
  ['2026-01-01T12:00Z', 'Asia/Kolkata', '17:30'],
  ['2026-01-01T18:15Z', 'Asia/Kathmandu', '00:00'],
  ['2026-03-29T00:59Z', 'Europe/Berlin', '01:59'],
  ['2026-03-29T01:00Z', 'Europe/Berlin', '03:00'],
  ['2026-12-31T10:00Z', 'Pacific/Kiritimati', '00:00'],
])('%s in %s is %s', (instant, zone, clock) => {
  expect(localTime(at(instant), zone)).toBe(clock);
});

test('dates and clocks agree with Intl in every zone', () => {
  fc.assert(
    fc.property(instants, zones, (instant, timeZone) => {
      const expected = new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
      expect(`${localDate(instant, timeZone)} ${localTime(instant, timeZone)}`).toBe(expected);
    }),
  );
});

test('a date starts at its first instant, also where clocks skip or repeat midnight', () => {
  const examples = [
    [at('2026-09-06T15:00Z'), 'America/Santiago'],
    [at('2026-04-05T15:00Z'), 'America/Santiago'],
    [at('2026-11-01T15:00Z'), 'America/Havana'],
    [at('2026-03-29T15:00Z'), 'Europe/Berlin'],
  ];
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const date = localDate(instant, zone);
      const start = startOfDate(date, zone);
      expect(localDate(start, zone)).toBe(date);
      expect(localDate(start - 1, zone)).toBe(addDays(date, -1));
    }),
    { examples },
  );
});

test('a fixed zone keeps its offset', () => {
  for (const offset of [0, 5.5 * HOUR, -3.5 * HOUR, -30 * MINUTE, 14 * HOUR]) {
    expect(offsetAt(0, fixedZone(offset))).toBe(offset);
  }
  expect(isKnownZone('Mars/Olympus')).toBe(false);
});

test('moments and days are named from today', () => {
  const now = at('2026-06-10T09:00Z');
  const clock = { zone: 'UTC', timeFormat: '24h' };
  expect(
    [HOUR, 10 * HOUR, 6 * DAY, 7 * DAY - HOUR].map((ago) =>
      formatDayAndTime(now - ago, now, clock),
    ),
  ).toEqual(['08:00', 'Tue 23:00', 'Thu 09:00', '3 June 10:00']);
  expect(
    [-2, -1, 0, 1, 2].map((days) => dayName(addDays('2026-06-10', days), '2026-06-10')),
  ).toEqual(['Monday', 'Yesterday', 'Today', 'Tomorrow', 'Friday']);
});

test('the 12-hour clock agrees with Intl in every zone', () => {
  const examples = ['00:00', '11:59', '12:00', '23:59'].map((time) => [
    at(`2026-06-10T${time}Z`),
    'UTC',
  ]);
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const expected = new Date(instant).toLocaleTimeString('en-US', {
        timeZone: zone,
        timeStyle: 'short',
      });
      expect(formatTime(instant, { zone, timeFormat: '12h' })).toBe(
        expected.replace(/\s/, '\u00A0'),
      );
    }),
    { examples },
  );
});

test.each([
  ['UTC', '24h', '14:00'],
  ['UTC', '12h', '2\u00A0PM'],
  ['Asia/Kolkata', '12h', '7:30\u00A0PM'],
])('an hour in %s by the %s clock is %s', (zone, timeFormat, words) => {
  expect(formatHour(at('2026-06-10T14:00Z'), { zone, timeFormat })).toBe(words);
});

test('a wait is rounded up', () => {
  expect([0.2, 1, 1.1, 90, 91, 1440].map((minutes) => formatWait(minutes * MINUTE))).toEqual([
    'a minute',
    'a minute',
    '2 minutes',
    '90 minutes',
    '2 hours',
    '24 hours',
  ]);
});
