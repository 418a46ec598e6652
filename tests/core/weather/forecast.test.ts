import { expect, test } from 'vitest';

import { readAirQuality, readSnapshot, toSnapshot } from '@/core/open-meteo/snapshot';
import { DAY, HOUR, MINUTE } from '@/core/time';
import { airAt, aqiBand } from '@/core/weather/air';
import { conditionOf } from '@/core/weather/codes';
import {
  conditionsAt,
  daylightOf,
  daysFrom,
  hoursFrom,
  hoursOn,
  isEstimated,
  valueAt,
} from '@/core/weather/forecast';
import { isExpired, isFresh } from '@/core/weather/freshness';

import { airReply, forecastReply } from '../../support/weather';

const NINE = Date.parse('2026-06-10T09:00Z');
const snapshotOf = (script = {}, now = NINE, zone = 'UTC') =>
  toSnapshot(forecastReply(script, { now, zone }), now);

test('the current reading holds for an hour, then the forecast takes over', () => {
  const snapshot = snapshotOf({ tempC: (time) => 12 + (time - NINE) / HOUR });
  expect(conditionsAt(snapshot, NINE + HOUR)).toMatchObject({ tempC: 12, estimated: false });
  expect(conditionsAt(snapshot, NINE + 1.5 * HOUR)).toMatchObject({ tempC: 13.5, estimated: true });
  expect(conditionsAt(snapshot, NINE + 20 * DAY)).toMatchObject({ tempC: null, estimated: true });
});

test('bearings are not averaged through south', () => {
  const snapshot = snapshotOf({ windDirDeg: (time) => ((time / HOUR) % 2 ? 350 : 10) });
  expect([10, 350]).toContain(conditionsAt(snapshot, NINE + 2.5 * HOUR).windDirDeg);
});

test.each([0, 1, 59])('%i minutes past the hour, 48 hours start with the one under way', (past) => {
  const hours = hoursFrom(snapshotOf(), NINE + past * MINUTE, 48);
  expect(hours).toHaveLength(48);
  expect(hours[0].time).toBe(NINE);
});

test('a hole in the current reading is filled from its hour, and only that is marked', () => {
  const reply = forecastReply({ uv: 4 }, { now: NINE });
  reply.current.uv_index = null;
  const conditions = conditionsAt(readSnapshot(reply, NINE), NINE);
  expect(conditions.uv).toBe(4);
  expect([isEstimated(conditions, 'uv'), isEstimated(conditions, 'tempC')]).toEqual([true, false]);
});

test('a hole in the current air quality is filled from its hour, and marked', () => {
  const reply = airReply(60, NINE);
  expect(airAt(readAirQuality(reply, NINE), NINE)).toMatchObject({ usAqi: 60, estimated: false });
  reply.current.us_aqi = null;
  expect(airAt(readAirQuality(reply, NINE), NINE)).toMatchObject({ usAqi: 60, estimated: true });
});

test.each([
  [8.4, { minC: 8.4, maxC: 20 }],
  [20.6, { minC: 20, maxC: 20.6 }],
])("%d° between the hours is within today's high and low", (tempC, range) => {
  const now = NINE + 15 * MINUTE;
  const snapshot = snapshotOf({ tempC: (time) => (time === now ? tempC : 20) }, now);
  expect(daysFrom(snapshot, now).slice(0, 2)).toMatchObject([range, { minC: 20, maxC: 20 }]);
});

test('only the code that means hail everywhere says so', () => {
  expect([95, 96, 99].map((code) => /hail/.test(conditionOf(code).label))).toEqual([
    false,
    false,
    true,
  ]);
});

test.each([
  ['2026-03-29', 23],
  ['2025-10-26', 25],
])('%s has %i hours in Berlin, and no day comes twice', (date, length) => {
  const now = Date.parse(date) - 2 * DAY;
  const snapshot = snapshotOf({}, now, 'Europe/Berlin');
  expect(hoursOn(snapshot, date)).toHaveLength(length);
  expect(new Set(daysFrom(snapshot, now).map((day) => day.date)).size).toBe(10);
});

test('polar day and night are told from ordinary days', () => {
  const kinds = [0, DAY, 8 * HOUR].map((lit) => daylightOf({ sunrise: NINE, sunset: NINE + lit }));
  expect(kinds.map(({ kind }) => kind)).toEqual(['alwaysDown', 'alwaysUp', 'normal']);
  expect(daylightOf({ sunrise: null, sunset: NINE }).kind).toBe('unknown');
  expect(daylightOf({ sunrise: NINE, sunset: null }).kind).toBe('unknown');
});

test.each([
  ['good', 0, 50.4],
  ['moderate', 50.5, 100],
  ['sensitive', 101, 150],
  ['unhealthy', 151, 200],
  ['veryUnhealthy', 201, 300],
  ['hazardous', 301, 812],
])('air is %s from %d to %d', (band, from, to) => {
  expect([aqiBand(from).id, aqiBand(to).id]).toEqual([band, band]);
});

test('an unknown or missing code is unavailable, not clear', () => {
  expect([0, 42, null].map((code) => conditionOf(code).sky)).toEqual([
    'clear',
    'unknown',
    'unknown',
  ]);
});

test('data is fresh for under 15 minutes and kept for 7 days', () => {
  const ages = [15 * MINUTE - 1, 15 * MINUTE, -15 * MINUTE];
  expect(ages.map((age) => isFresh(NINE, NINE + age))).toEqual([true, false, false]);
  expect([7 * DAY, 7 * DAY + 1].map((age) => isExpired(NINE, NINE + age))).toEqual([false, true]);
});

test.each(['code', 'gustKmh', 'uv', 'isDay'])('%s holds for its whole hour', (field) => {
  const snapshot = snapshotOf({ [field]: (time) => (time / HOUR) % 2 });
  expect([0, 1]).toContain(valueAt(snapshot, field, NINE + 2.5 * HOUR));
});

test('a value is not drawn towards a missing hour, nor known before the first', () => {
  const snapshot = snapshotOf({ tempC: (time) => (time > NINE ? null : 20) });
  const at = (time) => valueAt(snapshot, 'tempC', time);
  expect([NINE + HOUR / 2, NINE + HOUR, NINE - 3 * DAY].map(at)).toEqual([20, null, null]);
});

test("without a temperature now, today's high and low stay as they are", () => {
  const snapshot = snapshotOf({ tempC: (time) => (time === NINE ? null : 20) });
  expect(daysFrom(snapshot, NINE)[0]).toMatchObject({ minC: 13, maxC: 21 });
});

test('air quality that was fetched over an hour ago gives way to its forecast', () => {
  const reply = airReply(60, NINE);
  reply.current.us_aqi = 20;
  const at = (time) => airAt(readAirQuality(reply, NINE), time);
  expect([at(NINE + HOUR), at(NINE + HOUR + 1)]).toMatchObject([
    { usAqi: 20, estimated: false },
    { usAqi: 60, estimated: true },
  ]);
});
