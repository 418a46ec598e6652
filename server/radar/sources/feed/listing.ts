/** From a feed's address, with its dates and its name pattern, to the files that it has now. */

import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { unescape } from 'node:querystring';

import picomatch from 'picomatch';

import { SECOND } from '@/core/time';

import { expandHome } from '../../../setting-types';
import { REACH } from '../source';

import { isWebAddress, onDay } from './address';
import { openBucket } from './bucket';
import {
  type Contents,
  type Directory,
  type NameFilter,
  newestFirst,
  NoSuchDirectory,
} from './directory';
import { openFolder } from './folder';
import { openIndexPage } from './index-page';

export interface Listing {
  /** The files of each day that the last two hours touch. */
  list: (now: number) => Promise<Contents>;
  pollEvery: number;
  /** Ends the downloads that are under way. */
  close: () => void;
}

/** Splits off a last part that has a `*`. */
function splitPattern(location: string): { parent: string; pattern: string; matches: NameFilter } {
  const [, parent = location, pattern = ''] = /^(.*[/\\]|)([^/\\]*\*[^/\\]*)$/.exec(location) ?? [];
  if (parent.includes('*')) throw new Error('may have a * only in its last part');
  const matches = pattern ? picomatch(unescape(pattern), { noextglob: true }) : () => true;
  return { parent, pattern, matches };
}

function openDirectory(address: string, stopped: AbortSignal): Directory {
  if (!isWebAddress(address)) {
    const { parent, matches } = splitPattern(address);
    return openFolder(parent || '.', matches);
  }
  const url = new URL(address);
  const prefix = url.searchParams.get('prefix');
  const { parent, pattern, matches } = splitPattern(prefix ?? url.pathname);
  if (prefix === null) {
    url.pathname = parent;
    return openIndexPage(url, matches, stopped);
  }
  url.searchParams.set('prefix', parent + pattern.split(/[*?[]/)[0]);
  return openBucket(url, matches, stopped);
}

/** True if the part of the path that no date or pattern changes is a folder. */
function startsInFolder(address: string): boolean {
  const [fixed = '', rest] = address.split(/[{*]/);
  const folder = rest === undefined ? fixed : path.dirname(`${fixed}_`);
  return existsSync(folder) && statSync(folder).isDirectory();
}

function checkAddress(address: string): void {
  if (!(isWebAddress(address) ? URL.canParse(onDay(address, 0)) : startsInFolder(address))) {
    throw new Error('is neither a folder nor an http(s) address');
  }
  if (/\{\w*\}/.test(onDay(address, 0).replace(/\/\/[^/]*@/, ''))) {
    throw new Error('may hold no field but {YYYY}, {MM} and {DD}');
  }
}

function merged(days: Contents[]): Contents {
  return {
    dated: days.flatMap(({ dated }) => dated).sort(newestFirst),
    undated: days.flatMap(({ undated }) => undated),
    leftOut: days.find(({ leftOut }) => leftOut)?.leftOut,
  };
}

/** Throws for an address that can never work, in words that follow its name. */
export function openListing(typed: string): Listing {
  const address = expandHome(typed);
  checkAddress(address);
  const closing = new AbortController();
  const open = (day: string): Directory => openDirectory(day, closing.signal);
  let directories = new Map([onDay(address, 0)].map((day) => [day, open(day)]));

  async function list(now: number): Promise<Contents> {
    const days = new Set([now, now - REACH].map((time) => onDay(address, time)));
    directories = new Map([...days].map((day) => [day, directories.get(day) ?? open(day)]));
    const results = await Promise.allSettled([...directories.values()].map((read) => read(now)));
    const found = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
    const faults = results.flatMap((result) => (result.status === 'rejected' ? result.reason : []));
    if (found.length > 0) return merged(found);
    throw faults.find((fault) => !(fault instanceof NoSuchDirectory)) ?? faults[0];
  }

  return {
    list,
    pollEvery: isWebAddress(address) ? 10 * SECOND : SECOND,
    close: () => closing.abort(),
  };
}
