/** From the odds of each rate to the one rate that is drawn, and to its chance and likely range. */

import { RAIN_MM_PER_HOUR } from '@/core/radar/rain/series';

import { createField, type Field, sample, spread } from './field';
import { RATES } from './model';
import type { Odds } from './odds';
import { toLog } from './pyramid';

const COUNT = RATES.length;
const LOGS = Float32Array.from(RATES, toLog);
const RAIN = RATES.indexOf(RAIN_MM_PER_HOUR);

/**
 * Each rate is drawn where its chance passes a bar: this share of the root of its usual chance
 * nearby. A fixed bar would wipe out scattered showers, of which none is likely but some are sure.
 */
const BAR_SHARES = [0.4, 0.4, 0.39, 0.37, 0.44, 0.45];
/** The shares rise by this over the first hour: a near miss soon is better than a false alarm later. */
const BAR_RISE = 0.12;
/** "Nearby" is summed in squares of this many cells of level 1, and blurred over two of them. */
const SQUARE = 12;
/** So many nodes of this chance are added, so that a faint chance doesn't set its own bar. */
const PRIOR = { chance: 0.2, nodes: 0.05 };

const NEGLIGIBLE = 0.001;

/** How log rain falls off below the lowest rate, and grows above the highest, per log odds. */
const SLOPE = { below: 0.25, above: 0.3 };
export const DRY_LOG = -1;

/** Six times in ten, the rate lies within the likely range. */
const RANGE_LOG_ODDS = Math.log(0.8 / 0.2);

const chanceOf = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

/** The log rain at which a node's odds fall to the bars, which are log odds too. */
function crossing(logOdds: Float32Array, start: number, bars: Float32Array): number {
  let margin = logOdds[start]! - bars[0]!;
  if (margin < 0) return Math.max(DRY_LOG, LOGS[0]! + SLOPE.below * margin);
  for (let rate = 1; rate < COUNT; rate++) {
    const next = logOdds[start + rate]! - bars[rate]!;
    if (next < 0)
      return LOGS[rate - 1]! + ((LOGS[rate]! - LOGS[rate - 1]!) * margin) / (margin - next);
    margin = next;
  }
  return LOGS[COUNT - 1]! + SLOPE.above * margin;
}

/** For each rate, its bar in log odds in each square. */
function localBars({ width, height, nodes, logOdds }: Odds, lead: number): Field[] {
  const size = { width: Math.ceil(width / SQUARE), height: Math.ceil(height / SQUARE) };
  const sums = RATES.map(() => createField(size));
  const squares = RATES.map(() => createField(size));
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index]!;
    const square = ((node / width / SQUARE) | 0) * size.width + (((node % width) / SQUARE) | 0);
    for (let rate = 0; rate < COUNT; rate++) {
      const chance = chanceOf(logOdds[index * COUNT + rate]!);
      if (chance < NEGLIGIBLE) break;
      sums[rate]!.values[square]! += chance;
      squares[rate]!.values[square]! += chance * chance;
    }
  }
  const rise = BAR_RISE * Math.min(1, lead / 60);
  return BAR_SHARES.map((share, rate) => {
    const [total, bars] = [spread(sums[rate]!, 1).values, spread(squares[rate]!, 1)];
    bars.values.forEach((square, at) => {
      const usual = (square + PRIOR.nodes * PRIOR.chance) / (total[at]! + PRIOR.nodes);
      const bar = (share + rise) * Math.sqrt(usual);
      bars.values[at] = Math.log(bar / (1 - bar));
    });
    return bars;
  });
}

/** Log rain at each node. It goes on below zero, so that edges fall between nodes. */
export function drawnRain(odds: Odds, lead: number): Field {
  const { width, nodes, logOdds } = odds;
  const fields = localBars(odds, lead);
  const rain = createField(odds);
  rain.values.fill(DRY_LOG);
  const bars = new Float32Array(COUNT);
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index]!;
    const x = ((node % width) + 0.5) / SQUARE - 0.5;
    const y = (((node / width) | 0) + 0.5) / SQUARE - 0.5;
    for (let rate = 0; rate < COUNT; rate++) {
      bars[rate] = sample(fields[rate]!, x, y);
      if (logOdds[index * COUNT + rate]! < bars[rate]!) break;
    }
    rain.values[node] = crossing(logOdds, index * COUNT, bars);
  }
  return rain;
}

/** The chance of rain, and the likely range of its rate. */
export type Likelihood<Value> = Record<'chance' | 'low' | 'high', Value>;

export function likelihoodOf(odds: Odds): Likelihood<Field> {
  const { nodes, logOdds } = odds;
  const [chance, low, high] = [createField(odds), createField(odds), createField(odds)];
  const lowBars = new Float32Array(COUNT).fill(RANGE_LOG_ODDS);
  const highBars = new Float32Array(COUNT).fill(-RANGE_LOG_ODDS);
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index]!;
    chance.values[node] = chanceOf(logOdds[index * COUNT + RAIN]!);
    low.values[node] = Math.max(0, crossing(logOdds, index * COUNT, lowBars));
    high.values[node] = Math.max(0, crossing(logOdds, index * COUNT, highBars));
  }
  return { chance, low, high };
}
