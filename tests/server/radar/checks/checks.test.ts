import { describe, expect, it } from 'vitest';

import { MINUTE } from '@/core/time';
import { seededRandom } from '@/scripts/fit/random';
import { checkedHistory, judgeScans, traitsOf } from '@/server/radar/checks';
import { NO_DATA } from '@/server/radar/grid/cells';
import {
  cellsWithin,
  withBlanks,
  withClutter,
  withDropout,
  withRepeats,
} from '@/tests/support/damage';
import { type Rain, scansOf, storm } from '@/tests/support/synthetic-rain';

const SIDE_KM = 240;
const KM_PER_MINUTE = 0.6;

/** A storm that is at 120, 120 in the last scan, on its way east. */
const moving: Rain = (x, y, minute) => storm(x - 120 - KM_PER_MINUTE * minute, y - 120);
/** The same three times as wide, beside another that goes on wherever the first is lost. */
const widespread: Rain = (x, y, minute) =>
  storm((x - 120 - KM_PER_MINUTE * minute) / 2, (y - 140) / 2) +
  storm(x - 120 - minute / 2, y - 30);

describe.each([
  { step: 2, km: 1 },
  { step: 5, km: 0.75 },
  { step: 10, km: 2 },
  { step: 15, km: 3 },
])('with a scan every $step min, on cells of $km km', ({ step, km }) => {
  const shape = { width: SIDE_KM / km, height: SIDE_KM / km, cellKm: { x: km, y: km } };
  const scansOver = (minutes: number, rain: Rain) => {
    const count = Math.floor(minutes / step) + 1;
    return scansOf(
      rain,
      shape,
      Array.from({ length: count }, (_, index) => (index + 1 - count) * step),
    );
  };
  const disc = (x, y, radius) =>
    cellsWithin(shape, { col: Math.floor(x / km), row: Math.floor(y / km) }, radius);
  const faultsOf = (scans) =>
    [
      ...judgeScans(
        shape,
        scans.map((scan) => traitsOf(shape, scan)),
      ),
    ].map(({ fault }) => fault);
  const newest = (scans) => checkedHistory(shape, scans).at(-1);
  const rates = ({ cells }, area: number[]) =>
    area.map((at) => (cells[at] === NO_DATA ? null : cells[at] / 100));
  const fine = (count: number) => Array(count).fill(undefined);

  describe('a whole scan', () => {
    const sound = scansOver(4 * step, moving);

    it('is set aside when it is blank, frozen or without data', () => {
      expect(faultsOf(withBlanks(sound, 1))).toEqual([...fine(4), 'blank']);
      expect(faultsOf(withRepeats(sound, 2))).toEqual([...fine(3), 'frozen', 'frozen']);
      expect(faultsOf(withDropout(sound, 1, disc(120, 120, 200)))).toEqual([...fine(4), 'empty']);
      expect(newest(withRepeats(sound, 2))).toBe(sound[2]);
    });

    it('is blank although clutter still shows in it', () => {
      const scans = withClutter(
        withBlanks(sound, 1),
        [disc(30, 30, 3), disc(60, 200, 3)],
        seededRandom(1),
      );
      expect(faultsOf(scans).at(-1)).toBe('blank');
    });

    it('is sound again as soon as the feed is', () => {
      for (const damage of [withBlanks, withRepeats]) {
        expect(faultsOf([...damage(sound.slice(0, 4), 1), sound[4]]).at(-1)).toBeUndefined();
      }
    });

    it.each<[string, Rain]>([
      ['a dry day', () => 0],
      [
        'rain that fades',
        (x, y, minute) => (moving(x, y, minute) * Math.max(0, -minute / step - 1)) / 4,
      ],
      ['rain that leaves', (x, y, minute) => storm(x - 275 - (80 / 60) * minute, y - 120)],
      ['a band that stands', (x) => (Math.abs(x - 120) < 15 ? 6 : 0)],
      ['a shower that stands', (x, y) => 10 * Math.exp(-((x - 120) ** 2 + (y - 120) ** 2) / 18)],
      ['a round shower with a hard edge', (x, y) => (Math.hypot(x - 121, y - 121) < 7 ? 8 : 0)],
      [
        'a small, slow shower',
        (x, y, minute) => (Math.hypot(x - 120 - minute / 4, y - 120) < 3 ? 8 : 0),
      ],
      [
        'a thin line of rain',
        (x, y, minute) => (Math.abs(x - 120 - minute) < 4 && Math.abs(y - 120) < 60 ? 5 : 0),
      ],
    ])('is left as it is in %s', (_, rain) => {
      const scans = scansOver(Math.max(40, 5 * step), rain);
      expect(faultsOf(scans)).toEqual(fine(scans.length));
      expect(newest(scans)).toBe(scans.at(-1));
    });
  });

  describe.each([
    ['no data', NO_DATA],
    ['dry', 0],
  ])('a dropout that is written as %s', (_, value) => {
    const hole = disc(115, 140, 70);
    const core = disc(115, 140, 20);

    it('is bridged with the rain that was on its way', () => {
      const sound = scansOver(4 * step, widespread);
      const bridged = newest(withDropout(sound, 2, hole, value));
      expect(bridged.time).toBe(0);
      expect(Math.min(...rates(bridged, core))).toBeGreaterThan(2.5);
      const other = disc(120, 30, 15);
      expect(rates(bridged, other)).toEqual(rates(sound[4], other));
    });

    it('is unknown once its last sound scan is a step and 20 minutes old', () => {
      const bridgedScans = Math.floor((step + 20) / step);
      const sound = scansOver((bridgedScans + 3) * step, widespread);
      const scans = withDropout(sound, bridgedScans + 1, hole, value);
      expect(rates(newest(scans.slice(0, -1)), core)).not.toContain(null);
      expect(new Set(rates(newest(scans), core))).toEqual(new Set([null]));
    });
  });

  describe('clutter', () => {
    const specks = [disc(40, 40, 1), disc(200, 60, 2), disc(120, 120, 3)];
    const cluttered = (minutes: number, rain: Rain) =>
      withClutter(scansOver(minutes, rain), specks, seededRandom(1));

    it.each([3 * step, 60])('leaves every scan of a dry %i minutes', (minutes) => {
      const scans = cluttered(minutes, () => 0);
      expect(faultsOf(scans)).toEqual(fine(scans.length));
      for (const scan of checkedHistory(shape, scans)) expect(scan.cells.some(Boolean)).toBe(false);
    });

    it('leaves the rain that falls over it, and stays away afterwards', () => {
      const passing: Rain = (_x, _y, minute) => (minute > -70 ? -minute / 30 : 0);
      const scans = cluttered(120, passing);
      const under = newest(scans.filter(({ time }) => time <= -30 * MINUTE));
      expect(new Set(rates(under, specks.flat()))).toEqual(new Set([1]));
      expect(newest(scans).cells.some(Boolean)).toBe(false);
    });
  });

  it('a spoke that goes out on a dry day leaves no blank scan', () => {
    const scans = scansOver(4 * step, (x, y, minute) =>
      minute < 0 && minute >= -2 * step && x > 50 && x < 190 && Math.abs(y - 120) < 9
        ? 3 + minute / 20
        : 0,
    );
    expect(faultsOf(scans)).toEqual(fine(5));
    expect(newest(scans)).toBe(scans[4]);
  });

  it('a spoke that flashes up is removed, and the storm beside it is not', () => {
    const spoke: Rain = (x, y, minute) =>
      minute >= -step && x > 90 && x < 200 && Math.abs(y - 60 - x / 20) < x / 35 ? 3 : 0;
    const scans = scansOver(
      3 * step,
      (x, y, minute) => spoke(x, y, minute) + moving(x, y - 50, minute),
    );
    expect(newest(scans).cells).toEqual(scansOver(0, (x, y) => moving(x, y - 50, 0))[0].cells);
  });
});

describe('a picture with the detail of real rain', () => {
  const shape = { width: 100, height: 100, cellKm: { x: 1, y: 1 } };
  const random = seededRandom(2);
  const sound = scansOf(() => 1 + random(), shape, [-15, -10, -5, 0]);
  const faultsOf = (scans) =>
    [
      ...judgeScans(
        shape,
        scans.map((scan) => traitsOf(shape, scan)),
      ),
    ].map(({ fault }) => fault ?? 'sound');

  it('is frozen even if it was never seen to change', () => {
    expect(faultsOf(withRepeats(sound, 3))).toEqual(['sound', 'frozen', 'frozen', 'frozen']);
  });

  it('is frozen when an older one comes round again', () => {
    expect(faultsOf([...sound, { ...sound[1], time: 5 * MINUTE }]).slice(-2)).toEqual([
      'sound',
      'frozen',
    ]);
  });
});
