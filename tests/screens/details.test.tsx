import { render, screen } from 'expo-router/testing-library';
import { useEffect } from 'react';

import { AdSlot } from '@/ui/ads/AdSlot';

import { forecastReply } from '../support/weather';

import { launch, press } from './support/launch';
import { network } from './support/network';

test('a day shows its figures and its hours', async () => {
  await launch();
  await press(/^Tomorrow 11 June/);
  for (const figure of ['Thursday 11 June', '21°', '13°', '0 mm', '40 km/h', 'Sunset']) {
    expect(screen.getByText(figure)).toBeOnTheScreen();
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
