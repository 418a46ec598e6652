import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { toSnapshot } from '@/core/open-meteo/snapshot';
import { DAY, HOUR, localTime, MINUTE } from '@/core/time';
import { episodesAhead, episodesOn, totalOf, worstFirst } from '@/core/weather/episodes';

import { eventfulDay, FETCHED as NINE, truthAt } from '../../support/eventful-days';
import { forecastReply } from '../../support/weather';

const STAMPED_LATE = ['gustKmh', 'uv', 'precipMm', 'snowCm'];
const CALM = {
  tempC: 12,
  feelsC: 11,
  gustKmh: 30,
  windKmh: 15,
  uv: 1,
  visibilityM: 18_000,
  humidityPct: 60,
  precipMm: 0,
  snowCm: 0,
  code: 2,
};

/** Takes `[from, to, values]`, in hours of today as people live them: 29 is 05:00 tomorrow. */
function snapshotOf(stretches, now = NINE) {
  const at = (field, hour) =>
    stretches.findLast(([from, to, values]) => hour >= from && hour < to && field in values)?.[2];
  const column = (field) => (time) => {
    const hour = 9 + (time - NINE) / HOUR;
    const [ending, under] = [at(field, hour - 0.01), at(field, hour)];
    const isLate =
      field === 'code' ? ending?.code > 48 || under?.code > 48 : STAMPED_LATE.includes(field);
    return ((isLate ? ending : under) ?? CALM)[field];
  };
  const script = Object.fromEntries(Object.keys(CALM).map((field) => [field, column(field)]));
  return toSnapshot(forecastReply(script, { now }), now);
}

const clock = (time) => localTime(time, 'UTC');
const told = ({ name, start, end, worst }) =>
  `${name} ${clock(start)}–${clock(end)} ${worst.value} at ${clock(worst.time)}`;
const ahead = (stretches, now = NINE) => episodesAhead(snapshotOf(stretches, now), now);
const warnings = (...stretches) =>
  ahead(stretches)
    .filter(({ level }) => level !== 'plain')
    .map(told);

const murk = (visibilityM) => ({ visibilityM, humidityPct: 94 });

describe('each episode has its own hours and its own worst', () => {
  test('rain that cuts the view in the evening is not the start of the morning fog', () => {
    expect(
      warnings([19, 20, { code: 63, precipMm: 4 }], [20, 21, murk(900)], [29, 33, murk(200)]),
    ).toEqual(['Very poor visibility 20:00–21:00 900 at 20:00', 'Fog 05:00–09:00 200 at 05:00']);
  });

  test('one gust in the evening is not the start of the morning storm', () => {
    expect(
      warnings([19, 20, { gustKmh: 63 }], [30, 33, { gustKmh: 90 }], [31, 32, { gustKmh: 110 }]),
    ).toEqual(['Strong gusts 19:00–20:00 63 at 19:00', 'Gale gusts 06:00–09:00 110 at 07:00']);
  });

  test('an hour just above zero is no frost', () => {
    expect(warnings([22, 23, { tempC: 0.3 }], [28, 31, { tempC: -3 }])).toEqual([
      'Frost 04:00–07:00 -3 at 04:00',
    ]);
  });

  test('a gale that eases and a worse one are two, and the worse comes first', () => {
    const gales = ahead([
      [8, 19, { gustKmh: 80 }],
      [26, 30, { gustKmh: 115 }],
    ]);
    expect(worstFirst(gales).map(told)).toEqual([
      'Gale gusts 02:00–06:00 115 at 02:00',
      'Gale gusts 08:00–19:00 80 at 09:00',
    ]);
  });

  test('a downpour that cuts the view is no fog', () => {
    expect(warnings([14, 15, { code: 65, precipMm: 9 }], [15, 16, murk(800)])).toEqual([
      'Heavy rain 14:00–15:00 9 at 14:00',
      'Very poor visibility 15:00–16:00 800 at 15:00',
    ]);
  });

  test('snow that cuts the view from its first hour is no fog', () => {
    expect(warnings([14, 16, { ...murk(600), code: 73, precipMm: 1, snowCm: 0.7 }])).toEqual([
      'Very poor visibility 14:00–16:00 600 at 14:00',
    ]);
  });

  test.each([18_000, null])('a fog code is fog, with a visibility of %s', (visibilityM) => {
    expect(warnings([20, 23, { code: 45, visibilityM }])).toEqual([
      'Fog 20:00–23:00 null at 20:00',
    ]);
  });

  test('dust is no fog, and drizzle does not rule fog out', () => {
    expect(
      warnings([12, 13, { visibilityM: 500 }], [20, 22, { ...murk(300), code: 51, precipMm: 0.1 }]),
    ).toEqual(['Very poor visibility 12:00–13:00 500 at 12:00', 'Fog 20:00–22:00 300 at 20:00']);
  });
});

