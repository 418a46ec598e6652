import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW } from '@/theme/metrics';

import { themedStyles, useTheme } from './theme';

/** A capsule over the content: the system's glass where there is one, solid elsewhere. */
export function FloatingBar({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  return isLiquidGlassAvailable() ? (
    <GlassView colorScheme={scheme} style={[styles.bar, style]} {...props} />
  ) : (
    <View style={[styles.bar, styles.solid, style]} {...props} />
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
  solid: { backgroundColor: colors.bar, boxShadow: SHADOW.floating },
}));
