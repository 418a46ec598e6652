import { demoRainRate } from '../demo/showers';

import { makeFrameImage, type FrameImage, type StoredScan, storeScan } from './frames/image';
import { type Raster, unpackCells } from './frames/raster';
import type { GridShape } from './grid/cells';
import { createGrid, type Geometry } from './grid/geometry';
import { nowcast } from './nowcast';
import { toCells } from './readers/composite';

export function forecast(job: {
  shape: GridShape;
  history: { time: number; exact: Raster }[];
  /** How many of the scans' cells make one of `shape`, each way. */
  stride: number;
  leadsMinutes: number[];
}): FrameImage[] {
  const scans = job.history.map(({ time, exact }) => ({
    time,
    cells: unpackCells(exact, job.stride),
  }));
  const frames = nowcast(job.shape, scans, job.leadsMinutes);
  return Array.from(frames, (cells) => makeFrameImage(cells, job.shape));
}

export function scanDemo(job: { geometry: Geometry; times: number[] }): StoredScan[] {
  const { width, height, coordinatesAt } = createGrid(job.geometry);
  const spots = Array.from({ length: width * height }, (_, at) =>
    coordinatesAt({ col: (at % width) + 0.5, row: Math.floor(at / width) + 0.5 }),
  );
  const rates = new Float32Array(spots.length);
  return job.times.map((time) => {
    spots.forEach(({ lat, lon }, at) => (rates[at] = demoRainRate(lat, lon, time)));
    return storeScan(time, toCells(rates), job.geometry);
  });
}
