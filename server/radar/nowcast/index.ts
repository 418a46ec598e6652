import { nearestIndex } from '@/core/lists';
import { MINUTE } from '@/core/time';

import type { GridShape, Scan } from '../grid/cells';

import { advect, createAdvected } from './advect';
import { binScan } from './bins';
import { createEvolution } from './evolution';
import { estimateMotion, MOTION_LEVEL } from './motion';
import { PARAMETERS } from './parameters';
import { buildPyramid, LEVELS, logTable } from './pyramid';
import { createRenderer } from './render';
import { cornersOf, traceBack } from './trajectories';

export { type Outlook, rainOutlook } from './outlook';

/** An older scan says too little about the present motion. */
const OLDEST_USEFUL = 65 * MINUTE;

/** The scan times that the nowcast uses, oldest first and with the newest. */
export function pickHistory(times: readonly number[]): number[] {
  const newest = Math.max(...times);
  const earlier = times.filter((time) => time < newest && newest - time <= OLDEST_USEFUL);
  const picked = PARAMETERS.historyMinutes.flatMap(
    (age) => earlier[nearestIndex(earlier, newest - age * MINUTE)] ?? [],
  );
  return times.filter((time) => time === newest || picked.includes(time)).sort((a, b) => a - b);
}

/**
 * Forecasts from the last of the scans, which come oldest first, for each of the rising leads.
 * Every frame is yielded in the same buffer.
 */
export function* nowcast(
  shape: GridShape,
  scans: readonly Scan[],
  leadsMinutes: readonly number[],
): Generator<Uint16Array> {
  const latest = scans.at(-1);
  if (!latest) throw new RangeError('A nowcast needs at least one scan');
  const gridKm = Math.sqrt(shape.cellKm.x * shape.cellKm.y);
  const factor = Math.max(1, Math.round(PARAMETERS.workingCellKm / gridKm));
  const cellKm = factor * gridKm;

  const logs = logTable();
  const levels = buildPyramid(shape, latest.cells, factor, LEVELS, logs);
  const earlier = scans.slice(0, -1).map(({ time, cells }) => ({
    coarseLevels: buildPyramid(shape, cells, factor, LEVELS, logs).slice(1),
    ageMinutes: (latest.time - time) / MINUTE,
  }));
  const motion = estimateMotion(levels, earlier, cellKm);
  const evolve = createEvolution(levels, earlier, motion, cellKm);

  const start = {
    bins: binScan(shape, latest.cells, factor, levels, logs),
    coverage: levels[0]!.coverage,
    broad: levels[MOTION_LEVEL]!.rain,
  };
  const origins = cornersOf(levels[0]!.rain);
  const advected = createAdvected(levels[0]!.rain);
  const render = createRenderer(shape, factor);
  let traced = 0;
  for (const lead of leadsMinutes) {
    traceBack(origins, motion, lead - traced);
    traced = lead;
    advect(start, evolve(lead), origins, lead, advected);
    yield render(advected, lead);
  }
}
