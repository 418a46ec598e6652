/** A recorded folder: an event, or a provider's own files. */

import { existsSync } from 'node:fs';
import path from 'node:path';

import type { StoredScan } from '../../frames/image';
import { createGrid, geometryOf, type Grid } from '../../grid/geometry';
import { EVENT_FILE, readEvent } from '../../readers/event-folder';
import { folderListing } from '../feed/listing';
import { usualStepMinutes } from '../sequence';
import { reasonOf, type SourceContext } from '../source';

/** Provider files tell their time only once read, so they are all held in memory. */
const MOST_FILES = 200;

export interface Recording {
  grid: Grid;
  credit: string;
  stepMinutes: number;
  /** In order, and never empty. */
  times: number[];
  load: (time: number) => Promise<StoredScan>;
}

type Readers = Pick<SourceContext, 'workers' | 'log'>;

async function openEvent(folder: string, { workers }: Readers): Promise<Recording> {
  const event = await readEvent(folder);
  const geometry = geometryOf(event);
  return {
    grid: createGrid(geometry),
    credit: event.credit ?? 'Weather radar',
    stepMinutes: event.stepMinutes,
    times: event.times,
    load: (time) => workers.readEventFrame({ folder, geometry, time }),
  };
}

async function openFiles(folder: string, { workers, log }: Readers): Promise<Recording> {
  const scans = new Map<number, StoredScan>();
  let about: Pick<Recording, 'grid' | 'credit'> | undefined;
  for (const entry of (await folderListing(folder).entries()).slice(0, MOST_FILES)) {
    try {
      const { scan, geometry, credit } = await workers.readFile(await entry.read());
      const grid = createGrid(geometry);
      about ??= { grid, credit };
      if (grid.key !== about.grid.key) throw new Error("its grid differs from the newest file's");
      if (scans.has(scan.time)) throw new Error('it repeats a scan');
      scans.set(scan.time, scan);
    } catch (error) {
      log.warn(`Radar recording: skipped ${reasonOf(entry.name)}: ${reasonOf(error)}`);
    }
  }
  if (!about) throw new Error(`${folder} has no ${EVENT_FILE} and no radar file`);
  const times = [...scans.keys()].sort((a, b) => a - b);
  const load: Recording['load'] = async (time) => scans.get(time)!;
  return { ...about, stepMinutes: usualStepMinutes(times), times, load };
}

export function openRecording(folder: string, readers: Readers): Promise<Recording> {
  return (existsSync(path.join(folder, EVENT_FILE)) ? openEvent : openFiles)(folder, readers);
}
