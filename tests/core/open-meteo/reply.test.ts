import { expect, test } from 'vitest';

import { createOpenMeteo } from '@/core/open-meteo/client';
import { readAirQuality, toSnapshot } from '@/core/open-meteo/snapshot';
import { DAY, HOUR, MINUTE } from '@/core/time';

import { airReply, forecastReply, PORTO, TOKYO } from '../../support/weather';

const NINE = Date.parse('2026-06-10T09:00Z');
const reply = (script = {}) => forecastReply(script, { now: NINE });

test.each([
  ['hourly', 'temperature_2m', '°F'],
  ['hourly', 'apparent_temperature', '°F'],
  ['hourly', 'wind_gusts_10m', 'mp/h'],
  ['hourly', 'visibility', 'ft'],
  ['hourly', 'snowfall', 'inch'],
  ['current', 'wind_speed_10m', 'kn'],
  ['minutely_15', 'precipitation', 'inch'],
  ['daily', 'temperature_2m_max', '°F'],
])('%s %s in %s is refused, and not read as metric', (section, variable, unit) => {
  const read = (stated) =>
    toSnapshot({ ...reply(), [`${section}_units`]: { [variable]: stated } }, NINE);
  expect(() => read(unit)).toThrow(`${variable} is in ${unit}`);
  expect(() => read('undefined')).not.toThrow();
});

test.each([-1, 4e10, 'soon'])('a time of %s is refused', (time) => {
  expect(() => toSnapshot({ ...reply(), current: { time } }, NINE)).toThrow(/not a time/);
});

test('the hours end with the last day', () => {
  const { time } = toSnapshot(reply(), NINE).hourly;
  expect(time.at(-1) + HOUR).toBe(Date.parse('2026-06-10') + 10 * DAY);
});

test.each([
  ['a dry quarter of a wet hour', { code: 63, precipMm: 3 }, 63, 0, 3],
  ['a downpour in an hour of light rain', { code: 61, precipMm: 2 }, 61, 2, 65],
  ['a wet quarter with a dry code', { code: 66, precipMm: 1 }, 3, 0.25, 66],
  ['a heavy quarter of snow', { code: 73, precipMm: 1, snowCm: 0.7, tempC: -2 }, 73, 0.5, 75],
])('the present takes its code from %s', (_, script, code, quarterMm, agreed) => {
  const whole = reply(script);
  whole.current.weather_code = code;
  const row = whole.minutely_15.time.indexOf((NINE + 15 * MINUTE) / 1000);
  whole.minutely_15.precipitation[row] = quarterMm;
  expect(toSnapshot(whole, NINE).current.code).toBe(agreed);
});

test('an air reading of two hours ago is dropped, and its forecast kept', () => {
  const read = (age) => readAirQuality(airReply(40, NINE), NINE + age).current;
  expect([read(2 * HOUR - 1)?.usAqi, read(2 * HOUR)]).toEqual([40, null]);
});

test("a batch asks for each spot in order, and refuses replies that don't match up", async () => {
  const asked = [];
  const { batch } = createOpenMeteo({
    fetch: async (url) => {
      asked.push(Object.fromEntries(new URL(url).searchParams));
      return Response.json([reply()]);
    },
  });
  await expect(batch('forecast', [PORTO, TOKYO], {})).rejects.toThrow('1 forecasts for 2');
  expect(asked).toEqual([{ latitude: '41.15,35.69', longitude: '-8.61,139.69' }]);
});
