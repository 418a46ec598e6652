import { camera, LogManager } from '@maplibre/maplibre-react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { RAIN_BANDS } from '@/core/radar/rain/palette';
import { queryClient } from '@/state/network/query-client';
import { changeSettings } from '@/state/settings';
import { MAP_COLORS } from '@/theme/map';
import { rainColor } from '@/theme/rain';
import { ThemeProvider } from '@/ui/kit/theme';
import { MapFoot } from '@/ui/radar/map/MapFoot';
import { marksOf, tappedPlace } from '@/ui/radar/map/marks';
import { RainMap } from '@/ui/radar/map/RainMap';
import { unpackMapFiles } from '@/ui/radar/map/unpack';

import { NATIVE_LOG } from '../../support/native-map-log';
import { wait } from '../support/launch';

jest.mock('@/ui/radar/map/unpack', () => ({ unpackMapFiles: jest.fn() }));

const UTRECHT = { id: 'u', name: 'Utrecht', lat: 52.09, lon: 5.12 };
const HANOI = { id: 'h', name: 'Hà Nội', lat: 21.02, lon: 105.84 };
const MOSCOW = { id: 'm', name: 'Москва', lat: 55.75, lon: 37.62 };

const layer = (name, attempt = 0) => {
  const tiles = `http://backend.test:8080/radar/tiles/${name}/{z}/{x}/{y}.png`;
  return { id: `rain-${attempt}-${tiles}`, tiles, visible: false, ready: false };
};
const [A, B] = [layer('a'), layer('b')];

const onEvent = jest.fn();
const events = (type) => onEvent.mock.calls.map(([event]) => event).filter((e) => e.type === type);
const map = () => screen.getByTestId('rain-map');
const drawnMarks = () => screen.UNSAFE_getByType('MLGeoJSONSource').props.data.features;

const screenWith = (props) => (
  <QueryClientProvider client={queryClient}>
    <ThemeProvider>
      <RainMap
        ref={null}
        label="Rain around Utrecht"
        start={UTRECHT}
        layers={[A, B]}
        tileZoom={10}
        marks={marksOf([UTRECHT], UTRECHT, null)}
        onEvent={onEvent}
        onPress={() => {}}
        {...props}
      />
      <MapFoot />
    </ThemeProvider>
  </QueryClientProvider>
);

async function open(props = {}) {
  render(screenWith(props));
  await wait();
  fireEvent(map(), 'didFinishLoadingStyle');
}

function moveTo(center, zoom, userInteraction = true) {
  fireEvent(map(), 'regionDidChange', { nativeEvent: { center, zoom, userInteraction } });
}

const log = (message) =>
  act(() => void LogManager.handler({ level: 'error', tag: 'Mbgl', message }));

/** iOS puts the event's name and code in front. */
function failTile({ id }, prefix = '') {
  log(prefix + NATIVE_LOG.tile('8/131/84=>8', id, 'HTTP status code 502'));
}

const warn = jest.spyOn(console, 'warn');

beforeEach(() => {
  warn.mockReset().mockImplementation(() => {});
  onEvent.mockClear();
  unpackMapFiles.mockResolvedValue({ tiles: { url: 'pmtiles://file:///a' }, folder: 'file:///' });
});

test('the map fills its parent, whatever else is in it', async () => {
  await open();
  expect(map()).toHaveStyle({ position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 });
});

test('the map asks for drags, or Android would give them to the page', async () => {
  await open();
  expect(map().props.dragPan).toBe(true);
});

test.each(['', '[event]:Style [code]:-1 [message]:'])(
  'a failed tile fails its frame once, though the next render is full (%s)',
  async (prefix) => {
    await open();
    failTile(A, prefix);
    failTile(A, prefix);
    fireEvent(map(), 'didFinishRenderingFrameFully');
    await wait(1500);
    expect(events('loaded')).toEqual([{ type: 'loaded', tiles: [B.tiles] }]);
    expect(events('failed')).toEqual([{ type: 'failed', tiles: [A.tiles] }]);
  },
);

test('a frame that comes back after a failure is judged afresh', async () => {
  await open();
  failTile(A);
  screen.rerender(screenWith({ layers: [] }));
  screen.rerender(screenWith({ layers: [A] }));
  fireEvent(map(), 'didFinishRenderingFrameFully');
  await wait(1500);
  expect(events('loaded')).toEqual([{ type: 'loaded', tiles: [A.tiles] }]);
  expect(events('failed')).toEqual([]);
});

test('a full render that a partial one follows loads nothing', async () => {
  await open();
  fireEvent(map(), 'didFinishRenderingFrameFully');
  fireEvent(map(), 'didFinishRenderingFrame');
  await wait(1500);
  expect(events('loaded')).toEqual([]);
});

test('a map whose files fail to unpack, or whose style fails to load, comes back by itself', async () => {
  unpackMapFiles.mockRejectedValueOnce(new Error('No space left on device'));
  render(screenWith());
  await wait();
  expect(events('mapFailed')).toHaveLength(1);
  await wait(3100);

  fireEvent(map(), 'didFailLoadingMap');
  expect(events('mapFailed')).toHaveLength(2);
  await wait(3100);
  fireEvent(map(), 'didFinishLoadingMap');
  expect(events('mapReady')).toHaveLength(1);
});

