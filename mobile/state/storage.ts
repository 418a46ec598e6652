/** The only way to the device's storage. Each entry stands alone, so damage costs only itself. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import PQueue from 'p-queue';
import { z } from 'zod';

import { notify } from './notices';

/** Format 2 changed only the cached weather. An entry of format 1 is upgraded as it is read. */
const FORMAT_VERSION = 2;

/** Entries under this prefix can be fetched again, so they give way when storage is full. */
export const CACHE_PREFIX = 'cache:';

const cachedSchema = z.object({ fetchedAt: z.number() });

/** One at a time, so that a retried write can't land on top of a newer one. */
const writes = new PQueue({ concurrency: 1 });

type Upgrade<Data> = (first: Data) => Data;

function decode<Data>(
  text: string | null,
  schema: z.ZodType<Data>,
  upgrade: Upgrade<Data> = (first) => first,
): Data | null {
  if (text === null) return null;
  try {
    const { version, data } = JSON.parse(text);
    if (version === 1) return upgrade(schema.parse(data));
    return version === FORMAT_VERSION ? schema.parse(data) : null;
  } catch {
    return null;
  }
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Null when the entry is absent or unreadable. */
export async function readEntry<Data>(
  key: string,
  schema: z.ZodType<Data>,
  upgrade?: Upgrade<Data>,
): Promise<Data | null> {
  return decode(await AsyncStorage.getItem(key).catch(() => null), schema, upgrade);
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
  return entries.flatMap(([, text]) => decode(text, schema) ?? []);
}

/** Oldest first, with unreadable entries as the oldest of all. */
async function listCache(): Promise<{ key: string; fetchedAt: number }[]> {
  const entries = [];
  for (const key of await keysUnder(CACHE_PREFIX)) {
    entries.push({ key, fetchedAt: (await readEntry(key, cachedSchema))?.fetchedAt ?? 0 });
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
    if (!quiet) notify("Couldn't save your change. Free some storage on this device.");
  }
}

/** Never rejects: the user is told when something of theirs could not be saved. */
export function writeEntry(key: string, data: unknown): Promise<void> {
  const text = JSON.stringify({ version: FORMAT_VERSION, data });
  return change(() => writeMakingRoom(key, text), { quiet: key.startsWith(CACHE_PREFIX) });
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
