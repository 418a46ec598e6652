import { createHash } from 'node:crypto';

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
import { collect } from './deliver';
import type { Engine } from './engine';
import type { InstallChange } from './store';

const LIMITS = { bodyLimit: 2 * 1024 * 1024, config: perMinute(300) };

const CHANGES: Record<string, z.ZodType<InstallChange>> = {
  registration: registrationSchema,
  places: placesSchema,
  prefs: alertPrefsSchema.transform((prefs) => ({ prefs })),
};

/** Knowing the install id is the only proof of being that install, so only its hash is kept. */
function installKey({ headers }: FastifyRequest): string {
  const id = z.uuid().safeParse(headers.authorization?.replace(/^Bearer /i, ''));
  if (!id.success) throw new HttpError(401, 'Send the install id as a bearer token.');
  return createHash('sha256').update(id.data.toLowerCase()).digest('hex');
}

export function addAlertRoutes(
  app: FastifyInstance,
  engine: () => Promise<Engine>,
  channels: Channels,
  now: () => number,
): void {
  for (const [name, body] of Object.entries(CHANGES)) {
    app.put<{ Body: InstallChange }>(
      `/alerts/${name}`,
      { ...LIMITS, schema: { body } },
      async (request) => {
        const key = installKey(request);
        const { store, catchUp } = await engine();
        await store.saveInstall(key, request.body, now());
        await catchUp();
        return {};
      },
    );
  }

  app.post<{ Body: z.infer<typeof collectSchema> }>(
    '/alerts/collect',
    { ...LIMITS, schema: { body: collectSchema } },
    async (request) => {
      const key = installKey(request);
      return collect((await engine()).store, channels, key, request.body.shown, now());
    },
  );
}
