import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readSnapshot } from '@/core/open-meteo/snapshot';
import { outlookOf } from '@/core/radar/outlook';
import { forecastSamples } from '@/core/radar/rain';
import { sentenceOf } from '@/core/radar/sentence';
import { MINUTE } from '@/core/time';
import { measuresFor, METRIC } from '@/core/units';

import { forecastReply } from '../support/weather';

const SCAN = Date.parse('2026-06-10T14:40Z');
const between = (from, to, rate) => (minutes) => (minutes >= from && minutes < to ? rate : 0);
const both =
  (...parts) =>
  (minutes) =>
    Math.max(...parts.map((part) => part(minutes)));

function radar(rate, chance = (minutes) => (rate(minutes) >= 0.5 ? 0.9 : 0)) {
  const samples = Array.from({ length: 31 }, (_, step) => {
    const minutes = 5 * (step - 6);
    const mmPerHour = rate(minutes);
    const time = SCAN + minutes * MINUTE;
    return { time, mmPerHour, chance: mmPerHour === null ? null : chance(minutes) };
  });
  return { basis: 'radar', scanTime: SCAN, samples };
}

function sentence(series, { later = 0, forecast = {}, timeFormat = '24h', units = METRIC } = {}) {
  const snapshot = readSnapshot(forecastReply(forecast, { now: SCAN }), SCAN);
  const model = { basis: 'model', scanTime: SCAN, samples: forecastSamples(snapshot) };
  const outlook = outlookOf(series ?? model, SCAN + later * MINUTE);
  const { rainRate } = measuresFor(units);
  return outlook && sentenceOf(outlook, { snapshot, clock: { zone: 'UTC', timeFormat }, rainRate });
}

const words = (...given) => {
  const said = sentence(...given);
  return said && [said.headline, said.detail].filter(Boolean).join(' | ');
};

describe('from radar', () => {
  test.each([
    ['Rain in 15–25 min | Light, for about 40 min', radar(between(20, 60, 1))],
    ['Rain in 5–15 min | Light, for about 40 min', radar(between(20, 60, 1)), { later: 10 }],
    ['Rain within 10 min | Light, for about 40 min', radar(between(20, 60, 1)), { later: 15 }],
    [
      'Snow in 15–25 min | Light, for about 40 min',
      radar(between(20, 60, 1)),
      { forecast: { code: 73 } },
    ],
    ['Heavy rain now | Ending in about 5 min · Up to 20 mm/h', radar(between(0, 5, 20))],
    ['Heavy rain now | Up to 20 mm/h', radar((minutes) => (minutes === 0 ? 20 : null))],
    [
      'Heavy rain in 15–25 min | Up to 30 mm/h · Light rain now',
      radar(both(() => 1, between(20, 35, 30))),
    ],
    [
      'Heavy rain in 15–25 min | Up to 1.18 in/h · Dry for 15 min',
      radar(between(20, 35, 30)),
      { units: { ...METRIC, distanceUnit: 'mi' } },
    ],
    [
      'Heavy rain now | Easing in about 20 min · Lasting until at least 16:40',
      radar((minutes) => (minutes < 20 ? 7.6 : 1)),
    ],
    [
      'Easing, then heavier | Light rain for 20 min · More in about 30 min',
      radar((minutes) => (minutes < 20 ? 1 : minutes < 30 ? 0.4 : 3)),
    ],
    [
      'Light rain for 20 min | More around 15:50',
      radar(both(between(-30, 20, 1), between(70, 90, 1))),
    ],
    [
      'Light rain for 45 min | Then dry',
      radar((minutes) => (minutes === 20 ? 0 : between(-30, 45, 1)(minutes))),
    ],
    [
      'Soon dry until 15:30 | Light rain due 15:30–16:00 · Drizzle now',
      radar(both(between(0, 5, 0.2), between(65, 90, 1))),
    ],
    [
      'Dry until 3:30\u00A0PM | Light rain due 3:30–4:00\u00A0PM',
      radar(between(65, 90, 1)),
      { timeFormat: '12h' },
    ],
    [
      'Dry for 30 min | Light rain possible in about 30 min',
      radar(between(30, 50, 1), between(30, 50, 0.3)),
    ],
    ['Mostly dry | A shower is possible from 15:40', radar(() => 0, between(60, 90, 0.3))],
    ['Mostly dry | A shower is possible after 30 min', radar(between(30, 35, 1))],
    ['Drizzle now | Nothing heavier until 16:40', radar(() => 0.49)],
    [
      'Heavy rain in 25–35 min | Easing, then heavier · Up to 12 mm/h',
      radar((minutes) => (minutes < 20 ? 1 : minutes < 30 ? 0.4 : 12)),
    ],
    [
      'Heavy rain due 15:10–15:30 | First rain in 10–20 min · Up to 12 mm/h',
      radar(both(between(15, 60, 1), between(40, 50, 12))),
    ],
    [
      'Rain possible | Light rain in about 15 min · Dry for 15 min',
      radar(between(15, 50, 1), between(15, 50, 0.3)),
    ],
    [
      'Drizzle now | A shower is possible',
      radar(
        () => 0.3,
        () => 0.3,
      ),
    ],
    [
      'Mostly dry | A shower is possible for 25 min · Then dry',
      radar(() => 0, between(5, 25, 0.3)),
    ],
    [
      'Heavy rain possible later | Up to 12 mm/h around 16:10 · Light rain now',
      radar(both(() => 1, between(90, 100, 12))),
    ],
    ['Dry until at least 16:40', radar(() => 0)],
    ['Dry for at least 40 min', radar((minutes) => (minutes > 40 ? null : 0))],
    [null, radar((minutes) => (minutes > 5 ? null : 0))],
  ])('%s', (expected, series, options?) => {
    expect(words(series, options)).toBe(expected);
  });

  test('the window and the promise are the ones in the words', () => {
    expect(sentence(radar(between(20, 60, 1)), { later: 1 })).toMatchObject({
      headline: 'Rain in 15–25 min',
      arrival: { from: 15, to: 25 },
      dryMinutes: 15,
    });
    expect(sentence(radar(between(65, 90, 1)), { later: 2 })).toMatchObject({
      arrival: { from: 48, to: 78 },
      dryMinutes: 48,
    });
    expect(sentence(radar(between(30, 50, 1), between(30, 50, 0.3))).arrival).toBeNull();
  });

  test('a screen reader hears whole words, and every spell', () => {
    expect(sentence(radar(between(20, 35, 30)))).toMatchObject({
      spoken: 'Heavy rain in 15 to 25 minutes. Up to 30 millimetres per hour. Dry for 15 minutes',
      summary: expect.stringMatching(/^Dry until 14:55, .*heavy rain.* 15:15, then dry until at/),
    });
  });
});

