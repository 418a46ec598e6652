import { describe, expect, test } from 'vitest';

import { MINUTE } from '@/core/time';
import { conditionOf } from '@/core/weather/codes';
import { hoursFrom } from '@/core/weather/forecast';

import {
  DRIZZLE,
  DRY,
  forecast,
  ICE,
  radar,
  radarWith,
  RAIN,
  SCAN,
  SNOW,
  STORM,
  weather,
} from './support';

function told(marks, hours, { later = 0, ...options } = {}) {
  const all = weather(marks && radar(marks), forecast(hours, options), { later });
  return {
    words: all.words,
    header: conditionOf(all.conditions.code).label,
    hours: hoursFrom(all.snapshot, SCAN + later * MINUTE, 3),
    dryMinutes: all.outlook?.dryMinutes,
    brackets: all.outlook?.brackets,
  };
}

describe('a place has one "now"', () => {
  test.each([
    ['H', DRY, 'Heavy rain'],
    ['M', DRY, 'Rain'],
    ['l', { ...RAIN, code: 65 }, 'Light rain'],
    ['d', DRY, 'Light drizzle'],
    ['_', RAIN, 'Overcast'],
    ['_', STORM, 'Overcast'],
    ['H', STORM, 'Thunderstorm'],
    ['_', { ...DRY, code: 45 }, 'Fog'],
    ['M', SNOW, 'Heavy snow'],
    ['l', { ...DRY, tempC: -8 }, 'Snow'],
    ['H', ICE, 'Heavy freezing rain'],
    ['?', RAIN, 'Light rain'],
  ])('radar of %s under %j is "%s"', (marks, hour, header) => {
    expect(told(marks, [hour]).header).toBe(header);
  });

  test("without radar, the header follows the sentence's quarter hour", () => {
    expect(told(null, [RAIN], { current: { code: 65 } })).toMatchObject({
      header: 'Light rain',
      words: expect.stringMatching(/^Light rain now/),
    });
    expect(told(null, [DRY], { current: { code: 51 } })).toMatchObject({
      header: 'Overcast',
      words: expect.stringMatching(/^Dry for two hours/),
    });
  });
});

describe('radar against the forecast', () => {
  test.each([
    [SNOW, 'Snow may fall', 'Snow'],
    [DRIZZLE, 'Drizzle may fall', 'Light drizzle'],
    [ICE, 'Freezing rain may fall', 'Freezing rain'],
    [{ ...DRIZZLE, code: 56, tempC: -1 }, 'Freezing drizzle may fall', 'Freezing drizzle'],
  ])('dry radar promises nothing against %j', (hour, headline, header) => {
    const all = told('_', [{ ...hour, precipProbPct: 70 }]);
    expect(all).toMatchObject({
      words: `${headline} | Forecast, but not seen on radar`,
      header,
      dryMinutes: 0,
      brackets: [],
    });
    expect(all.hours[1]).toMatchObject({
      code: hour.code,
      precipProbPct: 70,
      precipMm: hour.precipMm,
    });
  });

  test('it promises up to the hour in which they may begin', () => {
    expect(told('_', [DRY, SNOW])).toMatchObject({
      words: 'Dry for 60 min | Snow may fall from 15:00',
      dryMinutes: 60,
    });
  });

  test.each([
    { ...SNOW, precipProbPct: 69 },
    { ...RAIN, precipProbPct: 100 },
  ])('it wins against %j', (hour) => {
    const all = told('_', [hour]);
    expect(all).toMatchObject({ header: 'Overcast', dryMinutes: 120 });
    expect(all.hours[0]).toMatchObject({ code: 3, precipMm: 0, snowCm: 0 });
  });

  test('a weak echo over very dry air may not reach the ground', () => {
    const desert = { ...DRY, code: 1, tempC: 32, humidityPct: 15 };
    const all = told('l', [desert]);
    expect(all).toMatchObject({
      words: 'Probably dry | Rain on radar may not reach the ground',
      header: 'Mostly clear',
      dryMinutes: 0,
    });
    expect(all.hours[0]).toMatchObject({ code: 1, precipMm: 0 });
    expect(told('lM', [desert]).header).toBe('Light rain');
    expect(told('l', [{ ...desert, humidityPct: 31 }]).header).toBe('Light rain');
  });

  test("an hour's chance leans towards the forecast's as the lead grows", () => {
    const { hours } = told('_', [{ ...RAIN, precipProbPct: 60 }]);
    expect(hours.map(({ precipProbPct }) => precipProbPct)).toEqual([7, 33, 60]);
  });

  test("radar can't promise away a storm that is forecast for over an hour ahead", () => {
    const all = told('_', [DRY, { ...STORM, precipProbPct: 60 }]);
    expect(all.words).toBe('Dry for 60 min | A thunderstorm is possible from 15:00');
    expect(all.hours[1]).toMatchObject({ code: 95, precipProbPct: 33 });
  });

  test.each([
    [
      '_',
      [SNOW, ICE],
      'Snow may fall | Forecast, but not seen on radar · Freezing rain may fall from 15:00',
    ],
    [
      '______~',
      [DRY, STORM],
      'Dry for 30 min | A shower is possible from 14:30 · A thunderstorm is possible from 15:00',
    ],
    [
      'lll_',
      [RAIN, ICE],
      'Light rain for 15 min | Dry for 45 min from 14:15 · Freezing rain may fall from 15:00',
    ],
  ])("a danger that radar doesn't show is told behind a lesser one: %s", (marks, hours, words) => {
    expect(told(marks, hours).words).toBe(words);
  });

  test('without radar, drizzle under a storm cloud promises nothing', () => {
    expect(told(null, [{ ...STORM, precipMm: 0.2, precipProbPct: 20 }])).toMatchObject({
      header: 'Thunderstorm',
      words: 'Drizzle now | A thunderstorm is possible',
    });
  });

  test.each(['___________d_', '___________l_', '___________l?'])(
    "an hour that is wet now doesn't read as dry: %s",
    (marks) => {
      const [hour] = told(marks, [DRY], { later: 56 }).hours;
      expect([conditionOf(hour.code).sky, hour.precipProbPct]).toEqual(['rain', 100]);
    },
  );

  test('a later hour follows the radar only if that sees its end', () => {
    expect(told('____________M', [{ ...RAIN, precipMm: 9 }]).hours).toMatchObject([
      { code: 3, precipMm: 0 },
      { code: 63, precipMm: 4 },
      { code: 61, precipMm: 9, precipProbPct: 90 },
    ]);
    expect(told(`${'_'.repeat(18)}?`, [RAIN]).hours[1]).toMatchObject({ code: 61, precipMm: 1 });
  });

  test('a downpour late in the hour is still a downpour, for whatever reads the hours', () => {
    const { snapshot } = weather(radar('H'), forecast([DRY]), { later: 45 });
    expect(hoursFrom(snapshot, SCAN, 1)).toMatchObject([{ code: 65, precipMm: 30 }]);
    expect(snapshot.current.code).toBe(65);
  });

  test('a few passing drops leave an hour dry', () => {
    expect(told('____dd_', [RAIN]).hours[0]).toMatchObject({ code: 3, precipMm: 0 });
  });
});

