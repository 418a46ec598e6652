/** Dense motion by Lucas-Kanade, from coarse to fine, fitted to all the recent scans at once. */

import { blend, createField, type Field, sample, smooth, spread } from './field';
import { atLevel, type PyramidLevel } from './pyramid';

/** Motion is held at this level of the pyramid. */
export const MOTION_LEVEL = 3;

/** The level that each round looks at: first the broad pattern, then single showers. */
const PATTERN_ROUNDS = [4, 3, 3, 2, 2];
const SHOWER_ROUNDS = [1, 1];
/** The pattern moves by growing on one side too, which outlasts the showers in it. */
const PATTERN_SHARE = 0.4;

const OLDEST_MINUTES = 35;
/** An earlier scan counts for half as much with each such span. */
const HALF_WEIGHT_MINUTES = 30;
/** A mismatch beyond this, in log rain, is growth and says little about motion. */
const TOLERANCE = 0.5;
const WELL_COVERED = 0.9;
const FLAT = 1e-5;

/** In cells of level 0 per minute. */
export interface Velocity {
  east: Field;
  south: Field;
}

export interface MotionField extends Velocity {
  /** The pattern's velocity less that of the showers in it. */
  drift: Velocity;
}

export interface AgedScan {
  levels: PyramidLevel[];
  ageMinutes: number;
}

export function velocityAt(velocity: Velocity, level: number, levels: PyramidLevel[]): Velocity {
  return {
    east: atLevel(velocity.east, MOTION_LEVEL, level, levels),
    south: atLevel(velocity.south, MOTION_LEVEL, level, levels),
  };
}

/** An earlier scan's level, carried to the present by a velocity of that level's size. */
export function carry(
  { levels, ageMinutes }: AgedScan,
  level: number,
  velocity: Velocity,
): PyramidLevel {
  const { rain, coverage } = levels[level]!;
  const { width, height } = rain;
  const carried = { rain: createField(rain), coverage: createField(rain) };
  const [rains, seen] = [carried.rain.values, carried.coverage.values];
  const [east, south] = [velocity.east.values, velocity.south.values];
  const reach = ageMinutes / 2 ** level;
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const fromX = x - east[at]! * reach;
      const fromY = y - south[at]! * reach;
      if (fromX < 0 || fromY < 0 || fromX > width - 1 || fromY > height - 1) continue;
      seen[at] = coverage.values[((fromY + 0.5) | 0) * width + ((fromX + 0.5) | 0)]!;
      if (seen[at]! > 0) rains[at] = sample(rain, fromX, fromY);
    }
  }
  return carried;
}

/** The sums of the normal equations: xx, xy, yy, and the two right-hand sides. */
type Equations<Sum = Field> = [Sum, Sum, Sum, Sum, Sum];

function gather(
  levels: PyramidLevel[],
  earlier: AgedScan[],
  level: number,
  guess: Velocity,
): Equations {
  const sumLevel = Math.max(level, MOTION_LEVEL);
  const size = levels[sumLevel]!.rain;
  const sums = Array.from({ length: 5 }, () => createField(size));
  const [xx, xy, yy, xt, yt] = sums.map(({ values }) => values) as Equations<Float32Array>;
  const velocity = velocityAt(guess, level, levels);
  const [east, south] = [velocity.east.values, velocity.south.values];
  const { width, height, values: now } = levels[level]!.rain;
  const seenNow = levels[level]!.coverage.values;
  const shift = sumLevel - level;

  for (const scan of earlier) {
    const carried = carry(scan, level, velocity);
    const [then, seenThen] = [carried.rain.values, carried.coverage.values];
    const reach = scan.ageMinutes / 2 ** level;
    const worth = scan.ageMinutes * 0.5 ** (scan.ageMinutes / HALF_WEIGHT_MINUTES);
    for (let y = 1; y < height - 1; y++) {
      for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
        const up = at - width;
        const down = at + width;
        const a = now[at - 1]! + now[at + 1]! + now[up]! + now[down]!;
        if (a === 0 || seenNow[at]! < WELL_COVERED) continue;
        const slopeX = (now[at + 1]! - now[at - 1]! + then[at + 1]! - then[at - 1]!) / 4;
        const slopeY = (now[down]! - now[up]! + then[down]! - then[up]!) / 4;
        if (slopeX * slopeX + slopeY * slopeY < FLAT) continue;
        const seenAround = seenThen[at - 1]! * seenThen[at + 1]! * seenThen[up]! * seenThen[down]!;
        if (seenThen[at]! < WELL_COVERED || !seenAround) continue;

        // Rain that is in only one of the two scans has appeared or gone, and hasn't moved.
        const b = then[at - 1]! + then[at + 1]! + then[up]! + then[down]!;
        const shared = (a * b) / (a * a + b * b);
        const mismatch = then[at]! - now[at]!;
        const weight = (worth * shared) / (1 + (mismatch / TOLERANCE) ** 2);
        const target = weight * (slopeX * east[at]! + slopeY * south[at]! + mismatch / reach);
        const sum = (y >> shift) * size.width + (x >> shift);
        xx[sum]! += weight * slopeX * slopeX;
        xy[sum]! += weight * slopeX * slopeY;
        yy[sum]! += weight * slopeY * slopeY;
        xt[sum]! += slopeX * target;
        yt[sum]! += slopeY * target;
      }
    }
  }
  return sums.map((sum) => atLevel(sum, sumLevel, MOTION_LEVEL, levels)) as Equations;
}

