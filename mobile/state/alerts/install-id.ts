/** The id by which the backend knows this install. A secret: never in an address or a backup. */

import { randomUUID } from 'expo-crypto';
import PQueue from 'p-queue';

import { readSecret, writeSecret } from '../storage/secrets';

import { useAlertChoices } from './choices';

const KEY = 'install-id';

/** One at a time, so that two callers can't each make an id. */
const turns = new PQueue({ concurrency: 1 });

/** Earlier releases kept it among the choices. It leaves them only once it is safely stored. */
async function moveToSecrets(): Promise<void> {
  await useAlertChoices.restored;
  const { installId } = useAlertChoices.getState();
  if (!installId) return;
  await writeSecret(KEY, installId);
  useAlertChoices.setState({ installId: undefined });
}

/** Never rejects: a move that fails is tried again when the id is next needed. */
export function secureInstallId(): Promise<void> {
  return turns.add(moveToSecrets).catch(() => {});
}

/** Made on first use, and so anew on a phone that was restored from another's backup. */
export async function readInstallId(): Promise<string> {
  await secureInstallId();
  return turns.add(async () => {
    const known = useAlertChoices.getState().installId ?? (await readSecret(KEY));
    if (known) return known;
    const made = randomUUID();
    await writeSecret(KEY, made);
    return made;
  });
}
