/* eslint-disable @typescript-eslint/no-require-imports -- each launch loads the state anew */

// Written by the code of commits 1c26844 and 1c82254, with the backend out of reach.
import first from '../../fixtures/device-1.json';
import second from '../../fixtures/device-2.json';
import { network } from '../support/network';

const CALLS = ['prefs', 'places', 'registration'];

const settle = () => jest.advanceTimersByTimeAsync(10);
const diskOf = (entries: object) =>
  Object.fromEntries(Object.entries(entries).map(([key, entry]) => [key, JSON.stringify(entry)]));

async function start(disk: Record<string, string>, keychain = new Map()) {
  jest.resetModules();
  require('@react-native-async-storage/async-storage').__INTERNAL_MOCK_STORAGE__ = disk;
  const secureStore = require('expo-secure-store');
  for (const [key, value] of keychain) secureStore.secrets.set(key, value);
  const state = {
    ...require('@/state/alerts/choices'),
    ...require('@/state/alerts/install-id'),
    ...require('@/state/alerts/outbox'),
    ...require('@/state/places'),
    ...require('@/state/app/session'),
    ...require('@/state/settings'),
    ...require('@/state/settings/tile-order'),
  };
  await settle();
  return { ...state, ...secureStore };
}

describe.each([
  [1, first],
  [2, second],
])('a device of format %i', (_, device) => {
  const { installId, ...choices } = device.alerts.data;

  test('opens with its places, settings, tiles and alert choices', async () => {
    const app = await start(diskOf(device));
    const { saved, current } = app.usePlaceStore.getState();
    expect(saved.map(({ name }) => name)).toEqual(['Singapore', 'Porto', 'Tromsø']);
    for (const place of [current, ...saved])
      expect(place).toEqual(device[`place:${place.id}`].data);
    expect(app.useSession.getState()).toMatchObject(device.session.data);
    expect(app.useSettings.getState()).toMatchObject(device.settings.data);
    expect(app.useTileOrder.getState()).toMatchObject(device.readings.data);
    expect(app.useAlertChoices.getState()).toMatchObject(choices);
  });

  test('sends its queued calls as the same install', async () => {
    const sent = {};
    for (const call of CALLS) {
      network.answer(`/alerts/${call}`, (_, { headers, body }) => {
        expect(headers).toMatchObject({ authorization: `Bearer ${installId}` });
        sent[call] = JSON.parse(String(body));
        return {};
      });
    }
    await (await start(diskOf(device))).flushOutbox();
    expect(sent).toMatchObject(device['alerts-outbox'].data);
  });

  test('has its install id moved to the secrets, once', async () => {
    const disk = diskOf(device);
    const app = await start(disk);
    await app.secureInstallId();
    await settle();
    expect(JSON.stringify(disk)).not.toContain(installId);

    const later = await start(disk, app.secrets);
    expect(await later.readInstallId()).toBe(installId);
    expect(later.setItemAsync).not.toHaveBeenCalled();
    expect(later.useAlertChoices.getState()).toMatchObject(choices);
  });

  test('keeps its install id while the secrets refuse it', async () => {
    const disk = diskOf(device);
    const app = await start(disk);
    app.setItemAsync.mockRejectedValue(new Error('Keystore failure'));
    expect(await app.readInstallId()).toBe(installId);
    app.useAlertChoices.setState({ quietStart: '23:00' });
    await settle();
    expect(await (await start(disk)).readInstallId()).toBe(installId);
  });
});

test('callers at the same moment share one new install id', async () => {
  const app = await start({});
  const ids = await Promise.all([app.readInstallId(), app.readInstallId()]);
  expect(ids).toEqual([...app.secrets.values(), ...app.secrets.values()]);
});

test("a keychain that can't be read is not taken for an empty one", async () => {
  const app = await start({}, new Map([['install-id', 'known']]));
  app.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(app.readInstallId()).rejects.toThrow();
  expect(await app.readInstallId()).toBe('known');
});
