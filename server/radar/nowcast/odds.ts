/** Runs the network on its nodes, for one lead at a time. */

import type { Analysis } from './analysis';
import { rescale, type Size } from './field';
import { type Model, RATES, weightsOf } from './model';
import { LEAD_INPUTS, PATH_INPUTS, type Paths } from './paths';
import { addSums, project } from './projection';

/** From here the odds are so smooth that every other node, as on a chessboard, is averaged. */
const SMOOTH_MINUTES = 30;
/** Each rate is at least this much less likely than the one before, in log odds. */
const LEAST_GAP = 0.1;

export interface Odds extends Size {
  nodes: Int32Array;
  /** For each of the nodes, the log odds of reaching each of `RATES`. */
  logOdds: Float32Array;
}

/**
 * Finishes the units' sums with the path's inputs, whose weights lie unit by unit, and writes the
 * log odds. This is the nowcast's hottest loop, so both are spelled out to stay in registers.
 */
function writeOdds(
  sums: Float64Array,
  path: Float32Array,
  weights: Float64Array,
  output: Float64Array,
  into: Float32Array,
  at: number,
): void {
  const p0 = path[0]!;
  const p1 = path[1]!;
  const p2 = path[2]!;
  const p3 = path[3]!;
  const p4 = path[4]!;
  const p5 = path[5]!;
  const p6 = path[6]!;
  const p7 = path[7]!;
  const p8 = path[8]!;
  const p9 = path[9]!;
  const last = sums.length * RATES.length;
  let a = output[last]!;
  let b = output[last + 1]!;
  let c = output[last + 2]!;
  let d = output[last + 3]!;
  let e = output[last + 4]!;
  let f = output[last + 5]!;
  for (let unit = 0; unit < sums.length; unit++) {
    const w = unit * PATH_INPUTS.length;
    let sum = sums[unit]! + p0 * weights[w]! + p1 * weights[w + 1]! + p2 * weights[w + 2]!;
    sum += p3 * weights[w + 3]! + p4 * weights[w + 4]! + p5 * weights[w + 5]!;
    sum +=
      p6 * weights[w + 6]! + p7 * weights[w + 7]! + p8 * weights[w + 8]! + p9 * weights[w + 9]!;
    if (sum <= 0) continue;
    const row = unit * RATES.length;
    a += sum * output[row]!;
    b += sum * output[row + 1]!;
    c += sum * output[row + 2]!;
    d += sum * output[row + 3]!;
    e += sum * output[row + 4]!;
    f += sum * output[row + 5]!;
  }
  into[at] = a;
  into[at + 1] = b = Math.min(b, a - LEAST_GAP);
  into[at + 2] = c = Math.min(c, b - LEAST_GAP);
  into[at + 3] = d = Math.min(d, c - LEAST_GAP);
  into[at + 4] = e = Math.min(e, d - LEAST_GAP);
  into[at + 5] = Math.min(f, e - LEAST_GAP);
}

/** `indexOf` gives each node's place in the odds, or -1. */
function isSurrounded(indexOf: Int32Array, node: number, width: number): boolean {
  return (
    (indexOf[node - 1]! | indexOf[node + 1]! | indexOf[node - width]! | indexOf[node + width]!) >= 0
  );
}

function averageAround(
  logOdds: Float32Array,
  indexOf: Int32Array,
  node: number,
  width: number,
): void {
  const count = RATES.length;
  const own = count * indexOf[node]!;
  const west = count * indexOf[node - 1]!;
  const east = count * indexOf[node + 1]!;
  const north = count * indexOf[node - width]!;
  const south = count * indexOf[node + width]!;
  for (let rate = 0; rate < count; rate++) {
    const across = logOdds[west + rate]! + logOdds[east + rate]!;
    logOdds[own + rate] = (across + logOdds[north + rate]! + logOdds[south + rate]!) / 4;
  }
}

export function createOdds(
  analysis: Analysis,
  model: Model,
): (paths: Paths, nodes: Int32Array) => Odds {
  const units = model.bias.length;
  const source = project(analysis.source, model.source, units, 1);
  const place = project(analysis.place, model.place, units, 2);
  const pathWeights = Float64Array.from(
    model.bias.flatMap((_, unit) => PATH_INPUTS.map((name) => weightsOf(model.path, name)[unit]!)),
  );
  const leadWeights = LEAD_INPUTS.map((name) => weightsOf(model.lead, name));
  const perLead = model.outputPerLead.flat();
  const inputs = new Float32Array(PATH_INPUTS.length);
  const sums = new Float64Array(units);
  const indexOf = new Int32Array(source.width * source.height);

  return (paths, nodes) => {
    const { velocity, reach, leadInputs, read } = paths;
    const bias = Float64Array.from(model.bias, (own, unit) =>
      leadInputs.reduce((sum, input, at) => sum + input * leadWeights[at]![unit]!, own),
    );
    const output = Float64Array.from(
      model.output.flat(),
      (weight, at) => weight + leadInputs[1] * perLead[at]!,
    );
    const { width, height } = source;
    const [east, south] = [velocity.east.values, velocity.south.values];
    const logOdds = new Float32Array(nodes.length * RATES.length);

    function run(index: number, x: number, y: number): void {
      const fromX = x - reach * east[y * width + x]!;
      const fromY = y - reach * south[y * width + x]!;
      addSums(place, rescale(x, 2), rescale(y, 2), bias, sums);
      addSums(source, fromX, fromY, sums, sums);
      read(x, y, fromX, fromY, inputs);
      writeOdds(sums, inputs, pathWeights, output, logOdds, index * RATES.length);
    }

    const isSmooth = paths.lead >= SMOOTH_MINUTES;
    const skipped: number[] = [];
    indexOf.fill(-1);
    for (let index = 0; index < nodes.length; index++) indexOf[nodes[index]!] = index;
    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index]!;
      const y = (node / width) | 0;
      const x = node - y * width;
      const isInner = x > 0 && y > 0 && x < width - 1 && y < height - 1;
      if (isSmooth && (x + y) % 2 === 1 && isInner && isSurrounded(indexOf, node, width))
        skipped.push(node);
      else run(index, x, y);
    }
    for (const node of skipped) averageAround(logOdds, indexOf, node, width);
    return { width, height, nodes, logOdds };
  };
}
