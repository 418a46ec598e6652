/* eslint-disable @typescript-eslint/no-require-imports -- a first launch loads the state anew */
import { Platform } from 'react-native';

async function unitsOfNewInstall(zone: string) {
  jest.resetModules();
  jest.doMock('@/core/time', () => ({
    ...jest.requireActual('@/core/time'),
    deviceZone: () => zone,
  }));
  require('@react-native-async-storage/async-storage').__INTERNAL_MOCK_STORAGE__ = {};
  require('expo-localization').getLocales.mockReturnValue([
    {
      languageTag: 'en-US',
      regionCode: 'US',
      temperatureUnit: 'fahrenheit',
      measurementSystem: 'us',
    },
  ]);
  const { useSettings } = require('@/state/settings');
  await jest.advanceTimersByTimeAsync(10);
  const { tempUnit, distanceUnit } = useSettings.getState();
  return `${tempUnit} ${distanceUnit}`;
}

test('American English gives US units in America', async () => {
  expect(await unitsOfNewInstall('America/Denver')).toBe('F mi');
});

test('elsewhere it does so only on iOS, where the region is a setting of its own', async () => {
  expect(await unitsOfNewInstall('Europe/Warsaw')).toBe(Platform.OS === 'ios' ? 'F mi' : 'C km');
});
