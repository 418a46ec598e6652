import { describe, expect, test } from 'vitest';

import { MINUTE } from '@/core/time';

import { NINE, steps, tile, US } from '../../support/readings';

// Scripts count hours from 09:00. Codes, gusts, UV and amounts are stamped with their hour's end.

const during = (from: number, to: number, value: number, otherwise = 0) =>
  steps(otherwise, [from + 1, value], [to + 1, otherwise]);

describe('a line takes its name, hours and value from one episode', () => {
  test.each([
    [
      'rain that cuts the view, and fog next morning',
      'visibility',
      {
        code: during(11, 12, 63, 3),
        precipMm: during(11, 12, 5),
        humidityPct: 96,
        visibilityM: steps(9000, [11, 900], [12, 9000], [20, 200], [24, 9000]),
      },
      ['caution', 'Fog Thu 05:00–09:00, to 200 m'],
    ],
    [
      'one strong gust, and a storm next morning',
      'wind',
      { gustKmh: steps(40, [11, 63], [12, 40], [22, 110], [26, 40]) },
      ['danger', 'Gale gusts Thu 06:00–10:00, to 110 km/h'],
    ],
    [
      'one hour at +0.3 °C, and a real frost later',
      'temperature',
      { tempC: steps(4, [11, 0.3], [12, 3], [19, -3], [23, 2]) },
      ['caution', 'Frost Thu 04:00–08:00, to −3°'],
    ],
    [
      'a gale that eases, then a worse one',
      'wind',
      { gustKmh: steps(80, [11, 40], [19, 115], [23, 40]) },
      ['danger', 'Gale gusts Thu 03:00–07:00, to 115 km/h'],
    ],
    [
      'an hour of heavy rain with 800 m and 94%',
      'visibility',
      {
        code: during(2, 3, 65, 3),
        precipMm: during(2, 3, 9),
        humidityPct: 94,
        visibilityM: steps(9000, [3, 800], [4, 9000]),
      },
      ['caution', 'Very poor visibility 12:00–13:00, to 800 m'],
    ],
    [
      'snow that hides the view',
      'visibility',
      {
        tempC: -2,
        code: 75,
        precipMm: 2,
        snowCm: 1.4,
        visibilityM: steps(9000, [3, 300], [5, 9000]),
      },
      ['caution', 'Very poor in snow 12:00–14:00, to 300 m'],
    ],
    [
      'a fog code with good visibility',
      'visibility',
      { code: steps(2, [3, 45], [6, 2]) },
      ['caution', 'Fog 12:00–15:00'],
    ],
    [
      'a fog code without visibility',
      'visibility',
      { code: steps(2, [3, 45], [6, 2]), visibilityM: null },
      ['caution', 'Fog 12:00–15:00'],
    ],
    [
      'gusts short of a danger',
      'wind',
      { gustKmh: during(6, 9, 74, 40) },
      ['caution', 'Strong gusts 15:00–18:00, to 74 km/h'],
    ],
    [
      'a gale under way',
      'wind',
      { gustKmh: steps(81, [4, 40]) },
      ['danger', 'Gale gusts until 12:00, to 81 km/h'],
    ],
    [
      'a heat that outlasts the day',
      'feels-like',
      { feelsC: steps(30, [3, 36], [6, 41], [7, 36], [56, 30]) },
      ['danger', 'Dangerous heat 12:00–Fri 17:00, 41° at 15:00'],
    ],
    [
      'a cold with no end in sight',
      'feels-like',
      { feelsC: steps(-9, [11, -22]) },
      ['danger', 'Dangerous cold from 20:00, −22° at 20:00'],
    ],
    ['a high sun', 'uv', { uv: during(3, 6, 9, 1) }, ['caution', 'Very high UV 12:00–15:00, to 9']],
    [
      'an ice storm that turns to rain',
      'precipitation',
      { code: steps(3, [6, 66], [12, 61], [15, 3]), precipMm: during(5, 14, 1.5) },
      ['danger', 'Freezing rain 14:00–20:00, 9.0 mm, then rain'],
    ],
    [
      'heavy snow',
      'precipitation',
      {
        tempC: -4,
        code: during(2, 6, 75, 3),
        precipMm: during(2, 6, 3),
        snowCm: during(2, 6, 2.1),
      },
      ['danger', 'Heavy snow 11:00–15:00, 8.4 cm'],
    ],
    [
      'dry thunder',
      'precipitation',
      { code: during(6, 8, 95, 3) },
      ['danger', 'Thunderstorm 15:00–17:00'],
    ],
    [
      'a shower, and more rain at night',
      'precipitation',
      { code: 61, precipMm: steps(0, [3, 1], [4, 0], [14, 4], [18, 0]) },
      ['notable', 'Rain 11:00–12:00, 1.0 mm'],
    ],
  ])('%s', (_case, id, script, [weight, text]) => {
    expect(tile(id, script).line).toMatchObject({ weight, text });
  });
});

