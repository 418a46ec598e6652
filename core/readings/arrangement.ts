import { z } from 'zod';

import { READINGS } from './catalog';
import type { Reading } from './reading';

export const arrangementSchema = z.object({
  order: z.array(z.string()).catch([]),
  hidden: z.array(z.string()).catch([]),
});

export type Arrangement = z.infer<typeof arrangementSchema>;

/** Every reading in the user's order. One that is new in this release comes last. */
export function allInOrder({ order }: Arrangement): Reading[] {
  const rank = ({ id }: Reading): number => (order.includes(id) ? order.indexOf(id) : order.length);
  return [...READINGS].sort((a, b) => rank(a) - rank(b));
}

/** Never empty. */
export function shownInOrder(arrangement: Arrangement): Reading[] {
  const all = allInOrder(arrangement);
  const shown = all.filter(({ id }) => !arrangement.hidden.includes(id));
  return shown.length > 0 ? shown : all;
}
