import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectionAsync } from 'expo-haptics';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { READINGS } from '@/core/readings/catalog';
import { HOUR } from '@/core/time';
import { resetTileOrder, useTileOrder } from '@/state/settings/tile-order';
import { columnCount, rowsOf } from '@/ui/readings/columns';

import { forecastReply, PORTO, TOKYO, UTRECHT } from '../../support/weather';
import { launch, press, step, wait } from '../support/launch';
import { network } from '../support/network';

const tileIds = () => screen.getAllByTestId(/^reading-/).map((tile) => tile.props.testID.slice(8));

const rankedNames = () =>
  screen.getAllByTestId('rank').map((row) => row.props['aria-label'].split(',')[0]);

beforeEach(resetTileOrder);

test.each([
  [320, 1, 1],
  [360, 1, 2],
  [390, 1, 2],
  [390, 1.5, 1],
  [600, 1, 3],
  [820, 1, 4],
  [2000, 1, 4],
])('%i points at text scale %d have %i columns', (width, scale, columns) => {
  expect(columnCount(width, scale)).toBe(columns);
});

test('a missing reading keeps its slot, and spoils no other', async () => {
  network.answer('/v1/forecast', () => forecastReply({ uv: null }));
  await launch();
  expect(tileIds()).toHaveLength(9);
  expect(screen.getByTestId('reading-uv')).toHaveTextContent('UV index–Unavailable');
  expect(screen.getByTestId('reading-pressure')).toHaveTextContent(/1018 hPaSteady/);
});

test('left open without a provider, the tiles move on and say so', async () => {
  const later = Date.now() + HOUR;
  network.answer('/v1/forecast', () =>
    forecastReply({ humidityPct: (time) => (time < later ? 40 : 90) }),
  );
  await launch();
  network.answer('/v1/forecast', () => Promise.reject(new Error('Down')));
  jest.setSystemTime(later + HOUR);
  await wait(60_000);
  expect(screen.getByText('Right now · 11:01 · estimated')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Humidity: 90 percent, Damp, estimated\./)).toBeOnTheScreen();
});

test("a sheet starts at the tile's value, steps by hour and reading, and ranks the places", async () => {
  const start = Date.now();
  network.answer('/v1/forecast', ({ searchParams }) => {
    const uv = { 41.15: (time) => (time <= start + HOUR ? 1 : 3), 35.69: null, 52.09: 7 }[
      searchParams.get('latitude')
    ];
    return forecastReply({ uv });
  });
  await launch({ places: [PORTO, TOKYO, UTRECHT] });
  await press(/^UV index/);
  expect(selectionAsync).toHaveBeenCalled();
  expect(screen.getByTestId('readout')).toHaveTextContent('1NowLow');
  expect(screen.getAllByTestId('rank').map((row) => row.props['aria-label'])).toEqual([
    'Utrecht, 7, High',
    'Porto, 1, Low',
    'Tokyo, Unavailable',
  ]);

  await step(/^UV index by hour/, 'increment');
  expect(screen.getByTestId('readout')).toHaveTextContent('3Today 10:00Moderate');
  await press('Next reading');
  expect(within(screen.getByTestId('readout')).getByText('High')).toBeOnTheScreen();
  await press('Close');
  expect(screen.queryByTestId('readout')).toBeNull();
});

test('tiles that were arranged before there was a ninth keep their order', async () => {
  const order = 'wind uv temperature feels-like humidity dew-point visibility pressure'.split(' ');
  useTileOrder.setState({ order, hidden: ['uv'] });
  await launch();
  expect(tileIds()).toEqual([...order.filter((id) => id !== 'uv'), 'precipitation']);
});

test('the wide tile waits for the row that is being filled, and leaves no hole', () => {
  const [first, second, third] = READINGS;
  const wide = READINGS.at(-1);
  expect(rowsOf([first, wide, second, third], 2)).toEqual([[first, second], [wide], [third, null]]);
});

test('a value that the forecast fills in is marked on its own tile', async () => {
  network.answer('/v1/forecast', () => {
    const reply = forecastReply();
    return { ...reply, current: { ...reply.current, wind_speed_10m: null } };
  });
  await launch();
  expect(screen.getAllByText(/estimated/)).toHaveLength(1);
  expect(screen.getByText('Fresh breeze · estimated')).toBeOnTheScreen();
});

