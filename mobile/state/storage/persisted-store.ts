import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { readEntry, writeEntry } from './entries';

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Settles once the stored state is in the store. */
  restored: Promise<void>;
};

/**
 * A store that is kept across launches. Give each field of the schema a `.catch()` default, so
 * that a missing or damaged field costs only itself.
 */
export function createPersistedStore<State extends object>(
  key: string,
  schema: z.ZodType<State>,
): PersistedStore<State> {
  const defaults = schema.parse({});
  const store = create<State>()(() => defaults);

  const restored = readEntry(key, schema).then((stored) => {
    const changedMeanwhile = Object.entries(store.getState()).filter(
      ([field, value]) => value !== defaults[field as keyof State],
    );
    store.setState({ ...defaults, ...stored });
    store.subscribe((state) => void writeEntry(key, state));
    if (changedMeanwhile.length > 0) store.setState(Object.fromEntries(changedMeanwhile) as State);
  });

  return Object.assign(store, { restored });
}