/** Sums over a window, and faintly over wider ones, so that dry places near rain have an answer. */
function pool(sum: Field, level: number): Float32Array {
  const near = level >= MOTION_LEVEL ? spread(sum, 1) : blend(sum, 0.5, smooth(sum), 0.5);
  return blend(near, 1, blend(spread(sum, 2), 0.15, spread(sum, 3), 0.01), 1).values;
}

function solve([xx, xy, yy, xt, yt]: Equations<Float32Array>, guess: Velocity): Velocity {
  const [east, south] = [createField(guess.east), createField(guess.south)];
  for (let at = 0; at < xx.length; at++) {
    // A straight front shows no motion along itself: there the last guess holds.
    const inertia = 0.02 * (xx[at]! + yy[at]!) + 1e-8;
    const a = xx[at]! + inertia;
    const b = xy[at]!;
    const d = yy[at]! + inertia;
    const p = xt[at]! + inertia * guess.east.values[at]!;
    const q = yt[at]! + inertia * guess.south.values[at]!;
    east.values[at] = (d * p - b * q) / (a * d - b * b);
    south.values[at] = (a * q - b * p) / (a * d - b * b);
  }
  return { east, south };
}

export function mix(a: Velocity, share: number, b: Velocity, otherShare: number): Velocity {
  return {
    east: blend(a.east, share, b.east, otherShare),
    south: blend(a.south, share, b.south, otherShare),
  };
}

/** `earlier` comes newest first. */
export function estimateMotion(levels: PyramidLevel[], earlier: AgedScan[]): MotionField {
  const recent = earlier.filter((scan, order) => order === 0 || scan.ageMinutes <= OLDEST_MINUTES);
  const refine = (guess: Velocity, level: number): Velocity => {
    const sums = gather(levels, recent, level, guess).map((sum) => pool(sum, level));
    return solve(sums as Equations<Float32Array>, guess);
  };
  const still = createField(levels[MOTION_LEVEL]!.rain);
  const pattern = PATTERN_ROUNDS.reduce(refine, { east: still, south: still });
  const showers = SHOWER_ROUNDS.reduce(refine, pattern);
  return {
    ...mix(pattern, PATTERN_SHARE, showers, 1 - PATTERN_SHARE),
    drift: mix(pattern, 1, showers, -1),
  };
}

/** The velocity of the rain that reaches each place after some minutes, if rain keeps its course. */
export function arriving({ east, south }: Velocity, minutes: number): Velocity {
  const result = { east: createField(east), south: createField(south) };
  const reach = minutes / 2 ** MOTION_LEVEL;
  for (let y = 0, at = 0; y < east.height; y++) {
    for (let x = 0; x < east.width; x++, at++) {
      let u = east.values[at]!;
      let v = south.values[at]!;
      // Each guess moves only part of the way, or converging rain would make them swing.
      for (let guess = 0; guess < 4; guess++) {
        const share = guess === 0 ? 1 : 0.6;
        const fromX = x - u * reach;
        const fromY = y - v * reach;
        u += share * (sample(east, fromX, fromY) - u);
        v += share * (sample(south, fromX, fromY) - v);
      }
      result.east.values[at] = u;
      result.south.values[at] = v;
    }
  }
  return result;
}
