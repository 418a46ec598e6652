import { moved } from '@/core/lists';
import { allInOrder, arrangementSchema } from '@/core/readings/arrangement';

import { createPersistedStore } from './persisted-store';

/** The order and choice of the tiles. One arrangement serves every place. */
export const useArrangement = createPersistedStore('readings', arrangementSchema);

export function moveReading(from: number, to: number): void {
  useArrangement.setState((arrangement) => ({
    order: moved(allInOrder(arrangement), from, to).map(({ id }) => id),
  }));
}

export function setReadingShown(id: string, shown: boolean): void {
  useArrangement.setState(({ hidden }) => ({
    hidden: shown ? hidden.filter((each) => each !== id) : [...hidden, id],
  }));
}

export function resetArrangement(): void {
  useArrangement.setState({ order: [], hidden: [] });
}
