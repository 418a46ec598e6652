import { classify, type Scale } from '../../numbers';
import { conditionOf, type Sky } from '../../weather/codes';
import { type Line, trend } from '../lines';
import type { Moment, Stretch } from '../moment';
import type { Band, Reading } from '../reading';
import { type Known, knownOf } from '../series';
import { capitalized, say, sayHour } from '../speech';
import { type Limit, saySpells, spellsOf, warning } from '../spells';

const FOG_HUMIDITY = 90;
const POOR_BELOW_M = 3950;

/** The limits are 1, 4, 10, 20 and 40 km. Each class starts where a distance rounds up to its own. */
const CLASSES: Scale<Band> = [
  { from: 0, word: 'Very poor', tone: 'red' },
  { from: 999.5, word: 'Poor', tone: 'orange' },
  { from: POOR_BELOW_M, word: 'Moderate', tone: 'yellow' },
  { from: 9950, word: 'Good', tone: 'green' },
  { from: 19_500, word: 'Very good', tone: 'teal' },
  { from: 39_500, word: 'Excellent', tone: 'blue' },
];

const FALLING: Partial<Record<Sky, string>> = {
  rain: 'rain',
  ice: 'rain',
  thunder: 'rain',
  snow: 'snow',
};

const classOf = (metres: number): Band => classify(CLASSES, metres);

const VERY_POOR: Limit = { isPast: (metres) => classOf(metres) === CLASSES[0], worse: 'down' };
const POOR: Limit = { isPast: (metres) => metres < POOR_BELOW_M, worse: 'down' };

/** `fog`, `poor in snow` or `very poor`. Snow, a downpour or dust can hide as much as fog. */
function nameMurk({ value, values: { code, humidityPct } }: Known): string {
  const { sky } = conditionOf(code);
  const word = classOf(value).word.toLowerCase();
  if (FALLING[sky]) return `${word} in ${FALLING[sky]}`;
  const isWet = sky === 'fog' || (humidityPct ?? 0) >= FOG_HUMIDITY;
  return isWet && VERY_POOR.isPast(value) ? 'fog' : word;
}

function murk(at: Moment, series: Known[], limit: Limit): Line | null {
  const name = (worst: Known): string => capitalized(nameMurk(worst));
  const far = ({ value }: Known): string => say(at, value, at.measures.distance);
  return warning(at, series, limit, {
    name: (worst) => (nameMurk(worst) === 'fog' ? 'fog' : 'poor visibility'),
    coming: (worst, start) => `${name(worst)} from ${start}, to ${far(worst)}`,
    lasting: (worst, when) => `${name(worst)}, ${far(worst)} ${when}`,
    ending: (worst, end, worsens) =>
      `${name(worst)} until ${end}${worsens ? `, to ${far(worst)}` : ''}`,
    returning: (worst, end) => `Clearing by ${end}, then ${nameMurk(worst)} to ${far(worst)}`,
  });
}

export const visibility: Reading = {
  id: 'visibility',
  title: 'Visibility',
  field: 'visibilityM',
  measure: (measures) => measures.distance,
  explanation:
    'How far off you could make out a dark object by day. Fog lies in patches, so valleys and waterside roads can be much worse.',
  chart: { paint: 'bands', floor: 0, leastSpan: 40_000, exponent: 0.5, bands: CLASSES },

  word: (value) => classOf(value).word,

  candidates(at, ahead) {
    const series = knownOf(ahead, 'visibilityM');
    const present = at.values.visibilityM ?? 0;
    // A change matters in proportion to what can be seen, and a drop more than any rise.
    const trendOver = (hours: Stretch): Line | null =>
      trend(at, hours, 'visibilityM', at.measures.distance, present / 3);
    return [
      murk(at, series, VERY_POOR),
      murk(at, series, POOR),
      trendOver(series.filter(({ value }) => value <= present)),
      trendOver(ahead),
    ];
  },

  drawing: () => ({ kind: 'curve' }),

  day(at, day, { low, high }) {
    const least = say(at, low.value, at.measures.distance);
    const limit = [VERY_POOR, POOR].find(({ isPast }) => isPast(low.value));
    if (limit) {
      const when = saySpells(at, day, spellsOf(knownOf(day, 'visibilityM'), limit));
      return {
        text: `${capitalized(nameMurk(low))} ${when}, down to ${least}`,
        hazard: true,
        focus: low,
      };
    }
    const [worst, clearest] = [classOf(low.value), classOf(high.value)];
    const text =
      worst === clearest
        ? `${worst.word}, at ${least} or more`
        : `${worst.word} to ${clearest.word.toLowerCase()}, with a low of ${least} at ${sayHour(at, low.time)}`;
    return { text, hazard: false, focus: low };
  },
};
