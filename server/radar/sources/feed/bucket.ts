/** The keys under a prefix in an S3 bucket, by the ListObjectsV2 call. */

import { Parser } from 'htmlparser2';

import { contentsOf, type Directory, MOST_UNDATED, type NameFilter } from './directory';
import { download } from './download';

/** A day of any provider is a few pages. Past this, the prefix takes in an archive. */
const MOST_KEYS = 20_000;
const MOST_PAGES = 1000;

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

export function openBucket(address: URL, matches: NameFilter, stopped: AbortSignal): Directory {
  const bucket = new URL(address.pathname.replace(/\/*$/, '/'), address);

  return async () => {
    const files = (await listObjects(address, stopped)).flatMap((object) => {
      const { Key = '', ETag = '', Size = '', LastModified = '' } = object;
      const parts = Key.split('/');
      const name = parts.at(-1);
      if (!name || parts.includes('..')) return [];
      return { name, parts, version: ETag + Size + LastModified };
    });
    const contents = contentsOf(files, matches, ({ name, parts, version }) => {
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
