import { onlineManager } from '@tanstack/react-query';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { switchAlerts } from '@/state/alerts/switch';

import { launch, press, returnToApp, wait } from '../support/launch';
import { network } from '../support/network';

// The names come from the map's archive, which these tests don't wait for. A browser has to be
// online to read it.
jest.mock('@/state/map/towns', () => ({
  async townName({ lon }) {
    if (!jest.requireActual('@tanstack/react-query').onlineManager.isOnline()) return null;
    return lon < 0 ? 'Porto' : 'Near Tokyo';
  },
}));

function system(
  status: 'granted' | 'denied' | 'undetermined',
  latitude = 41.15,
  longitude = -8.61,
) {
  const answer = { granted: status === 'granted', status };
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude, longitude } });
}

async function onboard() {
  const { app } = await launch({ places: [] });
  await press('Use my location');
  return app;
}

test('the current location is found, followed on foreground, and hidden once revoked', async () => {
  system('granted');
  await onboard();
  expect(screen.getByRole('heading', { name: 'Porto' })).toBeOnTheScreen();

  system('granted', 35.8, 139.69);
  await returnToApp();
  expect(screen.getByRole('heading', { name: 'Near Tokyo' })).toBeOnTheScreen();

  system('denied');
  await returnToApp();
  expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();
  expect(screen.getByText('Open system settings')).toBeOnTheScreen();
});

test('a refusal leads to Search', async () => {
  system('denied');
  expect((await onboard()).getPathname()).toBe('/search');
});

test('a fix that never comes times out', async () => {
  system('granted');
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const app = await onboard();
  await wait(15_000);
  expect(app.getPathname()).toBe('/search');
  expect(screen.getByText(/Couldn't find your location/)).toBeOnTheScreen();
});

async function searchFor(name: string) {
  network.answer('/v1/search', () => ({ results: [{ name, latitude: 10, longitude: 10 }] }));
  fireEvent.changeText(screen.getByLabelText('City name'), name);
  await wait(400);
  await wait();
  await press(name);
}

test('after onboarding, Back does not return to Search', async () => {
  system('denied');
  const app = await onboard();
  await searchFor('Jos');
  expect(app.getPathname()).toBe('/');
  expect(router.canGoBack()).toBe(false);
});

test('a late fix leaves the city that was chosen meanwhile', async () => {
  system('granted');
  const fix = { coords: { latitude: 41.15, longitude: -8.61 } };
  Location.getCurrentPositionAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 8000, fix)),
  );
  await onboard();
  await press('Search a city');
  await searchFor('Jos');
  await wait(8000);
  expect(screen.getByRole('heading', { name: 'Jos' })).toBeOnTheScreen();
  await press('Places', 'tab');
  expect(screen.getByLabelText(/^Porto, current location/)).toBeOnTheScreen();
});

test.each([
  ['"Allow once" has lapsed', () => system('undetermined')],
  ['no fix comes', () => Location.getCurrentPositionAsync.mockRejectedValue(new Error('off'))],
])('when %s, the town is marked as the last known', async (_, lose) => {
  system('granted');
  await onboard();
  lose();
  await returnToApp();
  expect(screen.getByText(/^Last known location/)).toBeOnTheScreen();

  system('granted');
  await press('Use my location');
  expect(screen.queryByText(/^Last known location/)).toBeNull();
});

test("only a tap may open Android's dialog for switching location on", async () => {
  system('granted');
  Location.getCurrentPositionAsync.mockClear();
  await onboard();
  await returnToApp();
  const asked = Location.getCurrentPositionAsync.mock.calls.map(
    ([options]) => options.mayShowUserSettingsDialog,
  );
  expect(asked).toEqual([true, false]);
});

describe('on a journey', () => {
  let watched: { name: string }[];

  beforeEach(async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No push service'));
    network.answer('/alerts/prefs', () => ({}));
    network.answer('/alerts/places', (_, { body }) => {
      watched = JSON.parse(String(body)).places;
      return {};
    });
    system('granted');
    await onboard();
    await act(() => switchAlerts(true));
    await wait();
    expect(watched).toMatchObject([{ name: 'Porto' }]);
    system('granted', 35.8, 139.69);
  });

  afterEach(() => act(() => switchAlerts(false)));

  test('a refresh finds the new town, and its weather and alerts follow', async () => {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await wait();
    await wait();
    expect(screen.getByRole('heading', { name: 'Near Tokyo' })).toBeOnTheScreen();
    expect(network.requestsTo('/v1/forecast').at(-1).searchParams.get('latitude')).toBe('35.8');
    expect(watched).toMatchObject([{ name: 'Near Tokyo', lat: 35.8 }]);
  });

  test('a move while offline gets its name on reconnecting, even without a new fix', async () => {
    act(() => onlineManager.setOnline(false));
    await returnToApp();
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('No signal'));
    act(() => onlineManager.setOnline(true));
    await wait();
    await wait();
    expect(screen.getByRole('heading', { name: 'Near Tokyo' })).toBeOnTheScreen();
    expect(watched).toMatchObject([{ name: 'Near Tokyo' }]);
  });
});