test.each([
  ['gale', { gustKmh: 75 }, { gustKmh: 74.9 }],
  ['gale', { gustKmh: null, windKmh: 75 }, { gustKmh: null, windKmh: 74.9 }],
  ['freezingRain', { code: 56, precipMm: 0.1 }, { code: 51, precipMm: 0.1 }],
  ['gusts', { gustKmh: 62 }, { gustKmh: 61.9 }],
  ['gusts', { gustKmh: 74.9 }, { gustKmh: 75 }],
  ['frost', { tempC: 0 }, { tempC: 0.1 }],
  ['heat', { feelsC: 35 }, { feelsC: 34.9 }],
  ['cold', { feelsC: -15 }, { feelsC: -14.9 }],
  ['uv', { uv: 7.5 }, { uv: 7.4 }],
  ['fog', murk(999), murk(1000)],
  ['fog', { visibilityM: 500, humidityPct: 90 }, { visibilityM: 500, humidityPct: 89 }],
  ['heavyRain', { code: 65, precipMm: 7.6 }, { code: 65, precipMm: 7.5 }],
  ['heavyRain', { code: 95, precipMm: 9 }, { code: 75, precipMm: 9, snowCm: 6.3 }],
  ['heavySnow', { code: 75, precipMm: 1.4, snowCm: 1 }, { code: 75, precipMm: 1.3, snowCm: 0.9 }],
  ['rain', { code: 51, precipMm: 0.5 }, { code: 61, precipMm: 0.4 }],
  ['rain', { code: 95, precipMm: 0.5 }, { code: 95, precipMm: 0.4 }],
])('%s begins at %j, and not at %j', (kind, past, short) => {
  const has = (values) => ahead([[14, 16, values]]).some((episode) => episode.kind === kind);
  expect([has(past), has(short)]).toEqual([true, false]);
});

test.each([
  ['gale', { gustKmh: 90 }, 2],
  ['frost', { tempC: -2 }, 2],
  ['rain', { code: 61, precipMm: 1 }, 1],
])('%s outlasts a lull of exactly its own length', (kind, values, lull) => {
  const count = (gap) =>
    ahead([
      [12, 14, values],
      [14 + gap, 20, values],
    ]).filter((each) => each.kind === kind).length;
  expect([count(lull), count(lull + 1)]).toEqual([1, 2]);
});

test('the worst is of what is still to come, and a late storm is followed to its peak', () => {
  expect(
    warnings(
      [5, 12, { gustKmh: 80 }],
      [6, 7, { gustKmh: 120 }],
      [32, 38, { gustKmh: 76 }],
      [36, 37, { gustKmh: 99 }],
    ),
  ).toEqual(['Gale gusts 05:00–12:00 80 at 09:00', 'Gale gusts 08:00–14:00 99 at 12:00']);
  expect(warnings([33, 36, { gustKmh: 90 }])).toEqual([]);
});

test('a frost that holds is plain, and has no end while the forecast has none', () => {
  expect(ahead([[-99, 999, { tempC: -4 }]])).toMatchObject([
    { kind: 'frost', level: 'plain', isOpenEnded: true },
  ]);
  expect(ahead([[20, 30, { tempC: -4 }]])).toMatchObject([
    { level: 'caution', isOpenEnded: false },
  ]);
});

test("a frost that ended this morning is no longer today's, and yesterday keeps its own", () => {
  const snapshot = snapshotOf([
    [-20, -17, { tempC: -2 }],
    [3, 7, { tempC: -2 }],
  ]);
  const on = (date) => episodesOn(snapshot, date, NINE).map(({ kind }) => kind);
  expect([on('2026-06-09'), on('2026-06-10')]).toEqual([['frost'], []]);
});

