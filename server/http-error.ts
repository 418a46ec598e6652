import type { FastifyError, FastifyInstance } from 'fastify';

import { SECOND } from '@/core/time';

/** A refusal that the caller may read. Any other error is logged, and answered with a bare 500. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    /** The instant from which it is worth asking again. */
    readonly retryAt?: number,
  ) {
    super(message);
  }
}

export function answerErrors(app: FastifyInstance, now: () => number): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const status = error.statusCode ?? 500;
    if (error instanceof HttpError && error.retryAt !== undefined) {
      reply.header('retry-after', Math.max(0, Math.ceil((error.retryAt - now()) / SECOND)));
    }
    if (status < 500 || error instanceof HttpError) {
      return reply.code(status).send({ message: error.message });
    }
    // A database error's own message quotes the query's values; its cause doesn't.
    const { message } = error.cause instanceof Error ? error.cause : error;
    request.log.error(`${request.routeOptions.url} failed: ${message}`);
    return reply.code(500).send({ message: 'Internal error' });
  });
}

/** Route options that refuse a caller past this many requests a minute. */
export function perMinute(max: number): { rateLimit: { max: number; timeWindow: string } } {
  return { rateLimit: { max, timeWindow: '1 minute' } };
}
