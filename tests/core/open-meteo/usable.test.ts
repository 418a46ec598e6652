import { expect, test } from 'vitest';

import { assertUsable } from '@/core/open-meteo/usable';
import { DAY, HOUR } from '@/core/time';

import { airReply, forecastReply } from '../../support/weather';

const NOW = Date.parse('2026-06-10T09:20Z');
const reply = (script = {}, now = NOW) => forecastReply(script, { now });
const until = (hours, value) => (time) => (time <= NOW + hours * HOUR ? value : null);

/** Null in every variable but the calculated ones and those named. */
function only(...variables: string[]) {
  const whole = reply();
  for (const name of Object.keys(whole.hourly)) {
    if (['time', 'is_day', ...variables].includes(name)) continue;
    whole.hourly[name].fill(null);
    whole.current[name] = null;
  }
  return whole;
}

test.each([
  ['is empty', {}, /no forecast/],
  ['is all null', only(), /no hourly forecast/],
  ['has only pressure', only('pressure_msl'), /no hourly forecast/],
  ['has only temperatures', only('temperature_2m'), /no hourly forecast/],
  ['is null after the present', reply({ tempC: until(1, 20) }), /coming day/],
  ['stops within 18 hours', reply({ tempC: until(17, 20) }), /coming day/],
  ['has only past hours', reply({}, NOW - 12 * DAY), /coming day/],
  ['lacks the present', reply({ tempC: (time) => (time > NOW ? 20 : null) }), /present/],
  ['has no hours', { ...reply(), hourly: undefined }, /no hourly forecast/],
  ['has no days', { ...reply(), daily: undefined }, /no daily forecast/],
])('a forecast that %s is refused', (_, body, message) => {
  expect(() => assertUsable('forecast', body, NOW)).toThrow(
    expect.objectContaining({ failure: 'malformed', message: expect.stringMatching(message) }),
  );
});

test.each([
  ['lacks most readings', only('temperature_2m', 'weather_code')],
  ['has no current reading', { ...reply(), current: undefined }],
  ['stops after 18 hours', reply({ tempC: until(18, 20) })],
])('a forecast that %s is still taken', (_, body) => {
  expect(() => assertUsable('forecast', body, NOW)).not.toThrow();
});

test('air of days ago is refused, and a search without a match is not', () => {
  expect(() => assertUsable('airQuality', airReply(40, NOW - 3 * DAY), NOW)).toThrow(/no air/);
  expect(() => assertUsable('airQuality', airReply(40, NOW), NOW)).not.toThrow();
  expect(() => assertUsable('search', {}, NOW)).not.toThrow();
});
