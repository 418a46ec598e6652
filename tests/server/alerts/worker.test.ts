import { readFileSync, rmSync } from 'node:fs';

import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '@/core/time';
import { openChannels } from '@/server/alerts/channels';
import { openEmbedded } from '@/server/alerts/database/embedded';
import { pushPending } from '@/server/alerts/deliver';
import { evaluate } from '@/server/alerts/evaluate';
import { createForecaster } from '@/server/alerts/forecasts';
import { addAlertRoutes } from '@/server/alerts/routes';
import { AlertStore } from '@/server/alerts/store';
import { createBackend } from '@/server/app';
import { readSettings } from '@/server/settings';

import { CALM, installAt, PREFS, watched } from '../../support/alerts';
import { scratchFolder } from '../../support/process';
import { startPushServices } from '../../support/push-services';
import { startStandIn } from '../../support/stand-in';

const NOON = Date.parse('2026-01-10T12:00Z');
const PORTO = watched('Porto', 41.15, -8.61);
const TOKYO = watched('Tokyo', 35.69, 139.69);

const folder = scratchFolder();
const [provider, push, connection] = await Promise.all([
  startStandIn(),
  startPushServices(folder),
  openEmbedded(folder),
]);
const store = new AlertStore(connection.db);
let now = NOON;
let backend;

/** The real routes, store and jobs, with the test in the scheduler's place. */
async function start(env = {}) {
  await backend?.app.close();
  const alerts = async (app, context) => {
    addAlertRoutes(
      app,
      async () => ({ store, catchUp: async () => {} }),
      openChannels(context),
      context.now,
    );
    return { health: () => ({}) };
  };
  const settings = readSettings({ OPEN_METEO_URL: provider.url, ...push.env, ...env });
  backend = await createBackend({ settings, services: { alerts }, now: () => now });
  backend.url = await backend.app.listen({ host: '127.0.0.1', port: 0 });
}

async function run(after = 0) {
  now += after;
  const { context, app } = backend;
  const complete = await evaluate(
    'regular',
    store,
    createForecaster(context, new AbortController().signal),
    context,
  );
  await pushPending(store, openChannels(context), now, app.log);
  return complete;
}

/** Collects and confirms, as the app does. */
async function titles(install) {
  const { alerts } = await install.collect();
  await install.collect(alerts.map(({ id }) => id));
  return alerts.map(({ title }) => title);
}

async function registered(places = [PORTO], prefs = {}, token = null) {
  const install = installAt(backend);
  await install.register(places, prefs, token);
  return install;
}

function rainAt(...hoursAfterNoon: number[]) {
  provider.script.values = (time) => ({
    ...CALM,
    precipMm: hoursAfterNoon.includes((time - NOON) / HOUR) ? 10 : 0,
  });
}

beforeEach(async () => {
  now = NOON;
  Object.assign(provider, { script: { now: () => now }, requests: [] });
  Object.assign(push, { received: [], replies: [] });
  rainAt(3);
  await connection.db.execute(sql`truncate installs, quota cascade`);
  await start();
});

afterAll(async () => {
  await Promise.all([backend.app.close(), provider.close(), connection.close()]);
  rmSync(folder, { recursive: true });
});

