import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';

import type { Coordinates } from '@/core/geo';
import type { Frame, FrameList, PointSeries } from '@/core/radar/api';

import { HttpError, perMinute } from '../http-error';

import { seriesAt, toSeconds } from './series';
import type { Sources } from './sources';
import type { RainFrame, Shelf } from './store/shelf';
import type { Tiles } from './tiles';
import type { TileAddress } from './tiles/plan';

const TILES = '/radar/tiles';
const DEEPEST_ZOOM = 22;
const RATE_LIMITED = { config: perMinute(600) };
/** A picture needs neither a page's security headers nor compressing again. */
const BARE = { helmet: false, compress: false } as const;
const TILE_HEADERS = {
  'content-type': 'image/png',
  'cache-control': 'public, max-age=31536000, immutable',
  // Behind a CDN, tiles come from another origin than the web app.
  'access-control-allow-origin': '*',
};

interface Parts {
  sources: Sources;
  shelf: Shelf;
  tiles: Tiles;
  publicUrl: string | undefined;
}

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

/** Without a schema, because this is by far the busiest route. */
function parseTile(params: Record<keyof TileAddress, string>): TileAddress {
  const whole = (text: string): number => (/^\d+$/.test(text) ? Number(text) : NaN);
  const [z, x, y] = [whole(params.z), whole(params.x), whole(params.y)];
  if (z <= DEEPEST_ZOOM && x < 2 ** z && y < 2 ** z) return { z, x, y };
  throw new HttpError(400, `A tile needs a zoom from 0 to ${DEEPEST_ZOOM}, and x and y within it.`);
}

function listed({ time, id }: RainFrame): Frame {
  return { time: toSeconds(time), path: `${TILES}/${id}` };
}

function sendTile(reply: FastifyReply, png: Buffer): void {
  reply.headers(TILE_HEADERS).send(png);
}

export function addRadarRoutes(app: FastifyInstance, parts: Parts): void {
  const { sources, shelf, tiles, publicUrl } = parts;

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

  app.get<{ Params: Record<keyof TileAddress | 'id', string> }>(
    `${TILES}/:id/:z/:x/:y.png`,
    BARE,
    ({ params }, reply) => {
      const address = parseTile(params);
      const frame = shelf.find(params.id);
      if (!frame) throw new HttpError(404, 'No such radar frame. Ask for the frame list again.');
      const tile = tiles(frame, address);
      if (Buffer.isBuffer(tile)) sendTile(reply, tile);
      else {
        tile.then(
          (png) => sendTile(reply, png),
          (error: unknown) => void reply.send(error),
        );
      }
    },
  );
}
