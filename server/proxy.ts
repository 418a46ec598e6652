import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { RequestError } from '@/core/http';
import { AIR_QUERY, FORECAST_QUERY, type OpenMeteo } from '@/core/open-meteo/client';
import { type Endpoint, ENDPOINTS, type Query } from '@/core/open-meteo/endpoints';
import { MINUTE } from '@/core/time';

import { HttpError, perMinute } from './http-error';

const CALLS_PER_MINUTE = 240;

const spot = z.object({
  latitude: z.coerce.number().min(-90).max(90),
  longitude: z.coerce.number().min(-180).max(180),
});

/** Callers choose only the place or the name, so nobody can spend the key on other queries. */
const QUERIES: Record<Endpoint, z.ZodType<Query>> = {
  forecast: spot.transform((where) => ({ ...where, ...FORECAST_QUERY })),
  airQuality: spot.transform((where) => ({ ...where, ...AIR_QUERY })),
  search: z.object({ name: z.string().max(200) }).transform(({ name }) => ({ name, count: 10 })),
};

/** Passes the app's three calls on to the paid hosts, so that the key stays here. */
export async function proxy(
  app: FastifyInstance,
  options: { openMeteo: OpenMeteo },
): Promise<void> {
  const cache = new LRUCache<string, string, { endpoint: Endpoint; query: Query }>({
    ttl: 5 * MINUTE,
    maxSize: 32e6,
    sizeCalculation: (body) => body.length,
    fetchMethod: async (_key, _stale, { context: { endpoint, query } }) =>
      JSON.stringify(
        await options.openMeteo.call(endpoint, query, z.looseObject({}), { urgent: true }),
      ),
  });

  for (const endpoint of Object.keys(ENDPOINTS) as Endpoint[]) {
    const route = {
      schema: { querystring: QUERIES[endpoint] },
      config: perMinute(CALLS_PER_MINUTE),
    };
    app.get<{ Querystring: Query }>(ENDPOINTS[endpoint].path, route, async ({ query }, reply) => {
      try {
        const key = endpoint + JSON.stringify(query);
        const body = await cache.fetch(key, { context: { endpoint, query } });
        return await reply.type('application/json').send(body);
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;
        // The provider's own words could quote the key.
        const status = error.failure === 'limited' ? 429 : 502;
        throw new HttpError(status, `The weather provider failed: ${error.failure}`);
      }
    });
  }
}
