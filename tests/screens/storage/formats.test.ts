/* eslint-disable @typescript-eslint/no-require-imports -- each launch loads the state anew */
import firstRelease from '../../fixtures/storage-1.json';

const settle = () => jest.advanceTimersByTimeAsync(10);
const entry = (version: number, data: object) => JSON.stringify({ version, data });
const porto = firstRelease['place:a'].data;

async function start(disk: Record<string, string>, { unreadable = '' } = {}) {
  jest.resetModules();
  const notify = jest.fn();
  jest.doMock('@/state/app/notices', () => ({ notify }));
  const storage = require('@react-native-async-storage/async-storage');
  storage.__INTERNAL_MOCK_STORAGE__ = disk;
  storage.getItem.mockImplementation(async (key) => {
    if (key === unreadable) throw new Error('Database is locked');
    return disk[key] ?? null;
  });
  const state = {
    ...require('@/state/places'),
    ...require('@/state/settings'),
    ...require('@/state/storage/entries'),
  };
  await settle();
  unreadable = '';
  return { ...state, notify };
}

test("a newer build's places and settings show, and outlast changes and a purge", async () => {
  const newer = {
    'place:a': entry(99, { ...porto, nickname: 'Home' }),
    'place:b': entry(99, { spot: [41.55, -8.42] }),
    settings: entry(99, { tempUnit: 'F', language: 'pt' }),
  };
  const disk = { ...newer };
  const app = await start(disk);
  expect(app.usePlaceStore.getState().saved).toEqual([porto]);
  expect(app.useSettings.getState().tempUnit).toBe('F');

  app.changeSettings({ theme: 'dark' });
  app.putPlaces({ ...porto, alertsEnabled: true });
  await app.dropCached(() => true);
  expect(disk).toEqual(newer);
  expect(app.notify).toHaveBeenCalledWith(expect.stringContaining('Update the app'));
});

test("a newer build's weather is not shown, and gives way to a fresh one", async () => {
  const { z } = require('zod');
  const app = await start({ 'cache:x': entry(99, { fetchedAt: 1 }) });
  expect(await app.readEntry('cache:x', z.any())).toBeNull();
  await app.writeEntry('cache:x', { fetchedAt: 2 });
  expect(await app.readEntry('cache:x', z.any())).toEqual({ fetchedAt: 2 });
});

test('settings that the device failed to read are not replaced by defaults', async () => {
  const disk = { settings: entry(1, { tempUnit: 'F' }) };
  const app = await start(disk, { unreadable: 'settings' });
  app.changeSettings({ theme: 'dark' });
  await settle();
  expect(app.notify).toHaveBeenCalledWith(expect.stringContaining('Open the app again'));
  expect((await start(disk)).useSettings.getState().tempUnit).toBe('F');
});

test('places of every format so far open', async () => {
  const { FORMAT_VERSION } = require('@/state/storage/migrations');
  for (let version = 1; version <= FORMAT_VERSION; version++) {
    const app = await start({ 'place:a': entry(version, porto) });
    expect(app.usePlaceStore.getState().saved).toEqual([porto]);
  }
});

test('an entry is migrated before it is checked, and only from the formats that need it', async () => {
  const { z } = require('zod');
  jest.doMock('@/state/storage/weather-upgrade', () => ({
    ...jest.requireActual('@/state/storage/weather-upgrade'),
    airToFormat2: ({ index }) => ({ usAqi: index }),
  }));
  const app = await start({
    'cache:air:a': entry(1, { index: 40 }),
    'cache:air:b': entry(2, { usAqi: 50 }),
  });
  jest.dontMock('@/state/storage/weather-upgrade');
  const schema = z.object({ usAqi: z.number() });
  expect(await app.readEntry('cache:air:a', schema)).toEqual({ usAqi: 40 });
  expect(await app.readEntry('cache:air:b', schema)).toEqual({ usAqi: 50 });
});
