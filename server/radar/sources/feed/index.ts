/** Polls a listing and passes its good scans on. A bad file costs one log line and nothing else. */

import { MINUTE } from '@/core/time';

import { createGrid } from '../../grid/geometry';
import type { Arrival } from '../../radar-read.worker';
import { createSequence, type Sequence } from '../sequence';
import { REACH, reasonOf, repeat, type FixedSource, type SourceContext } from '../source';

import { type Entry, hasStamp, type Listing } from './listing';

/** A backlog is read in batches, newest first, so that the latest scan is served early. */
const BATCH = 6;
/** After this many scans in a row that are too old, the earlier ones are left unread. */
const OLD_IN_A_ROW = 2;
const CLOCK_SLACK = 10 * MINUTE;
/** A provider may change its grid for good, which shows as the old one falling silent. */
const NEW_GRID_AFTER = 20 * MINUTE;

/** A sound file that is of no use, so trying it again would be none either. */
class Unwanted extends Error {}
class TooOld extends Unwanted {}

interface Sighting {
  version: string;
  attemptsLeft: number;
  /** The feed's newest scan when the file appeared. An earlier scan has come late. */
  after: number;
}

export function startFeed(name: string, listing: Listing, tools: SourceContext): FixedSource {
  const { workers, now, log } = tools;
  let sightings = new Map<string, Sighting>();
  let filling: Sequence | undefined;
  let serving: Sequence | undefined;
  let newest: number | undefined;
  let oldInARow = 0;
  let lastFault = '';
  let isStopped = false;

  function warn(text: string): void {
    if (!isStopped) log.warn(`Radar ${name}: ${text}`);
  }

  function accept({ scan, geometry, credit }: Arrival, after: number): void {
    const { time } = scan;
    if (time > now() + CLOCK_SLACK) throw new Unwanted('it is dated in the future');
    if (time < now() - REACH) {
      newest = Math.max(newest ?? time, time);
      throw new TooOld('it is over two hours old');
    }
    const grid = createGrid(geometry);
    if (grid.key !== filling?.grid.key) {
      if (time - (filling?.newest() ?? -Infinity) < NEW_GRID_AFTER) {
        throw new Unwanted("its grid differs from the feed's");
      }
      filling = createSequence(grid, { kind: 'radar', credit }, tools);
    }
    if (filling.has(time)) throw new Unwanted('it repeats a scan');
    if (time < after) throw new Unwanted('it came after a newer scan');
    filling.add(scan);
    newest = filling.newest();
  }

  /** True if the file gave a scan. */
  async function take(entry: Entry, sighting: Sighting): Promise<boolean> {
    const isFirstAttempt = sighting.attemptsLeft === listing.attempts;
    sighting.attemptsLeft--;
    try {
      accept(await workers.readFile(await entry.read()), sighting.after);
      sighting.attemptsLeft = oldInARow = 0;
      return true;
    } catch (error) {
      if (isFirstAttempt) warn(`skipped ${reasonOf(entry.name)}: ${reasonOf(error)}`);
      if (error instanceof Unwanted) sighting.attemptsLeft = 0;
      if (error instanceof TooOld && hasStamp(entry.name)) oldInARow++;
      return false;
    }
  }

  /** The files to try, with new ones ahead of those that failed before. */
  function note(entries: Entry[]): [Entry, Sighting][] {
    const noted = entries.map((entry): [Entry, Sighting] => {
      const known = sightings.get(entry.name);
      if (known?.version === entry.version) return [entry, known];
      const after = known?.after ?? filling?.newest() ?? -Infinity;
      return [entry, { version: entry.version, attemptsLeft: listing.attempts, after }];
    });
    sightings = new Map(noted.map(([entry, sighting]) => [entry.name, sighting]));
    return noted
      .filter(([, { attemptsLeft }]) => attemptsLeft > 0)
      .sort(([, a], [, b]) => b.attemptsLeft - a.attemptsLeft);
  }

  /** True if unread files remain. */
  async function poll(): Promise<boolean> {
    const waiting = note(await listing.entries());
    let hasNews = false;
    for (const [entry, sighting] of waiting.splice(0, BATCH)) {
      if (isStopped) return false;
      if (sighting.attemptsLeft > 0 && (await take(entry, sighting))) hasNews = true;
      if (oldInARow < OLD_IN_A_ROW) continue;
      oldInARow = 0;
      const names = [...sightings.keys()];
      for (const earlier of names.slice(names.indexOf(entry.name))) {
        if (hasStamp(earlier)) sightings.get(earlier)!.attemptsLeft = 0;
      }
    }
    if (hasNews) await filling?.publish().finally(() => (serving = filling));
    return waiting.some(([, { attemptsLeft }]) => attemptsLeft === listing.attempts);
  }

  const { ready, stop } = repeat(async () => {
    try {
      const hasBacklog = await poll();
      lastFault = '';
      return hasBacklog ? 0 : listing.pollEvery;
    } catch (error) {
      if (reasonOf(error) !== lastFault) warn(`not updated: ${reasonOf(error)}`);
      lastFault = reasonOf(error);
      return listing.pollEvery;
    }
  });

  return {
    name,
    ready,
    timeline: () => serving?.timeline() ?? null,
    newest: () => newest,
    stop() {
      isStopped = true;
      stop();
    },
  };
}
