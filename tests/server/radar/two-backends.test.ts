import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { HOUR, MINUTE } from '@/core/time';
import { hasPostgres, newDatabase, runSql } from '@/tests/support/postgres';
import { spawnBackend } from '@/tests/support/process';
import { startStandIn } from '@/tests/support/stand-in';

import { NOON, startBackend, tempFolder } from './support/backend';
import { area, shower, stampOf } from './support/files';
import { startProvider } from './support/provider';
import { tileAt } from './support/tiles';

const HOLLAND = area();
const RAINY = HOLLAND.spot(70, 100);
const PORTO = { lat: 41.15, lon: -8.61 };
const PATIENCE = { timeout: 30_000 };

function tileUrls({ past, nowcast }, spot) {
  const { z, x, y } = tileAt(spot, 8);
  return [...past, ...nowcast].map(({ path }) => `${path}/${z}/${x}/${y}.png`);
}

/** A scan every two minutes, which is closer than frames are. */
function startFolder(noon: number) {
  const folder = tempFolder();
  const drop = (...minutes: number[]) =>
    minutes.forEach((minute) => {
      const time = noon + minute * MINUTE;
      const file = HOLLAND.file(time, shower(NOON + minute * MINUTE));
      writeFileSync(path.join(folder, stampOf(time)), file);
    });
  drop(-10, -8, -6, -4, -2, 0);
  return { folder, drop };
}

async function setUp(env = {}) {
  const [database, standIn] = await Promise.all([newDatabase(), startStandIn()]);
  onTestFinished(standIn.close);
  const clock = { now: NOON };
  standIn.script.now = () => clock.now;
  const settings = { DATABASE_URL: database.url, OPEN_METEO_URL: standIn.url, ...env };
  return { database, standIn, clock, settings, start: () => startBackend(settings, { clock }) };
}

async function expectSameAnswers(listing, other, list, spot) {
  for (const url of tileUrls(list, spot)) {
    const [expected, got] = [await listing.get(url), await other.get(url)];
    expect([got.statusCode, got.rawPayload]).toEqual([200, expected.rawPayload]);
  }
  expect(list).toMatchObject(await other.point(spot, list.id));
}

