/** A recorded folder: an event, or a provider's own files. */

import { existsSync } from 'node:fs';
import path from 'node:path';

import type { StoredScan } from '../../frames/image';
import { createGrid, geometryOf, type Grid } from '../../grid/geometry';
import { ANONYMOUS_CREDIT } from '../../readers/composite';
import { EVENT_FILE, readEvent } from '../../readers/event-folder';
import { openFolder } from '../feed/folder';
import { createProductStore } from '../feed/products';
import { describeProduct } from '../feed/summary';
import { usualStepMinutes } from '../frame-times';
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
    credit: event.credit ?? ANONYMOUS_CREDIT,
    stepMinutes: event.stepMinutes,
    times: event.times,
    load: (time) => workers.readEventFrame({ folder, geometry, time }),
  };
}

async function openFiles(folder: string, { workers, log }: Readers): Promise<Recording> {
  const warn = (text: string): void => log.warn(`Radar recording: ${text}`);
  const store = createProductStore();
  const { dated, undated } = await openFolder(folder)();
  for (const file of [...dated, ...undated].slice(0, MOST_FILES)) {
    try {
      store.add(await workers.readFile(await file.read()), file);
    } catch (error) {
      warn(`skipped ${reasonOf(file.name)}: ${reasonOf(error)}`);
    }
  }
  const [best, ...others] = store.bestFirst(Infinity);
  if (!best) throw new Error(`${folder} has no ${EVENT_FILE} and no radar file`);
  for (const other of others) warn(`passing over ${describeProduct(other)}`);
  const { grid, credit, scans } = best;
  const times = scans.map(({ time }) => time);
  const load: Recording['load'] = async (time) => scans[times.indexOf(time)]!;
  return { grid, credit, stepMinutes: usualStepMinutes(times), times, load };
}

export function openRecording(folder: string, readers: Readers): Promise<Recording> {
  return (existsSync(path.join(folder, EVENT_FILE)) ? openEvent : openFiles)(folder, readers);
}
