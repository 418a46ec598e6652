import { expect, test } from 'vitest';

import { RATES } from '@/server/radar/nowcast/model';
import { fromLog } from '@/server/radar/nowcast/pyramid';
import { drawnRain, likelihoodOf } from '@/server/radar/nowcast/rates';

const SIDE = 24;
const logOddsOf = (chance) => Math.log(chance / (1 - chance));

/** Every node has the chances `around`, but the first, which has `own`. */
function oddsOf(own: number[], around = own) {
  const nodes = Int32Array.from({ length: SIDE * SIDE }, (_, node) => node);
  const chances = [...nodes].flatMap((node) => (node === 0 ? own : around));
  return { width: SIDE, height: SIDE, nodes, logOdds: Float32Array.from(chances, logOddsOf) };
}

const drawn = (odds, lead = 0) => fromLog(drawnRain(odds, lead).values[0]);
/** Sure of every lower rate, and of no higher one. */
const chancesWith = (rate, chance) =>
  RATES.map((each) => (each < rate ? 0.999 : each > rate ? 0.001 : chance));

test.each([
  [0.5, 0.4],
  [4, 0.37],
  [10, 0.44],
  [25, 0.45],
])(
  'amid sure rain of %s mm/h, it is drawn from a chance of %s, and an hour ahead from 0.12 more',
  (rate, bar) => {
    const at = (chance, lead) =>
      drawn(oddsOf(chancesWith(rate, chance), chancesWith(rate, 0.999)), lead);
    for (const [lead, own] of [
      [0, bar],
      [60, bar + 0.12],
      [120, bar + 0.12],
    ]) {
      expect(at(own - 0.015, lead)).toBeLessThan(rate);
      expect(at(own + 0.015, lead)).toBeGreaterThan(rate);
    }
  },
);

test('among scattered downpours, a lower chance is enough to draw one', () => {
  const own = chancesWith(10, 0.25);
  expect(drawn(oddsOf(own, chancesWith(10, 0.1)))).toBeGreaterThan(10);
  expect(drawn(oddsOf(own, chancesWith(10, 0.6)))).toBeLessThan(10);
});

test('the likely range runs from the rate with a chance of 80% to the one with 20%', () => {
  const { chance, low, high } = likelihoodOf(oddsOf([0.95, 0.9, 0.8, 0.5, 0.2, 0.01]));
  expect(chance.values[0]).toBeCloseTo(0.9, 2);
  expect(fromLog(low.values[0])).toBeCloseTo(1.5, 2);
  expect(fromLog(high.values[0])).toBeCloseTo(10, 2);
});