describe("an hour's figures by radar", () => {
  test.each([
    ['______ll_', { code: 61, precipMm: 2 / 12, precipProbPct: 81 }],
    ['__ddddd_', { code: 51, precipMm: 1.5 / 12 }],
    ['___llHl_', { code: 65, precipMm: 33 / 12 }],
  ])('are the mean rate, the worst code and the highest chance of %s', (marks, hour) => {
    const precipMm = expect.closeTo(hour.precipMm);
    expect(told(marks, [DRY]).hours[0]).toMatchObject({ ...hour, precipMm });
  });

  test('count lasting rain, however little it adds up to', () => {
    const { snapshot } = weather(radarWith('______xx_', { mmPerHour: 0.5 }), forecast([DRY]));
    expect(hoursFrom(snapshot, SCAN, 1)).toMatchObject([{ code: 61 }]);
  });

  test('scale the depth of snow with the rate', () => {
    expect(told('M', [SNOW]).hours[0].snowCm).toBeCloseTo(2.8);
  });

  test('take no chance from an echo aloft', () => {
    const desert = { ...DRY, tempC: 32, humidityPct: 15, precipProbPct: 0 };
    expect(told('l', [desert]).hours[0].precipProbPct).toBe(0);
  });

  test('replace the forecast from a frame five minutes short of the end, but not ten', () => {
    const rainIn = (frames) => told(`${'_'.repeat(frames)}?`, [RAIN]).hours[0].precipMm;
    expect([rainIn(12), rainIn(11)]).toEqual([0, 1]);
  });

  test('leave the hours alone without radar', () => {
    expect(told(null, [RAIN], { quarters: '_' }).hours[0]).toMatchObject(RAIN);
  });
});

test.each([
  ['_', '_', 30, 'Dry for two hours'],
  ['_', '_', 31, 'Dry for at least 90 min'],
  ['_', '________l_', 30, 'Dry for at least 90 min'],
  ['_', '_________?', 30, 'Dry for at least 90 min'],
  ['llllll_', '_', 10, 'Light rain for 20 min'],
  ['~', '_', 10, 'Dry for now'],
])(
  'the forecast vouches for half an hour past the nowcast at most: %s, %s, %i min on',
  (marks, quarters, later, headline) => {
    expect(told(marks, [DRY], { quarters, later }).words.split(' | ')[0]).toBe(headline);
  },
);
