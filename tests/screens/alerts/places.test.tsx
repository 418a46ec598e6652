import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { act, screen } from 'expo-router/testing-library';

import { useAlertChoices } from '@/state/alerts/choices';
import '@/state/alerts/notifier';
import { useSession } from '@/state/app/session';
import { removePlace, savePlace, setCurrentPlace } from '@/state/places';

import { PORTO, TOKYO, UTRECHT } from '../../support/weather';
import { launch, press, wait } from '../support/launch';
import { local } from '../support/local-gateway';

jest.mock('@/state/alerts/http-gateway', () => jest.requireActual('../support/local-gateway'));

const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;

const springfield = { ...PORTO, name: 'Springfield', country: 'United States' };
const ILLINOIS = { ...springfield, admin1: 'Illinois', lat: 39.8, lon: -89.64 };
const MISSOURI = { ...springfield, admin1: 'Missouri', lat: 37.22, lon: -93.3 };

/** A push for the place that the backend now has first. */
function pushForFirst() {
  const [{ id, name }] = local.last('updatePlaces');
  return { request: { content: { data: { placeId: id, placeName: name, category: 'snow' } } } };
}

const isShown = async (push) => (await handleNotification(push)).shouldShowBanner;

async function tap(notification) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => listener({ notification }));
  await wait(500);
}

async function change(action: () => unknown) {
  let result;
  act(() => void (result = action()));
  await wait();
  return result;
}

async function switchOn(places, here?) {
  if (here) {
    setCurrentPlace(here);
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: here.lat, longitude: here.lon },
    });
  }
  const settings = { useCurrentLocation: Boolean(here) };
  const { saved } = await launch({ places, url: '/alerts', settings });
  await press(/^Weather alerts/, 'switch');
  return saved;
}

beforeEach(() => {
  Object.assign(local, { failing: [], calls: [], pending: [], uncheckedSince: null });
  useAlertChoices.setState(useAlertChoices.getInitialState(), true);
  for (const ask of [Notifications.requestPermissionsAsync, Notifications.getPermissionsAsync])
    ask.mockResolvedValue({ granted: true, status: 'granted' });
  Notifications.setNotificationChannelAsync.mockResolvedValue({ importance: 6 });
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No token'));
});

test("a deleted Springfield's alert is not the other's, and finds its own when saved again", async () => {
  const [illinois] = await switchOn([ILLINOIS]);
  const push = pushForFirst();
  await change(() => removePlace(illinois.id));
  await change(() => savePlace(MISSOURI));
  expect(await isShown(push)).toBe(false);
  await tap(push);
  expect(screen.getByText('Springfield is no longer among your places.')).toBeOnTheScreen();

  const again = await change(() => savePlace(ILLINOIS));
  await change(() => savePlace(TOKYO));
  await tap(push);
  expect([await isShown(push), useSession.getState().selectedId]).toEqual([true, again.id]);
});

test("the current location's alert stays with its town, whatever the next one is called", async () => {
  await switchOn([TOKYO], UTRECHT);
  await change(() => setCurrentPlace(ILLINOIS));
  const push = pushForFirst();
  await change(() => setCurrentPlace(MISSOURI));
  expect([await isShown(push), await isShown(pushForFirst())]).toEqual([false, true]);

  const illinois = await change(() => savePlace(ILLINOIS));
  await change(() => savePlace(PORTO));
  await tap(push);
  expect(useSession.getState().selectedId).toBe(illinois.id);
});

test("the backend learns the current location's name when that comes late", async () => {
  await switchOn([TOKYO], UTRECHT);
  await change(() => setCurrentPlace({ ...PORTO, name: 'Current location' }));
  const push = pushForFirst();
  await change(() => setCurrentPlace(PORTO));
  expect([local.last('updatePlaces')[0].name, await isShown(push)]).toEqual(['Porto', true]);
});

test('a muted town that the user stands in says which switch still warns of it', async () => {
  const still = /You are here, so “Current location” still warns of it/;
  await switchOn([UTRECHT, TOKYO], UTRECHT);
  await press(/^Tokyo/, 'switch');
  expect(screen.queryByText(still)).toBeNull();
  await press(/^Utrecht/, 'switch');
  expect(screen.getByText(still)).toBeOnTheScreen();
  await press(/^Current location/, 'switch');
  expect(screen.queryByText(still)).toBeNull();
});

test('quiet hours that would end as they start are refused, with the reason', async () => {
  const reason = "Quiet hours can't start and end at the same time.";
  await switchOn([PORTO]);
  await change(() => useAlertChoices.setState({ quietStart: '22:00', quietEnd: '22:30' }));
  await press('End earlier');
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(local.last('setPrefs')).toMatchObject({ quietStart: '22:00', quietEnd: '22:30' });
  await press('End later');
  expect(screen.queryByText(reason)).toBeNull();
});

test('the screen says since when nothing was checked, until something is', async () => {
  await switchOn([PORTO]);
  jest.setSystemTime(new Date(2026, 5, 10, 15));
  local.uncheckedSince = new Date(2026, 5, 10, 9, 30).getTime();
  await wait(60_000);
  expect(screen.getByText('Nothing checked since 09:30')).toBeOnTheScreen();
  local.uncheckedSince = null;
  await wait(30_000);
  expect(screen.queryByText(/Nothing checked/)).toBeNull();
});
