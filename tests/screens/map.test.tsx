import { LogManager } from '@maplibre/maplibre-react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { queryClient } from '@/state/queries';
import { changeSettings } from '@/state/settings';
import { ThemeProvider } from '@/ui/kit/theme';
import { MapFoot } from '@/ui/radar/map/MapFoot';
import { marksOf } from '@/ui/radar/map/marks';
import { RainMap } from '@/ui/radar/map/RainMap';
import { unpackMapFiles } from '@/ui/radar/map/unpack';

import { wait } from './support/launch';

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

const scene = (props) => (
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
  render(scene(props));
  await wait();
  fireEvent(map(), 'didFinishLoadingStyle');
}

function moveTo(center, zoom) {
  fireEvent(map(), 'regionDidChange', { nativeEvent: { center, zoom } });
}

/** As MapLibre Native words it. iOS puts the event's name and code in front. */
function failTile({ id }, prefix = '') {
  const message = `${prefix}Failed to load tile 8/131/84=>8 for source ${id}: HTTP status code 502`;
  act(() => void LogManager.handler({ level: 'error', tag: 'Mbgl', message }));
}

beforeEach(() => {
  onEvent.mockClear();
  unpackMapFiles.mockResolvedValue({ tiles: { url: 'pmtiles://file:///a' }, folder: 'file:///' });
});

test('the map fills its card, whatever else is in it', async () => {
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
  screen.rerender(scene({ layers: [] }));
  screen.rerender(scene({ layers: [A] }));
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
  render(scene());
  await wait();
  expect(events('mapFailed')).toHaveLength(1);
  await wait(3100);

  fireEvent(map(), 'didFailLoadingMap');
  expect(events('mapFailed')).toHaveLength(2);
  await wait(3100);
  fireEvent(map(), 'didFinishLoadingStyle');
  expect(events('mapReady')).toHaveLength(1);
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
  expect(screen.UNSAFE_getByType('MLCamera').props.initialViewState).toEqual({
    center: [6, 53],
    zoom: 9,
  });
  expect(drawnMarks()).toEqual([]);
  fireEvent(map(), 'didFinishLoadingStyle');
  expect(drawnMarks()).toHaveLength(1);
});
