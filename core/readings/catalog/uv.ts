import { round, type Scale } from '../../numbers';
import { HOUR } from '../../time';
import { INDEX } from '../../units';
import { POLAR_WORDS } from '../../weather/forecast';
import { findRuns, type Limit } from '../../weather/runs';
import { VERY_HIGH_UV } from '../../weather/thresholds';
import { sayHoursAhead, sayRunsOn } from '../episode-words';
import type { Line } from '../lines';
import { AHEAD_HOURS, type Moment, type Stretch, stretchFrom } from '../moment';
import type { Band, Reading } from '../reading';
import { bandOf, scaleDrawing, unrounded } from '../scales';
import { isComplete, type KnownPoint, knownOf } from '../series';
import { say, sayWhen } from '../speech';

const PROTECT_FROM = 3;

const WHO_CLASSES: Scale<Band> = [
  { from: 0, word: 'Low', tone: 'green' },
  { from: PROTECT_FROM, word: 'Moderate', tone: 'yellow' },
  { from: 6, word: 'High', tone: 'orange' },
  { from: VERY_HIGH_UV, word: 'Very high', tone: 'red' },
  { from: 11, word: 'Extreme', tone: 'violet' },
];

/** Cloudy hours in between are no reason to stop. */
const BURNING: Limit<KnownPoint> = {
  measure: ({ value }) => round(value) >= PROTECT_FROM && value,
  worse: 'up',
  lullHours: 8,
};

function protection(at: Moment): Line | null {
  // A window that opens in time is given whole.
  const hours = knownOf(stretchFrom(at.snapshot, at, 2 * AHEAD_HOURS), 'uv');
  const [window] = findRuns(hours, BURNING);
  if (!window || window.start > at.time + AHEAD_HOURS * HOUR) return null;
  const isOpenEnded = window.end > (hours.at(-1)?.time ?? 0);
  const text = `Protect ${sayHoursAhead(at, { ...window, isOpenEnded })}`;
  return { weight: 'usual', text, focus: window.worst };
}

function safety(ahead: Stretch): Line | null {
  if (!isComplete(ahead, 'uv')) return null;
  const isDark = ahead.every(({ values }) => values.isDay === 0);
  return { weight: 'quiet', text: isDark ? POLAR_WORDS.alwaysDown : 'No protection needed' };
}

export const uv: Reading = {
  id: 'uv',
  title: 'UV index',
  field: 'uv',
  measure: () => INDEX,
  explanation:
    'How fast the sun can burn your skin. From 3, use shade, a hat and sunscreen: thin cloud lets most of it through.',
  chart: { paint: 'bands', floor: 0, leastSpan: 4, bands: unrounded(WHO_CLASSES) },
  episodes: ['uv'],

  word: (value) => bandOf(WHO_CLASSES, value).word,
  candidates: (at, ahead) => [protection(at), safety(ahead)],
  drawing: (value, _at, line) => scaleDrawing({ bands: WHO_CLASSES, top: 14 }, value, line),

  course(at, samples, { high }, span) {
    const burning = findRuns(knownOf(samples, 'uv'), BURNING);
    const peak = `High of ${say(at, high.value, INDEX)}`;
    const sentence =
      burning.length > 0
        ? `${peak} ${sayWhen(at, high.time)}, so protect your skin ${sayRunsOn(at, span, burning)}`
        : `${round(high.value) > 0 ? peak : 'Stays at 0'}, so you need no protection`;
    return { sentences: [sentence], focus: high };
  },
};
