import { wordsAtScan } from '@/server/radar/commands/nowcast';
import {
  forecastGridOf,
  forecastJob,
  forecastReader,
  makeForecast,
} from '@/server/radar/frames/forecast';
import { storeScan } from '@/server/radar/frames/image';
import { NO_DATA } from '@/server/radar/grid/cells';
import { createGrid } from '@/server/radar/grid/geometry';

export const squareGrid = (km: number, cellKm = 1) =>
  createGrid({
    proj: '+proj=laea +lat_0=52 +lon_0=5 +ellps=WGS84',
    corners: { xMin: -500 * km, xMax: 500 * km, yMin: -500 * km, yMax: 500 * km },
    width: km / cellKm,
    height: km / cellKm,
  });

/** Forecasts as the backend does, and gives a cell's samples and words. */
export function spotForecast(grid, scans) {
  const stored = scans.map(({ time, cells }) => storeScan(time, cells, grid));
  const read = forecastReader(makeForecast(forecastJob(grid, stored)), forecastGridOf(grid));
  const { time, cells } = scans.at(-1);
  return (col: number, row: number) => {
    const cell = cells[row * grid.width + col];
    const { samples } = read(grid.coordinatesAt({ col: col + 0.5, row: row + 0.5 }));
    const scanned = { time, mmPerHour: cell === NO_DATA ? null : cell / 100, chance: null };
    return {
      rates: samples.map(({ mmPerHour }) => mmPerHour),
      chances: samples.map(({ chance }) => chance),
      ...wordsAtScan([scanned, ...samples]),
    };
  };
}
