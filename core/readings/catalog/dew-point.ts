import { round } from '../../numbers';
import { conditionOf } from '../../weather/codes';
import { EPISODE_RULES } from '../../weather/episode-kinds';
import { findRuns, type Limit } from '../../weather/runs';
import { sayRunsOn } from '../episode-words';
import { type Line, trend } from '../lines';
import { COMFORT, dewPointWord, MUGGY_FROM_C } from '../moisture';
import type { Moment, HourValues, Stretch } from '../moment';
import type { Reading } from '../reading';
import { unrounded } from '../scales';
import { type KnownPoint, knownOf } from '../series';
import { sayRange, sayTime } from '../speech';

const NEAR_SATURATION_C = 2;
const STILL_KMH = 15;
const CHANGE_C = 2;

const isMuggy = (celsius: number): boolean => round(celsius) >= MUGGY_FROM_C;

const MUGGY: Limit<KnownPoint> = {
  measure: ({ value }) => isMuggy(value) && value,
  worse: 'up',
  lullHours: 2,
};

/** Moisture settles on a still night under an open sky, when the air is nearly saturated. */
function settles({ values: { tempC, dewPointC, windKmh, isDay, code } }: HourValues): boolean {
  if (tempC === null || dewPointC === null || windKmh === null) return false;
  const open = ['clear', 'partlyCloudy', 'fog'].includes(conditionOf(code).sky);
  return isDay === 0 && open && windKmh < STILL_KMH && tempC - dewPointC <= NEAR_SATURATION_C;
}

function settling(at: Moment, ahead: Stretch): Line | null {
  const damp = ahead.slice(1).filter(settles);
  const icy = damp.find(({ values }) => EPISODE_RULES.frost.measure(values) !== false);
  if (icy) return { weight: 'notable', text: `Ice on cars by ${sayTime(at, icy.time)}` };
  return damp[0] ? { weight: 'usual', text: `Dew likely by ${sayTime(at, damp[0].time)}` } : null;
}

/** Air that turns muggy, or stops being so, by more than a wobble around the limit. */
function mugginess(at: Moment, ahead: Stretch): Line | null {
  const present = at.values.dewPointC;
  if (present === null) return null;
  const focus = knownOf(ahead, 'dewPointC').find(
    ({ value }) => isMuggy(value) !== isMuggy(present) && Math.abs(value - present) >= 2 * CHANGE_C,
  );
  if (!focus) return null;
  const turn = isMuggy(present) ? 'Fresher' : 'Turning muggy';
  return { weight: 'notable', text: `${turn} by ${sayTime(at, focus.time)}`, focus };
}

export const dewPoint: Reading = {
  id: 'dew-point',
  title: 'Dew point',
  field: 'dewPointC',
  measure: (measures) => measures.temperature,
  explanation:
    'The higher it is, the stickier the air feels. When the air cools to it, moisture settles as dew, frost or fog.',
  chart: {
    paint: 'warmth',
    leastSpan: 6,
    bands: unrounded(COMFORT),
    companion: { field: 'tempC', label: 'Air' },
  },
  episodes: [],

  word: (value, at) => dewPointWord(value, at.values.humidityPct),

  candidates: (at, ahead) => [
    mugginess(at, ahead),
    settling(at, ahead),
    trend(at, ahead, 'dewPointC', at.measures.temperature, CHANGE_C),
  ],

  drawing: () => ({ kind: 'curve' }),

  course(at, samples, extremes, span) {
    const muggy = findRuns(knownOf(samples, 'dewPointC'), MUGGY);
    return {
      sentences: [
        sayRange(at, extremes, at.measures.temperature, CHANGE_C),
        ...(muggy.length > 0 ? [`Muggy ${sayRunsOn(at, span, muggy)}`] : []),
      ],
      focus: extremes.high,
    };
  },
};
