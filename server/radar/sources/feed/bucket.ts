/** The keys under a prefix in an S3 bucket, by the ListObjectsV2 call. */

import { Parser } from 'htmlparser2';

import { HOUR } from '@/core/time';

import { REACH } from '../source';

import { contentsOf, type Directory, MOST_UNDATED, type NameFilter } from './directory';
import { download } from './download';
import { stampOf } from './file-names';

/** A day of any provider is a few pages. Past this, the prefix takes in an archive. */
const MOST_KEYS = 20_000;
const MOST_PAGES = 1000;
/** The other listings skip the old keys, which are most of a day's. */
const WHOLE_EVERY = 30;

/** Each element's text, by its tag. */
type Fields = Record<string, string | undefined>;

function parsePage(xml: string): { page: Fields; objects: Fields[] } {
  const page: Fields = {};
  const objects: Fields[] = [];
  let fields = page;
  let text = '';
  const handlers = {
    onopentag(tag: string): void {
      if (tag === 'Contents') objects.push((fields = {}));
      text = '';
    },
    ontext: (part: string): void => void (text += part),
    onclosetag(tag: string): void {
      fields[tag] = text;
      if (tag === 'Contents') fields = page;
    },
  };
  new Parser(handlers, { xmlMode: true }).end(xml);
  if (page.ListBucketResult === undefined) throw new Error('the reply is not an S3 listing');
  return { page, objects };
}

async function listObjects(address: URL, stopped: AbortSignal): Promise<Fields[]> {
  const url = new URL(address);
  url.searchParams.set('list-type', '2');
  const all: Fields[] = [];
  for (let pages = 0; pages < MOST_PAGES && all.length < MOST_KEYS; pages++) {
    const { page, objects } = parsePage((await download(url, stopped)).toString());
    all.push(...objects);
    if (page.IsTruncated !== 'true') return all;
    const token = page.NextContinuationToken;
    if (!token || token === url.searchParams.get('continuation-token')) {
      throw new Error('its S3 listing breaks off');
    }
    url.searchParams.set('continuation-token', token);
  }
  throw new Error('its prefix takes in too many files: narrow it with {YYYY}, {MM} and {DD}');
}

/** The end of the run of keys, from the first, whose names put them well out of reach. */
function lastOldKey(objects: Fields[], now: number): string | undefined {
  const times = objects.map(({ Key = '' }) => stampOf(Key.replace(/.*\//, ''))?.time ?? NaN);
  const newest = Math.min(now, Math.max(...times.filter(Number.isFinite)));
  const firstNeeded = times.findIndex((time) => !(time < newest - REACH - HOUR));
  return objects[firstNeeded - 1]?.Key;
}

export function openBucket(address: URL, matches: NameFilter, stopped: AbortSignal): Directory {
  const bucket = new URL(address.pathname.replace(/\/*$/, '/'), address);
  let whole: Fields[] = [];
  let listings = 0;

  async function recentObjects(now: number): Promise<Fields[]> {
    const isWhole = listings++ % WHOLE_EVERY === 0;
    const after = isWhole ? undefined : lastOldKey(whole, now);
    const url = new URL(address);
    if (after) url.searchParams.set('start-after', after);
    const objects = await listObjects(url, stopped);
    if (!after) whole = objects;
    return objects;
  }

  return async (now) => {
    const files = (await recentObjects(now)).flatMap((object) => {
      const { Key = '', ETag = '', Size = '', LastModified = '' } = object;
      const parts = Key.split('/');
      const name = parts.at(-1);
      if (!name || parts.includes('..')) return [];
      return { name, parts, version: ETag + Size + LastModified };
    });
    const contents = await contentsOf(files, matches, ({ name, parts, version }) => {
      const url = new URL(`./${parts.map(encodeURIComponent).join('/')}`, bucket);
      return {
        name,
        location: url.href,
        version: async () => version,
        read: () => download(url, stopped),
      };
    });
    return { ...contents, undated: contents.undated.slice(-MOST_UNDATED).reverse() };
  };
}