describe("from the place's forecast", () => {
  const shower = (time) => (time === SCAN + 35 * MINUTE ? 0.3 : 0);
  test.each([
    ['Dry for 20 min | Light rain likely in about 20 min', { precipMm: shower }],
    [expect.stringMatching(/^Heavy rain likely now/), { precipMm: 2 }],
    [expect.stringMatching(/^Freezing rain likely now/), { precipMm: 0.5, code: 66, tempC: -3 }],
    ['Drizzle likely now', { precipMm: 0, code: 51 }],
    [null, { precipMm: null }],
  ])('%s', (expected, forecast) => {
    expect(words(undefined, { forecast })).toEqual(expected);
  });
});

test('whatever the rain, the words are short, whole and true to it', () => {
  const spell = fc.record({
    rate: fc.constantFrom(0, 0, 0, 0.2, 1, 3, 20, null),
    chance: fc.constantFrom(0, 0.05, 0.3, 0.9),
    steps: fc.integer({ min: 1, max: 8 }),
  });
  const options = fc.record({
    later: fc.integer({ min: 0, max: 20 }),
    timeFormat: fc.constantFrom('24h', '12h'),
    forecast: fc.record({ code: fc.constantFrom(0, 73, 66) }),
  });
  fc.assert(
    fc.property(fc.array(spell, { minLength: 1, maxLength: 8 }), options, (spells, given) => {
      const steps = spells.flatMap((each) => Array(each.steps).fill(each));
      const at = (minutes) => steps[Math.max(0, minutes / 5)] ?? { rate: 0, chance: 0 };
      const series = radar(
        (minutes) => at(minutes).rate,
        (minutes) => at(minutes).chance,
      );
      const said = sentence(series, given);
      if (!said) return;
      expect(Object.values(said).join()).not.toMatch(/NaN|undefined|false|Infinity|\b0 min/);
      expect(said.headline.length).toBeLessThanOrEqual(32);
      // Words round to five minutes.
      for (let minutes = 0; minutes < given.later + said.dryMinutes - 3; minutes += 5) {
        if (minutes < given.later) continue;
        expect(at(minutes).rate).toBeLessThan(0.5);
        expect(at(minutes).rate).not.toBeNull();
        expect(at(minutes).chance).toBeLessThan(0.3);
      }
    }),
    { seed: 13, numRuns: 300 },
  );
});
