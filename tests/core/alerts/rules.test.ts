import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findThreats, isQuiet, latestEnd, threatToAnnounce } from '@/core/alerts/rules';
import { wordWarning } from '@/core/alerts/wording';
import { localTime, HOUR, MINUTE } from '@/core/time';

import { PREFS } from '../../support/alerts';

const NOW = Date.parse('2026-01-10T12:00Z');
const threat = (from: number, to: number) => ({
  start: NOW + from * HOUR,
  end: NOW + to * HOUR,
  severity: 10,
});

test.each([
  ['heavyRain', { precipMm: 7.6 }, { precipMm: 7.5 }],
  ['heavyRain', { precipMm: 9, snowCm: 0.7, code: 65 }, { precipMm: 8, snowCm: 5.6, code: 75 }],
  ['thunderstorm', { code: 95 }, { code: 86 }],
  ['thunderstorm', { code: 99 }, { code: 100 }],
  ['heat', { feelsC: 35 }, { feelsC: 34.9 }],
  ['cold', { feelsC: -15 }, { feelsC: -14.9 }],
  ['snow', { code: 71, snowCm: 1 }, { code: 71, snowCm: 0.99 }],
  ['snow', { code: 77, snowCm: 1 }, { code: 80, snowCm: 5, tempC: 3 }],
  ['snow', { code: 86, snowCm: 1 }, { code: 67, snowCm: 1, precipMm: 6 }],
  ['poorAir', { usAqi: 151 }, { usAqi: 150 }],
])('%s triggers at %o but not at %o, nor on nulls', (category, at, below) => {
  const nulls = Object.fromEntries(Object.keys(at).map((field) => [field, null]));
  const counts = [at, below, nulls].map(
    (values) => findThreats(category, [{ time: NOW + 3 * HOUR, ...values }], NOW).length,
  );
  expect(counts).toEqual([1, 0, 0]);
});

test('hours count from the one under way, within the next twelve', () => {
  const hours = [-1, 0, 1, 11, 12].map((ahead) => ({ time: NOW + ahead * HOUR, precipMm: 10 }));
  expect(findThreats('heavyRain', hours, NOW)).toEqual([threat(0, 2), threat(11, 12)]);
});

test('new weather waits out six hours, and the same weather a day', () => {
  const announced = (threats, hoursAgo) =>
    threatToAnnounce(threats, [{ sentAt: NOW - hoursAgo * HOUR, ...threat(0, 1) }], NOW);
  expect(announced([threat(8, 9)], 5.99)).toBeUndefined();
  expect(announced([threat(0, 1), threat(8, 9)], 6)).toEqual(threat(8, 9));
  expect(announced([threat(2, 3)], 23.9)).toBeUndefined();
  expect(announced([threat(0, 3)], 24)).toEqual(threat(0, 3));
});

test('weather is news when it starts over two hours before the announced time', () => {
  const past = [{ sentAt: NOW - 6 * HOUR, ...threat(3, 4) }];
  expect(threatToAnnounce([threat(1, 2)], past, NOW)).toBeUndefined();
  expect(threatToAnnounce([threat(0, 4)], past, NOW)).toEqual(threat(0, 4));
});

test('quiet hours hold from their start up to their end, across midnight too', () => {
  const minutes = fc.integer({ min: 0, max: 1439 });
  const clock = (minute) => localTime(minute * MINUTE, 'UTC');
  fc.assert(
    fc.property(minutes, minutes, minutes, (start, length, since) => {
      const prefs = {
        ...PREFS,
        zone: 'UTC',
        quietStart: clock(start),
        quietEnd: clock(start + length),
      };
      expect(isQuiet(prefs, (start + since) * MINUTE)).toBe(since < length);
    }),
    {
      examples: [
        [1320, 540, 0],
        [1320, 540, 539],
        [1320, 540, 540],
      ],
    },
  );
});

test("a warning says what, where and when, in the user's units", () => {
  const prefs = { ...PREFS, units: { ...PREFS.units, tempUnit: 'F' } };
  const warning = { ...threat(5, 6), category: 'cold', severity: 20, zone: 'Asia/Tokyo' };
  expect(wordWarning(warning, 'Tokyo', prefs, NOW)).toEqual({
    title: 'Extreme cold · Tokyo',
    body: 'Feels like down to −4°, from Sun 02:00 local time.',
  });
});

test.each([
  ['heavyRain', 'precipMm', [8, 12], 'Heavy rain', 'Up to 12 mm an hour'],
  ['thunderstorm', 'code', [95, 96], 'Thunderstorm', 'Lightning possible'],
  ['thunderstorm', 'code', [95, 99], 'Thunderstorm', 'Lightning and hail possible'],
  ['heat', 'feelsC', [36, 41], 'Extreme heat', 'Feels like up to 41°'],
  ['cold', 'feelsC', [-16, -22], 'Extreme cold', 'Feels like down to −22°'],
  ['snow', 'snowCm', [1, 3], 'Snow', 'Up to 3.0 cm an hour'],
  ['poorAir', 'usAqi', [160, 210], 'Poor air quality', 'US AQI up to 210'],
])('a warning of %s gives the worst %s of %j', (category, field, values, name, howBad) => {
  const hours = values.map((value, hour) => ({ time: NOW + hour * HOUR, [field]: value }));
  const [found] = findThreats(category, hours, NOW);
  const worded = (now) => wordWarning({ ...found, category, zone: 'UTC' }, 'Porto', PREFS, now);
  expect(worded(NOW)).toEqual({ title: `${name} · Porto`, body: `${howBad}, from now.` });
  expect(worded(NOW - HOUR).body).toBe(`${howBad}, from 12:00.`);
});

test('any one of several past alerts holds a new one back', () => {
  const old = { sentAt: NOW - 20 * HOUR, ...threat(-20, -19) };
  const after = (hoursAgo, from) =>
    threatToAnnounce(
      [threat(from, 9)],
      [old, { sentAt: NOW - hoursAgo * HOUR, ...threat(0, 1) }],
      NOW,
    );
  expect([after(5, 8), after(7, 3), after(7, 4)]).toEqual([undefined, undefined, threat(4, 9)]);
});

test("an alert's end moves on with its own weather, and with no other", () => {
  const alert = { sentAt: NOW - HOUR, ...threat(0, 2) };
  expect(latestEnd(alert, [threat(1, 4), threat(8, 9)], NOW)).toBe(NOW + 4 * HOUR);
  expect(latestEnd(alert, [threat(0, 1)], NOW)).toBe(alert.end);
});

test.each([
  ['12:00', '13:00', true],
  ['12:00', null, false],
  [null, '13:00', false],
])('quiet hours from %s to %s hold at noon: %s', (quietStart, quietEnd, quiet) => {
  expect(isQuiet({ quietStart, quietEnd, zone: 'UTC' }, NOW)).toBe(quiet);
});

test('one calm hour parts two threats', () => {
  const hours = [10, 0, 10].map((precipMm, hour) => ({ time: NOW + hour * HOUR, precipMm }));
  expect(findThreats('heavyRain', hours, NOW)).toEqual([threat(0, 1), threat(2, 3)]);
});
