import type { RequestListener, Server } from 'node:http';

import type { FastifyInstance } from 'fastify';

import { HttpError } from '../../http-error';
import type { FrameCache } from '../frames/cache';
import type { Tiles } from '../frames/tiles';
import type { TileAddress } from '../frames/tiles/plan';

export const TILES_PATH = '/radar/tiles/';

const DEEPEST_ZOOM = 22;
const HEADERS = {
  'content-type': 'image/png',
  'cache-control': 'public, max-age=31536000, immutable',
  // Behind a CDN, tiles come from another origin than the web app.
  'access-control-allow-origin': '*',
};
const HEADER_LIST = Object.entries(HEADERS).flat();

type Params = Record<keyof TileAddress | 'id', string>;

function parseAddress(params: Params): TileAddress {
  const whole = (text: string): number => (/^\d+$/.test(text) ? Number(text) : NaN);
  const [z, x, y] = [whole(params.z), whole(params.x), whole(params.y)];
  if (z <= DEEPEST_ZOOM && x < 2 ** z && y < 2 ** z) return { z, x, y };
  throw new HttpError(400, `A tile needs a zoom from 0 to ${DEEPEST_ZOOM}, and x and y within it.`);
}

/** Cached tiles are most of all requests, and the app's routing and hooks slow each by a fifth. */
function answerCachedFirst(server: Server, frameCache: FrameCache, tiles: Tiles): void {
  const [toApp] = server.listeners('request') as [RequestListener];
  server.off('request', toApp).on('request', (request, response) => {
    const { method, url = '' } = request;
    const name = method === 'GET' && url.startsWith(TILES_PATH) && url.slice(TILES_PATH.length);
    const png = name && frameCache.find(name.slice(0, name.indexOf('/'))) && tiles.cached(name);
    if (png) response.writeHead(200, [...HEADER_LIST, 'content-length', `${png.length}`]).end(png);
    else toApp(request, response);
  });
}

export function addTileRoute(app: FastifyInstance, frameCache: FrameCache, tiles: Tiles): void {
  answerCachedFirst(app.server, frameCache, tiles);
  app.get<{ Params: Params }>(
    `${TILES_PATH}:id/:z/:x/:y.png`,
    // A image needs neither a page's security headers nor compressing again.
    { helmet: false, compress: false },
    async ({ params }, reply) => {
      const address = parseAddress(params);
      const frame = frameCache.find(params.id);
      if (!frame) throw new HttpError(404, 'No such radar frame. Ask for the frame list again.');
      const png = await tiles.draw(frame, address);
      return reply.headers(HEADERS).send(png);
    },
  );
}
