/** Drives maplibre-gl from the same plan that the phone's map renders. Loaded only with Radar. */

import { Asset } from 'expo-asset';
import type { GeoJSONSource } from 'maplibre-gl';
import { Map as MapLibre, setWorkerCount, setWorkerUrl } from 'maplibre-gl';

import type { Scheme } from '@/theme/colors';

import { Failures } from './failures';
import { GLYPHS, SHAPES } from './files';
import { MARKS_SOURCE } from './marks';
import type { MapControls, RainMapProps } from './plan';
import { ABOVE_RAIN, mapStyle, rainPaint, TILE_SIZE } from './style';
import { CAMERA_MS, closestZoom, openingView, setMapView, WORLD_ZOOM } from './view';

export type Scene = Omit<RainMapProps, 'ref'> & { scheme: Scheme };

export interface WebMap extends MapControls {
  update: (scene: Scene) => void;
  remove: () => void;
}

const address = (asset: number): string => new URL(Asset.fromModule(asset).uri, location.href).href;

const files = {
  land: address(SHAPES.land),
  details: address(SHAPES.details),
  glyphs: 'glyphs://{fontstack}/{range}',
};

function openMap(container: HTMLElement, { start, scheme, marks }: Scene): MapLibre {
  setWorkerUrl('/generated/maplibre-gl-worker.mjs');
  // One for each of the base map's two files.
  setWorkerCount(2);
  const style = mapStyle(scheme, files);
  const map = new MapLibre({
    container,
    style: {
      ...style,
      sources: { ...style.sources, [MARKS_SOURCE]: { type: 'geojson', data: marks } },
    },
    center: [start.lon, start.lat],
    zoom: openingView(start).zoom,
    minZoom: WORLD_ZOOM,
    maxZoom: closestZoom(start),
    // The browser's cache keeps tiles as small files, rather than as textures.
    maxTileCacheSize: 0,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    transformRequest: (url) => {
      const glyphs = Object.entries(GLYPHS).find(([range]) => url.endsWith(`/${range}`));
      return { url: glyphs ? address(glyphs[1]) : url };
    },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // All that is needed of the library's style sheet.
  Object.assign(map.getCanvas().style, {
    position: 'absolute',
    touchAction: 'none',
    cursor: 'grab',
  });
  return map;
}

/** Throws where there is no WebGL. */
export function createWebMap(container: HTMLElement, first: Scene): WebMap {
  const map = openMap(container, first);
  let scene = first;
  let drawn: Scene | undefined;
  /** The map calls a source loaded before its first tile. */
  const progress = new Map<string, 'waiting' | 'arriving'>();
  const failures = new Failures();

  function draw(before: Scene): void {
    failures.keep(scene.layers);
    for (const id of progress.keys()) {
      if (scene.layers.some((layer) => layer.id === id)) continue;
      map.removeLayer(id).removeSource(id);
      progress.delete(id);
    }
    for (const { id, tiles, visible } of scene.layers) {
      if (!progress.has(id)) {
        progress.set(id, 'waiting');
        map.addSource(id, {
          type: 'raster',
          tiles: [tiles],
          tileSize: TILE_SIZE,
          maxzoom: scene.tileZoom,
        });
        map.addLayer({ id, type: 'raster', source: id, paint: rainPaint(visible) }, ABOVE_RAIN);
      }
      map.setPaintProperty(id, 'raster-opacity', rainPaint(visible)?.['raster-opacity']);
    }
    if (scene.marks !== before.marks)
      void map.getSource<GeoJSONSource>(MARKS_SOURCE)?.setData(scene.marks);
    if (scene.scheme !== before.scheme) {
      for (const { id, paint = {} } of mapStyle(scene.scheme, files).layers) {
        for (const [name, value] of Object.entries(paint))
          map.setPaintProperty(id, name as never, value as never);
      }
    }
    if (scene.start.lat !== before.start.lat) map.setMaxZoom(closestZoom(scene.start));
    if (scene.label) map.getCanvas().ariaLabel = scene.label;
    drawn = scene;
    map.triggerRepaint();
  }

  function followCamera(): void {
    const { lat, lng } = map.getCenter();
    setMapView({ lat, lon: lng, zoom: map.getZoom() });
  }

  map.once('style.load', () => {
    draw(first);
    followCamera();
    scene.onEvent({ type: 'mapReady' });
  });
  map.on('move', followCamera);
  map.on('sourcedata', ({ sourceId, tile }) => {
    if (tile && progress.get(sourceId) === 'waiting') progress.set(sourceId, 'arriving');
  });
  map.on('error', (event) => {
    if ('sourceId' in event) failures.note(String(event.sourceId), scene);
  });
  map.on('render', () => {
    const loaded = scene.layers.filter(
      ({ id, ready }) =>
        !ready && progress.get(id) === 'arriving' && !failures.has(id) && map.isSourceLoaded(id),
    );
    if (loaded.length > 0)
      scene.onEvent({ type: 'loaded', tiles: loaded.map(({ tiles }) => tiles) });
  });
  map.on('moveend', () => scene.onEvent({ type: 'viewMoved' }));
  map.on('click', ({ lngLat }) =>
    scene.onPress({ lat: lngLat.lat, lon: lngLat.lng }, map.getZoom()),
  );

  return {
    update(next) {
      scene = next;
      if (drawn) draw(drawn);
    },
    zoomBy: (levels) => void map.zoomTo(map.getZoom() + levels, { duration: CAMERA_MS }),
    flyTo(center) {
      const { lon, lat, zoom } = openingView(center);
      map.flyTo({ center: [lon, lat], zoom, duration: CAMERA_MS });
    },
    remove() {
      failures.keep([]);
      setMapView(null);
      map.remove();
    },
  };
}
