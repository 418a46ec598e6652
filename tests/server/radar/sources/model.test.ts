import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { distanceKm } from '@/core/geo';
import { requestJson } from '@/core/http';
import { framesReplySchema } from '@/core/radar/api';
import { DAY, HOUR, MINUTE } from '@/core/time';
import { regionCentre } from '@/server/radar/sources/region';
import { forecastReply } from '@/tests/support/weather';

import { NOON } from '../support/backend';
import { MAP_CALLS, PORTO, spotsIn, startModel } from '../support/model';
import { CLEAR, legendColour } from '../support/tiles';

const elsewhere = (index: number) => ({ lat: 0, lon: 10 * index });

describe('the model map', () => {
  it.each([PORTO, { lat: -16.8, lon: 179.99 }, { lat: 78.2, lon: 15.6 }])(
    'shows two hours either way at $lat, $lon for under 100 calls',
    async (spot) => {
      const { frames, point, colourAt, calls } = await startModel();
      const { past, nowcast, source } = await frames(spot);
      const times = [...past, ...nowcast].map(({ time }) => time);
      expect(times).toEqual(
        Array.from({ length: 17 }, (_, step) => NOON / 1000 + (step - 8) * 900),
      );
      expect(past).toHaveLength(9);
      expect(source).toMatchObject({ kind: 'model', credit: 'Open-Meteo', stepMinutes: 15 });
      expect(await colourAt(nowcast[0].path, spot, source.maxZoom)).toEqual(legendColour(4));
      const { series } = await point(spot);
      expect(series.map(({ time }) => time)).toEqual(times);
      expect(series[0].mmPerHour).toBeCloseTo(4, 0);
      expect(calls()).toBe(MAP_CALLS);
    },
  );

  it('puts rain where and when the provider has it', async () => {
    const { frames, point, colourAt } = await startModel({}, (time, { lat, lon }) => ({
      precipMm: time > NOON + HOUR && lat > PORTO.lat - 0.4 && lon < PORTO.lon + 0.4 ? 8 : 0,
    }));
    const { path } = (await frames(PORTO)).nowcast.at(-1);
    const { series } = await point(PORTO);
    expect(series.find(({ mmPerHour }) => mmPerHour > 1).time).toBe((NOON + HOUR) / 1000);
    expect(await colourAt(path, { lat: 42, lon: -9.6 }, 7)).toEqual(legendColour(32));
    expect(await colourAt(path, { lat: 40.2, lon: -9.6 }, 7)).toEqual(CLEAR);
    expect(await colourAt(path, { lat: 42, lon: -7.4 }, 7)).toEqual(CLEAR);
  });

  it('keeps drizzle that quartered sums round away', async () => {
    const { frames, point, standIn } = await startModel();
    const { hourly } = forecastReply({ precipMm: 0.1 }, { now: NOON });
    const { minutely_15, timezone } = forecastReply({ precipMm: 0 }, { now: NOON });
    const reply = {
      utc_offset_seconds: 0,
      timezone,
      minutely_15,
      hourly: { time: hourly.time, precipitation: hourly.precipitation },
    };
    standIn.script.intercept = (url) => ({ body: spotsIn(url).map(() => reply) });
    await frames(PORTO);
    const { series } = await point(PORTO);
    expect(series.map(({ mmPerHour }) => mmPerHour)).toEqual(Array(17).fill(0.1));
  });

  it("is the same for everyone nearby, and never asks for anyone's position", async () => {
    const { frames, standIn } = await startModel({}, (_time, spot) => ({
      precipMm: distanceKm(spot, PORTO) < 1 ? 11 : 0.1,
    }));
    const [here, nextDoor] = [await frames(PORTO), await frames({ lat: 41.2, lon: -8.6 })];
    expect(nextDoor).toEqual(here);
    expect(new Set(here.series.map(({ mmPerHour }) => mmPerHour))).toEqual(new Set([0.4]));
    expect(standIn.requests.flatMap(spotsIn)).not.toContain(String(PORTO.lat));
  });

  it('is fetched only for a frame list with a point that does not ask for radar alone', async () => {
    const { frames, point, calls, get } = await startModel();
    const none = { id: null, past: [], nowcast: [], series: [], source: null };
    const radarOnly = async () =>
      (await get('/radar/frames?lat=41.15&lon=-8.61&only=radar')).json();
    expect(await frames()).toMatchObject(none);
    expect(await point(PORTO)).toEqual({ series: [], source: null, motion: null });
    expect(await radarOnly()).toMatchObject(none);
    expect(calls()).toBe(0);
    await frames(PORTO);
    expect(await radarOnly()).toMatchObject(none);
  });

  it('is reported as unavailable while the provider hangs, before the app gives up', async () => {
    const { app, standIn } = await startModel();
    standIn.script.intercept = () => ({ delayMs: HOUR });
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const reply = await requestJson(`${url}/radar/frames?lat=1&lon=2`, framesReplySchema);
    expect(reply.unavailable).toBe('provider');
  });

  it('starts no worker thread until a tile is asked for', async () => {
    const { frames, point, colourAt } = await startModel();
    const threads = () => process.report.getReport().workers.length;
    const { past } = await frames(PORTO);
    await point(PORTO);
    expect(threads()).toBe(0);
    await colourAt(past[0].path, PORTO, 7);
    expect(threads()).toBe(1);
  });

  it('is shared by neighbours, and kept for three hours and across restarts', async () => {
    const { frames, restart, clock, calls } = await startModel();
    const [first] = await Promise.all([frames(PORTO), frames({ lat: 41.2, lon: -8.6 })]);
    expect(calls()).toBe(MAP_CALLS);
    const later = await restart();
    expect(await later.frames(PORTO)).toEqual(first);
    clock.now += 3 * HOUR - MINUTE;
    expect((await later.frames(PORTO)).nowcast).toHaveLength(8);
    expect(calls()).toBe(MAP_CALLS);
    clock.now += MINUTE;
    await later.frames(PORTO);
    expect(calls()).toBe(2 * MAP_CALLS);
  });

  it('is fetched again when its saved copy is damaged', async () => {
    const { frames, restart, DATA_DIR } = await startModel();
    const first = await frames(PORTO);
    const folder = path.join(DATA_DIR, 'cache');
    for (const name of readdirSync(folder)) writeFileSync(path.join(folder, name), '{"quar');
    expect(await (await restart()).frames(PORTO)).toEqual(first);
  });

  it.each([{ status: 503 }, { status: 429 }, { body: '[{"latitude":nan' }])(
    'outlasts a provider that answers %o, then says why there is none',
    async (answer) => {
      const { frames, standIn, clock, logs } = await startModel();
      await frames(PORTO);
      standIn.script.intercept = () => answer;
      clock.now += 5.9 * HOUR;
      expect((await frames(PORTO)).nowcast).toHaveLength(8);
      clock.now += HOUR;
      expect(await frames(PORTO)).toMatchObject({ past: [], unavailable: 'provider' });
      expect(logs.join()).not.toMatch(/\d\.\d/);
    },
  );

  it('can be given a finer lattice', async () => {
    const { frames, calls } = await startModel({ RADAR_MODEL_POINTS: '225' });
    expect((await frames(PORTO)).past).toHaveLength(9);
    expect(calls()).toBe(221);
  });

  it('is centred near any point on Earth', () => {
    const degrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
    fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lon) => {
        expect(distanceKm({ lat, lon }, regionCentre({ lat, lon }, 100))).toBeLessThan(90);
      }),
    );
  });
});

