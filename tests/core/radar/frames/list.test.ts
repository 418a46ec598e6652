import { expect, test } from 'vitest';

import { frameListOf, freshRadar, scanTimeOf } from '@/core/radar/frames/list';
import { statusOf } from '@/core/radar/frames/status';
import { MINUTE } from '@/core/time';

import { SOURCE } from '../../../support/radar-replies';

const SCAN = Date.parse('2026-06-10T14:00Z');
const at = (minutes) => SCAN + minutes * MINUTE;
const frame = (minutes) => ({ time: at(minutes), path: `/${minutes}` });
const sample = (minutes, mmPerHour = 0) => ({ time: at(minutes), mmPerHour, chance: 0 });

const listOf = (changes = {}) =>
  frameListOf({
    id: 'list',
    source: SOURCE,
    host: 'https://radar.test',
    past: [0, -5].map(frame),
    nowcast: [5, 10].map(frame),
    scanTime: SCAN,
    series: [sample(0), sample(45)],
    ...changes,
  });

test('frames run in time order, and the latest scan is the last that is no forecast', () => {
  const { frames } = listOf();
  expect(frames.map(({ time, forecast }) => [time, forecast])).toEqual([
    [at(-5), false],
    [at(0), false],
    [at(5), true],
    [at(10), true],
  ]);
  expect(scanTimeOf(frames)).toBe(SCAN);
});

test.each([
  ['a scan of 45 minutes ago', {}, 45, true],
  ['an older scan', {}, 46, false],
  ['a sample eight minutes off', {}, 8, true],
  ['a sample nine minutes off', {}, 9, false],
  ['a spot that it has no data for', { series: [sample(0, null)] }, 0, false],
  ['no samples', { series: [] }, 0, false],
  ['no scan', { scanTime: undefined }, 0, false],
  ['a model', { source: { ...SOURCE, kind: 'model' } }, 0, false],
])('radar is trusted or not with %s', (_, changes, minutes, isTrusted) => {
  expect(freshRadar(listOf(changes), at(minutes)) !== null).toBe(isTrusted);
});

test.each([
  [{}, undefined, undefined],
  [{ online: false }, "You're offline.", 'retry'],
  [{ failed: true }, "The server didn't answer.", 'retry'],
  [{ list: listOf({ unavailable: 'provider' }) }, "The weather model didn't answer.", 'retry'],
  [{ list: undefined, loading: true }, 'Loading the rain map…', 'wait'],
  [{ list: listOf({ past: [], nowcast: [] }) }, 'No radar covers this place.', undefined],
  [{ mapless: true }, 'The graph below still tells when it rains.', undefined],
])('a map without rain says why, and what to do (%#)', (changes, words, remedy) => {
  const well = { online: true, failed: false, loading: false, list: listOf(), mapless: false };
  const status = statusOf({ ...well, ...changes });
  expect([status?.message ?? status?.title, status?.remedy]).toEqual([words, remedy]);
});
