/** Fits the network to examples, by cross-entropy and AdamW. */

import { type Model, RATES } from '@/server/radar/nowcast/model';
import { addProducts } from '@/server/radar/nowcast/projection';

import type { Examples, Group } from './examples';
import { pickIndex, type Random } from './random';

export const TRAINING = {
  units: 16,
  steps: 4000,
  batch: 512,
  rate: 0.01,
  /** There are few storms to learn from, so every weight is pulled towards zero, */
  decay: 0.3,
  /** and so is each input as a whole, which leaves only those that earn their place. */
  sparsity: 2e-4,
};

const COUNT = RATES.length;

interface Scaling {
  mean: Float64Array;
  spread: Float64Array;
}

/** Weights with their gradient, and Adam's two running means of it. */
type Weights = Record<'values' | 'gradient' | 'first' | 'second', Float32Array>;

function createWeights(count: number, size: number, random: Random): Weights {
  const zeros = (): Float32Array => new Float32Array(count);
  const values = zeros().map(() => size * (2 * random() - 1));
  return { values, gradient: zeros(), first: zeros(), second: zeros() };
}

/** The last `undecayed` weights are constants, which needn't be small. */
function descend(
  weights: Weights,
  step: number,
  rate: number,
  decay: number,
  undecayed: number,
): void {
  const { values, gradient, first, second } = weights;
  const warmth = 1 - 0.99 ** (step + 1);
  for (let at = 0; at < values.length; at++) {
    first[at]! += 0.1 * (gradient[at]! - first[at]!);
    second[at]! += 0.01 * (gradient[at]! ** 2 - second[at]!);
    const pull = at < values.length - undecayed ? decay * values[at]! : 0;
    values[at]! -= rate * (first[at]! / (Math.sqrt(second[at]! / warmth) + 1e-8) + pull);
  }
  gradient.fill(0);
}

function scalingOf(events: Examples[], width: number): Scaling {
  const [sums, squares] = [new Float64Array(width), new Float64Array(width)];
  let count = 0;
  for (const { rows } of events) {
    for (let start = 0; start < rows.length; start += width + 1, count++) {
      for (let input = 0; input < width; input++) {
        sums[input]! += rows[start + input]!;
        squares[input]! += rows[start + input]! ** 2;
      }
    }
  }
  const mean = sums.map((sum) => sum / count);
  // The floor keeps an input that hardly varied from deciding everything once it does.
  const spread = squares.map(
    (sum, at) => Math.sqrt(Math.max(0, sum / count - mean[at]! ** 2)) + 0.01,
  );
  return { mean, spread };
}

/** Adds each example's inputs times its units' errors to the gradient, four units at a time. */
function addGradient(inputs: Float32Array[], errors: Float32Array, gradient: Float32Array): void {
  const units = errors.length / inputs[0]!.length;
  inputs.forEach((column, input) => addProducts(column, errors, units, gradient, input * units));
}

function addSparsity({ values, gradient }: Weights, units: number, strength: number): void {
  for (let start = 0; start < values.length - units; start += units) {
    const length = Math.hypot(...values.subarray(start, start + units)) + 1e-4;
    for (let at = start; at < start + units; at++)
      gradient[at]! += (strength * values[at]!) / length;
  }
}

function rowsOf(values: ArrayLike<number>, width: number): number[][] {
  const rounded = Array.from(values, (value) => Number(value.toFixed(4)));
  return Array.from({ length: values.length / width }, (_, row) =>
    rounded.slice(row * width, (row + 1) * width),
  );
}

