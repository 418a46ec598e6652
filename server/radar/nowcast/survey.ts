/** Sorts the cells of level 1, which are the network's nodes, for one lead. */

import type { Field } from './field';
import type { Paths } from './paths';

export interface Survey {
  /** The nodes where it may rain. All others are dry. */
  nodes: Int32Array;
  /** For every node, 1 if its weather comes from where the radar can't see. */
  unseen: Uint8Array;
}

/** Nodes where `coverage` is 0 are left out. */
export function survey({ width, height, values: coverage }: Field, paths: Paths): Survey {
  const { velocity, reach, mayRain, isUnseen } = paths;
  const [east, south] = [velocity.east.values, velocity.south.values];
  const nodes = new Int32Array(width * height);
  const unseen = new Uint8Array(width * height);
  let count = 0;
  for (let y = 0, node = 0; y < height; y++) {
    for (let x = 0; x < width; x++, node++) {
      if (coverage[node] === 0) continue;
      const fromX = x - reach * east[node]!;
      const fromY = y - reach * south[node]!;
      if (isUnseen(fromX, fromY)) unseen[node] = 1;
      if (mayRain(x, y, fromX, fromY)) nodes[count++] = node;
    }
  }
  return { nodes: nodes.subarray(0, count), unseen };
}
