/** A place that lists radar files: a folder, a web server's index page or part of an S3 bucket. */

import { setImmediate as nextTurn } from 'node:timers/promises';

import { mayBeRadar, type Stamp, stampOf } from './file-names';

export interface ListedFile {
  name: string;
  /** Its path or address. Never logged. */
  location: string;
  /** Changes when the file does. Empty where there is no telling, and null once it has gone. */
  version: () => Promise<string | null>;
  read: () => Promise<Uint8Array>;
}

export type DatedFile = ListedFile & Stamp;

export interface Contents {
  /** Files with a time in their names, newest first. */
  dated: DatedFile[];
  /** The others, newest first as far as can be told. */
  undated: ListedFile[];
  /** One of the names that were left out, to show when none is left. */
  leftOut?: string;
}

export type Directory = (now: number) => Promise<Contents>;

export type NameFilter = (name: string) => boolean;

/** Each is far more than two hours of any feed. An archive's older files are never looked at. */
const MOST_DATED = 2000;
export const MOST_UNDATED = 200;
/** Requests are answered between turns, however many names there are. */
const NAMES_PER_TURN = 1000;

/** Not a fault at first sight: a day's directory is made only with its first file. */
export class NoSuchDirectory extends Error {}

export function newestFirst(a: Stamp, b: Stamp): number {
  return b.time - a.time || (a.series < b.series ? -1 : 1);
}

/** The undated files keep the order of `items`, and are all there. */
export async function contentsOf<Item extends { name: string }>(
  items: Item[],
  matches: NameFilter,
  fileOf: (item: Item) => ListedFile,
): Promise<Contents> {
  const dated: (Stamp & { item: Item })[] = [];
  const undated: ListedFile[] = [];
  let leftOut: string | undefined;
  for (const [index, item] of items.entries()) {
    if (index % NAMES_PER_TURN === NAMES_PER_TURN - 1) await nextTurn();
    if (!mayBeRadar(item.name) || !matches(item.name)) {
      leftOut = item.name;
      continue;
    }
    const stamp = stampOf(item.name);
    if (stamp) dated.push({ time: stamp.time, series: stamp.series, item });
    else undated.push(fileOf(item));
  }
  const newest = dated.sort(newestFirst).slice(0, MOST_DATED);
  return {
    dated: newest.map(({ item, ...stamp }) => ({ ...fileOf(item), ...stamp })),
    undated,
    leftOut,
  };
}
