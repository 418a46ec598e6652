import { AIR_VARIABLES, DAY_VARIABLES, HOUR_VARIABLES } from '@/core/open-meteo/variables';
import type { Locality } from '@/core/places';
import { DAY, HOUR, MINUTE, offsetAt } from '@/core/time';
import type { HourField, Value } from '@/core/weather/snapshot';

const city = (
  name: string,
  admin1: string,
  country: string,
  lat: number,
  lon: number,
  timezone: string,
): Locality => ({
  name,
  admin1,
  country,
  lat,
  lon,
  timezone,
});

export const PORTO = city('Porto', 'Porto', 'Portugal', 41.15, -8.61, 'Europe/Lisbon');
export const TOKYO = city('Tokyo', 'Tokyo', 'Japan', 35.69, 139.69, 'Asia/Tokyo');
export const UTRECHT = city('Utrecht', 'Utrecht', 'Netherlands', 52.09, 5.12, 'Europe/Amsterdam');

/** A constant, or a value for each instant. Codes, gusts and rain are of the hour before it. */
export type Script = Partial<Record<HourField, Value | ((time: number) => Value)>>;

const MILD: Required<Script> = {
  tempC: 20,
  feelsC: 19,
  humidityPct: 60,
  windKmh: 36,
  windDirDeg: 270,
  gustKmh: 50,
  uv: 3,
  visibilityM: 18_000,
  dewPointC: 12,
  pressureHpa: 1018,
  code: 2,
  isDay: 1,
  precipMm: 0,
  precipProbPct: 10,
  snowCm: 0,
};

const steps = (start: number, step: number, length: number) =>
  Array.from({ length }, (_, index) => start + index * step);

type Variables = Record<string, readonly unknown[]>;

function section(times: number[], variables: Variables, script: object, lag = 0) {
  const columns = Object.entries(script).map(([field, value]) => [
    variables[field]![0],
    times.map((time) => (typeof value === 'function' ? value(time + lag) : value)),
  ]);
  return { time: times.map((time) => time / 1000), ...Object.fromEntries(columns) };
}

function current(time: number, variables: Variables, script: object) {
  const columns = Object.entries<Value[]>(section([time], variables, script));
  return Object.fromEntries(columns.map(([name, [value]]) => [name, value]));
}

/** A provider's reply with steady, mild weather, except for what the script says. */
export function forecastReply(script: Script = {}, { now = Date.now(), zone = 'UTC' } = {}) {
  const offset = offsetAt(now, zone);
  // In a half-hour zone the provider labels each hour's weather with the local full hour.
  const lag = offset % HOUR;
  const yesterday = Math.floor((now + offset - lag) / DAY) * DAY - offset - DAY;
  const quarter = Math.floor(now / (15 * MINUTE)) * 15 * MINUTE;
  const weather = { ...MILD, ...script };
  return {
    utc_offset_seconds: offset / 1000,
    timezone: zone,
    current: current(quarter, HOUR_VARIABLES, weather),
    minutely_15: section(steps(quarter - 2 * HOUR, 15 * MINUTE, 32), HOUR_VARIABLES, {
      precipMm: weather.precipMm,
    }),
    hourly: section(steps(yesterday, HOUR, 11 * 24 + 2), HOUR_VARIABLES, weather, lag),
    daily: section(steps(yesterday, DAY, 11), DAY_VARIABLES, {
      minC: 13,
      maxC: 21,
      precipSumMm: 0,
      precipProbMaxPct: 10,
      windMaxKmh: 40,
      uvMax: 5,
      code: weather.code,
      sunrise: (day: number) => (day + 7 * HOUR) / 1000,
      sunset: (day: number) => (day + 19 * HOUR) / 1000,
    }),
  };
}

/** What the provider sends when its model has failed: only the calculated values. */
export function emptyReply(script: Script = {}) {
  const nulls = Object.fromEntries(Object.keys(MILD).map((field) => [field, null]));
  return forecastReply({ ...nulls, isDay: 1, ...script });
}

export function airReply(usAqi: Value = 32, now = Date.now()) {
  const hour = Math.floor(now / HOUR) * HOUR;
  const air = { usAqi, pm25: 8, no2: 14 };
  return {
    utc_offset_seconds: 0,
    timezone: 'GMT',
    current: current(hour, AIR_VARIABLES, air),
    hourly: section(steps(hour, HOUR, 48), AIR_VARIABLES, air),
  };
}
