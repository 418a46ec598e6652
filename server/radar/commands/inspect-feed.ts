import type { Coordinates } from '@/core/geo';

import { createCollector } from '../sources/feed/collector';
import { type Listing, openListing } from '../sources/feed/listing';
import { describeProduct, stepMinutesOf, summaryOf } from '../sources/feed/summary';
import { reasonOf } from '../sources/source';
import type { Workers } from '../workers';

import { type FileInspection, inspectFile } from './inspect-file';

/** Its newest file, and how the feed as a whole stands. */
export interface FeedInspection extends FileInspection {
  /** The line that the backend prints for the feed at its start. */
  summary: string;
  stepMinutes: number | null;
  passedOver: string[];
  warnings: string[];
}

function listingAt(address: string): Listing {
  try {
    return openListing(address);
  } catch (error) {
    throw new Error(`it ${reasonOf(error)}`);
  }
}

export async function inspectFeed(
  address: string,
  points: Coordinates[],
  { workers, now }: { workers: Workers; now: () => number },
): Promise<FeedInspection> {
  const warnings: string[] = [];
  const collector = createCollector(listingAt(address), { workers, now }, (text) =>
    warnings.push(text),
  );
  let hasBacklog = true;
  while (hasBacklog && collector.products().length === 0) hasBacklog = await collector.poll();
  const [best, ...others] = collector.products();
  if (!best) throw new Error(collector.whyEmpty());
  return {
    summary: summaryOf(best, now()),
    stepMinutes: stepMinutesOf(best),
    ...(await inspectFile(await best.newestFile.read(), points, workers)),
    passedOver: others.map(describeProduct),
    warnings,
  };
}
