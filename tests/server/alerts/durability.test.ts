import { readdirSync, rmSync } from 'node:fs';

import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { CALM, installAt, watched } from '../../support/alerts';
import { scratchFolder, spawnBackend } from '../../support/process';
import { startPushServices } from '../../support/push-services';
import { startStandIn } from '../../support/stand-in';

const PATIENCE = { timeout: 40_000, interval: 200 };
const PORTO = watched('Porto', 41.15, -8.61);

const provider = await startStandIn();
const folder = scratchFolder();
const running = [];
provider.script.values = () => ({ ...CALM, precipMm: 10 });

async function start(env: object) {
  running.push(await spawnBackend('serve', { OPEN_METEO_URL: provider.url, ...env }));
  return running.at(-1);
}

afterEach(() => Promise.all(running.splice(0).map((backend) => backend.stop())));
afterAll(async () => {
  await provider.close();
  rmSync(folder, { recursive: true, maxRetries: 5 });
});

test('kills in the first start and in mid-run lose nothing, and a second backend is refused', async () => {
  const env = { DATA_DIR: folder };
  const first = await start(env);
  const interrupted = installAt(first).register([PORTO]).catch(String);
  await vi.waitFor(() => expect(readdirSync(folder).join()).toContain('draft'), PATIENCE);
  await first.stop('SIGKILL');
  expect(await interrupted).toMatch(/fetch failed/);

  provider.script.intercept = () => ({ delayMs: 9000 });
  const second = await start(env);
  const refusal = start(env).catch(String);
  const { id, register } = installAt(second);
  await register([PORTO]);
  expect(await refusal).toMatch(/is in use by another backend/);
  await vi.waitFor(() => expect(provider.requests.at(-1).search).toContain('41.15'), PATIENCE);
  await second.stop('SIGKILL');

  provider.script.intercept = undefined;
  const third = await start(env);
  const install = installAt(third, id);
  await vi.waitFor(async () => expect((await install.collect()).alerts).toHaveLength(1), PATIENCE);
  expect((await (await fetch(`${third.url}/health`)).json()).alerts.lastRun).toMatch(/^20/);
  expect(second.output() + third.output()).not.toMatch(new RegExp(`${id}|41\\.15`));
}, 150_000);

const DATABASE_URL = process.env.TEST_DATABASE_URL;

test.skipIf(!DATABASE_URL)('two backends on one PostgreSQL send each alert once', async () => {
  const push = await startPushServices(folder);
  const backends = await Promise.all([1, 2].map(() => start({ DATABASE_URL, ...push.env })));
  const tokens = Array.from({ length: 20 }, (_, n) => `token${n}-${Date.now()}`);
  await Promise.all(
    tokens.map((value, n) =>
      installAt(backends[n % 2]).register([PORTO], {}, { channel: 'apns', value }),
    ),
  );
  await vi.waitFor(() => expect(push.received.length).toBeGreaterThanOrEqual(20), PATIENCE);

  await Promise.all(backends.map((backend) => backend.stop()));
  expect(push.received.map(({ path }) => path.split('/').at(-1)).sort()).toEqual(tokens.sort());
});
