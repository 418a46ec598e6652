import fc from 'fast-check';
import { expect, test } from 'vitest';

import { framesReplySchema } from '@/core/radar/api';
import { frameListOf } from '@/core/radar/frames/list';
import { advance, awaited, IDLE, isMapWhole, isStalled } from '@/core/radar/playback';

const framesOf = (from: number, to: number, latest = 0) =>
  Array.from({ length: to - from + 1 }, (_, n) => ({
    time: from + n,
    tiles: `f${from + n}`,
    forecast: from + n > latest,
  }));
const listed = (frames, metered = false) => ({
  type: 'frames',
  frames,
  nowIndex: frames.findLastIndex(({ forecast }) => !forecast),
  metered,
});
const open = (frames = framesOf(-24, 24), metered = false) =>
  advance(IDLE, listed(frames, metered));
const send = (state, ...types) => types.reduce((now, type) => advance(now, { type }), state);
const load = (state, ...tiles) => advance(state, { type: 'loaded', tiles });
const fail = (state, ...tiles) => advance(state, { type: 'failed', tiles });
const timeOf = (state) => state.frames[state.index].time;
const mounted = (state) => state.mounts.map(({ tiles }) => tiles);
const loadAll = (state) =>
  state.mounts.every(({ ready }) => ready) ? state : loadAll(load(state, ...mounted(state)));

test('it opens paused on the latest scan, which loads alone, and then the next ones', () => {
  expect(open()).toMatchObject({ playing: false, shown: null, mounts: [{ tiles: 'f0' }] });
  expect(mounted(load(open(), 'f0'))).toEqual(['f0', 'f1', 'f2', 'f3']);
  expect(loadAll(open()).mounts).toHaveLength(12);
});

test('on mobile data only a few frames load before Play', () => {
  const waiting = loadAll(open(framesOf(-24, 24), true));
  expect(waiting.mounts).toHaveLength(3);
  expect(loadAll(send(waiting, 'play')).mounts).toHaveLength(10);
});

test.each([
  ['a step on mobile data', (state) => send(state, 'play', 'tick')],
  ['a far scrub', (state) => load(advance(state, { type: 'seek', index: 0 }), 'f-24')],
])('after %s the last frame stays mounted, until another takes the screen', (_, leave) => {
  const left = loadAll(leave(loadAll(open(framesOf(-24, 24), true))));
  expect(left.shown.tiles).not.toBe('f0');
  expect(mounted(left)).toContain('f0');
  expect(mounted(send(left, 'play', 'tick'))).not.toContain('f0');
  expect(mounted(send(left, 'viewMoved'))).not.toContain('f0');
});

test('Play goes into the nowcast, then loops', () => {
  let state = send(loadAll(open(framesOf(-1, 2))), 'play');
  const seen = Array.from({ length: 5 }, () => (state = send(state, 'tick')).shown.time);
  expect(seen).toEqual([1, 2, -1, 0, 1]);
});

test('a late frame is waited for, while the last whole one stays', () => {
  const waiting = send(load(open(), 'f0'), 'play', 'tick', 'tick', 'tick');
  expect([waiting.shown.time, timeOf(waiting), awaited(waiting).tiles]).toEqual([0, 0, 'f1']);
  expect(load(waiting, 'f1').shown.time).toBe(1);
});

test('a failed frame is retried, then passed over unseen', () => {
  const retried = fail(send(load(load(open(), 'f0'), 'f2'), 'play', 'tick'), 'f1');
  expect(awaited(retried)).toMatchObject({ tiles: 'f1', attempt: 1 });
  const passed = fail(retried, 'f1');
  expect([passed.shown.time, isStalled(passed)]).toEqual([2, false]);
});

test('when no frame arrives, time and map stop together, and go on when one does', () => {
  const slow = send(load(open(), 'f0'), 'play', 'tick', 'timedOut');
  expect(isStalled(slow)).toBe(false);
  const stalled = send(slow, 'timedOut', 'timedOut', 'tick');
  expect([timeOf(stalled), stalled.shown.time, isStalled(stalled)]).toEqual([0, 0, true]);
  expect(stalled.mounts.map(({ attempt }) => attempt)).toEqual([0, 3, 3, 3]);
  const recovered = load(stalled, 'f1');
  expect([timeOf(recovered), recovered.shown.time, isStalled(recovered)]).toEqual([1, 1, false]);
});

test('Play leaves a frame that the user chose and that will not load', () => {
  const stuck = fail(fail(advance(open(), { type: 'seek', index: 0 }), 'f-24'), 'f-24');
  expect(isStalled(stuck)).toBe(true);
  expect(load(send(stuck, 'play'), 'f-23').shown.time).toBe(-23);
});

