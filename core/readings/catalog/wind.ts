import { round } from '../../numbers';
import { valueAt } from '../../weather/forecast';
import { BEAUFORT, beaufortBand, beaufortForce } from '../beaufort';
import { type Line, trend } from '../lines';
import type { Moment, Sample, Stretch } from '../moment';
import type { Reading } from '../reading';
import { extremesOf, type Known, knownOf } from '../series';
import { capitalized, say, sayDigits, sayHour, sayTime, sayWhen } from '../speech';
import { type Limit, warning } from '../spells';

const FRESH_BREEZE = 5;
const GALE = 8;

/** From gale force on, gusts break twigs and push cyclists about. */
const STRONG_GUSTS: Limit = { isPast: (kmh) => beaufortForce(kmh) >= GALE, worse: 'up' };

/** About two forces. */
const CHANGE_KMH = 12;
const LEAST_TREND_KMH = 8;
const LEAST_GUST_KMH = 5;

const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const SPOKEN_POINTS = 'north north-east east south-east south south-west west north-west'.split(
  ' ',
);

/** Where the wind comes from. Calm air has no direction, whatever the model says. */
function origin({ windKmh, windDirDeg }: Sample['values']): number | null {
  return windKmh === null || beaufortForce(windKmh) === 0 ? null : windDirDeg;
}

function towards(values: Sample['values']): number | null {
  const from = origin(values);
  return from === null ? null : (from + 180) % 360;
}

function namePoint({ values }: Sample, names: string[]): string | undefined {
  const from = origin(values);
  return from === null ? undefined : names.at(round(from / 45) % names.length);
}

function details(value: number, at: Moment): string[] {
  const point = namePoint(at, at.voice === 'text' ? POINTS : SPOKEN_POINTS);
  const gust = at.values.gustKmh ?? 0;
  return [
    point ? `from ${point}` : [],
    gust - value >= LEAST_GUST_KMH ? `gusts ${sayDigits(at, gust, at.measures.wind)}` : [],
  ].flat();
}

/** The strongest wind at each time. The present has the rest of its hour to come. */
function peaksOf(at: Moment, stretch: Stretch): Known[] {
  return stretch.flatMap(({ time, values }) => {
    const thisHour = time === at.time ? valueAt(at.snapshot, 'gustKmh', time) : null;
    const speeds = [values.gustKmh, values.windKmh, thisHour].filter((speed) => speed !== null);
    return speeds.length > 0 ? { time, values, value: Math.max(...speeds) } : [];
  });
}

function gusts(at: Moment, ahead: Stretch): Line | null {
  const peak = ({ value }: Known): string => `to ${sayDigits(at, value, at.measures.wind)}`;
  return warning(at, peaksOf(at, ahead), STRONG_GUSTS, {
    name: () => 'strong gusts',
    coming: (worst, start) => `Gusts from ${start}, ${peak(worst)}`,
    lasting: (worst, when) => `Gusts ${peak(worst)} ${when}`,
    ending: (worst, end) => `Gusts ${peak(worst)}, easing by ${end}`,
    returning: (worst, end) => `Easing by ${end}, then gusts ${peak(worst)}`,
  });
}

/** A fresh breeze or more that is on its way, or on its way out. */
function change(at: Moment, ahead: Stretch): Line | null {
  const present = at.values.windKmh;
  const series = knownOf(ahead, 'windKmh');
  const high = extremesOf(series)?.high;
  if (present === null || !high || beaufortForce(high.value) < FRESH_BREEZE) return null;
  if (high.value - present >= CHANGE_KMH) {
    const text = `${beaufortBand(high.value).word} ${sayWhen(at, high.time)}`;
    return { weight: 'notable', text, focus: high };
  }
  const eased = series.find(({ value }) => present - value >= CHANGE_KMH);
  if (!eased) return null;
  return { weight: 'usual', text: `Easing by ${sayTime(at, eased.time)}`, focus: eased };
}

/** `builds from 09:00` and `eases by 21:00`, where the day's peak stands out. */
function shapeOf(at: Moment, series: Known[], peak: Known): string[] {
  const foot = (slope: Known[]): Known | undefined => {
    const drop = peak.value - (extremesOf(slope)?.low.value ?? peak.value);
    return drop < CHANGE_KMH
      ? undefined
      : slope.find(({ value }) => peak.value - value >= 0.75 * drop);
  };
  const builds = foot(series.filter(({ time }) => time < peak.time).reverse());
  const eases = foot(series.filter(({ time }) => time > peak.time));
  return [
    builds ? `builds from ${sayHour(at, builds.time)}` : [],
    eases ? `eases by ${sayHour(at, eases.time)}` : [],
  ].flat();
}

export const wind: Reading = {
  id: 'wind',
  title: 'Wind',
  field: 'windKmh',
  measure: (measures) => measures.wind,
  explanation:
    'The average ten metres up. Arrows point where it goes. Gusts last seconds, and do most of the damage.',
  chart: {
    paint: 'blue',
    floor: 0,
    leastSpan: 20,
    bands: BEAUFORT,
    companion: { field: 'gustKmh', label: 'Gusts' },
    bearing: towards,
  },

  word: (value) => beaufortBand(value).word,
  details,

  candidates: (at, ahead) => [
    gusts(at, ahead),
    change(at, ahead),
    trend(at, ahead, 'windKmh', at.measures.wind, LEAST_TREND_KMH),
  ],

  drawing: (value, at) => ({
    kind: 'compass',
    towards: towards(at.values),
    notes: details(value, at).map(capitalized),
  }),

  day(at, day, { high }) {
    const point = namePoint(high, SPOKEN_POINTS);
    const peak = extremesOf(peaksOf(at, day))?.high.value ?? high.value;
    const strength = [
      `up to ${say(at, high.value, at.measures.wind)}`,
      point && ` from the ${point}`,
      peak - high.value >= LEAST_GUST_KMH &&
        `, with gusts to ${sayDigits(at, peak, at.measures.wind)}`,
    ];
    const shape = shapeOf(at, knownOf(day, 'windKmh'), high).join(' and ');
    const text = [shape, strength.filter(Boolean).join('')].filter(Boolean).join(': ');
    return { text: capitalized(text), hazard: STRONG_GUSTS.isPast(peak), focus: high };
  },
};
