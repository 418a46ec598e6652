/** The embedded database, each time a copy of one that release 0.1.0 wrote. */

import { cpSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { CALM, installAt, spread, watched } from '../../support/alerts';
import { scratchFolder, spawnBackend } from '../../support/process';
import { startStandIn } from '../../support/stand-in';

import { writeRelease } from './support/released';

const PATIENCE = { timeout: 50_000, interval: 200 };
const PORTO = watched('Porto', 41.15, -8.61);
const TOKYO = watched('Tokyo', 35.69, 139.69);

const scratch = scratchFolder();
const [released, DATA_DIR] = [`${scratch}/released`, `${scratch}/data`];
const provider = await startStandIn();

const eventsFile = await writeRelease(1, released);

async function start() {
  const backend = await spawnBackend('serve', {
    OPEN_METEO_URL: provider.url,
    DATA_DIR,
    DISK: DATA_DIR,
    NODE_OPTIONS: `--require "${path.join(import.meta.dirname, 'support/disk.cjs')}"`,
  });
  onTestFinished(() => backend.stop('SIGKILL'));
  const health = async () => {
    const response = await fetch(`${backend.url}/health`);
    return { code: response.status, ...(await response.json()).alerts };
  };
  const failing = (cause: RegExp) =>
    expect.poll(health, PATIENCE).toMatchObject({ code: 503, error: expect.stringMatching(cause) });
  return { ...backend, health, failing };
}

beforeEach(() => {
  provider.script = { values: () => ({ ...CALM, precipMm: 10 }) };
  rmSync(DATA_DIR, { recursive: true, force: true });
  cpSync(released, `${DATA_DIR}/database`, { recursive: true });
});

afterAll(async () => {
  await provider.close();
  rmSync(scratch, { recursive: true, maxRetries: 5 });
});

test('a change is flushed before it is answered, and a full quota shows', async () => {
  const backend = await start();
  await installAt(backend).register([watched('Landmark', 1, 1)]);
  expect(readFileSync(`${DATA_DIR}/log`, 'utf8')).toMatch(/write (\d+)\n[^]*flush \1\n/);

  await installAt(backend).register(spread(50));
  await expect.poll(backend.health, PATIENCE).toMatchObject({ code: 200, quotaFull: true });
  await expect.poll(backend.output, PATIENCE).toMatch(/The quota is full.* 46 of 5\d areas/);
});

test('a full disk is named, is recovered from without a restart, and delays no stop', async () => {
  const backend = await start();
  const install = installAt(backend);
  await install.register([PORTO]);
  const fill = async () => {
    writeFileSync(`${DATA_DIR}/full`, '');
    await expect(install.put('places', { places: [TOKYO] })).rejects.toThrow(/^503/);
    await backend.failing(/is full\. Free some space, and alerts resume by themselves\.$/);
  };

  await fill();
  rmSync(`${DATA_DIR}/full`);
  await vi.waitFor(async () => {
    expect((await install.collect()).alerts).toMatchObject([{ placeId: 'Porto' }]);
  }, PATIENCE);
  expect(await backend.health()).toMatchObject({ code: 200 });

  await fill();
  expect(await backend.stop()).toBe(0);
}, 120_000);

test.each([
  ['its control file', 'global/pg_control', /incompatible with server/],
  ['a table', eventsFile, /invalid page/],
])('damage to %s fails /health, with the cause and the way out', async (_what, file, cause) => {
  const damaged = `${DATA_DIR}/database/${file}`;
  writeFileSync(damaged, Buffer.alloc(statSync(damaged).size, 'x'));
  const backend = await start();
  await backend.failing(cause);
  await backend.failing(/damaged.*from a backup or remove it/);
  expect(await backend.stop()).toBe(0);
});
