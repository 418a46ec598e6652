import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Coordinates } from '@/core/geo';
import {
  FRAME_RANGES,
  type FramesReply,
  framesReplySchema,
  pointReplySchema,
} from '@/core/radar/api';

import { HttpError, perMinute } from '../../http-error';
import type { Catalog } from '../frames/catalog';
import type { RainFrame } from '../frames/frame';
import type { Choice, Sources } from '../sources';

import { rainAt } from './series';
import { TILES_PATH } from './tiles';

const RATE_LIMITED = { config: perMinute(600) };

function degrees(name: string, limit: number): z.ZodType<number> {
  const error = `${name} must be a number from -${limit} to ${limit}.`;
  const inRange = z.number({ error }).min(-limit, { error }).max(limit, { error });
  return z.string({ error }).trim().min(1, { error }).transform(Number).pipe(inRange);
}

const spotSchema = z.object({ lat: degrees('lat', 90), lon: degrees('lon', 180) });
const onlySchema = z.literal('radar', { error: 'only must be "radar".' }).optional();
const rangeSchema = z.enum(FRAME_RANGES, { error: 'range must be "2h" or "24h".' }).default('2h');
const listSchema = z.hex({ error: 'list must be the id of a frame list.' }).min(1).optional();

type Query = Partial<Record<'lat' | 'lon' | 'only' | 'range' | 'list', unknown>>;

function parse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new HttpError(400, result.error.issues[0]!.message);
  return result.data;
}

function spotOf(query: Query): Coordinates | undefined {
  return (query.lat ?? query.lon) === undefined ? undefined : parse(spotSchema, query);
}

function listed({ time, id }: RainFrame): FramesReply['past'][number] {
  return { time, path: TILES_PATH + id };
}

function choose(sources: Sources, query: Query, caller: string): Promise<Choice> {
  const spot = spotOf(query);
  const isRadarOnly = parse(onlySchema, query.only) !== undefined;
  if (parse(rangeSchema, query.range) === '2h')
    return spot && !isRadarOnly ? sources.withNewModel(spot, caller) : sources.radarOnly(spot);
  if (spot && !isRadarOnly) return sources.nextDay(spot, caller);
  throw new HttpError(400, 'range=24h is a model map: it needs lat and lon, and no only=radar.');
}

export function addRadarRoutes(
  app: FastifyInstance,
  sources: Sources,
  catalog: Catalog,
  publicUrl?: string,
): void {
  app.get<{ Querystring: Query }>('/radar/frames', RATE_LIMITED, async (request, reply) => {
    const { query, ip, protocol, host } = request;
    const { timeline, unavailable } = await choose(sources, query, normalizeIP(ip));
    reply.header('cache-control', 'no-store');
    return framesReplySchema.encode({
      id: timeline && (await catalog.register(timeline)),
      host: publicUrl ?? `${protocol}://${host}`,
      past: timeline?.past.map(listed) ?? [],
      nowcast: timeline?.nowcast.map(listed) ?? [],
      unavailable,
      ...rainAt(timeline, spotOf(query)),
    });
  });

  app.get<{ Querystring: Query }>('/radar/point', RATE_LIMITED, async ({ query }, reply) => {
    const spot = parse(spotSchema, query);
    const list = parse(listSchema, query.list);
    reply.header('cache-control', 'no-store');
    const timeline = list
      ? await catalog.findTimeline(list)
      : (await sources.withCachedModel(spot)).timeline;
    if (timeline === undefined)
      throw new HttpError(410, 'That frame list is gone. Ask for it again.');
    return pointReplySchema.encode(rainAt(timeline, spot));
  });
}
