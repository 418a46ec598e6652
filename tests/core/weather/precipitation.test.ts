import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { toSnapshot } from '@/core/open-meteo/snapshot';
import { HOUR } from '@/core/time';
import { conditionOf } from '@/core/weather/codes';
import { nameDay } from '@/core/weather/day-names';
import { allHours, conditionsAt, hoursFrom, todayAt } from '@/core/weather/forecast';
import { agreedCode, isFallingCode, precipitationOf } from '@/core/weather/precipitation';

import { forecastReply } from '../../support/weather';

const NINE = Date.parse('2026-06-10T09:00Z');
const snapshotOf = (script) => toSnapshot(forecastReply(script, { now: NINE }), NINE);

/** A value at the stamps of today from one hour to another, both included. */
const stamped =
  (from, to, value, otherwise = 0) =>
  (time) => {
    const hour = 9 + (time - NINE) / HOUR;
    if (hour >= from && hour <= to) return value;
    return typeof otherwise === 'function' ? otherwise(time) : otherwise;
  };

test.each([
  [61, 0, 0, 10, 'none', 0, 'Overcast'],
  [2, 3, 0, 10, 'rain', 3, 'Rain'],
  [65, 0.2, 0, 10, 'drizzle', 0.2, 'Light drizzle'],
  [51, 7.6, 0, 10, 'rain', 7.6, 'Heavy rain'],
  [80, 2.5, 0, 10, 'rain', 2.5, 'Showers'],
  [51, 0.1, 0, -9, 'freezingDrizzle', 0.1, 'Freezing drizzle'],
  [51, 0.1, 0.07, -9, 'snow', 0, 'Light snow'],
  [61, 0, 0.07, -2, 'snow', 0, 'Light snow'],
  [66, 2, 0, -3, 'freezingRain', 2, 'Freezing rain'],
  [66, 2, 0, 0.5, 'freezingRain', 2, 'Freezing rain'],
  [66, 1, 0.7, -3, 'snow', 0, 'Snow'],
  [67, 9, 0.07, -1, 'freezingRain', 8.9, 'Heavy freezing rain'],
  [63, 3, 0, 0, 'rain', 3, 'Rain'],
  [63, 3, 0.7, 2, 'rain', 2, 'Light rain'],
  [73, 3, 1.4, 1, 'snow', 1, 'Heavy snow'],
  [3, 1, 0, -5, 'snow', 0, 'Snow'],
  [71, 0.3, 0.19, -2, 'snow', 0, 'Light snow'],
  [71, 0.3, 0.2, -2, 'snow', 0, 'Snow'],
  [71, 1.5, 1, -2, 'snow', 0, 'Heavy snow'],
  [85, 1.5, 1, -2, 'snow', 0, 'Heavy snow showers'],
  [73, 1, 0, 1, 'snow', 0, 'Snow'],
  [3, 1, 0.7, 1, 'snow', 0, 'Snow'],
  [55, 0.2, 0, 10, 'drizzle', 0.2, 'Light drizzle'],
  [67, null, null, -1, 'freezingRain', null, 'Heavy freezing rain'],
  [63, null, null, -1, 'freezingRain', null, 'Freezing rain'],
  [75, null, null, -1, 'snow', null, 'Heavy snow'],
  [95, 0, 0, 25, 'thunder', 0, 'Thunderstorm'],
  [95, 5, 3.5, -1, 'thunder', 0, 'Thunderstorm'],
  [63, null, null, 10, 'rain', null, 'Rain'],
  [53, null, null, 10, 'drizzle', null, 'Drizzle'],
  [null, null, null, null, 'none', null, 'Unavailable'],
])(
  'code %s with %s mm and %s cm at %s° is %s',
  (code, precipMm, snowCm, tempC, kind, liquidMm, label) => {
    const hour = { code, precipMm, snowCm, tempC };
    expect(precipitationOf(hour)).toMatchObject({ kind, liquidMm });
    expect(conditionOf(agreedCode(hour)).label).toBe(label);
  },
);

