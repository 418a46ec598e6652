import { afterAll, beforeAll } from 'vitest';

import type { Locality } from '@/core/places';

import { type BackendProcess, spawnBackend } from '../support/process';
import { hasRecordedData, recorded } from '../support/recorded';
import { storageOf } from '../support/storage';

import { type Launch, launchPhone } from './host/phone';

/** Runs the demo for a file's tests, with real rain over the Netherlands where we have it. */
export function withDemo() {
  let backend: BackendProcess;
  beforeAll(async () => {
    const replay = { RADAR_REPLAY: recorded('radar/events/knmi-20100826') };
    backend = await spawnBackend('demo', hasRecordedData ? replay : {});
  });
  afterAll(() => backend.stop());
  const launch = (phone: Omit<Launch, 'backendUrl'>) =>
    launchPhone({ ...phone, backendUrl: backend.url });
  return Object.assign(launch, { backend: () => backend });
}

/** The phone's storage after earlier use. */
export const stored = (places: Locality[], more: Record<string, object> = {}) =>
  new Map(storageOf(places, more));
