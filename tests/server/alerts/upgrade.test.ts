/** Each released database, opened by today's backend. */

import { rmSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { HOUR } from '@/core/time';
import { startAlerts } from '@/server/alerts';
import { createBackend } from '@/server/app';
import { readSettings } from '@/server/settings';

import { CALM, installAt, watched } from '../../support/alerts';
import { scratchFolder } from '../../support/process';
import { startStandIn } from '../../support/stand-in';

import { writeRelease } from './support/released';

const PATIENCE = { timeout: 50_000, interval: 200 };
const NOON = Date.parse('2026-01-10T12:00Z');
const IDS = ['11111111-1111-4111-8111-111111111111', '22222222-2222-4222-8222-222222222222'];
const PORTO = watched('Porto', 41.15, -8.61);
const TOKYO = watched('Tokyo', 35.69, 139.69);
const IN_MADRID = { ...watched('Madrid', 40.42, -3.7, true), id: 'here' };

async function open(release: 1 | 2) {
  const DATA_DIR = scratchFolder();
  const provider = await startStandIn();
  await writeRelease(release, `${DATA_DIR}/database`);
  const clock = { now: NOON + 1000 };
  const now = () => clock.now;
  const values = (time) => ({ ...CALM, precipMm: time === NOON + 3 * HOUR ? 10 : 0 });
  provider.script = { now, values };
  const settings = readSettings({ OPEN_METEO_URL: provider.url, DATA_DIR });
  const { app } = await createBackend({ settings, services: { alerts: startAlerts }, now });
  onTestFinished(async () => {
    await Promise.all([app.close(), provider.close()]);
    rmSync(DATA_DIR, { recursive: true });
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { app, clock, provider, installs: IDS.map((id) => installAt({ url }, id)) };
}

const waitingAt = async (install) => (await install.collect()).alerts.map(({ title }) => title);

test("the first release's installs keep their alerts, and each town its own history", async () => {
  const [waiting, traveller] = (await open(1)).installs;
  const first = [{ id: 'first', placeId: 'porto', body: 'Up to 0.39 in an hour, from 14:00.' }];
  expect((await waiting.collect()).alerts).toMatchObject(first);

  await traveller.put('places', { places: [IN_MADRID, PORTO] });
  await expect.poll(() => waitingAt(traveller), PATIENCE).toEqual(['Heavy rain · Madrid']);
  expect((await waiting.collect()).alerts).toMatchObject(first);
});

test("the second release's do too, and /health tells of a provider that then fails", async () => {
  const { app, clock, provider, installs } = await open(2);
  const [on, off] = installs;
  expect(await waitingAt(on)).toEqual(['Heavy rain · Tokyo']);

  await off.register([IN_MADRID, TOKYO]);
  await expect.poll(() => waitingAt(off), PATIENCE).toEqual(['Heavy rain · Madrid']);
  expect(await waitingAt(on)).toEqual(['Heavy rain · Tokyo']);

  const health = async () => (await app.inject('/health')).json();
  await expect.poll(health, PATIENCE).toMatchObject({
    status: 'ok',
    alerts: { lastRun: '2026-01-10T12:00:01.000Z' },
  });
  provider.script.intercept = () => ({ status: 500 });
  clock.now += 2 * HOUR;
  expect(await health()).toMatchObject({
    status: 'degraded',
    alerts: { error: expect.stringContaining('checked since 2026-01-10T12:00:01') },
  });
});
