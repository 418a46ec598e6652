/** Dense motion by Lucas-Kanade, from coarse to fine, fitted to all the earlier scans at once. */

import { blur, createField, type Field, rescale, sample } from './field';
import { PARAMETERS } from './parameters';
import type { Level } from './pyramid';

/** Motion is held at this level of the pyramid. */
export const MOTION_LEVEL = 3;

/** The level that each round of the fit looks at. */
const ROUNDS = [4, 4, 3, 3, 2, 2, 1, 1, 1];

const WELL_COVERED = 0.9;
const FLAT = 1e-4;

/** The pull of the whole area's mean motion, which decides where there is no rain to follow. */
const MEAN_WEIGHT = 0.002;

/** In working cells per minute. */
export interface Motion {
  east: Field;
  south: Field;
}

export interface EarlierScan {
  /** Its pyramid from level 1 on: the finest is never needed. */
  coarseLevels: Level[];
  ageMinutes: number;
}

/** The sums of the normal equations: xx, xy, yy, and the two right-hand sides. */
type Equations = [Field, Field, Field, Field, Field];

function gather(latest: Level, earlier: EarlierScan[], level: number, motion: Motion): Equations {
  const sums = [0, 1, 2, 3, 4].map(() =>
    createField(motion.east.width, motion.east.height),
  ) as Equations;
  const [xx, xy, yy, xt, yt] = sums.map((sum) => sum.values) as [
    Float32Array,
    Float32Array,
    Float32Array,
    Float32Array,
    Float32Array,
  ];
  const { width, height, values } = latest.rain;
  const seen = latest.coverage.values;
  const cellSize = 2 ** level;
  const ratio = 2 ** (MOTION_LEVEL - level);
  const tolerance = PARAMETERS.mismatchTolerance ** 2;

  for (let y = 1; y < height - 1; y++) {
    for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
      const slopeX = (values[at + 1]! - values[at - 1]!) / 2;
      const slopeY = (values[at + width]! - values[at - width]!) / 2;
      if (slopeX * slopeX + slopeY * slopeY < FLAT || seen[at]! < WELL_COVERED) continue;

      const east = sample(motion.east, rescale(x, ratio), rescale(y, ratio));
      const south = sample(motion.south, rescale(x, ratio), rescale(y, ratio));
      let weights = 0;
      let pull = 0;
      for (const { coarseLevels, ageMinutes } of earlier) {
        const { rain, coverage } = coarseLevels[level - 1]!;
        const reach = ageMinutes / cellSize;
        const fromX = x - east * reach;
        const fromY = y - south * reach;
        if (fromX < 0 || fromY < 0 || fromX > width - 1 || fromY > height - 1) continue;
        if (coverage.values[((fromY + 0.5) | 0) * width + ((fromX + 0.5) | 0)]! < WELL_COVERED)
          continue;
        const mismatch = sample(rain, fromX, fromY) - values[at]!;
        const weight = tolerance / (tolerance + mismatch * mismatch);
        weights += weight * reach;
        pull += weight * mismatch;
      }

      const node = Math.floor(y / ratio) * motion.east.width + Math.floor(x / ratio);
      const target = weights * (slopeX * east + slopeY * south) + pull;
      xx[node]! += weights * slopeX * slopeX;
      xy[node]! += weights * slopeX * slopeY;
      yy[node]! += weights * slopeY * slopeY;
      xt[node]! += slopeX * target;
      yt[node]! += slopeY * target;
    }
  }
  return sums;
}

/** Sums over the window, a wider one and the whole area, so that every node has an answer. */
function pool(sum: Field, radius: number): Field {
  const near = blur(sum, radius);
  const wide = blur(near, 4 * radius).values;
  let total = 0;
  for (const value of sum.values) total += value;
  const mean = (MEAN_WEIGHT * total) / wide.length;
  for (let node = 0; node < wide.length; node++) {
    near.values[node]! += PARAMETERS.wideWindowWeight * wide[node]! + mean;
  }
  return near;
}

function solve([xx, xy, yy, xt, yt]: Equations, { east, south }: Motion): void {
  for (let node = 0; node < east.values.length; node++) {
    // A straight front shows no motion along itself: there the last estimate holds.
    const inertia = 0.02 * (xx.values[node]! + yy.values[node]!) + 1e-12;
    const a = xx.values[node]! + inertia;
    const b = xy.values[node]!;
    const d = yy.values[node]! + inertia;
    const p = xt.values[node]! + inertia * east.values[node]!;
    const q = yt.values[node]! + inertia * south.values[node]!;
    east.values[node] = (d * p - b * q) / (a * d - b * b);
    south.values[node] = (a * q - b * p) / (a * d - b * b);
  }
}

export function estimateMotion(levels: Level[], earlier: EarlierScan[], cellKm: number): Motion {
  const { width, height } = levels[MOTION_LEVEL]!.rain;
  const motion = { east: createField(width, height), south: createField(width, height) };
  for (const level of ROUNDS) {
    const windowKm = Math.max(PARAMETERS.motionWindowKm, 3 * cellKm * 2 ** level);
    const radius = windowKm / (cellKm * 2 ** MOTION_LEVEL);
    const sums = gather(levels[level]!, earlier, level, motion);
    solve(sums.map((sum) => pool(sum, radius)) as Equations, motion);
  }
  return motion;
}
