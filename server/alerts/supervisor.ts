import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@/core/time';

import type { Engine } from './engine';

const RESTART_AFTER = 5 * SECOND;

export interface Supervisor {
  /** Rejects with the reason while the engine is down. */
  engine: () => Promise<Engine>;
  isDown: () => boolean;
  stop: () => Promise<void>;
}

/** Starts the engine, and starts it anew for as long as its database fails. */
export function supervise(
  start: () => Promise<Engine>,
  report: (error: Error) => void,
): Supervisor {
  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort').then(() => undefined);
  const first = start();
  let outage: Error | undefined;
  let current = first;

  async function runUntilLost(starting: Promise<Engine>): Promise<void> {
    const engine = await starting;
    [current, outage] = [starting, undefined];
    outage = await Promise.race([engine.connection.lost, stopped]);
    if (outage) report(outage);
    await engine.stop();
  }

  async function keepRunning(): Promise<void> {
    for (let starting = first; ; starting = start()) {
      await runUntilLost(starting).catch((error: Error) => report((outage = error)));
      await sleep(RESTART_AFTER, null, { signal: stopping.signal }).catch(() => {});
      if (stopping.signal.aborted) return;
    }
  }

  const running = keepRunning();
  return {
    engine: () => (outage ? Promise.reject(outage) : current),
    isDown: () => outage !== undefined,
    async stop() {
      stopping.abort();
      await running;
    },
  };
}
