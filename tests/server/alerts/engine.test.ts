import { expect, onTestFinished, test, vi } from 'vitest';

import { HOUR, MINUTE } from '@/core/time';
import { openChannels } from '@/server/alerts/channels';
import { startEngine } from '@/server/alerts/engine';

import { PREFS } from '../../support/alerts';

import {
  backend,
  clock,
  connection,
  PORTO,
  provider,
  push,
  registered,
  store,
} from './support/worker';

const NO_AIR = { categories: { ...PREFS.categories, poorAir: false } };
const PATIENCE = { timeout: 20_000 };

function startEngines(count: number) {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { context, app } = backend;
  const shared = { ...connection, close: async () => {} };
  const engines = Array.from({ length: count }, () =>
    startEngine(shared, openChannels(context), context, app.log),
  );
  const stop = () => Promise.all(engines.map((engine) => engine.stop()));
  onTestFinished(async () => {
    await stop();
    vi.useRealTimers();
  });
  return stop;
}

function pass(time: number) {
  clock.now += time;
  vi.advanceTimersByTime(time);
}

const lastCheck = async () => (await store.runs.coverage()).checkedAt;

test('of two backends, one makes the regular run of each half hour', async () => {
  const stop = startEngines(2);
  await expect.poll(lastCheck, PATIENCE).toBe(clock.now);
  await registered([PORTO], NO_AIR);
  await store.installs.markChecked(
    (await store.installs.enabled()).map(({ key }) => ({
      key,
      unwatched: [],
      at: clock.now + HOUR,
    })),
  );
  for (let runs = 0; runs < 2; runs++) {
    pass(HOUR / 2);
    await expect.poll(lastCheck, PATIENCE).toBe(clock.now);
  }
  await stop();
  expect(provider.requests).toHaveLength(2);
});

test('a failed check and a failed push are tried again without a call from the app', async () => {
  await store.runs.claim(clock.now);
  provider.script.intercept = () => ({ status: 500 });
  push.replies = [[429, {}]];
  await registered([PORTO], NO_AIR, { channel: 'apns', value: 'abc' });
  const warn = vi.spyOn(backend.app.log, 'warn');
  startEngines(1);
  await expect.poll(() => warn.mock.calls, PATIENCE).toHaveLength(1);

  provider.script.intercept = undefined;
  pass(2 * MINUTE);
  await expect.poll(() => push.received, PATIENCE).toHaveLength(1);
  pass(MINUTE);
  await expect.poll(() => push.received.at(-1).status, PATIENCE).toBe(200);
});
