import { expect, test } from 'vitest';

import { playlistOf } from '@/core/radar/playback/playlist';
import { MINUTE } from '@/core/time';

const series = (from, to, by) =>
  Array.from({ length: (to - from) / by + 1 }, (_, n) => (from + n * by) * MINUTE);
const stepsAt = (times, mmPerHour) => times.map((time) => ({ time, mmPerHour }));
const [DRAWN, OWN] = [1, 2];

function play(kind, times, minutes, more = {}) {
  const frames = times.map((time) => ({ time, tiles: `${time}`, forecast: time > 0 }));
  const ingredients = {
    range: '2h',
    list: { source: { kind }, frames },
    drawn: stepsAt(times, DRAWN),
    own: stepsAt(series(-60, 300, 15), OWN),
    isElsewhere: false,
    ...more,
  };
  const playlist = playlistOf(ingredients, minutes * MINUTE);
  const rates = [...new Set(playlist.steps.map(({ mmPerHour }) => mmPerHour))];
  return { ...playlist, rates, rest: playlist.frames[playlist.nowIndex].time / MINUTE };
}

test('radar rests on the nearest frame, and a model on the step that is under way', () => {
  expect(play('radar', series(-60, 120, 5), 13)).toMatchObject({
    basis: 'radar',
    rest: 15,
    rates: [DRAWN],
  });
  expect(play('model', series(-60, 120, 15), 13)).toMatchObject({
    basis: 'model',
    rest: 0,
    rates: [OWN],
  });
});

test("on a model map, a tapped spot has the map's rain, and so has a place without a forecast", () => {
  for (const more of [{ isElsewhere: true }, { own: [] }]) {
    expect(play('model', series(0, 120, 15), 0, more).rates).toEqual([DRAWN]);
  }
});

test('after 45 minutes the nowcast gives way to the forecast, which has no pictures', () => {
  const times = series(-120, 120, 5);
  expect(play('radar', times, 45).frames).toHaveLength(49);
  const { frames, steps, rest } = play('radar', times, 46, { drawn: [] });
  expect(frames.filter(({ tiles }) => tiles).map(({ time }) => time)).toEqual(series(-70, 0, 5));
  expect([rest, steps.map(({ time }) => time)]).toEqual([45, series(45, 165, 15)]);
});

test("the day drops its past hours, and takes a zone's own hours that begin at half past", () => {
  const own = stepsAt(series(-30, 1470, 60), OWN);
  const day = play('model', series(0, 1440, 60), 110, { range: '24h', own });
  expect(day).toMatchObject({ nowIndex: 0, rest: 60, rates: [OWN] });
  expect(day.steps.map(({ time }) => time)).toEqual(series(60, 1440, 60));
});

test("each of a model's frames has the place's own step of that time", () => {
  const own = series(-60, 300, 15).map((time) => ({ time, mmPerHour: time / MINUTE }));
  expect(play('model', series(0, 30, 15), 0, { own }).rates).toEqual([0, 15, 30]);
  expect(play('model', series(0, 30, 15), 0, { own: [], drawn: own }).rates).toEqual([0, 15, 30]);
});

test.each([
  ['2h', 15, series(0, 120, 15)],
  ['24h', 60, series(0, 1440, 60)],
])('without a map, %s plays the forecast from the step under way', (range, step, times) => {
  const own = stepsAt(series(-120, 1800, step), OWN);
  const { frames } = play('model', [], 0, { range, own, list: undefined });
  expect(frames).toEqual(times.map((time) => ({ time, tiles: null, forecast: time > 0 })));
});
