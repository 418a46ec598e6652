import { expect, test } from 'vitest';

import {
  caveatOf,
  describeMotion,
  describeSample,
  drySpellLabel,
  frameAge,
  relativeTime,
  sourceLabel,
} from '@/core/radar/labels';
import { MINUTE } from '@/core/time';
import { measuresFor, METRIC } from '@/core/units';

import { SOURCE } from '../support/radar-replies';

const { wind, rainRate } = measuresFor(METRIC);
const MODEL = { ...SOURCE, kind: 'model', stepMinutes: 15 };

test.each([
  [0, 'now'],
  [25, 'in 25 min'],
  [120, 'in 2 h'],
  [-65, '1 h 5 min ago'],
])('%d minutes from now is "%s"', (minutes, words) => {
  expect(relativeTime(minutes * MINUTE, 0)).toBe(words);
});

test.each([
  [SOURCE, 25, 'Radar scan 25 min ago', null],
  [SOURCE, 26, 'Radar scan 26 min ago · out of date', 'Out of date'],
  [{ ...SOURCE, kind: 'demo' }, 0, 'Demo scan just now', 'Demo'],
  [MODEL, 45, 'Model estimate', 'Model'],
  [MODEL, 46, 'Model estimate · out of date', 'Out of date'],
])('a source is named with its age (%#)', (source, age, label, caveat) => {
  expect([sourceLabel, caveatOf].map((say) => say(source, 0, age * MINUTE))).toEqual([
    label,
    caveat,
  ]);
});

test.each([
  [22, 35, 'Moving north at 35 km/h'],
  [23, 35, 'Moving north-east at 35 km/h'],
  [359, 5, 'Moving north at 5 km/h'],
  [-90, 80, 'Moving west at 80 km/h'],
  [90, 4, 'Barely moving'],
])('toward %d° at %d km/h is "%s"', (toward, kmh, words) => {
  expect(describeMotion({ toward, kmh }, wind, 'text')).toBe(words);
});

test.each([
  [{ mmPerHour: null, chance: null }, true, 'No radar here', null],
  [{ mmPerHour: 0.09, chance: 0 }, false, 'Dry', null],
  [{ mmPerHour: 7.6, chance: 1 }, false, '7.6 mm/h', 'Heavy'],
  [{ mmPerHour: 0, chance: 0.02 }, true, 'Dry', '<5% chance of rain'],
  [{ mmPerHour: 1, chance: 0.63 }, true, '1.0 mm/h', '65% chance of rain'],
  [{ mmPerHour: 30, chance: 1 }, true, '30 mm/h', '95% chance of rain'],
  [{ mmPerHour: 3, chance: null }, true, '3.0 mm/h', 'Moderate'],
])('the readout of %o', (sample, isForecast, rate, odds) => {
  const telling = { source: SOURCE, rainRate, voice: 'text' };
  expect(describeSample(sample, isForecast, telling)).toEqual({ rate, odds });
});

test("a model's frame is the present for its whole quarter, and a scan only at its minute", () => {
  const ages = [
    frameAge(0, MODEL, 14 * MINUTE),
    frameAge(0, MODEL, 15 * MINUTE),
    frameAge(0, SOURCE, MINUTE),
  ];
  expect(ages).toEqual(['now', '15 min ago', '1 min ago']);
});

test('a dry spell is never rounded up', () => {
  const label = (minutes, open) =>
    drySpellLabel({ start: 0, end: minutes * MINUTE, open }).replace(/\s/g, ' ');
  expect([label(39, false), label(118, true)]).toEqual(['Dry 35 min', 'Dry 1 h 55 min+']);
});
