/** How the rain has changed since earlier scans, along its way and on the spot. */

import { nearestIndex } from '@/core/lists';

import { blend, createField, type Field, multiply } from './field';
import { type AgedScan, carry, type MotionField, velocityAt } from './motion';
import type { PyramidLevel } from './pyramid';

interface Change {
  /** In log rain, and 0 where either scan has no data. */
  change: Field;
  /** The share of each cell that both scans see. */
  seen: Field;
}

/** How the rain of level 1 has changed since the scans nearest to some ages. */
export function measureChanges(
  levels: PyramidLevel[],
  earlier: AgedScan[],
  motion: MotionField,
): Record<'moving' | 'resting', (ageMinutes: number) => Change> {
  const { rain, coverage } = levels[1]!;
  const velocity = velocityAt(motion, 1, levels);
  const ages = earlier.map(({ ageMinutes }) => ageMinutes);
  const since =
    (then: (scan: AgedScan) => PyramidLevel) =>
    (age: number): Change => {
      const scan = earlier[nearestIndex(ages, age)];
      if (!scan) return { change: createField(rain), seen: createField(rain) };
      const before = then(scan);
      // Changes add up like a random walk, so one over another span is scaled by the root.
      const scale = Math.sqrt(age / Math.max(scan.ageMinutes, age / 2));
      const seen = multiply(coverage, before.coverage);
      return { change: multiply(blend(rain, scale, before.rain, -scale), seen), seen };
    };
  return {
    moving: since((scan) => carry(scan, 1, velocity)),
    resting: since((scan) => scan.levels[1]!),
  };
}
