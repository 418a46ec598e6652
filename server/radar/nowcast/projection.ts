/**
 * The network's first layer is linear, so each cell's share of it is worked out once and not at
 * every lead: coarse levels first, and only for the cells that are asked for. Working out all
 * cells makes a nowcast 4% slower on a rainy day, and wastes more on a dry one.
 */

import type { Layer } from './analysis';
import { rescale, type Size } from './field';
import { weightsOf } from './model';

export interface Projection extends Size {
  units: number;
  /** For each cell, a sum for each unit. */
  sums: Float32Array;
  isDone: Uint8Array;
  workOut: (cell: number) => void;
}

/** Sets `into`, from `start` on, to `base` plus the sums at a position between cells. */
export function addSums(
  { width, height, units, sums, isDone, workOut }: Projection,
  x: number,
  y: number,
  base: Float32Array,
  into: Float32Array,
  start: number,
): void {
  const u = x < 0 ? 0 : x > width - 1 ? width - 1 : x;
  const v = y < 0 ? 0 : y > height - 1 ? height - 1 : y;
  const left = u | 0;
  const top = v | 0;
  const cell = top * width + left;
  const right = left < width - 1 ? 1 : 0;
  const below = top < height - 1 ? cell + width : cell;
  if (!isDone[cell]) workOut(cell);
  if (!isDone[cell + right]) workOut(cell + right);
  if (!isDone[below]) workOut(below);
  if (!isDone[below + right]) workOut(below + right);

  const a = (cell * units) | 0;
  const b = ((cell + right) * units) | 0;
  const c = (below * units) | 0;
  const d = ((below + right) * units) | 0;
  const ofD = (u - left) * (v - top);
  const ofB = u - left - ofD;
  const ofC = v - top - ofD;
  const ofA = 1 - ofB - ofC - ofD;
  for (let unit = 0; unit < units; unit++) {
    const upper = ofA * sums[a + unit]! + ofB * sums[b + unit]!;
    into[start + unit] = base[unit]! + upper + (ofC * sums[c + unit]! + ofD * sums[d + unit]!);
  }
}

/** Adds the inputs times their weights, which lie input by input, to `into` from `start` on. */
export function addProducts(
  inputs: Float32Array,
  weights: Float32Array,
  units: number,
  into: Float32Array,
  start: number,
): void {
  let unit = 0;
  // Four units at a time stay in registers, which saves 8 to 15% of a nowcast's time.
  for (; unit + 4 <= units; unit += 4) {
    let a = 0;
    let b = 0;
    let c = 0;
    let d = 0;
    for (let input = 0, at = unit; input < inputs.length; input++, at += units) {
      const value = inputs[input]!;
      a += value * weights[at]!;
      b += value * weights[at + 1]!;
      c += value * weights[at + 2]!;
      d += value * weights[at + 3]!;
    }
    into[start + unit]! += a;
    into[start + unit + 1]! += b;
    into[start + unit + 2]! += c;
    into[start + unit + 3]! += d;
  }
  for (; unit < units; unit++) {
    let sum = 0;
    for (let input = 0; input < inputs.length; input++) {
      sum += inputs[input]! * weights[input * units + unit]!;
    }
    into[start + unit]! += sum;
  }
}

/** The sums of the layers of a level and all coarser ones, at that level's size. */
export function project(
  layers: Layer[],
  group: Record<string, number[]>,
  units: number,
  level: number,
): Projection {
  const own = layers.filter((layer) => layer.level === level);
  const hasCoarser = layers.some((layer) => layer.level > level);
  const coarser = hasCoarser ? project(layers, group, units, level + 1) : null;
  const { width, height } = own[0]!.field;
  const fields = own.map(({ field }) => field.values);
  const weights = weightsOf(
    group,
    own.map(({ name }) => name),
  );
  const inputs = new Float32Array(own.length);
  const sums = new Float32Array(width * height * units);
  const isDone = new Uint8Array(width * height);
  const none = new Float32Array(units);

  function workOut(cell: number): void {
    isDone[cell] = 1;
    if (coarser) {
      const [x, y] = [rescale(cell % width, 2), rescale((cell / width) | 0, 2)];
      addSums(coarser, x, y, none, sums, cell * units);
    }
    for (let input = 0; input < fields.length; input++) inputs[input] = fields[input]![cell]!;
    addProducts(inputs, weights, units, sums, cell * units);
  }

  return { width, height, units, sums, isDone, workOut };
}
