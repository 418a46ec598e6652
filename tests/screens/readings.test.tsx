import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectionAsync } from 'expo-haptics';
import { screen, within } from 'expo-router/testing-library';

import { HOUR } from '@/core/time';
import { resetArrangement } from '@/state/arrangement';
import { columnCount } from '@/ui/readings/columns';

import { forecastReply, PORTO, TOKYO, UTRECHT } from '../support/weather';

import { launch, press, step, wait } from './support/launch';
import { network } from './support/network';

const tileIds = () => screen.getAllByTestId(/^reading-/).map((tile) => tile.props.testID.slice(8));

beforeEach(resetArrangement);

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
  expect(tileIds()).toHaveLength(8);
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
  expect(screen.getByText('11:01 · estimated')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Humidity: 90 percent, Damp, estimated\./)).toBeOnTheScreen();
});

test("a sheet starts at the tile's value, steps by hour and reading, and ranks the places", async () => {
  const start = Date.now();
  network.answer('/v1/forecast', ({ searchParams }) => {
    const uv = { 41.15: (time) => (time <= start ? 1 : 3), 35.69: null, 52.09: 7 }[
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
  expect(screen.getByText('2.0 mm by 11:00')).toBeOnTheScreen();
});
