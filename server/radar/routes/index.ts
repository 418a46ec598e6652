import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Coordinates } from '@/core/geo';
import type { Frame, FrameList, PointSeries } from '@/core/radar/api';

import { HttpError, perMinute } from '../../http-error';
import type { RainFrame } from '../frames/cache';
import type { Sources } from '../sources';

import { seriesAt, toSeconds } from './series';
import { TILES_PATH } from './tiles';

const RATE_LIMITED = { config: perMinute(600) };

function degrees(name: string, limit: number): z.ZodType<number> {
  const error = `${name} must be a number from -${limit} to ${limit}.`;
  const inRange = z.number({ error }).min(-limit, { error }).max(limit, { error });
  return z.string({ error }).trim().min(1, { error }).transform(Number).pipe(inRange);
}

const spotSchema = z.object({ lat: degrees('lat', 90), lon: degrees('lon', 180) });

function parseSpot(query: unknown): Coordinates {
  const spot = spotSchema.safeParse(query);
  if (!spot.success) throw new HttpError(400, spot.error.issues[0]!.message);
  return spot.data;
}

function listed({ time, id }: RainFrame): Frame {
  return { time: toSeconds(time), path: TILES_PATH + id };
}

export function addRadarRoutes(app: FastifyInstance, sources: Sources, publicUrl?: string): void {
  app.get<{ Querystring: Partial<Record<keyof Coordinates, unknown>> }>(
    '/radar/frames',
    RATE_LIMITED,
    async ({ query, ip, protocol, host }, reply): Promise<FrameList> => {
      const spot = (query.lat ?? query.lon) === undefined ? undefined : parseSpot(query);
      const { timeline, unavailable } = await sources.forMap(spot, normalizeIP(ip));
      reply.header('cache-control', 'no-store');
      return {
        host: publicUrl ?? `${protocol}://${host}`,
        past: timeline?.past.map(listed) ?? [],
        nowcast: timeline?.nowcast.map(listed) ?? [],
        source: timeline?.source ?? null,
        unavailable,
      };
    },
  );

  app.get('/radar/point', RATE_LIMITED, async ({ query }, reply): Promise<PointSeries> => {
    const spot = parseSpot(query);
    reply.header('cache-control', 'no-store');
    return seriesAt(await sources.forPoint(spot), spot);
  });
}
