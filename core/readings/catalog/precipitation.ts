import { HOUR } from '../../time';
import { PERCENT } from '../../units';
import { conditionOf } from '../../weather/codes';
import type { Episode } from '../../weather/episodes';
import { agreedCode, isFallingCode, precipitationOf } from '../../weather/precipitation';
import { episodeLine } from '../episode-words';
import { leadingEpisode } from '../leading';
import type { Line } from '../lines';
import { AHEAD_HOURS, type Moment, sampleAt, type Stretch } from '../moment';
import type { Reading } from '../reading';
import { isComplete } from '../series';
import { capitalized, say, sayHours } from '../speech';
import { fallenBetween, portionsOf, sayPortions } from '../totals';

/** What starts this soon after an episode's end follows on from it. */
const FOLLOWS_WITHIN = HOUR;

/** `then rain`, where the weather changes its kind rather than stopping. */
function saySequel({ end, kind }: Episode, episodes: readonly Episode[]): string {
  const next = episodes.find(
    (other) => other.kind !== kind && other.start >= end && other.start <= end + FOLLOWS_WITHIN,
  );
  return next ? `, then ${next.name.toLowerCase()}` : '';
}

/** The worst danger; or else the first snow, rain or drizzle, however much comes later. */
function falling(at: Moment, episodes: readonly Episode[]): Line | null {
  const told = leadingEpisode(episodes);
  if (!told) return null;
  const line = episodeLine(at, told);
  const weight = line.weight === 'usual' ? 'notable' : line.weight;
  return { ...line, weight, text: line.text + saySequel(told, episodes) };
}

function dry(at: Moment, ahead: Stretch): Line | null {
  if (!isComplete(ahead, 'precipMm')) return null;
  return { weight: 'quiet', text: `None expected for ${sayHours(at, AHEAD_HOURS)}` };
}

export const precipitation: Reading = {
  id: 'precipitation',
  title: 'Precipitation',
  field: 'precipMm',
  measure: (measures) => measures.rain,
  explanation:
    'What falls in each hour. Snow is given by its depth, which is about seven times that of the water in it. Past hours are the model’s estimate, not a gauge’s.',
  chart: { paint: 'blue', floor: 0, leastSpan: 2, exponent: 0.5, bars: true },
  episodes: ['freezingRain', 'thunder', 'heavySnow', 'heavyRain', 'snow', 'rain', 'drizzle'],

  totalOver: fallenBetween,

  // Where only snow falls, the numbers are its depth.
  axisFor(samples) {
    const wet = samples
      .map(({ values }) => precipitationOf(values))
      .filter(({ kind }) => kind !== 'none');
    const isAllSnow = wet.length > 0 && wet.every(({ snowCm, liquidMm }) => snowCm && !liquidMm);
    return isAllSnow ? { field: 'snowCm', measure: (measures) => measures.snow } : null;
  },

  word(_value, at) {
    // The amount is that of the whole hour, and so its name must be too.
    const code = agreedCode(sampleAt(at.snapshot, at.time).values);
    return isFallingCode(code) ? conditionOf(code).label : 'Dry';
  },
  details: (_value, at) =>
    at.values.precipProbPct ? [`${say(at, at.values.precipProbPct, PERCENT)} chance`] : [],

  candidates: (at, ahead, episodes) => [falling(at, episodes), dry(at, ahead)],
  drawing: () => ({ kind: 'bars' }),

  course(at, _samples, { high }, span) {
    const fallen = fallenBetween(at.snapshot, span);
    if (!fallen) return { sentences: ['Some hours have no forecast'], focus: high };
    const total = sayPortions(portionsOf(fallen, at.measures), at.voice);
    const isDry = fallen.waterMm === 0 && fallen.snowCm === 0;
    return { sentences: [isDry ? 'Dry throughout' : `${capitalized(total)} in all`], focus: high };
  },
};
