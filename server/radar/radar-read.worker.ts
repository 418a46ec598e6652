import type { Coordinates } from '@/core/geo';

import { type StoredScan, storeScan } from './frames/image';
import { createGrid, type Geometry } from './grid/geometry';
import { readComposite } from './readers';
import { readEventScan } from './readers/event-folder';

export interface Arrival {
  scan: StoredScan;
  geometry: Geometry;
  credit: string;
}

export async function readFile(content: Uint8Array): Promise<Arrival> {
  const { time, geometry, cells, credit, isForecast } = await readComposite(content);
  if (isForecast) throw new Error("it is the provider's forecast, not a scan");
  return { scan: storeScan(time, cells(), createGrid(geometry)), geometry, credit };
}

/** The file's own rate at each point, or NaN. */
export async function probeFile(job: {
  content: Uint8Array;
  points: Coordinates[];
}): Promise<{ time: number; width: number; height: number; rates: number[] }> {
  const { time, geometry, rateAt } = await readComposite(job.content);
  const { width, height, cellAt } = createGrid(geometry);
  const rates = job.points.map(cellAt).map((cell) => (cell ? rateAt(cell) : NaN));
  return { time, width, height, rates };
}

export async function readEventFrame(job: {
  folder: string;
  geometry: Geometry;
  time: number;
}): Promise<StoredScan> {
  const { time, cells } = await readEventScan(job.folder, job.geometry, job.time);
  return storeScan(time, cells, job.geometry);
}
