/** Runs the network on its nodes, for one lead at a time. */

import type { Analysis } from './analysis';
import { rescale, type Size } from './field';
import { type Model, RATES, weightsOf } from './model';
import { LEAD_INPUTS, PATH_INPUTS, type Paths } from './paths';
import { addProducts, addSums, project } from './projection';

/** Each rate is at least this much less likely than the one before, in log odds. */
const LEAST_GAP = 0.1;

export interface Odds extends Size {
  nodes: Int32Array;
  /** For each of the nodes, the log odds of reaching each of `RATES`. */
  logOdds: Float32Array;
}

/** The network's last layer. `units` ends in a constant 1, and only those above zero count. */
function writeOdds(
  units: Float32Array,
  weights: Float32Array,
  into: Float32Array,
  start: number,
): void {
  for (let unit = 0; unit < units.length; unit++) units[unit] = Math.max(0, units[unit]!);
  addProducts(units, weights, RATES.length, into, start);
  for (let at = start + 1; at < start + RATES.length; at++) {
    into[at] = Math.min(into[at]!, into[at - 1]! - LEAST_GAP);
  }
}

export function createOdds(
  analysis: Analysis,
  model: Model,
): (paths: Paths, nodes: Int32Array) => Odds {
  const unitCount = model.bias.length;
  const source = project(analysis.source, model.source, unitCount, 1);
  const place = project(analysis.place, model.place, unitCount, 2);
  const pathWeights = weightsOf(model.path, PATH_INPUTS);
  const leadWeights = weightsOf(model.lead, LEAD_INPUTS);
  const perLead = model.outputPerLead.flat();
  const pathInputs = new Float32Array(PATH_INPUTS.length);
  const units = new Float32Array(unitCount + 1).fill(1);
  const { width, height } = source;

  return ({ velocity, reach, leadInputs, read }, nodes) => {
    const bias = Float32Array.from(model.bias);
    addProducts(Float32Array.from(leadInputs), leadWeights, unitCount, bias, 0);
    const logLead = leadInputs[LEAD_INPUTS.indexOf('log lead')]!;
    const outputWeights = Float32Array.from(
      model.output.flat(),
      (weight, at) => weight + logLead * perLead[at]!,
    );
    const [east, south] = [velocity.east.values, velocity.south.values];
    const logOdds = new Float32Array(nodes.length * RATES.length);

    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index]!;
      const y = (node / width) | 0;
      const x = node - y * width;
      const fromX = x - reach * east[node]!;
      const fromY = y - reach * south[node]!;
      addSums(place, rescale(x, 2), rescale(y, 2), bias, units, 0);
      addSums(source, fromX, fromY, units, units, 0);
      read(x, y, fromX, fromY, pathInputs);
      addProducts(pathInputs, pathWeights, unitCount, units, 0);
      writeOdds(units, outputWeights, logOdds, index * RATES.length);
    }
    return { width, height, nodes, logOdds };
  };
}
