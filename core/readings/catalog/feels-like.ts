import { clamp } from '../../numbers';
import { amount } from '../../units';
import { DANGEROUS_COLD_C, DANGEROUS_HEAT_C } from '../../weather/thresholds';
import { vapourPressure } from '../../weather/vapour';
import { type Moment, say } from '../moment';
import { shownGap } from '../parts';
import type { Reading } from '../reading';

/** The drawing's half width. */
const WIDEST_GAP_C = 10;

/** A cause is named when it accounts for this much of the gap. */
const MAIN_SHARE = 0.4;

function gapFromAir(value: number, { values: { tempC }, measures }: Moment): number | null {
  return tempC === null ? null : shownGap(value, tempC, measures.temperature);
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

export const feelsLike: Reading = {
  id: 'feels-like',
  title: 'Feels like',
  field: 'feelsC',
  measure: (measures) => measures.temperature,
  tinted: true,
  explanation:
    'What the air does to your skin: wind carries warmth away, while sun and humid air add to it. Dress for this number.',
  chart: {
    tone: 'orange',
    leastSpan: 8,
    companion: { field: 'tempC', label: 'Air' },
    bands: [
      { from: -Infinity, word: 'Dangerous cold', tone: 'blue' },
      { from: DANGEROUS_COLD_C, word: '', tone: 'neutral' },
      { from: DANGEROUS_HEAT_C, word: 'Dangerous heat', tone: 'red' },
    ],
  },

  word(value, at) {
    const shown = amount(value, at.measures.temperature).metric;
    if (shown >= DANGEROUS_HEAT_C) return 'Dangerous heat';
    if (shown <= DANGEROUS_COLD_C) return 'Dangerous cold';
    const gap = gapFromAir(value, at);
    if (gap === null) return null;
    return gap === 0 ? 'The same' : gap > 0 ? 'Warmer' : 'Cooler';
  },

  line(value, at) {
    const gap = gapFromAir(value, at);
    if (gap === null) return null;
    if (gap === 0) return 'No different from the air';
    const size = say(at, Math.abs(gap), at.measures.temperatureGap);
    const cause = causeOf(gap, at);
    if (cause) return `${cause} ${gap > 0 ? 'adds' : 'takes off'} ${size}`;
    return `${size} ${gap > 0 ? 'above' : 'below'} the air`;
  },

  drawing(value, at) {
    const gap = gapFromAir(value, at);
    if (gap === null) return null;
    return { kind: 'gap', from: 0.5, to: 0.5 + clamp(gap / WIDEST_GAP_C, -1, 1) / 2 };
  },
};
