import type { FastifyInstance } from 'fastify';

import { HttpError } from '../../http-error';
import type { Catalog } from '../frames/catalog';
import { ID_PATTERN } from '../frames/frame';
import type { DrawTile } from '../frames/tiles';
import type { TileAddress } from '../frames/tiles/plan';

export const TILES_PATH = '/radar/tiles/';

const DEEPEST_ZOOM = 22;

type Params = Record<keyof TileAddress | 'id', string>;

function parseAddress(params: Params): TileAddress {
  const whole = (text: string): number => (/^\d+$/.test(text) ? Number(text) : NaN);
  const [z, x, y] = [whole(params.z), whole(params.x), whole(params.y)];
  if (z <= DEEPEST_ZOOM && x < 2 ** z && y < 2 ** z) return { z, x, y };
  throw new HttpError(400, `A tile needs a zoom from 0 to ${DEEPEST_ZOOM}, and x and y within it.`);
}

export function addTileRoute(app: FastifyInstance, catalog: Catalog, drawTile: DrawTile): void {
  app.get<{ Params: Params }>(
    `${TILES_PATH}:id/:z/:x/:y.png`,
    // An image needs neither a page's security headers nor compressing again.
    { helmet: false, compress: false },
    async ({ params }, reply) => {
      // Behind a CDN, tiles come from another origin than the web app. No cache may keep an error.
      reply.headers({ 'access-control-allow-origin': '*', 'cache-control': 'no-store' });
      const address = parseAddress(params);
      if (!ID_PATTERN.test(params.id)) throw new HttpError(404, 'No such radar frame.');
      const frame = await catalog.findFrame(params.id);
      // Not 404, which maps take for an empty tile, and would show as dry weather.
      if (!frame) throw new HttpError(410, 'That frame is gone. Ask for the frame list again.');
      const png = await drawTile(frame, address);
      reply.header('cache-control', 'public, max-age=31536000, immutable');
      return reply.type('image/png').send(png);
    },
  );
}
