import { expect, test } from 'vitest';

import { drawExamples, inputsAt } from '@/scripts/fit/examples';
import { seededRandom } from '@/scripts/fit/random';
import { train, TRAINING } from '@/scripts/fit/train';
import { nowcast } from '@/server/radar/nowcast';
import { analyse } from '@/server/radar/nowcast/analysis';
import { FITTED_MODEL, RATES } from '@/server/radar/nowcast/model';
import { createOdds } from '@/server/radar/nowcast/odds';
import { createPaths } from '@/server/radar/nowcast/paths';
import { createSurveyor } from '@/server/radar/nowcast/survey';

import { scansOf, storm } from '../../../support/synthetic-rain';

const grid = { width: 100, height: 60, cellKm: { x: 2, y: 2 } };
const minutes = Array.from({ length: 10 }, (_, step) => 10 * step);
const scans = scansOf((x, y, minute) => storm(x - 50 - minute, y - 60), grid, minutes);
const examples = drawExamples({ grid, scans, stepMinutes: 10 }, seededRandom(1));

test('a fit learns where a storm goes, and repeats with its seed', () => {
  const fit = () => train([examples], seededRandom(1), { ...TRAINING, steps: 200, batch: 64 });
  const model = fit();
  expect(fit()).toEqual(model);

  const { chance } = nowcast(grid, scans.slice(0, 4), model).at(60).likelihood();
  const chanceAt = (km) => chance.values[15 * chance.width + km / 4];
  expect(chanceAt(140)).toBeGreaterThan(0.8);
  expect(chanceAt(80)).toBeLessThan(0.1);
});

test.each([
  ['the committed network', FITTED_MODEL],
  [
    'one of seven units',
    train([examples], seededRandom(1), { ...TRAINING, units: 7, steps: 50, batch: 64 }),
  ],
])('%s gives the odds that its plain formula does', (_, model) => {
  const analysis = analyse(grid, scans.slice(0, 4));
  const paths = createPaths(analysis)(20);
  const { nodes } = createSurveyor(analysis)(paths);
  const { width, logOdds } = createOdds(analysis, model)(paths, nodes);
  const { bias, output, outputPerLead } = model;
  const weights = examples.inputs.map(([group, name]) => model[group][name]);

  const misses = Array.from(nodes, (node, index) => {
    const inputs = inputsAt(analysis, paths, node % width, Math.floor(node / width));
    const units = bias.map((own, unit) =>
      inputs.reduce((sum, input, at) => sum + input * weights[at][unit], own),
    );
    const plain = [...units, 1].reduce(
      (sum, unit, at) =>
        sum + Math.max(0, unit) * (output[at][0] + paths.leadInputs[1] * outputPerLead[at][0]),
      0,
    );
    return Math.abs(plain - logOdds[index * RATES.length]);
  });
  // The quick one enlarges the coarse inputs step by step, which blurs them a little more.
  expect(misses.reduce((sum, miss) => sum + miss) / misses.length).toBeLessThan(0.1);
});
