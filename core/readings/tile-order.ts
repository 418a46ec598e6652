import { z } from 'zod';

import { READINGS } from './catalog';
import type { Reading } from './reading';

export const tileOrderSchema = z.object({
  order: z.array(z.string()).catch([]),
  hidden: z.array(z.string()).catch([]),
});

export type TileOrder = z.infer<typeof tileOrderSchema>;

/** Every reading in the user's order. One that is new in this release comes last. */
export function allInOrder({ order }: TileOrder): Reading[] {
  const rank = ({ id }: Reading): number => (order.includes(id) ? order.indexOf(id) : order.length);
  return [...READINGS].sort((a, b) => rank(a) - rank(b));
}

/** Never empty. */
export function shownInOrder(tileOrder: TileOrder): Reading[] {
  const all = allInOrder(tileOrder);
  const shown = all.filter(({ id }) => !tileOrder.hidden.includes(id));
  return shown.length > 0 ? shown : all;
}
