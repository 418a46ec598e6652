/** Sorts the cells of level 1, which are the network's nodes, for one lead. */

import type { Analysis } from './analysis';
import { nearest } from './field';
import type { Paths } from './paths';
import { createUnseen } from './unseen';

export interface Survey {
  /** The nodes where it may rain. All others are dry. */
  nodes: Int32Array;
  /** For every node, 1 if its weather comes from where the radar can't see. */
  unseen: Uint8Array;
  /** For every node, from 0 to 1, how steady the rain is that arrives there. */
  steadiness: Float32Array;
}

/** Nodes far from any coverage are left out. */
export function createSurveyor(analysis: Analysis): (paths: Paths) => Survey {
  const { width, height, values: coverage } = analysis.coverage(1);
  const unseenAt = createUnseen(analysis);

  return ({ lead, velocity, reach, mayRain }) => {
    const isUnseen = unseenAt(lead);
    const [east, south] = [velocity.east.values, velocity.south.values];
    const nodes = new Int32Array(width * height);
    const unseen = new Uint8Array(width * height);
    const steadiness = new Float32Array(width * height);
    let count = 0;
    for (let y = 0, node = 0; y < height; y++) {
      for (let x = 0; x < width; x++, node++) {
        if (coverage[node] === 0) continue;
        const fromX = x - reach * east[node]!;
        const fromY = y - reach * south[node]!;
        if (isUnseen(fromX, fromY)) unseen[node] = 1;
        if (!mayRain(x, y, fromX, fromY)) continue;
        nodes[count++] = node;
        steadiness[node] = nearest(analysis.steadiness, fromX, fromY);
      }
    }
    return { nodes: nodes.subarray(0, count), unseen, steadiness };
  };
}
