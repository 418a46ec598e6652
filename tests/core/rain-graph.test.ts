import fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR, localTime, MINUTE } from '@/core/time';
import { COLORS } from '@/theme/colors';
import { DRY_INK } from '@/theme/rain';
import { slotsOf, timeAxis } from '@/ui/radar/graph/scales';
import { halfHours, labelledTicks } from '@/ui/radar/graph/ticks';

import { contrast } from '../support/contrast';

const SCAN = Date.parse('2026-06-10T14:10:00Z');
const axis = (back, ahead, scan = SCAN) =>
  timeAxis([scan - back * HOUR, scan + ahead * HOUR], scan);

test('the future gets three quarters of the width, or more, or none', () => {
  const shares = [axis(2, 2), axis(0.5, 2), axis(0, 2), axis(2, 0)].map((x) => x(SCAN));
  expect(shares).toEqual([25, 20, 0, 100]);
});

test("a scan's bar stands around its time, and a model's covers the step that it begins", () => {
  const middle = (basis) => slotsOf([0, 20, 60], basis)[1];
  expect([middle('radar'), middle('model')]).toEqual([
    [10, 40],
    [20, 60],
  ]);
});

test.each([
  ['24h', ['Now', '14:30', '15:00', '15:30', '16:00']],
  ['12h', ['Now', '2:30', '3\u00A0PM', '3:30', '4\u00A0PM']],
])('on a %s clock, every half hour ahead is labelled', (timeFormat, labels) => {
  const ticks = labelledTicks(axis(2, 2), SCAN, { zone: 'UTC', timeFormat }, 14);
  expect(ticks.slice(-5).map(({ label }) => label)).toEqual(labels);
});

test("ticks stand on the place's own half hours, and labels never crowd", () => {
  const zones = fc.constantFrom('Asia/Kathmandu', 'America/St_Johns', 'Europe/Amsterdam');
  fc.assert(
    fc.property(zones, fc.nat(600), fc.integer({ min: 8, max: 30 }), (zone, minutes, room) => {
      const scan = SCAN + minutes * MINUTE;
      const x = axis(2, 2, scan);
      const times = halfHours(x, zone).map((time) => localTime(time, zone));
      expect(times.filter((time) => /:[03]0$/.test(time)).length).toBeGreaterThanOrEqual(8);
      const at = labelledTicks(x, scan, { zone, timeFormat: '24h' }, room).map(({ at }) => at);
      expect(at.slice(1).every((here, index) => here - at[index] > 0.99 * room)).toBe(true);
    }),
  );
});

test.each(['light', 'dark'])("a dry spell's words read on the %s graph", (scheme) => {
  expect(contrast(DRY_INK[scheme], COLORS[scheme].inset)).toBeGreaterThan(4.5);
});
