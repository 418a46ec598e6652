/** Drives maplibre-gl from the same plan that the phone's map renders. Loaded only with Radar. */

import type { GeoJSONSource } from 'maplibre-gl';
import {
  addProtocol,
  Map as MapLibre,
  prewarm,
  setMaxParallelImageRequests,
  setWorkerUrl,
} from 'maplibre-gl';
import { flushSync } from 'react-dom';

import { Failures, logBaseMapFailure } from './failures';
import { ABOVE_RAIN } from './ground-layers';
import { MARKS_SOURCE } from './marks';
import { PIN_FILL, pinFillPaint } from './pin-fill';
import type { CanvasProps, MapCamera } from './plan';
import { mapStyle, RAIN_TILE_POINTS, rainPaint } from './style';
import { CAMERA_MS, closestZoom, type MapView, noteView, restingView, WORLD_ZOOM } from './view';
import { bundledLoader, PROTOCOL, WEB_FILES, WORKER_ADDRESS } from './web-files';
import { loadRainTile, RAIN_PROTOCOL, rainAddress } from './web-rain';

/** Until land and names are drawn, or for this long, only one frame of rain loads beside them. */
const HEAD_START_MS = 2500;

/** Enough for the three frames that load at once on a phone's screen. */
const TILES_AT_ONCE = 72;

export type WebMapProps = Omit<CanvasProps, 'ref'>;

export interface WebMap extends MapCamera {
  update: (props: WebMapProps) => void;
  remove: () => void;
}

setWorkerUrl(WORKER_ADDRESS);
addProtocol(RAIN_PROTOCOL, loadRainTile);
setMaxParallelImageRequests(TILES_AT_ONCE);
// The worker starts while the map sets up WebGL, and stays for the next map.
prewarm();

function openMap(container: HTMLElement, { start, padding, look, marks }: WebMapProps): MapLibre {
  const { lon, lat, zoom } = restingView(start);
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
  map.setPadding(padding);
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
export function createWebMap(container: HTMLElement, first: WebMapProps): WebMap {
  let props = first;
  /** Once the ground is drawn, a lost connection shows in the rain, which fails with it. */
  let hasLoaded = false;
  addProtocol(
    PROTOCOL,
    bundledLoader((cause) => {
      logBaseMapFailure(cause);
      if (!hasLoaded) props.onEvent({ type: 'mapFailed' });
    }),
  );
  const map = openMap(container, first);
  let drawn: WebMapProps | undefined;
  /** The map calls a source loaded before its first tile, too. */
  const progress = new Map<string, 'waiting' | 'arriving'>();
  let shownId: string | undefined;
  const failures = new Failures();
  let headStart: ReturnType<typeof setTimeout> | undefined = setTimeout(
    endHeadStart,
    HEAD_START_MS,
  );

  function drawRain({ layers, tileZoom }: WebMapProps): void {
    failures.keep(layers);
    // The order counts. The first change books the map's next render, and a source that is added
    // before that has its tiles asked for in it. So: show a frame, add sources, then remove.
    for (const { id, visible } of layers) {
      const opacity = rainPaint(visible)['raster-opacity'];
      if (progress.has(id) && visible !== (id === shownId))
        map.setPaintProperty(id, 'raster-opacity', opacity);
    }
    shownId = layers.find(({ visible }) => visible)?.id;
    for (const { id, tiles, visible } of layers) {
      if (progress.has(id) || (headStart && layers.some((each) => progress.has(each.id)))) continue;
      progress.set(id, 'waiting');
      const size = { tileSize: RAIN_TILE_POINTS, maxzoom: tileZoom };
      map.addSource(id, { type: 'raster', tiles: [rainAddress(tiles)], ...size });
      map.addLayer({ id, type: 'raster', source: id, paint: rainPaint(visible) }, ABOVE_RAIN);
    }
    for (const id of progress.keys()) {
      if (layers.some((layer) => layer.id === id)) continue;
      map.removeLayer(id).removeSource(id);
      progress.delete(id);
    }
  }

  function drawPinFill(): void {
    const paint = pinFillPaint(props.pinColor, props.look);
    for (const name of ['circle-color', 'circle-opacity', 'circle-stroke-opacity'] as const)
      map.setPaintProperty(PIN_FILL.id, name, paint[name]);
  }

  function moveTo({ lon, lat, zoom }: MapView): void {
    map.flyTo({ center: [lon, lat], zoom, padding: props.padding, duration: CAMERA_MS });
  }

  function draw(): void {
    const before = drawn ?? first;
    // A frame that has all its tiles already is judged after a render, so it needs one.
    if (!drawn || JSON.stringify(props.layers) !== JSON.stringify(before.layers)) {
      drawRain(props);
      map.triggerRepaint();
    }
    if (props.marks !== before.marks)
      void map.getSource<GeoJSONSource>(MARKS_SOURCE)?.setData(props.marks);
    if (props.pinColor !== before.pinColor) drawPinFill();
    const { top, bottom } = props.padding;
    if (top !== before.padding.top || bottom !== before.padding.bottom)
      moveTo(restingView(props.start));
    if (props.start.lat !== before.start.lat) map.setMaxZoom(closestZoom(props.start));
    map.getCanvas().ariaLabel = props.label;
    drawn = props;
  }

  function endHeadStart(): void {
    clearTimeout(headStart);
    headStart = undefined;
    if (drawn) drawRain(props);
  }

  function reportLoaded(): void {
    const loaded = props.layers.filter(
      ({ id, ready }) =>
        !ready && progress.get(id) === 'arriving' && !failures.has(id) && map.isSourceLoaded(id),
    );
    if (loaded.length > 0)
      props.onEvent({ type: 'loaded', tiles: loaded.map(({ tiles }) => tiles) });
  }

  function followCamera(isByUser: boolean): void {
    const { lat, lng } = map.getCenter();
    noteView({ lat, lon: lng, zoom: map.getZoom() }, isByUser);
  }

  map.once('style.load', () => {
    map.addLayer({ ...PIN_FILL, paint: pinFillPaint(props.pinColor, props.look) });
    draw();
    followCamera(false);
    // What an earlier map had loaded went with it.
    props.onEvent({ type: 'viewMoved' });
  });
  map.once('load', () => {
    hasLoaded = true;
    props.onEvent({ type: 'mapReady' });
    endHeadStart();
  });
  map.on('sourcedata', ({ sourceId, tile }) => {
    if (!tile || !progress.has(sourceId)) return;
    progress.set(sourceId, 'arriving');
    // At once, so that the render which these tiles bring can show them.
    flushSync(reportLoaded);
  });
  map.on('error', (event) => {
    if ('sourceId' in event) failures.note(String(event.sourceId), props);
  });
  map.on('render', reportLoaded);
  map.on('move', ({ originalEvent }) => followCamera(originalEvent !== undefined));
  map.on('moveend', () => props.onEvent({ type: 'viewMoved' }));
  map.on('click', ({ lngLat }) =>
    props.onPress({ lat: lngLat.lat, lon: lngLat.lng }, map.getZoom()),
  );

  return {
    update(next) {
      props = next;
      if (drawn) draw();
    },
    moveTo,
    remove() {
      clearTimeout(headStart);
      failures.keep([]);
      map.remove();
    },
  };
}
