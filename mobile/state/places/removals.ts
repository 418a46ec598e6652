import { create } from 'zustand';

import { findDuplicate, type Place } from '@/core/places';
import { SECOND } from '@/core/time';

import { putPlaces, removePlace, usePlaceStore } from '.';

const UNDO_WINDOW = 5 * SECOND;
const DOUBLE_TAP_MS = 400;

interface Removals {
  /** The places deleted in one run, each within the undo window of the last. */
  removed: Place[];
  /** Another row has just moved under the finger, and must not take a double tap's second half. */
  justRemoved: boolean;
}

export const useRemovals = create<Removals>()(() => ({ removed: [], justRemoved: false }));

let undoTimer: ReturnType<typeof setTimeout> | undefined;

export function removeWithUndo(place: Place): void {
  removePlace(place.id);
  useRemovals.setState(({ removed }) => ({ removed: [...removed, place], justRemoved: true }));
  setTimeout(() => useRemovals.setState({ justRemoved: false }), DOUBLE_TAP_MS);
  clearTimeout(undoTimer);
  undoTimer = setTimeout(() => useRemovals.setState({ removed: [] }), UNDO_WINDOW);
}

export function undoRemovals(): void {
  putPlaces(...useRemovals.getState().removed);
  useRemovals.setState({ removed: [] });
}

// A town that is saved anew has nothing left to undo.
usePlaceStore.subscribe(({ saved }) =>
  useRemovals.setState(({ removed }) => ({
    removed: removed.filter((place) => !findDuplicate(saved, place)),
  })),
);
