/** Recorded events, held in memory. */

import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import type { Scan } from '@/server/radar/grid/cells';
import { createGrid, type Grid } from '@/server/radar/grid/geometry';
import { pickHistory } from '@/server/radar/nowcast';
import { EVENT_FILE, readEvent, readEventScan } from '@/server/radar/readers/event-folder';

export interface LoadedEvent {
  grid: Grid;
  credit: string;
  stepMinutes: number;
  /** Indices of the scans that scored forecasts start from. */
  starts: number[];
  scans: Scan[];
}

/** The event folders inside a folder, by name. */
export function eventFolders(folder: string): string[] {
  return (existsSync(folder) ? readdirSync(folder) : [])
    .sort()
    .map((name) => path.join(folder, name))
    .filter((each) => existsSync(path.join(each, EVENT_FILE)));
}

export async function loadEvent(folder: string): Promise<LoadedEvent> {
  const event = await readEvent(folder);
  const { stepMinutes, starts, credit = path.basename(folder), licence } = event;
  return {
    grid: createGrid(event),
    credit: typeof licence === 'string' ? `${credit}: ${licence.split('. ')[0]}` : credit,
    stepMinutes,
    starts,
    scans: await Promise.all(event.times.map((time) => readEventScan(folder, event, time))),
  };
}

/** The scans that the nowcast would use, if the last of these were the newest. */
export function historyOf(scans: Scan[]): Scan[] {
  const wanted = pickHistory(scans.map(({ time }) => time));
  return scans.filter(({ time }) => wanted.includes(time));
}
