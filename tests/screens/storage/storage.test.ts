/* eslint-disable @typescript-eslint/no-require-imports -- each launch loads the state anew */
import { DAY } from '@/core/time';
import { METRIC } from '@/core/units';
import { hoursFrom, quartersOf, todayAt } from '@/core/weather/forecast';

import firstWeather from '../../fixtures/storage-1-weather.json';
import firstRelease from '../../fixtures/storage-1.json';
import { PORTO, TOKYO, UTRECHT } from '../../support/weather';

/** Loads the state modules afresh over the given storage, as a launch does. */
async function start(disk: Record<string, string>, { capacity = Infinity, region = {} } = {}) {
  jest.resetModules();
  const { getLocales } = require('expo-localization');
  getLocales.mockReturnValue([{ ...getLocales()[0], ...region }]);
  jest.doMock('@/core/time', () => ({
    ...jest.requireActual('@/core/time'),
    deviceZone: () => 'America/Chicago',
  }));
  const notify = jest.fn();
  jest.doMock('@/state/app/notices', () => ({ notify }));
  const storage = require('@react-native-async-storage/async-storage');
  storage.__INTERNAL_MOCK_STORAGE__ = disk;
  storage.setItem.mockImplementation(async (key, text) => {
    if (JSON.stringify({ ...disk, [key]: text }).length > capacity) throw new Error('Disk full');
    disk[key] = text;
  });
  const state = {
    ...require('@/state/alerts/choices'),
    ...require('@/state/settings/tile-order'),
    ...require('@/state/places'),
    ...require('@/state/network/query-client'),
    ...require('@/state/app/session'),
    ...require('@/state/settings'),
    ...require('@/state/storage/entries'),
    ...require('@/state/weather/cache'),
    ...require('@/state/weather/queries'),
  };
  await settle();
  return { ...state, notify, names: () => state.usePlaceStore.getState().saved.map((p) => p.name) };
}

const settle = () => jest.advanceTimersByTimeAsync(10);
const cached = (ageInDays: number) => ({
  fetchedAt: Date.now() - ageInDays * DAY,
  data: 'x'.repeat(1000),
});
const diskOf = (entries: object) =>
  Object.fromEntries(Object.entries(entries).map(([key, entry]) => [key, JSON.stringify(entry)]));
const US = { regionCode: 'US', temperatureUnit: 'fahrenheit', measurementSystem: 'us' };
const cacheKeys = (disk) => Object.keys(disk).filter((key) => key.startsWith('cache:'));

async function diskWithoutPlaces() {
  const disk = {};
  await start(disk);
  return disk;
}

async function diskWithThreePlaces() {
  const disk = {};
  const app = await start(disk);
  [PORTO, TOKYO, UTRECHT].forEach((place) => app.savePlace(place));
  app.changeSettings({ tempUnit: 'F', theme: 'dark' });
  await settle();
  return disk;
}

test('places and settings come back after a relaunch', async () => {
  const app = await start(await diskWithThreePlaces());
  expect(app.names()).toEqual(['Porto', 'Tokyo', 'Utrecht']);
  expect(app.useSettings.getState()).toMatchObject({ tempUnit: 'F', theme: 'dark' });
});

test('a damaged place or setting costs only itself', async () => {
  const disk = await diskWithThreePlaces();
  const tokyo = Object.keys(disk).find((key) => disk[key].includes('Tokyo'));
  disk[tokyo] = disk[tokyo].slice(0, 40);
  disk.settings = disk.settings.replace('"F"', '"Kelvin"');

  const app = await start(disk);
  expect(app.names()).toEqual(['Porto', 'Utrecht']);
  expect(app.useSettings.getState()).toMatchObject({ tempUnit: 'C', theme: 'dark' });
});

test('full storage gives up the oldest weather, never a place', async () => {
  const disk = await diskWithThreePlaces();
  const roomy = await start(disk);
  for (const age of [1, 3, 2]) await roomy.writeEntry(`cache:${age}`, cached(age));

  const app = await start(disk, { capacity: JSON.stringify(disk).length + 50 });
  app.savePlace({ ...PORTO, name: 'Braga', lat: 41.55 });
  await settle();
  expect(cacheKeys(disk)).toEqual(['cache:1', 'cache:2']);
  expect(app.notify).not.toHaveBeenCalled();
  expect((await start(disk)).names()).toEqual(['Porto', 'Tokyo', 'Utrecht', 'Braga']);
});

