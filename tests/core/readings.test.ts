import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readSnapshot } from '@/core/open-meteo/client';
import { allInOrder, shownInOrder } from '@/core/readings/arrangement';
import { READINGS } from '@/core/readings/catalog';
import { momentAt } from '@/core/readings/moment';
import { summarize, verdictOf } from '@/core/readings/summary';
import { timelineAround } from '@/core/readings/timeline';
import { HOUR, MINUTE } from '@/core/time';
import { measuresFor, METRIC } from '@/core/units';
import { STATE_FIELDS } from '@/core/weather/snapshot';

import { anyUnits } from '../support/arbitraries';
import { forecastReply } from '../support/weather';

const NINE = Date.parse('2026-06-10T09:00Z');

function momentOf(script, { units = {}, now = NINE, zone = 'UTC' } = {}) {
  const snapshot = readSnapshot(forecastReply(script, { now, zone }), now);
  return momentAt(snapshot, now, measuresFor({ ...METRIC, ...units }));
}

const reading = (id) => READINGS.find((each) => each.id === id);
const tile = (id, script, options?) => summarize(reading(id), momentOf(script, options), false);

/** A script by the hour of the day, and one by hours from now. */
const daily = (of) => (time) => of(new Date(time).getUTCHours());
const ahead = (of) => (time) => of((time - NINE) / HOUR);

const warmAt16 = daily((hour) => 17 + 4 * Math.cos(((hour - 16) / 12) * Math.PI));
const sunny = {
  uv: daily((hour) => Math.max(0, 6 - 1.2 * Math.abs(hour - 13))),
  isDay: daily((hour) => +(hour > 5 && hour < 21)),
};
const stillNight = { isDay: sunny.isDay, windKmh: 4, code: 0 };
const EVENING = { now: NINE + 9 * HOUR };

test.each([
  [
    'temperature',
    { tempC: ahead((hours) => (hours < -12 ? 15 : 20)) },
    { units: { tempUnit: 'F' } },
    '9° above yesterday',
  ],
  [
    'temperature',
    { tempC: ahead((hours) => (hours < -12 ? 19.6 : 20.4)) },
    {},
    'Same as yesterday',
  ],
  ['temperature', { tempC: ahead((hours) => (hours < -12 ? null : 20)) }, {}, null],
  ['feels-like', { feelsC: 34.5 }, {}, 'Dangerous heat'],
  ['feels-like', { feelsC: 34.4 }, {}, 'Warmer'],
  ['feels-like', { feelsC: -14.5 }, {}, 'Dangerous cold'],
  ['feels-like', { feelsC: 20.4 }, {}, 'The same'],
  ['wind', { windKmh: 0.4 }, {}, 'Calm'],
  ['wind', { windKmh: 28 }, {}, 'Moderate breeze'],
  ['wind', { windKmh: 29 }, {}, 'Fresh breeze'],
  ['wind', { windKmh: 117 }, {}, 'Violent storm'],
  ['wind', { windKmh: 118 }, {}, 'Hurricane force'],
  ['uv', { uv: 2.4 }, {}, 'Low'],
  ['uv', { uv: 10.5 }, {}, 'Extreme'],
  ['humidity', { humidityPct: 84.5 }, {}, 'Very humid'],
  ['dew-point', { dewPointC: 12.5 }, {}, 'A little sticky'],
  ['visibility', { visibilityM: 999 }, {}, 'Very poor'],
  ['visibility', { visibilityM: 9960 }, {}, 'Good'],
  ...[
    [0.04, 'Steady'],
    [-1.5, 'Falling slowly'],
    [1.6, 'Rising'],
    [6, 'Rising quickly'],
    [-6.1, 'Falling very rapidly'],
  ].map(([change, word]) => [
    'pressure',
    { pressureHpa: ahead((hours) => 1000 + (hours * change) / 3) },
    {},
    word,
  ]),
])('%s word, case %#: %o %o is %s', (id, script, options, word) => {
  expect(tile(id, script, options).word).toBe(word);
});

