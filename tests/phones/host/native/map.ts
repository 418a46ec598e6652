/** Stands in for MapLibre Native: it fetches each rain layer's tile, and reports as that does. */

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

export type MapStandIn = ReturnType<typeof createMap>;

export function createMap(engine: Engine, renderer: Renderer, send: Send) {
  const logs = new Set<Log>();
  /** By the source's tag. A tile that failed is empty. */
  const tiles = new Map<number, Buffer | 'loading'>();
  const loadedMaps = new Set<number>();
  let drawn = '';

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
      log(
        'error',
        `Failed to load tile ${z}/${x}/${y}=>${z} for source ${source.props.id}: ${message}`,
      );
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
      renderer.emit(map, 'topDidFinishLoadingMap');
    }
    const sources = rainSources(map);
    for (const source of sources) if (!tiles.has(source.tag)) void load(map, source);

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
