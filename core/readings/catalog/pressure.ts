import { classify, round, type Scale } from '../../numbers';
import { HOUR } from '../../time';
import { amount } from '../../units';
import { valueAt } from '../../weather/forecast';
import { type Moment, say, sayHours } from '../moment';
import { pointsAround } from '../parts';
import type { Reading } from '../reading';

const TENDENCY_HOURS = 3;
const DRAWN = 12 * HOUR;

/** The Met Office's words for a change in three hours, in hPa. */
const PACE: Scale<{ from: number; adverb: string }> = [
  { from: 0.1, adverb: ' slowly' },
  { from: 1.6, adverb: '' },
  { from: 3.6, adverb: ' quickly' },
  { from: 6.1, adverb: ' very rapidly' },
];

function tendency(value: number, at: Moment): number | null {
  const earlier = valueAt(at.snapshot, 'pressureHpa', at.time - TENDENCY_HOURS * HOUR);
  if (earlier === null) return null;
  return round(amount(value - earlier, at.measures.pressureChange).metric, 1);
}

export const pressure: Reading = {
  id: 'pressure',
  title: 'Pressure',
  field: 'pressureHpa',
  measure: (measures) => measures.pressure,
  explanation:
    'Given at sea level, so that places compare. Falling pressure often brings cloud, wind and rain; rising pressure, a calmer sky.',
  chart: { tone: 'blue', leastSpan: 10 },

  word(value, at) {
    const change = tendency(value, at);
    if (change === null) return null;
    if (change === 0) return 'Steady';
    return (change > 0 ? 'Rising' : 'Falling') + classify(PACE, Math.abs(change)).adverb;
  },

  line(value, at) {
    const change = tendency(value, at);
    if (change === null) return null;
    const size = say(at, Math.abs(change), at.measures.pressureChange);
    const what = change === 0 ? 'No change' : `${change > 0 ? 'Up' : 'Down'} ${size}`;
    return `${what} in ${sayHours(at, TENDENCY_HOURS)}`;
  },

  drawing: (value, at) => ({
    kind: 'curve',
    points: pointsAround(at, 'pressureHpa', at.time - DRAWN, at.time + DRAWN),
    now: { time: at.time, value },
    leastSpan: 4,
    tone: 'blue',
  }),
};
