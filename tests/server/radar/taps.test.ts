import { writeFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';

import { RAIN_BANDS } from '@/core/radar/rain/palette';
import { MINUTE } from '@/core/time';
import { hasRecordedData, recorded } from '@/tests/support/recorded';
import { startStandIn } from '@/tests/support/stand-in';

import { NOON, startBackend, tempFolder } from './support/backend';
import { area, type Rain } from './support/files';
import { CLEAR, legendColour } from './support/tiles';

const HOLLAND = area();
const COLOURS = [CLEAR, ...RAIN_BANDS.map(({ rgba }) => rgba)].map(String);

/** From dry to a cloudburst between one cell and the next. */
const speckled: Rain = (col, row) => [0, 0, 0.3, 2, 9, 80][(col * col + 7 * row * col + row) % 6];

/** The rain moves a row from scan to scan, or it would be taken for clutter. */
function replayOf(rain: Rain) {
  const folder = tempFolder();
  for (const step of [0, 1, 2]) {
    const time = NOON + (step - 2) * 5 * MINUTE;
    const moved: Rain = (col, row) => rain(col, row + step);
    writeFileSync(path.join(folder, `${time}`), HOLLAND.file(time, moved));
  }
  return folder;
}

/** Taps 200 spots within `reach` degrees, and gives how many bands each answer is from its pixel. */
async function tapAround({ frames, point, colourAt }, centre, reach: number) {
  const { id, past, nowcast, source } = await frames(centre);
  const all = [...past, ...nowcast];
  const offset = fc.noBias(fc.integer({ min: -1e4 * reach, max: 1e4 * reach }));
  const anyFrame = fc.noBias(fc.nat(Math.min(all.length, past.length + 6) - 1));
  const gaps = [];
  let wet = 0;
  for (const [north, east, index] of fc.sample(fc.tuple(offset, offset, anyFrame), 200)) {
    const spot = { lat: centre.lat + north / 1e4, lon: centre.lon + east / 1e4 };
    const { time, mmPerHour } = (await point(spot, id)).series[index];
    expect([time, typeof mmPerHour]).toEqual([all[index].time, 'number']);
    const drawn = COLOURS.indexOf(String(await colourAt(all[index].path, spot, source.maxZoom)));
    gaps.push(Math.abs(drawn - COLOURS.indexOf(String(legendColour(mmPerHour)))));
    if (drawn > 0) wet++;
  }
  expect(wet).toBeGreaterThan(20);
  return gaps.filter((gap) => gap > 0);
}

describe("a tapped spot's rain is in its colour's band", () => {
  it('on a replay with the sharpest edges', async () => {
    const backend = await startBackend({ RADAR_REPLAY: replayOf(speckled) });
    expect(await tapAround(backend, HOLLAND.spot(100, 100), 0.3)).toEqual([]);
  });

  it.skipIf(!hasRecordedData)('on a recorded squall', async () => {
    const RADAR_REPLAY = recorded('radar', 'events', 'mrms-20190610-southeast');
    const backend = await startBackend({ RADAR_REPLAY });
    expect(await tapAround(backend, { lat: 28.67, lon: -81.21 }, 0.4)).toEqual([]);
  });

  it('anywhere on a model map, which costs no more calls', async () => {
    const standIn = await startStandIn();
    onTestFinished(standIn.close);
    standIn.script = {
      now: () => NOON,
      values: (_, { lat, lon }) => ({ precipMm: Math.max(0, 9 * Math.sin(9 * lat + 7 * lon)) }),
    };
    const backend = await startBackend({ OPEN_METEO_URL: standIn.url });
    expect(await tapAround(backend, { lat: 1.29, lon: 103.85 }, 1.2)).toEqual([]);
    expect(standIn.requests).toHaveLength(2);
  });
});

describe('a frame list', () => {
  const inside = HOLLAND.spot(150, 100);
  const halfSeen: Rain = (col) => (col < 100 ? null : 3);

  it("carries its spot's rain, as the point route gives it", async () => {
    const { frames, point } = await startBackend({ RADAR_REPLAY: replayOf(halfSeen) });
    const list = await frames(inside);
    expect(list.series[0]).toEqual({ time: list.past[0].time, mmPerHour: 3, chance: 1 });
    expect(list).toMatchObject(await point(inside));
    expect(list).toMatchObject(await point(inside, list.id));
  });

  it('answers for its hatching and beyond its edge, where the demo would have rain', async () => {
    const RADAR_REPLAY = replayOf(halfSeen);
    const { frames, point } = await startBackend({ RADAR_REPLAY }, { demo: true });
    const { id, source, series } = await frames(inside);
    const unknown = series.map(({ time }) => ({ time, mmPerHour: null, chance: null }));
    for (const spot of [HOLLAND.spot(5, 100), { lat: -30, lon: -170 }]) {
      expect(await point(spot, id)).toMatchObject({ source, series: unknown });
    }
  });

  it('answers from its own frames after newer scans have replaced them', async () => {
    const { frames, point, clock } = await startBackend({}, { demo: true });
    const old = await frames(inside);
    clock.now += 10 * MINUTE;
    expect((await frames(inside)).past[0].time).toBeGreaterThan(old.past[0].time);
    expect((await point(inside, old.id)).series).toEqual(old.series);
  });
});
