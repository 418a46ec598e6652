/** The scan checks' work on cells, for stored scans. It belongs in a worker. */

import { type Repair, repairedCells, type Traits, traitsOf } from '../checks';
import type { GridShape, CellBox } from '../grid/cells';

import { type StoredScan, storeScan } from './image';
import { unpackCells, unpackWindow } from './raster';

type ExactScan = Pick<StoredScan, 'time' | 'exact'>;

export interface RepairJob {
  shape: GridShape;
  repair: Repair;
  /** The scan itself, and those that its bridges start from. */
  scans: ExactScan[];
}

export function measureScan({ shape, time, exact }: ExactScan & { shape: GridShape }): Traits {
  return traitsOf(shape, { time, cells: unpackCells(exact) });
}

export function repairScan({ shape, repair, scans }: RepairJob): StoredScan {
  const read = (time: number, window: CellBox): Uint16Array =>
    unpackWindow(scans.find((scan) => scan.time === time)!.exact, window);
  return storeScan(repair.time, repairedCells(shape, repair, read), shape);
}
