import path from 'node:path';

import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import type { BackendConfig } from '@/core/backend';
import { createOpenMeteo } from '@/core/open-meteo/client';
import { type Access, ENDPOINTS } from '@/core/open-meteo/endpoints';

import { standIn } from './demo/stand-in';
import { HttpError } from './http-error';
import { proxy } from './proxy';
import type { Context, Service, StartService } from './service';
import type { Settings } from './settings';
import { serveWebApp } from './web-app';

/** Where the stand-in or the proxy answers in Open-Meteo's place. */
const OPEN_METEO_PATH = '/open-meteo';

export interface BackendOptions {
  settings: Settings;
  services: Record<string, StartService>;
  demo?: boolean;
  now?: () => number;
  logger?: FastifyServerOptions['logger'];
}

export interface Backend {
  app: FastifyInstance;
  context: Context;
}

async function secure(app: FastifyInstance, settings: Settings): Promise<void> {
  const providers = settings.OPEN_METEO_URL
    ? [settings.OPEN_METEO_URL]
    : Object.values(ENDPOINTS).map(({ host }) => `https://${host}`);
  const origins = [...providers, settings.PUBLIC_URL ?? []]
    .flat()
    .map((url) => new URL(url).origin);
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", ...origins],
        imgSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        // The backend often speaks plain HTTP, on a home network or behind a proxy.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: false,
  });
  await app.register(rateLimit, { global: false });
}

export async function createBackend({
  settings,
  services,
  demo = false,
  now = () => Date.now(),
  logger = false,
}: BackendOptions): Promise<Backend> {
  const app = Fastify({
    logger,
    // Addresses hold coordinates.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: (_address, hop) => hop < settings.PROXY_HOPS,
    forceCloseConnections: true,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const status = error.statusCode ?? 500;
    if (status < 500 || error instanceof HttpError) {
      return reply.code(status).send({ message: error.message });
    }
    // A database error's own message quotes the query's values; its cause doesn't.
    const { message } = error.cause instanceof Error ? error.cause : error;
    request.log.error(`${request.routeOptions.url} failed: ${message}`);
    return reply.code(500).send({ message: 'Internal error' });
  });
  await secure(app, settings);
  await app.register(compress, { encodings: ['gzip'] });

  const access = (): Access =>
    demo
      ? { baseUrl: app.listeningOrigin + OPEN_METEO_PATH }
      : { baseUrl: settings.OPEN_METEO_URL, apiKey: settings.OPEN_METEO_API_KEY };
  const openMeteo = createOpenMeteo({ access, now });
  const DATA_DIR = demo ? path.join(settings.DATA_DIR, 'demo') : settings.DATA_DIR;
  const DATABASE_URL = demo ? undefined : settings.DATABASE_URL;
  const context = { settings: { ...settings, DATA_DIR, DATABASE_URL }, demo, openMeteo, now };

  const proxied = settings.OPEN_METEO_API_KEY !== undefined;
  if (demo) await app.register(standIn, { prefix: OPEN_METEO_PATH, now });
  else if (proxied) await app.register(proxy, { prefix: OPEN_METEO_PATH, openMeteo });
  const config: BackendConfig = {
    demo,
    openMeteoUrl: demo || proxied ? OPEN_METEO_PATH : (settings.OPEN_METEO_URL ?? null),
  };
  app.get('/config', async () => config);

  const running = new Map<string, Service>();
  try {
    for (const [name, start] of Object.entries(services)) {
      running.set(name, await start(app, context));
    }
  } catch (error) {
    await app.close();
    throw error;
  }
  app.get('/health', async () => {
    const parts = [...running].map(async ([name, service]) => [name, await service.health()]);
    return { status: 'ok', ...Object.fromEntries(await Promise.all(parts)) };
  });

  await serveWebApp(app);
  return { app, context };
}
