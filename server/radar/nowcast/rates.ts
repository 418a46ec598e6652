/** From the odds of each rate to the one rate that is drawn, and to its chance and likely range. */

import { RAIN_MM_PER_HOUR } from '@/core/radar/rain';

import { createField, type Field, sample, type Size, spread } from './field';
import { RATES } from './model';
import type { Odds } from './odds';
import { fromLog, toLog } from './pyramid';

const COUNT = RATES.length;
const LOGS = Float32Array.from(RATES, toLog);
const RAIN = RATES.indexOf(RAIN_MM_PER_HOUR);

/**
 * A rate is drawn where its chance passes this share of the root of its usual chance nearby. A
 * fixed bar would wipe out scattered showers, of which none is likely but some are certain.
 */
export const BARS = [0.52, 0.5, 0.5, 0.5, 0.56, 0.6];
/** "Nearby" is summed in squares of this many cells of level 1, and blurred over two of them. */
const SQUARE = 8;
/** A few nodes' worth of this chance is added, so that a faint chance doesn't set its own bar. */
export const PRIOR = { chance: 0.3, nodes: 0.3 };

/** How log rain falls off below the lowest rate, and grows above the highest, per log odds. */
const SLOPE = { below: 0.25, above: 0.3 };
export const DRY_LOG = -1;

/** Six times in ten, the rate lies within the likely range. */
const RANGE_LOG_ODDS = Math.log(0.8 / 0.2);

const TABLE = { reach: 12, steps: 64 };
const CHANCES = Float32Array.from(
  { length: 2 * TABLE.reach * TABLE.steps + 1 },
  (_, step) => 1 / (1 + Math.exp(TABLE.reach - step / TABLE.steps)),
);

function chanceOf(logOdds: number): number {
  const step = (logOdds + TABLE.reach) * TABLE.steps + 0.5;
  return step < 0 ? 0 : step < CHANCES.length ? CHANCES[step | 0]! : 1;
}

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
function localBars({ width, height, spacing, nodes, logOdds }: Odds): Field[] {
  const side = SQUARE / spacing;
  const size = { width: Math.ceil(width / side), height: Math.ceil(height / side) };
  const squareOf = nodes.map(
    (node) => ((node / width / side) | 0) * size.width + (((node % width) / side) | 0),
  );
  return BARS.map((share, rate) => {
    const [sums, squares] = [createField(size), createField(size)];
    for (let index = 0; index < nodes.length; index++) {
      const chance = chanceOf(logOdds[index * COUNT + rate]!);
      sums.values[squareOf[index]!]! += chance;
      squares.values[squareOf[index]!]! += chance * chance;
    }
    const [total, bars] = [spread(sums, 1).values, spread(squares, 1)];
    const prior = PRIOR.nodes / spacing ** 2;
    bars.values.forEach((square, at) => {
      const bar = share * Math.sqrt((square + prior * PRIOR.chance) / (total[at]! + prior));
      bars.values[at] = Math.log(bar / (1 - bar));
    });
    return bars;
  });
}

/** Log rain at each node. It goes on below zero, so that edges fall between nodes. */
export function drawnRain(odds: Odds): Field {
  const { width, spacing, nodes, logOdds } = odds;
  const fields = localBars(odds);
  const rain = createField(odds);
  rain.values.fill(DRY_LOG);
  const bars = new Float32Array(COUNT);
  const side = SQUARE / spacing;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index]!;
    const x = ((node % width) + 0.5) / side - 0.5;
    const y = (((node / width) | 0) + 0.5) / side - 0.5;
    for (let rate = 0; rate < COUNT; rate++) {
      bars[rate] = sample(fields[rate]!, x, y);
      if (logOdds[index * COUNT + rate]! < bars[rate]!) break;
    }
    rain.values[node] = crossing(logOdds, index * COUNT, bars);
  }
  return rain;
}

/** Three whole numbers under 256 for each node, side by side: its chance, its low and its high. */
export interface Doubt extends Size {
  cells: Uint16Array;
}

const CHANCE_STEPS = 200;
const STEPS_PER_LOG = 40;

export function doubtOf({ width, height, nodes, logOdds }: Odds): Doubt {
  const cells = new Uint16Array(3 * width * height);
  const low = new Float32Array(COUNT).fill(RANGE_LOG_ODDS);
  const high = new Float32Array(COUNT).fill(-RANGE_LOG_ODDS);
  const code = (log: number): number =>
    log < LOGS[0]! ? 0 : Math.min(255, Math.round(log * STEPS_PER_LOG));
  for (let index = 0; index < nodes.length; index++) {
    const [at, start] = [3 * nodes[index]!, index * COUNT];
    cells[at] = Math.round(CHANCE_STEPS * chanceOf(logOdds[start + RAIN]!));
    cells[at + 1] = code(crossing(logOdds, start, low));
    cells[at + 2] = code(crossing(logOdds, start, high));
  }
  return { width: 3 * width, height, cells };
}

/** The chance of rain and the likely range in mm/h, at a position among a `Doubt`'s nodes. */
export function doubtAt(
  size: Size,
  read: (column: number, row: number) => number | undefined,
  x: number,
  y: number,
): { chance: number; low: number; high: number } {
  const left = Math.max(0, Math.min(Math.floor(x), size.width / 3 - 1));
  const top = Math.max(0, Math.min(Math.floor(y), size.height - 1));
  const between = (part: number): number => {
    const own = read(3 * left + part, top) ?? 0;
    const corners = [0, 1, 2, 3].map((at) => read(3 * (left + (at & 1)) + part, top + (at >> 1)));
    const values = Float32Array.from(corners, (corner) => corner ?? own);
    return sample({ width: 2, height: 2, values }, x - left, y - top);
  };
  return {
    chance: between(0) / CHANCE_STEPS,
    low: fromLog(between(1) / STEPS_PER_LOG),
    high: fromLog(between(2) / STEPS_PER_LOG),
  };
}
