import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { packagePath } from './paths';

/** These files carry a hash of their content in their names. */
const HASHED = /[\\/]dist[\\/]web[\\/](_expo|assets)[\\/]/;

/** Serves the web build. A browser that opens an unknown path gets the app, which routes it. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: packagePath('dist', 'web'),
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, file) =>
      void reply.header(
        'cache-control',
        HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    const isFile = /\.\w+(\?|$)/.test(request.url);
    return isPage && !isFile
      ? reply.sendFile('index.html')
      : reply.code(404).send({ message: 'Not found' });
  });
}
