import { z } from 'zod';

import { type Collection, collectionSchema, type PushGateway } from '@/core/alerts/api';

import { requestBackend } from '../network/backend';

function call<Reply>(
  method: string,
  name: string,
  installId: string,
  body: object,
  schema: z.ZodType<Reply>,
): Promise<Reply> {
  return requestBackend(`/alerts/${name}`, schema, {
    method,
    headers: { authorization: `Bearer ${installId}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

async function put(name: string, installId: string, body: object): Promise<void> {
  await call('PUT', name, installId, body, z.object({}));
}

export const gateway: PushGateway = {
  register: (installId, token) => put('registration', installId, { token }),
  updatePlaces: (installId, places) => put('places', installId, { places }),
  setPrefs: (installId, prefs) => put('prefs', installId, prefs),
};

export function fetchAlerts(installId: string, shown: string[]): Promise<Collection> {
  return call('POST', 'collect', installId, { shown }, collectionSchema);
}
