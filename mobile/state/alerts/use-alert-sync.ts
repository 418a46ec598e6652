import { useEffect } from 'react';

import type { WatchedPlace } from '@/core/alerts/api';
import { sharesWeather } from '@/core/geo';
import { type Place, sharedCoordinates } from '@/core/places';
import { SECOND } from '@/core/time';

import { usePlaces } from '../places';
import { useIsForeground } from '../queries';
import { useUnits } from '../settings';

import { collectInBackground } from './background';
import { prefsOf, useAlertChoices } from './choices';
import { collectAlerts } from './inbox';
import { notifier } from './notifier';
import { enqueue, flushOutbox } from './outbox';
import { switchOffIfRevoked } from './switch';

const COLLECT_EVERY = 30 * SECOND;

/** The backend looks at a change within a moment. */
const FIRST_COLLECTION_AFTER = 4 * SECOND;

/** The backend learns a new position only after a move of over 5 km. */
function watched(place: Place): WatchedPlace {
  const { id, name, isCurrent } = place;
  const described = { id, name, isCurrent, ...sharedCoordinates(place) };
  if (!isCurrent) return described;
  const { sentLocation } = useAlertChoices.getState();
  if (sentLocation?.id === id && sharesWeather(sentLocation, place)) return sentLocation;
  useAlertChoices.setState({ sentLocation: described });
  return described;
}

/** Keeps the backend up to date with the user's choices and places, and shows what it has pending. */
export function useAlertSync(): void {
  const { enabled, categories, quietStart, quietEnd, installId } = useAlertChoices();
  const units = useUnits();
  const places = usePlaces();
  const foreground = useIsForeground();

  // Everything is sent again on foreground, so a backend that has lost it recovers.
  useEffect(() => {
    if (!enabled || !foreground) return;
    let timer: ReturnType<typeof setTimeout>;
    void enqueue({
      prefs: prefsOf({ enabled, categories, quietStart, quietEnd }, units),
      places: { places: places.filter((place) => place.alertsEnabled).map(watched) },
    }).then(() => (timer = setTimeout(collectAlerts, FIRST_COLLECTION_AFTER)));
    return () => clearTimeout(timer);
  }, [enabled, categories, quietStart, quietEnd, units, places, foreground]);

  useEffect(() => {
    if (!foreground) return;
    if (!enabled) return void flushOutbox();
    void switchOffIfRevoked().then(collectAlerts);
    // Without a token just now, the one that the backend has stays.
    notifier.deviceToken().then(
      (token) => enqueue({ registration: { token } }),
      () => {},
    );
  }, [enabled, foreground]);

  useEffect(() => {
    if (!installId) return;
    // Where the system forbids background work, alerts still come on foreground.
    collectInBackground(enabled).catch(() => {});
    if (!enabled) return;
    const timer = setInterval(collectAlerts, COLLECT_EVERY);
    return () => clearInterval(timer);
  }, [enabled, installId]);
}
