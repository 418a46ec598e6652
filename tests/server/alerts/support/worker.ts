/** The real routes, store and jobs over HTTP, with the test in the scheduler's place. */

import { rmSync } from 'node:fs';

import { sql } from 'drizzle-orm';
import { afterAll, beforeEach } from 'vitest';

import { HOUR } from '@/core/time';
import { openChannels } from '@/server/alerts/channels';
import { openEmbedded } from '@/server/alerts/database/embedded';
import { pushPending } from '@/server/alerts/deliver';
import { evaluate } from '@/server/alerts/evaluate';
import { createForecaster } from '@/server/alerts/forecasts';
import { addAlertRoutes } from '@/server/alerts/routes';
import { AlertStore } from '@/server/alerts/store';
import { createBackend } from '@/server/app';
import { readSettings } from '@/server/settings';

import { CALM, installAt, watched } from '../../../support/alerts';
import { scratchFolder } from '../../../support/process';
import { startPushServices } from '../../../support/push-services';
import { startStandIn } from '../../../support/stand-in';

export const NOON = Date.parse('2026-01-10T12:00Z');
export const PORTO = watched('Porto', 41.15, -8.61);
export const TOKYO = watched('Tokyo', 35.69, 139.69);

const folder = scratchFolder();
export const [provider, push, connection] = await Promise.all([
  startStandIn(),
  startPushServices(folder),
  openEmbedded(folder),
]);
export const store = new AlertStore(connection.db);
export const clock = { now: NOON };
export let backend;
let fetchForecasts;

export async function start(env = {}) {
  await backend?.app.close();
  const alerts = async (app, context) => {
    const engine = async () => ({ store, catchUp: () => {} });
    addAlertRoutes(app, engine, openChannels(context), context.now);
    return { health: () => ({}) };
  };
  const settings = readSettings({
    OPEN_METEO_URL: provider.url,
    DATA_DIR: folder,
    ALERT_CALLS_PER_MINUTE: '1000000',
    PROXY_HOPS: '1',
    ...push.env,
    ...env,
  });
  backend = await createBackend({ settings, services: { alerts }, now: () => clock.now });
  backend.url = await backend.app.listen({ host: '127.0.0.1', port: 0 });
  fetchForecasts = createForecaster(backend.context, new AbortController().signal);
}

export const pushRound = () =>
  pushPending(store, openChannels(backend.context), () => clock.now, backend.app.log);

/** One run and one round of pushes. False when some forecasts couldn't be had. */
export async function run(after = 0, kind = 'regular') {
  clock.now += after;
  const channels = openChannels(backend.context);
  const complete = await evaluate(kind, { store, channels, fetchForecasts }, backend.context);
  await pushRound();
  return complete;
}

/** Collects and confirms, as the app does. */
export async function titles(install) {
  const { alerts } = await install.collect();
  await install.collect(alerts.map(({ id }) => id));
  return alerts.map(({ title }) => title);
}

export async function registered(places = [PORTO], prefs = {}, token = null, address?: string) {
  const install = installAt(backend, undefined, address);
  await install.register(places, prefs, token);
  return install;
}

/** `mm` gets the hours from noon to the provider's stamp, which ends the hour of rain. */
export function rain(mm: (hour: number, spot) => number | boolean) {
  provider.script.values = (time, spot) => {
    const amount = mm((time - NOON) / HOUR, spot);
    return { ...CALM, precipMm: amount === true ? 10 : Number(amount) };
  };
}

export const rainAt = (...hours: number[]) => rain((hour) => hours.includes(hour));

beforeEach(async () => {
  clock.now = NOON;
  Object.assign(provider, { script: { now: () => clock.now }, requests: [] });
  Object.assign(push, { received: [], replies: [], onPush: undefined });
  rainAt(3);
  await connection.db.execute(sql`truncate installs, quota, coverage, regular_runs cascade`);
  await start();
});

afterAll(async () => {
  await Promise.all([backend.app.close(), provider.close(), connection.close()]);
  rmSync(folder, { recursive: true });
});
