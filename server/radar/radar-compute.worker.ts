import { demoRainRate } from '../demo/showers';

import { createGrid, type Geometry } from './geometry';
import { nowcast } from './nowcast';
import type { GridShape } from './nowcast/grid';
import { toCells } from './readers/composite';
import { makePicture, type Picture, type StoredScan, storeScan } from './store/picture';
import { type Raster, unpackCells } from './store/raster';

export function forecast(job: {
  shape: GridShape;
  history: { time: number; exact: Raster }[];
  /** How many of the scans' cells make one of `shape`, each way. */
  stride: number;
  leadsMinutes: number[];
}): Picture[] {
  const scans = job.history.map(({ time, exact }) => ({
    time,
    cells: unpackCells(exact, job.stride),
  }));
  const frames = nowcast(job.shape, scans, job.leadsMinutes);
  return Array.from(frames, (cells) => makePicture(cells, job.shape));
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
