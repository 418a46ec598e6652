import { onlineManager } from '@tanstack/react-query';
import { act, render, screen } from 'expo-router/testing-library';
import { useEffect } from 'react';

import { DAY, HOUR, MINUTE } from '@/core/time';
import { AdSlot } from '@/ui/ads/AdSlot';

import { radarReplies } from '../../support/radar-replies';
import { forecastReply } from '../../support/weather';
import { launch, press, wait } from '../support/launch';
import { network } from '../support/network';

test('a day shows its figures and its hours', async () => {
  network.answer('/v1/forecast', () =>
    forecastReply({ tempC: (time) => (time % DAY === 4 * HOUR ? 13 : 21), precipMm: 0.5 }),
  );
  await launch();
  await press(/^Tomorrow 11 June/);
  expect(screen.getByText('Thursday 11 June')).toBeOnTheScreen();
  for (const figure of ['High21°', 'Low13°', 'Precipitation12 mm', 'wind36 km/h', 'Sunset19:00']) {
    expect(screen.root).toHaveTextContent(new RegExp(figure));
  }
  expect(screen.getAllByTestId('hour-row')).toHaveLength(24);
});

test.each([
  [86_400, 'Sun stays up'],
  [0, 'Sun stays down'],
])('%i seconds of sun is "%s"', async (seconds, words) => {
  const reply = forecastReply();
  reply.daily.sunrise = reply.daily.time;
  reply.daily.sunset = reply.daily.time.map((start) => start + seconds);
  network.answer('/v1/forecast', () => reply);
  await launch({ url: ([id]) => `/day/${id}/2026-06-19` });
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test("today's detail stays whole at midnight", async () => {
  jest.setSystemTime(Date.parse('2026-06-10T23:59Z'));
  await launch({ url: ([id]) => `/day/${id}/2026-06-10` });
  await wait(2 * MINUTE);
  expect(screen.getAllByTestId('hour-row')).toHaveLength(24);
});

test('the 48 hours stand under their days, and say when they are from the cache', async () => {
  await launch({ url: ([id]) => `/hourly/${id}` });
  for (const name of ['Today 10 June', 'Tomorrow 11 June', 'Friday 12 June']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
  expect(screen.getAllByTestId('hour-row')).toHaveLength(48);
  expect(screen.queryByText(/offline/)).toBeNull();

  act(() => onlineManager.setOnline(false));
  expect(screen.getByText('Updated 09:00 · offline')).toBeOnTheScreen();
});

test("the strip, the day and both details give the radar's chance, leaning to the forecast's", async () => {
  network.answer(
    '/radar/frames',
    () => radarReplies({ rate: (minutes) => (minutes > 0 ? 3 : 0) }).list,
  );
  await launch();
  const chances = (id: string) =>
    screen
      .getAllByTestId(id)
      .map(
        (row) => /(\d+) percent/.exec(row.props['aria-label'] ?? row.props.accessibilityLabel)[1],
      );
  expect(chances('hour').slice(0, 3)).toEqual(['72', '41', '10']);
  expect(chances('day').slice(0, 2)).toEqual(['72', '10']);

  await press(/^10:00/);
  expect(chances('hour-row').slice(0, 3)).toEqual(['72', '41', '10']);
  await press('Back');
  await press(/^Today 10 June/);
  expect(chances('hour-row').slice(8, 12)).toEqual(['10', '72', '41', '10']);
});

test('the 12-hour clock reaches the strip, its speech and the details', async () => {
  await launch();
  await press('Settings', 'tab');
  await press('12-hour', 'radio');
  await press('Home', 'tab');
  expect(screen.getByRole('button', { name: /^1\sPM, Partly cloudy/ })).toHaveTextContent(/^1 PM/);

  await press(/^Tomorrow 11 June/);
  expect(screen.getByText('7:00 PM')).toBeOnTheScreen();
  expect(screen.getAllByTestId('hour-row')[0]).toHaveTextContent(/^12 AM/);
});

test('clearing the cache fetches the weather again, and keeps the units', async () => {
  await launch();
  await press('Settings', 'tab');
  await press('°F', 'radio');
  await press(/^Clear cache/);
  await press('Home', 'tab');
  expect(network.requestsTo('/v1/forecast')).toHaveLength(2);
  expect(screen.getByTestId('current-temperature')).toHaveTextContent('68°');
});

test('the ad slot shows its placeholder, and collapses when a banner fails', () => {
  function Failing({ onFailure }) {
    useEffect(() => onFailure(), [onFailure]);
    return null;
  }
  render(<AdSlot />);
  expect(screen.getByText('Advertisement')).toBeOnTheScreen();
  screen.rerender(<AdSlot banner={Failing} />);
  expect(screen.queryByTestId('ad-slot')).toBeNull();
});
