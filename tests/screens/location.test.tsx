import * as Location from 'expo-location';
import { screen } from 'expo-router/testing-library';

import { launch, press, returnToApp, wait } from './support/launch';

jest.mock('@/state/assets', () => ({
  readAsset: async () => 'Tokyo\t35.69\t139.69\nPorto\t41.15\t-8.61',
}));

function system(status: 'granted' | 'denied', latitude = 41.15, longitude = -8.61) {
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
  expect(screen.getByText('No places yet')).toBeOnTheScreen();
  await press('Settings', 'tab');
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
