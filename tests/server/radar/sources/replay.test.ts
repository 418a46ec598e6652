import { writeFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { DAY, MINUTE } from '@/core/time';
import { demoRainRate } from '@/server/demo/showers';
import { frameFile, writeEvent } from '@/server/radar/readers/event-folder';
import { squareAround } from '@/server/radar/sources/region';

import { NOON, startBackend, tempFolder } from '../support/backend';
import { operaFiles, writeFiles } from '../support/feeds';
import { shower } from '../support/files';
import { ODIM_SPOTS } from '../support/hdf5';
import { legendColour } from '../support/tiles';

const CENTRE = { lat: 60, lon: 25 };
const GEOMETRY = squareAround(CENTRE, 200, 200);
const PATIENCE = { timeout: 30_000 };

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

describe('a replay', () => {
  it('starts with history behind it, follows the clock and starts again at its end', async () => {
    const clock = { now: NOON + 400 * DAY };
    const { frames } = await startBackend({ RADAR_REPLAY: await eventFolder(9) }, { clock });
    const ages = async () =>
      (await frames(CENTRE)).past.map(({ time }) => (clock.now - time * 1000) / MINUTE);
    expect(await ages()).toEqual([40, 30, 20, 10, 0]);
    expect((await frames(CENTRE)).nowcast).toHaveLength(24);
    clock.now += 21 * MINUTE;
    await expect.poll(ages, PATIENCE).toEqual([61, 51, 41, 31, 21, 11, 1]);
    clock.now += 30 * MINUTE;
    await expect.poll(ages, PATIENCE).toEqual([40, 30, 20, 10, 0]);
  });

  it('goes on past a damaged frame', async () => {
    const folder = await eventFolder(4);
    writeFileSync(frameFile(folder, NOON - 10 * MINUTE), 'junk');
    const { frames, logs } = await startBackend({ RADAR_REPLAY: folder });
    expect((await frames()).past).toHaveLength(3);
    expect(logs).toEqual([expect.stringContaining("202701061150.u16.gz can't be read")]);
  });

  it("plays the best product among a provider's files", async () => {
    const files = [...(await operaFiles('RATE', [-15, 0])), ...(await operaFiles('ACRR', [0, 15]))];
    const { point, logs } = await startBackend({ RADAR_REPLAY: writeFiles(files) });
    expect((await point(ODIM_SPOTS[0])).series[0].mmPerHour).toBe(0);
    expect(logs).toEqual([expect.stringContaining('passing over 60-minute accumulation')]);
  });

  it('refuses a folder with nothing to play', async () => {
    await expect(startBackend({ RADAR_REPLAY: tempFolder() })).rejects.toThrow(
      /^RADAR_REPLAY can't be played: .* no radar file\.$/,
    );
  });
});

describe('the demo', () => {
  it("shows the demo's own showers, on the map and at the point alike", async () => {
    const singapore = { lat: 1.29, lon: 103.85 };
    const clock = { now: NOON + 90 * MINUTE };
    const { frames, point, colourAt } = await startBackend({}, { demo: true, clock });
    const { past, nowcast, source } = await frames(singapore);
    const { series } = await point(singapore);
    expect([source.kind, past.length, nowcast.length]).toEqual(['demo', 24, 24]);
    expect(series.map(({ time }) => time)).toEqual([...past, ...nowcast].map(({ time }) => time));
    const { mmPerHour } = series[23];
    expect(mmPerHour / demoRainRate(singapore.lat, singapore.lon, clock.now)).toBeCloseTo(1, 0);
    expect(await colourAt(past[23].path, singapore, source.maxZoom)).toEqual(
      legendColour(mmPerHour),
    );

    clock.now += 5 * MINUTE;
    expect((await frames(singapore)).past.slice(0, -1)).toEqual(past.slice(1));
  });

  it('has data on 180° and at the pole, and gives way to a replay', async () => {
    const RADAR_REPLAY = await eventFolder(4);
    const { point } = await startBackend({ RADAR_REPLAY }, { demo: true });
    for (const spot of [
      { lat: -16.8, lon: 180 },
      { lat: -90, lon: 0 },
    ]) {
      const { series, source } = await point(spot);
      expect(source.kind).toBe('demo');
      expect(series.slice(0, 30).map(({ mmPerHour }) => mmPerHour)).not.toContain(null);
    }
    expect((await point(CENTRE)).source.kind).toBe('radar');
  });
});
