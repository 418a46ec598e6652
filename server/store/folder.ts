/** The store of a backend that has no PostgreSQL: one file for each entry. */

import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import PQueue from 'p-queue';

import { DAY, HOUR } from '@/core/time';

import { countersIn, countsSchema } from './counters';
import type { Store, StoreContext } from './store';

const COUNTS = 'counts';
/** No entry is wanted for longer. */
const LONGEST_KEPT = DAY;

export async function openFolderStore(folder: string, { now, warn }: StoreContext): Promise<Store> {
  const writes = new PQueue({ concurrency: 1 });
  let prunedAt = -Infinity;
  let lastFault: string | undefined;

  async function read(name: string): Promise<unknown> {
    try {
      const { value, until } = deserialize(await readFile(path.join(folder, name)));
      return until >= now() ? value : undefined;
    } catch {
      return undefined;
    }
  }

  async function prune(): Promise<void> {
    if (now() - prunedAt < HOUR) return;
    prunedAt = now();
    for (const name of await readdir(folder)) {
      const file = path.join(folder, name);
      if (Date.now() - (await stat(file)).mtimeMs > LONGEST_KEPT) await rm(file, { force: true });
    }
  }

  function write(name: string, value: unknown, until: number): Promise<void> {
    return writes.add(async () => {
      try {
        await mkdir(folder, { recursive: true });
        const draft = path.join(folder, randomUUID());
        await writeFile(draft, serialize({ value, until }));
        await rename(draft, path.join(folder, name));
        await prune();
        lastFault = undefined;
      } catch (error) {
        const { code } = error as NodeJS.ErrnoException;
        if (code !== lastFault) warn(`The cache in DATA_DIR can't be written: ${code}`);
        lastFault = code;
      }
    });
  }

  const counts = countsSchema.safeParse(await read(COUNTS)).data ?? new Map();
  const counters = countersIn(counts, now);

  return {
    read,
    write,
    count: counters.count,
    async add(...change) {
      const isAdded = await counters.add(...change);
      if (isAdded) await write(COUNTS, counts, Infinity);
      return isAdded;
    },
  };
}
