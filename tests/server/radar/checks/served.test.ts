import { renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { MINUTE } from '@/core/time';
import { runNowcast } from '@/server/radar/commands/nowcast';
import { frameFile, writeEvent } from '@/server/radar/readers/event-folder';
import { squareAround } from '@/server/radar/sources/region';
import { scansOf, storm } from '@/tests/support/synthetic-rain';

import { NOON, startBackend, tempFolder } from '../support/backend';
import { at, every } from '../support/feeds';
import { area, type Rain, shower, stampOf } from '../support/files';
import { CLEAR } from '../support/tiles';

const { file, spot } = area();
const HERE = spot(60, 100);
const PATIENCE = { timeout: 30_000 };

const minuteOf = ({ time }) => (time * 1000 - NOON) / MINUTE;
const sound = (minute: number) => shower(at(minute));
const dry: Rain = () => 0;

async function startFeed(minutes: number[], rainAt: (minute: number) => Rain) {
  const folder = tempFolder();
  function drop(minute: number, rain = rainAt(minute)) {
    writeFileSync(path.join(folder, '.draft'), file(at(minute), rain));
    renameSync(path.join(folder, '.draft'), path.join(folder, stampOf(at(minute))));
  }
  minutes.forEach((minute) => drop(minute));
  async function start() {
    const backend = await startBackend(
      { RADAR_FEEDS: folder },
      { clock: { now: at(minutes.at(-1)) } },
    );
    return {
      ...backend,
      past: async () => (await backend.frames()).past.map(minuteOf),
      health: async () => (await backend.get('/health')).json().radar.feeds[0],
    };
  }
  return { ...(await start()), drop, start };
}

describe.each([
  ['frozen', sound(0), 'it repeats an earlier picture'],
  ['blank', dry, 'it is blank, although the rain before it can neither have faded nor left'],
])('a feed that goes %s', (fault, picture, reason) => {
  const rainAt = (minute: number) => (minute > 0 ? picture : sound(minute));

  it('is as old as its last sound scan, says why once, and recovers', async () => {
    const { past, health, drop, clock, logs, frames } = await startFeed([-10, -5, 0], rainAt);
    await expect.poll(past, PATIENCE).toEqual([-10, -5, 0]);
    const before = await frames(HERE);
    clock.now = at(5);
    drop(5);
    const time = '2027-01-06T12:05:00Z';
    await expect
      .poll(health, PATIENCE)
      .toMatchObject({ ageMinutes: 5, setAside: [{ time, fault, reason }] });
    expect(await frames(HERE)).toEqual(before);

    clock.now = at(10);
    drop(10, sound(10));
    await expect.poll(past, PATIENCE).toEqual([-10, -5, 0, 10]);
    expect(logs).toEqual([`Radar feed 1: set aside the scan of ${time}: ${reason}`]);
  });

  it('gives no nowcast after an hour of it, from the first answer after a restart', async () => {
    const { frames, health, logs } = await startFeed(every(5, -10, 60), rainAt);
    expect((await frames()).nowcast).toEqual([]);
    await expect.poll(health, PATIENCE).toMatchObject({ ageMinutes: 60, stale: true });
    await expect
      .poll(() => logs, PATIENCE)
      .toContainEqual(expect.stringContaining('60 min old, stale'));
  });
});

describe('a feed', () => {
  it('stays frozen when its last sound scan has left the two hours', async () => {
    const { past, health, drop, clock } = await startFeed([-5, 0, 5, 60], (minute) =>
      sound(Math.min(0, minute)),
    );
    await expect.poll(past, PATIENCE).toEqual([-5, 0]);
    clock.now = at(130);
    drop(130);
    await expect
      .poll(async () => (await health()).setAside.at(-1).time, PATIENCE)
      .toContain('14:10');
    expect([await past(), (await health()).ageMinutes]).toEqual([[], 130]);
  });

  it('bridges a lost radar, gives it up when it stays away, and says both', async () => {
    const lost: (minute: number) => Rain = (minute) => (col, row) =>
      minute > 0 && Math.hypot(col - 70, row - 100) < 45 ? null : sound(minute)(col, row);
    const { past, health, drop, clock, logs, point } = await startFeed(every(5, -10, 10), lost);
    await expect.poll(past, PATIENCE).toHaveLength(5);
    const rateAt = async (minute: number) =>
      (await point(spot(70, 100))).series.find((sample) => minuteOf(sample) === minute).mmPerHour;
    expect(await rateAt(10)).toBeGreaterThan(2.5);
    const dropout = { lat: 52, lon: 4.7, lastSeen: '2027-01-06T12:00:00Z' };
    expect((await health()).dropouts).toMatchObject([{ ...dropout, bridged: true }]);

    clock.now = at(35);
    every(5, 15, 35).forEach((minute) => drop(minute));
    await expect.poll(past, PATIENCE).toHaveLength(10);
    expect((await health()).dropouts).toMatchObject([{ ...dropout, bridged: false }]);
    expect((await point(spot(70, 100))).series.slice(8).map(({ mmPerHour }) => mmPerHour)).toEqual(
      Array(26).fill(null),
    );
    expect(logs).toEqual([
      expect.stringMatching(/12:05:00Z lacks \d+ km² around 52,4.7: bridged/),
      expect.stringMatching(/12:30:00Z lacks \d+ km² around 52,4.7: unknown now/),
    ]);
  });

  it('takes clutter off the map and out of the answer, as a second backend does, after a backfill too', async () => {
    const cluttered =
      (minute: number): Rain =>
      (col, row) =>
        Math.hypot(col - 150, row - 30) < 3 ? 9 + (minute % 10) / 5 : sound(minute)(col, row);
    const { past, drop, frames, start, colourAt, health } = await startFeed([0], cluttered);
    const farm = spot(150, 30);
    await expect.poll(past, PATIENCE).toEqual([0]);
    every(5, -25, -5).forEach((minute) => drop(minute));
    await expect.poll(past, PATIENCE).toHaveLength(6);

    const list = await frames(farm);
    expect(list.series.filter(({ mmPerHour }) => mmPerHour > 0)).toEqual([]);
    expect(await colourAt(list.past[5].path, farm, 9)).toEqual(CLEAR);
    expect((await health()).clutterCells).toBe(25);
    const other = await start();
    await expect.poll(() => other.frames(farm), PATIENCE).toEqual(list);
  });

  it('has no frames in a gap of 75 minutes, and calls the rain there unknown', async () => {
    const { past, point } = await startFeed([-85, -80, -5, 0], (minute) => () => 9 + minute / 10);
    await expect.poll(past, PATIENCE).toEqual([-85, -80, -5, 0]);
    const series = (await point(HERE)).series.filter((sample) => minuteOf(sample) <= 0);
    expect(series.map(minuteOf)).toEqual(every(5, -85, 0));
    expect(series.filter(({ mmPerHour }) => mmPerHour === null).map(minuteOf)).toEqual(
      every(5, -75, -10),
    );
  });

  it('reads a file again that is corrected under the same name, and judges it anew', async () => {
    const { past, drop, health, point } = await startFeed([-10, -5, 0], (minute) =>
      minute < 0 ? sound(minute) : dry,
    );
    await expect.poll(past, PATIENCE).toEqual([-10, -5]);
    drop(0, sound(0));
    await expect.poll(past, PATIENCE).toEqual([-10, -5, 0]);
    expect(await health()).not.toHaveProperty('setAside');
    drop(0, (col, row) => (col === 60 && row === 100 ? 7.7 : sound(0)(col, row)));
    await expect.poll(async () => (await point(HERE)).series[2].mmPerHour, PATIENCE).toBe(7.7);
  });
});

it('the demo leaves a hole in a real radar unknown, and invents no scans for it', async () => {
  const folder = tempFolder();
  for (const minute of [-40, -35, -5, 0]) {
    const rain: Rain = (col) => (minute > -35 && col < 100 ? null : 0);
    writeFileSync(path.join(folder, `${minute}`), file(at(minute), rain));
  }
  const { source, series } = await (
    await startBackend({ RADAR_REPLAY: folder }, { demo: true })
  ).point(HERE);
  expect([source.kind, series.at(-1).mmPerHour]).toEqual(['radar', null]);
});

describe('the nowcast command', () => {
  const CENTRE = { lat: 0, lon: 0 };
  const geometry = squareAround(CENTRE, 200, 100);

  async function eventFolder(rain) {
    const folder = tempFolder();
    const scans = scansOf(rain, { ...geometry, cellKm: { x: 2, y: 2 } }, [0, 10, 20, 30]);
    await writeEvent(folder, { ...geometry, stepMinutes: 10 }, scans);
    return folder;
  }

  async function run(folder: string, spots = [CENTRE]) {
    const stderr = vi.spyOn(console, 'error').mockImplementation(() => undefined);
    onTestFinished(() => stderr.mockRestore());
    const printed = await runNowcast({ folder, minutes: 60, at: spots });
    return { ...JSON.parse(printed), stderr: stderr.mock.calls.flat() };
  }

  it('starts from the last sound scan, and gives its time', async () => {
    const { time, points, stderr } = await run(
      await eventFolder((x, y, minute) => (minute < 30 ? storm(x - 80 - minute, y - 100) : 0)),
    );
    expect([time, points[0].dryMinutes]).toEqual(['1970-01-01T00:20:00Z', 0]);
    expect(stderr).toEqual([expect.stringContaining('set aside the scan of 1970-01-01T00:30:00Z')]);
  });

  it('skips a missing and an unreadable frame with a line each, and stops only when none is left', async () => {
    const folder = await eventFolder((x, y, minute) => storm(x - 80 - minute, y - 100));
    rmSync(frameFile(folder, 30 * MINUTE));
    writeFileSync(frameFile(folder, 10 * MINUTE), 'junk');
    const { time, stderr } = await run(folder);
    expect(time).toBe('1970-01-01T00:20:00Z');
    expect(stderr).toEqual(
      ['0030', '0010'].map((name) => expect.stringContaining(`${name}.u16.gz can't be read`)),
    );
    for (const minute of [0, 20]) rmSync(frameFile(folder, minute * MINUTE));
    await expect(run(folder)).rejects.toThrow('none of its frames can be read');
  });
});
