import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { act, screen } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import '@/state/alerts/background';
import { useAlertChoices } from '@/state/alerts/choices';
import { useOutbox } from '@/state/alerts/outbox';
import { usePermission } from '@/state/alerts/switch';
import { removePlace, savePlace, setCurrentPlace } from '@/state/places';

import { PORTO, TOKYO, UTRECHT } from '../../support/weather';
import { launch, press, returnToApp, wait } from '../support/launch';
import { CHANGES, local } from '../support/local-gateway';

jest.mock('@/state/alerts/http-gateway', () => jest.requireActual('../support/local-gateway'));

const REFUSED = /notifications are not allowed/;

const [[, backgroundTask]] = defineTask.mock.calls;
const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;

const sentNames = () => local.last('updatePlaces').map(({ name }) => name);
const shownTitles = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);
const master = () => screen.getByRole('switch', { name: /^Weather alerts/ });

const subjectOf = ({ id, name }) => ({ placeId: id, placeName: name, category: 'snow' });
const notificationOf = (data) => ({ request: { content: { data } } });
const alertFor = (place) => ({
  ...subjectOf(place),
  id: `snow-${place.name}`,
  title: `Snow · ${place.name}`,
  body: 'Up to 2 cm an hour, from now.',
});

function permit(granted: boolean, status = granted ? 'granted' : 'denied') {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted, status });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, status });
}

/** A fix takes the phone two seconds. */
function standAt({ lat: latitude, lon: longitude }) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  Location.getCurrentPositionAsync.mockImplementation(
    () => new Promise((found) => setTimeout(found, 2000, { coords: { latitude, longitude } })),
  );
}

async function switchOn(options = {}) {
  const { saved } = await launch({ places: [PORTO, TOKYO], url: '/alerts', ...options });
  await press(/^Weather alerts/, 'switch');
  return saved;
}

async function tap(data: object) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => listener({ notification: notificationOf(data) }));
  await wait(500);
}

beforeEach(() => {
  Object.assign(local, { failing: [], calls: [], pending: [] });
  for (const store of [useAlertChoices, useOutbox, usePermission])
    store.setState(store.getInitialState(), true);
  permit(true);
  for (const call of [
    Notifications.scheduleNotificationAsync,
    registerTaskAsync,
    unregisterTaskAsync,
  ])
    call.mockClear();
  Notifications.setNotificationChannelAsync.mockResolvedValue({ importance: 6 });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });
});

// A fix that is left under way would keep the next test's alerts waiting.
afterEach(() => wait(2000));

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

describe('notifications that are revoked', () => {
  test('switch alerts off with a word on any screen, and the reason goes when they return', async () => {
    await switchOn();
    permit(false);
    await returnToApp();
    expect(master()).not.toBeChecked();
    expect(screen.getAllByText(REFUSED)).toHaveLength(2);
    expect(screen.getByText('Open system settings')).toBeOnTheScreen();
    expect(local.last('setPrefs').enabled).toBe(false);
    expect(await AsyncStorage.getItem('alerts-permission')).toContain('true');

    await wait(10_000);
    await returnToApp();
    expect(screen.getAllByText(REFUSED)).toHaveLength(1);
    permit(true);
    await returnToApp();
    expect(screen.queryByText(REFUSED)).toBeNull();
  });

  test('leave an alert unconfirmed in the background', async () => {
    const [porto] = await switchOn();
    permit(false);
    local.pending = [alertFor(porto)];
    await act(backgroundTask);
    expect(local.pending).toHaveLength(1);
  });

  if (Platform.OS === 'android') {
    test.each([
      ['all of them, with the permission still held', () => permit(true, 'denied')],
      [
        'only their channel',
        () => Notifications.setNotificationChannelAsync.mockResolvedValue({ importance: 2 }),
      ],
    ])('are noticed when Android blocks %s', async (_what, block) => {
      await switchOn();
      block();
      await returnToApp();
      expect(master()).not.toBeChecked();
    });
  }
});

test('quiet hours keep their times while off, and show them on the chosen clock', async () => {
  await switchOn({ settings: { timeFormat: '12h' } });
  await press(/^Quiet hours/, 'switch');
  await press('Start earlier');
  await press(/^Quiet hours/, 'switch');
  expect(local.last('setPrefs')).toMatchObject({ quietStart: null, quietEnd: null });
  await press(/^Quiet hours/, 'switch');
  expect(screen.getByText('9:30 PM')).toBeOnTheScreen();
  expect(local.last('setPrefs')).toMatchObject({
    quietStart: '21:30',
    quietEnd: '07:00',
    units: { timeFormat: '12h' },
  });
});

test('places of one name are told apart, on the screen and for notifications', async () => {
  const portland = { ...PORTO, name: 'Portland', country: 'United States' };
  await switchOn({
    places: [
      { ...portland, admin1: 'Oregon', lat: 45.52, lon: -122.68 },
      { ...portland, admin1: 'Maine', lat: 43.66, lon: -70.26 },
    ],
  });
  await press('Portland, Oregon', 'switch');
  expect(sentNames()).toEqual(['Portland, Maine']);
});

