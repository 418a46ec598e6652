/** Runs the network on a lattice of nodes, for one lead at a time. */

import type { Analysis } from './analysis';
import type { Size } from './field';
import { type Model, RATES, weightsOf } from './model';
import { LEAD_INPUTS, PATH_INPUTS, type Paths } from './paths';
import { addProducts, addSums, project } from './projection';

/** After this the chances are too smooth to need every cell of level 1. */
const DENSE_MINUTES = 60;
/** Each rate is at least this much less likely than the one before, in log odds. */
const LEAST_GAP = 0.1;

export interface Odds extends Size {
  /** Node `i` is the cell `i × spacing` of level 1, each way. */
  spacing: number;
  /** The nodes where it may rain. All others are dry. */
  nodes: Int32Array;
  /** For each of those, the log odds of reaching each of `RATES`. */
  logOdds: Float32Array;
  /** For every node, 1 if its weather comes from where the radar can't see. */
  unseen: Uint8Array;
}

function survey(size: Size, paths: Paths, spacing: number): Omit<Odds, 'logOdds'> {
  const [width, height] = [Math.ceil(size.width / spacing), Math.ceil(size.height / spacing)];
  const { velocity, reach, mayRain, isUnseen } = paths;
  const [east, south] = [velocity.east.values, velocity.south.values];
  const nodes = new Int32Array(width * height);
  const unseen = new Uint8Array(width * height);
  let count = 0;
  for (let y = 0, node = 0; y < size.height; y += spacing) {
    for (let x = 0; x < size.width; x += spacing, node++) {
      const fromX = x - reach * east[y * size.width + x]!;
      const fromY = y - reach * south[y * size.width + x]!;
      if (isUnseen(fromX, fromY)) unseen[node] = 1;
      if (mayRain(x, y, fromX, fromY)) nodes[count++] = node;
    }
  }
  return { width, height, spacing, nodes: nodes.subarray(0, count), unseen };
}

/** Writes the log odds for the units' sums. `output` has a last row for the constant. */
function writeOdds(sums: Float32Array, output: Float32Array, into: Float32Array, at: number): void {
  const last = sums.length * RATES.length;
  let a = output[last]!;
  let b = output[last + 1]!;
  let c = output[last + 2]!;
  let d = output[last + 3]!;
  let e = output[last + 4]!;
  let f = output[last + 5]!;
  for (let unit = 0, row = 0; unit < sums.length; unit++, row += RATES.length) {
    const sum = sums[unit]!;
    if (sum <= 0) continue;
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

export function createOdds(analysis: Analysis, model: Model): (paths: Paths, lead: number) => Odds {
  const units = model.bias.length;
  const source = project(analysis.source, model.source, units);
  const place = project(analysis.place, model.place, units);
  const pathWeights = Float32Array.from(PATH_INPUTS.flatMap((name) => weightsOf(model.path, name)));
  const leadWeights = Float32Array.from(LEAD_INPUTS.flatMap((name) => weightsOf(model.lead, name)));
  const perLead = model.outputPerLead.flat();
  const inputs = new Float32Array(PATH_INPUTS.length);
  const sums = new Float32Array(units);

  return (paths, lead) => {
    const { velocity, reach, leadInputs, read } = paths;
    const bias = Float32Array.from(model.bias);
    addProducts(Float32Array.from(leadInputs), leadWeights, units, bias, 0);
    const output = Float32Array.from(
      model.output.flat(),
      (weight, at) => weight + leadInputs[1] * perLead[at]!,
    );
    const lattice = survey(source, paths, lead <= DENSE_MINUTES ? 1 : 2);
    const { width, spacing, nodes } = lattice;
    const logOdds = new Float32Array(nodes.length * RATES.length);

    for (let index = 0; index < nodes.length; index++) {
      const x = (nodes[index]! % width) * spacing;
      const y = ((nodes[index]! / width) | 0) * spacing;
      const fromX = x - reach * velocity.east.values[y * source.width + x]!;
      const fromY = y - reach * velocity.south.values[y * source.width + x]!;
      const own = place.startOf(x, y);
      for (let unit = 0; unit < units; unit++) sums[unit] = bias[unit]! + place.sums[own + unit]!;
      addSums(source, fromX, fromY, units, sums, 0);
      read(x, y, fromX, fromY, inputs);
      addProducts(inputs, pathWeights, units, sums, 0);
      writeOdds(sums, output, logOdds, index * RATES.length);
    }
    return { ...lattice, logOdds };
  };
}
