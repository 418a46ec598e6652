/** Stands in for MapLibre Native: it fetches each rain layer's tile, and reports as that does. */

import { existsSync, readFileSync } from 'node:fs';

import { bytesToHeader, Compression } from 'pmtiles';

import { NATIVE_LOG } from '../../../support/native-map-log';
import type { Engine } from '../engine';
import type { Renderer } from '../renderer';
import { descendants, isMap, type View } from '../view';

import type { Send } from './network';

type Log = (entry: { level: string; tag: string; message: string }) => void;

/** The tile under the camera. Tiles of 256 points come from one zoom deeper than the map's. */
function centreTile(map: View, source: View) {
  const camera = descendants([map]).find(({ type }) => type === 'MLRNCamera');
  const { center, zoom } = camera.props.initialViewState;
  const [lon, lat] = center;
  const z = Math.min(Math.round(zoom + 1), source.props.maxzoom);
  const north = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
  return {
    z,
    x: Math.floor(2 ** z * (lon / 360 + 0.5)),
    y: Math.floor(2 ** (z - 1) * (1 - north)),
  };
}

export const rainSources = (map: View) =>
  descendants([map]).filter(({ type }) => type === 'MLRNRasterSource');

const isShown = (source: View): boolean =>
  source.children[0].props.reactStyle.rasterOpacity.stylevalue.value !== 0;

export const archiveOf = (map: View) =>
  new URL(JSON.parse(map.props.mapStyle).sources.base.url.replace('pmtiles://', ''));

/** What is logged of an archive that can't be read. The map loads all the same, and stays empty. */
function archiveFaults(map: View): string[] {
  const file = archiveOf(map);
  if (!existsSync(file)) return [NATIVE_LOG.source('base', 'path not found')];
  const header = bytesToHeader(new Uint8Array(readFileSync(file).subarray(0, 127)).buffer);
  if (header.internalCompression === Compression.None) return [];
  const cause = 'Error parsing PMTiles directory: incorrect header check';
  return ['0/0/0=>0', '1/0/0=>1'].map((tile) => NATIVE_LOG.tile(tile, 'base', cause));
}

export type MapStandIn = ReturnType<typeof createMap>;

export function createMap(engine: Engine, renderer: Renderer, send: Send) {
  const logs = new Set<Log>();
  /** By the source's tag. A tile that failed is empty. */
  const tiles = new Map<number, Buffer | 'loading'>();
  const loadedMaps = new Set<number>();
  let drawn = '';
  let shownTag: number | undefined;
  let blinks = 0;

  const current = () => renderer.all().find(isMap);

  function log(level: string, message: string) {
    for (const listener of logs) engine.enter(() => listener({ level, tag: 'Mbgl', message }));
  }

  async function load(map: View, source: View) {
    const tile = centreTile(map, source);
    tiles.set(source.tag, 'loading');
    try {
      const reply = await send(source.props.tiles[0].replace(/{(\w)}/g, (_, axis) => tile[axis]));
      if (!reply.ok) throw new Error(`HTTP status code ${reply.status}`);
      tiles.set(source.tag, Buffer.from(await reply.arrayBuffer()));
    } catch ({ message }) {
      // A failed tile counts as loaded. This line is the only sign of it.
      tiles.set(source.tag, Buffer.alloc(0));
      const { z, x, y } = tile;
      log('error', NATIVE_LOG.tile(`${z}/${x}/${y}=>${z}`, source.props.id, message));
    }
    render();
  }

  /** A map draws only when something in it has changed. */
  function render() {
    const map = current();
    if (!map) return;
    if (!loadedMaps.has(map.tag)) {
      loadedMaps.add(map.tag);
      renderer.emit(map, 'topDidFinishLoadingStyle');
      for (const fault of archiveFaults(map)) log('error', fault);
      renderer.emit(map, 'topDidFinishLoadingMap');
    }
    const sources = rainSources(map);
    for (const source of sources) if (!tiles.has(source.tag)) void load(map, source);

    const nextTag = sources.find(isShown)?.tag;
    if (shownTag && nextTag && !sources.some(({ tag }) => tag === shownTag)) blinks++;
    shownTag = nextTag;

    const isLoading = ({ tag }: View) => tiles.get(tag) === 'loading';
    const state = `${map.tag} ${sources.map((source) => [source.tag, isLoading(source), isShown(source)])}`;
    if (state === drawn) return;
    drawn = state;
    const isPartial = sources.some(isLoading);
    renderer.emit(
      map,
      isPartial ? 'topDidFinishRenderingFrame' : 'topDidFinishRenderingFrameFully',
    );
  }

  renderer.onMount(render);

  return {
    modules: {
      MLRNCameraModule: { setStop: async () => {} },
      MLRNLogModule: {
        onLog(listener: Log) {
          logs.add(listener);
          return { remove: () => logs.delete(listener) };
        },
      },
    },
    /** Opens the archive again, as a move to other tiles would. */
    reload() {
      loadedMaps.clear();
      render();
    },
    /** How often a frame was removed in the very update that showed the next, which iOS may split. */
    blinks: () => blinks,
    /** The address and the picture of the rain on screen. The picture is missing until it has come. */
    shown() {
      const map = current();
      const source = map && rainSources(map).find(isShown);
      const tile = source && tiles.get(source.tag);
      return {
        address: source?.props.tiles[0],
        picture: tile instanceof Buffer && tile.length > 0 ? tile : undefined,
      };
    },
  };
}