test("whatever the provider sends, an hour's icon and amount agree", () => {
  const anyHour = fc.record({
    code: fc.constantFrom(null, 0, 3, 45, 51, 55, 56, 61, 65, 66, 67, 71, 77, 80, 82, 85, 95),
    precipMm: fc.constantFrom(0, 0, 0.1, 0.5, 3, 12),
    snowCm: fc.constantFrom(null, 0, 0, 0.07, 2),
    tempC: fc.constantFrom(null, -9, 0, 15),
  });
  fc.assert(
    fc.property(fc.array(anyHour, { minLength: 8, maxLength: 8 }), (hours) => {
      const column = (field) => [field, (time) => hours[Math.floor(time / HOUR) % 8][field]];
      const snapshot = snapshotOf(Object.fromEntries(Object.keys(hours[0]).map(column)));
      for (const hour of allHours(snapshot).slice(0, 9)) {
        const isWet = hour.precipMm > 0 || hour.snowCm > 0;
        if (hour.code !== 95) expect(isFallingCode(hour.code)).toBe(isWet);
        // Whoever asks again, of the agreed code, gets the same answer.
        expect(conditionOf(agreedCode(hour)).sky).toBe(conditionOf(hour.code).sky);
      }
    }),
    { numRuns: 100 },
  );
});

describe('stamps', () => {
  const column = (script, field) =>
    hoursFrom(snapshotOf(script), NINE + 4 * HOUR, 4).map((hour) => hour[field]);

  test.each([3, 45])('code %i stamped 15:00 is on the row of 15:00', (code) => {
    expect(column({ code: stamped(15, 15, code) }, 'code')).toEqual([0, 0, code, 0]);
  });

  test('UV stamped 15:00 is on the row of 14:00', () => {
    expect(column({ uv: stamped(15, 15, 6) }, 'uv')).toEqual([0, 6, 0, 0]);
  });

  test('fog that follows rain does not come an hour early', () => {
    const script = { code: stamped(14, 14, 61, stamped(15, 16, 45)), precipMm: stamped(14, 14, 1) };
    expect(column(script, 'code')).toEqual([61, 3, 45, 45]);
  });

  test.each([
    [{ code: 61 }, 'Overcast'],
    [{ code: 51, precipMm: 0.1, tempC: -9 }, 'Freezing drizzle'],
    [{ code: 61, precipMm: 0.1, snowCm: 0.01, tempC: -2 }, 'Light snow'],
  ])('the present of %j is "%s"', (script, label) => {
    expect(conditionOf(conditionsAt(snapshotOf(script), NINE).code).label).toBe(label);
  });
});

const sunny = { code: 0, isDay: stamped(6, 19, 1) };
const falling = (from, to, code, mm) => ({
  ...sunny,
  code: stamped(from, to, code),
  precipMm: stamped(from, to, mm),
});

test.each([
  [
    'snow with one shower',
    { code: stamped(12, 12, 80, 75), precipMm: 2, snowCm: stamped(12, 12, 0, 1.4) },
    'Heavy snow',
    'snow',
  ],
  ['ice with one shower', { code: stamped(12, 12, 80, 67), precipMm: 3 }, 'Freezing rain', 'ice'],
  [
    'light snow with one shower',
    { code: stamped(12, 12, 80, 71), precipMm: stamped(12, 12, 1, 0.2) },
    'Light snow',
    'snow',
  ],
  ['sun with one foggy hour', { ...sunny, code: stamped(7, 7, 45) }, 'Clear', 'clear'],
  ['sun after a cloudy night', { ...sunny, code: stamped(9, 17, 0, 3) }, 'Clear', 'clear'],
  ['fog for most of the daylight', { ...sunny, code: stamped(6, 14, 45) }, 'Fog', 'fog'],
  ['sun with a trace of drizzle', falling(12, 12, 51, 0.1), 'Clear', 'clear'],
  ['sun with two light showers', falling(12, 13, 80, 1), 'Clear', 'clear'],
  ['one sharp shower', falling(12, 12, 81, 2.5), 'Showers', 'rain'],
  ['three hours of light rain', falling(12, 14, 61, 0.5), 'Light rain', 'rain'],
  ['a morning of drizzle', falling(6, 12, 51, 0.1), 'Light drizzle', 'rain'],
  ['one thunderstorm', falling(17, 17, 95, 1), 'Thunderstorm', 'thunder'],
  ['a wet gale', { ...falling(12, 18, 63, 3), gustKmh: 98 }, 'Gale gusts, rain', 'gale'],
  ['dry heat', { ...sunny, feelsC: 38 }, 'Dangerous heat, clear', 'heat'],
  ['a polar night', { code: 2, isDay: 0 }, 'Partly cloudy', 'partlyCloudy'],
  ['no codes', { code: null }, 'Unavailable', 'unknown'],
])('a day of %s is named for it', (_, script, label, symbol) => {
  const snapshot = snapshotOf(script);
  expect(nameDay(snapshot, todayAt(snapshot, NINE))).toEqual({ label, symbol });
});