test('calls wait in storage while the backend is away, and the newest wins', async () => {
  local.failing = CHANGES;
  await switchOn();
  await press(/^Quiet hours/, 'switch');
  await press('Start earlier');
  expect(screen.getByText("The server hasn't answered")).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('alerts-outbox')).toContain('21:30');

  local.failing = [];
  await returnToApp();
  const starts = local.calls
    .filter(([name]) => name === 'setPrefs')
    .map(([, prefs]) => prefs.quietStart);
  expect(new Set(starts)).toEqual(new Set(['21:30']));
  expect(screen.queryByText("The server hasn't answered")).toBeNull();
});

test('switching off while the backend is away is sent when it is back, in the background too', async () => {
  await switchOn();
  unregisterTaskAsync.mockClear();
  local.failing = CHANGES;
  await press(/^Weather alerts/, 'switch');
  await wait(60_000);
  expect(unregisterTaskAsync).not.toHaveBeenCalled();

  local.failing = [];
  await wait(30_000);
  expect([local.last('setPrefs').enabled, local.last('register')]).toEqual([false, null]);
  expect(unregisterTaskAsync).toHaveBeenCalled();
});

test("a token that comes after alerts were switched off isn't sent", async () => {
  Notifications.getDevicePushTokenAsync.mockImplementation(
    () => new Promise((found) => setTimeout(found, 5000, { type: Platform.OS, data: 'late' })),
  );
  await switchOn();
  await press(/^Weather alerts/, 'switch');
  await wait(10_000);
  expect(local.last('register')).toBeNull();
});

describe("a change that can't be sent", () => {
  test.each([
    ['muting a place', () => press('Porto', 'switch'), ['Snow · Tokyo']],
    ['deleting a place', ({ id }) => act(() => removePlace(id)), ['Snow · Tokyo']],
    ['muting a category', () => press(/^Snow/, 'switch'), []],
    ['switching off', () => press(/^Weather alerts/, 'switch'), []],
    [
      'starting quiet hours',
      () => {
        jest.setSystemTime(new Date(2026, 5, 10, 23));
        return press(/^Quiet hours/, 'switch');
      },
      [],
    ],
  ])('holds back collected and pushed alerts all the same: %s', async (_what, change, titles) => {
    const [porto, tokyo] = await switchOn();
    const pushed = notificationOf(subjectOf(porto));
    expect(await handleNotification(pushed)).toMatchObject({ shouldShowBanner: true });
    local.failing = CHANGES;
    await change(porto);
    local.pending = [alertFor(porto), alertFor(tokyo)];
    await wait(30_000);
    expect(shownTitles()).toEqual(titles);
    expect(await handleNotification(pushed)).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
    });
  });
});

test.each([
  [PORTO, ['Snow · Porto']],
  [TOKYO, []],
])("Porto's waiting alert is shown only if the app opens there (%#)", async (town, titles) => {
  standAt(setCurrentPlace(PORTO));
  await switchOn({ places: [UTRECHT], settings: { useCurrentLocation: true } });
  await wait(10_000);
  local.pending = [alertFor(local.last('updatePlaces')[0])];
  standAt(town);
  await returnToApp();
  await wait(10_000);
  expect(shownTitles()).toEqual(titles);
});

test('the current location is sent rounded, and anew only after a move of over 5 km', async () => {
  const moveTo = async (lat: number) => {
    act(() => void setCurrentPlace({ ...UTRECHT, lat }));
    await wait();
    return local.last('updatePlaces')[0].lat;
  };
  standAt(UTRECHT);
  await switchOn({ settings: { useCurrentLocation: true } });
  expect([await moveTo(52.0012), await moveTo(52.04), await moveTo(52.0512)]).toEqual([
    52, 52, 52.05,
  ]);
});

test('the background task shows a pending alert once', async () => {
  const [porto] = await switchOn();
  local.pending = [alertFor(porto)];
  await act(() => Promise.all([backgroundTask(), backgroundTask()]));
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'snow-Porto', content: { title: 'Snow · Porto', data: subjectOf(porto) } }],
  ]);
  expect(local.pending).toEqual([]);
});

describe('a tap on a notification', () => {
  const heading = (name: string) => screen.getByRole('heading', { name });

  test('that launches the app opens Home on its place', async () => {
    const notification = notificationOf({ placeId: savePlace(TOKYO).id });
    Notifications.getLastNotificationResponse.mockReturnValue({ notification });
    await launch({ places: [PORTO] });
    expect(heading('Tokyo')).toBeOnTheScreen();
  });

  test('for a place that is not known says so', async () => {
    await launch({ places: [PORTO, TOKYO] });
    await tap(subjectOf({ id: 'gone', name: 'Utrecht' }));
    expect(screen.getByText('Utrecht is no longer among your places.')).toBeOnTheScreen();
  });
});
