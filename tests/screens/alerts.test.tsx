import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { act, screen } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { useAlertChoices } from '@/state/alerts/choices';
import { useOutbox } from '@/state/alerts/outbox';
import { savePlace, setCurrentPlace } from '@/state/places';

import { PORTO, TOKYO, UTRECHT } from '../support/weather';

import { launch, press, returnToApp, wait } from './support/launch';
import { local } from './support/local-gateway';

jest.mock('@/state/alerts/http-gateway', () => jest.requireActual('./support/local-gateway'));

const ALERT = {
  id: 'a1',
  placeId: 'p',
  title: 'Snow · Porto',
  body: 'Up to 2 cm an hour, from now.',
};
const sentNames = () => local.last('updatePlaces').map(({ name }) => name);

function permit(granted: boolean) {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
}

async function switchOn(options = {}) {
  await launch({ places: [PORTO, TOKYO], url: '/alerts', ...options });
  await press(/^Weather alerts/, 'switch');
}

beforeEach(() => {
  Object.assign(local, { reachable: true, calls: [], pending: [] });
  for (const store of [useAlertChoices, useOutbox]) store.setState(store.getInitialState());
  permit(true);
  Notifications.scheduleNotificationAsync.mockClear();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });
});

test('nothing is sent until alerts are on; then the token, choices and places are', async () => {
  await launch({ places: [PORTO, TOKYO], url: '/alerts', settings: { tempUnit: 'F' } });
  await press('Tokyo', 'switch');
  expect(local.calls).toEqual([]);

  await press(/^Weather alerts/, 'switch');
  expect(local.last('register')).toEqual({
    channel: Platform.select({ ios: 'apns', android: 'fcm' }),
    value: 'abc',
  });
  expect(local.last('setPrefs')).toMatchObject({ enabled: true, units: { tempUnit: 'F' } });
  expect(sentNames()).toEqual(['Porto']);

  await press(/^Weather alerts/, 'switch');
  expect(local.last('setPrefs').enabled).toBe(false);
});

test('a permission that is revoked later switches alerts off, with the reason', async () => {
  await switchOn();
  permit(false);
  await returnToApp();
  expect(screen.getByRole('switch', { name: /^Weather alerts/ })).not.toBeChecked();
  expect(screen.getByText('Open system settings')).toBeOnTheScreen();
  expect(local.last('setPrefs').enabled).toBe(false);
});

test('calls wait in storage while the backend is away, and the newest wins', async () => {
  local.reachable = false;
  await switchOn();
  await press(/^Quiet hours/, 'switch');
  await press('Start earlier');
  expect(screen.getByText("The server hasn't answered")).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('alerts-outbox')).toContain('21:30');

  local.reachable = true;
  await returnToApp();
  const starts = local.calls
    .filter(([name]) => name === 'setPrefs')
    .map(([, prefs]) => prefs.quietStart);
  expect(new Set(starts)).toEqual(new Set(['21:30']));
  expect(screen.queryByText("The server hasn't answered")).toBeNull();
});

test('the current location is sent rounded, and anew only after a move of over 5 km', async () => {
  const moveTo = async (lat: number) => {
    act(() => void setCurrentPlace({ ...UTRECHT, lat }));
    await wait();
    return local.last('updatePlaces')[0].lat;
  };
  await switchOn({ settings: { useCurrentLocation: true } });
  expect([await moveTo(52.0012), await moveTo(52.04), await moveTo(52.0512)]).toEqual([
    52, 52, 52.05,
  ]);
});

test('the background task shows a pending alert once', async () => {
  await switchOn();
  local.pending = [ALERT];
  const [[, task]] = defineTask.mock.calls;
  await act(() => Promise.all([task(), task()]));
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'a1', content: { title: ALERT.title, data: { placeId: 'p' } } }],
  ]);
  expect(local.pending).toEqual([]);
});

test('a tap that launches the app opens Home on its place', async () => {
  const data = { placeId: savePlace(TOKYO).id };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  await launch({ places: [PORTO] });
  expect(screen.getByRole('heading', { name: 'Tokyo' })).toBeOnTheScreen();
});
