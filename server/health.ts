import { setTimeout as delay } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import { SECOND } from '@/core/time';

import type { Service } from './service';

const PATIENCE = 8 * SECOND;

async function reportOf(service: Service): Promise<object> {
  const late = delay(
    PATIENCE,
    { error: `No answer within ${PATIENCE / SECOND} s` },
    { ref: false },
  );
  try {
    return await Promise.race([service.health(), late]);
  } catch (error) {
    return { error: (error as Error).message };
  }
}

/** A damaged service makes the whole answer a 503, and leaves the others' reports as they are. */
export function addHealthRoute(app: FastifyInstance, services: Map<string, Service>): void {
  app.get('/health', async (_request, reply) => {
    const reports = await Promise.all(
      [...services].map(async ([name, service]) => [name, await reportOf(service)] as const),
    );
    const isDamaged = reports.some(([, report]) => 'error' in report);
    reply.code(isDamaged ? 503 : 200).header('cache-control', 'no-store');
    return { status: isDamaged ? 'degraded' : 'ok', ...Object.fromEntries(reports) };
  });
}
