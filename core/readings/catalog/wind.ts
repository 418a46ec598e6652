import { BEAUFORT, beaufortBand, beaufortForce } from '../beaufort';
import { type Line, trend } from '../lines';
import type { Moment, HourValues, Stretch } from '../moment';
import type { Reading } from '../reading';
import { extremesOf, type KnownPoint, knownOf } from '../series';
import { capitalized, say, sayTime, sayWhen } from '../speech';
import { namePoint, originOf, POINTS, windShiftOf } from '../wind-shift';

const FRESH_BREEZE = 5;

/** About two forces. */
const CHANGE_KMH = 12;
const LEAST_TREND_KMH = 8;
const LEAST_GUST_KMH = 5;

function towards(values: HourValues['values']): number | null {
  const from = originOf(values);
  return from === null ? null : (from + 180) % 360;
}

/** `force 4 from SW` and `gusts 41 km/h`. */
function details(value: number, at: Moment): string[] {
  const point = namePoint(at, at.voice === 'text' ? POINTS.short : POINTS.long);
  const gust = at.values.gustKmh ?? 0;
  return [
    `force ${beaufortForce(value)}${point ? ` from ${point}` : ''}`,
    gust - value >= LEAST_GUST_KMH ? `gusts ${say(at, gust, at.measures.wind)}` : [],
  ].flat();
}

/** `Veering north-west by 00:00` */
function turning(at: Moment, stretch: Stretch): Line | null {
  const shift = windShiftOf(stretch);
  if (!shift) return null;
  const { way, reached } = shift;
  const text = `${way} ${namePoint(reached, POINTS.long)} by ${sayTime(at, reached.time)}`;
  return { weight: 'usual', text };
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
function shapeOf(at: Moment, series: KnownPoint[], peak: KnownPoint): string[] {
  const foot = (slope: KnownPoint[]): KnownPoint | undefined => {
    const drop = peak.value - (extremesOf(slope)?.low.value ?? peak.value);
    return drop < CHANGE_KMH
      ? undefined
      : slope.find(({ value }) => peak.value - value >= 0.75 * drop);
  };
  const builds = foot(series.filter(({ time }) => time < peak.time).reverse());
  const eases = foot(series.filter(({ time }) => time > peak.time));
  return [
    builds ? `builds from ${sayTime(at, builds.time)}` : [],
    eases ? `eases by ${sayTime(at, eases.time)}` : [],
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
  episodes: ['gale', 'gusts'],

  word: (value) => beaufortBand(value).word,
  details,

  candidates: (at, ahead) => [
    turning(at, ahead),
    change(at, ahead),
    trend(at, ahead, 'windKmh', at.measures.wind, LEAST_TREND_KMH),
  ],

  drawing: (value, at) => ({
    kind: 'compass',
    towards: towards(at.values),
    notes: details(value, at).map(capitalized),
  }),

  course(at, samples, { high }) {
    const point = namePoint(high, POINTS.long);
    const gust = extremesOf(knownOf(samples, 'gustKmh'))?.high.value ?? high.value;
    const strength = [
      `up to ${say(at, high.value, at.measures.wind)}`,
      point && ` from the ${point}`,
      gust - high.value >= LEAST_GUST_KMH && `, with gusts to ${say(at, gust, at.measures.wind)}`,
    ];
    const shape = shapeOf(at, knownOf(samples, 'windKmh'), high).join(' and ');
    const text = [shape, strength.filter(Boolean).join('')].filter(Boolean).join(': ');
    const turn = turning(at, samples);
    return { sentences: [capitalized(text), ...(turn ? [turn.text] : [])], focus: high };
  },
};
