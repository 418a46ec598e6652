import { setTimeout as sleep } from 'node:timers/promises';

import Fastify from 'fastify';

import type { Override } from '@/server/demo/reply';
import { standIn } from '@/server/demo/stand-in';

interface Script {
  /** Replaces some of the invented weather. */
  values?: Override;
  /** Delays a request, or answers it in the stand-in's place. */
  intercept?: (url: URL) => { delayMs?: number; status?: number; body?: unknown } | undefined;
  now?: () => number;
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

/** The demo's Open-Meteo on a loopback port, with a script that a test can change at any time. */
export async function startStandIn() {
  const control = { script: {} as Script, requests: [] as URL[] };
  const app = Fastify({ forceCloseConnections: true });

  app.addHook('onRequest', async (request, reply) => {
    const url = new URL(request.url, app.listeningOrigin);
    control.requests.push(url);
    reply.header('access-control-allow-origin', '*');
    const { delayMs, status, body } = control.script.intercept?.(url) ?? {};
    if (delayMs) await sleep(delayMs, null, { ref: false });
    if (status || body) return reply.code(status ?? 200).send(body);
  });
  await app.register(standIn, {
    now: () => control.script.now?.() ?? Date.now(),
    override: (instant, spot) => control.script.values?.(instant, spot) ?? {},
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return Object.assign(control, { url, close: () => app.close() });
}
