import { classify, round, type Scale } from '../../numbers';
import { HOUR } from '../../time';
import { valueAt } from '../../weather/forecast';
import { type Line, steady } from '../lines';
import type { Moment, Stretch } from '../moment';
import type { Reading } from '../reading';
import { best, type KnownPoint, knownOf, pairsOf } from '../series';
import { capitalized, say, sayGap, sayTime, sayWhen } from '../speech';
import { tideAt } from '../tide';

const TENDENCY = 3 * HOUR;

/** The Met Office's words for a change in three hours, in hPa. */
const PACE: Scale<{ from: number; adverb: string }> = [
  { from: 0, adverb: ' slowly' },
  { from: 1.6, adverb: '' },
  { from: 3.6, adverb: ' quickly' },
  { from: 6.1, adverb: ' very rapidly' },
];

/** In hPa: over three hours for `moving`, and over up to a day for a `swing`. */
const LEAST = { moving: 0.6, swing: 3 };

type Level = Pick<KnownPoint, 'time' | 'value'>;

/** The part of a change that the weather makes, and not the daily tide. */
function weatherChange({ snapshot }: Moment, from: Level, to: Level): number {
  const change = to.value - from.value;
  const beyondTide = change - (tideAt(snapshot, to.time) - tideAt(snapshot, from.time));
  return change * beyondTide > 0 ? round(Math.min(Math.abs(change), Math.abs(beyondTide)), 1) : 0;
}

interface Swing {
  from: KnownPoint;
  to: KnownPoint;
}

/** The widest rise or fall that is more than the tide. */
function swingOf(at: Moment, stretch: Stretch): Swing | null {
  const size = ([from, to]: [KnownPoint, KnownPoint]): number => Math.abs(to.value - from.value);
  const pairs = pairsOf(knownOf(stretch, 'pressureHpa')).filter(
    (pair) => size(pair) >= LEAST.swing && weatherChange(at, ...pair) >= LEAST.swing,
  );
  const widest = best(pairs, size);
  return widest ? { from: widest[0], to: widest[1] } : null;
}

function swingLine(at: Moment, ahead: Stretch): Line | null {
  const swing = swingOf(at, ahead);
  if (!swing) return null;
  const { from, to: focus } = swing;
  const sayMove = (start: number, end: number): string =>
    `${end > start ? 'up' : 'down'} ${sayGap(at, start, end, at.measures.pressure)}`;
  const present = at.values.pressureHpa ?? from.value;
  // A small move the other way first is left out, and the swing counted from the tile's number.
  const moves =
    Math.abs(from.value - present) < LEAST.swing / 2
      ? sayMove(present, focus.value)
      : `${sayMove(present, from.value)}, then ${sayMove(from.value, focus.value)}`;
  const text = `${capitalized(moves)} by ${sayTime(at, focus.time)}`;
  return { weight: 'usual', text, focus };
}

export const pressure: Reading = {
  id: 'pressure',
  title: 'Pressure',
  field: 'pressureHpa',
  measure: (measures) => measures.pressure,
  explanation:
    'Given at sea level. A fall often brings cloud, wind and rain, and a large swing can set off migraine. A small rise and fall twice a day is only the tide of the air.',
  chart: { paint: 'blue', leastSpan: 10 },
  episodes: [],

  word(value, at) {
    const time = at.readAt - TENDENCY;
    const earlier = valueAt(at.snapshot, 'pressureHpa', time);
    if (earlier === null) return null;
    const change = weatherChange(at, { time, value: earlier }, { time: at.readAt, value });
    if (change < LEAST.moving) return 'Steady';
    return (value > earlier ? 'Rising' : 'Falling') + classify(PACE, change).adverb;
  },

  candidates: (at, ahead) => [swingLine(at, ahead), steady(at, ahead, 'pressureHpa')],
  drawing: () => ({ kind: 'curve' }),

  course(at, samples, { low, high }) {
    const { pressure: measure } = at.measures;
    const swing = swingOf(at, samples);
    if (!swing) {
      const level = say(at, (low.value + high.value) / 2, measure);
      return { sentences: [`Steady near ${level}`], focus: low };
    }
    const { from, to } = swing;
    const [start, end] = [from, to].map(
      ({ value, time }) => `${say(at, value, measure)} ${sayWhen(at, time)}`,
    );
    const way = to.value > from.value ? 'Rises' : 'Falls';
    return { sentences: [`${way} from ${start} to ${end}`], focus: to };
  },
};
