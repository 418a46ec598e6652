import { classify, type Scale } from '../../numbers';
import { type Line, trend } from '../lines';
import type { Stretch } from '../moment';
import type { Band, Reading } from '../reading';
import { knownOf } from '../series';
import { say, sayWhen } from '../speech';

/** The limits are 1, 4, 10, 20 and 40 km. Each class starts where a distance rounds up to its own. */
const CLASSES: Scale<Band> = [
  { from: 0, word: 'Very poor', tone: 'red' },
  { from: 999.5, word: 'Poor', tone: 'orange' },
  { from: 3950, word: 'Moderate', tone: 'yellow' },
  { from: 9950, word: 'Good', tone: 'green' },
  { from: 19_500, word: 'Very good', tone: 'teal' },
  { from: 39_500, word: 'Excellent', tone: 'blue' },
];

const classOf = (metres: number): Band => classify(CLASSES, metres);

export const visibility: Reading = {
  id: 'visibility',
  title: 'Visibility',
  field: 'visibilityM',
  measure: (measures) => measures.distance,
  explanation:
    'How far off you could make out a dark object by day. Fog lies in patches, so valleys and waterside roads can be much worse.',
  chart: { paint: 'bands', floor: 0, leastSpan: 40_000, exponent: 0.5, bands: CLASSES },
  episodes: ['fog', 'poorVisibility'],

  word: (value) => classOf(value).word,

  candidates(at, ahead) {
    const series = knownOf(ahead, 'visibilityM');
    const present = at.values.visibilityM ?? 0;
    // A change matters in proportion to what can be seen, and a drop more than any rise.
    const trendOver = (hours: Stretch): Line | null =>
      trend(at, hours, 'visibilityM', at.measures.distance, present / 3);
    return [trendOver(series.filter(({ value }) => value <= present)), trendOver(ahead)];
  },

  drawing: () => ({ kind: 'curve' }),

  course(at, _samples, { low, high }) {
    const least = say(at, low.value, at.measures.distance);
    const [worst, clearest] = [classOf(low.value), classOf(high.value)];
    const sentence =
      worst === clearest
        ? `${worst.word}, at ${least} or more`
        : `${worst.word} to ${clearest.word.toLowerCase()}, with a low of ${least} ${sayWhen(at, low.time)}`;
    return { sentences: [sentence], focus: low };
  },
};
