import fc from 'fast-check';
import { expect, test } from 'vitest';

import { READINGS } from '@/core/readings/catalog';
import { chartDays, describeDay } from '@/core/readings/days';
import { dewPointWord, humidityWord } from '@/core/readings/moisture';
import { speakTile, summarize } from '@/core/readings/summary';
import { HOUR, MINUTE } from '@/core/time';
import { amount, measuresFor, METRIC } from '@/core/units';

import { anyUnits } from '../support/arbitraries';
import { NINE, presentOf } from '../support/readings';

/** Each reading's values in tenths: from mild to a little past its hazard, and then the extremes. */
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

/** Spells of a few hours each, some of them missing. */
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
  fc.assert(property, { numRuns: 120 });
}

/** All that the tiles say, and what the sheets say of today and tomorrow. */
function sentencesOf(present) {
  const days = chartDays(present).slice(1, 3);
  return summarize(READINGS, present).flatMap(({ reading, word, details, line }) => [
    word,
    ...details,
    `${line?.weight ?? ''} ${line?.text ?? ''}`,
    ...days.map((day) => describeDay(reading, present, day).text),
  ]);
}

test('no word changes with the unit', () => {
  const QUANTITY = /−?\d+(\.\d+)?(?![\d:])(°| (km\/h|m\/s|mph|kn|hPa|inHg|mmHg|km|mi|m|ft)\b)?/g;
  const wordsOf = (present) => sentencesOf(present).map((text) => text?.replace(QUANTITY, '#'));
  forAnyWeather((present) => {
    const measures = measuresFor({ ...METRIC, timeFormat: present.measures.timeFormat });
    expect(wordsOf(present)).toEqual(wordsOf({ ...present, measures }));
  });
});

/** Stated apart from the product: when a value is a hazard, and how its tile names that. */
const HAZARDS = {
  temperature: [['tempC'], (celsius) => celsius < 0.5, /frost/i],
  'feels-like': [['feelsC'], (celsius) => celsius >= 34.5 || celsius <= -14.5, /heat|cold/i],
  wind: [['windKmh', 'gustKmh'], (kmh) => kmh >= 17.15 * 3.6, /gusts/i],
  uv: [['uv'], (uv) => uv >= 7.5, /^Protect .*peak/],
  visibility: [['visibilityM'], (metres) => metres < 3950, /fog|poor/i],
};

function comingValues({ snapshot: { hourly }, time: now, values }, field) {
  // A gust belongs to the whole of its hour.
  const from = field === 'gustKmh' ? now - HOUR : now;
  const hours = hourly[field].filter(
    (_, row) => hourly.time[row] > from && hourly.time[row] <= now + 24 * HOUR,
  );
  return [values[field], ...hours].filter((value) => value !== null);
}

test('no tile leaves out a hazard of the next 24 hours, or invents one', () => {
  const seen = new Set();
  forAnyWeather((present) => {
    for (const summary of summarize(READINGS, present)) {
      const { reading, line } = summary;
      if (!(reading.id in HAZARDS)) continue;
      const [fields, isHazard, name] = HAZARDS[reading.id];
      const comes = fields.some((field) => comingValues(present, field).some(isHazard));
      seen.add(`${reading.id} ${comes}`);
      expect(line?.weight === 'hazard', `${reading.id}: ${line?.text}`).toBe(comes);
      expect(speakTile(summary).startsWith(`${reading.title} warning`)).toBe(comes);
      if (comes) expect(line.text).toMatch(name);
    }
  });
  expect(seen.size).toBe(2 * Object.keys(HAZARDS).length);
});

test('frost and gusts that are still to come are given at their worst', () => {
  forAnyWeather((present) => {
    const [temperature, , wind] = summarize(READINGS, present);
    if (temperature.line?.text.startsWith('Frost from')) {
      const low = Math.min(...comingValues(present, 'tempC'));
      expect(temperature.line.text).toContain(
        `to ${amount(low, present.measures.temperature).text}`,
      );
    }
    if (wind.line?.text.startsWith('Gusts from')) {
      const peak = Math.max(
        ...['windKmh', 'gustKmh'].flatMap((field) => comingValues(present, field)),
      );
      expect(wind.line.text).toContain(`to ${amount(peak, present.measures.wind).digits}`);
    }
  });
});

test('pressure warns of every swing of 10 hPa, and of none smaller', () => {
  forAnyWeather((present) => {
    const values = comingValues(present, 'pressureHpa');
    const swing = Math.max(...values) - Math.min(...values);
    const { line } = summarize(READINGS, present).at(-1);
    if (Math.abs(swing - 9.5) > 0.01) expect(line?.weight === 'hazard').toBe(swing > 9.5);
  });
});

test('nothing shows a broken value, over extreme and missing ones in odd zones', () => {
  forAnyWeather((present) => {
    const tiles = summarize(READINGS, present);
    const all = JSON.stringify(
      [sentencesOf(present), tiles.map((tile) => [tile.shown, speakTile(tile), tile.drawing])],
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
