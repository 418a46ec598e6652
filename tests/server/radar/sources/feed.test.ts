import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { MINUTE } from '@/core/time';
import { startStandIn } from '@/tests/support/stand-in';

import { NOON, startBackend, tempFolder } from '../support/backend';
import { at, every } from '../support/feeds';
import { area, type Rain, shower, stampOf } from '../support/files';

const { file, spot } = area();
const HERE = spot(60, 100);
const PATIENCE = { timeout: 30_000 };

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
  function drop(name: string, content: Buffer) {
    writeFileSync(path.join(folder, '.draft'), content);
    renameSync(path.join(folder, '.draft'), path.join(folder, name));
  }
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
    expect([await statusAt(35, nowcast[3]), await statusAt(36, nowcast[3])]).toEqual([200, 410]);
    expect([await statusAt(150, scans[1]), await statusAt(151, scans[1])]).toEqual([200, 410]);
  });

  it('skips each bad file with one line, and takes a half-written one once it is whole', async () => {
    const { past, drop, logs, clock } = await startFeed([-10, 0]);
    clock.now = at(5);
    drop('half', scanAt(5).subarray(0, 500));
    drop('junk\nname', Buffer.from('junk'));
    drop('repeat', scanAt(0));
    drop('future', scanAt(600));
    drop('elsewhere', area(20, 20).file(at(5), shower(NOON)));
    drop('download.part', Buffer.from('junk'));
    const lines = [
      'Radar feed 1: held back future: it is dated in the future',
      expect.stringMatching(/^Radar feed 1: passing over rain rate .* as in elsewhere/),
      'Radar feed 1: skipped half: it is incomplete',
      'Radar feed 1: skipped junk name: it is not HDF5, GeoTIFF, GRIB2 or a DWD tar',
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
    expect(logs).toEqual([]);
  });

  it('keeps a backfill that arrives newest first, and ends as if it had all been there', async () => {
    const minutes = every(5, -55, 0);
    const { frames, past, drop, folder } = await startFeed([0]);
    for (const batch of [minutes.slice(6, 11), minutes.slice(0, 6)]) {
      for (const minute of batch.toReversed()) drop(nameAt(minute), scanAt(minute));
      await expect.poll(past, PATIENCE).toContain(batch[0]);
    }
    expect(await past()).toEqual(minutes);
    const other = await startBackend({ RADAR_FEEDS: folder });
    await expect.poll(other.frames, PATIENCE).toEqual(await frames());
  });

  it('serves the real next scan while one is dated ahead, and that one in its time', async () => {
    const { past, drop, logs, clock } = await startFeed([-10, -5]);
    drop(nameAt(9), scanAt(9));
    await expect.poll(() => logs, PATIENCE).toEqual([expect.stringContaining('held back')]);
    drop(nameAt(0), scanAt(0));
    await expect.poll(past, PATIENCE).toEqual([-10, -5, 0]);
    clock.now = at(9);
    await expect.poll(past, PATIENCE).toEqual([-10, -5, 0, 9]);
  });

  it('says what it found, logs once that it is stale, and says when it is back', async () => {
    const { announced, logs, clock, drop } = await startFeed([-10, -5]);
    const found = 'rain rate from NOAA MRMS, 200×200 cells of 1.1 km, every 5 min, newest scan';
    expect(announced).toEqual([`Radar feed 1: ${found} 2027-01-06T11:55:00Z (5 min old)`]);
    clock.now = at(50);
    const stale = `Radar feed 1: not updated: ${found} 2027-01-06T11:55:00Z (55 min old, stale)`;
    await expect.poll(() => logs, PATIENCE).toEqual([stale]);
    drop(nameAt(50), scanAt(50));
    await expect.poll(() => announced.at(-1), PATIENCE).toContain('12:50:00Z (0 min old)');
    expect(logs).toHaveLength(1);
  });

  it('says why it is empty, at the start and each hour after', async () => {
    const RADAR_FEEDS = path.join(feedFolder([0]), '*.h5');
    const { announced, logs, clock } = await startBackend({ RADAR_FEEDS });
    const line = `Radar feed 1: no scans: it lists only other names, such as ${nameAt(0)}`;
    await expect.poll(() => announced, PATIENCE).toEqual([line]);
    clock.now = at(60);
    await expect.poll(() => logs, PATIENCE).toEqual([line, line]);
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
    expect(await point({ lat: 10, lon: 10 })).toMatchObject({ series: [], source: null });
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
    ['RADAR_FEEDS', 'user:secret@localhost/radar/{YYYY}/'],
    ['RADAR_FEEDS', 'user:secret,2@localhost/radar'],
    ['RADAR_FEEDS', 'http://user:secret/2@localhost/radar'],
    ['RADAR_FEEDS', 'localhost/radar?key=secret'],
    ['RADAR_FEEDS', `user:${'secret'.repeat(50)}@localhost`],
    ['RADAR_FEEDS', 'http://user:secret@localhost/{HH}/'],
    ['RADAR_FEEDS', 'http://user:secret@localhost/*/rain/'],
    ['RADAR_REPLAY', '/no/such/folder'],
  ])('refuses to start with %s=%s', async (name, value) => {
    const { message } = await startBackend({ [name]: value }).catch((error) => error);
    expect(message).toMatch(new RegExp(`^${name} must`));
    expect(message).not.toContain('secret');
  });
});
