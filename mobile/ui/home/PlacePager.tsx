import { type ReactNode, use, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Place } from '@/core/places';
import { selectPlace } from '@/state/places';
import { useForecast } from '@/state/weather';
import { MOTION } from '@/theme/metrics';

import { PlacePage } from './PlacePage';
import { HeaderWatcher } from './SkyScroll';

const ENGAGE_X = 18;
const YIELD_Y = 22;
const THROW_SECONDS = 0.15;
const COMMIT_SHARE = 0.25;

interface PlacePagerProps {
  places: Place[];
  selected: Place;
}

/** Swipes through the places in a ring. It mounts one page, and its neighbours during a swipe. */
export function PlacePager({ places, selected }: PlacePagerProps): ReactNode {
  const { width } = useWindowDimensions();
  // Slots count on forever, so nothing has to jump back to the middle after a swipe.
  const [slot, setSlot] = useState(0);
  const [swiping, setSwiping] = useState(false);
  const position = useSharedValue(0);
  const watchHeader = use(HeaderWatcher);

  const index = places.indexOf(selected);
  const placeAt = (step: number): Place => places.at((index + step) % places.length) ?? selected;

  const settle = (step: number): void => {
    selectPlace(placeAt(step).id);
    setSlot(slot + step);
    setSwiping(false);
    // A page that is swiped in starts at its top.
    if (step !== 0) watchHeader(false);
  };

  const swipe = Gesture.Pan()
    .withTestId('place-swipe')
    .enabled(places.length > 1)
    .activeOffsetX([-ENGAGE_X, ENGAGE_X])
    .failOffsetY([-YIELD_Y, YIELD_Y])
    .onStart(() => scheduleOnRN(setSwiping, true))
    .onUpdate(({ translationX }) => position.set(slot - translationX / width))
    .onEnd(({ translationX, velocityX }, completed) => {
      const thrown = -(translationX + velocityX * THROW_SECONDS) / width;
      const step = completed && Math.abs(thrown) > COMMIT_SHARE ? Math.sign(thrown) : 0;
      position.set(
        withTiming(slot + step, { duration: MOTION.quickMs }, (finished) => {
          if (finished) scheduleOnRN(settle, step);
        }),
      );
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.pager}>
        {[0, 1, -1].map((step) =>
          step === 0 || swiping ? (
            <Slot key={slot + step} slot={slot + step} position={position} inert={swiping}>
              <PlacePage place={placeAt(step)} isSelected={step === 0} />
            </Slot>
          ) : (
            <Prefetch key={slot + step} place={placeAt(step)} />
          ),
        )}
      </View>
    </GestureDetector>
  );
}

interface SlotProps {
  slot: number;
  position: SharedValue<number>;
  /** A swipe that ends over a button must not press it. */
  inert: boolean;
  children: ReactNode;
}

function Slot({ slot, position, inert, children }: SlotProps): ReactNode {
  const { width } = useWindowDimensions();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (slot - position.get()) * width }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, slide]}>
      {children}
      {inert && <View style={StyleSheet.absoluteFill} />}
    </Animated.View>
  );
}

/** Has a neighbour's forecast ready before the swipe to it. */
function Prefetch({ place }: { place: Place }): null {
  useForecast(place);
  return null;
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
