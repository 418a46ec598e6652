/**
 * The network's first layer is linear, so each cell's share of it is worked out once and not at
 * every lead: coarse levels first, and only for the cells that are asked for.
 */

import type { Layer } from './analysis';
import { rescale } from './field';
import { weightsOf } from './model';

export interface Projection {
  width: number;
  height: number;
  /** For each cell, a sum for each unit. */
  sums: Float32Array;
  /** Where a cell's sums start, after making sure of them. */
  startOf: (x: number, y: number) => number;
}

/** Adds the sums at a position between cells to `into`, from `start` on. */
export function addSums(
  { width, height, sums, startOf }: Projection,
  x: number,
  y: number,
  units: number,
  into: Float32Array,
  start: number,
): void {
  const u = x < 0 ? 0 : x > width - 1 ? width - 1 : x;
  const v = y < 0 ? 0 : y > height - 1 ? height - 1 : y;
  const left = u | 0;
  const top = v | 0;
  const right = left < width - 1 ? left + 1 : left;
  const bottom = top < height - 1 ? top + 1 : top;
  const a = startOf(left, top);
  const b = startOf(right, top);
  const c = startOf(left, bottom);
  const d = startOf(right, bottom);
  const ofD = (u - left) * (v - top);
  const ofB = u - left - ofD;
  const ofC = v - top - ofD;
  const ofA = 1 - ofB - ofC - ofD;
  for (let unit = 0; unit < units; unit++) {
    into[start + unit]! +=
      ofA * sums[a + unit]! + ofB * sums[b + unit]! + ofC * sums[c + unit]! + ofD * sums[d + unit]!;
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
  // Four units at a time stay in registers, which doubles the speed.
  for (let unit = 0; unit < units; unit += 4) {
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
}

/** The sums of the layers of a level and all coarser ones, at that level's size. */
export function project(
  layers: Layer[],
  group: Record<string, number[]>,
  units: number,
  level = 1,
): Projection {
  const own = layers.filter((layer) => layer.level === level);
  const hasCoarser = layers.some((layer) => layer.level > level);
  const coarser = hasCoarser ? project(layers, group, units, level + 1) : null;
  const { width, height } = own[0]!.field;
  const fields = own.map(({ field }) => field.values);
  const weights = Float32Array.from(own.flatMap(({ name }) => weightsOf(group, name)));
  const inputs = new Float32Array(own.length);
  const sums = new Float32Array(width * height * units);
  const isDone = new Uint8Array(width * height);

  function workOut(x: number, y: number, at: number): void {
    isDone[at] = 1;
    for (let input = 0; input < fields.length; input++) inputs[input] = fields[input]![at]!;
    addProducts(inputs, weights, units, sums, at * units);
    if (coarser) addSums(coarser, rescale(x, 2), rescale(y, 2), units, sums, at * units);
  }

  function startOf(x: number, y: number): number {
    const at = y * width + x;
    if (!isDone[at]) workOut(x, y, at);
    return at * units;
  }

  return { width, height, sums, startOf };
}
