import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { MINUTE } from '@/core/time';
import { startStandIn } from '@/tests/support/stand-in';

import { NOON, startBackend, tempFolder } from './support/backend';
import { area, type Rain, shower, stampOf } from './support/files';

const { file, spot } = area();
const HERE = spot(60, 100);
const PATIENCE = { timeout: 30_000 };

const at = (minutes: number) => NOON + minutes * MINUTE;
const minutesOf = (frames: { time: number }[]) =>
  frames.map(({ time }) => (time * 1000 - NOON) / MINUTE);
const nameAt = (minutes: number) => `rain_${stampOf(at(minutes))}.grib2`;
const scanAt = (minutes: number, rain = shower(at(minutes))) => file(at(minutes), rain);

function feedFolder(minutes: number[], rain?: Rain) {
  const folder = tempFolder();
  for (const minute of minutes) {
    writeFileSync(path.join(folder, nameAt(minute)), scanAt(minute, rain));
  }
  return folder;
}

/** Resolves once the newest of the scans is served. */
async function startFeed(minutes: number[], env = {}, rain?: Rain) {
  const folder = feedFolder(minutes, rain);
  const backend = await startBackend({ RADAR_FEEDS: folder, ...env });
  const past = async () => minutesOf((await backend.frames()).past);
  await expect.poll(past, PATIENCE).toContain(minutes.at(-1));
  const drop = (name: string, content: Buffer) => writeFileSync(path.join(folder, name), content);
  return { ...backend, folder, past, drop };
}

describe('a folder feed', () => {
  it('serves its scans, then two hours of nowcast in 5-minute steps', async () => {
    const { frames } = await startFeed([-15, -10, -5, 0]);
    const { past, nowcast, source } = await frames(HERE);
    expect(minutesOf(past)).toEqual([-15, -10, -5, 0]);
    expect(minutesOf(nowcast)).toEqual(Array.from({ length: 24 }, (_, step) => 5 * step + 5));
    expect(source).toMatchObject({ kind: 'radar', credit: 'NOAA MRMS', stepMinutes: 5 });
    expect(source.bounds.map(Math.round)).toEqual([4, 51, 6, 53]);
  });

  it.each([
    ['a steady feed', [-15, -10, -5, 0]],
    ['a feed that missed scans', [-25, -20, -15, 0]],
  ])('says when a shower arrives, from %s', async (_, minutes) => {
    const { series, scanTime } = await (await startFeed(minutes)).point(spot(110, 100));
    const [onset] = minutesOf(series.filter(({ mmPerHour }) => mmPerHour >= 0.5));
    expect(scanTime).toBe(NOON / 1000);
    // The shower's edge is 29 columns away.
    expect(onset).toBeGreaterThanOrEqual(20);
    expect(onset).toBeLessThanOrEqual(35);
    const { chance, low, high } = series.find(({ time }) => time === at(50) / 1000);
    expect(chance).toBeGreaterThan(0.5);
    expect(low).toBeLessThanOrEqual(high);
  });

  it('keeps frames four minutes apart, and their paths as new scans come', async () => {
    const { frames, past, drop, clock } = await startFeed([-8, -6, -4, -2, 0]);
    const before = await frames();
    clock.now = at(4);
    for (const minute of [2, 4]) drop(nameAt(minute), scanAt(minute));
    await expect.poll(past, PATIENCE).toEqual([-8, -4, 0, 4]);
    expect((await frames()).past.slice(0, 3)).toEqual(before.past);
  });

  it('keeps a path for 30 minutes after it leaves the list', async () => {
    const { frames, past, drop, clock, get } = await startFeed([-5, 0]);
    const { nowcast, past: scans } = await frames();
    const statusAt = async (minutes: number, { path }) => {
      clock.now = at(minutes);
      return (await get(`${path}/0/0/0.png`)).statusCode;
    };
    clock.now = at(5);
    drop(nameAt(5), scanAt(5));
    await expect.poll(past, PATIENCE).toContain(5);
    expect([await statusAt(35, nowcast[3]), await statusAt(36, nowcast[3])]).toEqual([200, 404]);
    expect([await statusAt(150, scans[1]), await statusAt(151, scans[1])]).toEqual([200, 404]);
  });

  it('skips each bad file with one line, and takes a half-written one once it is whole', async () => {
    const { past, drop, logs, clock } = await startFeed([-10, 0]);
    clock.now = at(5);
    drop('half', scanAt(5).subarray(0, 500));
    drop('junk\nname', Buffer.from('junk'));
    drop('repeat', scanAt(0));
    drop('late', scanAt(-5));
    drop('future', scanAt(600));
    drop('elsewhere', area(20, 20).file(at(5), shower(NOON)));
    drop('download.part', Buffer.from('junk'));
    const lines = [
      "Radar feed 1: skipped elsewhere: its grid differs from the feed's",
      'Radar feed 1: skipped future: it is dated in the future',
      'Radar feed 1: skipped half: it is incomplete',
      'Radar feed 1: skipped junk name: it is not ODIM HDF5, GRIB2 or a DWD tar',
      'Radar feed 1: skipped late: it came after a newer scan',
      'Radar feed 1: skipped repeat: it repeats a scan',
    ];
    await expect.poll(() => logs.toSorted(), PATIENCE).toEqual(lines);
    expect(await past()).toEqual([-10, 0]);

    drop('half', scanAt(5));
    await expect.poll(past, PATIENCE).toEqual([-10, 0, 5]);
    expect(logs).toHaveLength(lines.length);
  });

  it('reads two hours of an archive and leaves the rest', async () => {
    const minutes = Array.from({ length: 30 }, (_, step) => 15 * (step - 29));
    const { past, logs } = await startFeed(minutes);
    await expect.poll(past, PATIENCE).toEqual(minutes.slice(-9));
    expect(logs).toHaveLength(2);
  });

  it('keeps serving while its folder is gone, and says so once', async () => {
    const { folder, past, logs, drop, clock } = await startFeed([-5, 0]);
    rmSync(folder, { recursive: true });
    await expect.poll(() => logs, PATIENCE).toEqual([expect.stringContaining('not updated')]);
    expect(await past()).toEqual([-5, 0]);
    clock.now = at(5);
    mkdirSync(folder);
    drop(nameAt(5), scanAt(5));
    await expect.poll(past, PATIENCE).toEqual([-5, 0, 5]);
  });
});

