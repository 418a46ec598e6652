/** The two places that radar files come from: a folder, or a web server's directory listing. */

import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { unescape } from 'node:querystring';

import { MINUTE, SECOND } from '@/core/time';

import { checkFileSize } from '../../limits';

export interface Entry {
  name: string;
  /** Changes when the file does, where the listing can tell. */
  version: string;
  read: () => Promise<Uint8Array>;
}

export interface Listing {
  /** Newest first. */
  entries: () => Promise<Entry[]>;
  pollEvery: number;
  /** How often to try a file whose version stays the same. */
  attempts: number;
}

/** Far more than two hours of any feed. An archive's older files are never looked at. */
const MOST_ENTRIES = 1000;
const DOWNLOAD_TIMEOUT = MINUTE;
/** Hidden files, unfinished downloads and the notes that lie beside radar files. */
const NOT_RADAR = /^\.|\.(part|tmp|crdownload|idx|json|md|txt|html?|xml|md5|sha\d*)$/i;

/** The digits of a name's time, which order files before any is opened. */
function stampOf(name: string): string {
  return /(?:19|20)\d\d(?:[-_T:.]?\d\d){4,5}/.exec(name)?.[0].replace(/\D/g, '') ?? '';
}

function newestFirst(names: string[]): string[] {
  return names
    .filter((name) => !NOT_RADAR.test(name))
    .map((name) => ({ name, stamp: stampOf(name) }))
    .sort((a, b) => b.stamp.localeCompare(a.stamp) || b.name.localeCompare(a.name))
    .slice(0, MOST_ENTRIES)
    .map(({ name }) => name);
}

export function hasStamp(name: string): boolean {
  return stampOf(name) !== '';
}

export async function readRadarFile(file: string): Promise<Uint8Array> {
  const stats = await stat(file);
  if (!stats.isFile()) throw new Error('it is not a file');
  checkFileSize(stats.size);
  return readFile(file);
}

export function folderListing(folder: string): Listing {
  async function entryFor(name: string): Promise<Entry[]> {
    const file = path.join(folder, name);
    // A file can go between the listing and this look at it.
    const stats = await stat(file).catch(() => undefined);
    if (!stats?.isFile()) return [];
    return [{ name, version: `${stats.size}/${stats.mtimeMs}`, read: () => readRadarFile(file) }];
  }

  return {
    entries: async () =>
      (await Promise.all(newestFirst(await readdir(folder)).map(entryFor))).flat(),
    pollEvery: SECOND,
    attempts: 1,
  };
}

async function readBody({ ok, status, headers, body }: Response): Promise<Buffer> {
  if (!ok) throw new Error(`the server answered ${status}`);
  checkFileSize(Number(headers.get('content-length')));
  const parts: Uint8Array[] = [];
  let size = 0;
  for await (const part of (body ?? []) as AsyncIterable<Uint8Array>) {
    checkFileSize((size += part.length));
    parts.push(part);
  }
  return Buffer.concat(parts);
}

export function webListing(address: string, stopped: AbortSignal): Listing {
  const base = new URL(address);
  const login = unescape(`${base.username}:${base.password}`);
  const headers: Record<string, string> = {};
  if (base.username) headers.authorization = `Basic ${Buffer.from(login).toString('base64')}`;
  base.username = base.password = '';
  if (!/\/$|\.html?$/.test(base.pathname)) base.pathname += '/';
  const folder = new URL('.', base).href;

  async function download(url: URL): Promise<Buffer> {
    const controller = new AbortController();
    const abort = (): void => controller.abort(new Error('the download took too long'));
    const timer = setTimeout(abort, DOWNLOAD_TIMEOUT);
    stopped.addEventListener('abort', abort);
    try {
      // Neither a link nor a redirect may lead away from the address that the operator chose.
      const request = { headers, signal: controller.signal, redirect: 'manual' } as const;
      return await readBody(await fetch(url, request));
    } catch (error) {
      throw error instanceof TypeError ? new Error('the connection failed') : error;
    } finally {
      clearTimeout(timer);
      stopped.removeEventListener('abort', abort);
      controller.abort();
    }
  }

  async function entries(): Promise<Entry[]> {
    const page = (await download(base)).toString();
    const names = [...page.matchAll(/href\s*=\s*["']?([^"'\s>?#]+)/gi)]
      .flatMap(([, link = '']) => (URL.canParse(link, folder) ? new URL(link, folder).href : []))
      .filter((url) => url.startsWith(folder))
      .map((url) => url.slice(folder.length))
      .filter((name) => /^[^/]+$/.test(name));
    return newestFirst([...new Set(names)]).map((name) => ({
      name,
      version: '',
      read: () => download(new URL(folder + name)),
    }));
  }

  return { entries, pollEvery: 10 * SECOND, attempts: 6 };
}
