/**
 * Loads the rain's tiles for maplibre-gl, under a protocol of our own. The map draws itself anew
 * for each tile that comes alone, so a frame's tiles are handed over together, or fail together.
 */

import type { AddProtocolAction } from 'maplibre-gl';

export const RAIN_PROTOCOL = 'rain';
const PREFIX = `${RAIN_PROTOCOL}://`;
const TILE_ENDING = /\d+\/\d+\/\d+\.png$/;

export const rainAddress = (tiles: string): string => PREFIX + tiles;

/** The tiles under way, by their frame. */
const batches = new Map<string, Promise<unknown>[]>();

async function fetchTile(address: string, signal: AbortSignal): Promise<ImageBitmap> {
  const reply = await fetch(address, { signal });
  if (!reply.ok) throw new Error(`A tile of rain was answered with ${reply.status}.`);
  return createImageBitmap(await reply.blob());
}

export const loadRainTile: AddProtocolAction = async ({ url }, { signal }) => {
  const frame = url.replace(TILE_ENDING, '');
  const batch = batches.get(frame) ?? [];
  batches.set(frame, batch);

  const tile = fetchTile(url.slice(PREFIX.length), signal);
  // A tile that the map no longer wants is no failure of its frame.
  const outcome = tile.catch((error: unknown) => (signal.aborted ? null : Promise.reject(error)));
  batch.push(outcome);
  // By the time one has come, the map has asked for the others.
  await outcome.finally(() => batches.get(frame) === batch && batches.delete(frame));
  await Promise.all(batch);
  return { data: await tile };
};
