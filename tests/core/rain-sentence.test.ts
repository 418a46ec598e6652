import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readSnapshot } from '@/core/open-meteo/client';
import { relativeTime, sourceLabel } from '@/core/radar/labels';
import { RAIN_BANDS } from '@/core/radar/palette';
import { describeRate, freshRadarSamples, graphSamples, radarChance } from '@/core/radar/rain';
import { rainSentence } from '@/core/radar/sentence';
import { formatClock, HOUR, MINUTE } from '@/core/time';
import { measuresFor, METRIC } from '@/core/units';
import { MAP_COLORS } from '@/theme/map';

import { contrast } from '../support/contrast';
import { radarReplies, SOURCE } from '../support/radar-replies';
import { forecastReply } from '../support/weather';

const SCAN = Date.parse('2026-06-10T14:40Z');
const between = (from, to, rate) => (minutes) => (minutes >= from && minutes < to ? rate : 0);

function say(rate, { later = 0, forecast = {} } = {}) {
  const point = rate && radarReplies({ scan: SCAN, rate }).point;
  const snapshot = readSnapshot(forecastReply(forecast, { now: SCAN }), SCAN);
  const sentence = rainSentence({ point, snapshot, zone: 'UTC' }, SCAN + later * MINUTE);
  return (
    sentence && [sentence.basis, sentence.headline, sentence.detail].filter(Boolean).join(' · ')
  );
}

test.each([
  ['radar · Rain in 15–25 min · Light, for about 40 min', between(20, 60, 1)],
  ['radar · Rain in 5–15 min · Light, for about 40 min', between(20, 60, 1), { later: 10 }],
  ['radar · Rain within 10 min · Light, for about 40 min', between(20, 60, 1), { later: 15 }],
  ['radar · Rain in 70–110 min · Moderate, for at least 30 min', between(90, 999, 2.5)],
  [
    'radar · Snow in 15–25 min · Light, for about 40 min',
    between(20, 60, 1),
    { forecast: { code: 73 } },
  ],
  [
    'radar · Heavy rain, easing in about 20 min · Lasting until at least 16:40',
    (minutes) => (minutes < 20 ? 7.6 : 1),
  ],
  [
    'radar · Light rain, ending in about 30 min · Turning heavy in about 10 min',
    (minutes) => (minutes < 10 ? 1 : between(10, 30, 9)(minutes)),
  ],
  [
    'radar · Light rain, ending in about 45 min',
    (minutes) => (minutes === 20 ? 0 : between(-60, 45, 1)(minutes)),
  ],
  ['radar · Drizzle possible', () => 0.49],
  ['radar · No rain expected until 16:40', () => 0],
  ['radar · No rain expected until 16:40 · A shower passes close around 15:10', between(30, 35, 3)],
  ['radar · No rain expected until 15:20', (minutes) => (minutes > 40 ? null : 0)],
  ['model · No rain expected until 16:30', () => null],
  ['model · No rain expected until 17:15', between(50, 90, 5), { later: 46 }],
  [
    'model · Rain likely around 15:00 · Light, until about 15:15',
    undefined,
    { forecast: { precipMm: (time) => (time === SCAN + 35 * MINUTE ? 0.3 : 0) } },
  ],
  ['model · Rain likely now · Heavy', undefined, { forecast: { precipMm: 2 } }],
  [null, undefined, { later: 7 * 60 }],
  [null, undefined, { forecast: { precipMm: null } }],
])('%s', (expected, rate, options?) => {
  expect(say(rate, options)).toBe(expected);
});

test('it never promises dry past what is known, or over rain', () => {
  const rates = fc.array(fc.constantFrom(0, 0, 0, 0, 0.2, 1, 20, null), {
    minLength: 25,
    maxLength: 25,
  });
  fc.assert(
    fc.property(rates, (all) => {
      const words =
        say((minutes) => all[Math.max(0, minutes / 5)], { forecast: { precipMm: null } }) ?? '';
      const until = /No rain expected until (\S+)/.exec(words)?.[1] ?? '';
      const promised = all.filter(
        (_, step) => formatClock(SCAN + 5 * step * MINUTE, 'UTC') <= until,
      );
      expect(words).not.toMatch(/NaN|undefined|Infinity|\b0 min/);
      expect(promised).not.toContain(null);
      expect(promised.some((rate, step) => rate >= 0.5 && promised[step + 1] >= 0.5)).toBe(false);
    }),
  );
});

test('fresh radar gives the chance only for hours that it covers to their end', () => {
  const samples = freshRadarSamples(
    radarReplies({ scan: SCAN, rate: between(30, 50, 2) }).point,
    SCAN,
  );
  const hours = [0, 1, 2].map((hour) => SCAN - 40 * MINUTE + hour * HOUR);
  expect(hours.map((hour) => radarChance(samples, hour, SCAN))).toEqual([0, 80, null]);
});

test("under a model map, the graph follows the place's own forecast", () => {
  const { point } = radarReplies({ scan: SCAN, steps: [0, 1], rate: () => 9 });
  const snapshot = readSnapshot(forecastReply({ precipMm: 0.5 }, { now: SCAN }), SCAN);
  const rates = (kind) =>
    graphSamples({ ...point, source: { kind } }, snapshot).map((each) => each.mmPerHour);
  expect([rates('radar'), rates('model')]).toEqual([
    [9, 9],
    [2, 2],
  ]);
});

test('dry, not covered and out of date are different words', () => {
  const { rainRate } = measuresFor({ ...METRIC, distanceUnit: 'mi' });
  expect([null, 0.09, 0.1, 11.5].map((rate) => describeRate(rate, rainRate, 'text'))).toEqual([
    'No radar here',
    'Dry',
    'A trace',
    '0.45 in/h',
  ]);
  expect([25, 26].map((age) => sourceLabel(SOURCE, SCAN, SCAN + age * MINUTE))).toEqual([
    'Radar scan 25 min ago',
    'Radar scan 26 min ago · out of date',
  ]);
  expect(relativeTime(SCAN + 65 * MINUTE, SCAN)).toBe('in 1 h 5 min');
});

test('the rain colours differ by lightness alone, and the lightest shows on sea and land', () => {
  const colors = RAIN_BANDS.map(
    ({ rgba }) =>
      `#${rgba
        .slice(0, 3)
        .map((part) => part.toString(16).padStart(2, '0'))
        .join('')}`,
  );
  colors
    .slice(1)
    .forEach((color, index) => expect(contrast(color, colors[index])).toBeGreaterThan(1.3));
  for (const { water, land } of Object.values(MAP_COLORS)) {
    expect(Math.min(contrast(colors[0], water), contrast(colors[0], land))).toBeGreaterThan(1.18);
  }
});
