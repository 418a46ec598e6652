/** Drives maplibre-gl from the same plan that the phone's map renders. Loaded only with Radar. */

import type { GeoJSONSource } from 'maplibre-gl';
import { addProtocol, Map as MapLibre, prewarm, setWorkerUrl } from 'maplibre-gl';

import { Failures } from './failures';
import { ABOVE_RAIN } from './ground-layers';
import { MARKS_SOURCE } from './marks';
import type { CanvasProps, MapControls } from './plan';
import { mapStyle, RAIN_TILE_POINTS, rainPaint } from './style';
import { CAMERA_MS, closestZoom, currentView, openingView, setMapView, WORLD_ZOOM } from './view';
import { loadBundled, PROTOCOL, WEB_FILES, WORKER_ADDRESS } from './web-files';

/** Until land and names are drawn, or for this long, only one frame of rain loads beside them. */
const HEAD_START_MS = 2500;

export type Scene = Omit<CanvasProps, 'ref'>;

export interface WebMap extends MapControls {
  update: (scene: Scene) => void;
  remove: () => void;
}

setWorkerUrl(WORKER_ADDRESS);
addProtocol(PROTOCOL, loadBundled);
// The worker starts while the map sets up WebGL, and stays for the next map.
prewarm();

function openMap(container: HTMLElement, { start, look, marks }: Scene): MapLibre {
  const { lon, lat, zoom } = currentView(start);
  const map = new MapLibre({
    container,
    style: mapStyle(look, WEB_FILES, marks),
    // A test does that, once.
    validateStyle: false,
    center: [lon, lat],
    zoom,
    minZoom: WORLD_ZOOM,
    maxZoom: closestZoom(start),
    // The browser's cache keeps tiles as small files, rather than as textures.
    maxTileCacheSize: 0,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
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
  /** The map calls a source loaded before its first tile, too. */
  const progress = new Map<string, 'waiting' | 'arriving'>();
  const failures = new Failures();
  let headStart: ReturnType<typeof setTimeout> | undefined = setTimeout(
    endHeadStart,
    HEAD_START_MS,
  );

  function drawRain({ layers, tileZoom }: Scene): void {
    failures.keep(layers);
    for (const id of progress.keys()) {
      if (layers.some((layer) => layer.id === id)) continue;
      map.removeLayer(id).removeSource(id);
      progress.delete(id);
    }
    for (const { id, tiles, visible } of layers) {
      const paint = rainPaint(visible);
      if (progress.has(id)) {
        map.setPaintProperty(id, 'raster-opacity', paint['raster-opacity']);
      } else if (!headStart || progress.size === 0) {
        progress.set(id, 'waiting');
        const size = { tileSize: RAIN_TILE_POINTS, maxzoom: tileZoom };
        map.addSource(id, { type: 'raster', tiles: [tiles], ...size });
        map.addLayer({ id, type: 'raster', source: id, paint }, ABOVE_RAIN);
      }
    }
  }

  function draw(): void {
    const before = drawn ?? first;
    // Frames are judged after a render, so a new state of theirs needs one.
    if (!drawn || JSON.stringify(scene.layers) !== JSON.stringify(before.layers)) {
      drawRain(scene);
      map.triggerRepaint();
    }
    if (scene.marks !== before.marks)
      void map.getSource<GeoJSONSource>(MARKS_SOURCE)?.setData(scene.marks);
    if (scene.start.lat !== before.start.lat) map.setMaxZoom(closestZoom(scene.start));
    map.getCanvas().ariaLabel = scene.label;
    drawn = scene;
  }

  function endHeadStart(): void {
    clearTimeout(headStart);
    headStart = undefined;
    if (drawn) drawRain(scene);
  }

  function followCamera(): void {
    const { lat, lng } = map.getCenter();
    setMapView({ lat, lon: lng, zoom: map.getZoom() });
  }

  map.once('style.load', () => {
    draw();
    followCamera();
    scene.onEvent({ type: 'mapReady' });
    // What an earlier map had loaded went with it.
    scene.onEvent({ type: 'viewMoved' });
  });
  map.once('load', endHeadStart);
  map.on('sourcedata', ({ sourceId, tile }) => {
    if (tile && progress.has(sourceId)) progress.set(sourceId, 'arriving');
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
  map.on('move', followCamera);
  map.on('moveend', () => scene.onEvent({ type: 'viewMoved' }));
  map.on('click', ({ lngLat }) =>
    scene.onPress({ lat: lngLat.lat, lon: lngLat.lng }, map.getZoom()),
  );

  return {
    update(next) {
      scene = next;
      if (drawn) draw();
    },
    zoomBy: (levels) => void map.zoomTo(map.getZoom() + levels, { duration: CAMERA_MS }),
    flyTo(center) {
      const { lon, lat, zoom } = openingView(center);
      map.flyTo({ center: [lon, lat], zoom, duration: CAMERA_MS });
    },
    remove() {
      clearTimeout(headStart);
      failures.keep([]);
      map.remove();
    },
  };
}