test.each([
  NATIVE_LOG.tile('0/0/0=>0', 'base', 'Error parsing PMTiles directory: incorrect header check'),
  NATIVE_LOG.source('base', 'path not found'),
  NATIVE_LOG.glyphs('0-255', 'Figtree', 'path not found'),
])('the base map is said to fail, and is loaded anew, after "%s"', async (message) => {
  await open();
  log(message);
  expect(events('mapFailed')).toHaveLength(1);
  expect(warn.mock.calls).toEqual([[`The base map failed to load: ${message}`]]);
  await wait(3100);
  fireEvent(map(), 'didFinishLoadingStyle');
  expect(events('mapReady')).toEqual([]);
  fireEvent(map(), 'didFinishLoadingMap');
  expect(events('mapReady')).toHaveLength(1);
});

test("a new padding keeps a flight's goal, or else the view that the user chose", async () => {
  const ref = createRef();
  const padded = (bottom) => ({ ref, padding: { top: 120, bottom } });
  const lastMove = () => camera.flyTo.mock.lastCall[0];
  await open(padded(260));
  expect(lastMove()).toMatchObject({ center: [5.12, 52.09], padding: { top: 120, bottom: 260 } });

  act(() => ref.current.flyTo(HANOI));
  moveTo([40, 40], 3, false);
  screen.rerender(screenWith(padded(150)));
  expect(lastMove()).toMatchObject({ center: [105.84, 21.02], padding: { bottom: 150 } });

  moveTo([6, 53], 9);
  screen.rerender(screenWith(padded(260)));
  expect(lastMove()).toMatchObject({ center: [6, 53], zoom: 9, padding: { bottom: 260 } });
  act(() => ref.current.zoomBy(-1));
  expect(lastMove()).toMatchObject({ center: [6, 53], zoom: 8, padding: { bottom: 260 } });
});

test("the pin holds the place's own rain, and is plain without any", async () => {
  const paint = () => screen.UNSAFE_getByProps({ id: 'pin-fill' }).props.paint;
  changeSettings({ theme: 'light' });
  await open({ pinMmPerHour: 0 });
  expect(paint()).toMatchObject({ 'circle-color': MAP_COLORS.light.land, 'circle-opacity': 1 });
  screen.rerender(screenWith({ pinMmPerHour: 3 }));
  expect(paint()['circle-color']).toBe(rainColor(RAIN_BANDS[3].rgba, MAP_COLORS.light.land));
  screen.rerender(screenWith());
  expect(paint()).toMatchObject({ 'circle-opacity': 0, 'circle-stroke-opacity': 0 });
});

test.each([3, 7, 11])('only a tap on the drawn pin is one on the place, at zoom %d', (zoom) => {
  const east = (points) => ({ ...UTRECHT, lon: UTRECHT.lon + (points * 360) / 512 / 2 ** zoom });
  expect(tappedPlace([UTRECHT], east(10), zoom)).toBe(UTRECHT);
  expect(tappedPlace([UTRECHT], east(12), zoom)).toBeUndefined();
});

test('marks carry their names in letters that the map has, and the arrow goes to a tapped spot', async () => {
  const spot = { lat: 52, lon: 5 };
  await open({ marks: marksOf([UTRECHT, HANOI, MOSCOW], UTRECHT, spot, { toward: 290, kmh: 35 }) });
  expect(drawnMarks().map(({ properties }) => properties)).toEqual([
    { kind: 'pin', label: 'Utrecht', anchor: 'right' },
    { kind: 'saved', label: 'Hà Noi' },
    { kind: 'saved', label: '' },
    { kind: 'spot' },
    { kind: 'motion', toward: 290, kmh: 35 },
  ]);
  expect(drawnMarks()[4].geometry.coordinates).toEqual([5, 52]);
});

test('the scale bar follows the zoom and the unit', async () => {
  const hidden = { includeHiddenElements: true };
  const expectScale = (text, width) => {
    expect(screen.getByTestId('map-scale', hidden)).toHaveTextContent(text);
    expect(screen.getByTestId('map-scale-bar', hidden)).toHaveStyle({ width });
  };
  changeSettings({ distanceUnit: 'km' });
  await open();
  // 150 km across 358 points.
  expectScale('20 km', 48);
  // At zoom 10 a point spans 76.4 m on the equator.
  moveTo([0, 0], 10);
  expectScale('5 km', 65);
  act(() => changeSettings({ distanceUnit: 'mi' }));
  expectScale('2 mi', 42);
});

test('a new theme keeps the view and the marks', async () => {
  await open();
  moveTo([6, 53], 9);
  act(() => changeSettings({ theme: 'dark' }));
  await wait();
  expect(screen.UNSAFE_getByType('MLCamera').props.initialViewState).toMatchObject({
    center: [6, 53],
    zoom: 9,
  });
  expect(drawnMarks()).toEqual([]);
  fireEvent(map(), 'didFinishLoadingStyle');
  expect(drawnMarks()).toHaveLength(1);
});
