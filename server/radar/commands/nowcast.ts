import { existsSync, realpathSync } from 'node:fs';

import { MINUTE } from '@/core/time';

import { unpackCells } from '../frames/raster';
import type { Scan } from '../grid/cells';
import { geometryOf } from '../grid/geometry';
import { nowcast, pickHistory } from '../nowcast';
import { writeEvent } from '../readers/event-folder';
import { openRecording, type Recording } from '../sources/replay/recording';

import { withWorkers } from './with-workers';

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
