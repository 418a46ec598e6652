/**
 * The scan checks: pure functions on grids, between the readers and all that draws or forecasts.
 * Each scan is measured (`traitsOf`), judged beside its neighbours (`judgeScans`), and then set
 * aside or repaired (`repairedCells`).
 */

import { cropCells, type GridShape, type Scan } from '../grid/cells';
import { type Model, pickHistory } from '../nowcast';

import { isSound, judgeScans } from './findings';
import { changesCells, type ReadCells, repairedCells } from './repair';
import { type Traits, traitsOf } from './traits';

export { CLUTTER_MEMORY } from './clutter';
export type { Hole } from './dropouts';
export { FAULT_REASONS } from './faults';
export { type Finding, isSound, judgeScans, type Repair } from './findings';
export { changesCells, repairedCells } from './repair';
export { type Traits, traitsOf } from './traits';

const measured = new WeakMap<Scan, Traits>();

/** All three steps, for scans in memory: the repaired ones that a nowcast would start from. */
export function checkedHistory(shape: GridShape, scans: readonly Scan[], model?: Model): Scan[] {
  for (const scan of scans) if (!measured.has(scan)) measured.set(scan, traitsOf(shape, scan));
  const findings = [
    ...judgeScans(
      shape,
      scans.map((scan) => measured.get(scan)!),
    ),
  ];
  const repairs = findings.filter(isSound).map(({ repair }) => repair);
  const used = pickHistory(repairs.map(({ time }) => time));
  const scanAt = (time: number): Scan => scans.find((scan) => scan.time === time)!;
  const read: ReadCells = (time, window) => cropCells(scanAt(time).cells, shape.width, window);
  return repairs
    .filter(({ time }) => used.includes(time))
    .map((repair) =>
      changesCells(repair)
        ? { time: repair.time, cells: repairedCells(shape, repair, read, model) }
        : scanAt(repair.time),
    );
}
