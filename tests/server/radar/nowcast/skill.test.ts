import { describe, expect, test } from 'vitest';

import { scoreRain } from '@/bench/support/skill';
import { historyOf } from '@/scripts/fit/events';
import { NO_DATA } from '@/server/radar/grid/cells';
import { nowcast } from '@/server/radar/nowcast';
import { analyse } from '@/server/radar/nowcast/analysis';
import { FITTED_MODEL, RATES } from '@/server/radar/nowcast/model';
import { LEAD_INPUTS, PATH_INPUTS } from '@/server/radar/nowcast/paths';

import { generateStorms } from '../../../support/generated-storms';

const events = [
  generateStorms(1, [45, -20]),
  generateStorms(2, [-15, 10], 2),
  generateStorms(3, [20, 70], 0.6),
];
const mean = (values) => values.reduce((sum, each) => sum + each) / values.length;

/** The mean square miss of the chance of rain at +30, and the mean chance. */
function scoreChances({ grid, scans, starts: [start] }, model) {
  const { chance } = nowcast(grid, historyOf(scans.slice(0, start + 1)), model)
    .at(30)
    .likelihood();
  const pairs = [...scans[start + 6].cells].flatMap((cell, at) => {
    const node = (Math.floor(at / grid.width) >> 1) * chance.width + ((at % grid.width) >> 1);
    return cell === NO_DATA ? [] : { said: chance.values[node], came: Number(cell >= 50) };
  });
  return {
    Brier: mean(pairs.map(({ said, came }) => (said - came) ** 2)),
    'Chance over outcome':
      mean(pairs.map(({ said }) => said)) / mean(pairs.map(({ came }) => came)),
  };
}

function scoresOf(model) {
  const each = events.map((event) => ({
    ...scoreRain(event, model),
    ...scoreChances(event, model),
  }));
  return (name) => mean(each.map((scores) => scores[name]));
}

/** Any sound fit lies between the limits. The middle figure is what the committed weights score. */
const SCORES = {
  'CSI 0.5 +30': [0.56, 0.5929, 1],
  'CSI 0.5 +60': [0.43, 0.464, 1],
  'CSI 4 +30': [0.17, 0.2085, 1],
  'Area bias 0.5 +60': [1, 1.458, 1.7],
  'Area bias 4 +30': [0.8, 1.286, 1.7],
  'MAE +60': [0, 0.6449, 0.75],
  'Onset hit': [0.56, 0.6089, 1],
  'Onset false': [0, 0.2439, 0.3],
  Brier: [0, 0.0593, 0.067],
  'Chance over outcome': [0.9, 1.199, 1.35],
};

describe('on generated storms', () => {
  const score = scoresOf(FITTED_MODEL);

  test.each(Object.entries(SCORES))('%s shows skill', (name, [least, , most]) => {
    expect(score(name)).toBeGreaterThan(least);
    expect(score(name)).toBeLessThan(most);
  });

  // One wrong input among 130 costs little skill here, but leaves the weights fitted to another network.
  test('the scores are those of the last fit: after a deliberate change, refit and note them anew', () => {
    const moved = Object.entries(SCORES)
      .filter(([name, [, noted]]) => !(Math.abs(score(name) / noted - 1) < 0.001))
      .map(([name]) => `${name}: ${score(name).toPrecision(4)}`);
    expect(moved).toEqual([]);
  });
});

test('the weight file has a full row for each input, and no others', () => {
  const [{ grid, scans }] = events;
  const { source, place } = analyse(grid, scans.slice(0, 2));
  const { bias, output, outputPerLead } = FITTED_MODEL;
  const inputs = {
    source: source.map(({ name }) => name),
    place: place.map(({ name }) => name),
    path: PATH_INPUTS,
    lead: LEAD_INPUTS,
  };
  for (const [group, names] of Object.entries(inputs)) {
    const lengths = Object.entries(FITTED_MODEL[group]).map(([name, row]) => [name, row.length]);
    expect(lengths).toEqual(names.map((name) => [name, bias.length]));
  }
  for (const rows of [output, outputPerLead]) {
    expect(rows.map((row) => row.length)).toEqual(Array(bias.length + 1).fill(RATES.length));
  }
});