/** Folds the scaling into the weights, so that the model takes its inputs as they come. */
function toModel(
  inputs: Examples['inputs'],
  { mean, spread }: Scaling,
  [hidden, output, perLead]: [Float32Array, Float32Array, Float32Array],
): Model {
  const units = hidden.length / (inputs.length + 1);
  const unscaled = hidden.map((weight, at) => weight / (spread[Math.floor(at / units)] ?? 1));
  const rows = rowsOf(unscaled, units);
  const bias = rows
    .pop()!
    .map((own, unit) => rows.reduce((sum, row, input) => sum - row[unit]! * mean[input]!, own));
  const group = (wanted: Group): Record<string, number[]> =>
    Object.fromEntries(
      inputs.flatMap(([own, name], input) => (own === wanted ? [[name, rows[input]!]] : [])),
    );
  return {
    source: group('source'),
    place: group('place'),
    path: group('path'),
    lead: group('lead'),
    bias: rowsOf(bias, units)[0]!,
    output: rowsOf(output, COUNT),
    outputPerLead: rowsOf(perLead, COUNT),
  };
}

/** Each event counts alike. */
export function train(examples: Examples[], random: Random, settings = TRAINING): Model {
  const events = examples.filter(({ rows }) => rows.length > 0);
  if (!events[0]) throw new Error('There is no rain to fit to');
  const { units, steps, batch } = settings;
  const names = events[0].inputs;
  const width = names.length;
  const logLeadAt = names.findIndex(([, name]) => name === 'log lead');
  const scaling = scalingOf(events, width);

  // Each layer has a last input that is always 1.
  const hidden = createWeights((width + 1) * units, 1 / Math.sqrt(width), random);
  const output = createWeights((units + 1) * COUNT, 0.1, random);
  const perLead = createWeights((units + 1) * COUNT, 0, random);
  output.values.set(
    RATES.map((rate) => -2 - Math.log(rate)),
    units * COUNT,
  );

  const inputs = new Float32Array(width + 1).fill(1);
  const columns = Array.from(inputs, () => new Float32Array(batch).fill(1));
  const sums = new Float32Array(units + 1).fill(1);
  const misses = new Float32Array(COUNT);
  const errors = new Float32Array(batch * units);

  function learn(rows: Float32Array, start: number, example: number): void {
    for (let input = 0; input < width; input++) {
      inputs[input] = (rows[start + input]! - scaling.mean[input]!) / scaling.spread[input]!;
      columns[input]![example] = inputs[input]!;
    }
    addProducts(inputs, hidden.values, units, sums.fill(0, 0, units), 0);
    const logLead = rows[start + logLeadAt]!;
    for (let rate = 0; rate < COUNT; rate++) {
      let logOdds = 0;
      for (let unit = 0, at = rate; unit <= units; unit++, at += COUNT) {
        if (sums[unit]! > 0)
          logOdds += sums[unit]! * (output.values[at]! + logLead * perLead.values[at]!);
      }
      const outcome = rows[start + width]! >= RATES[rate]! - 1e-6 ? 1 : 0;
      misses[rate] = (1 / (1 + Math.exp(-logOdds)) - outcome) / batch;
    }
    for (let unit = 0; unit <= units; unit++) {
      let error = 0;
      for (let rate = 0, at = unit * COUNT; rate < COUNT && sums[unit]! > 0; rate++, at++) {
        error += misses[rate]! * (output.values[at]! + logLead * perLead.values[at]!);
        output.gradient[at]! += misses[rate]! * sums[unit]!;
        perLead.gradient[at]! += misses[rate]! * sums[unit]! * logLead;
      }
      if (unit < units) errors[example * units + unit] = error;
    }
  }

  for (let step = 0; step < steps; step++) {
    for (let example = 0; example < batch; example++) {
      const { rows } = events[pickIndex(random, events.length)]!;
      learn(rows, pickIndex(random, rows.length / (width + 1)) * (width + 1), example);
    }
    addGradient(columns, errors, hidden.gradient);
    addSparsity(hidden, units, settings.sparsity);
    const rate = settings.rate * Math.min(1, (step + 1) / 50) * (1 - step / steps);
    descend(hidden, step, rate, settings.decay, units);
    descend(output, step, rate, settings.decay, COUNT);
    descend(perLead, step, rate, settings.decay, COUNT);
  }
  return toModel(names, scaling, [hidden.values, output.values, perLead.values]);
}
