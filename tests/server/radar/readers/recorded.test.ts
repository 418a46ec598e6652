import { readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { clamp } from '@/core/numbers';
import { NO_RADAR_RGBA } from '@/core/radar/rain/palette';
import { inspect } from '@/server/radar/commands/inspect';
import { hasRecordedData, recorded } from '@/tests/support/recorded';

import { startBackend, tempFolder } from '../support/backend';
import { CLEAR, legendColour } from '../support/tiles';

const formats = hasRecordedData ? readdirSync(recorded('radar/formats')) : [];

function samplesIn(name: string) {
  if (!hasRecordedData) return [];
  const folder = recorded('radar', name);
  const { files } = JSON.parse(readFileSync(path.join(folder, 'expected.json'), 'utf8'));
  return files.map((sample, index) => ({ ...sample, index, path: path.join(folder, sample.file) }));
}

const samples = formats.flatMap((format) => samplesIn(`formats/${format}`));

function replayOf(sample) {
  const folder = tempFolder();
  symlinkSync(sample.path, path.join(folder, sample.file));
  return startBackend({ RADAR_REPLAY: folder });
}

const near = (rate: number | null, digits: number) =>
  rate === null ? null : expect.closeTo(rate, digits);

describe.skipIf(!hasRecordedData)('recorded provider files', () => {
  it.each(samples)('$file matches its probes', async ({ path, time, width, height, probes }) => {
    expect(await inspect(path, probes)).toMatchObject({
      time,
      width,
      height,
      points: probes.map(({ lat, lon, mmPerHour }) => ({
        lat,
        lon,
        mmPerHour: near(mmPerHour, 2),
      })),
    });
  });

  it.each(samples.filter(({ index }) => index === 0))(
    '$file gives the same in its tiles and at the point',
    async (sample) => {
      const { frames, point, colourAt } = await replayOf(sample);
      const { past, source } = await frames();
      for (const { mmPerHour, ...spot } of sample.probes) {
        const rate = (await point(spot)).series[0]?.mmPerHour ?? null;
        expect(rate).toEqual(near(mmPerHour && Math.min(mmPerHour, 655.34), 2));
        const colours = rate === null ? [CLEAR, NO_RADAR_RGBA] : [legendColour(rate)];
        expect(colours).toContainEqual(await colourAt(past[0].path, spot, source.maxZoom));
      }
    },
  );

  // Each probe allows the least to the most rain around it, since corners can be half a cell off.
  it.each(samplesIn('national'))('$file has its rain in the right places', async (sample) => {
    const { time, points } = await inspect(sample.path, sample.probes);
    const { frames, point, colourAt } = await replayOf(sample);
    const { past, source } = await frames();
    expect(time).toBe(sample.time);
    expect(source.credit).not.toContain('Weather radar');
    for (const [index, { mmPerHour: range, ...spot }] of sample.probes.entries()) {
      const served = (await point(spot)).series[0]?.mmPerHour ?? null;
      for (const rate of [points[index].mmPerHour, served]) {
        expect(rate).toEqual(range && near(clamp(rate, ...range), 1.9));
      }
      const colours = served === null ? [CLEAR, NO_RADAR_RGBA] : [legendColour(served)];
      expect(colours).toContainEqual(await colourAt(past[0].path, spot, source.maxZoom));
    }
  });
});
