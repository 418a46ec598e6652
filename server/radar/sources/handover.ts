/** A restarted backend takes a while to read a feed. Until then it lists what was listed before. */

import { MINUTE } from '@/core/time';

import type { Catalog } from '../frames/catalog';
import type { Timeline } from '../frames/frame';

import { type FixedSource, isStale, REACH } from './source';

/** By then a feed has been read, or is in trouble that ought to show. */
const LONGEST = 5 * MINUTE;

function hasCaughtUp({ past }: Timeline, earlier: Timeline, now: number): boolean {
  const wanted = earlier.past.filter(({ time }) => time >= now - REACH);
  const lead = past.at(-1)!.time - earlier.past.at(-1)!.time;
  return lead > 0 || (lead === 0 && past.length >= wanted.length);
}

/** `feedId` is the same on every backend that reads this feed. */
export function withHandover(
  feed: FixedSource,
  feedId: string,
  catalog: Catalog,
  now: () => number,
): FixedSource {
  const end = now() + LONGEST;
  let earlier: Timeline | undefined;
  const found = catalog.findLatest(feedId).then((timeline) => void (earlier = timeline));

  return {
    ...feed,
    ready: found.then(() => feed.ready),
    timeline() {
      const own = feed.timeline();
      const isOver = (list: Timeline): boolean =>
        now() > end || isStale(list.past, now()) || (own !== null && hasCaughtUp(own, list, now()));
      if (earlier && isOver(earlier)) earlier = undefined;
      return earlier ?? (own && { ...own, feedId });
    },
  };
}
