import { create } from 'zustand';

import type { Place } from '@/core/places';
import { SECOND } from '@/core/time';

import { putPlaces, removePlace } from './places';

const UNDO_WINDOW = 5 * SECOND;

/** The deleted places that can still be brought back. */
export const useRemovals = create<{ removed: Place[] }>()(() => ({ removed: [] }));

function forget(place: Place): void {
  useRemovals.setState(({ removed }) => ({ removed: removed.filter((each) => each !== place) }));
}

export function removeWithUndo(place: Place): void {
  const removal = { ...place };
  removePlace(place.id);
  useRemovals.setState(({ removed }) => ({ removed: [...removed, removal] }));
  setTimeout(() => forget(removal), UNDO_WINDOW);
}

export function undoRemoval(place: Place): void {
  forget(place);
  putPlaces(place);
}
