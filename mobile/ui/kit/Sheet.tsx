import { type ReactNode, useEffect, useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION, RADIUS, SIZE, SPACE } from '@/theme/metrics';

import { useCloseOnBack } from './close-on-back';
import { layout } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';
import { useAnnouncement } from './use-announcement';

const DISMISS_DISTANCE = 90;
const THROW_SECONDS = 0.1;
const DOUBLE_TAP_MS = 400;
const TIMING = { duration: MOTION.quickMs };

/** Takes the second half of a double tap, which would close the sheet or press something in it. */
function TapGuard(): ReactNode {
  const styles = useStyles();
  const [guarding, setGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setGuarding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return guarding && <View testID="tap-guard" style={styles.guard} />;
}

interface SheetProps {
  /** The dialog's spoken name. */
  label: string;
  onClose: () => void;
  /** Stands under the handle. Dragging it down closes the sheet. */
  header: ReactNode;
  /** Takes its full height whatever it holds, so that it doesn't jump when the content changes. */
  tall?: boolean;
  children: ReactNode;
}

/** Open while mounted. The scrim, a drag down, Back and Escape all call `onClose`. */
export function Sheet({ label, onClose, header, tall, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const drop = useSharedValue(height / 2);
  useCloseOnBack(onClose);

  // Reanimated skips to the end where the user has asked for reduced motion.
  useEffect(() => drop.set(withTiming(0, TIMING)), [drop]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  const drag = Gesture.Pan()
    .activeOffsetY(SPACE.sm)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, completed) => {
      const thrown = translationY + velocityY * THROW_SECONDS;
      if (completed && thrown > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else drop.set(withTiming(0, TIMING));
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }, slide]}
        >
          <GestureDetector gesture={drag}>
            <View style={styles.header}>
              <View style={styles.handle} />
              {header}
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
        <TapGuard />
      </GestureHandlerRootView>
    </Modal>
  );
}

interface SheetTitleProps {
  title: string;
  subtitle: string;
  /** Buttons, which drop below the title when the two don't fit. */
  children: ReactNode;
}

export function SheetTitle({ title, subtitle, children }: SheetTitleProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.titleRow}>
      <View aria-live="polite" style={layout.growsOrWraps}>
        <Text variant="subtitle" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="caption" maxScale={1.5}>
          {subtitle}
        </Text>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  // Without a background, phones drop the view, and Android's gestures pass through it.
  guard: { ...StyleSheet.absoluteFill, backgroundColor: '#00000001' },
  sheet: {
    width: '100%',
    maxWidth: SIZE.column,
    maxHeight: '88%',
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  tall: { height: '88%' },
  header: { gap: SPACE.sm, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.lg },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
  handle: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.disabled,
  },
}));