test('the current reading counts, from its own time', () => {
  const now = NINE + 35 * MINUTE;
  const reply = forecastReply({}, { now });
  Object.assign(reply.current, { wind_gusts_10m: 88, weather_code: 95 });
  expect(episodesAhead(toSnapshot(reply, now), now).map(told)).toEqual([
    'Thunderstorm 09:30–10:00 95 at 09:30',
    'Gale gusts 09:30–10:00 88 at 09:30',
  ]);
});

test('ice is named by its strength, totalled, and comes before a gale', () => {
  const icing = (precipMm) =>
    worstFirst(
      ahead([
        [10, 12, { gustKmh: 99 }],
        [14, 20, { code: 51, tempC: -9, precipMm }],
      ]),
    )[0];
  expect([icing(0.2), icing(1.5)].map((ice) => [ice.name, totalOf(ice)])).toEqual([
    ['Freezing drizzle', 1.2],
    ['Freezing rain', 9],
  ]);
});

/** Written out again from the definitions, on the weather that the day was made from. */
const DANGERS = {
  freezingRain: (hour) => hour.code === 66 || ([61, 65].includes(hour.code) && hour.tempC < 0),
  thunder: (hour) => hour.code === 95,
  gale: (hour) => hour.gustKmh >= 75,
  heavySnow: (hour) => hour.snowCm >= 1,
  heavyRain: (hour) => hour.precipMm >= 7.6 && hour.snowCm === 0,
  heat: (hour) => hour.feelsC >= 35,
  cold: (hour) => hour.feelsC <= -15,
};

test('on days with several events, the dangers are exactly the dangerous hours', () => {
  fc.assert(
    fc.property(eventfulDay, ({ events, now, snapshot }) => {
      const episodes = episodesAhead(snapshot, now);
      for (const [kind, isDangerous] of Object.entries(DANGERS)) {
        const own = episodes.filter((episode) => episode.kind === kind);
        for (let time = now; time < now + DAY; time += HOUR) {
          const isListed = own.some(({ hours }) =>
            hours.some((hour) => hour.time <= time && time < hour.end),
          );
          expect(isListed, `${kind} at ${clock(time)}`).toBe(isDangerous(truthAt(events, time)));
        }
      }
    }),
    { numRuns: 100 },
  );
});

test("an episode's worst is one of its own hours, and episodes of a kind never touch", () => {
  const FIELDS = {
    gale: 'gustKmh',
    gusts: 'gustKmh',
    heat: 'feelsC',
    cold: 'feelsC',
    frost: 'tempC',
    fog: 'visibilityM',
  };
  fc.assert(
    fc.property(eventfulDay, ({ events, now, snapshot }) => {
      const episodes = episodesAhead(snapshot, now);
      for (const [index, { kind, start, end, worst }] of episodes.entries()) {
        expect(worst.time >= start && worst.end <= end && worst.end > now).toBe(true);
        if (FIELDS[kind])
          expect(worst.value).toBeCloseTo(truthAt(events, worst.time)[FIELDS[kind]]);
        const next = episodes.slice(index + 1).find((other) => other.kind === kind);
        expect(next?.start ?? Infinity).toBeGreaterThan(end + HOUR);
      }
    }),
    { numRuns: 100 },
  );
});

test.each([
  [{ uv_index: 9 }, {}, 'uv'],
  [{ uv_index: 1 }, { uv: 9 }, 'uv'],
  [{ wind_gusts_10m: 20 }, { gustKmh: 80 }, 'gale'],
  [{ weather_code: 45 }, {}, 'fog'],
  [{ apparent_temperature: 36 }, {}, 'heat'],
  [{ weather_code: 3 }, { code: 95 }, 'thunder'],
])('a current reading of %j in an hour of %j still warns of %s', (current, script, kind) => {
  const now = NINE + 35 * MINUTE;
  const reply = forecastReply(script, { now });
  Object.assign(reply.current, current);
  const [episode] = episodesAhead(toSnapshot(reply, now), now);
  expect([episode.kind, episode.hours[0].time <= now]).toEqual([kind, true]);
});

test('a frost that begins is a caution, and an episode is its worst at its coldest', () => {
  expect(warnings([9, 14, { tempC: -1 }], [11, 12, { tempC: -4 }])).toEqual([
    'Frost 09:00–14:00 -4 at 11:00',
  ]);
});

test('an episode that runs into missing hours has no end', () => {
  const [gale] = ahead([
    [14, 20, { gustKmh: 90 }],
    [20, 999, { tempC: null }],
  ]);
  expect(gale.isOpenEnded).toBe(true);
});
