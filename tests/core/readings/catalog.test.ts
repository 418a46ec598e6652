import { describe, expect, test } from 'vitest';

import { READINGS } from '@/core/readings/catalog';
import { allInOrder, shownInOrder } from '@/core/readings/tile-order';
import { HOUR, MINUTE } from '@/core/time';

import { ahead, daily, NINE, steps, tile, US } from '../../support/readings';

const warmAt16 = daily((hour) => 17 + 4 * Math.cos(((hour - 16) / 12) * Math.PI));
const sunOf = (peak) => daily((hour) => Math.max(0, peak * (1 - 0.2 * Math.abs(hour - 13))));
const sunny = { uv: sunOf(6), isDay: daily((hour) => +(hour > 5 && hour < 21)) };
const stillNight = { isDay: sunny.isDay, windKmh: 4, code: 0 };
const tide = (hours) =>
  1.3 * Math.cos((hours / 6) * Math.PI) + 0.6 * Math.sin((hours / 12) * Math.PI);

const EVENING = { now: NINE + 9 * HOUR };

describe('the word', () => {
  test.each([
    ['9° above yesterday', 'temperature', { tempC: steps(15, [-12, 20]) }, US],
    ['Same as yesterday', 'temperature', { tempC: steps(20.4, [-12, 20.6]) }],
    [null, 'temperature', { tempC: steps(null, [-12, 20]) }],
    ['Dangerous heat', 'feels-like', { feelsC: 35 }],
    ['Dangerous heat', 'feels-like', { feelsC: 35 }, US],
    ['Warmer', 'feels-like', { feelsC: 34.9 }],
    ['Dangerous cold', 'feels-like', { feelsC: -15 }],
    ['About the same', 'feels-like', { feelsC: 20.9 }],
    ['Calm', 'wind', { windKmh: 0.4 }],
    ['Gentle breeze', 'wind', { windKmh: 12.4 }],
    ['Moderate breeze', 'wind', { windKmh: 28.6 }],
    ['Fresh breeze', 'wind', { windKmh: 28.7 }],
    ['Strong breeze', 'wind', { windKmh: 49.3 }, { units: { windUnit: 'kn' } }],
    ['Violent storm', 'wind', { windKmh: 117 }],
    ['Hurricane force', 'wind', { windKmh: 118 }],
    ['Low', 'uv', { uv: 2.4 }],
    ['Extreme', 'uv', { uv: 10.5 }],
    ['Very poor', 'visibility', { visibilityM: 999 }],
    ['Good', 'visibility', { visibilityM: 9960 }],
    ['Good', 'visibility', { visibilityM: 9960 }, US],
  ])('is %s on %s for %o', (word, id, script, options?) => {
    expect(tile(id, script, options).word).toBe(word);
  });

  test.each([
    [-0.1, 'Steady'],
    [-1.5, 'Falling slowly'],
    [1.6, 'Rising'],
    [6, 'Rising quickly'],
    [-6.1, 'Falling very rapidly'],
  ])('for %d hPa in three hours is %s', (change, word) => {
    const pressureHpa = ahead((hours) => 1000 + (Math.min(6, Math.max(-6, hours)) * change) / 3);
    expect(tile('pressure', { pressureHpa }).word).toBe(word);
  });

  test.each([
    [71, -2.7, 'High', 'Crisp'],
    [98, 1, 'Damp', 'Raw'],
    [95, 9, 'Damp', 'Cool'],
    [20, -4, 'Dry', 'Dry'],
    [25, 18, 'Low', 'Muggy'],
    [50, 23, 'Humid', 'Oppressive'],
    [84.5, 12.5, 'Very humid', 'A little sticky'],
  ])('for %d percent at a dew point of %d is %s beside %s', (humidityPct, dewPointC, ...words) => {
    const script = { humidityPct, dewPointC };
    expect([tile('humidity', script).word, tile('dew-point', script).word]).toEqual(words);
  });

  test.each(['Asia/Kolkata', 'Asia/Kathmandu', 'UTC'])(
    'after two identical days in %s is the same as yesterday, however old the reading',
    (zone) => {
      const tempC = daily((hour) => 25 + 12 * Math.cos(((hour - 9) / 12) * Math.PI));
      for (let hours = 0; hours < 24; hours += 1.25) {
        const options = { zone, now: NINE + hours * HOUR, later: 55 * MINUTE };
        expect(tile('temperature', { tempC }, options).word).toBe('Same as yesterday');
      }
    },
  );
});

