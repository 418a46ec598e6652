import { rmSync } from 'node:fs';

import { onTestFinished } from 'vitest';

import type { Coordinates } from '@/core/geo';
import { createBackend } from '@/server/app';
import { startRadar } from '@/server/radar';
import { readSettings } from '@/server/settings';
import { scratchFolder } from '@/tests/support/process';

import { readTile, tileAt } from './tiles';

export const NOON = Date.parse('2027-01-06T12:00:00Z');

export function tempFolder() {
  const folder = scratchFolder();
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

const query = (spot?: Coordinates) => (spot ? `?lat=${spot.lat}&lon=${spot.lon}` : '');

/** The radar service on a clock that the test sets. It has no model unless given a stand-in. */
export async function startBackend(
  env: Record<string, string> = {},
  { demo = false, clock = { now: NOON } } = {},
) {
  const logs: string[] = [];
  const announced: string[] = [];
  const noModel = env.OPEN_METEO_URL ? {} : { RADAR_MODEL_CALLS_PER_DAY: '0' };
  const { app } = await createBackend({
    settings: readSettings({ DATA_DIR: tempFolder(), ...noModel, ...env }),
    services: { radar: startRadar },
    demo,
    now: () => clock.now,
    announce: (line) => announced.push(line),
    logger: { level: 'warn', stream: { write: (line) => logs.push(JSON.parse(line).msg) } },
  });
  onTestFinished(() => app.close());

  const get = (url: string, remoteAddress?: string) => app.inject({ url, remoteAddress });
  /** A reply as it travels, with times in seconds. */
  async function json(url: string, caller?: string) {
    const reply = await get(url, caller);
    if (reply.statusCode !== 200) throw new Error(`${reply.statusCode} ${reply.body}`);
    return reply.json();
  }
  const tile = async (path: string, { z, x, y }) =>
    readTile((await get(`${path}/${z}/${x}/${y}.png`)).rawPayload);

  return {
    app,
    clock,
    logs,
    announced,
    get,
    tile,
    frames: (spot?: Coordinates, caller?: string) => json(`/radar/frames${query(spot)}`, caller),
    point: (spot: Coordinates, list?: string) =>
      json(`/radar/point${query(spot)}${list ? `&list=${list}` : ''}`),
    async colourAt(path: string, spot: Coordinates, zoom: number) {
      const address = tileAt(spot, zoom);
      return (await tile(path, address))(address.left, address.top);
    },
  };
}
