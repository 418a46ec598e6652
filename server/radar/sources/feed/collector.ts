/** Decides which of a listing's files to open, and reads each of them once. */

import { chunks } from '@/core/lists';
import { MINUTE } from '@/core/time';

import { MEGABYTE } from '../../limits';
import { REACH, reasonOf, type SourceContext } from '../source';

import type { Contents, DatedFile, ListedFile } from './directory';
import type { Listing } from './listing';
import { CLOCK_SLACK, createProductStore, LAST_SCANS, type ProductScans } from './products';

/** A backlog is read in batches, newest first, so that the latest scan is served early. */
const BATCH = 6;
/** The newest files of each series show which product it is, and its step. */
const SAMPLES_PER_SERIES = 2;
const MOST_SAMPLES = 4 * BATCH;
/** Samples that weigh more than this are served at once, before the rest of the batch. */
const HEAVY_SAMPLES = MEGABYTE;
/** A scan that is only a little early needs no remark. */
const NOTABLY_EARLY = 5 * MINUTE;

type WantedFile = ListedFile & { series?: string };

/** What came of opening one version of a file. */
type Outcome = { version: string } & (
  { productKey: string; time: number } | { fault: string; tries: number; retryAtPoll: number }
);

export interface Collector {
  /** Reads some of the files that are new. True if more are waiting. */
  poll: () => Promise<boolean>;
  /** The product to serve, then those that are passed over. */
  products: () => ProductScans[];
  /** Why there is no product, as of the last poll. */
  whyEmpty: () => string;
}

function lastFiles(dated: DatedFile[]): DatedFile[] {
  const files = dated.slice(0, MOST_SAMPLES);
  const times = [...new Set(files.map(({ time }) => time))].slice(0, LAST_SCANS);
  return files.filter(({ time }) => times.includes(time));
}

export function createCollector(
  listing: Listing,
  { workers, now }: Pick<SourceContext, 'workers' | 'now'>,
  warn: (text: string) => void,
): Collector {
  const store = createProductStore();
  let outcomes = new Map<string, Outcome>();
  let contents: Contents = { dated: [], undated: [] };
  let polls = 0;
  let bytesRead = 0;

  function scanIn({ location }: ListedFile): { productKey: string; time: number } | undefined {
    const outcome = outcomes.get(location);
    return outcome && 'time' in outcome ? outcome : undefined;
  }

  /** Names can run behind their scans, in a local time or at the start of a sum. */
  function nameLag(): number {
    const file = contents.dated.find((each) => (scanIn(each)?.time ?? NaN) <= now() + CLOCK_SLACK);
    return file ? Math.max(0, scanIn(file)!.time - file.time) : 0;
  }

  /** The files whose names don't rule them out. Of a feed that has stopped, its last few. */
  function filesInReach(): WantedFile[] {
    const { dated, undated } = contents;
    const earliest = now() - REACH - nameLag();
    const recent = dated.filter(({ time }) => time >= earliest);
    return [...(recent.length > 0 ? recent : lastFiles(dated)), ...undated];
  }

  function isDue(file: ListedFile, version: string): boolean {
    const outcome = outcomes.get(file.location);
    if (outcome?.version !== version) return true;
    if ('fault' in outcome) return polls >= outcome.retryAtPoll;
    // A scan that was let go is needed again when the clock comes round to it.
    const { productKey, time } = outcome;
    return time >= now() - REACH && time <= now() + REACH && !store.has(productKey, time);
  }

  async function open(file: ListedFile, version: string): Promise<void> {
    const before = outcomes.get(file.location);
    const tries = before?.version === version && 'tries' in before ? before.tries : 0;
    let hasArrived = false;
    try {
      const content = await file.read();
      hasArrived = true;
      bytesRead += content.length;
      const read = await workers.readFile(content);
      const { time } = read.scan;
      outcomes.set(file.location, { version, time, productKey: store.add(read, file) });
      if (time > now() + NOTABLY_EARLY && before?.version !== version) {
        warn(`held back ${reasonOf(file.name)}: it is dated in the future`);
      }
    } catch (error) {
      const fault = `${reasonOf(file.name)}: ${reasonOf(error)}`;
      // Where versions are known, a bad file stays bad until its version changes.
      const retryAtPoll = hasArrived && version !== '' ? Infinity : polls + 2 ** tries;
      outcomes.set(file.location, { version, fault, tries: tries + 1, retryAtPoll });
      if (tries === 0) warn(`skipped ${fault}`);
    }
  }

  function samplesOf(files: WantedFile[]): Set<WantedFile> {
    const counts = new Map<string | undefined, number>();
    const isAmongNewest = ({ series }: WantedFile): boolean => {
      counts.set(series, (counts.get(series) ?? 0) + 1);
      return counts.get(series)! <= SAMPLES_PER_SERIES;
    };
    return new Set(files.filter(isAmongNewest));
  }

  /** The series that have shown only products that are passed over. Their backlog can wait. */
  function unwantedSeries(files: WantedFile[]): Set<string | undefined> {
    const served = store.bestFirst(now())[0]?.key;
    const read = files.filter((file) => file.series !== undefined && scanIn(file));
    const unwanted = new Set(read.map(({ series }) => series));
    for (const file of read) {
      if (!served || scanIn(file)?.productKey === served) unwanted.delete(file.series);
    }
    return unwanted;
  }

  async function poll(): Promise<boolean> {
    contents = await listing.list(now());
    polls++;
    const files = filesInReach();
    const locations = new Set(files.map(({ location }) => location));
    outcomes = new Map([...outcomes].filter(([location]) => locations.has(location)));
    const versions = await Promise.all(files.map((file) => file.version()));
    const due = files.flatMap((file, index) => {
      const version = versions[index] ?? null;
      return version !== null && isDue(file, version) ? { file, version } : [];
    });

    const samples = samplesOf(files);
    const openAll = async (some: typeof due): Promise<void> => {
      for (const batch of chunks(some, BATCH)) {
        await Promise.all(batch.map(({ file, version }) => open(file, version)));
      }
    };
    // Every series is sampled before any is served, so that a worse product never shows first.
    const first = due.filter(({ file }) => samples.has(file)).slice(0, MOST_SAMPLES);
    await openAll(first);
    const unwanted = unwantedSeries(files);
    const rest = due.filter(
      (job) => !first.includes(job) && (samples.has(job.file) || !unwanted.has(job.file.series)),
    );
    if (polls > 1 || bytesRead <= HEAVY_SAMPLES) {
      await openAll(rest.splice(0, BATCH - Math.min(first.length, SAMPLES_PER_SERIES)));
    }
    store.forgetOutOfReach(now());
    return rest.length > 0 || filesInReach().length > files.length;
  }

  function whyEmpty(): string {
    const all = filesInReach().flatMap(({ location }) => outcomes.get(location) ?? []);
    const fault = all.find((outcome) => 'fault' in outcome)?.fault;
    if (all.some((outcome) => 'time' in outcome)) return 'its scans are dated in the future';
    if (fault) return `none of its files can be read, such as ${fault}`;
    if (!contents.leftOut) return 'it lists no files';
    return `it lists only other names, such as ${reasonOf(contents.leftOut)}`;
  }

  return { poll, whyEmpty, products: () => store.bestFirst(now()) };
}
