import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { MINUTE } from '@/core/time';
import { runNowcast } from '@/server/radar/commands/nowcast';
import { createGrid } from '@/server/radar/grid/geometry';
import { readEvent, readEventScan, writeEvent } from '@/server/radar/readers/event-folder';
import { squareAround } from '@/server/radar/sources/region';

import { NOON, tempFolder } from '../support/backend';
import { area, shower } from '../support/files';

const GEOMETRY = squareAround({ lat: -34, lon: 151 }, 200, 200);
const spot = (col, row) => createGrid(GEOMETRY).coordinatesAt({ col, row });

/** The shower, in ten-minute steps up to noon. */
async function eventFolder(frames: number) {
  const folder = tempFolder();
  const scans = Array.from({ length: frames }, (_, index) => {
    const time = NOON + (index + 1 - frames) * 10 * MINUTE;
    const rain = shower(time);
    const cells = new Uint16Array(200 * 200).map(
      (_, at) => 100 * rain(at % 200, Math.floor(at / 200)),
    );
    return { time, cells };
  });
  await writeEvent(folder, { ...GEOMETRY, stepMinutes: 10 }, scans);
  return folder;
}

async function centreOfRain(folder: string, minutes: number) {
  const { cells } = await readEventScan(folder, GEOMETRY, NOON + minutes * MINUTE);
  const wet = [...cells.keys()].filter((at) => cells[at] >= 100 && cells[at] < 65_535);
  return wet.reduce((sum, at) => sum + (at % 200), 0) / wet.length;
}

test("--out writes an event at the folder's own step, in which the shower moves on", async () => {
  const out = path.join(tempFolder(), 'forecast');
  await runNowcast({ folder: await eventFolder(4), out, minutes: 60 });
  expect(await readEvent(out)).toMatchObject({
    ...GEOMETRY,
    stepMinutes: 10,
    times: [10, 20, 30, 40, 50, 60].map((minutes) => NOON + minutes * MINUTE),
  });
  expect(await centreOfRain(out, 60)).toBeCloseTo(120, -1);
});

test("it takes a provider's files too", async () => {
  const [folder, out] = [tempFolder(), tempFolder()];
  for (const time of [-10, -5, 0].map((minutes) => NOON + minutes * MINUTE)) {
    writeFileSync(path.join(folder, `${time}`), area().file(time, shower(time)));
  }
  expect(await runNowcast({ folder, out, minutes: 30 })).toBe(`Wrote 6 frames to ${out}`);
  expect(await centreOfRain(out, 30)).toBeCloseTo(90, -1);
});

test('--out replaces an earlier forecast whole, and never a recording', async () => {
  const [folder, other, out] = [await eventFolder(2), await eventFolder(3), tempFolder()];
  await runNowcast({ folder, out, minutes: 60 });
  await runNowcast({ folder, out, minutes: 20 });
  expect(readdirSync(out)).toHaveLength(3);

  await expect(runNowcast({ folder, out: other, minutes: 60 })).rejects.toThrow('recording');
  expect(readdirSync(other)).toHaveLength(4);
  await expect(runNowcast({ folder, out: `${folder}/.`, minutes: 60 })).rejects.toThrow('--out');
});

test('it refuses to do nothing', async () => {
  const folder = await eventFolder(2);
  await expect(runNowcast({ folder, minutes: 60 })).rejects.toThrow('--at');
  await expect(runNowcast({ folder, out: tempFolder(), minutes: 5 })).rejects.toThrow('--minutes');
});

test('--at words each point, in order', async () => {
  const at = [spot(60, 100), spot(100, 100), spot(190, 10), { lat: 0, lon: 0 }];
  const printed = await runNowcast({ folder: await eventFolder(4), minutes: 60, at });
  const [under, ahead, aside, outside] = JSON.parse(printed).points;
  expect(under).toMatchObject({ ...at[0], arrival: null, dryMinutes: 0 });
  expect(under.headline).toMatch(/rain/);
  expect(ahead.headline).toMatch(/^Heavy rain in/);
  expect(ahead.headline + ahead.detail).toContain(
    `in ${ahead.arrival.from}–${ahead.arrival.to} min`,
  );
  expect(aside).toMatchObject({ headline: 'Dry for two hours', dryMinutes: 120 });
  expect(outside).toMatchObject({ headline: 'No radar here', arrival: null, dryMinutes: 0 });
});
