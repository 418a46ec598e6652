/** The `inspect` command: what a radar file or a feed holds. */

import { existsSync, statSync } from 'node:fs';

import type { Coordinates } from '@/core/geo';

import { isSafeToPrint, isTemplate } from '../sources/feed/address';
import { readRadarFile } from '../sources/feed/folder';

import type { FeedInspection } from './inspect-feed';
import { type FileInspection, inspectFile } from './inspect-file';
import { withWorkers } from './with-workers';

export function inspect(
  target: string,
  points: Coordinates[],
  now = (): number => Date.now(),
): Promise<FileInspection | FeedInspection> {
  const isPath = isSafeToPrint(target);
  return withWorkers(`${isPath ? target : 'The feed'} can't be read`, async (workers) => {
    const stats = existsSync(target) ? statSync(target) : undefined;
    if (stats && !stats.isDirectory()) {
      return inspectFile(await readRadarFile(target), points, workers);
    }
    if (!stats && isPath && !isTemplate(target)) throw new Error('there is no such file');
    // Loaded late, so that a look at one file doesn't wait for a feed's libraries.
    return (await import('./inspect-feed')).inspectFeed(target, points, { workers, now });
  });
}
