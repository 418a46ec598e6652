import { expect, test } from 'vitest';

import { sayRunsOn } from '@/core/readings/episode-words';
import { periodsOf, underCursor } from '@/core/readings/periods';
import { storyOf } from '@/core/readings/story';
import { speakVerdict, standingOf, verdictOf } from '@/core/readings/summary';
import { fallenBetween } from '@/core/readings/totals';
import { DAY, HOUR } from '@/core/time';

import { NINE, presentOf, reading, steps, tile } from '../../support/readings';

const precipitation = reading('precipitation');

test.each([
  [{ code: 61, precipMm: 1 }, '2.0 millimetres'],
  [{ code: 73, precipMm: 1, snowCm: 0.7, tempC: -2 }, '1.4 centimetres, Snow'],
  [{ code: 63, precipMm: 3, snowCm: 0.7 }, '4.0 millimetres, Rain, and 1.4 cm of snow'],
  [{ code: 73, precipMm: 2, snowCm: 0.7 }, '1.4 centimetres, Snow, and 2.0 mm of rain'],
  [{ precipMm: null }, 'Unavailable'],
])('two hours of %j rank as "%s"', (script, words) => {
  const standing = standingOf(precipitation, presentOf(script), [NINE, NINE + 2 * HOUR]);
  expect(speakVerdict(standing)).toBe(words);
});

test.each([
  [{ code: 73, precipMm: 1, snowCm: 0.7, tempC: -2 }, '0.7 cm'],
  [{ code: 63, precipMm: 3, snowCm: 0.7 }, '3.0 mm'],
  [{ precipMm: 0 }, '0 mm'],
])('an hour of %j is measured as snow only if all of it is: %s', (script, text) => {
  expect(verdictOf(precipitation, presentOf(script))).toMatchObject({
    shown: { text },
    details: ['10% chance'],
  });
});

test('a total needs every hour of its span, and no hour beyond it', () => {
  const { snapshot } = presentOf({ precipMm: steps(1, [3, null], [4, 1]) });
  const [first, last] = [snapshot.hourly.time[0], snapshot.hourly.time.at(-1)];
  const total = (from, to) => fallenBetween(snapshot, [from, to])?.waterMm;
  expect([total(NINE, NINE + 2 * HOUR), total(NINE, NINE + 3 * HOUR)]).toEqual([2, undefined]);
  expect([total(first, first + DAY), total(first - HOUR, first + DAY)]).toEqual([24, undefined]);
  expect(total(last - DAY, last + 2 * HOUR)).toBeUndefined();
});

test.each([
  [6, 'Rain 11:00–13:00, 2.0 mm, then drizzle'],
  [7, 'Rain 11:00–13:00, 2.0 mm'],
])('drizzle follows on from rain only within an hour (%#)', (stamp, text) => {
  const precipMm = steps(0, [3, 1], [5, 0], [stamp, 0.2], [stamp + 1, 0]);
  expect(tile('precipitation', { precipMm }).line.text).toBe(text);
});

test.each([
  ['until 09:00 and from 22:00', [0, 9], [22, 24]],
  ['on and off 03:00–20:00', [3, 4], [9, 10], [18, 20]],
])("a day's runs read %s", (words, ...hours) => {
  const midnight = NINE + 15 * HOUR;
  const runs = hours.map(([from, to]) => ({
    start: midnight + from * HOUR,
    end: midnight + to * HOUR,
  }));
  expect(sayRunsOn(presentOf({}), [midnight, midnight + DAY], runs)).toBe(words);
});

test("the cursor on another day reads that hour's value, against the day before it", () => {
  const present = presentOf({ tempC: steps(20, [20, 25]) });
  const cursor = { date: '2026-06-11', time: NINE + DAY };
  const { period, at } = underCursor(periodsOf(present), present, cursor);
  expect(period.date).toBe(cursor.date);
  expect(speakVerdict(verdictOf(reading('temperature'), at))).toBe(
    '25 degrees, 5° above the day before',
  );
});

test.each([
  ['dew-point', 'dewPointC', 20, 2],
  ['uv', 'uv', 5, 8],
])('on %s, a lull of exactly its own length leaves one run', (id, field, value, lull) => {
  const runsWith = (gap) => {
    const present = presentOf({
      [field]: steps(0, [18, value], [20, 0], [20 + gap, value], [22 + gap, 0]),
    });
    const { headline, notes } = storyOf(reading(id), present, periodsOf(present)[3]);
    return [headline.text, ...notes].join().match(/\d–\d/g).length;
  };
  expect([runsWith(lull), runsWith(lull + 1)]).toEqual([1, 2]);
});
