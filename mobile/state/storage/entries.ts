/** The only way to the device's storage. Each entry stands alone, so damage costs only itself. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import PQueue from 'p-queue';
import { z } from 'zod';

import { notify } from '../app/notices';

import { FORMAT_VERSION, migrate } from './migrations';

/** Entries under this prefix can be fetched again, so they give way when storage is full. */
export const CACHE_PREFIX = 'cache:';

const FULL = "Couldn't save your change. Free some storage on this device.";
const UNREAD = "Couldn't save your change. Open the app again to retry.";
const NEWER = "Couldn't save your change. Update the app: a newer version has saved here.";

const entrySchema = z.object({ version: z.int().positive(), data: z.unknown() });
const cachedSchema = z.object({ fetchedAt: z.number() });

type Entry = z.infer<typeof entrySchema>;

/** One at a time, so that a retried write can't land on top of a newer one. */
const writes = new PQueue({ concurrency: 1 });

/** Keys that the device failed to read. What they hold may be sound, so it is left alone. */
const unread = new Set<string>();

const isCached = (key: string): boolean => key.startsWith(CACHE_PREFIX);

function unlessDamaged<Data>(read: () => Data): Data | null {
  try {
    return read();
  } catch {
    return null;
  }
}

function entryOf(text: string | null): Entry | null {
  return text === null ? null : unlessDamaged(() => entrySchema.parse(JSON.parse(text)));
}

async function load(key: string): Promise<Entry | null> {
  try {
    return entryOf(await AsyncStorage.getItem(key));
  } catch {
    unread.add(key);
    return null;
  }
}

const isNewer = (entry: Entry | null): boolean => entry !== null && entry.version > FORMAT_VERSION;

/** A newer build's places and choices show as far as they parse. Its weather is fetched anew. */
function decode<Data>(key: string, entry: Entry | null, schema: z.ZodType<Data>): Data | null {
  if (!entry || (isNewer(entry) && isCached(key))) return null;
  return unlessDamaged(() => schema.parse(migrate(key, entry.version, entry.data)));
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Null when the entry is absent or unreadable. */
export async function readEntry<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null> {
  return decode(key, await load(key), schema);
}

/** Whether any key starts with one of the prefixes. Storage that won't say is taken to have one. */
export function hasEntries(...prefixes: string[]): Promise<boolean> {
  return Promise.all(prefixes.map(keysUnder)).then(
    (found) => found.flat().length > 0,
    () => true,
  );
}

/** The readable entries whose keys start with the prefix. */
export async function readEntries<Data>(prefix: string, schema: z.ZodType<Data>): Promise<Data[]> {
  const entries = await AsyncStorage.multiGet(await keysUnder(prefix));
  return entries.flatMap(([key, text]) => decode(key, entryOf(text), schema) ?? []);
}

/** Oldest first, with unreadable entries as the oldest of all. */
async function listCache(): Promise<{ key: string; fetchedAt: number }[]> {
  const entries = [];
  for (const key of await keysUnder(CACHE_PREFIX)) {
    const cached = cachedSchema.safeParse((await load(key))?.data);
    entries.push({ key, fetchedAt: cached.data?.fetchedAt ?? 0 });
  }
  return entries.sort((a, b) => a.fetchedAt - b.fetchedAt);
}

async function writeMakingRoom(key: string, text: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, text);
  } catch (error) {
    const cached = (await listCache()).map((entry) => entry.key);
    if (cached.length === 0) throw error;
    await AsyncStorage.multiRemove(cached.slice(0, Math.ceil(cached.length / 3)));
    await writeMakingRoom(key, text);
  }
}

async function change(action: () => Promise<void>, { quiet = false } = {}): Promise<void> {
  try {
    await writes.add(action);
  } catch {
    if (!quiet) notify(FULL);
  }
}

/**
 * Never rejects: the user is told when something of theirs could not be saved. It never replaces
 * an entry of theirs that this build has not read whole.
 */
export function writeEntry(key: string, data: unknown): Promise<void> {
  const text = JSON.stringify({ version: FORMAT_VERSION, data });
  if (isCached(key)) return change(() => writeMakingRoom(key, text), { quiet: true });
  return change(async () => {
    if (isNewer(await load(key))) notify(NEWER);
    else if (unread.has(key)) notify(UNREAD);
    else await writeMakingRoom(key, text);
  });
}

export function removeEntry(key: string): Promise<void> {
  return change(() => AsyncStorage.removeItem(key));
}

export function dropCached(isUnwanted: (fetchedAt: number) => boolean): Promise<void> {
  return change(async () => {
    const unwanted = (await listCache()).filter((entry) => isUnwanted(entry.fetchedAt));
    if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted.map((entry) => entry.key));
  });
}
