/** Finds the lists and frames that were handed out, by this backend or by one on the same store. */

import { LRUCache } from 'lru-cache';

import { MINUTE } from '@/core/time';

import type { SharedStore } from '../../store/store';
import { createGrid, type Geometry, geometryOf } from '../grid/geometry';
import { MEGABYTE } from '../limits';

import { type FrameCache, GRACE, sizeOf } from './cache';
import { type FrameContent, idOf, type RainFrame, type Timeline } from './frame';

/** Raise it when `FrameContent` or `Timeline` changes shape, as releases can share a store. */
const FORMAT = 2;
const LIST_BYTES = 32 * MEGABYTE;
const MOST_LISTS = 5000;
/** A list that is handed out again and again has its time in the store prolonged this often. */
const SHARE_EVERY = MINUTE;

/** A timeline with its frames' ids, so that the frame cache alone decides what memory holds. */
type StoredList = Omit<Timeline, 'past' | 'nowcast'> & { past: string[]; nowcast: string[] };
type StoredFrame = FrameContent & { grid: Geometry };

export interface Catalog {
  /** Resolves to the timeline's id once every backend can find it and its frames. */
  register: (timeline: Timeline) => Promise<string>;
  findTimeline: (id: string) => Promise<Timeline | undefined>;
  /** The feed's timeline that any backend handed out last. */
  findLatest: (feedId: string) => Promise<Timeline | undefined>;
  findFrame: (id: string) => Promise<RainFrame | undefined>;
}

const listName = (id: string): string => `list-${FORMAT}-${id}`;
const frameName = (id: string): string => `frame-${FORMAT}-${id}`;
const latestName = (feedId: string): string => `latest-${FORMAT}-${feedId}`;
const idsOf = (frames: RainFrame[]): string[] => frames.map(({ id }) => id);

/** Model frames of the first format had a place's own rain drawn in, which told where it lay. */
export async function forgetFirstFormat(store: SharedStore | undefined): Promise<void> {
  await store?.forget(['frame-1-', 'list-1-']);
}

export function createCatalog(
  frameCache: FrameCache,
  store: SharedStore | undefined,
  now: () => number,
): Catalog {
  const lists = new LRUCache<string, StoredList>({
    max: MOST_LISTS,
    maxSize: LIST_BYTES,
    sizeCalculation: sizeOf,
  });
  // Lists are shared anew in each minute of the clock, so the minute is part of the key.
  const shared = new LRUCache<string, true, () => Promise<void>>({
    max: MOST_LISTS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: write }) => write().then(() => true),
  });
  // The frame cache keeps what was loaded, so this one holds only the loads that are under way.
  const loads = new LRUCache<string, RainFrame>({
    max: MOST_LISTS,
    ignoreFetchAbort: true,
    fetchMethod: loadFrame,
  });

  async function share(id: string, list: StoredList, frames: RainFrame[]): Promise<void> {
    if (!store) return;
    const until = now() + SHARE_EVERY + GRACE;
    const entries = new Map<string, StoredFrame | StoredList>(
      frames.map((frame) => [frameName(frame.id), { ...frame, grid: geometryOf(frame.grid) }]),
    ).set(listName(id), list);
    const present = await store.prolong([...entries.keys()], until);
    for (const [name, value] of entries) {
      if (!present.has(name)) await store.write(name, value, until);
    }
    if (list.feedId) await store.write(latestName(list.feedId), id, until);
  }

  async function loadFrame(id: string): Promise<RainFrame | undefined> {
    const stored = (await store?.read(frameName(id))) as StoredFrame | undefined;
    if (!stored) return undefined;
    const frame = { ...stored, id, grid: createGrid(stored.grid) };
    frameCache.keep([frame], now);
    return frame;
  }

  async function findFrame(id: string): Promise<RainFrame | undefined> {
    return frameCache.find(id) ?? loads.fetch(id).finally(() => loads.delete(id));
  }

  async function findFrames(ids: string[]): Promise<RainFrame[] | undefined> {
    const frames = await Promise.all(ids.map(findFrame));
    return frames.every((frame) => frame !== undefined) ? frames : undefined;
  }

  async function findTimeline(id: string): Promise<Timeline | undefined> {
    const list = lists.get(id) ?? ((await store?.read(listName(id))) as StoredList | undefined);
    if (!list) return undefined;
    const [past, nowcast] = await Promise.all([list.past, list.nowcast].map(findFrames));
    return past && nowcast && { ...list, past, nowcast };
  }

  return {
    findFrame,
    findTimeline,

    async register(timeline) {
      const frames = [...timeline.past, ...timeline.nowcast];
      const list = { ...timeline, past: idsOf(timeline.past), nowcast: idsOf(timeline.nowcast) };
      const id = idOf(list.source, list.past, list.nowcast);
      lists.set(id, list);
      const crowdedOut = frames.filter((frame) => !frameCache.find(frame.id));
      frameCache.keep(crowdedOut, now);

      const minute = Math.floor(now() / SHARE_EVERY);
      await shared.fetch(`${id} ${minute}`, { context: () => share(id, list, frames) });
      return id;
    },

    async findLatest(feedId) {
      const id = await store?.read(latestName(feedId));
      return typeof id === 'string' ? findTimeline(id) : undefined;
    },
  };
}
