import { useEffect, useState } from 'react';

import { SECOND } from '@/core/time';

import { refreshConfig } from '../network/backend';
import { placesRestored } from '../places';
import { settingsReady } from '../settings';
import { purgeExpiredWeather } from '../weather/cache';

import { useSession } from './session';

/** The purge reads the whole cache, so it waits until the first screen is long since up. */
const PURGE_DELAY = 5 * SECOND;

/** Starts the app's state. True once everything that the first screen needs has been read. */
export function useStartup(): boolean {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void refreshConfig();
    void Promise.all([settingsReady, useSession.restored, placesRestored]).then(() =>
      setReady(true),
    );
    const purge = setTimeout(purgeExpiredWeather, PURGE_DELAY);
    return () => clearTimeout(purge);
  }, []);

  return ready;
}
