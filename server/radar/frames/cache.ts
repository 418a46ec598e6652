/** The frames in this backend's memory, whichever source made them. */

import { LRUCache } from 'lru-cache';

import { MINUTE } from '@/core/time';

import { MEGABYTE } from '../limits';

import type { RainFrame } from './frame';

/** A phone goes on playing the list that it has, so paths outlive their place in it. */
export const GRACE = 30 * MINUTE;
const CAPACITY = 448 * MEGABYTE;
/** The objects around the arrays. */
const OVERHEAD = 4096;

export interface FrameCache {
  /** Says when the frames leave their list. A later call replaces an earlier one. */
  keep: (frames: readonly RainFrame[], listedUntil: (frame: RainFrame) => number) => void;
  find: (id: string) => RainFrame | undefined;
}

function arrayBytes(value: unknown): number {
  if (ArrayBuffer.isView(value)) return value.byteLength;
  if (typeof value !== 'object' || value === null) return 0;
  return Object.values(value).reduce((bytes: number, part) => bytes + arrayBytes(part), 0);
}

/** About how much memory a frame or a list takes. */
export function sizeOf(value: object): number {
  return arrayBytes(value) + OVERHEAD;
}

export function createFrameCache(now: () => number): FrameCache {
  const kept = new LRUCache<string, { frame: RainFrame; until: number }>({
    maxSize: CAPACITY,
    sizeCalculation: ({ frame }) => sizeOf(frame),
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
      for (const frame of frames) kept.set(frame.id, { frame, until: listedUntil(frame) + GRACE });
    },
    find(id) {
      const entry = kept.get(id);
      return entry && entry.until >= now() ? entry.frame : undefined;
    },
  };
}
