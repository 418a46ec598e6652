import path from 'node:path';

import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { createOpenMeteo } from '@/core/open-meteo/client';
import type { Access } from '@/core/open-meteo/endpoints';
import { SECOND } from '@/core/time';

import { appAccess, backendAccess, OPEN_METEO_PATH } from './access';
import { standIn } from './demo/stand-in';
import { addHealthRoute } from './health';
import { answerErrors } from './http-error';
import { fetchWithLogin } from './logins';
import { startProxy } from './proxy';
import type { Context, Service, StartService } from './service';
import type { Settings } from './settings';
import { openFolderStore } from './store/folder';
import { openPostgresStore } from './store/postgres';
import { serveWebApp } from './web-app';

/** How long requests under way may take once the backend is told to stop. */
const LAST_REPLIES = 2 * SECOND;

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
    // While it stops it takes no new connections, so that a proxy turns to another backend.
    forceCloseConnections: false,
    return503OnClosing: false,
  });
  app.addHook('preClose', async () => {
    setTimeout(() => app.server.closeAllConnections(), LAST_REPLIES).unref();
  });
  app.setValidatorCompiler(validatorCompiler);
  answerErrors(app, now);

  const provider = backendAccess(settings);
  const { config, isProxied, direct } = appAccess(provider, demo);
  await secure(app, direct.concat(settings.PUBLIC_URL ?? []));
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