describe('the budget', () => {
  it("leaves a greedy caller's neighbours their turn, and says when it is spent", async () => {
    const { frames, clock } = await startModel();
    const ask = async (index: number, caller: string) =>
      (await frames(elsewhere(index), caller)).unavailable;
    for (const index of [1, 2, 3]) expect(await ask(index, `2001:db8::${index}`)).toBeUndefined();
    expect(await ask(4, '2001:db8::4')).toBe('budget');
    expect(await ask(4, '192.0.2.1')).toBeUndefined();
    expect(await ask(5, '192.0.2.2')).toBe('budget');
    clock.now += MINUTE;
    expect(await ask(5, '192.0.2.2')).toBeUndefined();
  });

  it('holds across a restart, and starts again the next day', async () => {
    const { frames, restart, clock } = await startModel({ RADAR_MODEL_CALLS_PER_DAY: '100' });
    await frames(elsewhere(1));
    const later = await restart();
    expect((await later.frames(elsewhere(2))).unavailable).toBe('budget');
    clock.now += DAY / 2;
    expect((await later.frames(elsewhere(2))).unavailable).toBeUndefined();
  });

  it("isn't spent by an outage", async () => {
    const { frames, standIn, clock } = await startModel({ RADAR_MODEL_CALLS_PER_DAY: '100' });
    standIn.script.intercept = () => ({ status: 502 });
    expect((await frames(PORTO)).unavailable).toBe('provider');
    standIn.script.intercept = undefined;
    clock.now += MINUTE;
    expect((await frames(PORTO)).past).toHaveLength(9);
  });

  it.each([
    { spoilt: 'every reply', fewestSpots: 1, mostCalls: 50, backIn: MINUTE },
    { spoilt: 'replies for many spots', fewestSpots: 2, mostCalls: 600, backIn: 15 * MINUTE },
  ])('outlasts 40 minutes of junk in $spoilt', async ({ fewestSpots, mostCalls, backIn }) => {
    const { frames, standIn, clock, calls, get } = await startModel();
    standIn.script.intercept = (url) =>
      spotsIn(url).length >= fewestSpots ? { body: '[{"latitude":nan' } : undefined;
    for (const end = clock.now + 40 * MINUTE; clock.now < end; clock.now += MINUTE / 4) {
      expect((await frames(PORTO)).unavailable).toBe('provider');
    }
    expect(calls()).toBeLessThan(mostCalls);
    expect((await get('/health')).json().radar.modelCallsToday).toBe(calls());
    standIn.script.intercept = undefined;
    clock.now += backIn;
    expect((await frames(PORTO)).past).toHaveLength(9);
  });

  it('counts a fine lattice that breaks off after its first part', async () => {
    const { frames, standIn, get } = await startModel({ RADAR_MODEL_POINTS: '121' });
    standIn.script.intercept = (url) => (spotsIn(url).length === 16 ? { status: 503 } : undefined);
    expect((await frames(PORTO)).unavailable).toBe('provider');
    expect((await get('/health')).json().radar.modelCallsToday).toBe(117);
  });

  it('waits for as long as a provider over its limit asks', async () => {
    const { frames, standIn, clock, calls } = await startModel();
    const reason = 'Hourly API request limit exceeded.';
    standIn.script.intercept = () => ({ status: 429, body: { error: true, reason } });
    await frames(PORTO);
    standIn.script.intercept = undefined;
    clock.now += 50 * MINUTE;
    expect([(await frames(PORTO)).unavailable, calls()]).toEqual(['provider', 1]);
    clock.now += 10 * MINUTE;
    expect((await frames(PORTO)).past).toHaveLength(9);
  });
});
