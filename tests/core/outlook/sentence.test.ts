import { describe, expect, test } from 'vitest';

import { describeStep } from '@/core/outlook/readout';
import { stepsOf } from '@/core/outlook/steps';
import { MINUTE } from '@/core/time';
import { measuresFor, METRIC } from '@/core/units';

import { DRIZZLE, DRY, forecast, ICE, radar, RAIN, SCAN, SNOW, STORM, weather } from './support';

describe('from radar alone', () => {
  test.each([
    ['_', 'Dry for two hours'],
    ['_________?', 'Dry for at least 40 min'],
    ['__?', null],
    ['____________~~~_', 'Dry for 60 min | A shower is possible from 15:00'],
    ['______l_', 'Dry for 30 min | A shower is possible from 14:30'],
    ['_~~~~_', 'Dry for now | A shower is possible until 14:25'],
    ['______pppp_', 'Dry for 30 min | Light rain possible around 14:30'],
    ['_____________lllll_', 'Dry for 50 min | Light rain due 14:50–15:20 · Dry again from 15:30'],
    ['__________________HHH_', 'Dry for 75 min | Heavy rain due 15:15–15:45 · Ending around 15:45'],
    ['______dddd_', 'Dry for 30 min | Drizzle from about 14:30 · Nothing heavier for two hours'],
    ['____llllllll_', 'Light rain in 15–25 min | Dry again from 15:00'],
    ['_llMMl_', 'Rain within 10 min | Dry again from 14:30'],
    ['____HHH________lll_', 'Heavy rain in 15–25 min | Up to 30 mm/h · Dry for 40 min from 14:35'],
    ['___lllllHH_', 'Heavy rain in 30–50 min | Light rain in 10–20 min · Dry again from 14:50'],
    ['llllHHHl', 'Heavy rain in 15–25 min | Light rain now · Up to 30 mm/h'],
    [
      'llllllllllllllllllHHl',
      'Light rain now | Perhaps heavy around 15:30 · No break before 16:00',
    ],
    ['llll_llll_', 'Light rain for 45 min | Dry again from 14:45'],
    ['llll__MM~', 'Light rain for 20 min | More rain around 14:30'],
    ['llll~', 'Light rain for 20 min | A shower may follow'],
    ['lllld', 'Light rain for 20 min | Easing to drizzle around 14:20'],
    ['MMMllllllll_', 'Rain for 55 min | Lighter from 14:15 · Dry again from 14:55'],
    ['lllMMMl_', 'Rain for 35 min | Heavier around 14:15 · Dry again from 14:35'],
    ['HHHllllllll_', 'Heavy rain for 15 min | Lighter from 14:15 · Dry again from 14:55'],
    ['HMMHHl_', 'Heavy rain now | More bursts until 14:25 · Dry again from 14:30'],
    ['H?', 'Heavy rain now | Up to 30 mm/h'],
    ['d', 'Drizzle now | Nothing heavier for two hours'],
    ['dd~', 'Drizzle for 10 min | A shower is possible from 14:10'],
    [
      'd____________lllll_',
      'Drizzle for 5 min | Dry for 45 min from 14:05 · Light rain due 14:50–15:20',
    ],
  ])('%s is "%s"', (marks, words) => {
    expect(weather(radar(marks)).words).toBe(words);
  });

  test('minutes count from now, in the chosen units and clock', () => {
    const units = { ...METRIC, distanceUnit: 'mi' };
    const { words } = weather(radar('______HHH_'), null, { later: 11, units, timeFormat: '12h' });
    expect(words).toBe('Heavy rain in 15–30 min | Up to 1.18 in/h · Dry again from 2:45\u00A0PM');
  });

  test('"now" is the frame nearest to now, not the scan', () => {
    const at = (later) => weather(radar('__lllll_'), null, { later }).outlook;
    expect([at(7).ahead[0].time, at(8).ahead[0].time]).toEqual([
      SCAN + 5 * MINUTE,
      SCAN + 10 * MINUTE,
    ]);
    expect([at(7).headline, at(8).headline]).toEqual([
      'Light rain within 10 min',
      'Light rain for 25 min',
    ]);
  });

  test('dry weather is promised while the chance is under 4% for half an hour, and then 7%', () => {
    const promised = (from, chance) =>
      weather(radar('_', SCAN, (step) => (5 * step < from ? 0 : chance))).outlook.dryMinutes;
    expect([promised(30, 0.039), promised(30, 0.04)]).toEqual([120, 30]);
    expect([promised(35, 0.069), promised(35, 0.07)]).toEqual([120, 35]);
  });

  test('a small chance that stays is not followed by dry weather', () => {
    const { spells } = weather(radar('_', SCAN, (step) => (step < 4 ? 0 : 0.05))).spells;
    expect(spells.map(({ kind }) => kind)).toEqual(['dry', 'possible']);
  });

  test('a window is given from a chance of 55% that it holds the start', () => {
    const told = (firm) =>
      weather(radar('____lllll_', SCAN, (_, chance) => chance && firm)).outlook;
    expect(told(0.54)).toMatchObject({ headline: 'Light rain in about 20 min', arrival: null });
    expect(told(0.55)).toMatchObject({
      headline: 'Light rain in 5–35 min',
      arrival: { from: 5, to: 35 },
    });
  });

  test('the window and the promise are the ones in the words', () => {
    expect(weather(radar('____llll_'), null, { later: 1 }).outlook).toMatchObject({
      headline: 'Light rain in 15–25 min',
      arrival: { from: 15, to: 25 },
      dryMinutes: 15,
    });
    expect(weather(radar('_____________lllll_'), null, { later: 2 }).outlook).toMatchObject({
      detail: expect.stringContaining('14:50–15:20'),
      arrival: { from: 48, to: 78 },
      dryMinutes: 50,
    });
    expect(weather(radar('_~')).outlook.dryMinutes).toBe(0);
  });

  test('a bracket has the figure of the words, at any minute', () => {
    const { outlook } = weather(radar('______pppp_'), null, { later: 1 });
    expect([outlook.headline, ...outlook.brackets.map(({ label }) => label)]).toEqual([
      'Dry for 30 min',
      'Dry 30\u00A0min',
    ]);
  });

  test('a screen reader hears the same facts in whole words, then the spells', () => {
    expect(weather(radar('____lHHl_')).outlook.spoken).toBe(
      'Heavy rain in 15 to 25 minutes. Up to 30 millimetres per hour. Dry again from 14:40. ' +
        'Dry until 14:15, then rain, heavy at times, until 14:40, then dry',
    );
    expect(weather(radar('_')).outlook.spoken).toBe('Dry for two hours');
  });
});

