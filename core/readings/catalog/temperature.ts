import { round } from '../../numbers';
import { DAY, HOUR } from '../../time';
import { valueAt } from '../../weather/forecast';
import { sayRange } from '../days';
import { type Line, nextTurn, trend } from '../lines';
import type { Moment } from '../moment';
import type { Reading } from '../reading';
import { best, type Known, knownOf, pairsOf } from '../series';
import { capitalized, say, sayGap, sayTime } from '../speech';
import { type Limit, saySpells, spellsOf, warning } from '../spells';

export const FROST: Limit = { isPast: (celsius) => round(celsius) <= 0, worse: 'down' };

/** Two temperatures closer than this are the same to anyone outdoors. */
export const FELT_C = 1;

const SHARP = { changeC: 8, within: 6 * HOUR, beyondUsualC: 6 };

function frost(at: Moment, series: Known[]): Line | null {
  const low = ({ value }: Known): string => say(at, value, at.measures.temperature);
  return warning(at, series, FROST, {
    name: () => 'frost',
    coming: (worst, start) => `Frost from ${start}, to ${low(worst)}`,
    lasting: (worst, when) => `Frost holds, ${low(worst)} ${when}`,
    ending: (worst, end, worsens) =>
      `Frost ${worsens ? `to ${low(worst)}` : 'now'}, thaw from ${end}`,
    returning: (worst, end) => `Thaw from ${end}, then frost to ${low(worst)}`,
  });
}

/** A quick change that the same hours didn't bring the day before, as a desert evening would. */
function sharpChange(at: Moment, series: Known[]): Line | null {
  const dayBefore = ({ time }: Known): number | null => valueAt(at.snapshot, 'tempC', time - DAY);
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
    zones: [{ limit: 0, side: 'below', name: 'Freezing', tone: 'blue' }],
  },

  word(value, at) {
    const before = valueAt(at.snapshot, 'tempC', at.readAt - DAY);
    if (before === null) return null;
    const then = at.isPresent ? 'yesterday' : 'the day before';
    if (round(Math.abs(value - before), 2) < FELT_C) return `Same as ${then}`;
    const gap = sayGap(at, before, value, at.measures.temperature);
    return `${gap} ${value > before ? 'above' : 'below'} ${then}`;
  },

  candidates(at, ahead) {
    const series = knownOf(ahead, 'tempC');
    return [
      frost(at, series),
      sharpChange(at, series),
      differentDay(at),
      nextTurn(at, 'tempC'),
      trend(at, ahead, 'tempC', at.measures.temperature, 2),
    ];
  },

  drawing: () => ({ kind: 'curve' }),

  day(at, day, extremes) {
    const range = capitalized(sayRange(at, extremes, at.measures.temperature, FELT_C));
    const frosts = spellsOf(knownOf(day, 'tempC'), FROST);
    if (frosts.length === 0) return { text: range, hazard: false, focus: extremes.high };
    const text = `${range}, with frost ${saySpells(at, day, frosts)}`;
    return { text, hazard: true, focus: extremes.low };
  },
};
