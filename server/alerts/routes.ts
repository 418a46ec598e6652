import { createHash } from 'node:crypto';

import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import {
  alertPrefsSchema,
  collectSchema,
  placesSchema,
  registrationSchema,
} from '@/core/alerts/api';

import { HttpError, perMinute } from '../http-error';

import type { Channels } from './channels';
import { causeOf } from './database/faults';
import { collect } from './deliver';
import type { Engine } from './engine';
import { sealerFor } from './sealing';
import type { InstallChange } from './store/installs';

const LIMITS = { bodyLimit: 2 * 1024 * 1024, config: perMinute(300) };

const CHANGES: Record<string, z.ZodType<InstallChange>> = {
  registration: registrationSchema,
  places: placesSchema,
  prefs: alertPrefsSchema.transform((prefs) => ({ prefs })),
};

/** Enough to tell callers apart, and shared by too many addresses to name one. */
const CALLER_DIGITS = 4;

const hashOf = (text: string): string => createHash('sha256').update(text).digest('hex');

/** Knowing the install id is the only proof of being that install, so only its hash is kept. */
function installIdOf({ headers }: FastifyRequest): string {
  const id = z.uuid().safeParse(headers.authorization?.replace(/^Bearer /i, ''));
  if (!id.success) throw new HttpError(401, 'Send the install id as a bearer token.');
  return id.data.toLowerCase();
}

export function addAlertRoutes(
  app: FastifyInstance,
  engine: () => Promise<Engine>,
  channels: Channels,
  now: () => number,
): void {
  /** Whether the database is down already or fails now, the app should try again later. */
  async function withEngine<Reply>(answer: (engine: Engine) => Promise<Reply>): Promise<Reply> {
    const unavailable = new HttpError(503, 'Alerts are unavailable just now.');
    const running = await engine().catch(() => Promise.reject(unavailable));
    return answer(running).catch((error: Error) => {
      app.log.error(`An alert call failed: ${causeOf(error)}`);
      throw unavailable;
    });
  }

  for (const [name, body] of Object.entries(CHANGES)) {
    app.put<{ Body: InstallChange }>(
      `/alerts/${name}`,
      { ...LIMITS, schema: { body } },
      async (request) => {
        const id = installIdOf(request);
        const [key, change] = [hashOf(id), request.body];
        const caller = hashOf(normalizeIP(request.ip)).slice(0, CALLER_DIGITS);
        return withEngine(async ({ store, catchUp }) => {
          // In this order, so that no run meets an install that is on with its history sealed.
          if (change.prefs?.enabled) await store.events.unseal(key, sealerFor(id));
          await store.installs.save(key, caller, change, now());
          if (change.prefs?.enabled === false) await store.events.seal(key, sealerFor(id));
          catchUp();
          return {};
        });
      },
    );
  }

  app.post<{ Body: z.infer<typeof collectSchema> }>(
    '/alerts/collect',
    { ...LIMITS, schema: { body: collectSchema } },
    async (request) => {
      const key = hashOf(installIdOf(request));
      return withEngine(({ store }) => collect(store, channels, key, request.body.shown, now()));
    },
  );
}
