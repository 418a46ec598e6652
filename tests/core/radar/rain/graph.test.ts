import fc from 'fast-check';
import { expect, test } from 'vitest';

import { intensityOf } from '@/core/radar/rain/series';
import { HOUR, MINUTE } from '@/core/time';
import { COLORS } from '@/theme/colors';
import { DRY_INK } from '@/theme/rain';
import { across } from '@/ui/chart/geometry';
import { drawnRate, rateScale, timeScale } from '@/ui/radar/graph/scales';
import { labelledTicks } from '@/ui/radar/graph/ticks';

import { contrast } from '../../../support/contrast';

const NOW = Date.parse('2026-06-10T14:10:00Z');
const axis = (back, ahead, now = NOW) => across([now - back * HOUR, now + ahead * HOUR]);
const at = (...minutes) => minutes.map((minute) => ({ time: minute * MINUTE }));
const scaleOf = (...rates) => rateScale(rates.map((mmPerHour) => ({ mmPerHour })));

test.each(['radar', 'model'])('on %s, time runs evenly and the outer bars are whole', (basis) => {
  const { slots, positions } = timeScale(at(0, 15, 30, 45), basis);
  expect(slots.flat()).toEqual([0, 25, 25, 50, 50, 75, 75, 100]);
  expect(positions).toEqual([12.5, 37.5, 62.5, 87.5]);
});

test("a scan's bar stands around its time, and a model's covers the step that it begins", () => {
  const placeOf = (basis) => timeScale(at(0, 15), basis).x(15 * MINUTE);
  expect([placeOf('radar'), placeOf('model')]).toEqual([75, 50]);
});

test.each([
  [0.3, ['Light']],
  [2.5, ['Light', 'Moderate']],
  [7.6, ['Light', 'Moderate', 'Heavy']],
  [0, ['Light', 'Moderate', 'Heavy']],
])('with a peak of %d mm/h the scale reads %s', (peak, words) => {
  expect(scaleOf(null, peak).rows.map(({ word }) => word)).toEqual(words);
});

test.each([
  [0.2, 'Light'],
  [0.25, 'Moderate'],
  [1.6, 'Moderate'],
  [1.4, 'Heavy'],
])('snow of %d mm/h that is called %s is drawn beside that word', (mmPerHour, strength) => {
  expect(intensityOf(drawnRate({ mmPerHour, falls: 'snow', strength }))).toBe(strength);
});

test("a bar ends beside its own word, and the day's tallest is never tiny", () => {
  const rates = fc.array(
    fc.integer({ min: 1, max: 2000 }).map((tenths) => tenths / 10),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(fc.oneof(rates, fc.constant([0.1])), (all) => {
      const { y, rows } = scaleOf(...all);
      for (const rate of all) {
        const { span } = rows.find(({ word }) => word === intensityOf(rate));
        expect(y(rate)).toBeGreaterThanOrEqual(span[0]);
        expect(y(rate)).toBeLessThanOrEqual(span[1]);
      }
      expect(y(Math.max(...all))).toBeGreaterThan(30);
    }),
  );
});

test.each([
  [axis(2, 2), '24h', ['13:00', 'Now', '15:00', '16:00']],
  [axis(0, 2), '12h', ['Now', '2:30', '3\u00A0PM', '3:30', '4\u00A0PM']],
  [axis(0, 24), '24h', ['Now', '18:00', 'Thu', '06:00', '12:00']],
])('the clock under a graph suits its length (%#)', (x, timeFormat, labels) => {
  const ticks = labelledTicks(x, NOW, { zone: 'UTC', timeFormat }, 14);
  expect(ticks.map(({ label }) => label)).toEqual(labels);
});

test("labels stand on the place's own round times, and never crowd", () => {
  const zones = fc.constantFrom('Asia/Kathmandu', 'America/St_Johns', 'Europe/Amsterdam');
  const rooms = fc.integer({ min: 8, max: 24 });
  fc.assert(
    fc.property(zones, fc.nat(600), rooms, fc.constantFrom(2, 24), (zone, minutes, room, hours) => {
      const now = NOW + minutes * MINUTE;
      const ticks = labelledTicks(axis(2, hours, now), now, { zone, timeFormat: '24h' }, room);
      expect(ticks.length).toBeGreaterThan(1);
      expect(ticks.filter(({ label }) => !/^(\w{3}|\d\d:[03]0)$/.test(label))).toEqual([]);
      expect(ticks.slice(1).every(({ at }, index) => at - ticks[index].at >= room)).toBe(true);
    }),
  );
});

test.each(['light', 'dark'])("words read on the forecast's part of the %s graph", (scheme) => {
  const { night, muted } = COLORS[scheme];
  for (const ink of [DRY_INK[scheme], muted]) expect(contrast(ink, night)).toBeGreaterThan(4.5);
});