describe('each step has the type of its hour', () => {
  test.each([
    [
      'l',
      [SNOW, RAIN],
      'Moderate snow for 60 min | Turning to light rain around 15:00 · No break before 16:00',
    ],
    [
      'lll__________lll_',
      [{ ...SNOW, precipProbPct: 50 }, RAIN],
      'Moderate snow for 15 min | Dry for 50 min from 14:15',
    ],
    ['l', [RAIN, ICE], 'Freezing rain in 50–70 min | Light rain now · No break before 16:00'],
    [
      'l',
      [RAIN, RAIN, ICE],
      'Light rain for two hours | Turning to freezing rain around 16:00 · No break before 16:00',
    ],
    ['H', [SNOW, ICE], 'Freezing rain in 50–70 min | Heavy snow now · No break before 16:00'],
    ['____HHH_', [STORM, DRY], 'Thunderstorm in 15–25 min | Up to 30 mm/h · Dry again from 14:35'],
    ['ddd_', [STORM, DRY], 'Drizzle for 15 min | Dry again from 14:15'],
    ['d', [{ ...DRIZZLE, tempC: -9 }], 'Freezing drizzle now | No break before 16:00'],
    ['d', [{ ...DRIZZLE, tempC: -9, snowCm: 0.07 }], 'Light snow now | No break before 16:00'],
  ])('%s under %j', (marks, hours, words) => {
    expect(weather(radar(marks), forecast(hours)).words).toBe(words);
  });

  test('so has the readout', () => {
    const snapshot = forecast([{ ...SNOW, precipProbPct: 50 }, RAIN, ICE]);
    const steps = stepsOf(radar('~l?_________~Hd_').samples, snapshot);
    const telling = { isForecast: true, rainRate: measuresFor(METRIC).rainRate, voice: 'text' };
    const read = (step) =>
      Object.values(describeStep(steps[step], telling)).filter(Boolean).slice(1);
    expect([0, 1, 2, 3, 12, 13, 14, 24].map(read)).toEqual([
      ['Dry', '30% chance of snow'],
      ['Moderate snow', '1.0 mm/h', '90% chance of snow'],
      ['No data'],
      ['Dry', '<5% chance of snow'],
      ['Dry', '30% chance of rain'],
      ['Heavy', '30 mm/h', '90% chance of rain'],
      ['Drizzle', '0.3 mm/h'],
      ['Freezing rain may fall'],
    ]);
  });
});

