/**
 * Rain that doesn't change stays what it is. The network has only met rain that grows and fades,
 * and left to itself would swell a steady band for ten minutes and then let it die.
 */

import { clamp } from '@/core/numbers';

import { createField, type Field, sample } from './field';
import type { Paths } from './paths';
import type { Survey } from './survey';

/** Steadiness is judged over about 18 km. */
export const STEADY_LEVEL = 3;

/** Log rain is wholly steady if it changed by the first share in 20 minutes, and not at all from the second. */
const CHANGE = { steady: 0.04, unsteady: 0.08 };
/** Scans that span less than this show less change than there is. */
const SHORT_MINUTES = 10;
/** With less log rain than this around, there is nothing to judge. */
const FAINT = 0.02;
/** Steady rain is drawn as it is, but its chances keep some of the network's caution. */
const TRUST = 0.7;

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

/** Where rain is steady, moves a chance or a bound of the range towards the scan's, carried along. */
export function leanToScan(
  { width, values }: Field,
  scanned: Field,
  { velocity, reach }: Paths,
  { nodes, steadiness }: Survey,
): void {
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index]!;
    if (steadiness[node] === 0) continue;
    const fromX = (node % width) - reach * velocity.east.values[node]!;
    const fromY = ((node / width) | 0) - reach * velocity.south.values[node]!;
    values[node]! += TRUST * steadiness[node]! * (sample(scanned, fromX, fromY) - values[node]!);
  }
}
