import { describe, expect, test } from 'vitest';

import { MINUTE } from '@/core/time';
import { NO_DATA } from '@/server/radar/grid/cells';
import { nowcast, pickHistory } from '@/server/radar/nowcast';

import { scansOf, storm } from '../../../support/synthetic-rain';

function forecast(rain, { cellKm = 2, minutes = [-20, -10, -5, 0], km = [300, 300] } = {}) {
  const [width, height] = km.map((side) => side / cellKm);
  const shape = { width, height, cellKm: { x: cellKm, y: cellKm } };
  const scans = scansOf(rain, shape, minutes);
  const { at } = nowcast(shape, scans);
  return (lead) => {
    const cells = lead === 0 ? scans.at(-1).cells : at(lead).cells.slice();
    const wet = [...cells.keys()].filter((cell) => cells[cell] >= 50 && cells[cell] !== NO_DATA);
    const total = wet.reduce((sum, cell) => sum + cells[cell], 0);
    const centre = (of) =>
      wet.reduce((sum, cell) => sum + (of(cell) + 0.5) * cellKm * cells[cell], 0) / total;
    return {
      cells,
      total,
      at: (x, y) => cells[Math.floor(y / cellKm) * width + Math.floor(x / cellKm)],
      peak: wet.reduce((most, cell) => Math.max(most, cells[cell] / 100), 0),
      missBy: (x, y) =>
        Math.hypot(centre((cell) => cell % width) - x, centre((cell) => (cell / width) | 0) - y),
    };
  };
}

const drifting = (x, y, minute) => storm(x - 100 - minute, y - 180 + minute / 2);

describe('motion', () => {
  test.each([
    { cellKm: 1, minutes: [-15, -10, -5, 0] },
    { cellKm: 0.5, minutes: [-6, -4, -2, 0] },
    { cellKm: 2, minutes: [-30, -15, 0] },
    { cellKm: 2, minutes: [-25, -20, -5, 0] },
    { cellKm: 4, minutes: [-10, 0] },
  ])('a storm lands where it is heading, still strong, with %o', (options) => {
    const { missBy, peak } = forecast(drifting, options)(60);
    expect(missBy(160, 150)).toBeLessThan(6);
    expect(peak).toBeGreaterThan(5);
    expect(peak).toBeLessThan(45);
  });

  test('it moves evenly between the leads that the network runs at', () => {
    const ahead = forecast(drifting);
    for (const lead of [2, 10, 25, 45, 75, 140]) {
      expect(ahead(lead).missBy(100 + lead, 180 - lead / 2)).toBeLessThan(2 + lead / 12);
    }
  });

  test('storms in different winds each keep their own course', () => {
    const { at } = forecast(
      (x, y, minute) => storm(x - 100 - minute, y - 50) + storm(x - 200 + minute, y - 250),
    )(30);
    expect(Math.min(at(130, 50), at(170, 250))).toBeGreaterThan(760);
    expect([at(80, 50), at(220, 250)]).toEqual([0, 0]);
  });

  test.each([
    ['in a single scan', [0]],
    ['after two dry ones', [-10, -5, 0]],
  ])('a shower that is first seen %s stays where it is', (_, minutes) => {
    const sudden = (x, y, minute) => (minute < 0 ? 0 : storm(x - 25, y - 35));
    const { missBy, cells } = forecast(sudden, { minutes, km: [80, 80] })(30);
    expect(missBy(25, 35)).toBeLessThan(3);
    expect(cells).not.toContain(NO_DATA);
  });
});

describe('change', () => {
  test('rain that is growing brings more than rain that is dying', () => {
    // A sheet has no edges, whose spreading would pass for motion.
    const sheet = (x, y) => 2 + Math.sin(x / 7) * Math.cos(y / 9) + Math.sin((x + y) / 23) / 2;
    const [growing, dying] = [1, -1].map((sign) =>
      forecast((x, y, minute) => sheet(x - minute / 2, y) * Math.exp((sign * minute) / 60))(30),
    );
    expect(growing.total).toBeGreaterThan(1.1 * dying.total);
  });

  test('a small shower fades, while a wide band lasts', () => {
    const shower = forecast((x, y, minute) => storm(4 * (x - 100 - minute), 4 * (y - 150), 8));
    const band = forecast((x, y, minute) => storm((x - 100 - minute) / 3, (y - 150) / 6, 8));
    expect(shower(90).peak).toBeLessThan(0.3 * shower(0).peak);
    expect(band(90).peak).toBeGreaterThan(0.3 * band(0).peak);
  });

  test('the first step follows on from the scan', () => {
    const rain = (x, y, minute) => storm(x - 100 - 0.8 * minute, y - 150, 12);
    const next = forecast(rain, { cellKm: 1 })(5);
    const line = Array.from({ length: 24 }, (_, step) => 92.5 + step);
    const ratios = line.map((x) => next.at(x, 150) / 100 / rain(x, 150.5, 5));
    expect(Math.min(...ratios)).toBeGreaterThan(0.7);
    expect(Math.max(...ratios)).toBeLessThan(1.6);
  });

  test('single cells of the scan are still there in the first step', () => {
    const speckled = (x, y) => storm(x - 150, y - 150, 4) * (Math.floor(x) % 2 ? 2 : 1);
    const { at } = forecast(speckled, { cellKm: 1 })(5);
    expect(at(151, 150)).toBeGreaterThan(1.3 * Math.max(at(150, 150), at(152, 150)));
  });

  test("rain doesn't depend on weather 500 km away", () => {
    const far = (x, y, minute) => storm((x - 800 + minute) / 3, (y - 150) / 4, 90);
    const [alone, together] = [drifting, (...at) => drifting(...at) + far(...at)].map((rain) =>
      forecast(rain, { km: [1000, 300] })(60),
    );
    const line = Array.from({ length: 50 }, (_, step) => 110 + 2 * step);
    for (const x of line) {
      expect(Math.abs(together.at(x, 150) - alone.at(x, 150))).toBeLessThan(
        1 + alone.at(x, 150) / 100,
      );
    }
  });
});

describe('the edge of the coverage', () => {
  const seen = (rain) => (x, y, minute) => (x < 40 ? null : rain(x, y, minute));

  test("what is dry only because the radar can't see is unknown", () => {
    const { at } = forecast(seen(drifting))(60);
    expect([at(20, 100), at(60, 100), at(250, 100)]).toEqual([NO_DATA, NO_DATA, 0]);
  });

  test('rain that is coming in is carried on', () => {
    const front = (x, y, minute) =>
      x - minute < 120 ? 4 + 2 * Math.sin((x - minute) / 9) * Math.cos(y / 11) : 0;
    const { at } = forecast(seen(front))(45);
    expect(at(55, 150)).toBeGreaterThan(50);
    expect(at(55, 150)).not.toBe(NO_DATA);
  });

  test.each([
    [0, 0],
    [null, NO_DATA],
  ])('a grid of %s stays so, however small', (rate, expected) => {
    for (const cellKm of [2, 100, 300]) {
      expect(new Set(forecast(() => rate, { cellKm })(60).cells)).toEqual(new Set([expected]));
    }
  });
});

test('history is a few spread-out scans, and none that is stale', () => {
  const pick = (minutes) =>
    pickHistory(minutes.map((minute) => minute * MINUTE)).map((time) => time / MINUTE);
  const everyFive = Array.from({ length: 25 }, (_, step) => 5 * step);
  expect(pick(everyFive)).toEqual([60, 90, 100, 110, 115, 120]);
  expect(pick([0, 120])).toEqual([120]);
});
