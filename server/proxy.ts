import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { RequestError } from '@/core/http';
import { AIR_QUERY, FORECAST_QUERY } from '@/core/open-meteo/client';
import { type Endpoint, ENDPOINTS, type Query } from '@/core/open-meteo/endpoints';
import { MOST_MATCHES } from '@/core/open-meteo/search';
import { assertUsable } from '@/core/open-meteo/usable';
import { DAY, MINUTE } from '@/core/time';

import { createBudget, mayHaveCounted } from './budget';
import { HttpError, perMinute } from './http-error';
import type { Context, Service } from './service';

const CALLS_PER_MINUTE = 240;
/** A day's heavy use of a few places. */
const BASIC_CALLS = 500;
const VARIABLES_PER_CALL = 10;

const spot = z.object({
  latitude: z.coerce.number().min(-90).max(90),
  longitude: z.coerce.number().min(-180).max(180),
});

const search = z.object({
  name: z.string().max(200),
  language: z
    .string()
    .regex(/^[a-z]{2,3}$/)
    .optional(),
});

/** Callers choose only the place or the name, so nobody can spend the key on other queries. */
const QUERIES: Record<Endpoint, z.ZodType<Query>> = {
  forecast: spot.transform((where) => ({ ...where, ...FORECAST_QUERY })),
  airQuality: spot.transform((where) => ({ ...where, ...AIR_QUERY })),
  search: search.transform((words) => ({ ...words, count: MOST_MATCHES })),
};

interface Request {
  endpoint: Endpoint;
  query: Query;
  caller: string;
}

interface Answer {
  body: string;
  isKept: boolean;
}

/** What the provider bills for a request of up to 14 days. */
function callsFor({ current, minutely_15, hourly, daily }: Query): number {
  const variables = [current, minutely_15, hourly, daily].filter(Boolean).join().split(',');
  return Math.max(1, variables.length / VARIABLES_PER_CALL);
}

/** Passes the app's three calls on under `prefix`, so that the key or the login stays here. */
export function startProxy(app: FastifyInstance, context: Context, prefix: string): Service {
  const { openMeteo, settings, store, now } = context;
  const limits = { perDay: settings.PROXY_CALLS_PER_DAY, basicCalls: BASIC_CALLS };
  const budget = createBudget('proxy', limits, store, now);

  async function ask({ endpoint, query, caller }: Request): Promise<Answer> {
    const refund = await budget.take(caller, callsFor(query));
    if (!refund) {
      const tomorrow = (Math.floor(now() / DAY) + 1) * DAY;
      throw new HttpError(429, "Today's weather calls are spent.", tomorrow);
    }
    try {
      const reply = await openMeteo.call(endpoint, query, z.looseObject({}), { urgent: true });
      assertUsable(endpoint, reply, now());
      // A search that found nothing can't be told from an empty reply.
      return { body: JSON.stringify(reply), isKept: endpoint !== 'search' || 'results' in reply };
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      if (!mayHaveCounted(error)) await refund();
      // The provider's own words are for the operator.
      const status = error.failure === 'limited' ? 429 : 502;
      throw new HttpError(status, `The weather provider failed: ${error.failure}`, error.retryAt);
    }
  }

  const cache = new LRUCache<string, Answer, Request>({
    ttl: 5 * MINUTE,
    maxSize: 32e6,
    sizeCalculation: ({ body }) => body.length,
    fetchMethod: (_key, _stale, { context: request }) => ask(request),
  });

  for (const endpoint of Object.keys(ENDPOINTS) as Endpoint[]) {
    const path = prefix + ENDPOINTS[endpoint].path;
    const options = {
      schema: { querystring: QUERIES[endpoint] },
      config: perMinute(CALLS_PER_MINUTE),
    };
    app.get<{ Querystring: Query }>(path, options, async ({ query, ip }, reply) => {
      const request = { endpoint, query, caller: normalizeIP(ip) };
      const key = endpoint + JSON.stringify(query);
      const { body, isKept } = await cache.forceFetch(key, { context: request });
      if (!isKept) cache.delete(key);
      return reply.type('application/json').send(body);
    });
  }

  return { health: async () => ({ callsToday: await budget.callsToday() }) };
}
