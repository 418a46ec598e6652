import { expect, test } from 'vitest';

import { toSnapshot } from '@/core/open-meteo/snapshot';
import { DAY, HOUR } from '@/core/time';
import { conditionOf } from '@/core/weather/codes';
import { nameDay } from '@/core/weather/day-names';
import { gustsAndSnowOf, reviseHours } from '@/core/weather/days';
import { dayOn, hoursOn } from '@/core/weather/forecast';

import { forecastReply } from '../../support/weather';

const NINE = Date.parse('2026-06-10T09:00Z');
const DATE = '2026-06-11';
const MILD = toSnapshot(forecastReply({}, { now: NINE }), NINE);

/** Tomorrow, with other values in its hours from noon on. */
function tomorrowWith(changes: object[], snapshot = MILD) {
  const hours = hoursOn(snapshot, DATE).slice(12, 12 + changes.length);
  const revised = reviseHours(
    snapshot,
    hours.map((hour, index) => ({ ...hour, ...changes[index] })),
  );
  const day = dayOn(revised, DATE, NINE);
  return { ...day, ...gustsAndSnowOf(hoursOn(revised, DATE)), name: nameDay(revised, day).label };
}

test("a day's figures are the sums and extremes of its hours", () => {
  const day = tomorrowWith([
    { tempC: 25, precipMm: 1.1, snowCm: 0.1, precipProbPct: 80, windKmh: 44, gustKmh: 61, uv: 7 },
    { tempC: 11, precipMm: 2.2, snowCm: 0.2 },
  ]);
  expect(day).toMatchObject({
    minC: 11,
    maxC: 25,
    precipSumMm: 3.3,
    snowSumCm: 0.3,
    precipProbMaxPct: 80,
    windMaxKmh: 44,
    gustMaxKmh: 61,
    uvMax: 7,
  });
  expect(gustsAndSnowOf([])).toEqual({ gustMaxKmh: null, snowSumCm: null });
});

test('with an hour missing, a figure stays unless the other hours go beyond it', () => {
  const given = (minC, maxC) => ({
    ...MILD,
    daily: {
      ...MILD.daily,
      minC: MILD.daily.date.map(() => minC),
      maxC: MILD.daily.date.map(() => maxC),
    },
  });
  const hours = [{ tempC: null }, { tempC: 15 }, { tempC: 25 }];
  expect(tomorrowWith(hours, given(10, 30))).toMatchObject({ minC: 10, maxC: 30 });
  expect(tomorrowWith(hours, given(18, 22))).toMatchObject({ minC: 15, maxC: 25 });
  expect(tomorrowWith(hours, given(null, null))).toMatchObject({ minC: null, maxC: null });
});

const falls = (code, ...amounts) => amounts.map((precipMm) => ({ code, precipMm }));

test.each([
  ['Partly cloudy', falls(51, 0.1, 0.1, 0.2)],
  ['Light drizzle', falls(51, 0.1, 0.2, 0.2)],
  ['Rain', falls(63, null, null, null)],
  ['Rain', [...falls(61, 1), ...falls(63, 3), ...falls(61, 1)]],
  ['Rain', [...falls(51, 0.2, 0.2, 0.2), ...falls(63, 3)]],
  ['Snow', Array(2).fill({ code: 73, precipMm: null, snowCm: 0.9 })],
])('a day is "%s" for the wettest hour of what falls most (%#)', (name, hours) => {
  expect(tomorrowWith(hours).name).toBe(name);
});

test('a day between two wet ones is named for its own hours', () => {
  const isWet = (time) => Math.floor((time - HOUR) / DAY) !== Date.parse(DATE) / DAY;
  const script = { precipMm: (time) => (isWet(time) ? 9 : 0) };
  const snapshot = toSnapshot(forecastReply(script, { now: NINE }), NINE);
  expect(tomorrowWith([], snapshot)).toMatchObject({ name: 'Partly cloudy', precipSumMm: 0 });
});

test.each([
  ['clear', [0, 1]],
  ['overcast', [3]],
  ['fog', [45, 48]],
  ['rain', [51, 53, 55, 61, 63, 65, 80, 81, 82]],
  ['ice', [56, 57, 66, 67]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['thunder', [95, 96, 99]],
])('the sky is %s for the codes %j', (sky, codes) => {
  for (const code of codes) {
    expect(conditionOf(code)).toEqual({ sky, label: expect.stringMatching(/\w/) });
  }
});