describe('the choice of source', () => {
  it('gives a feed over 45 minutes old no nowcast, and hands over to the model', async () => {
    const standIn = await startStandIn();
    onTestFinished(standIn.close);
    const { frames, clock, get } = await startFeed([-5, 0], { OPEN_METEO_URL: standIn.url });
    standIn.script.now = () => clock.now;
    clock.now = at(45);
    expect((await frames(HERE)).source.kind).toBe('radar');
    clock.now = at(46);
    expect((await frames(HERE)).source.kind).toBe('model');
    expect((await frames()).nowcast).toEqual([]);
    expect((await get('/health')).json().radar.feeds).toEqual([
      { name: 'feed 1', newestScan: '2027-01-06T12:00:00Z', ageMinutes: 46, stale: true },
    ]);
  });

  it('says unknown, not dry, where the radar has no data, and nothing beyond it', async () => {
    const { point } = await startFeed([-5, 0], {}, (col) => (col < 100 ? null : 0));
    const rates = async (where) => new Set((await point(where)).series.map((s) => s.mmPerHour));
    expect(await rates(spot(20, 100))).toEqual(new Set([null]));
    expect(await rates(spot(180, 100))).toEqual(new Set([0]));
    expect(await point({ lat: 10, lon: 10 })).toEqual({ series: [], source: null });
  });

  it('gives each point the feed that sees it', async () => {
    const west = feedFolder([0], (col) => (col < 100 ? 1 : null));
    const east = feedFolder([0], (col) => (col < 100 ? null : 2));
    const { point } = await startBackend({ RADAR_FEEDS: `${west}, ${east}` });
    const rate = (col: number) => async () => (await point(spot(col, 9))).series[0]?.mmPerHour;
    await expect.poll(rate(50), PATIENCE).toBe(1);
    await expect.poll(rate(150), PATIENCE).toBe(2);
  });

  it.each([
    ['RADAR_FEEDS', '/no/such/folder'],
    ['RADAR_FEEDS', 'ftp://user:secret@localhost/radar'],
    ['RADAR_REPLAY', '/no/such/folder'],
  ])('refuses to start with %s=%s', async (name, value) => {
    const { message } = await startBackend({ [name]: value }).catch((error) => error);
    expect(message).toMatch(new RegExp(`^${name} must`));
    expect(message).not.toContain('secret');
  });
});

describe('a web feed', () => {
  it("takes a listing's files with its login, and follows no link or redirect out", async () => {
    const files = new Map([-120, -5, 0].map((m) => [`/rv/${nameAt(m)}`, scanAt(m)]));
    const links = [...files.keys(), nameAt(0), '../other', '?C=M', 'older/', 'moved', 'huge'];
    const asked: string[] = [];
    const server = createServer(({ url, headers }, response) => {
      asked.push(url);
      if (headers.authorization !== `Basic ${btoa('me:p@ss')}`) response.writeHead(401).end();
      else if (url === '/rv/') response.end(links.map((to) => `<A HREF="${to}">x</A>`).join(''));
      else if (url === '/rv/moved') response.writeHead(302, { location: '/other' }).end();
      else if (url === '/rv/huge') response.writeHead(200, { 'content-length': 2e9 }).write('x');
      else response.end(files.get(url));
    });
    await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
    onTestFinished(() => void server.close().closeAllConnections());

    const RADAR_FEEDS = `http://me:p%40ss@127.0.0.1:${server.address().port}/rv`;
    const { frames, logs } = await startBackend({ RADAR_FEEDS });
    await expect
      .poll(async () => minutesOf((await frames()).past), PATIENCE)
      .toEqual([-120, -5, 0]);
    expect(new Set(asked)).toEqual(new Set(['/rv/', '/rv/moved', '/rv/huge', ...files.keys()]));
    expect(logs).toEqual([
      'Radar feed 1: skipped moved: the server answered 302',
      'Radar feed 1: skipped huge: it is over 128 MB',
    ]);
  });
});
