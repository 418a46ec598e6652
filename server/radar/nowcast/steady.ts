/**
 * Rain that doesn't change stays what it is. The network has only met rain that grows and fades,
 * and left to itself would swell a steady band for ten minutes and then let it die.
 */

import { type Field, sample } from './field';
import type { Paths } from './paths';
import type { Survey } from './survey';

/** Steady rain is drawn as it is, but its chances keep some of the network's caution. */
const TRUST = 0.7;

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
