/** A grid's forecast as it is kept and shared: plain data, the same for the same scans. */

import type { Coordinates } from '@/core/geo';
import { round } from '@/core/numbers';
import type { Motion } from '@/core/radar/api';
import type { Sample } from '@/core/radar/rain';
import { MINUTE } from '@/core/time';

import type { GridShape } from '../grid/cells';
import { coarserGrid, type Grid } from '../grid/geometry';
import { nowcast, pickHistory, rainOutlook } from '../nowcast';

import { rateOfCode } from './codes';
import { type FrameImage, makeFrameImage, type StoredScan } from './image';
import { cellReader, type Raster, unpackCells } from './raster';

/** Every five minutes for two hours. */
const LEADS_MINUTES = Array.from({ length: 24 }, (_, step) => 5 * (step + 1));
/** A larger grid is forecast from every other cell, which is the size the nowcast works at anyway. */
const MOST_CELLS = 9_000_000;

export interface ForecastJob {
  shape: GridShape;
  /** How many of the scans' cells make one of `shape`, each way. */
  stride: number;
  /** Oldest first. Their times identify the forecast. */
  history: Pick<StoredScan, 'time' | 'exact'>[];
}

export interface ForecastStep {
  time: number;
  image: FrameImage;
}

export interface Forecast {
  /** The time of the scan that it starts from. */
  start: number;
  steps: ForecastStep[];
  motion: Raster | null;
}

const strideOf = ({ width, height }: GridShape): number => (width * height > MOST_CELLS ? 2 : 1);

/** The grid that the forecast of a grid's scans lies on. */
export function forecastGridOf(grid: Grid): Grid {
  return coarserGrid(grid, strideOf(grid));
}

/** What to forecast from the newest of the scans, or null while they show no motion yet. */
export function forecastJob(grid: Grid, scans: ForecastJob['history']): ForecastJob | null {
  const times = pickHistory(scans.map(({ time }) => time));
  if (times.length < 2) return null;
  const { width, height, cellKm } = forecastGridOf(grid);
  const history = times.map((time) => ({
    time,
    exact: scans.find((scan) => scan.time === time)!.exact,
  }));
  return { shape: { width, height, cellKm }, stride: strideOf(grid), history };
}

/** Takes seconds on a large grid, so it belongs in a worker. */
export function makeForecast({ shape, stride, history }: ForecastJob): Forecast {
  const scans = history.map(({ time, exact }) => ({ time, cells: unpackCells(exact, stride) }));
  const start = scans.at(-1)!.time;
  const steps = Array.from(nowcast(shape, scans, LEADS_MINUTES), (cells, step) => ({
    time: start + LEADS_MINUTES[step]! * MINUTE,
    image: makeFrameImage(cells, shape),
  }));
  return { start, steps, motion: null };
}

/** A sample for each step, with the rate that is drawn there. `grid` is the forecast's own. */
export function forecastAt(
  { start, steps }: Forecast,
  grid: Grid,
  spot: Coordinates,
): { samples: Sample[]; motion: Motion | null } {
  const { col, row } = grid.cellAt(spot) ?? { col: -1, row: -1 };
  const samples = steps.map(({ time, image }): Sample => {
    const read = cellReader(image.levels[0]);
    const rateAt = (east: number, north: number): number | null =>
      rateOfCode(
        read(col + Math.round(east / grid.cellKm.x), row - Math.round(north / grid.cellKm.y)) ??
          255,
      );
    const outlook = rainOutlook(rateAt, (time - start) / MINUTE);
    if (!outlook) return { time, mmPerHour: null, chance: null };
    const [chance, low, high] = [outlook.chance, outlook.low, outlook.high].map((n) => round(n, 2));
    return { time, mmPerHour: rateAt(0, 0), chance: chance!, low, high };
  });
  return { samples, motion: null };
}
