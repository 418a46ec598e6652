import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';

import { HOUR, MINUTE } from '@/core/time';
import { hoursFrom } from '@/core/weather/forecast';
import { queryClient } from '@/state/network/query-client';
import { FORECAST } from '@/state/weather/queries';

import storedForecasts from '../../fixtures/stored-forecasts.json';
import { emptyReply, forecastReply } from '../../support/weather';
import { launch, press, wait } from '../support/launch';
import { network } from '../support/network';

const MIDNIGHT = Date.parse('2026-06-10T00:00Z');
const CHIP = 'Updated 09:00 · offline';

const stamped = (hour, value, otherwise) => (time) =>
  time === MIDNIGHT + hour * HOUR ? value : otherwise;
const forecast = (script) => network.answer('/v1/forecast', () => forecastReply(script));
const spoken = (id: string) =>
  screen.getAllByTestId(id).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

/** As the provider answered, in the two releases that stored these, with values stamped in UTC:
 * UV 6 at 11:00, fog at 12:00, 5 mm of rain at 14:00, cloud at 15:00, a dry rain code at 16:00. */
test.each([1, 2])('a forecast stored in format %i opens with its hours right', async (format) => {
  await AsyncStorage.setItem('cache:forecast:u', storedForecasts[format]);
  await FORECAST.restore('u');
  const { data } = queryClient.getQueryData([...FORECAST.queryKey, 'u']);
  const hours = hoursFrom(data, MIDNIGHT + 10 * HOUR, 8);
  const column = (field) => hours.map((hour) => hour[field]);

  expect(column('code')).toEqual([0, 0, 45, 63, 2, 2, 0, 0]);
  expect(column('uv')).toEqual([6, 0, 0, 0, 0, 0, 0, 0]);
  expect(column('precipMm')).toEqual([0, 0, 0, 5, 0, 0, 0, 0]);
  expect(column('gustKmh')).toEqual([20, 20, 20, 70, 20, 20, 20, 20]);
  expect([data.daily.date.length, data.daily.precipSumMm[1], data.daily.uvMax[1]]).toEqual([
    11, 5, 6,
  ]);
});

test('the strip has fog on its own hour, and no rain without an amount', async () => {
  forecast({ code: (time) => stamped(12, 45, stamped(15, 61, 3)(time))(time) });
  await launch();
  expect(
    spoken('hour')
      .slice(2, 7)
      .map((words) => words.split(', ', 2).join(' ')),
  ).toEqual(['11:00 Overcast', '12:00 Fog', '13:00 Overcast', '14:00 Overcast', '15:00 Overcast']);
});

test('drizzle at −9° is ice in the strip and the days, in its own colour', async () => {
  forecast({ code: 51, precipMm: 0.1, precipProbPct: 77, tempC: -9 });
  await launch();
  expect(spoken('hour')[0]).toMatch(/^Now, Freezing drizzle/);
  expect(spoken('day')[1]).toMatch(/^Tomorrow 11 June, Freezing drizzle/);
  for (const chance of screen.getAllByText('77%')) expect(chance).toHaveStyle({ color: '#C2338F' });
});

test('one foggy hour names no day', async () => {
  forecast({ code: stamped(31, 45, 0) });
  await launch();
  expect(spoken('day')[1]).toMatch(/^Tomorrow 11 June, Clear/);
});

test('a day of snow and gusts gives both, and its hours give the snow as snow', async () => {
  forecast({
    code: stamped(36, 80, 75),
    precipMm: 2,
    snowCm: 1.4,
    tempC: -3,
    windKmh: 45,
    gustKmh: stamped(40, 98, 60),
  });
  await launch();
  await press(/^Tomorrow 11 June/);
  for (const figure of [
    'WeatherGale gusts, heavy snow',
    'Snowfall34 cm',
    'wind45 km/h',
    'gusts98 km/h',
  ]) {
    expect(screen.root).toHaveTextContent(new RegExp(figure));
  }
  expect(screen.getAllByTestId('hour-row')[0]).toHaveTextContent(/1\.4 cm/);
});

async function ageBy(minutes: number) {
  jest.setSystemTime(Date.now() + (minutes - 1) * MINUTE);
  await wait(MINUTE);
  await wait();
}

test.each([
  ['null but for one variable', () => emptyReply({ pressureHpa: 1000 })],
  [
    'null after the present',
    () => emptyReply({ tempC: (time) => (time <= Date.now() ? 5 : null) }),
  ],
  ['of past hours only', () => forecastReply({ tempC: 5 }, { now: Date.now() - 300 * HOUR })],
])('a reply that is %s leaves the cache, and is not fresh', async (_, reply) => {
  await launch();
  network.answer('/v1/forecast', reply);
  await ageBy(16);
  expect(screen.getByTestId('current-temperature')).toHaveTextContent('20°');
  expect(screen.getByText(CHIP)).toBeOnTheScreen();
  expect(screen.getByText(/answer was unreadable/)).toBeOnTheScreen();
});

test.each([
  [500, 'The weather service is having trouble.'],
  [429, 'The weather service has had too many requests.'],
])('after a %i the chip has its cause, and both stay through a retry', async (status, cause) => {
  await launch();
  network.answer('/v1/forecast', async () => {
    await new Promise((resolve) => setTimeout(resolve, 5000));
    return new Response('{"error":true}', { status });
  });
  await ageBy(16);
  await wait(6000);
  const asked = network.requestsTo('/v1/forecast').length;
  while (network.requestsTo('/v1/forecast').length === asked) await wait(2000);
  await wait();
  expect(screen.getByText(CHIP)).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();

  act(() => onlineManager.setOnline(false));
  expect(screen.queryByText(cause)).toBeNull();
});
