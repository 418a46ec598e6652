import type { Scale } from '../../numbers';
import { conditionOf } from '../../weather/codes';
import type { StateField, Values } from '../../weather/snapshot';
import { hoursAhead, isComplete, type Moment, sayHours, sayTime } from '../moment';
import { bandOf, trendLine } from '../parts';
import type { Band, Reading } from '../reading';

const FOG_BELOW_M = 1000;
const FOG_HUMIDITY = 90;
const FOG_HOURS = 12;

const CLASSES: Scale<Band> = [
  { from: 0, word: 'Very poor', tone: 'red' },
  { from: FOG_BELOW_M, word: 'Poor', tone: 'orange' },
  { from: 4000, word: 'Moderate', tone: 'yellow' },
  { from: 10_000, word: 'Good', tone: 'green' },
  { from: 20_000, word: 'Very good', tone: 'teal' },
  { from: 40_000, word: 'Excellent', tone: 'blue' },
];

/** Snow, a downpour or dust can hide as much, and are not fog. */
function isFog({ visibilityM, humidityPct, code }: Values<StateField>): boolean {
  if (visibilityM === null || visibilityM >= FOG_BELOW_M) return false;
  const { sky } = conditionOf(code);
  if (sky === 'rain' || sky === 'snow' || sky === 'thunder') return false;
  return sky === 'fog' || (humidityPct ?? 0) >= FOG_HUMIDITY;
}

function fogLine(at: Moment): string | null {
  const hours = hoursAhead(at, FOG_HOURS);
  if (!isFog(at.values)) {
    const coming = hours.find(isFog);
    return coming ? `Fog possible at ${sayTime(at, coming.time)}` : null;
  }
  const clearing = hours.find((hour) => (hour.visibilityM ?? 0) >= FOG_BELOW_M);
  if (clearing) return `Fog clearing by ${sayTime(at, clearing.time)}`;
  const lasting = isComplete(hours, 'visibilityM', FOG_HOURS);
  return lasting ? `Fog for ${sayHours(at, FOG_HOURS)} or more` : null;
}

export const visibility: Reading = {
  id: 'visibility',
  title: 'Visibility',
  field: 'visibilityM',
  measure: (measures) => measures.distance,
  explanation:
    'How far off you could make out a dark object by day. Fog lies in patches, so valleys and waterside roads can be much worse.',
  chart: { tone: 'blue', floor: 0, leastSpan: 10_000, bands: CLASSES },

  word: (value, at) => bandOf(CLASSES, value, at.measures.distance).word,

  // A change matters in proportion to what can be seen.
  line: (value, at) =>
    fogLine(at) ?? trendLine(at, 'visibilityM', at.measures.distance, Math.max(500, value / 3)),

  drawing(value, at) {
    const lit = CLASSES.indexOf(bandOf(CLASSES, value, at.measures.distance)) + 1;
    return { kind: 'steps', count: CLASSES.length, lit };
  },
};
