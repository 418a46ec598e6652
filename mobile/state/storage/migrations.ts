/** How an entry that an earlier release stored becomes one of today's format. */

import { airToFormat2, forecastToFormat2, forecastToFormat3 } from './weather-upgrade';

/** Takes an entry's data as it was stored, unchecked. If it throws, the entry counts as damaged. */
export type Migration = (stored: unknown) => unknown;

/**
 * The first step leads from format 1 to 2, the next from 2 to 3. Each lists the entries that
 * changed, by the start of their keys. To change a stored shape, add a step: never edit one.
 */
const STEPS: Record<string, Migration>[] = [
  { 'cache:forecast:': forecastToFormat2, 'cache:air:': airToFormat2 },
  { 'cache:forecast:': forecastToFormat3 },
];

export const FORMAT_VERSION = STEPS.length + 1;

export function migrate(key: string, version: number, stored: unknown): unknown {
  return STEPS.slice(version - 1)
    .flatMap((step) => Object.entries(step))
    .filter(([prefix]) => key.startsWith(prefix))
    .reduce((data, [, migration]) => migration(data), stored);
}
