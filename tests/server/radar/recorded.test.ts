import { readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { NO_RADAR_RGBA } from '@/core/radar/palette';
import { inspect } from '@/server/radar/commands/inspect';
import { hasRecordedData, recorded } from '@/tests/support/recorded';

import { startBackend, tempFolder } from './support/backend';
import { CLEAR, legendColour } from './support/tiles';

const formats = hasRecordedData ? readdirSync(recorded('radar/formats')) : [];
const samples = formats.flatMap((format) => {
  const folder = recorded('radar/formats', format);
  const { files } = JSON.parse(readFileSync(path.join(folder, 'expected.json'), 'utf8'));
  return files.map((sample, index) => ({ ...sample, index, path: path.join(folder, sample.file) }));
});

const near = (rate: number | null, digits: number) =>
  rate === null ? null : expect.closeTo(rate, digits);

describe.skipIf(!hasRecordedData)('recorded provider files', () => {
  it.each(samples)('$file matches its probes', async ({ path, time, width, height, probes }) => {
    expect(await inspect(path, probes)).toEqual({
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
      const folder = tempFolder();
      symlinkSync(sample.path, path.join(folder, sample.file));
      const { frames, point, colourAt } = await startBackend({ RADAR_REPLAY: folder });
      const { past, source } = await frames();
      for (const { mmPerHour, ...spot } of sample.probes) {
        const rate = (await point(spot)).series[0]?.mmPerHour ?? null;
        expect(rate).toEqual(near(mmPerHour && Math.min(mmPerHour, 655.34), 2));
        const colours = rate === null ? [CLEAR, NO_RADAR_RGBA] : [legendColour(rate)];
        expect(colours).toContainEqual(await colourAt(past[0].path, spot, source.maxZoom));
      }
    },
  );
});
