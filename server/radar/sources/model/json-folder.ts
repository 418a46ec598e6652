import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { z } from 'zod';

import { DAY } from '@/core/time';

/** A cache on disk: a missing or damaged entry reads as none, and entries go after a day. */
export interface JsonFolder {
  read: <Value>(name: string, schema: z.ZodType<Value>) => Promise<Value | undefined>;
  write: (name: string, value: unknown) => Promise<void>;
}

export function openJsonFolder(folder: string): JsonFolder {
  const fileOf = (name: string): string => path.join(folder, `${name}.json`);

  async function prune(): Promise<void> {
    for (const name of await readdir(folder)) {
      const file = path.join(folder, name);
      const stats = await stat(file).catch(() => undefined);
      if (stats && Date.now() - stats.mtimeMs > DAY) await rm(file, { force: true });
    }
  }

  return {
    read: (name, schema) =>
      readFile(fileOf(name), 'utf8')
        .then((text) => schema.parse(JSON.parse(text)))
        .catch(() => undefined),

    async write(name, value) {
      await mkdir(folder, { recursive: true });
      const draft = fileOf(randomUUID());
      await writeFile(draft, JSON.stringify(value));
      await rename(draft, fileOf(name));
      await prune();
    },
  };
}
