import { test as base, expect } from '@playwright/test';

import { type BackendProcess, spawnBackend } from '../../support/process';
import { type StandIn, startStandIn } from '../../support/stand-in';

interface WorkerFixtures {
  /** `demo`, or `serve` against the scriptable stand-in. */
  verb: 'serve' | 'demo';
  provider: StandIn;
  backend: BackendProcess;
}

export const test = base.extend<{ guard: void }, WorkerFixtures>({
  verb: ['serve', { scope: 'worker', option: true }],

  provider: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const provider = await startStandIn();
      await provide(provider);
      await provider.close();
    },
    { scope: 'worker' },
  ],

  backend: [
    async ({ verb, provider }, provide) => {
      const backend = await spawnBackend(verb, { OPEN_METEO_URL: provider.url });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ backend }, provide) => provide(backend.url),

  /** Fails a test whose page throws, or asks for anything beyond loopback. */
  guard: [
    async ({ context, provider }, provide) => {
      provider.script = {};
      provider.requests = [];
      const faults: string[] = [];
      context.on('weberror', (error) => faults.push(error.error().message));
      // The content security policy stops such a request before it could be routed.
      context.on('console', (line) => {
        if (/Content Security Policy.*connect-src|Refused to connect/.test(line.text())) {
          faults.push(line.text());
        }
      });
      await context.route(
        (url) => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
        (route) => {
          faults.push(`Left loopback: ${route.request().url()}`);
          return route.abort();
        },
      );
      await provide();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
