import { camera } from '@maplibre/maplibre-react-native';
import { useNetInfo } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { MINUTE } from '@/core/time';
import { usePlaceStore } from '@/state/places';

import { NO_FRAMES, radarReplies } from '../../support/radar-replies';
import { forecastReply, PORTO, TOKYO } from '../../support/weather';
import { launch, press, step, wait } from '../support/launch';
import { network } from '../support/network';
import {
  finishRendering,
  HIDDEN,
  map,
  open,
  sentence,
  sources,
  tap,
  time,
  visible,
} from '../support/radar';

jest.mock('@/ui/radar/map/unpack', () => ({
  unpackMapFiles: async () => ({
    land: 'file:///land',
    details: 'file:///details',
    glyphs: 'file:///{fontstack}/{range}',
  }),
}));

// The names come from the map's archive, which these tests don't wait for.
jest.mock('@/state/map/towns', () => ({
  localityAt: async (spot) => ({
    ...spot,
    name: 'Guimarães',
    admin1: 'Braga',
    country: 'Portugal',
    timezone: 'Europe/Lisbon',
  }),
}));

beforeEach(() => useNetInfo.mockReturnValue({ details: { isConnectionExpensive: false } }));

test('it opens paused on the latest scan, with a window of frames under the coast', async () => {
  await open();
  expect(screen.getByTestId('rain-sentence')).toHaveTextContent(/^Light rain in 1\d–\d\d min$/);
  expect(time()).toHaveTextContent('Now · Dry 09:00 · scan just now');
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
  expect(time()).toHaveTextContent(/^09:05 · Dry forecast/);

  for (let frame = 0; frame < 12; frame++) await wait(500);
  expect(visible()).toEqual(['9']);
  expect(screen.getByLabelText('Buffering')).toBeOnTheScreen();
  await finishRendering(1);
  expect(visible()).toEqual(['10']);
});

test('scrubbing pauses, and a screen reader hears time and rain', async () => {
  await open();
  await press('Play');
  fireEvent(screen.getByTestId('radar-slider', HIDDEN), 'valueChange', 58);
  await step('Radar time', 'increment');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Radar time')).toHaveAccessibilityValue({
    text: '09:25, in 25 min, forecast, Light rain, 1.5 millimetres per hour, 80 percent chance of rain',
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
  expect(screen.queryByTestId('radar-forecast-part', HIDDEN)).toBeNull();
  expect(screen.getByTestId('radar-rate')).toHaveTextContent('No radar');
});

test("without a forecast, frames still show in the place's zone", async () => {
  jest.setSystemTime(Date.parse('2026-06-10T12:00Z'));
  network.answer('/v1/forecast', () => new Response('', { status: 500 }));
  await open({}, [{ ...PORTO, timezone: 'Asia/Kolkata' }]);
  expect(time()).toHaveTextContent(/17:30/);
});

test('in a zone that the phone lacks, there is no clock time until the forecast gives one', async () => {
  let arrive;
  network.answer('/v1/forecast', () => new Promise((resolve) => (arrive = resolve)));
  await open({}, [{ ...PORTO, timezone: 'Asia/Unheard_Of' }]);
  expect(time()).toHaveTextContent(/^Now/);
  expect(screen.queryByText(/\d:\d\d/, HIDDEN)).toBeNull();

  arrive(forecastReply({}, { zone: 'Asia/Tokyo' }));
  await wait();
  await wait();
  expect(time()).toHaveTextContent(/18:00/);
});

test('the graph has a bar for each frame, a scale, hours and the dry spells', async () => {
  await open();
  const texts = (id) => screen.getAllByTestId(id, HIDDEN);
  expect(texts('rain-bar')).toHaveLength(49);
  expect(texts('timeline')[0]).toHaveTextContent(/Lightforecast/);
  expect(texts('rain-times')[0]).toHaveTextContent('07:0008:00Now10:0011:00');
  expect(texts('dry-spell').at(-1)).toHaveTextContent(/^Dry /);
  expect(texts('radar-slider')[0].props.value).toBe(50);
});

test('a screen reader hears the motion and the graph, and gets zoom buttons', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await open({ motion: { toward: 50, kmh: 35 } });
  expect(
    screen.getByLabelText(
      /^Rain around Porto. Moving north-east at 35 kilometres per hour. .*ain in .*minutes/,
    ),
  ).toBeOnTheScreen();
  await press('Zoom in');
  expect(camera.flyTo.mock.lastCall[0].zoom).toBeGreaterThan(7.5);
});

