import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '@/core/time';
import { byField } from '@/core/weather/snapshot';

import { CALM, installAt, PREFS, spread, watched } from '../../support/alerts';

import {
  backend,
  clock,
  NOON,
  PORTO,
  provider,
  push,
  pushRound,
  rainAt,
  registered,
  run,
  start,
  store,
  titles,
  TOKYO,
} from './support/worker';

const NO_AIR = { categories: { ...PREFS.categories, poorAir: false } };

const spotsOf = (url: URL) => url.searchParams.get('latitude').split(',').length;
const callsMade = () => provider.requests.reduce((sum, url) => sum + spotsOf(url), 0);

/** Those hours of the UTC day as the scheduler runs them, retries included. */
async function day(fromHour: number, toHour: number, setWeather = () => {}) {
  setWeather();
  for (let hour = fromHour; hour < toHour; hour += 0.5) {
    clock.now = NOON + (hour - 12) * HOUR;
    let complete = await run();
    for (let retry = 0; !complete && retry < 14; retry++)
      complete = await run(2 * MINUTE, 'catchUp');
  }
}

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
    clock.now += MINUTE;
    const modest = await registered([PORTO, TOKYO]);
    await run();
    expect(await titles(modest)).toHaveLength(2);
    expect((await greedy.collect()).unwatched).toHaveLength(3000 - 44);
  });

  test("a catch-up fetches an install's first hundred areas, and the regular run the rest", async () => {
    await start({ ALERT_CALLS_PER_DAY: '1000000' });
    const install = await registered(spread(150), NO_AIR);
    await run(0, 'catchUp');
    expect([callsMade(), (await titles(install)).length]).toEqual([100, 100]);
    await run(30 * MINUTE);
    expect(await titles(install)).toHaveLength(50);
  });

  test("the day's quota is never overdrawn", async () => {
    expect([
      await store.spend('a', 6, 10, clock.now),
      await store.spend('a', 5, 10, clock.now),
    ]).toEqual([true, false]);
    expect(await store.spend('a', 5, 10, clock.now + DAY)).toBe(true);
  });

  test.each([
    ['HTML', () => ({ body: '<html>Down for maintenance</html>' })],
    ['400s', () => ({ status: 400, body: { error: true, reason: 'Bad key' } })],
    ['500s', () => ({ status: 500 })],
    ['nulls', () => void (provider.script.values = () => byField(Object.keys(CALM), () => null))],
  ])('three hours of %s leave the quota for the evening storm', async (_junk, intercept) => {
    const install = await registered(spread(46));
    await day(0, 12, () => rainAt());
    provider.script.intercept = intercept;
    provider.requests = [];
    await day(12, 15);
    expect(callsMade()).toBeLessThan(46 * 2 * 6);
    expect((await install.collect()).unwatched).toEqual([]);

    provider.script.intercept = undefined;
    await day(15, 23.5, () => rainAt());
    await day(23.5, 24, () => rainAt(14));
    expect(await titles(install)).toHaveLength(46);
  });

  test("replies that break off when they are long never spend the later runs' calls", async () => {
    const install = await registered(spread(46));
    provider.script.intercept = (url) => (spotsOf(url) > 2 ? { body: '[{"lat' } : undefined);
    await day(0, 6, () => rainAt());
    provider.script.intercept = undefined;
    await day(6, 23.5);
    await day(23.5, 24, () => rainAt(14));
    expect(await titles(install)).toHaveLength(46);
  });

  test("a 429 isn't asked again before the wait that it names", async () => {
    const reason = 'Daily API request limit exceeded. Please try again tomorrow.';
    provider.script.intercept = () => ({ status: 429, body: { error: true, reason } });
    await registered([PORTO], NO_AIR);
    await run();
    await run(11 * HOUR);
    expect(provider.requests).toHaveLength(1);
  });

  test('a bad coordinate is searched for once, and costs no more than a good one after that', async () => {
    provider.script.intercept = ({ search }) =>
      search.includes('13.13') ? { body: '[{"latitude":nan}]' } : undefined;
    await registered([...spread(40), watched('Bad', 13.13, 0)], NO_AIR);
    await run();
    provider.requests = [];
    expect(await run(30 * MINUTE)).toBe(true);
    expect(callsMade()).toBe(42);
  });

  test.each([2, 30])('installs that are silent for %i days give way to a new one', async (days) => {
    for (const place of spread(46)) await registered([place]);
    clock.now += days * DAY;
    rainAt(days * 24 + 3);
    const active = await registered();
    await run();
    expect(await titles(active)).toEqual(['Heavy rain · Porto']);
    expect(await store.coverage()).toEqual({ wanted: 47, watched: 46 });
  });

  test("collecting is a sign of life, and puts all of an install's places before a silent one's", async () => {
    const [silent, active] = [await registered([TOKYO]), await registered(spread(46))];
    clock.now += 8 * DAY;
    await active.collect();
    await run();
    expect((await active.collect()).unwatched).toEqual([]);
    expect((await silent.collect()).unwatched).toEqual(['Tokyo']);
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
        body: '{"placeId":"Porto","placeName":"Porto","category":"heavyRain"}',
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

  test('FCM gets a notification, since an open Android app drops bare data', async () => {
    const install = await registered([PORTO], {}, { channel: 'fcm', value: 'a:b' });
    await run();
    await run(30 * MINUTE);
    const [{ android, data }, ...repeats] = push.received.map(({ body }) => body.message);
    expect(android.notification).toEqual({
      title: 'Heavy rain · Porto',
      body: 'Up to 10 mm an hour, from 14:00.',
      channel_id: 'weather-alerts',
      tag: data.tag,
    });
    expect([...repeats, ...(await titles(install))]).toEqual([]);
  });

  test("one install's many pushes go out in turns, and keep no other waiting", async () => {
    await start({ ALERT_CALLS_PER_DAY: '1000000' });
    await registered(spread(150), NO_AIR, { channel: 'apns', value: 'many' });
    await registered([PORTO], NO_AIR, { channel: 'apns', value: 'one' });
    const sentTo = (token) => push.received.filter(({ path }) => path.endsWith(token)).length;
    await run();
    expect([sentTo('many'), sentTo('one')]).toEqual([100, 1]);
    expect(await pushRound()).toBe(true);
    expect([sentTo('many'), sentTo('one')]).toEqual([150, 1]);
  });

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
    await store.purge(clock.now + 366 * DAY);
    expect(await store.enabledInstalls()).toEqual([]);
  });

  test("an alert's record goes a day after its weather", async () => {
    await registered();
    await run();
    const [{ key }] = await store.enabledInstalls();
    const keptAfter = async (hours: number) => {
      await store.purge(NOON + hours * HOUR);
      return (await store.eventsOf([key], 'heavyRain')).length;
    };
    expect([await keptAfter(26), await keptAfter(28)]).toEqual([1, 0]);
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
});
