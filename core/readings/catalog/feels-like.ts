import { round } from '../../numbers';
import { EPISODE_RULES } from '../../weather/episode-kinds';
import { vapourPressure } from '../../weather/vapour';
import { type Line, nextTurn, trend } from '../lines';
import type { Moment } from '../moment';
import type { Reading } from '../reading';
import { sayGap, sayRange } from '../speech';

import { FELT_C } from './temperature';

/** A cause is named when it accounts for this much of the gap. */
const MAIN_SHARE = 0.4;

const DANGERS = ['heat', 'cold'] as const;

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
  },
  episodes: DANGERS,

  word(value, at) {
    const danger = DANGERS.find((kind) => EPISODE_RULES[kind].measure({ feelsC: value }) !== false);
    if (danger) return EPISODE_RULES[danger].name;
    const gap = gapFromAir(at);
    if (gap === null) return null;
    return gap === 0 ? 'About the same' : gap > 0 ? 'Warmer' : 'Cooler';
  },

  candidates: (at, ahead) => [
    cause(at),
    nextTurn(at, 'feelsC'),
    trend(at, ahead, 'feelsC', at.measures.temperature, 2),
  ],

  drawing: () => ({ kind: 'curve' }),

  course: (at, _samples, extremes) => ({
    sentences: [sayRange(at, extremes, at.measures.temperature, FELT_C)],
    focus: extremes.high,
  }),
};