describe('the rules', () => {
  test('rain that moves from 18:00 to 19:00 to 17:00 is announced once', async () => {
    const install = await registered();
    const heard = [];
    for (const hour of [7, 8, 6]) {
      rainAt(hour);
      await run(30 * MINUTE);
      heard.push(...(await titles(install)));
    }
    expect(heard).toEqual(['Heavy rain · Porto']);
  });

  test('a cold spell of days is announced once a day', async () => {
    provider.script.values = () => ({ ...CALM, feelsC: -20 });
    const install = await registered();
    const heardAt = [];
    for (let hour = 0; hour <= 50; hour += 2) {
      await run(hour && 2 * HOUR);
      if ((await titles(install)).length > 0) heardAt.push(hour);
    }
    expect(heardAt).toEqual([0, 24, 48]);
  });

  test('the current location beside a saved place gives one alert, from one forecast', async () => {
    const install = await registered([watched('Here', 41.16, -8.62, true), PORTO]);
    await registered([watched('Ribeira', 41.14, -8.61)]);
    await run();
    expect(await titles(install)).toEqual(['Heavy rain · Porto']);
    expect(provider.requests[0].searchParams.get('latitude')).toMatch(/^41\.1\d$/);
  });

  test("quiet hours go by the phone's clock, and hold a warning until they end", async () => {
    rainAt(21);
    const install = await registered([TOKYO], { quietStart: '22:00', quietEnd: '07:00' });
    await run(11 * HOUR);
    expect(await titles(install)).toEqual([]);
    await run(8 * HOUR);
    expect(await titles(install)).toEqual(['Heavy rain · Tokyo']);
  });

  test('quiet hours, and a category switched off, also hold back a recorded alert', async () => {
    const install = await registered();
    await run();
    await install.put('prefs', { ...PREFS, quietStart: '11:00', quietEnd: '13:00' });
    expect(await titles(install)).toEqual([]);
    await install.put('prefs', { ...PREFS, categories: { ...PREFS.categories, heavyRain: false } });
    expect(await titles(install)).toEqual([]);
    await install.put('prefs', PREFS);
    expect(await titles(install)).toHaveLength(1);
  });
});

describe('the provider', () => {
  test('one bad coordinate and failing air quality cost nobody else an alert', async () => {
    provider.script.intercept = ({ pathname, search }) =>
      pathname.includes('air')
        ? { status: 500 }
        : search.includes('13.13')
          ? { body: '[{"latitude":nan}]' }
          : undefined;
    const install = await registered([PORTO, watched('Bad', 13.13, 0), TOKYO]);
    expect(await run()).toBe(false);
    expect((await titles(install)).sort()).toEqual(['Heavy rain · Porto', 'Heavy rain · Tokyo']);
    expect((await install.collect()).unwatched).toEqual(['Bad']);
  });

  test('an install with very many places silences no other, and learns what is unwatched', async () => {
    const greedy = await registered(
      Array.from({ length: 3000 }, (_, n) => watched(`P${n}`, n / 40, n / 20)),
    );
    now += MINUTE;
    const modest = await registered([PORTO, TOKYO]);
    await run();
    expect(await titles(modest)).toHaveLength(2);
    expect((await greedy.collect()).unwatched).toHaveLength(3000 - 44);
  });

  test("the day's quota is never overdrawn", async () => {
    expect([await store.spend('a', 6, 10, now), await store.spend('a', 5, 10, now)]).toEqual([
      true,
      false,
    ]);
    expect(await store.spend('a', 5, 10, now + DAY)).toBe(true);
  });
});

