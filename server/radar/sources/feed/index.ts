/** A feed: a provider's files, polled and served. A bad file costs one log line and nothing else. */

import { HOUR } from '@/core/time';

import { SetupError } from '../../../settings';
import type { StoredScan } from '../../frames/image';
import { createSequence, type Sequence } from '../sequence';
import { type FixedSource, isStale, REACH, reasonOf, repeat, type SourceContext } from '../source';

import { isSafeToPrint } from './address';
import { createCollector } from './collector';
import { type Listing, openListing } from './listing';
import type { ProductScans } from './products';
import { describeProduct, summaryOf } from './summary';

/** A feed in trouble says so again this often. */
const REMIND_EVERY = HOUR;

export interface Feed {
  /** By its place in the setting, since its address could hold a password. */
  name: string;
  listing: Listing;
}

export function openFeeds(addresses: string[]): Feed[] {
  // A comma in a password cuts its address into parts that look harmless.
  const isPrintable = isSafeToPrint(addresses.join());
  return addresses.map((address, index) => {
    try {
      return { name: `feed ${index + 1}`, listing: openListing(address) };
    } catch (error) {
      const which = isPrintable ? address : `entry ${index + 1}`;
      throw new SetupError(`RADAR_FEEDS must list radar feeds, but ${which} ${reasonOf(error)}.`);
    }
  });
}

export function startFeed({ name, listing }: Feed, context: SourceContext): FixedSource {
  const { now, log, announce } = context;
  const collector = createCollector(listing, context, warn);
  let served: { key: string; sequence: Sequence; scans: StoredScan[] } | undefined;
  let passedOver = new Set<string>();
  /** What was last said of the feed's state, and when. */
  let said: { state: string; at: number } | undefined;
  let updating: Promise<void> | undefined;
  let isStopped = false;

  function warn(text: string): void {
    if (!isStopped) log.warn(`Radar ${name}: ${text}`);
  }

  async function serve(best: ProductScans | undefined): Promise<void> {
    const scans = best?.scans.filter(({ time }) => time >= now() - REACH) ?? [];
    if (!best || scans.length === 0) return void (served = undefined);
    const { key, grid, credit } = best;
    const same = served?.key === key ? served : undefined;
    const isUnchanged =
      same?.scans.length === scans.length && same.scans.every((scan, at) => scan === scans[at]);
    if (isUnchanged) return;
    const sequence =
      same?.sequence ?? createSequence(grid, { kind: 'radar', credit }, context, warn);
    // The scans are served even where their nowcast fails.
    await sequence.publish(scans).catch((error: unknown) => warn(`no nowcast: ${reasonOf(error)}`));
    served = { key, sequence, scans };
  }

  /** A scan that was set aside doesn't count. */
  function newest(): number | undefined {
    return served?.sequence.newest() ?? collector.products()[0]?.scans.at(-1)?.time;
  }

  function notePassedOver(others: ProductScans[]): void {
    for (const other of others.filter(({ key }) => !passedOver.has(key))) {
      const example = reasonOf(other.newestFile.name);
      warn(`passing over ${describeProduct(other)}, as in ${example}: a feed serves one product`);
    }
    passedOver = new Set(others.map(({ key }) => key));
  }

  /** One line at the start and at each recovery. Trouble is logged as it begins, and hourly. */
  function report(best: ProductScans | undefined, fault: string | undefined): void {
    const why = fault ?? collector.whyEmpty();
    const line = best ? summaryOf(best, now(), newest()) : `no scans: ${why}`;
    const isWell = best && !fault && !isStale([{ time: newest()! }], now());
    const state = fault ?? (isWell ? 'well' : best ? 'stale' : 'empty');
    if (state === said?.state && (isWell || Math.abs(now() - said.at) < REMIND_EVERY)) return;
    if (!isStopped && (isWell || !said)) announce(`Radar ${name}: ${line}`);
    if (!isWell) warn(best ? `not updated: ${fault ?? line}` : line);
    said = { state, at: now() };
  }

  async function update(fault: string | undefined, hasBacklog: boolean): Promise<void> {
    const [best, ...others] = collector.products();
    await serve(best);
    notePassedOver(others);
    if (best || !hasBacklog) report(best, fault);
  }

  /** Scans that all look alike may be frozen or blank, which only those before them can tell. */
  async function collect(): Promise<boolean> {
    for (;;) {
      const hasBacklog = await collector.poll();
      const pictures = new Set(collector.products()[0]?.scans.map(({ image }) => image.digest));
      if (!hasBacklog || isStopped || pictures.size !== 1) return hasBacklog;
    }
  }

  /** The reading of a backlog goes on while the scans so far get their nowcast. */
  async function step(): Promise<number> {
    let fault: string | undefined;
    const hasBacklog = await collect().catch((error: unknown) => {
      fault = reasonOf(error);
      return false;
    });
    if (!hasBacklog) await updating;
    if (isStopped) return 0;
    updating ??= update(fault, hasBacklog)
      .catch((error: unknown) => warn(`not updated: ${reasonOf(error)}`))
      .finally(() => (updating = undefined));
    if (hasBacklog) return 0;
    await updating;
    return listing.pollEvery;
  }

  const { ready, stop } = repeat(step);

  return {
    name,
    ready: ready.then(() => updating),
    timeline: () => served?.sequence.timeline() ?? null,
    newest,
    checks: () => served?.sequence.checks(),
    stop() {
      isStopped = true;
      stop();
      listing.close();
    },
  };
}
