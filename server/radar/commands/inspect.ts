/** The `inspect` command: what a radar file or a feed holds. */

import { statSync } from 'node:fs';

import type { Coordinates } from '@/core/geo';
import { round } from '@/core/numbers';

import { expandHome } from '../../setting-types';
import type { FileProbe } from '../radar-read.worker';
import { isoSeconds } from '../readers/event-folder';
import { productName } from '../readers/product';
import { createCollector } from '../sources/feed/collector';
import { readRadarFile } from '../sources/feed/folder';
import {
  isSafeToPrint,
  isTemplate,
  isWebAddress,
  type Listing,
  openListing,
} from '../sources/feed/listing';
import { describeProduct, stepMinutesOf, summaryOf } from '../sources/feed/summary';
import { reasonOf } from '../sources/source';
import type { Workers } from '../workers';

import { withWorkers } from './with-workers';

export interface FileInspection {
  time: string;
  product: string;
  width: number;
  height: number;
  points: (Coordinates & { mmPerHour: number | null })[];
}

/** Its newest file, and how the feed as a whole stands. */
export interface FeedInspection extends FileInspection {
  /** The line that the backend prints for the feed at its start. */
  summary: string;
  stepMinutes: number | null;
  passedOver: string[];
  warnings: string[];
}

function fileInspection(probe: FileProbe, points: Coordinates[]): FileInspection {
  const { time, product, geometry, rates } = probe;
  return {
    time: isoSeconds(time),
    product: productName(product),
    width: geometry.width,
    height: geometry.height,
    points: points.map(({ lat, lon }, index) => {
      const rate = rates[index]!;
      return { lat, lon, mmPerHour: Number.isFinite(rate) ? round(rate, 4) : null };
    }),
  };
}

async function inspectFeed(
  listing: Listing,
  points: Coordinates[],
  { workers, now }: { workers: Workers; now: () => number },
): Promise<FeedInspection> {
  const warnings: string[] = [];
  const collector = createCollector(listing, { workers, now }, (text) => warnings.push(text));
  let hasBacklog = true;
  while (hasBacklog && collector.products().length === 0) hasBacklog = await collector.poll();
  const [best, ...others] = collector.products();
  if (!best) throw new Error(collector.whyEmpty());
  const probe = await workers.probeFile({ content: await best.newestFile.read(), points });
  return {
    summary: summaryOf(best, now()),
    stepMinutes: stepMinutesOf(best),
    ...fileInspection(probe, points),
    passedOver: others.map(describeProduct),
    warnings,
  };
}

function listingAt(address: string): Listing {
  try {
    return openListing(address);
  } catch (error) {
    throw new Error(`it ${reasonOf(error)}`);
  }
}

/** Rates are those of the file's own cells, before any is reduced or clamped. */
export function inspect(
  target: string,
  points: Coordinates[],
  now = (): number => Date.now(),
): Promise<FileInspection | FeedInspection> {
  const name = isSafeToPrint(target) ? target : 'The feed';
  return withWorkers(`${name} can't be read`, async (workers) => {
    const file = expandHome(target);
    const stats = isWebAddress(target) ? undefined : statSync(file, { throwIfNoEntry: false });
    if (stats && !stats.isDirectory()) {
      const probe = await workers.probeFile({ content: await readRadarFile(file), points });
      return fileInspection(probe, points);
    }
    if (!stats && name === target && !isTemplate(target)) throw new Error('there is no such file');
    return inspectFeed(listingAt(target), points, { workers, now });
  });
}
