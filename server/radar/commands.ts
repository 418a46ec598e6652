/** What the command line's `inspect` and `nowcast` do. */

import { existsSync, realpathSync } from 'node:fs';

import type { Coordinates } from '@/core/geo';
import { round } from '@/core/numbers';
import { MINUTE } from '@/core/time';

import { SetupError } from '../settings';

import { isoSeconds, writeEvent } from './event';
import { geometryOf } from './geometry';
import { nowcast, pickHistory } from './nowcast';
import type { Scan } from './nowcast/grid';
import { readRadarFile } from './sources/listing';
import { openRecording, type Recording } from './sources/recording';
import { reasonOf } from './sources/source';
import { unpackCells } from './store/raster';
import { createWorkers, type Workers } from './workers';

export interface Inspection {
  time: string;
  width: number;
  height: number;
  points: (Coordinates & { mmPerHour: number | null })[];
}

async function withWorkers<Result>(
  failure: string,
  work: (workers: Workers) => Promise<Result>,
): Promise<Result> {
  const workers = createWorkers();
  try {
    return await work(workers);
  } catch (error) {
    throw error instanceof SetupError ? error : new SetupError(`${failure}: ${reasonOf(error)}.`);
  } finally {
    await workers.close();
  }
}

/** Rates are as the file has them, outliers included. */
export function inspect(file: string, points: Coordinates[]): Promise<Inspection> {
  return withWorkers(`${file} can't be read`, async (workers) => {
    if (!existsSync(file)) throw new Error('there is no such file');
    const { time, width, height, rates } = await workers.probeFile({
      content: await readRadarFile(file),
      points,
    });
    return {
      time: isoSeconds(time),
      width,
      height,
      points: points.map(({ lat, lon }, index) => {
        const rate = rates[index]!;
        return { lat, lon, mmPerHour: Number.isFinite(rate) ? round(rate, 4) : null };
      }),
    };
  });
}

async function loadHistory({ times, load }: Recording): Promise<Scan[]> {
  const scans = await Promise.all(pickHistory(times).map(load));
  return scans.map(({ time, exact }) => ({ time, cells: unpackCells(exact) }));
}

function* stamped(frames: Iterable<Uint16Array>, times: number[]): Generator<Scan> {
  let step = 0;
  for (const cells of frames) yield { time: times[step++]!, cells };
}

/** Forecasts from a recording's newest frame, at its own step. Returns how many frames it wrote. */
export function nowcastFolder(options: {
  folder: string;
  out: string;
  minutes: number;
}): Promise<number> {
  const { folder, out, minutes } = options;
  return withWorkers('No nowcast', async (workers) => {
    if (!existsSync(folder)) throw new Error(`there is no folder ${folder}`);
    if (existsSync(out) && realpathSync(out) === realpathSync(folder)) {
      throw new Error('--out must not be the folder that is read');
    }
    const log = { warn: (line: unknown) => console.error(line) };
    const recording = await openRecording(folder, { workers, log });
    const { grid, stepMinutes, credit } = recording;
    const leads = Array.from(
      { length: Math.floor(minutes / stepMinutes) },
      (_, step) => (step + 1) * stepMinutes,
    );
    if (leads.length === 0) throw new Error(`--minutes is under the step of ${stepMinutes}`);

    const history = await loadHistory(recording);
    const times = leads.map((lead) => history.at(-1)!.time + lead * MINUTE);
    const description = {
      ...geometryOf(grid),
      cellSizeM: Math.round(grid.cellKm.y * 1000),
      stepMinutes,
      credit,
    };
    await writeEvent(out, description, stamped(nowcast(grid, history, leads), times));
    return leads.length;
  });
}
