import fc from 'fast-check';
import { expect, test } from 'vitest';

import { READINGS } from '@/core/readings/catalog';
import { dewPointWord, humidityWord } from '@/core/readings/moisture';
import { periodsOf } from '@/core/readings/periods';
import { storyOf } from '@/core/readings/story';
import { speakTile, summarize } from '@/core/readings/summary';
import { HOUR, MINUTE } from '@/core/time';
import { measuresFor, METRIC } from '@/core/units';

import { anyUnits } from '../../support/arbitraries';
import { NINE, presentOf } from '../../support/readings';

/** Each reading's values in tenths: from mild to a little past its warning, and then the extremes. */
const RANGES = {
  tempC: [
    [-30, 300],
    [-900, 600],
  ],
  feelsC: [
    [-170, 370],
    [-900, 700],
  ],
  humidityPct: [[0, 1000]],
  windKmh: [
    [0, 640],
    [0, 4000],
  ],
  gustKmh: [
    [0, 680],
    [0, 4000],
  ],
  windDirDeg: [[0, 3600]],
  uv: [
    [0, 85],
    [0, 200],
  ],
  visibilityM: [
    [5000, 150_000],
    [0, 2e6],
  ],
  dewPointC: [[-100, 280]],
  pressureHpa: [
    [10_050, 10_190],
    [8500, 10_900],
  ],
};

/** Runs of a few hours each, some of them missing. */
const seriesOf = (value) =>
  fc
    .tuple(
      fc.array(fc.option(value, { freq: 12 }), { minLength: 1, maxLength: 9 }),
      fc.integer({ min: 1, max: 9 }),
    )
    .map(
      ([values, hours]) =>
        (time) =>
          values[Math.floor(time / HOUR / hours) % values.length],
    );

const scripts = fc.record({
  ...Object.fromEntries(
    Object.entries(RANGES).map(([field, ranges]) => [
      field,
      fc.oneof(
        ...ranges.map(([min, max]) =>
          seriesOf(fc.integer({ min, max }).map((tenths) => tenths / 10)),
        ),
      ),
    ]),
  ),
  isDay: seriesOf(fc.constantFrom(0, 1)),
  precipMm: seriesOf(fc.constantFrom(0, 0, 0.1, 2, 30)),
  snowCm: seriesOf(fc.constantFrom(0, 0, 0.07, 1.4)),
  code: seriesOf(fc.constantFrom(0, 3, 45, 63, 75, 95)),
});

const cases = fc
  .record({
    script: scripts,
    units: anyUnits,
    zone: fc.constantFrom(
      'Asia/Kathmandu',
      'Pacific/Kiritimati',
      'America/St_Johns',
      'Australia/Lord_Howe',
      'America/Santiago',
    ),
    now: fc.integer({ min: 0, max: 525_600 }).map((minutes) => NINE + minutes * MINUTE),
    later: fc.constantFrom(0, 40 * MINUTE, 90 * MINUTE, 160 * HOUR),
  })
  .filter(({ script, now }) =>
    [0, 9, 18].every((hours) => script.tempC(now + hours * HOUR) !== null),
  );

function forAnyWeather(check) {
  const property = fc.property(cases, ({ script, ...options }) =>
    check(presentOf(script, options)),
  );
  fc.assert(property, { numRuns: 80 });
}

const tilesOf = (present) => READINGS.map((reading) => summarize(reading, present));

/** All that the tiles say, and what the sheets say of the next 24 hours, today and tomorrow. */
function sentencesOf(present) {
  const [next, , ...days] = periodsOf(present);
  return tilesOf(present).flatMap(({ reading, word, details, line }) => [
    word,
    ...details,
    `${line?.weight ?? ''} ${line?.text ?? ''}`,
    ...[next, ...days.slice(0, 2)].flatMap((period) => {
      const { headline, notes } = storyOf(reading, present, period);
      return [headline.text, ...notes];
    }),
  ]);
}

test('no word changes with the unit', () => {
  const QUANTITY =
    /[−<]?\d+(\.\d+)?(?![\d:])(°| (km\/h|m\/s|mph|kn|hPa|inHg|mmHg|km|mi|mm|cm|in|m|ft)\b)?/g;
  const wordsOf = (present) => sentencesOf(present).map((text) => text?.replace(QUANTITY, '#'));
  forAnyWeather((present) => {
    const measures = measuresFor({ ...METRIC, timeFormat: present.measures.timeFormat });
    expect(wordsOf(present)).toEqual(wordsOf({ ...present, measures }));
  });
});

test('every number in a line has its unit', () => {
  const BARE =
    /(?<![\d:.])\d+(\.\d+)?(?![\d:.°%]|\s(km|m|mph|kn|hPa|inHg|mmHg|mi|mm|cm|in|ft|h|AM|PM)\b)/;
  forAnyWeather((present) => {
    for (const { reading, line } of tilesOf(present)) {
      if (reading.id !== 'uv') expect(line?.text ?? '').not.toMatch(BARE);
    }
  });
});

test('nothing shows a broken value, over extreme and missing ones in odd zones', () => {
  forAnyWeather((present) => {
    const tiles = tilesOf(present);
    const all = JSON.stringify(
      [
        sentencesOf(present),
        tiles.map((tile) => [tile.shown, speakTile(tile), tile.drawing, tile.totals]),
      ],
      (_, value) => (typeof value === 'number' && !Number.isFinite(value) ? 'NaN' : value),
    );
    expect(all).not.toMatch(
      /NaN|undefined|Infinity|(−|minus )0(\.0+)?[^.\d]|(up|down) 0(\.0+)?[ ,]|\b0° (above|below)/i,
    );
    for (const { word, shown } of tiles) expect(word === 'Unavailable').toBe(shown === null);
  });
});

test('humidity and dew point never call the same air both dry and moist', () => {
  for (let humidityPct = 0; humidityPct <= 100; humidityPct += 0.5) {
    for (let dewPointC = -30; dewPointC <= 32; dewPointC += 0.5) {
      const words = `${humidityWord(humidityPct, dewPointC)}, ${dewPointWord(dewPointC, humidityPct)}`;
      const isMoist = /humid|high|damp|sticky|muggy|oppressive|stifling/i.test(words);
      if (isMoist && words.includes('Dry')) expect.fail(`${humidityPct}%, ${dewPointC}°: ${words}`);
    }
  }
});
