import { round } from '../../numbers';
import { DAY, HOUR } from '../../time';
import type { Episode } from '../../weather/episodes';
import { valueAt } from '../../weather/forecast';
import { FREEZING_C } from '../../weather/thresholds';
import { type Line, nextTurn, trend } from '../lines';
import type { Moment } from '../moment';
import type { Reading } from '../reading';
import { best, type KnownPoint, knownOf, pairsOf } from '../series';
import { say, sayGap, sayRange, sayTime, sayWhen } from '../speech';

/** Two temperatures closer than this are the same to anyone outdoors. */
export const FELT_C = 1;

const SHARP = { changeC: 8, within: 6 * HOUR, beyondUsualC: 6 };

/** A frost that has already begun is no news. Its end is, if that is in sight. */
function lastingFrost(at: Moment, episode: Episode | undefined): Line | null {
  if (episode?.level !== 'plain') return null;
  const { worst, end, isOpenEnded } = episode;
  const low = say(at, Number(worst.value), at.measures.temperature);
  if (isOpenEnded || end > at.time + DAY) {
    const text = `Frost holds, ${low} ${sayWhen(at, worst.time)}`;
    return { weight: 'usual', text, focus: worst, episode };
  }
  const thaw = `from ${sayTime(at, end)}`;
  const deepens = Number(worst.value) <= (at.values.tempC ?? FREEZING_C) - FELT_C;
  return deepens
    ? { weight: 'usual', text: `Frost to ${low}, thaw ${thaw}`, focus: worst, episode }
    : {
        weight: 'usual',
        text: `Thaw ${thaw}`,
        focus: { time: end, value: valueAt(at.snapshot, 'tempC', end) },
        episode,
      };
}

/** A quick change that the same hours didn't bring the day before, as a desert evening would. */
function sharpChange(at: Moment, series: KnownPoint[]): Line | null {
  const dayBefore = ({ time }: KnownPoint): number | null =>
    valueAt(at.snapshot, 'tempC', time - DAY);
  const sharp = pairsOf(series, SHARP.within).filter(([from, to]) => {
    const change = to.value - from.value;
    if (Math.abs(change) < SHARP.changeC) return false;
    const [start, end] = [dayBefore(from), dayBefore(to)];
    if (start === null || end === null) return false;
    return Math.sign(change) * (change - (end - start)) >= SHARP.beyondUsualC;
  });
  const [from, to] = best(sharp, ([a, b]) => Math.abs(b.value - a.value)) ?? [];
  if (!from || !to) return null;
  const way = to.value > from.value ? 'rise' : 'drop';
  const reached = say(at, to.value, at.measures.temperature);
  return {
    weight: 'notable',
    text: `Sharp ${way} to ${reached} by ${sayTime(at, to.time)}`,
    focus: to,
  };
}

/** As large a change, spread over the whole day. */
function differentDay(at: Moment): Line | null {
  const time = at.readAt + DAY;
  const [today, value] = [at.values.tempC, valueAt(at.snapshot, 'tempC', time)];
  if (today === null || value === null || Math.abs(value - today) < SHARP.changeC) return null;
  const gap = sayGap(at, today, value, at.measures.temperature);
  const text = `${gap} ${value > today ? 'warmer' : 'colder'} this time tomorrow`;
  return { weight: 'notable', text, focus: { time, value } };
}

export const temperature: Reading = {
  id: 'temperature',
  title: 'Temperature',
  field: 'tempC',
  measure: (measures) => measures.temperature,
  explanation:
    'The air in the shade, two metres above the ground. On a clear night the ground itself can be several degrees colder.',
  chart: {
    paint: 'warmth',
    leastSpan: 6,
    zones: [{ limit: FREEZING_C, side: 'below', name: 'Freezing', tone: 'blue' }],
  },
  episodes: ['frost'],

  word(value, at) {
    const before = valueAt(at.snapshot, 'tempC', at.readAt - DAY);
    if (before === null) return null;
    const then = at.isPresent ? 'yesterday' : 'the day before';
    if (round(Math.abs(value - before), 2) < FELT_C) return `Same as ${then}`;
    const gap = sayGap(at, before, value, at.measures.temperature);
    return `${gap} ${value > before ? 'above' : 'below'} ${then}`;
  },

  candidates: (at, ahead, [frost]) => [
    lastingFrost(at, frost),
    sharpChange(at, knownOf(ahead, 'tempC')),
    differentDay(at),
    nextTurn(at, 'tempC'),
    trend(at, ahead, 'tempC', at.measures.temperature, 2),
  ],

  drawing: () => ({ kind: 'curve' }),

  course: (at, _samples, extremes) => ({
    sentences: [sayRange(at, extremes, at.measures.temperature, FELT_C)],
    focus: extremes.high,
  }),
};
