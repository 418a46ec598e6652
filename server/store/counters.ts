import { z } from 'zod';

import type { Counters } from './store';

export const countsSchema = z.map(z.string(), z.object({ count: z.number(), until: z.number() }));

export type Counts = z.infer<typeof countsSchema>;

/** Counters that only this process sees. They change `counts` in place. */
export function countersIn(counts: Counts, now: () => number): Counters {
  const countOf = (name: string): number => counts.get(name)?.count ?? 0;
  return {
    count: async (name) => countOf(name),
    async add(name, amount, { most, until }) {
      const count = countOf(name) + amount;
      if (count > most) return false;
      counts.set(name, { count, until });
      for (const [old, entry] of counts) if (entry.until < now()) counts.delete(old);
      return true;
    },
  };
}