describe.skipIf(!hasPostgres)('backends on one PostgreSQL', () => {
  it('serve the lists of a two-minute feed that they did not make, and then list the same', async () => {
    const { folder, drop } = startFolder(NOON);
    const { start, clock } = await setUp({ RADAR_FEEDS: folder });
    const first = await start();
    await expect.poll(async () => (await first.frames(RAINY)).nowcast, PATIENCE).toHaveLength(24);
    const early = await first.frames(RAINY);
    clock.now += 2 * MINUTE;
    drop(2);
    const second = await start();
    await expectSameAnswers(first, second, early, RAINY);

    const latest = async (backend) => (await backend.frames(RAINY)).scanTime * 1000;
    await expect.poll(() => latest(first), PATIENCE).toBe(clock.now);
    const lists = () => Promise.all([first, second].map(({ frames }) => frames(RAINY)));
    await expect
      .poll(async () => new Set((await lists()).map(({ id }) => id)).size, PATIENCE)
      .toBe(1);
  });

  it('list a feed straight after a restart, until they have read it themselves', async () => {
    const scanAt = (minute: number) => {
      const time = NOON + minute * MINUTE;
      return [`/radar/${stampOf(time)}`, HOLLAND.file(time, shower(time))] as const;
    };
    const provider = await startProvider(Object.fromEntries([-10, -5, 0].map(scanAt)));
    const { start, clock, standIn } = await setUp({ RADAR_FEEDS: `${provider.url}/radar/` });
    const first = await start();
    await expect
      .poll(async () => (await first.get('/health')).json().radar.feeds[0].stale, PATIENCE)
      .toBe(false);
    const before = await first.frames(RAINY);
    await first.app.close();

    provider.intercept = (_request, response) => response.writeHead(503).end();
    const restarted = await start();
    expect(await restarted.frames(RAINY)).toEqual(before);
    expect(standIn.requests).toEqual([]);

    provider.intercept = () => false;
    provider.files.set(...scanAt(5));
    clock.now += 5 * MINUTE;
    const latest = async () => (await restarted.frames(RAINY)).scanTime * 1000;
    await expect.poll(latest, PATIENCE).toBe(clock.now);
  });

  it("serve each other's model maps, fetch each lattice once, and share one budget", async () => {
    const { start, standIn } = await setUp({ RADAR_MODEL_CALLS_PER_DAY: '200' });
    const [first, second] = await Promise.all([start(), start()]);
    const list = await first.frames(PORTO);
    await expectSameAnswers(first, second, list, PORTO);
    expect(standIn.requests).toHaveLength(2);
    expect((await second.frames(PORTO)).id).toBe(list.id);
    expect(standIn.requests).toHaveLength(2);

    const rush = [first, second, first, second].map(({ frames }, index) =>
      frames({ lat: 0, lon: 10 * index }, `192.0.2.${index}`),
    );
    const refused = (await Promise.all(rush)).filter(({ unavailable }) => unavailable === 'budget');
    expect(refused).toHaveLength(3);
    expect((await first.get('/health')).json().radar.modelCallsToday).toBe(192);
  });

  it("delete the first format's frames, which told where their users were", async () => {
    const { start, database } = await setUp();
    await (await start()).frames(PORTO);
    const names = async () =>
      (await runSql(database.url, 'select name from cache.entries order by 1')).map(
        ({ name }) => name,
      );
    const before = await names();
    const old = (name) => `('${name}-1-0123456789abcdef0123', '\\x00', ${NOON + HOUR})`;
    await runSql(database.url, `insert into cache.entries values ${old('frame')}, ${old('list')}`);
    await start();
    expect(await names()).toEqual(before);
  });

  it('keep a list for 30 minutes after it was last handed out, then clear it away', async () => {
    const { start, clock, database } = await setUp();
    const first = await start();
    const [url] = tileUrls(await first.frames(PORTO), PORTO);
    clock.now += 10 * MINUTE;
    await first.frames(PORTO);
    const statusElsewhere = async () => (await (await start()).get(url)).statusCode;
    clock.now += 30 * MINUTE;
    expect(await statusElsewhere()).toBe(200);
    clock.now += 2 * MINUTE;
    expect(await statusElsewhere()).toBe(410);

    clock.now += 7 * HOUR;
    await first.frames({ lat: 0, lon: 0 });
    // One lattice, one list and its frames.
    expect(await runSql(database.url, 'select name from cache.entries')).toHaveLength(19);
  });

  it('go on alone within their budget while it is away, say so, and share again after', async () => {
    const { start, clock, database } = await setUp({ RADAR_MODEL_CALLS_PER_DAY: '100' });
    const [first, second] = await Promise.all([start(), start()]);
    await database.setUp(false);
    const list = await first.frames(PORTO);
    expect((await first.get(tileUrls(list, PORTO)[0])).statusCode).toBe(200);
    expect((await first.frames({ lat: 0, lon: 0 }, '192.0.2.1')).unavailable).toBe('budget');
    const health = await first.get('/health');
    expect([health.statusCode, health.json().cache.error]).toEqual([503, first.logs[0]]);
    expect(first.logs).toEqual([expect.stringContaining('PostgreSQL')]);

    await database.setUp(true);
    clock.now += MINUTE;
    await expectSameAnswers(first, second, await first.frames(PORTO), PORTO);
    expect((await first.get('/health')).statusCode).toBe(200);
  });

  it('play a whole loop behind a round-robin proxy while one of them restarts', async () => {
    const { folder } = startFolder(Math.floor(Date.now() / MINUTE) * MINUTE);
    const { settings, standIn } = await setUp({ RADAR_FEEDS: folder });
    standIn.script = {};
    async function spawn() {
      const backend = await spawnBackend('serve', settings);
      onTestFinished(async () => void (await backend.stop()));
      return backend;
    }
    const backends = await Promise.all([spawn(), spawn()]);

    let turn = 0;
    const proxy = createServer(async (request, response) => {
      const ask = (index: number) => fetch(backends[index % 2].url + request.url);
      const own = turn++;
      // As real proxies do, it passes over a backend that takes no connection.
      const reply = await ask(own).catch(() => ask(own + 1));
      response.writeHead(reply.status).end(Buffer.from(await reply.arrayBuffer()));
    }).listen(0, '127.0.0.1');
    onTestFinished(() => void proxy.close());
    await once(proxy, 'listening');
    const get = (url: string) =>
      fetch(`http://127.0.0.1:${(proxy.address() as AddressInfo).port}${url}`);

    const loop = [];
    for (const spot of [RAINY, PORTO]) {
      const where = `lat=${spot.lat}&lon=${spot.lon}`;
      const list = await (await get(`/radar/frames?${where}`)).json();
      expect(list.nowcast).not.toEqual([]);
      loop.push(...tileUrls(list, spot), `/radar/point?${where}&list=${list.id}`);
    }
    const statuses = new Set<number>();
    async function play() {
      for (const url of loop) statuses.add((await get(url)).status);
    }

    let isBack = false;
    const restart = backends[0].stop().then(async () => {
      backends[0] = await spawn();
      isBack = true;
    });
    while (!isBack) await play();
    await restart;
    await play();
    // The restarted backend alone, with frames that it has not made.
    await backends[1].stop();
    await play();
    expect([...statuses]).toEqual([200]);
  }, 120_000);
});
