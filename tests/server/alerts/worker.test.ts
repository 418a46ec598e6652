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
      await store.runs.spend('a', 6, 10, clock.now),
      await store.runs.spend('a', 5, 10, clock.now),
    ]).toEqual([true, false]);
    expect(await store.runs.spend('a', 5, 10, clock.now + DAY)).toBe(true);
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
    expect(await store.runs.coverage()).toMatchObject({ wanted: 47, watched: 46 });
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
    expect(await store.installs.enabled()).toMatchObject([{ places: [] }]);
    await store.purge(clock.now + 366 * DAY);
    expect(await store.installs.enabled()).toEqual([]);
  });

  test("an alert's record goes a day after its weather", async () => {
    await registered();
    await run();
    const [{ key }] = await store.installs.enabled();
    const keptAfter = async (hours: number) => {
      await store.purge(NOON + hours * HOUR);
      return (await store.events.of([key], 'heavyRain')).length;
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
