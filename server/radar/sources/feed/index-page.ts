/** A web server's directory listing: a page with a link to each file. */

import { unescape } from 'node:querystring';

import { Parser } from 'htmlparser2';

import {
  contentsOf,
  type Directory,
  MOST_UNDATED,
  type NameFilter,
  NoSuchDirectory,
} from './directory';
import { download, RefusedDownload } from './download';
import { stampOf } from './file-names';

const NOT_FOUND = 404;

interface Link {
  href: string;
  /** The text up to the next link, where servers print the file's date and size. */
  details: string;
}

function linksIn(html: string): Link[] {
  const links: Link[] = [];
  new Parser({
    onopentag(tag, { href }) {
      if (tag === 'a' && href) links.push({ href, details: '' });
    },
    ontext(text) {
      const link = links.at(-1);
      if (link) link.details += text;
    },
  }).end(html);
  return links;
}

/** Only files directly inside the folder, so that no link leads away from it. */
function filesIn(html: string, folder: URL): { name: string; url: URL; details: string }[] {
  const files = linksIn(html).flatMap(({ href, details }) => {
    if (!URL.canParse(href, folder.href)) return [];
    const { origin, pathname } = new URL(href, folder);
    const isInside = origin === folder.origin && pathname.startsWith(folder.pathname);
    const rest = isInside ? pathname.slice(folder.pathname.length) : '';
    if (!/^[^/]+$/.test(rest)) return [];
    return { name: unescape(rest), url: new URL(`./${rest}`, folder), details };
  });
  return [...new Map(files.map((file) => [file.name, file])).values()];
}

export function openIndexPage(address: URL, matches: NameFilter, stopped: AbortSignal): Directory {
  const page = new URL(address);
  if (!/\/$|\.html?$/.test(page.pathname)) page.pathname += '/';
  const folder = new URL('.', page);

  return async () => {
    const html = await download(page, stopped).catch((error: unknown) => {
      const isMissing = error instanceof RefusedDownload && error.status === NOT_FOUND;
      throw isMissing ? new NoSuchDirectory(error.message) : error;
    });
    const files = filesIn(html.toString(), folder);
    const contents = await contentsOf(files, matches, ({ name, url, details }) => ({
      name,
      location: url.href,
      // A dated file is written once. Any other may be replaced at each scan.
      version: async () => (stampOf(name) ? '' : details.trim()),
      read: () => download(url, stopped),
    }));
    // Beside dated files, one called "latest" is only a copy.
    const undated = contents.undated
      .filter(({ name }) => contents.dated.length === 0 || !/latest/i.test(name))
      .slice(-MOST_UNDATED)
      .reverse();
    return { ...contents, undated };
  };
}
