import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { MOTION } from '@/theme/metrics';

import { tick } from './haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  haptic?: boolean;
  /** One sentence that a screen reader says in place of the content's figures and symbols. */
  spoken?: string;
  children?: ReactNode;
}

/** A button without a look of its own, that dims while it is pressed. */
export function Touchable({
  style,
  haptic,
  spoken,
  onPress,
  children,
  ...props
}: TouchableProps): ReactNode {
  // On the web a button's own label must repeat its visible text, so its content is labelled instead.
  const wraps = spoken !== undefined && Platform.OS === 'web';
  return (
    <Pressable
      role="button"
      aria-label={wraps ? undefined : spoken}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      onPress={(event) => {
        if (haptic) tick();
        onPress?.(event);
      }}
      {...props}
    >
      {wraps ? (
        <View role="img" aria-label={spoken} style={styles.contents}>
          {children}
        </View>
      ) : (
        children
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  contents: { display: 'contents' },
  pressed: { opacity: MOTION.pressedOpacity },
  disabled: { opacity: 0.4 },
});
