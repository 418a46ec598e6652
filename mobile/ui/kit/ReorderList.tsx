import { type ReactNode, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListProps } from 'react-native-reorderable-list';

/** A short hold starts a drag, which leaves quick swipes to the rows and to scrolling. */
const HOLD_MS = 120;

const LIFTED = { opacity: 1, transform: [{ scale: 1.02 }] };

/** A list whose rows are moved by their `Grip`. */
export function ReorderList<Item>(props: ReorderableListProps<Item>): ReactNode {
  const pan = useMemo(() => Gesture.Pan().activateAfterLongPress(HOLD_MS), []);
  return <ReorderableList panGesture={pan} cellAnimations={LIFTED} {...props} />;
}