test('a change that fits nowhere is announced, and weather that fits nowhere is not', async () => {
  const app = await start(await diskWithoutPlaces(), { capacity: 0 });
  await app.writeEntry('cache:1', cached(0));
  expect(app.notify).not.toHaveBeenCalled();
  app.savePlace(PORTO);
  await settle();
  expect(app.notify).toHaveBeenCalledWith(expect.stringMatching(/Couldn't save/));
  expect(app.names()).toEqual(['Porto']);
});

test('the purge drops weather that is damaged or over seven days old', async () => {
  const disk = { ...(await diskWithThreePlaces()), 'cache:damaged': '{"vers' };
  const app = await start(disk);
  for (const age of [6.9, 7.1]) await app.writeEntry(`cache:${age}`, cached(age));
  await app.purgeExpiredWeather();
  expect(cacheKeys(disk)).toEqual(['cache:6.9']);

  await app.clearWeatherCache();
  expect(cacheKeys(disk)).toEqual([]);
  expect((await start(disk)).names()).toHaveLength(3);
});

test("the first release's storage opens whole", async () => {
  const app = await start(diskOf(firstRelease), { region: US });
  const { saved, current } = app.usePlaceStore.getState();
  const opened = {
    'place:a': saved[0],
    'place:b': current,
    settings: app.useSettings.getState(),
    session: app.useSession.getState(),
    readings: app.useTileOrder.getState(),
    alerts: app.useAlertChoices.getState(),
  };
  for (const [key, { data }] of Object.entries(firstRelease))
    expect(opened[key]).toMatchObject(data);
  expect(opened.settings.timeFormat).toBe('24h');
});

test("the first release's weather opens with its times corrected, and only once", async () => {
  const disk = diskOf(firstWeather);
  const open = async () => {
    const { AIR, FORECAST, queryClient } = await start(disk);
    const opened = [];
    for (const feed of [FORECAST, AIR]) {
      await feed.restore('k');
      const { data, origin } = queryClient.getQueryData([...feed.queryKey, 'k']);
      feed.save({ id: 'k', ...origin }, data);
      opened.push(data);
    }
    await settle();
    return opened;
  };
  const [forecast, air] = await open();
  const at = (time: string) => Date.parse(`2026-06-10T${time}Z`);

  expect(hoursFrom(forecast, at('09:00'), 3)).toMatchObject([
    { time: at('09:00'), tempC: 31, code: 2, precipMm: 0 },
    { time: at('10:00'), tempC: 30, code: 63, precipMm: 5, precipProbPct: 84 },
    { time: at('11:00'), tempC: 29, code: 2, precipMm: 0 },
  ]);
  expect(quartersOf(forecast)[1]).toEqual({ time: at('10:00'), mmPerHour: 5.2 });
  expect(todayAt(forecast, at('09:00'))).toMatchObject({ minC: 27, maxC: 33, precipSumMm: 5 });
  expect(forecast.current).toEqual(firstWeather['cache:forecast:k'].data.data.current);
  expect(air.hourly).toMatchObject({ time: [at('09:00'), at('10:00')], usAqi: [110, 120] });
  expect(await open()).toEqual([forecast, air]);
});

describe('units', () => {
  test("a new install takes its region's, and keeps them abroad", async () => {
    const disk = {};
    const american = { tempUnit: 'F', windUnit: 'mph', pressureUnit: 'inHg', distanceUnit: 'mi' };
    expect((await start(disk, { region: US })).useSettings.getState()).toMatchObject(american);
    expect((await start(disk)).useSettings.getState()).toMatchObject(american);
  });

  test.each(['session', 'place:a'])(
    'an install with only its %s stored, that never opened Settings, stays metric',
    async (key) => {
      const app = await start(diskOf({ [key]: firstRelease[key] }), { region: US });
      expect(app.useSettings.getState()).toMatchObject(METRIC);
    },
  );
});
