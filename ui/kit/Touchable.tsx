import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MOTION } from '@/theme/metrics';

import { tick } from './haptics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  haptic?: boolean;
}

/** A button without a look of its own, that dims while it is pressed. */
export function Touchable({ style, haptic, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      onPress={(event) => {
        if (haptic) tick();
        onPress?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: MOTION.pressedOpacity },
  disabled: { opacity: 0.4 },
});