test('the map is not whole after a move, or at a frame that is still to come', () => {
  const whole = loadAll(open());
  const states = [
    whole,
    send(whole, 'viewMoved'),
    advance(whole, { type: 'seek', index: 0 }),
    IDLE,
  ];
  expect(states.map(isMapWhole)).toEqual([true, false, false, false]);
});

test('old failures are forgotten once a frame has loaded', () => {
  const mended = load(send(open(), 'timedOut', 'timedOut'), 'f0');
  expect(isStalled(send(mended, 'viewMoved', 'timedOut'))).toBe(false);
});

test('two identical frames share one layer, so the step changes nothing', () => {
  const state = send(
    loadAll(open(framesOf(0, 1).map((frame) => ({ ...frame, tiles: 'same' })))),
    'play',
    'tick',
  );
  expect(state).toMatchObject({ shown: { time: 1 }, mounts: [{ tiles: 'same', ready: true }] });
});

test('scrubbing pauses, and a refresh keeps that position in time', () => {
  const refresh = listed(framesOf(-22, 26, 2));
  const scrubbed = advance(send(open(), 'play'), { type: 'seek', index: 30 });
  const timeAfter = (state) => refresh.frames[advance(state, refresh).index].time;
  expect([scrubbed.playing, timeAfter(scrubbed), timeAfter(open())]).toEqual([false, 6, 2]);
});

test('a reset, or a list that has left the position behind, returns to the latest scan', () => {
  const scrubbed = advance(open(), { type: 'seek', index: 3 });
  const later = advance(scrubbed, listed(framesOf(-12, 36, 12)));
  expect([timeOf(send(scrubbed, 'play', 'reset')), timeOf(later)]).toEqual([0, 12]);
  expect(send(scrubbed, 'play', 'reset')).toMatchObject({ playing: false, touched: false });
});

test('at rest it follows the present into the nowcast, and once touched it stays', () => {
  const later = { ...listed(framesOf(-24, 24)), nowIndex: 26 };
  const scrubbed = advance(advance(open(), { type: 'seek', index: 3 }), later);
  expect([advance(open(), later), scrubbed, send(scrubbed, 'reset')].map(timeOf)).toEqual([
    2, -21, 2,
  ]);
});

test('a moment without tiles is played, with no rain on a map that is not whole', () => {
  const frames = framesOf(0, 1).map((frame) => (frame.time ? { ...frame, tiles: null } : frame));
  const state = send(loadAll(open(frames)), 'play', 'tick');
  expect(state).toMatchObject({ index: 1, shown: { tiles: null }, mounts: [{ tiles: 'f0' }] });
  expect([isMapWhole(state), awaited(state)]).toEqual([false, undefined]);
});

test('a list without a nowcast has only the past', () => {
  const list = framesReplySchema.parse({ host: 'h', past: [{ time: 1, path: '/a' }] });
  expect(frameListOf(list).frames).toEqual([
    { time: 1000, tiles: 'h/a/{z}/{x}/{y}.png', forecast: false },
  ]);
});

test('whatever happens, few frames are mounted, and only a whole one takes the screen', () => {
  const tiles = fc.array(
    fc.integer({ min: -24, max: 24 }).map((time) => `f${time}`),
    { maxLength: 40 },
  );
  const events = fc.oneof(
    fc.record({ type: fc.constantFrom('play', 'pause', 'tick', 'tick', 'viewMoved', 'timedOut') }),
    fc.record({ type: fc.constantFrom('loaded', 'loaded', 'failed'), tiles }),
    fc.record({ type: fc.constant('seek'), index: fc.nat(40) }),
    fc.nat(4).map((shift) => listed(framesOf(shift - 24, 20), shift > 2)),
  );
  fc.assert(
    fc.property(fc.array(events, { minLength: 30, maxLength: 80 }), (all) => {
      all.reduce((before, event) => {
        const after = advance(before, event);
        const shown = after.mounts.find((mount) => mount.tiles === after.shown?.tiles);
        expect(after.mounts.length).toBeLessThanOrEqual(14);
        if (before.shown && after.shown.tiles !== before.shown.tiles)
          expect(mounted(after)).toContain(before.shown.tiles);
        if (after.shown) expect(shown.ready || after.shown.tiles === before.shown.tiles).toBe(true);
        if (after.index !== before.index && !['seek', 'frames'].includes(event.type)) {
          expect(after.shown).toBe(after.frames[after.index]);
        }
        return after;
      }, open());
    }),
  );
});

test('without a map the loop waits for nothing, until the map is back', () => {
  const mapless = send(open(), 'mapFailed', 'play', 'tick');
  expect(mapless).toMatchObject({ shown: { time: 1 }, mounts: [] });
  expect(timeOf(send(mapless, 'mapReady', 'tick'))).toBe(1);
});
