import { round } from '../../numbers';
import { DANGEROUS_COLD_C, DANGEROUS_HEAT_C } from '../../weather/thresholds';
import { vapourPressure } from '../../weather/vapour';
import { sayRange } from '../days';
import { type Line, nextTurn, trend } from '../lines';
import type { Moment } from '../moment';
import type { Reading } from '../reading';
import { type Known, knownOf } from '../series';
import { capitalized, say, sayGap } from '../speech';
import { type Limit, saySpells, spellsOf, warning } from '../spells';

import { FELT_C } from './temperature';

/** A cause is named when it accounts for this much of the gap. */
const MAIN_SHARE = 0.4;

type Danger = Limit & { name: 'heat' | 'cold' };

const HEAT: Danger = {
  name: 'heat',
  isPast: (felt) => round(felt) >= DANGEROUS_HEAT_C,
  worse: 'up',
};
const COLD: Danger = {
  name: 'cold',
  isPast: (felt) => round(felt) <= DANGEROUS_COLD_C,
  worse: 'down',
};
const DANGERS = [HEAT, COLD];

function danger(at: Moment, series: Known[], limit: Danger): Line | null {
  const name = capitalized(limit.name);
  const felt = ({ value }: Known): string => say(at, value, at.measures.temperature);
  return warning(at, series, limit, {
    name: () => `dangerous ${limit.name}`,
    coming: (worst, start) => `Dangerous ${limit.name} from ${start}, to ${felt(worst)}`,
    lasting: (worst, when) => `${name} holds, ${felt(worst)} ${when}`,
    ending: (worst, end, worsens) =>
      worsens ? `${name} to ${felt(worst)}, easing by ${end}` : `${name} easing by ${end}`,
    returning: (worst, end) => `${name} eases by ${end}, then back to ${felt(worst)}`,
  });
}

/** Zero where it is too small to feel. */
function gapFromAir({ values: { feelsC, tempC } }: Moment): number | null {
  if (feelsC === null || tempC === null) return null;
  return round(Math.abs(feelsC - tempC), 2) < FELT_C ? 0 : feelsC - tempC;
}

/** Weighs the terms of Steadman's apparent temperature, which is what the provider computes. */
function causeOf(gap: number, { values }: Moment): string | null {
  const { windKmh, dewPointC, humidityPct, isDay, uv } = values;
  const explains = (effect: number | null): boolean =>
    effect !== null && effect / gap >= MAIN_SHARE;
  const wind = windKmh === null ? null : -0.15 * windKmh;
  const moisture = dewPointC === null ? null : 0.35 * vapourPressure(dewPointC) - 4.25;

  if (explains(wind)) return 'Wind';
  if (explains(moisture) && gap > 0) return 'Humidity';
  // Cold air holds little vapour even in fog, when nobody would call it dry.
  if (explains(moisture)) return (humidityPct ?? 100) < 50 ? 'Dry air' : null;
  return gap > 0 && moisture !== null && isDay === 1 && (uv ?? 0) >= 3 ? 'Sun' : null;
}

function cause(at: Moment): Line | null {
  const gap = gapFromAir(at);
  const name = gap && causeOf(gap, at);
  if (!gap || !name) return null;
  const { tempC, feelsC } = at.values;
  const size = sayGap(at, Number(tempC), Number(feelsC), at.measures.temperature);
  return { weight: 'usual', text: `${name} ${gap > 0 ? 'adds' : 'takes off'} ${size}` };
}

export const feelsLike: Reading = {
  id: 'feels-like',
  title: 'Feels like',
  field: 'feelsC',
  measure: (measures) => measures.temperature,
  explanation:
    'What the air does to your skin: wind carries warmth away, while sun and humid air add to it. Dress for this number.',
  chart: {
    paint: 'warmth',
    leastSpan: 6,
    companion: { field: 'tempC', label: 'Air' },
    zones: [
      { limit: DANGEROUS_COLD_C, side: 'below', name: 'Dangerous cold', tone: 'violet' },
      { limit: DANGEROUS_HEAT_C, side: 'above', name: 'Dangerous heat', tone: 'red' },
    ],
  },

  word(value, at) {
    const present = DANGERS.find(({ isPast }) => isPast(value));
    if (present) return `Dangerous ${present.name}`;
    const gap = gapFromAir(at);
    if (gap === null) return null;
    return gap === 0 ? 'About the same' : gap > 0 ? 'Warmer' : 'Cooler';
  },

  candidates: (at, ahead) => [
    ...DANGERS.map((limit) => danger(at, knownOf(ahead, 'feelsC'), limit)),
    cause(at),
    nextTurn(at, 'feelsC'),
    trend(at, ahead, 'feelsC', at.measures.temperature, 2),
  ],

  drawing: () => ({ kind: 'curve' }),

  day(at, day, extremes) {
    const dangers = DANGERS.flatMap((limit) => {
      const spells = spellsOf(knownOf(day, 'feelsC'), limit);
      return spells.length > 0 ? `with dangerous ${limit.name} ${saySpells(at, day, spells)}` : [];
    });
    const range = capitalized(sayRange(at, extremes, at.measures.temperature, FELT_C));
    const focus = COLD.isPast(extremes.low.value) ? extremes.low : extremes.high;
    return { text: [range, ...dangers].join(', '), hazard: dangers.length > 0, focus };
  },
};
