import { camera } from '@maplibre/maplibre-react-native';
import { useNetInfo } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MINUTE } from '@/core/time';

import { radarReplies } from '../support/radar-replies';
import { PORTO, TOKYO } from '../support/weather';

import { launch, press, step, wait } from './support/launch';
import { network } from './support/network';

jest.mock('@/ui/radar/map/unpack', () => ({
  unpackMapFiles: async () => ({
    land: 'file:///land',
    details: 'file:///details',
    glyphs: 'file:///{fontstack}/{range}',
  }),
}));

const map = () => screen.getByTestId('rain-map');
const time = () => screen.getByTestId('radar-time');
const sources = () => screen.UNSAFE_queryAllByType('MLRasterSource');
const visible = () =>
  sources()
    .filter((source) => source.findByType('MLLayer').props.paint['raster-opacity'] > 0)
    .map((source) => source.props.tiles[0].split('/')[2]);

async function finishRendering(rounds = 5) {
  for (let round = 0; round < rounds; round++) {
    fireEvent(map(), 'didFinishRenderingFrameFully');
    await wait(130);
  }
}

async function open(script = {}, places = [PORTO]) {
  const { list, point } = radarReplies({
    rate: (minutes) => (minutes >= 20 && minutes < 60 ? 1.5 : 0),
    ...script,
  });
  network.answer('/radar/frames', () => list);
  network.answer('/radar/point', () => point);
  await launch({ url: '/radar', places });
  await finishRendering();
}

beforeEach(() => useNetInfo.mockReturnValue({ details: { isConnectionExpensive: false } }));

test('it opens paused on the latest scan, with a window of frames under the coast', async () => {
  await open();
  expect(screen.getByTestId('rain-sentence')).toHaveTextContent('Rain in 15–25 min');
  expect(time()).toHaveTextContent('09:00');
  expect(visible()).toEqual(['0']);
  expect(sources()).toHaveLength(12);
  expect(sources()[0].props).toMatchObject({ tileSize: 256, maxzoom: 7 });
  expect(sources()[0].findByType('MLLayer').props).toMatchObject({
    type: 'raster',
    beforeId: 'coast',
    paint: { 'raster-fade-duration': 0 },
  });
  expect(map().props.mapStyle.layers.map(({ id }) => id)).toContain('coast');
  expect(screen.UNSAFE_getByType('MLCamera').props.initialViewState.center).toEqual([-8.61, 41.15]);
});

test('Play steps every 500 ms, and waits with a sign for a frame that is not there', async () => {
  await open();
  fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  await wait(499);
  expect(visible()).toEqual(['0']);
  await wait(1);
  expect(time()).toHaveTextContent('09:05 forecast');

  for (let frame = 0; frame < 12; frame++) await wait(500);
  expect(visible()).toEqual(['9']);
  expect(screen.getByLabelText('Buffering')).toBeOnTheScreen();
  await finishRendering(1);
  expect(visible()).toEqual(['10']);
});

test('scrubbing pauses, and a screen reader hears time and rain', async () => {
  await open();
  await press('Play');
  fireEvent(
    screen.getByTestId('radar-slider', { includeHiddenElements: true }),
    'valueChange',
    58.3,
  );
  await step('Radar time', 'increment');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Radar time')).toHaveAccessibilityValue({
    text: '09:25, in 25 min, forecast, 1.5 millimetres per hour',
  });
});

test('the list is refreshed every ten minutes, and not at all from another tab', async () => {
  await open();
  await wait(10 * MINUTE);
  expect(network.requestsTo('/radar/frames')).toHaveLength(2);
  await press('Play');
  await press('Settings', 'tab');
  await wait(30 * MINUTE);
  expect(network.requestsTo('/radar/frames')).toHaveLength(2);
  await press('Radar', 'tab');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('an empty nowcast hides the forecast part, and a gap is not called dry', async () => {
  await open({ steps: [-5, 0], rate: () => null });
  expect(screen.queryByTestId('radar-forecast-part', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByTestId('radar-rate')).toHaveTextContent('No radar here');
});

test("without a forecast, frames still show in the place's zone", async () => {
  jest.setSystemTime(Date.parse('2026-06-10T12:00Z'));
  network.answer('/v1/forecast', () => new Response('', { status: 500 }));
  await open({}, [{ ...PORTO, timezone: 'Asia/Kolkata' }]);
  expect(time()).toHaveTextContent('17:30');
});

test('a tap reads the rain there, or opens the saved place under it', async () => {
  await open({}, [PORTO, TOKYO]);
  const tap = async (lngLat) => {
    fireEvent(map(), 'press', { nativeEvent: { lngLat } });
    await wait();
  };
  await tap([-7, 42]);
  expect(screen.getByTestId('radar-probe')).toHaveTextContent(/Dry/);
  await tap([139.7, 35.7]);
  expect(screen.getByText(/^Tokyo/)).toBeOnTheScreen();
  await tap([-8.6, 41.1]);
  expect(camera.flyTo.mock.lastCall[0].center).toEqual([-8.61, 41.15]);
});

test('a nudge of the map within the loaded tiles leaves nothing buffering', async () => {
  await open({ steps: [0, 0] });
  fireEvent(map(), 'regionDidChange', { nativeEvent: { zoom: 6 } });
  await wait(150);
  await wait(500);
  expect(screen.queryByLabelText('Buffering')).toBeNull();
});

test('offline or without the server it says so over the loaded frames, and recovers', async () => {
  await open();
  act(() => onlineManager.setOnline(false));
  expect(screen.getByText('Radar needs a connection')).toBeOnTheScreen();

  network.answer('/radar/frames', () => new Response('', { status: 502 }));
  await wait(3 * MINUTE);
  act(() => onlineManager.setOnline(true));
  await wait();
  expect(screen.getByText("The server didn't answer.")).toBeOnTheScreen();
  expect(visible()).toEqual(['0']);

  network.answer('/radar/frames', () => radarReplies().list);
  await wait(15_000);
  await wait();
  expect(screen.queryByText('Radar needs a connection')).toBeNull();
});

test("Home has the same sentence, and the radar's chance for the hour", async () => {
  await open();
  await press('Home', 'tab');
  expect(screen.getByTestId('rain-card')).toHaveTextContent(
    'Rain in 15–25 minLight, for about 40 min',
  );
  expect(screen.getAllByTestId('hour')[0]).toHaveTextContent(/80%$/);
});