describe('the line', () => {
  test.each([
    ['Sharp drop to 9° by 15:00', 'temperature', { tempC: steps(22, [6, 9]) }],
    [
      '9° colder this time tomorrow',
      'temperature',
      { tempC: ahead((hours) => 20 - (9 * Math.max(0, Math.min(24, hours))) / 24) },
    ],
    ['High of 21° at 16:00', 'temperature', { tempC: warmAt16 }],
    ['Low of 13° at 04:00', 'temperature', { tempC: warmAt16 }, EVENING],
    // A desert's swing is sharp every day.
    ['High of 38° at 16:00', 'temperature', { tempC: (time) => 26 + 3 * (warmAt16(time) - 17) }],
    [undefined, 'temperature', { tempC: steps(20, [1, null]) }],
    ['Wind takes off 4°', 'feels-like', { feelsC: 16 }],
    ['Humidity adds 4°', 'feels-like', { tempC: 30, feelsC: 34, dewPointC: 24 }],
    ['Sun adds 2°', 'feels-like', { feelsC: 22, windKmh: 2, dewPointC: 8, uv: 8 }],
    [
      'Dry air takes off 3°',
      'feels-like',
      { feelsC: 17, windKmh: 2, dewPointC: -5, humidityPct: 15 },
    ],
    ['Strong breeze at 15:00', 'wind', { windKmh: steps(10, [6, 42]) }],
    ['Easing by 13:00', 'wind', { windKmh: steps(36, [4, 15]) }],
    ['Little change for 24 h', 'wind', { gustKmh: 61 }],
    ['Protect 10:00–15:00', 'uv', sunny],
    ['Protect until 15:00', 'uv', sunny, { now: NINE + 3 * HOUR }],
    ['Protect until 15:00', 'uv', { uv: steps(4, [2, 1], [6, 4], [7, 0]) }],
    ['Protect Thu 10:00–15:00', 'uv', sunny, EVENING],
    ['No protection needed', 'uv', { uv: sunOf(2) }],
    ['Sun stays down', 'uv', { uv: 0, isDay: 0 }],
    [undefined, 'uv', { uv: steps(1, [1, null]) }],
    ['Up to 91% by 14:00', 'humidity', { humidityPct: steps(60, [5, 91]) }],
    ['Dew likely by 21:00', 'dew-point', { ...stillNight, tempC: 13 }, EVENING],
    ['Ice on cars by 21:00', 'dew-point', { ...stillNight, tempC: -1, dewPointC: -2 }, EVENING],
    [
      'Little change for 24 h',
      'dew-point',
      { ...stillNight, tempC: 13, code: 61, precipMm: 1 },
      EVENING,
    ],
    ['Turning muggy by 13:00', 'dew-point', { dewPointC: steps(12, [4, 19]) }],
    [
      'Down to 5.0 km by 11:00',
      'visibility',
      { visibilityM: steps(12_000, [2, 5000], [5, 40_000]) },
    ],
    ['Down 9 hPa by Thu 05:00', 'pressure', { pressureHpa: steps(1007, [20, 998]) }],
    ['Down 0.27 inHg by Thu 5\u00A0AM', 'pressure', { pressureHpa: steps(1007, [20, 998]) }, US],
  ])('says "%s" on %s, without a warning', (text, id, script, options?) => {
    const { line } = tile(id, script, options);
    expect(line?.text).toBe(text);
    expect(line?.weight).not.toBeOneOf(['caution', 'danger']);
  });
});

test('the daily tide is steady at every hour, and hides no real fall', () => {
  for (let hours = 0; hours < 24; hours++) {
    const options = { now: NINE + hours * HOUR };
    const calm = tile('pressure', { pressureHpa: ahead((at) => 1010 + tide(at)) }, options);
    expect([calm.word, calm.line.weight]).toEqual(['Steady', 'quiet']);

    const fall = (at) => Math.min(14, Math.max(0, at - hours));
    const pressureHpa = ahead((at) => 1010 + tide(at) - fall(at));
    expect(tile('pressure', { pressureHpa }, options).line.text).toMatch(/[Dd]own 1\d hPa by/);
  }
});

test('UV 2.6 and 3.4 look the same', () => {
  const [low, high] = [2.6, 3.4].map((uv) => tile('uv', { uv }));
  expect(low).toMatchObject({ shown: { text: '3' }, word: 'Moderate' });
  expect([low.shown, low.word, low.drawing]).toEqual([high.shown, high.word, high.drawing]);
});

test('wind is spoken in full, and its arrow points downwind', () => {
  expect(tile('wind', {}, { units: { windUnit: 'kn' } })).toMatchObject({
    spoken:
      'Wind: 19 knots, Fresh breeze, force 5 from west, gusts 27 knots. Little change for 24 hours.',
    drawing: { towards: 90, notes: ['Force 5 from W', 'Gusts 27 kn'] },
  });
  expect(tile('wind', { windDirDeg: 359, gustKmh: null }).details).toEqual(['force 5 from N']);
  expect(tile('wind', { windKmh: 0, gustKmh: 0 }).drawing).toMatchObject({ towards: null });
});

test('a caution is spoken first', () => {
  expect(tile('temperature', { tempC: steps(4, [18, -3], [22, 2]) }).spoken).toBe(
    'Temperature caution: Frost from 03:00 tomorrow to 07:00, to minus 3 degrees. Now 4 degrees, Same as yesterday.',
  );
});

test('an arrangement takes in new readings, forgets gone ones, and always shows something', () => {
  const ids = READINGS.map(({ id }) => id);
  expect(allInOrder({ order: ['gone', 'uv'], hidden: [] }).map(({ id }) => id)).toEqual([
    'uv',
    ...ids.filter((id) => id !== 'uv'),
  ]);
  expect(shownInOrder({ order: [], hidden: ids.slice(1) })).toEqual([READINGS[0]]);
  expect(shownInOrder({ order: [], hidden: ids })).toHaveLength(9);
});