test('without a screen reader, fingers do the zooming', async () => {
  await open();
  expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
});

test("a tap makes the answer that spot's, until the user goes back or saves it", async () => {
  await open();
  network.answer('/radar/point', () => radarReplies({ rate: () => 74 }).point);
  await tap(-8.29612, 41.44443);
  expect(network.requestsTo('/radar/point')[0].search).toMatch(/lat=41.4444&lon=-8.2961&list=list/);
  expect(sentence()).toHaveTextContent('Heavy rain now');
  expect(screen.getByTestId('radar-rate')).toHaveTextContent('74 mm/h');
  expect(screen.getByTestId('spot-name')).toHaveTextContent('Guimarães');

  await press('Back to Porto');
  expect(sentence()).toHaveTextContent(/^Light rain in/);

  await tap(-8.29612, 41.44443);
  await press('Save');
  expect(usePlaceStore.getState().saved[1]).toMatchObject({
    name: 'Guimarães',
    admin1: 'Braga',
    lat: 41.4444,
  });
  expect(screen.getByRole('button', { name: 'Guimarães' })).toBeOnTheScreen();
});

test('a tap on a list that the backend has dropped fetches a new one', async () => {
  await open();
  const { list, point } = radarReplies({ rate: () => 3 });
  network.answer('/radar/frames', () => ({ ...list, id: 'new' }));
  network.answer('/radar/point', ({ searchParams }) =>
    searchParams.get('list') === 'new' ? point : new Response('', { status: 410 }),
  );
  await tap(-7, 42);
  await wait(500);
  expect(screen.getByTestId('radar-rate')).toHaveTextContent('3.0 mm/h');
});

test('a tap on a saved place, or the header, switches to it', async () => {
  await open({}, [PORTO, TOKYO]);
  await tap(139.7, 35.7);
  await press('Tokyo');
  await press(/^Porto/);
  expect(camera.flyTo.mock.lastCall[0].center).toEqual([-8.61, 41.15]);
  await press('Hide graph');
  expect(screen.getByRole('button', { name: 'Porto' })).toBeOnTheScreen();
  expect(sentence()).toHaveTextContent(/^Light rain in/);
});

test('only the Radar tab asks for a model map, and only without radar', async () => {
  const asked = () =>
    network.requestsTo('/radar/frames').map((url) => url.searchParams.get('only'));
  network.answer('/radar/frames', () => NO_FRAMES);
  await launch();
  expect(asked()).toEqual(['radar']);
  await press('Radar', 'tab');
  expect(asked()).toEqual(['radar', null]);
  expect(screen.getByText('No radar covers this place.')).toBeOnTheScreen();
});

test('frames that hang stop the timeline, with a message, until they come', async () => {
  await open();
  await press('Play');
  for (let step = 0; step < 28; step++) await wait(500);
  expect(screen.getByText('Radar needs a connection')).toBeOnTheScreen();
  expect(time()).toHaveTextContent(/^09:45.*forecast/);
  await finishRendering(1);
  expect(screen.queryByText('Radar needs a connection')).toBeNull();
  expect(time()).toHaveTextContent(/^09:50.*forecast/);
});

test('a nudge of the map within the loaded tiles leaves nothing buffering', async () => {
  await open({ steps: [0, 0] });
  fireEvent(map(), 'regionDidChange', { nativeEvent: { center: [-8.6, 41.1], zoom: 6 } });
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
  expect(visible()).toEqual(['1']);

  network.answer('/radar/frames', () => radarReplies().list);
  await wait(15_000);
  await wait();
  expect(screen.queryByText('Radar needs a connection')).toBeNull();
});

test("Home has the same sentence, and an hour's chance that leans on the radar's 80%", async () => {
  await open();
  const headline = sentence().props.children;
  await press('Home', 'tab');
  expect(screen.getByTestId('rain-card')).toHaveTextContent(headline, { exact: false });
  expect(screen.getByTestId('small-rain-graph', HIDDEN)).toBeOnTheScreen();
  expect(network.requestsTo('/radar/frames')).toHaveLength(1);
  expect(screen.getAllByTestId('hour')[0]).toHaveTextContent(/72%$/);
});
