import { expect, onTestFinished, test, vi } from 'vitest';

import { DAY, HOUR, MINUTE, SECOND } from '@/core/time';

import { PREFS, spread } from '../../support/alerts';

import {
  clock,
  PORTO,
  provider,
  push,
  rainAt,
  registered,
  run,
  store,
  titles,
} from './support/worker';

const TOKEN = { channel: 'apns', value: 'abc' };
const FLOODER = '198.51.100.1';
const TOWNS = spread(400);

/** Each is a second younger than the one before. */
async function join(places, address: string, token = null) {
  clock.now += SECOND;
  return registered(places, {}, token, address);
}

async function flood() {
  const installs = [];
  for (const town of TOWNS.slice(300, 346)) installs.push(await join([town], FLOODER));
  return installs;
}

async function users(count: number, each: number, token = null) {
  const installs = [];
  for (let n = 0; n < count; n++)
    installs.push(await join(TOWNS.slice(n * each, (n + 1) * each), `192.0.2.${n}`, token));
  return installs;
}

const unwatchedOf = async (installs) =>
  (await Promise.all(installs.map((install) => install.collect()))).flatMap(
    ({ unwatched }) => unwatched,
  );

test('installs that take pushes keep all their areas, however long they have been silent', async () => {
  const seniors = await users(15, 3, TOKEN);
  clock.now += 30 * DAY;
  const newcomers = await flood();
  await run();
  expect(await unwatchedOf(seniors)).toEqual([]);
  expect(await unwatchedOf(newcomers)).toHaveLength(45);
});

test('an install whose pushes are refused is a silent one', async () => {
  const [refused] = await users(1, 1, TOKEN);
  push.replies = [[400, { reason: 'BadDeviceToken' }]];
  await run();
  clock.now += 3 * DAY;
  await flood();
  await run();
  expect(await unwatchedOf([refused])).toHaveLength(1);
});

test('an address that came first keeps a quarter while others wait, and the rest until then', async () => {
  const first = await flood();
  await run();
  expect(await unwatchedOf(first)).toEqual([]);

  const later = await users(20, 2);
  await run();
  expect(46 - (await unwatchedOf(first)).length).toBe(12);
  expect(await unwatchedOf(later)).toEqual(TOWNS.slice(34, 40).map(({ id }) => id));
});

test('what is left over is shared between addresses, not between their installs', async () => {
  await flood();
  const [traveller] = await users(1, 40);
  await run();
  expect(await unwatchedOf([traveller])).toHaveLength(40 - 23);
});

test('an install that keeps changing its places leaves the others their catch-ups', async () => {
  const restless = await join([], FLOODER);
  for (let change = 0; change < 40; change++) {
    await restless.put('places', { places: TOWNS.slice(10 * change, 10 * change + 10) });
    await run(SECOND, 'catchUp');
  }
  const modest = await join([PORTO], '192.0.2.1');
  await run(SECOND, 'catchUp');
  expect(await titles(modest)).toEqual(['Heavy rain · Porto']);
  await run(30 * MINUTE);
  expect(await titles(restless)).toHaveLength(10);
});

test('an outage of over an hour is told with its start, until a forecast comes again', async () => {
  const [install, placeless] = [await registered(), await registered([])];
  rainAt();
  await run();
  const checked = clock.now;
  provider.script.intercept = () => ({ status: 500 });
  const told = [];
  for (let runs = 0; runs < 4; runs++) {
    await placeless.put('prefs', PREFS);
    await run(HOUR / 2);
    told.push((await install.collect()).uncheckedSince);
  }
  expect(told).toEqual([null, null, checked, checked]);
  provider.script.intercept = undefined;
  await run(HOUR / 2);
  expect((await install.collect()).uncheckedSince).toBeNull();
});

test('a failing database is a 503 on every route', async () => {
  const install = await registered();
  for (const query of ['find', 'save'])
    onTestFinished(
      vi.spyOn(store.installs, query).mockRejectedValue(new Error('Gone')).mockRestore,
    );
  await expect(install.collect()).rejects.toThrow('503');
  await expect(install.put('places', { places: [] })).rejects.toThrow('503');
});