describe('no warning', () => {
  test.each([
    [
      '+0.4 °C',
      'temperature',
      { tempC: steps(4, [11, 0.4], [14, 4]) },
      'Low of 33° at 8\u00A0PM',
      US,
    ],
    [
      'a frost that lasts all day',
      'temperature',
      { tempC: steps(-2, [20, -8]) },
      'Frost holds, −8° Thu 05:00',
    ],
    ['a frost that ends', 'temperature', { tempC: steps(-2, [2, 3]) }, 'Thaw from 11:00'],
    [
      'a frost that deepens first',
      'temperature',
      { tempC: steps(-1, [2, -6], [5, 1]) },
      'Frost to −6°, thaw from 14:00',
    ],
    [
      'a swing of pressure',
      'pressure',
      { pressureHpa: steps(1000, [4, 1006], [12, 994]) },
      'Up 6 hPa, then down 12 hPa by 21:00',
    ],
    ['haze', 'visibility', { visibilityM: steps(9000, [3, 2500]) }, 'Down to 2.5 km by 12:00'],
  ])('for %s', (_case, id, script, text, options?) => {
    expect(tile(id, script, options).line).toMatchObject({ weight: 'usual', text });
  });
});

test.each([
  [225, 315, 'Veering north-west by 15:00'],
  [315, 45, 'Veering north-east by 15:00'],
  [45, 315, 'Backing north-west by 15:00'],
  [225, 270, 'Little change for 24 h'],
])('a wind that turns from %i° to %i°: %s', (from, to, text) => {
  expect(tile('wind', { windDirDeg: steps(from, [6, to]) }).line.text).toBe(text);
});

test('a light wind may wander unremarked', () => {
  const script = { windKmh: 8, gustKmh: 12, windDirDeg: steps(90, [6, 270]) };
  expect(tile('wind', script).line.text).toBe('Little change for 24 h');
});

describe('the Precipitation tile', () => {
  const totals = (script, options?) =>
    tile('precipitation', script, options).totals.map(({ portions }) =>
      portions?.map(({ shown, of }) => [shown.text, of].join(' ').trim()).join(' + '),
    );

  test('adds up the last and the next 24 hours, and no others', () => {
    const precipMm = steps(5, [-23, 0], [-2, 1], [1, 0], [23, 2], [25, 5]);
    expect(totals({ precipMm })).toEqual(['3.0 mm', '4.0 mm']);
  });

  test('shares the hour under way between the two', () => {
    const options = { now: NINE + 15 * MINUTE };
    expect(totals({ precipMm: during(0, 1, 4) }, options)).toEqual(['1.0 mm', '3.0 mm']);
  });

  test('gives snow as its depth, beside any rain', () => {
    const script = {
      tempC: steps(-2, [6, 3]),
      code: steps(73, [7, 61]),
      precipMm: during(-2, 8, 1),
      snowCm: during(-2, 6, 0.7),
    };
    expect(totals(script)).toEqual(['1.4 cm snow', '4.2 cm snow + 2.0 mm rain']);
    expect(totals(script, US)).toEqual(['0.6 in snow', '1.7 in snow + 0.08 in rain']);
  });

  test('gives no total, and promises nothing, where an hour is missing', () => {
    const script = { precipMm: steps(0, [9, null], [10, 0]) };
    expect(totals(script)).toEqual(['0 mm', undefined]);
    expect(tile('precipitation', script).line).toBeNull();
  });

  test('is spoken with both totals', () => {
    expect(tile('precipitation', {}).spoken).toBe(
      'Precipitation: 0 millimetres in the last 24 hours, 0 millimetres in the next 24 hours. None expected for 24 hours.',
    );
  });
});
