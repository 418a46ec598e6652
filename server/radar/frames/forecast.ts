/** A grid's forecast as it is kept and shared: plain data, the same for the same scans. */

import { type Coordinates, distanceKm, radians, wrapLongitude } from '@/core/geo';
import { round } from '@/core/numbers';
import type { Motion } from '@/core/radar/api';
import type { Sample } from '@/core/radar/rain/series';
import { MINUTE } from '@/core/time';

import type { GridShape } from '../grid/cells';
import { coarserGrid, type Grid, type Position } from '../grid/geometry';
import { type Model, nowcast, type Nowcast, onLattice, pickHistory, sample } from '../nowcast';

import { NO_DATA_CODE, rateOfCode } from './codes';
import { likelihoodReader, packLikelihood, type StoredLikelihood } from './forecast-likelihood';
import { type FrameImage, makeFrameImage, type StoredScan } from './image';
import { cellReader, unpackCells } from './raster';

/** Every five minutes for two hours. */
const LEADS_MINUTES = Array.from({ length: 24 }, (_, step) => 5 * (step + 1));
/** A larger grid is forecast from every other cell, which is the size the nowcast works at anyway. */
const MOST_CELLS = 9_000_000;
/** Slower rain has no direction worth telling. */
const LEAST_KMH = 3;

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
  /** The chance of rain and its likely range, on a coarser lattice. */
  likelihood: StoredLikelihood;
}

export interface Forecast {
  /** The time of the scan that it starts from. */
  start: number;
  steps: ForecastStep[];
  motion: Nowcast['motion'];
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
export function makeForecast({ shape, stride, history }: ForecastJob, model?: Model): Forecast {
  const scans = history.map(({ time, exact }) => ({ time, cells: unpackCells(exact, stride) }));
  const start = scans.at(-1)!.time;
  const { motion, at } = nowcast(shape, scans, model);
  const steps = LEADS_MINUTES.map((lead) => {
    const { cells, likelihood } = at(lead);
    return {
      time: start + lead * MINUTE,
      image: makeFrameImage(cells, shape),
      likelihood: packLikelihood(likelihood()),
    };
  });
  return { start, steps, motion };
}

/** A grid's north is seldom true north, so the motion is measured on the ground. */
function motionAt(motion: Forecast['motion'], grid: Grid, position: Position): Motion | null {
  const east = sample(motion.east, ...onLattice(motion, position));
  const south = sample(motion.south, ...onLattice(motion, position));
  if (Number.isNaN(east)) return null;
  const from = grid.coordinatesAt(position);
  const to = grid.coordinatesAt({ col: position.col + east, row: position.row + south });
  const kmh = 60 * distanceKm(from, to);
  const across = wrapLongitude(to.lon - from.lon) * Math.cos(radians(from.lat));
  const toward = Math.atan2(across, to.lat - from.lat) / radians(1);
  return kmh >= LEAST_KMH ? { toward: round(toward + 360) % 360, kmh: round(kmh) } : null;
}

function stepReader({ time, image, likelihood }: ForecastStep): (centre: Position) => Sample {
  const [readRate, readLikelihood] = [cellReader(image.levels[0]), likelihoodReader(likelihood)];
  return (centre) => {
    const code = readRate(Math.floor(centre.col), Math.floor(centre.row));
    const mmPerHour = rateOfCode(code ?? NO_DATA_CODE);
    if (mmPerHour === null) return { time, mmPerHour, chance: null };
    const { chance, low, high } = readLikelihood(centre);
    return {
      time,
      mmPerHour,
      chance: round(chance, 2),
      low: round(Math.min(low, mmPerHour), 2),
      high: round(Math.max(high, mmPerHour), 2),
    };
  };
}

/**
 * Gives a spot's sample for each step, with the rate that is drawn there. `grid` is the forecast's
 * own. A reader keeps what it has unpacked, so that many spots are quick.
 */
export function forecastReader(
  { steps, motion }: Forecast,
  grid: Grid,
): (spot: Coordinates) => { samples: Sample[]; motion: Motion | null } {
  const readers = steps.map(stepReader);
  return (spot) => {
    const cell = grid.cellAt(spot);
    const centre = { col: (cell?.col ?? -1) + 0.5, row: (cell?.row ?? -1) + 0.5 };
    return {
      samples: readers.map((read) => read(centre)),
      motion: cell && motionAt(motion, grid, centre),
    };
  };
}
