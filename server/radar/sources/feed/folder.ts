/** A folder on this computer. */

import type { Stats } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { chunks } from '@/core/lists';
import { SECOND } from '@/core/time';

import { checkFileSize } from '../../limits';

import {
  type Contents,
  contentsOf,
  type ListedFile,
  MOST_UNDATED,
  type NameFilter,
  NoSuchDirectory,
} from './directory';

/** Some file systems keep times this coarsely, so a second change can hide behind the first. */
const TIME_GRAIN = 2 * SECOND;
/** Some network file systems don't move a folder's time at all. */
const LONGEST_TRUST = 60 * SECOND;
const STATS_AT_ONCE = 200;

export async function readRadarFile(file: string): Promise<Uint8Array> {
  const stats = await stat(file);
  if (!stats.isFile()) throw new Error('it is not a file');
  checkFileSize(stats.size);
  return readFile(file);
}

/** A file can go between the listing and this look at it. */
async function fileStats(file: string): Promise<Stats | undefined> {
  const stats = await stat(file).catch(() => undefined);
  return stats?.isFile() ? stats : undefined;
}

function listedFile(folder: string, name: string): ListedFile {
  const location = path.join(folder, name);
  return {
    name,
    location,
    async version() {
      const stats = await fileStats(location);
      return stats ? `${stats.size}/${stats.mtimeMs}` : null;
    },
    read: () => readRadarFile(location),
  };
}

/** Its names are read again only when it changes, so that an archive costs nothing while idle. */
export function openFolder(
  folder: string,
  matches: NameFilter = () => true,
): () => Promise<Contents> {
  let known: { contents: Contents; change: string; trustedUntil: number } | undefined;
  let writtenAt = new Map<string, number>();

  async function lastWrittenFirst(files: ListedFile[]): Promise<ListedFile[]> {
    const times = new Map<string, number>();
    const written: { file: ListedFile; time: number }[] = [];
    for (const some of chunks(files, STATS_AT_ONCE)) {
      const looks = some.map(async (file) => {
        const time = writtenAt.get(file.name) ?? (await fileStats(file.location))?.mtimeMs;
        if (time === undefined) return;
        times.set(file.name, time);
        written.push({ file, time });
      });
      await Promise.all([...looks, nextTurn()]);
    }
    writtenAt = times;
    return written
      .sort((a, b) => b.time - a.time)
      .slice(0, MOST_UNDATED)
      .map(({ file }) => file);
  }

  async function list(): Promise<Contents> {
    const names = (await readdir(folder)).map((name) => ({ name }));
    const contents = await contentsOf(names, matches, ({ name }) => listedFile(folder, name));
    return { ...contents, undated: await lastWrittenFirst(contents.undated) };
  }

  return async () => {
    const { ino, mtimeMs } = await stat(folder).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new NoSuchDirectory('its folder does not exist') : error;
    });
    const change = `${ino}/${mtimeMs}`;
    const moment = performance.now();
    if (known?.change !== change || moment > known.trustedUntil) {
      const trust = known?.change === change ? LONGEST_TRUST : TIME_GRAIN;
      known = { contents: await list(), change, trustedUntil: moment + trust };
    }
    return known.contents;
  };
}
