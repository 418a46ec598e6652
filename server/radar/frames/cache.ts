/** Every frame whose path still works, whichever source made it. */

import { createHash } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import { MINUTE } from '@/core/time';

import type { Grid } from '../grid/geometry';
import { MEGABYTE } from '../limits';

import type { FrameImage } from './image';
import { TILE_STYLE } from './tiles/colours';

/** A phone goes on playing the list that it has, so paths outlive their place in it. */
const GRACE = 30 * MINUTE;
const CAPACITY = 448 * MEGABYTE;
/** The objects around a frame's bytes. */
const FRAME_OVERHEAD = 4096;

export interface RainFrame {
  /** A hash of everything that decides the frame's tiles. */
  id: string;
  time: number;
  grid: Grid;
  image: FrameImage;
}

export interface FrameCache {
  /** Says when the frames leave their list. A later call replaces an earlier one. */
  keep: (frames: readonly RainFrame[], listedUntil: (frame: RainFrame) => number) => void;
  find: (id: string) => RainFrame | undefined;
}

export function makeFrame(time: number, grid: Grid, image: FrameImage): RainFrame {
  const content = JSON.stringify([TILE_STYLE, grid.proj, grid.corners, time, image.digest]);
  const id = createHash('sha256').update(content).digest('hex').slice(0, 20);
  return { id, time, grid, image };
}

export function createFrameCache(now: () => number): FrameCache {
  const kept = new LRUCache<string, { frame: RainFrame; until: number }>({
    maxSize: CAPACITY,
    sizeCalculation: ({ frame }) =>
      frame.image.levels.reduce((bytes, { data }) => bytes + data.length, FRAME_OVERHEAD),
  });
  let sweptAt = now();

  function sweep(): void {
    if (now() - sweptAt < MINUTE) return;
    sweptAt = now();
    for (const [id, { until }] of [...kept.entries()]) if (until < sweptAt) kept.delete(id);
  }

  return {
    keep(frames, listedUntil) {
      sweep();
      for (const { id, time, grid, image } of frames) {
        // Only what tiles need, so that a scan's exact cells go when its source drops them.
        const frame = { id, time, grid, image };
        kept.set(id, { frame, until: listedUntil(frame) + GRACE });
      }
    },
    find(id) {
      const entry = kept.get(id);
      return entry && entry.until >= now() ? entry.frame : undefined;
    },
  };
}