describe('pushes', () => {
  test('APNs gets the shape that the app reads, once', async () => {
    const install = await registered([PORTO], {}, { channel: 'apns', value: 'abc123' });
    await run();
    await run(30 * MINUTE);
    expect(push.received).toMatchObject([
      {
        path: '/3/device/abc123',
        headers: {
          'apns-topic': 'app.test',
          'apns-push-type': 'alert',
          'apns-expiration': `${(NOON + 3 * HOUR) / 1000}`,
        },
        body: {
          aps: { alert: { title: 'Heavy rain · Porto', body: 'Up to 10 mm an hour, from 14:00.' } },
          body: { placeId: 'Porto' },
        },
      },
    ]);
    expect(await install.collect()).toMatchObject({ alerts: [], pushed: true });
  });

  test('FCM is tried again until it takes the message', async () => {
    push.replies = [
      [503, {}],
      [429, {}],
    ];
    await registered([PORTO], {}, { channel: 'fcm', value: 'a:b' });
    for (let attempt = 0; attempt < 4; attempt++) await run(5 * MINUTE);
    expect(push.received.map(({ status }) => status)).toEqual([503, 429, 200]);
    expect(push.received[2].body.message).toMatchObject({
      token: 'a:b',
      android: { priority: 'HIGH', ttl: '9900s' },
      data: {
        title: 'Heavy rain · Porto',
        channelId: 'weather-alerts',
        body: '{"placeId":"Porto"}',
      },
    });
  });

  test.each([
    ['apns', 410, { reason: 'Unregistered' }],
    ['fcm', 404, { error: { details: [{ errorCode: 'UNREGISTERED' }] } }],
  ])(
    'a dead %s token is dropped, and the app collects the alert',
    async (channel, status, body) => {
      push.replies = [[status, body]];
      const install = await registered([PORTO], {}, { channel, value: 'dead' });
      await run();
      expect(await install.collect()).toMatchObject({
        alerts: [{ placeId: 'Porto' }],
        pushed: false,
      });
    },
  );

  test('half a set of credentials stops the start', async () => {
    await expect(start({ APNS_TOPIC: '' })).rejects.toThrow('must be set together');
  });
});

describe('the API', () => {
  test("no install can read or confirm another's alerts", async () => {
    const [owner, other] = [await registered(), await registered([])];
    await run();
    const [{ id }] = (await owner.collect()).alerts;
    expect((await other.collect([id])).alerts).toEqual([]);
    expect(await titles(owner)).toHaveLength(1);
    await expect(installAt(backend, 'guess').collect()).rejects.toThrow('401');
  });

  test('switching alerts off deletes the places, and silence the install', async () => {
    const install = await registered();
    await install.put('prefs', { ...PREFS, enabled: false });
    await install.put('places', { places: [TOKYO] });
    await install.put('prefs', PREFS);
    expect(await store.enabledInstalls()).toMatchObject([{ places: [] }]);
    await store.purge(now + 366 * DAY);
    expect(await store.enabledInstalls()).toEqual([]);
  });

  test('over 10,000 places are refused, and odd names stay text', async () => {
    const install = await registered([{ ...PORTO, name: "Porto'); --\u0000\ud800" }]);
    await expect(install.put('places', { places: Array(10_001).fill(PORTO) })).rejects.toThrow(
      /400.*10000/,
    );
    await run();
    expect(await titles(install)).toEqual(["Heavy rain · Porto'); --"]);
  });

  test('damaged bodies are refused or taken, and never stop a run', async () => {
    const install = await registered();
    const bodies = { prefs: PREFS, places: PORTO, registration: { channel: 'fcm', value: 'a' } };
    const wrap = {
      prefs: (body) => body,
      places: (place) => ({ places: [place] }),
      registration: (token) => ({ token }),
    };
    const targets = Object.entries(bodies).flatMap(([name, body]) =>
      Object.keys(body).map((key) => [name, key]),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...targets),
        fc.jsonValue({ stringUnit: 'binary', maxDepth: 1 }),
        async ([name, key], junk) => {
          const outcome = await install
            .put(name, wrap[name]({ ...bodies[name], [key]: junk }))
            .then(() => 'taken', String);
          expect(outcome).toMatch(/^taken|Error: 400/);
        },
      ),
    );
    expect(await run()).toBe(true);
  });

  test("the first release's rows still open", async () => {
    for (const statement of readFileSync('tests/fixtures/database-1.sql', 'utf8').split(/;\n/)) {
      await connection.db.execute(sql.raw(statement));
    }
    const { alerts } = await installAt(backend, '11111111-1111-4111-8111-111111111111').collect();
    expect(alerts).toEqual([
      {
        id: 'first',
        placeId: 'porto',
        title: 'Heavy rain · Porto',
        body: 'Up to 0.39 in an hour, from 14:00.',
      },
    ]);
  });
});