describe('after two dry hours', () => {
  const dry = (count) => Array(count).fill(DRY);
  test.each([
    [[...dry(3), ICE, DRY], 'Then freezing rain from about 17:00'],
    [[...dry(12), SNOW, RAIN, DRY], 'Then snow from about 02:00'],
    [[...dry(18), STORM, DRY], 'Then thunderstorms from about 08:00 tomorrow'],
    [[RAIN, RAIN, RAIN, DRY], 'Then rain from about 16:00'],
    [[RAIN, ...dry(1)], 'Likely to stay dry for 24 hours'],
    [[...dry(5), { ...DRY, precipProbPct: 30 }, DRY], null],
    [[...dry(5), { ...DRY, precipMm: null }, DRY], null],
  ])('the forecast says what comes next (%#)', (hours, detail) => {
    expect(weather(radar('_'), forecast(hours)).outlook).toMatchObject({
      headline: 'Dry for two hours',
      detail,
    });
  });

  test('only a dry forecast makes up the minutes since the scan', () => {
    const headline = (marks, hours) =>
      weather(radar(marks), forecast(hours), { later: 11 }).outlook.headline;
    expect(headline('_', [DRY])).toBe('Dry for two hours');
    expect(headline('_', [DRY, DRY, RAIN])).toBe('Dry for at least 110 min');
    expect(headline(`${'_'.repeat(24)}?`, [DRY])).toBe('Dry for at least 105 min');
  });
});

describe("from the place's forecast", () => {
  test.each([
    ['__l_', [RAIN], 'Light rain in about 30 min | Dry again from 14:45'],
    ['_____MM_', [RAIN], 'Dry for 75 min | Moderate rain from about 15:15 · Ending around 15:45'],
    ['_H_', [RAIN], 'Heavy rain in about 15 min | Up to 30 mm/h · Dry again from 14:30'],
    ['l', [ICE], 'Freezing rain now | No break before 16:00'],
    ['_', [STORM, DRY], 'Dry for now | A thunderstorm is possible until 15:00'],
    ['?', [RAIN], null],
  ])('quarters of %s under %j', (quarters, hours, words) => {
    expect(weather(null, forecast(hours, { quarters })).words).toBe(words);
  });

  test('"now" is the quarter that is under way', () => {
    const at = (later) =>
      weather(null, forecast([RAIN], { quarters: 'l_' }), { later }).outlook.headline;
    expect([at(14), at(15)]).toEqual(['Light rain for 5 min', 'Dry for two hours']);
  });

  test.each([
    ['_', 'l', 'Dry for two hours | Rain is nearby on the map · Likely to stay dry for 24 hours'],
    ['_', '_', 'Dry for two hours | Likely to stay dry for 24 hours'],
    ['l', '_', 'Light rain now | Too local to show on the map · No break before 16:00'],
    ['l', 'M', 'Light rain now | No break before 16:00'],
  ])('quarters of %s under a model map of %s', (quarters, map, words) => {
    expect(weather(null, forecast([DRY], { quarters }), { modelMap: radar(map) }).words).toBe(
      words,
    );
  });
});
