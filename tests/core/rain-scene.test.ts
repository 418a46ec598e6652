import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readSnapshot } from '@/core/open-meteo/snapshot';
import { framesReplySchema } from '@/core/radar/api';
import { conditionsByRadar, hourByRadar } from '@/core/radar/present';
import { freshRadar, frameListOf } from '@/core/radar/frame-list';
import { placeScene, spotScene } from '@/core/radar/scene';
import { HOUR, MINUTE } from '@/core/time';
import { measuresFor, METRIC } from '@/core/units';
import { conditionOf } from '@/core/weather/codes';
import { conditionsAt, hoursFrom } from '@/core/weather/forecast';

import { radarReplies, SOURCE } from '../support/radar-replies';
import { forecastReply } from '../support/weather';

const NOW = Date.parse('2026-06-10T09:00:00Z');

const snapshotOf = (script = {}) => readSnapshot(forecastReply(script, { now: NOW }), NOW);
const listWith = (script, kind = 'radar') =>
  frameListOf(
    framesReplySchema.parse({
      ...radarReplies({ scan: NOW, ...script }).list,
      source: { ...SOURCE, kind },
    }),
  );
const contextOf = (script = {}) => ({
  snapshot: snapshotOf(script),
  clock: { zone: 'UTC', timeFormat: '24h' },
  rainRate: measuresFor(METRIC).rainRate,
});

describe('the present', () => {
  const labelWith = (forecast, rate, now = NOW) => {
    const radar = freshRadar(listWith({ rate: () => rate }), now);
    return conditionOf(conditionsByRadar(conditionsAt(snapshotOf(forecast), now), radar, now).code)
      .label;
  };

  test.each([
    [{ code: 0 }, 123, 'Heavy rain'],
    [{ code: 0 }, 7.5, 'Rain'],
    [{ code: 65 }, 0.5, 'Light rain'],
    [{ code: 0 }, 0.2, 'Light drizzle'],
    [{ code: 63 }, 0, 'Overcast'],
    [{ code: 95 }, 0, 'Overcast'],
    [{ code: 95 }, 20, 'Thunderstorm'],
    [{ code: 45 }, 0, 'Fog'],
    [{ code: 71 }, 9, 'Heavy snow'],
    [{ code: 3, tempC: -8 }, 1, 'Light snow'],
    [{ code: 66, tempC: -3 }, 9, 'Heavy freezing rain'],
    [{ code: 63 }, null, 'Rain'],
  ])('a forecast of %o under a radar at %s mm/h is "%s"', (forecast, rate, label) => {
    expect(labelWith(forecast, rate)).toBe(label);
  });

  test('a scan of over 45 minutes ago has no say', () => {
    const labels = [45, 46].map((age) => labelWith({ code: 0 }, 20, NOW + age * MINUTE));
    expect(labels).toEqual(['Heavy rain', 'Clear']);
  });

  test('an hour follows the radar only if that sees its end', () => {
    const now = NOW + 30 * MINUTE;
    const radar = listWith({ scan: now, rate: (minutes) => (minutes <= 25 ? 0 : 4) }).series;
    const hours = hoursFrom(snapshotOf({ code: 0, precipMm: 9 }), now, 3);
    expect(hours.map((hour) => hourByRadar(hour, radar, now))).toMatchObject([
      { code: 0, precipMm: 0, precipProbPct: 0 },
      { code: 63, precipMm: 4, precipProbPct: 80 },
      { code: 0, precipMm: 9, precipProbPct: 10 },
    ]);
  });

  test('a few passing drops leave an hour dry', () => {
    const radar = listWith({ rate: (minutes) => (minutes === 20 ? 0.3 : 0) }).series;
    const [hour] = hoursFrom(snapshotOf({ code: 63, precipMm: 2 }), NOW, 1);
    expect(hourByRadar(hour, radar, NOW)).toMatchObject({ code: 3, precipMm: 0 });
  });

  test('the sky is wet exactly when the sentence has something falling now', () => {
    const rates = fc.array(fc.constantFrom(0, 0, 0.2, 1, 20), { minLength: 49, maxLength: 49 });
    const context = contextOf({ code: 2 });
    fc.assert(
      fc.property(rates, fc.nat(20), (rates, age) => {
        const now = NOW + age * MINUTE;
        const frameList = listWith({ rate: (minutes) => rates[minutes / 5 + 24] });
        const { code } = conditionsByRadar(
          conditionsAt(context.snapshot, now),
          frameList.series,
          now,
        );
        const { summary } = placeScene(frameList, context, now).answer.sentence;
        expect(conditionOf(code).sky === 'rain').toBe(!/^(Dry|A shower is possible)/.test(summary));
      }),
    );
  });
});

describe('the scene', () => {
  test('dry spells are marked from 20 minutes, and the last is open', () => {
    const wet = (minutes) =>
      minutes <= 10 || (minutes >= 30 && minutes <= 40) || (minutes >= 65 && minutes <= 75);
    const { answer } = placeScene(
      listWith({ rate: (minutes) => 3 * Number(wet(minutes)) }),
      contextOf(),
      NOW,
    );
    expect(answer.drySpells).toEqual([
      { start: NOW + 45 * MINUTE, end: NOW + 65 * MINUTE, open: false },
      { start: NOW + 80 * MINUTE, end: NOW + 2 * HOUR, open: true },
    ]);
  });

  test('old radar gives way to the forecast, in words and bars alike', () => {
    const frameList = listWith({ rate: () => 50, motion: { toward: 0, kmh: 30 } });
    const scene = placeScene(frameList, contextOf(), NOW + 50 * MINUTE);
    expect(scene).toMatchObject({ isApart: true, samples: [], motion: null });
    expect(scene.answer.sentence.basis).toBe('model');
    expect(scene.answer.ahead.every(({ mmPerHour }) => mmPerHour === 0)).toBe(true);
  });

  test('a spot tapped on old radar has its past, and no answer', () => {
    const { series } = listWith({ rate: () => 50 });
    const { answer, samples } = spotScene(series, contextOf(), NOW + 50 * MINUTE);
    expect([answer, samples.at(-1).time]).toEqual([null, NOW]);
  });

  test('under a model map, the bars are the forecast that the sentence is from', () => {
    const scene = placeScene(listWith({ rate: () => 1 }, 'model'), contextOf({ precipMm: 5 }), NOW);
    expect(scene.answer.sentence.headline).toMatch(/^Heavy rain/);
    expect([scene.isApart, scene.samples[24].mmPerHour]).toEqual([false, 20]);
  });

  test("a dry spot on a model map doesn't take the place's drizzle", () => {
    const [frameList, context] = [listWith({}, 'model'), contextOf({ code: 51 })];
    expect(placeScene(frameList, context, NOW).answer).toMatchObject({
      sentence: { falls: 'rain' },
      drySpells: [],
    });
    expect(spotScene(frameList.series, context, NOW).answer.sentence.headline).toMatch(/^Dry/);
  });
});
