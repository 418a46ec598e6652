import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DAY, HOUR, MINUTE } from '@/core/time';
import { queryClient } from '@/state/network/query-client';
import { setCurrentPlace } from '@/state/places';

import { airReply, emptyReply, forecastReply, PORTO, TOKYO, UTRECHT } from '../../support/weather';
import { launch, press, wait } from '../support/launch';
import { network } from '../support/network';

const TOAST = /Couldn't update the weather/;
const temperature = () => screen.getByTestId('current-temperature');
const forecastCalls = () => network.requestsTo('/v1/forecast');
const outage = () => new Response('<html>Bad gateway</html>', { status: 502 });

/** Only storage outlives the app. */
async function relaunchAfter(pause: number) {
  screen.unmount();
  queryClient.clear();
  jest.setSystemTime(Date.now() + pause);
  network.requests = [];
  await launch();
}

async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await wait();
}

test('shows the header, 24 hours, ten days and the air', async () => {
  network.answer('/v1/air-quality', () => airReply(160));
  await launch();

  expect(temperature()).toHaveTextContent('20°');
  expect(screen.getByText('Partly cloudy · H 20° L 20°')).toBeOnTheScreen();
  expect(screen.getAllByTestId('hour')).toHaveLength(24);
  expect(screen.getAllByTestId('day')).toHaveLength(10);
  expect(within(screen.getByTestId('air-quality')).getByText('Unhealthy')).toBeOnTheScreen();
  expect(screen.getByTestId('aqi-badge')).toHaveStyle({ backgroundColor: '#FF0000' });
});

test('the sky follows the condition and the time of day', async () => {
  network.answer('/v1/forecast', () => forecastReply({ code: 95, isDay: 0 }));
  await launch();
  expect(screen.getByTestId('sky-thunder-night')).toBeOnTheScreen();
});

test("a hole in the current reading shows its hour's value, marked as estimated", async () => {
  const reply = forecastReply();
  reply.current.relative_humidity_2m = null;
  network.answer('/v1/forecast', () => reply);
  await launch();
  expect(screen.getByTestId('reading-humidity')).toHaveTextContent(/60.*estimated/);
  expect(screen.getByTestId('reading-wind')).not.toHaveTextContent(/estimated/);
});

