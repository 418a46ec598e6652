import { expect, test } from 'vitest';

import { describeStep } from '@/core/outlook/readout';
import { hourSteps } from '@/core/outlook/steps';
import { MINUTE } from '@/core/time';
import { measuresFor, METRIC } from '@/core/units';

import { DRY, forecast, radar, radarWith, RAIN, SCAN, SNOW, STORM, weather } from './support';

const minutes = (time) => (time - SCAN) / MINUTE;
const kinds = (series, snapshot?) =>
  weather(series, snapshot)
    .spells?.spells.map(({ kind, end }) => `${kind} ${minutes(end)}`)
    .join(', ');

test.each([
  ['x', 0.09, 'Dry for two hours'],
  ['x', 0.1, 'Drizzle now'],
  ['x', 0.49, 'Drizzle now'],
  ['x', 0.5, 'Light rain now'],
  ['x?', 0.49, undefined],
  ['x?', 0.5, 'Light rain now'],
  ['______x_', 0.49, 'Dry for two hours'],
  ['______x_', 0.5, 'Dry for 30 min'],
])('%s at %d mm/h is "%s", even without a chance', (marks, mmPerHour, headline) => {
  expect(weather(radarWith(marks, { mmPerHour, chance: 0 })).outlook?.headline).toBe(headline);
});

test.each([
  ['one frame of moderate rain is rain', '______M_', 'dry 25, possible 30, wet 35, dry 120'],
  ['ten known minutes are enough', '___?', 'dry 10'],
])('%s', (_, marks, spells) => {
  expect(kinds(radar(marks))).toBe(spells);
});

test('a weak echo in parched air stays aloft, unless it is joined to stronger rain', () => {
  const parched = forecast([{ ...DRY, tempC: 32, humidityPct: 30 }]);
  expect(kinds(radar('lll___MMll_'), parched)).toMatch(/^aloft 15, .*wet 50, dry 120$/);
});

test.each([
  ['_', [[0, 120, 'Dry 2 h']]],
  ['_________?', [[0, 40, 'Dry 40 min+']]],
  ['____?', []],
  ['____~', [[0, 20, 'Dry 20 min']]],
  ['llll____MM~', [[20, 40, 'Dry 20 min']]],
  ['llll___MM~', []],
  ['llll_', [[20, 120, 'Dry from 14:20']]],
])('the graph of %s brackets the dry spells of 20 minutes or more', (marks, brackets) => {
  const drawn = weather(radar(marks)).outlook.brackets.map(({ start, end, label }) => [
    minutes(start),
    minutes(end),
    label.replaceAll('\u00A0', ' '),
  ]);
  expect(drawn).toEqual(brackets);
});

test.each([
  ['d', 120],
  ['dd~', 10],
  ['dd______~', 40],
  ['l', 0],
  ['lll_', 0],
  ['___?', 10],
])('%s promises nothing heavier than drizzle for %i minutes', (marks, promised) => {
  expect(weather(radar(marks)).outlook.dryMinutes).toBe(promised);
});

test('a window leans to where the chances rise, and spans half an hour at most', () => {
  const arrival = (chanceOf) => weather(radar('________lllll_', SCAN, chanceOf)).outlook.arrival;
  expect(arrival((step) => (step < 5 ? 0 : 0.9))).toEqual({ from: 25, to: 45 });
  expect(arrival((step) => (step < 12 ? 0 : 0.9))).toEqual({ from: 40, to: 60 });
  expect(arrival((step) => (step < 1 ? 0 : step < 8 ? 0.5 : 0.9))).toBeNull();
});

test.each([
  [{ code: 95 }, DRY, 'Thunderstorm'],
  [{ code: 95 }, RAIN, 'Thunderstorm'],
  [{ code: 66 }, DRY, 'Freezing rain'],
  [{ code: 66 }, RAIN, 'Moderate rain'],
  [{ code: 3 }, STORM, 'Thunderstorm'],
  [{ code: 95, time: SCAN - MINUTE }, DRY, 'Moderate rain'],
  [{ code: 95, time: SCAN + 60 * MINUTE }, DRY, 'Moderate rain'],
])('a current reading of %j in an hour of %j makes an echo "%s"', (current, hour, name) => {
  const { headline } = weather(radar('MMMM_'), forecast([hour, DRY], { current })).outlook;
  expect(headline).toBe(`${name} for 20 min`);
});

test.each([
  [0.49, STORM, 'Drizzle'],
  [0.5, STORM, 'Thunderstorm'],
  [1.4, { ...SNOW, precipMm: 2, snowCm: 1.4 }, 'Moderate snow'],
  [1.5, { ...SNOW, precipMm: 2, snowCm: 1.4 }, 'Heavy snow'],
  [1.5, { ...SNOW, code: 85 }, 'Heavy snow'],
])('%d mm/h under %j reads "%s"', (mmPerHour, hour, what) => {
  const [step] = weather(radarWith('x', { mmPerHour }), forecast([hour])).steps;
  const { rainRate } = measuresFor(METRIC);
  expect(describeStep(step, { isForecast: false, rainRate, voice: 'text' })).toMatchObject({
    what,
    chance: null,
  });
});

test("the forecast's own hours run to the same hour tomorrow, with chances as shares", () => {
  const steps = hourSteps(forecast([DRY, SNOW, { ...RAIN, precipProbPct: null }]), SCAN + MINUTE);
  expect(steps.map(({ time }) => minutes(time) / 60)).toEqual([...Array(25).keys()]);
  expect(steps.slice(0, 3)).toMatchObject([
    { strength: null, chance: 0.05 },
    { falls: 'snow', strength: 'Moderate', chance: 0.9, expected: null },
    { falls: 'rain', strength: 'Light', chance: null },
  ]);
});
