import { demoRainRate } from '../demo/showers';

import { type StoredScan, storeScan } from './frames/image';
import { toCells } from './grid/cells';
import { createGrid, type Geometry } from './grid/geometry';

export { measureScan, repairScan } from './frames/checks';
export { makeForecast } from './frames/forecast';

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
