import PQueue from 'p-queue';
import { z } from 'zod';

import type { Coordinates } from '../geo';
import { RequestError, requestJson } from '../http';
import { AIR_FIELDS, type AirQuality } from '../weather/air';
import {
  DAY_FIELDS,
  HOUR_FIELDS,
  QUARTER_FIELDS,
  type Snapshot,
  STATE_FIELDS,
} from '../weather/snapshot';

import { type Access, type Endpoint, endpointUrl, type Query } from './endpoints';
import { withWait } from './limits';
import { type Reply, replySchema, unreadable } from './reply';
import { type Match, MOST_MATCHES, normalizeSearch, searchSchema } from './search';
import { readAirQuality, readSnapshot } from './snapshot';
import { AIR_VARIABLES, DAY_VARIABLES, HOUR_VARIABLES, variableList } from './variables';

/** The provider runs one request of a caller, queues four and refuses the next. */
const CONCURRENCY = 4;

export const FORECAST_QUERY: Query = {
  current: variableList(HOUR_VARIABLES, STATE_FIELDS),
  hourly: variableList(HOUR_VARIABLES, HOUR_FIELDS),
  minutely_15: variableList(HOUR_VARIABLES, QUARTER_FIELDS),
  daily: variableList(DAY_VARIABLES, DAY_FIELDS),
  timezone: 'auto',
  timeformat: 'unixtime',
  past_days: 1,
  forecast_days: 10,
  // The days' own hours stop short of the midnight that holds the last hour's rain.
  past_hours: 2 * 24,
  forecast_hours: 10 * 24 + 2,
  past_minutely_15: 8,
  forecast_minutely_15: 24,
};

export const AIR_QUERY: Query = {
  current: variableList(AIR_VARIABLES, AIR_FIELDS),
  hourly: variableList(AIR_VARIABLES, AIR_FIELDS),
  timezone: 'auto',
  timeformat: 'unixtime',
  forecast_days: 3,
};

export interface CallOptions {
  signal?: AbortSignal;
  /** Goes ahead of the waiting calls, because someone is looking at its result. */
  urgent?: boolean;
}

export interface OpenMeteo {
  forecast: (spot: Coordinates, options?: CallOptions) => Promise<Snapshot>;
  airQuality: (spot: Coordinates, options?: CallOptions) => Promise<AirQuality>;
  search: (text: string, options?: CallOptions & { language?: string }) => Promise<Match[]>;
  /** One request for many coordinates, with a reply for each, in order. Each costs one call. */
  batch: (
    endpoint: Exclude<Endpoint, 'search'>,
    spots: readonly Coordinates[],
    query: Query,
    options?: CallOptions,
  ) => Promise<Reply[]>;
  /** Any request, within the same concurrency limit and timeout. */
  call: <Result>(
    endpoint: Endpoint,
    query: Query,
    schema: z.ZodType<Result>,
    options?: CallOptions,
  ) => Promise<Result>;
}

export interface OpenMeteoOptions {
  /** Asked before each request: the app learns its access from the backend. */
  access?: () => Access | Promise<Access>;
  fetch?: typeof fetch;
  now?: () => number;
}

const repliesSchema = z.preprocess(
  (body) => (Array.isArray(body) ? body : [body]),
  z.array(replySchema),
);

function locate(spots: readonly Coordinates[]): Query {
  return {
    latitude: spots.map(({ lat }) => lat).join(','),
    longitude: spots.map(({ lon }) => lon).join(','),
  };
}

/** A provider's error can quote the request, and is then logged. */
function withoutKey(error: unknown, apiKey: string | undefined): unknown {
  if (!apiKey || !(error instanceof RequestError)) return error;
  const asSent = new URLSearchParams({ '': apiKey }).toString().slice(1);
  const message = error.message.replaceAll(asSent, '[key]').replaceAll(apiKey, '[key]');
  return new RequestError(error.failure, message, error.status, error.retryAt);
}

export function createOpenMeteo({
  access = () => ({}),
  fetch,
  now = () => Date.now(),
}: OpenMeteoOptions = {}): OpenMeteo {
  const queue = new PQueue({ concurrency: CONCURRENCY });

  const call: OpenMeteo['call'] = async (endpoint, query, schema, { signal, urgent } = {}) => {
    const granted = await access();
    const url = endpointUrl(endpoint, query, granted);
    try {
      return await queue.add(() => requestJson(url, schema, { fetch, signal }), {
        priority: urgent ? 1 : 0,
      });
    } catch (error) {
      throw withWait(withoutKey(error, granted.apiKey), now());
    }
  };

  return {
    call,

    async forecast(spot, options) {
      const query = { ...locate([spot]), ...FORECAST_QUERY };
      return readSnapshot(await call('forecast', query, replySchema, options), now());
    },

    async airQuality(spot, options) {
      const query = { ...locate([spot]), ...AIR_QUERY };
      return readAirQuality(await call('airQuality', query, replySchema, options), now());
    },

    search(text, { language, ...options } = {}) {
      const query = {
        name: normalizeSearch(text),
        count: MOST_MATCHES,
        ...(language && { language }),
      };
      return call('search', query, searchSchema, options);
    },

    async batch(endpoint, spots, query, options) {
      const replies = await call(endpoint, { ...locate(spots), ...query }, repliesSchema, options);
      if (replies.length === spots.length) return replies;
      throw unreadable(`${replies.length} forecasts for ${spots.length} coordinates`);
    },
  };
}
