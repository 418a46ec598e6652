/** Measures how little the rain has changed. `steady.ts` acts on it. */

import { clamp } from '@/core/numbers';

import { createField, type Field } from './field';

/** Steadiness is judged over about 18 km. */
export const STEADY_LEVEL = 3;

/** Log rain is wholly steady if it changed by the first share in 20 minutes, and not at all from the second. */
const CHANGE = { steady: 0.04, unsteady: 0.08 };
/** Scans that span less than this show less change than there is. */
const SHORT_MINUTES = 10;
/** With less log rain than this around, there is nothing to judge. */
const FAINT = 0.02;

/** From 0 to 1, given the size of the change and the rain that it was measured on. */
export function steadinessOf(change: Field, rain: Field, spanMinutes: number): Field {
  const { steady, unsteady } = CHANGE;
  const scale = Math.sqrt(Math.max(1, SHORT_MINUTES / spanMinutes));
  const steadiness = createField(rain);
  rain.values.forEach((log, at) => {
    if (log < FAINT) return;
    const share = (scale * change.values[at]!) / log;
    steadiness.values[at] = clamp((unsteady - share) / (unsteady - steady), 0, 1);
  });
  return steadiness;
}
