import { onTestFinished } from 'vitest';

import { MINUTE } from '@/core/time';
import { startStandIn } from '@/tests/support/stand-in';

import { NOON, startBackend, tempFolder } from './backend';

export const PORTO = { lat: 41.15, lon: -8.61 };
/** The lattice without its corners. */
export const MAP_CALLS = 96;

export const spotsIn = (url: URL) => url.searchParams.get('latitude').split(',');

/** A millimetre in each of the provider's steps: 4 mm/h by quarters of an hour, 1 by hours. */
export async function startModel(env = {}, values = () => ({ precipMm: 1 })) {
  const standIn = await startStandIn();
  onTestFinished(standIn.close);
  const clock = { now: NOON + MINUTE };
  standIn.script = { now: () => clock.now, values };
  const DATA_DIR = tempFolder();
  const start = () => startBackend({ OPEN_METEO_URL: standIn.url, DATA_DIR, ...env }, { clock });
  const calls = () => standIn.requests.flatMap(spotsIn).length;
  return { ...(await start()), restart: start, standIn, calls, DATA_DIR };
}
