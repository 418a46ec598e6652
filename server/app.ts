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
import { type Access, type Endpoint, ENDPOINTS, endpointUrl } from '@/core/open-meteo/endpoints';
import { SECOND } from '@/core/time';

import { standIn } from './demo/stand-in';
import { addHealthRoute } from './health';
import { HttpError } from './http-error';
import { fetchWithLogin, hasLogin } from './logins';
import { startProxy } from './proxy';
import type { Context, Service, StartService } from './service';
import type { Settings } from './settings';
import { openFolderStore } from './store/folder';
import { openPostgresStore } from './store/postgres';
import { serveWebApp } from './web-app';

/** Where the stand-in or the proxy answers in Open-Meteo's place. */
const OPEN_METEO_PATH = '/open-meteo';

export interface BackendOptions {
  settings: Settings;
  services: Record<string, StartService>;
  demo?: boolean;
  now?: () => number;
  announce?: Context['announce'];
  logger?: FastifyServerOptions['logger'];
}

export interface Backend {
  app: FastifyInstance;
  context: Context;
}

function accessOf(settings: Settings): Access {
  const { OPEN_METEO_URL, GEOCODING_URL, OPEN_METEO_API_KEY } = settings;
  return { baseUrl: OPEN_METEO_URL, geocodingUrl: GEOCODING_URL, apiKey: OPEN_METEO_API_KEY };
}

/** Apps may be told an access that has no secret. With one, they go through the proxy. */
function hasSecret({ baseUrl, geocodingUrl, apiKey }: Access): boolean {
  return apiKey !== undefined || [baseUrl, geocodingUrl].some((url) => url && hasLogin(url));
}

function addressesOf(access: Access): string[] {
  return (Object.keys(ENDPOINTS) as Endpoint[]).map((name) => endpointUrl(name, {}, access));
}

/** `reachable` names the addresses beyond this backend that the web app may call. */
async function secure(app: FastifyInstance, reachable: string[]): Promise<void> {
  const origins = new Set(reachable.map((url) => new URL(url).origin));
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
  announce = () => undefined,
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
    if (error instanceof HttpError && error.retryAt !== undefined) {
      reply.header('retry-after', Math.max(0, Math.ceil((error.retryAt - now()) / SECOND)));
    }
    if (status < 500 || error instanceof HttpError) {
      return reply.code(status).send({ message: error.message });
    }
    // A database error's own message quotes the query's values; its cause doesn't.
    const { message } = error.cause instanceof Error ? error.cause : error;
    request.log.error(`${request.routeOptions.url} failed: ${message}`);
    return reply.code(500).send({ message: 'Internal error' });
  });

  const provider = accessOf(settings);
  const isProxied = !demo && hasSecret(provider);
  const isDirect = !demo && !isProxied;
  await secure(app, (isDirect ? addressesOf(provider) : []).concat(settings.PUBLIC_URL ?? []));
  await app.register(compress, { encodings: ['gzip'] });

  const access = (): Access =>
    demo ? { baseUrl: app.listeningOrigin + OPEN_METEO_PATH } : provider;
  const openMeteo = createOpenMeteo({ access, fetch: fetchWithLogin, now });
  const DATA_DIR = demo ? path.join(settings.DATA_DIR, 'demo') : settings.DATA_DIR;
  const DATABASE_URL = demo ? undefined : settings.DATABASE_URL;
  const storeContext = { now, warn: (line: string) => app.log.warn(line) };
  const sharedStore = DATABASE_URL ? openPostgresStore(DATABASE_URL, storeContext) : undefined;
  app.addHook('onClose', async () => sharedStore?.close());
  const store = sharedStore ?? (await openFolderStore(path.join(DATA_DIR, 'cache'), storeContext));
  const context: Context = {
    settings: { ...settings, DATA_DIR, DATABASE_URL },
    demo,
    openMeteo,
    store,
    sharedStore,
    now,
    announce,
  };

  const config: BackendConfig = {
    demo,
    openMeteoUrl: isDirect ? (provider.baseUrl ?? null) : OPEN_METEO_PATH,
    geocodingUrl: isDirect ? provider.geocodingUrl : undefined,
  };
  app.get('/config', async () => config);
  if (demo) await app.register(standIn, { prefix: OPEN_METEO_PATH, now });

  const running = new Map<string, Service>();
  if (isProxied) running.set('proxy', startProxy(app, context, OPEN_METEO_PATH));
  try {
    for (const [name, start] of Object.entries(services)) {
      running.set(name, await start(app, context));
    }
  } catch (error) {
    await app.close();
    throw error;
  }
  if (sharedStore) running.set('cache', { health: () => sharedStore.check().then(() => ({})) });
  addHealthRoute(app, running);

  await serveWebApp(app);
  return { app, context };
}
