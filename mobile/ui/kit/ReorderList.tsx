import { type ReactNode, useMemo, useRef, useState } from 'react';
import {
  Gesture,
  type GestureStateChangeEvent,
  type PanGestureHandlerEventPayload,
  State,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import ReorderableList, {
  type ReorderableListDragEndEvent,
  type ReorderableListProps,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION } from '@/theme/metrics';

const LIFTED = { opacity: 1, transform: [{ scale: 1.02 }] };

/** No real touch ends in this state, so it is always a change. */
const ENDED = {
  state: State.UNDETERMINED,
} as GestureStateChangeEvent<PanGestureHandlerEventPayload>;

interface ReorderListProps<Item> extends Omit<
  ReorderableListProps<Item>,
  'keyExtractor' | 'onReorder'
> {
  onMove: (from: number, to: number) => void;
}

/** A list whose rows are moved by their `Grip`. */
export function ReorderList<Item extends { id: string }>({
  onMove,
  ...props
}: ReorderListProps<Item>): ReactNode {
  const isLifted = useSharedValue(false);
  const isTouched = useSharedValue(false);
  // An active pan cancels the touches beneath it, so it waits for a grip to lift its row.
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .manualActivation(true)
        .onTouchesDown(() => {
          'worklet';
          isTouched.set(true);
        })
        .onTouchesUp(() => {
          'worklet';
          isTouched.set(false);
        })
        .onTouchesCancelled(() => {
          'worklet';
          isTouched.set(false);
        })
        .onTouchesMove((_touches, gesture) => {
          'worklet';
          if (isLifted.get()) gesture.activate();
        }),
    [isLifted, isTouched],
  );

  // A grip lifts its row from the other thread, so a quick tap can be over by then. The list drops
  // a row only when the pan's state changes, which it hears through the handler that it has added.
  const drop = (): void => pan.handlers.onFinalize?.(ENDED, false);

  // The list reports a move once its row has glided into the slot. After a drop exactly on the
  // slot it reports none, and leaves its rows shifted until they are mounted anew.
  const [mounting, setMounting] = useState(0);
  const unsaved = useRef<ReorderableListDragEndEvent>(null);
  const save = (): void => {
    if (unsaved.current) onMove(unsaved.current.from, unsaved.current.to);
    unsaved.current = null;
  };
  const noteDrop = (move: ReorderableListDragEndEvent): void => {
    unsaved.current = move;
    setTimeout(() => {
      if (unsaved.current !== move) return;
      save();
      setMounting((count) => count + 1);
    }, 2 * MOTION.quickMs);
  };

  return (
    <ReorderableList
      panGesture={pan}
      cellAnimations={LIFTED}
      animationDuration={MOTION.quickMs}
      keyExtractor={({ id }) => `${id} ${mounting}`}
      onDragStart={() => {
        'worklet';
        isLifted.set(true);
        if (!isTouched.get()) scheduleOnRN(drop);
      }}
      onDragEnd={(move) => {
        'worklet';
        isLifted.set(false);
        if (move.from !== move.to) scheduleOnRN(noteDrop, move);
      }}
      onReorder={save}
      {...props}
    />
  );
}
