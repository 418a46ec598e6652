import { useEffect, useState } from 'react';

import { SECOND } from '@/core/time';

import { useIsForeground } from '../network/query-client';
import { usePlaces } from '../places';
import { useUnits } from '../settings';

import { collectInBackground } from './background';
import { prefsOf, useAlertChoices } from './choices';
import { collectAlerts } from './inbox';
import { secureInstallId } from './install-id';
import { notifier } from './notifier';
import { enqueue, useOutbox } from './outbox';
import { followPermission } from './switch';
import { watchPlaces } from './watched';

const COLLECT_EVERY = 30 * SECOND;

/** The backend looks at a change within a moment. */
const FIRST_COLLECTION_AFTER = 4 * SECOND;

/** Keeps the backend up to date with the user's choices and places, and shows what it has pending. */
export function useAlertSync(): void {
  const { enabled, categories, quietStart, quietEnd } = useAlertChoices();
  const units = useUnits();
  const places = usePlaces();
  const foreground = useIsForeground();
  const prefsUnsent = useOutbox(({ prefs }) => prefs !== null);
  // Until the backend has heard that alerts are off, it goes on pushing.
  const hasWork = enabled || prefsUnsent;
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void secureInstallId();
    void Promise.all([useAlertChoices.restored, useOutbox.restored]).then(() => setRestored(true));
  }, []);

  // Everything is sent again on foreground, so a backend that has lost it recovers.
  useEffect(() => {
    if (!enabled || !foreground) return;
    let timer: ReturnType<typeof setTimeout>;
    void enqueue({
      prefs: prefsOf({ enabled, categories, quietStart, quietEnd }, units),
      places: { places: watchPlaces(places) },
    }).then(() => (timer = setTimeout(collectAlerts, FIRST_COLLECTION_AFTER)));
    return () => clearTimeout(timer);
  }, [enabled, categories, quietStart, quietEnd, units, places, foreground]);

  useEffect(() => {
    if (!foreground) return;
    void followPermission().then(collectAlerts);
    if (!enabled) return;
    // Without a token just now, the one that the backend has stays.
    notifier.deviceToken().then(
      (token) => {
        if (useAlertChoices.getState().enabled) void enqueue({ registration: { token } });
      },
      () => {},
    );
  }, [enabled, foreground]);

  useEffect(() => {
    if (!restored) return;
    // Where the system forbids background work, alerts still come on foreground.
    collectInBackground(hasWork).catch(() => {});
    if (!hasWork) return;
    const timer = setInterval(collectAlerts, COLLECT_EVERY);
    return () => clearInterval(timer);
  }, [hasWork, restored]);
}