test.each([
  ['High of 21° at 16:00', 'temperature', { tempC: warmAt16 }],
  ['Low of 13° at 04:00', 'temperature', { tempC: warmAt16 }, EVENING],
  [null, 'temperature', { tempC: ahead((hours) => (hours > 0 ? null : 20)) }],
  ['Wind takes off 4°', 'feels-like', { feelsC: 16 }],
  ['Humidity adds 6°', 'feels-like', { tempC: 30, feelsC: 36, dewPointC: 24 }],
  ['Sun adds 2°', 'feels-like', { feelsC: 22, windKmh: 2, dewPointC: 8, uv: 8 }],
  [
    'Dry air takes off 3°',
    'feels-like',
    { feelsC: 17, windKmh: 2, dewPointC: -5, humidityPct: 15 },
  ],
  ['4° below the air', 'feels-like', { feelsC: 16, windKmh: null, dewPointC: null }],
  ['From W, gusts 50', 'wind', {}],
  ['From N', 'wind', { windDirDeg: 359, gustKmh: null }],
  [null, 'wind', { windKmh: 0, gustKmh: 0 }],
  ['Protect 11:00–16:00', 'uv', sunny],
  ['Protect until 16:00', 'uv', sunny, { now: NINE + 3 * HOUR }],
  ['No protection needed', 'uv', sunny, EVENING],
  ['Peak of 6 at 13:00 tomorrow', 'uv', sunny, { now: NINE + 13 * HOUR }],
  ['Sun stays down', 'uv', { uv: 0, isDay: 0 }],
  [null, 'uv', { uv: ahead((hours) => (hours > 0 ? null : 1)) }],
  ['Up to 91% by 14:00', 'humidity', { humidityPct: ahead((hours) => (hours < 5 ? 60 : 91)) }],
  ['Steady for 8 h', 'humidity', {}],
  ['Dew likely by 21:00', 'dew-point', { ...stillNight, tempC: 13 }, EVENING],
  ['Frost likely by 21:00', 'dew-point', { ...stillNight, tempC: -1, dewPointC: -2 }, EVENING],
  ['Steady for 8 h', 'dew-point', { ...stillNight, tempC: 13, code: 61, precipMm: 1 }, EVENING],
  [
    'Fog possible at 12:00',
    'visibility',
    { humidityPct: 98, visibilityM: ahead((hours) => (hours < 3 ? 9000 : 300)) },
  ],
  [
    'Fog clearing by 11:00',
    'visibility',
    { code: 45, visibilityM: ahead((hours) => (hours < 2 ? 200 : 5000)) },
  ],
  [
    'Down to 300 m by 12:00',
    'visibility',
    { code: 75, humidityPct: 98, visibilityM: ahead((hours) => (hours < 3 ? 9000 : 300)) },
  ],
  [
    'Down 0.089 inHg in 3 h',
    'pressure',
    { pressureHpa: ahead((hours) => 1000 - hours) },
    { units: { pressureUnit: 'inHg' } },
  ],
])('the line "%s" on %s', (line, id, script, options?) => {
  expect(tile(id, script, options).line).toBe(line);
});

test('UV 2.6 and 3.4 are the same tile', () => {
  expect(tile('uv', { uv: 2.6 })).toEqual(tile('uv', { uv: 3.4 }));
  expect(tile('uv', { uv: 2.6 })).toMatchObject({ shown: { text: '3' }, word: 'Moderate' });
});

test('wind is spoken in full, and its arrow points downwind', () => {
  expect(tile('wind', {}, { units: { windUnit: 'kn' } })).toMatchObject({
    spoken: 'Wind: 19 knots, Fresh breeze, From west, gusts 27 knots.',
    drawing: { towards: 90 },
  });
});

describe('over extreme and missing values, in all units and odd zones', () => {
  const RANGES = {
    visibilityM: [0, 2e5],
    pressureHpa: [850, 1090],
    windDirDeg: [0, 360],
    isDay: [0, 1],
    code: [0, 99],
  };
  const cycle = (field) => {
    const [min, max] = RANGES[field] ?? (field.endsWith('C') ? [-90, 60] : [0, 400]);
    const value = field in RANGES ? fc.integer({ min, max }) : fc.double({ min, max, noNaN: true });
    return fc
      .array(fc.option(value), { minLength: 1, maxLength: 7 })
      .map((values) => (time) => values[Math.floor(time / HOUR) % values.length]);
  };
  const moments = fc
    .record({
      script: fc.record(Object.fromEntries(STATE_FIELDS.map((field) => [field, cycle(field)]))),
      units: anyUnits,
      zone: fc.constantFrom(
        'Asia/Kathmandu',
        'Pacific/Kiritimati',
        'America/St_Johns',
        'Australia/Lord_Howe',
        'America/Santiago',
      ),
      now: fc.integer({ min: 0, max: 525_600 }).map((minutes) => NINE + minutes * MINUTE),
      offline: fc.constantFrom(0, 90 * MINUTE, 160 * HOUR),
    })
    .map(({ script, offline, ...options }) => {
      const { snapshot, time, measures } = momentOf(script, options);
      return momentAt(snapshot, time + offline, measures);
    });

  test('no tile shows a broken value, and its chart agrees with it', () => {
    fc.assert(
      fc.property(moments, (at) => {
        const present = timelineAround(at).filter(({ isPresent }) => isPresent);
        for (const each of READINGS) {
          const { shown, word, line, spoken, drawing } = summarize(each, at, true);
          const all = JSON.stringify(
            [shown?.text, word, line, spoken, drawing].filter(Boolean),
            (_, value) => (typeof value === 'number' && !Number.isFinite(value) ? 'NaN' : value),
          );
          expect(all).not.toMatch(/NaN|undefined|Infinity|(−|minus )0(\.0+)?[^.\d]/);
          expect(present.map((moment) => verdictOf(each, moment))).toEqual([{ shown, word }]);
          expect(word === 'Unavailable').toBe(shown === null);
        }
      }),
    );
  });

  test('a word follows from the number that is shown', () => {
    fc.assert(
      fc.property(moments, (at) => {
        for (const each of ['wind', 'uv', 'humidity', 'dew-point', 'visibility', 'feels-like'].map(
          reading,
        )) {
          const { shown, word } = verdictOf(each, at);
          if (shown) expect(each.word(shown.metric, at)).toBe(word);
        }
      }),
    );
  });
});

test('an arrangement takes in new readings, forgets gone ones, and always shows something', () => {
  const ids = READINGS.map(({ id }) => id);
  expect(allInOrder({ order: ['gone', 'uv'], hidden: [] }).map(({ id }) => id)).toEqual([
    'uv',
    ...ids.filter((id) => id !== 'uv'),
  ]);
  expect(shownInOrder({ order: [], hidden: ids })).toHaveLength(8);
});
