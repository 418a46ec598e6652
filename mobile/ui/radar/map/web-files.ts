/** Hands maplibre-gl the bundled base map, under a protocol of our own. */

import { Asset } from 'expo-asset';
import type { AddProtocolAction } from 'maplibre-gl';

import { DEEPEST_TILES, tilePosition } from '@/core/base-map';
import { SECOND } from '@/core/time';
import { readBaseTile } from '@/state/map/base-map';

import { FONT, type MapFiles, NAMED_FILES } from './files';
import { RETRY_MAP_MS } from './plan';
import type { MapView } from './view';

const TIMEOUT = 10 * SECOND;

export const WORKER_ADDRESS = '/generated/maplibre-gl-worker.mjs';
export const PROTOCOL = 'bundled';
const FOLDER = `${PROTOCOL}://map/`;

export const WEB_FILES: MapFiles = {
  tiles: { tiles: [`${FOLDER}{z}/{x}/{y}`], maxzoom: DEEPEST_TILES },
  folder: FOLDER,
};

async function read(name: string): Promise<object> {
  const asset = NAMED_FILES[name];
  if (asset === undefined) {
    const [z = 0, x = 0, y = 0] = name.split('/').map(Number);
    return readBaseTile(z, x, y);
  }
  const reply = await fetch(Asset.fromModule(asset).uri, { signal: AbortSignal.timeout(TIMEOUT) });
  if (!reply.ok) throw new Error(`The map's ${name} was answered with ${reply.status}.`);
  return name.endsWith('.json') ? reply.json() : reply.arrayBuffer();
}

/** The map asks for these one after another, so the browser's cache gets them while its code loads. */
export function preload(view: MapView): void {
  const z = Math.min(Math.floor(view.zoom), DEEPEST_TILES);
  const { x, y } = tilePosition(view, z);
  void Promise.allSettled([
    fetch(WORKER_ADDRESS).then((reply) => reply.blob()),
    readBaseTile(z, Math.floor(x), Math.floor(y)),
    read(`${FONT}-0-255.pbf`),
  ]);
}

/** The map never asks again for what failed, so this keeps trying for as long as it is wanted. */
export function bundledLoader(onFailure: (cause: unknown) => void): AddProtocolAction {
  return async ({ url }, { signal }) => {
    for (;;) {
      try {
        return { data: await read(url.slice(FOLDER.length)) };
      } catch (cause) {
        signal.throwIfAborted();
        onFailure(cause);
        await new Promise((resume) => setTimeout(resume, RETRY_MAP_MS));
        signal.throwIfAborted();
      }
    }
  };
}
