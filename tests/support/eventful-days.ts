/** Days with up to four events that may overlap, as the provider would report them. */

import fc from 'fast-check';

import { toSnapshot } from '@/core/open-meteo/snapshot';
import { HOUR, MINUTE } from '@/core/time';

import { forecastReply } from './weather';

/** A Wednesday. */
export const FETCHED = Date.parse('2026-06-10T09:00Z');

const CALM = {
  tempC: 12,
  feelsC: 11,
  humidityPct: 60,
  windKmh: 15,
  gustKmh: 25,
  uv: 1,
  visibilityM: 18_000,
  code: 2,
  precipMm: 0,
  precipProbPct: 5,
  snowCm: 0,
};

const wet = (code: number, precipMm: number) => ({ code, precipMm, precipProbPct: 90, snowCm: 0 });

/** What each event does to an hour, at a strength from 0 to 20. */
const EFFECTS = {
  rain: (strength) => wet(61, 0.5 + strength / 4),
  heavyRain: (strength) => ({ ...wet(65, 8 + strength), visibilityM: 800, humidityPct: 95 }),
  freezingRain: (strength) => ({ ...wet(66, 0.5 + strength / 4), tempC: -1, feelsC: -5 }),
  thunder: (strength) => wet(95, strength),
  heavySnow: (strength) => ({
    ...wet(75, 2 + strength / 2),
    snowCm: (14 + 3.5 * strength) / 10,
    tempC: -3,
    feelsC: -8,
  }),
  gusts: (strength) => ({ windKmh: 35, gustKmh: 62 + strength / 2 }),
  gale: (strength) => ({ windKmh: 50 + strength, gustKmh: 75 + 3 * strength }),
  heat: (strength) => ({ tempC: 33, feelsC: 35 + strength / 2 }),
  cold: (strength) => ({ tempC: -10, feelsC: -15 - strength }),
  frost: (strength) => ({ tempC: -strength / 4, feelsC: -2 - strength / 4 }),
  fog: (strength) => ({ visibilityM: 900 - 40 * strength, humidityPct: 99 }),
  uv: (strength) => ({ uv: 8 + strength / 5 }),
};

export interface WeatherEvent {
  kind: keyof typeof EFFECTS;
  /** In hours from `FETCHED`. */
  from: number;
  /** One for each of its hours. */
  strengths: number[];
}

/** These are stamped with the end of the hour that they cover. */
const STAMPED_LATE = ['code', 'gustKmh', 'uv', 'precipMm', 'precipProbPct', 'snowCm'];

/** The true weather of the hour that holds an instant. A later event covers an earlier one. */
export function truthAt(events: readonly WeatherEvent[], instant: number) {
  const hour = Math.floor((instant - FETCHED) / HOUR);
  const effects = events.map(({ kind, from, strengths }) =>
    hour - from in strengths ? EFFECTS[kind](strengths[hour - from]) : {},
  );
  return Object.assign({ ...CALM }, ...effects);
}

/** The events as a script for `forecastReply` or `presentOf`. */
export function scriptOf(events: readonly WeatherEvent[]) {
  const column = (field) => (time) =>
    truthAt(events, STAMPED_LATE.includes(field) ? time - 1 : time)[field];
  return Object.fromEntries(Object.keys(CALM).map((field) => [field, column(field)]));
}

/** A forecast that was fetched at `now`. Its current reading is true to the hour under way. */
export function eventfulSnapshot(events: readonly WeatherEvent[], now = FETCHED, zone = 'UTC') {
  const reply = forecastReply(scriptOf(events), { now, zone });
  reply.current = forecastReply(truthAt(events, now), { now, zone }).current;
  reply.minutely_15.precipitation = reply.minutely_15.precipitation.map((mm) => mm / 4);
  return toSnapshot(reply, now);
}

export const anyEvent: fc.Arbitrary<WeatherEvent> = fc.record({
  kind: fc.constantFrom(...Object.keys(EFFECTS)),
  from: fc.integer({ min: -8, max: 28 }),
  strengths: fc.array(fc.integer({ min: 0, max: 20 }), { minLength: 1, maxLength: 10 }),
});

/** `{ events, now, snapshot }`, with `now` in the hour from `FETCHED`. */
export const eventfulDay = fc
  .record({
    events: fc.array(anyEvent, { maxLength: 4 }),
    now: fc.constantFrom(0, 20, 45).map((minutes) => FETCHED + minutes * MINUTE),
    zone: fc.constantFrom('UTC', 'America/Toronto', 'Asia/Tokyo', 'Asia/Kolkata'),
  })
  .map(({ events, now, zone }) =>
    // Kept out of a failure's printout, which the events explain.
    Object.defineProperty({ events, now, zone }, 'snapshot', {
      value: eventfulSnapshot(events, now, zone),
    }),
  );
