import { moved } from '@/core/lists';
import { allInOrder, tileOrderSchema } from '@/core/readings/tile-order';

import { createPersistedStore } from '../storage/persisted-store';

/** The order and choice of the tiles. One serves every place. */
export const useTileOrder = createPersistedStore('readings', tileOrderSchema);

export function moveReading(from: number, to: number): void {
  useTileOrder.setState((tileOrder) => ({
    order: moved(allInOrder(tileOrder), from, to).map(({ id }) => id),
  }));
}

export function setReadingShown(id: string, shown: boolean): void {
  useTileOrder.setState(({ hidden }) => ({
    hidden: shown ? hidden.filter((each) => each !== id) : [...hidden, id],
  }));
}

export function resetTileOrder(): void {
  useTileOrder.setState({ order: [], hidden: [] });
}
