/** The gateway's calls that the backend has yet to take. A newer call replaces its own kind. */

import PQueue from 'p-queue';
import { z } from 'zod';
import { create } from 'zustand';

import { alertPrefsSchema, placesSchema, registrationSchema } from '@/core/alerts/api';

import { createPersistedStore } from '../storage/persisted-store';

import { gateway } from './http-gateway';
import { readInstallId } from './install-id';

const outboxSchema = z.object({
  prefs: alertPrefsSchema.nullable().catch(null),
  registration: registrationSchema.nullable().catch(null),
  places: placesSchema.nullable().catch(null),
});

type Outbox = z.infer<typeof outboxSchema>;

export const useOutbox = createPersistedStore('alerts-outbox', outboxSchema);

export const useSyncFailed = create<boolean>()(() => false);

/** One at a time, so that an older call can't arrive after a newer one. */
const turns = new PQueue({ concurrency: 1 });

async function send<Kind extends keyof Outbox>(
  kind: Kind,
  call: (installId: string, waiting: NonNullable<Outbox[Kind]>) => Promise<void>,
): Promise<void> {
  const waiting = useOutbox.getState()[kind];
  if (!waiting) return;
  await call(await readInstallId(), waiting);
  if (useOutbox.getState()[kind] === waiting) useOutbox.setState({ [kind]: null });
}

/** Never rejects: what fails stays for the next time. */
export function flushOutbox(): Promise<void> {
  return turns
    .add(async () => {
      await useOutbox.restored;
      // The backend keeps no places until it knows that alerts are on.
      await send('prefs', (installId, prefs) => gateway.setPrefs(installId, prefs));
      await send('places', (installId, { places }) => gateway.updatePlaces(installId, places));
      await send('registration', (installId, { token }) => gateway.register(installId, token));
    })
    .then(
      () => false,
      () => true,
    )
    .then((failed) => useSyncFailed.setState(failed, true));
}

export function enqueue(calls: Partial<Outbox>): Promise<void> {
  useOutbox.setState(calls);
  return flushOutbox();
}
