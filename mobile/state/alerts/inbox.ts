import PQueue from 'p-queue';
import { z } from 'zod';

import { createPersistedStore } from '../persisted-store';

import { useAlertChoices } from './choices';
import { fetchAlerts } from './http-gateway';
import { notifier } from './notifier';
import { flushOutbox } from './outbox';

const MOST_AT_ONCE = 500;

export const useInbox = createPersistedStore(
  'alerts-inbox',
  z.object({
    /** Shown here, but not yet confirmed to the backend. */
    shown: z.array(z.string()).catch([]),
    unwatched: z.array(z.string()).catch([]),
    pushed: z.boolean().catch(false),
  }),
);

const turns = new PQueue({ concurrency: 1 });

async function exchange(): Promise<void> {
  await Promise.all([useInbox.restored, flushOutbox()]);
  const { enabled, installId } = useAlertChoices.getState();
  if (!enabled || !installId) return;

  for (;;) {
    const { alerts, unwatched, pushed } = await fetchAlerts(installId, useInbox.getState().shown);
    const confirmed = useInbox.getState().shown;
    const fresh = alerts.filter(({ id }) => !confirmed.includes(id)).slice(0, MOST_AT_ONCE);
    useInbox.setState({ shown: [], unwatched, pushed });
    if (fresh.length === 0) return;
    for (const alert of fresh) {
      await notifier.show(alert);
      useInbox.setState(({ shown }) => ({ shown: [...shown, alert.id] }));
    }
  }
}

/** Sends what is waiting, shows the pending alerts and confirms them. False if that failed. */
export function collectAlerts(): Promise<boolean> {
  return turns.add(exchange).then(
    () => true,
    () => false,
  );
}
