import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { describe, expect, it } from 'vitest';

import { HOUR, MINUTE } from '@/core/time';

import { NOON, startBackend } from '../support/backend';
import { MAP_CALLS, PORTO, startModel } from '../support/model';
import { CLEAR, legendColour } from '../support/tiles';

const AT_PORTO = `/radar/frames?lat=${PORTO.lat}&lon=${PORTO.lon}`;

const nextDay = async ({ get }) => (await get(`${AT_PORTO}&range=24h`)).json();
const timesOf = ({ past, nowcast }) => [...past, ...nowcast].map(({ time }) => time * 1000);
const hoursFrom = (start: number) => Array.from({ length: 25 }, (_, hour) => start + hour * HOUR);

/** The released format holds only `fetchedAt` and `quarters`. */
function dropStoredHours(dataDir: string) {
  const folder = path.join(dataDir, 'cache');
  const [name] = readdirSync(folder).filter((name) => name.startsWith('lattice-'));
  const { value, until } = deserialize(readFileSync(path.join(folder, name)));
  const { fetchedAt, quarters } = value;
  writeFileSync(path.join(folder, name), serialize({ value: { fetchedAt, quarters }, until }));
}

describe("the model's next day", () => {
  it('has a frame for each hour, with the rain that the provider stamps with its end', async () => {
    const backend = await startModel({}, (time) => ({
      precipMm: time === NOON + 7 * HOUR ? 9 : 0,
    }));
    const list = await nextDay(backend);
    expect(timesOf(list)).toEqual(hoursFrom(NOON));
    expect(list.past).toHaveLength(1);
    expect(list.source).toMatchObject({ kind: 'model', stepMinutes: 60 });
    expect(list.series.filter(({ mmPerHour }) => mmPerHour !== 0)).toEqual([
      { time: (NOON + 6 * HOUR) / 1000, mmPerHour: 9, chance: null },
    ]);
    expect(await backend.colourAt(list.nowcast[5].path, PORTO, 7)).toEqual(legendColour(9));
    expect(await backend.colourAt(list.nowcast[6].path, PORTO, 7)).toEqual(CLEAR);
    expect((await backend.point({ lat: 41.5, lon: -8 }, list.id)).series).toEqual(list.series);
  });

  it('shares one fetch with the two hours, whose reply stays the default', async () => {
    const backend = await startModel();
    const [day, hours] = await Promise.all([nextDay(backend), backend.frames(PORTO)]);
    expect(backend.calls()).toBe(MAP_CALLS);
    expect([day.series[0].mmPerHour, hours.series[8].mmPerHour]).toEqual([1, 4]);
    expect((await backend.get(`${AT_PORTO}&range=2h`)).json()).toEqual(hours);
  });

  it('is a model also where radar sees the spot, and only then costs calls', async () => {
    const backend = await startBackend({ RADAR_MODEL_CALLS_PER_DAY: '100' }, { demo: true });
    await backend.app.listen({ host: '127.0.0.1', port: 0 });
    expect((await backend.frames(PORTO)).source.kind).toBe('demo');
    expect((await backend.get('/health')).json().radar.modelCallsToday).toBe(0);
    expect((await nextDay(backend)).source.kind).toBe('model');
  });

  it('is whole for as long as a lattice serves', async () => {
    const backend = await startModel();
    backend.clock.now = NOON + 59 * MINUTE;
    await nextDay(backend);
    backend.standIn.script.intercept = () => ({ status: 503 });
    backend.clock.now += 6 * HOUR - MINUTE;
    const list = await nextDay(backend);
    expect(timesOf(list)).toEqual(hoursFrom(NOON + 6 * HOUR));
    expect(list.series.at(-1).mmPerHour).toBe(1);
  });

  it('says that the budget is spent, and gives no radar in its place', async () => {
    const backend = await startBackend({}, { demo: true });
    expect(await nextDay(backend)).toMatchObject({ id: null, past: [], unavailable: 'budget' });
  });

  it.each([
    { perDay: '400', day: { nowcast: expect.objectContaining({ length: 24 }) } },
    { perDay: '100', day: { past: [], unavailable: 'budget' } },
  ])('follows a stored lattice without hours, on $perDay calls a day', async ({ perDay, day }) => {
    const first = await startModel({ RADAR_MODEL_CALLS_PER_DAY: perDay });
    const hours = await first.frames(PORTO);
    dropStoredHours(first.DATA_DIR);
    const later = await first.restart();
    expect(await later.frames(PORTO)).toEqual(hours);
    expect(first.calls()).toBe(MAP_CALLS);
    expect(await nextDay(later)).toMatchObject(day);
    expect(await later.frames(PORTO)).toEqual(hours);
  });

  it.each([`${AT_PORTO}&range=48h`, `${AT_PORTO}&range=24h&only=radar`, '/radar/frames?range=24h'])(
    'refuses %s',
    async (url) => {
      const reply = await (await startModel()).get(url);
      expect([reply.statusCode, reply.json().message]).toEqual([
        400,
        expect.stringMatching('range'),
      ]);
    },
  );
});