test('the readout, sentence and ranking all follow the cursor to another day', async () => {
  const midnight = Date.now() + 14 * HOUR;
  network.answer('/v1/forecast', ({ searchParams }) => {
    const turning = (today, tomorrow) => (time) => (time <= midnight ? today : tomorrow);
    return forecastReply(
      searchParams.get('latitude') === '41.15'
        ? { windKmh: turning(36, 15), windDirDeg: turning(225, 45), gustKmh: turning(59, 22) }
        : { windKmh: 25 },
    );
  });
  await launch({ places: [PORTO, TOKYO] });
  await press(/^Wind: /);
  expect(screen.getAllByRole('radio')).toHaveLength(12);
  expect(screen.getByTestId('readout')).toHaveTextContent(
    /NowFresh breezeForce 5 from SW · gusts 59 km\/h$/,
  );
  expect(rankedNames()).toEqual(['Porto', 'Tokyo']);

  await press('Tomorrow', 'radio');
  const sentence = 'Up to 15 km/h from the north-east, with gusts to 22 km/h';
  expect(screen.getByTestId('readout')).toHaveTextContent(
    /Tomorrow 00:00Gentle breezeForce 3 from NE · gusts 22 km\/h$/,
  );
  expect(screen.getByTestId('day-sentence')).toHaveTextContent(sentence);
  expect(
    screen.getByLabelText(
      /^Wind by hour. Tomorrow: Up to 15 kilometres per hour from the north-east/,
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('Your places · Tomorrow 00:00')).toBeOnTheScreen();
  expect(rankedNames()).toEqual(['Tokyo', 'Porto']);

  await press('Today', 'radio');
  expect(screen.getByTestId('readout')).toHaveTextContent(/Now/);
});

test('a sheet takes no touch until a double tap is over, and then follows a finger', async () => {
  await launch();
  await press(/^Pressure: /);
  expect(screen.getByTestId('tap-guard')).toBeOnTheScreen();
  await wait(400);
  expect(screen.queryByTestId('tap-guard')).toBeNull();

  fireEvent(screen.getByLabelText(/^Pressure by hour/), 'layout', {
    nativeEvent: { layout: { width: 240 } },
  });
  await wait();
  act(() => fireGestureHandler(getByGestureTestId('scrub'), [{ x: 90 }, { x: 100 }, { x: 182 }]));
  expect(screen.getByTestId('readout')).toHaveTextContent(/Tomorrow 02:00/);
});

test('the pill names the place while its header is scrolled away', async () => {
  await launch();
  const scrollTo = (y) =>
    fireEvent.scroll(screen.getByTestId('reading-wind'), { nativeEvent: { contentOffset: { y } } });
  expect(screen.queryByTestId('pill-name')).toBeNull();
  scrollTo(400);
  expect(screen.getByTestId('pill-name')).toHaveTextContent('Porto · 20°');
  scrollTo(0);
  expect(screen.queryByTestId('pill-name')).toBeNull();
});

test('tiles are moved, hidden, stored and reset', async () => {
  await launch();
  await press('Edit readings');
  await step('Position of Wind', 'decrement');
  await press('Temperature', 'checkbox');
  await press('Done');
  expect(tileIds().slice(0, 2)).toEqual(['wind', 'feels-like']);
  expect(await AsyncStorage.getItem('readings')).toContain('"hidden":["temperature"]');

  await press('Edit readings');
  await press('Reset');
  await press('Done');
  expect(tileIds().slice(0, 3)).toEqual(['temperature', 'feels-like', 'wind']);
});

test('the hourly chart gives rain to the hour that it fell in', async () => {
  const stamp = Date.now() + 2 * HOUR;
  network.answer('/v1/forecast', () =>
    forecastReply({ precipMm: (time) => (time === stamp ? 2 : 0) }),
  );
  await launch({ url: ([id]) => `/hourly/${id}` });
  await step('The next 48 hours', 'increment');
  expect(screen.getByText('Today 10:00')).toBeOnTheScreen();
  expect(screen.getByText('Light rain, 2.0 mm by 11:00')).toBeOnTheScreen();
});