describe('when only the air quality fails', () => {
  const card = () => within(screen.getByTestId('air-quality'));

  test('only its card says so, and its Retry recovers', async () => {
    network.answer('/v1/air-quality', outage);
    await launch();
    expect(temperature()).toHaveTextContent('20°');
    expect(card().getByText('Unavailable')).toBeOnTheScreen();

    network.answer('/v1/air-quality', () => airReply());
    await press('Retry air quality');
    expect(card().getByText('Good')).toBeOnTheScreen();
    expect(card().queryByText(/Couldn't/)).toBeNull();
  });

  test('the cached air stays, without a toast', async () => {
    await launch();
    network.answer('/v1/air-quality', outage);
    await pullToRefresh();
    expect(card().getByText('Good')).toBeOnTheScreen();
    expect(card().getByText(/Couldn't update the air quality/)).toBeOnTheScreen();
    expect(screen.queryByText(TOAST)).toBeNull();
  });
});

describe('the cache', () => {
  test('serves a forecast under 15 minutes old without a request', async () => {
    await launch();
    await relaunchAfter(14 * MINUTE);
    expect(temperature()).toHaveTextContent('20°');
    expect(forecastCalls()).toHaveLength(0);
  });

  test('paints an older forecast while the new one is still on its way', async () => {
    await launch();
    network.answer('/v1/forecast', async () => {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      return forecastReply({ tempC: 25 });
    });
    await relaunchAfter(16 * MINUTE);
    expect(temperature()).toHaveTextContent('20°');
    expect(screen.queryByText(/offline/)).toBeNull();

    await wait(5100);
    expect(temperature()).toHaveTextContent('25°');
  });

  test('is refreshed while the app stays open', async () => {
    await launch();
    await wait(16 * MINUTE);
    await wait();
    expect(forecastCalls()).toHaveLength(2);
  });

  test('moves on with the clock while offline', async () => {
    const afternoon = Date.now() + 5 * HOUR;
    network.answer('/v1/forecast', () =>
      forecastReply({ tempC: (time) => (time < afternoon ? 12 : 21) }),
    );
    await launch();
    act(() => onlineManager.setOnline(false));
    await relaunchAfter(6 * HOUR);

    expect(temperature()).toHaveTextContent('21°');
    expect(screen.getByText('Updated 09:00 · offline')).toBeOnTheScreen();
    expect(screen.getAllByTestId('hour')[1]).toHaveTextContent(/^16:00/);
  });

  test('names the day of an old update, and drops the days since', async () => {
    await launch();
    act(() => onlineManager.setOnline(false));
    await relaunchAfter(2 * DAY);
    expect(screen.getByText('Updated Wed 09:00 · offline')).toBeOnTheScreen();
    expect(screen.getAllByTestId('day')).toHaveLength(8);
  });

  test('dates an update from the same weekday of last week', async () => {
    await launch();
    act(() => onlineManager.setOnline(false));
    await relaunchAfter(7 * DAY - HOUR);
    expect(screen.getByText('Updated 10 June 09:00 · offline')).toBeOnTheScreen();
  });

  test('is not shown after eight days, and the place loads again on reconnecting', async () => {
    await launch();
    act(() => onlineManager.setOnline(false));
    await relaunchAfter(8 * DAY);
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();

    act(() => onlineManager.setOnline(true));
    await wait();
    expect(temperature()).toHaveTextContent('20°');
  });

  test('is replaced when the clock has been set back', async () => {
    await launch();
    await relaunchAfter(-3 * DAY);
    expect(forecastCalls()).toHaveLength(1);
  });
});

describe('when the provider fails', () => {
  test.each([
    ['is down', outage, /having trouble/],
    ['limits us', () => new Response('{"error":true}', { status: 429 }), /too many requests/],
    ['sends junk', () => new Response('{"latitude":nan'), /unreadable/],
    ['sends only nulls', () => emptyReply(), /unreadable/],
    ['hangs', () => new Promise(() => {}), /took too long/],
  ])('because it %s, the error card says so and Retry recovers', async (_, answer, reason) => {
    network.answer('/v1/forecast', answer);
    await launch();
    await wait(10_000);
    expect(screen.getByText(reason)).toBeOnTheScreen();

    network.answer('/v1/forecast', () => forecastReply());
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await wait();
    expect(temperature()).toHaveTextContent('20°');
  });

  test('Retry fetches the air too', async () => {
    network.answer('/v1/forecast', outage);
    network.answer('/v1/air-quality', outage);
    await launch();
    network.answer('/v1/forecast', () => forecastReply());
    network.answer('/v1/air-quality', () => airReply(160));
    await press('Retry');
    expect(screen.getByText('Unhealthy')).toBeOnTheScreen();
  });

  test.each([
    ['only nulls', () => emptyReply()],
    ['no days', () => ({ ...forecastReply({ tempC: 25 }), daily: undefined })],
  ])('by sending %s, the cache stays, with a toast', async (_, answer) => {
    await launch();
    network.answer('/v1/forecast', answer);
    await relaunchAfter(20 * MINUTE);
    expect(screen.getByText(TOAST)).toBeOnTheScreen();
    expect(temperature()).toHaveTextContent('20°');
    expect(screen.getByText('Updated 09:00 · offline')).toBeOnTheScreen();
  });

  test.each([
    ['Hourly', '40 minutes', 40 * MINUTE],
    ['Daily', '15 hours', 14 * HOUR + 40 * MINUTE],
  ])('with its %s limit, the wait of %s is told and kept', async (limit, words, length) => {
    const reason = `${limit} API request limit exceeded.`;
    network.answer('/v1/forecast', () => new Response(JSON.stringify({ reason }), { status: 429 }));
    jest.setSystemTime(Date.now() + 20 * MINUTE);
    await launch();
    expect(screen.getByText(new RegExp(`Try again in ${words}`))).toBeOnTheScreen();

    network.answer('/v1/forecast', () => forecastReply());
    jest.setSystemTime(Date.now() + length - 5 * MINUTE);
    await wait(4 * MINUTE);
    expect(forecastCalls()).toHaveLength(1);
    await wait(MINUTE);
    await wait();
    expect(temperature()).toHaveTextContent('20°');
  });

  test('a second outage has its own toast', async () => {
    await launch();
    for (const answer of [outage, () => forecastReply(), outage]) {
      network.answer('/v1/forecast', answer);
      await wait(5000);
      expect(screen.queryByText(TOAST)).toBeNull();
      jest.setSystemTime(Date.now() + 20 * MINUTE);
      const calls = forecastCalls().length;
      while (forecastCalls().length === calls) await wait(2000);
      await wait();
    }
    expect(screen.getByText(TOAST)).toBeOnTheScreen();
  });

  test('the cached weather stays, with one toast for the whole outage', async () => {
    await launch();
    network.answer('/v1/forecast', outage);
    network.answer('/v1/air-quality', outage);
    await pullToRefresh();
    expect(screen.getAllByText(TOAST)).toHaveLength(1);
    expect(temperature()).toHaveTextContent('20°');

    while (forecastCalls().length < 3) await wait(2000);
    await wait();
    expect(screen.queryByText(TOAST)).toBeNull();
    expect(screen.getByText('Updated 09:00 · offline')).toBeOnTheScreen();
  });

  test('a flapping network costs no extra requests once the weather is in', async () => {
    await launch();
    for (const online of [false, true, false, true, false, true]) {
      act(() => onlineManager.setOnline(online));
      await wait();
    }
    expect(forecastCalls()).toHaveLength(1);
    expect(screen.queryByText(/offline/)).toBeNull();
  });
});

describe('the pager', () => {
  const swipe = async (translationX: number) => {
    act(() =>
      fireGestureHandler(getByGestureTestId('place-swipe'), [{ translationX, velocityX: 0 }]),
    );
    await wait(500);
  };

  test('swipes through the places in a ring, and springs back from a nudge', async () => {
    await launch({ places: [PORTO, TOKYO, UTRECHT] });
    await swipe(-400);
    expect(screen.getByText('Tokyo')).toBeOnTheScreen();
    await swipe(-30);
    expect(screen.getByText('Tokyo')).toBeOnTheScreen();
    await swipe(400);
    await swipe(400);
    expect(screen.getByText('Utrecht')).toBeOnTheScreen();
  });

  test('with 500 places, fetches the visible one first and only its neighbours after', async () => {
    const places = Array.from({ length: 500 }, (_, n) => ({
      ...PORTO,
      name: `P${n}`,
      lat: n / 10,
    }));
    await launch({ places });
    const latitudes = forecastCalls().map((url) => url.searchParams.get('latitude'));
    expect(latitudes[0]).toBe('0');
    expect(latitudes.sort()).toEqual(['0', '0.1', '49.9']);
    expect(screen.getAllByRole('button', { name: /^Show P/ })).toHaveLength(5);
  });
});

test('after a move, the old weather keeps the old name until the new is in', async () => {
  setCurrentPlace({ ...PORTO, name: 'Lisbon', lat: 38.71667, lon: -9.13333 });
  await launch({ places: [], settings: { useCurrentLocation: true } });
  expect(forecastCalls()[0].search).toContain('latitude=38.72&longitude=-9.13&');

  network.answer('/v1/forecast', outage);
  act(() => void setCurrentPlace(TOKYO));
  await wait();
  expect(screen.getByText('Lisbon')).toBeOnTheScreen();

  network.answer('/v1/forecast', () => forecastReply({}, { zone: 'Asia/Tokyo' }));
  await pullToRefresh();
  expect(screen.getByText('Tokyo')).toBeOnTheScreen();
  expect(screen.getAllByTestId('hour')[1]).toHaveTextContent(/^19:00/);
});

test.each([
  ['/v1/air-quality', 'Tokyo'],
  ['/v1/forecast', 'Porto'],
])("after a move with %s down, %s doesn't show the other town's air", async (path, name) => {
  setCurrentPlace(PORTO);
  await launch({ places: [], settings: { useCurrentLocation: true } });
  network.answer(path, outage);
  act(() => void setCurrentPlace(TOKYO));
  await wait();
  await wait();
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.queryByTestId('aqi-badge')).toBeNull();
});

test("a move while the old spot's weather is on its way fetches the new spot's next", async () => {
  network.answer('/v1/forecast', async () => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return forecastReply();
  });
  setCurrentPlace(PORTO);
  await launch({ places: [], settings: { useCurrentLocation: true } });
  act(() => void setCurrentPlace(TOKYO));
  for (let second = 0; second < 3; second++) await wait(1000);
  expect(screen.getByRole('heading', { name: 'Tokyo' })).toBeOnTheScreen();
  expect(forecastCalls()).toHaveLength(2);
});
