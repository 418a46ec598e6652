/** The nowcast: pure functions from a few scans to the rain, and its chances, at each lead. */

import { nearestIndex } from '@/core/lists';
import { MINUTE } from '@/core/time';

import type { GridShape, Scan } from '../grid/cells';
import type { Position } from '../grid/geometry';

import { analyse } from './analysis';
import type { Field } from './field';
import { blendBetween, type FieldAtLead, mainLeadsAround } from './leads';
import { FITTED_MODEL, type Model } from './model';
import { MOTION_LEVEL } from './motion';
import { createOdds } from './odds';
import { createPaths, type Paths } from './paths';
import { atLevel, finestCells } from './pyramid';
import { drawnRain, DRY_LOG, type Likelihood, likelihoodOf } from './rates';
import { createRenderer } from './render';
import { leanToScan } from './steady';
import { createSurveyor, type Survey } from './survey';

export { type Field, sample } from './field';
export type { Model } from './model';
export { fromLog } from './pyramid';
export type { Likelihood } from './rates';

/** The earlier scans that are used, by their age. */
const HISTORY_MINUTES = [5, 10, 20, 30, 60];
/** An older scan says too little about the present. */
const OLDEST_USEFUL = 65 * MINUTE;

/** The scan times that the nowcast uses, oldest first and with the newest. */
export function pickHistory(times: readonly number[]): number[] {
  const newest = Math.max(...times);
  const earlier = times.filter((time) => time < newest && newest - time <= OLDEST_USEFUL);
  const picked = HISTORY_MINUTES.flatMap(
    (age) => earlier[nearestIndex(earlier, newest - age * MINUTE)] ?? [],
  );
  return times.filter((time) => time === newest || picked.includes(time)).sort((a, b) => a - b);
}

/** Values at nodes that lie `step` grid cells apart, the first at `offset` from the grid's corner. */
export interface NodeSpacing {
  step: number;
  offset: number;
}

export function onLattice(
  { step, offset }: NodeSpacing,
  { col, row }: Position,
): [x: number, y: number] {
  return [(col - offset) / step, (row - offset) / step];
}

export interface AtLead {
  /** The rain on the grid. The next lead reuses this buffer. */
  cells: Uint16Array;
  /** Worked out on demand. */
  likelihood: () => Likelihood<Field> & NodeSpacing;
}

export interface Nowcast {
  /** In grid cells per minute. NaN where no rain is near enough to show it. */
  motion: { east: Field; south: Field } & NodeSpacing;
  at: (leadMinutes: number) => AtLead;
}

interface Route {
  paths: Paths;
  surveyed: Survey;
}

/** What the network says at a main lead, or the scan at the start. */
interface Verdict {
  route?: Route;
  rain: Field;
  likelihood: () => Likelihood<Field>;
}

/** With less log rain than this within some 36 km, there is no motion to speak of. */
const LEAST_MOVING_RAIN = 0.002;

/** Forecasts from the last of the scans, which come oldest first. */
export function nowcast(
  shape: GridShape,
  scans: readonly Scan[],
  model: Model = FITTED_MODEL,
): Nowcast {
  const analysis = analyse(shape, scans);
  const { factor } = finestCells(shape);
  const pathsAt = createPaths(analysis);
  const survey = createSurveyor(analysis);
  const oddsAt = createOdds(analysis, model);
  const render = createRenderer(shape, scans.at(-1)!.cells, analysis);
  const { rain: scanned, coverage } = analysis.levels[1]!;

  function routeTo(lead: number): Route {
    const paths = pathsAt(lead);
    return { paths, surveyed: survey(paths) };
  }

  function judge(lead: number): Verdict {
    const route = routeTo(lead);
    const odds = oddsAt(route.paths, route.surveyed.nodes);
    let likelihood: Likelihood<Field> | undefined;
    return {
      route,
      rain: drawnRain(odds, lead),
      likelihood: () => (likelihood ??= likelihoodOf(odds)),
    };
  }

  const certainty = { chance: analysis.wetShare, low: scanned, high: scanned };
  const verdicts = new Map<number, Verdict>();
  function verdictAt(lead: number): Verdict {
    if (lead === 0) return { rain: scanned, likelihood: () => certainty };
    if (!verdicts.has(lead)) verdicts.set(lead, judge(lead));
    return verdicts.get(lead)!;
  }

  const nearby = atLevel(analysis.rain(4), 4, MOTION_LEVEL, analysis.levels).values;
  const inGridCells = (part: Field): Field => ({
    ...part,
    values: part.values.map((speed, at) =>
      nearby[at]! < LEAST_MOVING_RAIN ? NaN : speed * factor,
    ),
  });
  const motionStep = factor * 2 ** MOTION_LEVEL;
  return {
    motion: {
      east: inGridCells(analysis.motion.east),
      south: inGridCells(analysis.motion.south),
      step: motionStep,
      offset: motionStep / 2,
    },
    at(lead) {
      const [before, after] = mainLeadsAround(lead);
      const { paths, surveyed } = (before === after && verdictAt(lead).route) || routeTo(lead);
      for (const passed of verdicts.keys()) if (passed < before) verdicts.delete(passed);
      const between = (part: (verdict: Verdict) => Field, elsewhere: number): Field => {
        const fieldAt = (main: number): FieldAtLead => ({
          lead: main,
          field: part(verdictAt(main)),
        });
        const sides: [FieldAtLead, FieldAtLead] = [fieldAt(before), fieldAt(after)];
        return blendBetween(sides, paths, surveyed.nodes, coverage, elsewhere);
      };
      const likely = (part: keyof Likelihood<Field>): Field => {
        const field = between(({ likelihood }) => likelihood()[part], 0);
        leanToScan(field, certainty[part], paths, surveyed);
        return field;
      };
      const drawn = between(({ rain }) => rain, DRY_LOG);
      return {
        cells: render(drawn, surveyed, paths),
        likelihood: () => ({
          chance: likely('chance'),
          low: likely('low'),
          high: likely('high'),
          step: 2 * factor,
          offset: factor,
        }),
      };
    },
  };
}
