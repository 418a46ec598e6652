import PQueue from 'p-queue';
import { z } from 'zod';

import { positionSettled } from '../places/locate';
import { createPersistedStore } from '../storage/persisted-store';

import { useAlertChoices } from './choices';
import { fetchAlerts } from './http-gateway';
import { readInstallId } from './install-id';
import { notifier } from './notifier';
import { flushOutbox } from './outbox';
import { isWanted } from './wanted';

const MOST_AT_ONCE = 500;

export const useInbox = createPersistedStore(
  'alerts-inbox',
  z.object({
    /** Shown here, but not yet confirmed to the backend. */
    shown: z.array(z.string()).catch([]),
    unwatched: z.array(z.string()).catch([]),
    pushed: z.boolean().catch(false),
    uncheckedSince: z.number().nullable().catch(null),
  }),
);

const turns = new PQueue({ concurrency: 1 });

async function exchange(): Promise<void> {
  await Promise.all([useInbox.restored, useAlertChoices.restored, flushOutbox()]);
  // An alert that the system would swallow must not count as shown.
  if (!useAlertChoices.getState().enabled || !(await notifier.isAllowed())) return;
  const installId = await readInstallId();

  for (;;) {
    const confirmed = useInbox.getState().shown;
    const { alerts, ...status } = await fetchAlerts(installId, confirmed);
    useInbox.setState({ shown: [], ...status });
    // The user may have left the town that an alert is for.
    await positionSettled();
    const shown: string[] = [];
    for (const alert of alerts) {
      if (shown.length === MOST_AT_ONCE) break;
      if (confirmed.includes(alert.id) || !(await isWanted(alert))) continue;
      await notifier.show(alert);
      shown.push(alert.id);
      useInbox.setState({ shown: [...shown] });
    }
    if (shown.length === 0) return;
  }
}

/** Sends what is waiting, shows the pending alerts and confirms them. False if that failed. */
export function collectAlerts(): Promise<boolean> {
  return turns.add(exchange).then(
    () => true,
    () => false,
  );
}
