import type { Coordinates } from '@/core/geo';

import { readEventScan } from './event';
import { createGrid, type Geometry } from './geometry';
import { readComposite } from './readers';
import { toCells } from './readers/composite';
import { type StoredScan, storeScan } from './store/picture';

export interface Arrival {
  scan: StoredScan;
  geometry: Geometry;
  credit: string;
}

export async function readFile(content: Uint8Array): Promise<Arrival> {
  const { time, geometry, rates, credit, isForecast } = await readComposite(content);
  if (isForecast) throw new Error("it is the provider's forecast, not a scan");
  return { scan: storeScan(time, toCells(rates), createGrid(geometry)), geometry, credit };
}

/** The file's own rate at each point, or NaN. */
export async function probeFile(job: {
  content: Uint8Array;
  points: Coordinates[];
}): Promise<{ time: number; width: number; height: number; rates: number[] }> {
  const { time, geometry, rates } = await readComposite(job.content);
  const { width, height, cellAt } = createGrid(geometry);
  const cells = job.points.map(cellAt);
  const found = cells.map((cell) => (cell ? rates[cell.row * width + cell.col]! : NaN));
  return { time, width, height, rates: found };
}

export async function readEventFrame(job: {
  folder: string;
  geometry: Geometry;
  time: number;
}): Promise<StoredScan> {
  const { time, cells } = await readEventScan(job.folder, job.geometry, job.time);
  return storeScan(time, cells, job.geometry);
}
