import { ToastPosition, Toasts } from '@backpackapp-io/react-native-toast';
import type { ReactNode } from 'react';

import { RADIUS, SIZE, SPACE } from '@/theme/metrics';

import { textStyle } from '../kit/Text';
import { useTheme } from '../kit/theme';

/** Toasts rise above the tab bar, in the page's colours reversed. */
export function ToastHost(): ReactNode {
  const theme = useTheme();
  return (
    <Toasts
      preventScreenReaderFromHiding
      defaultPosition={ToastPosition.BOTTOM}
      globalAnimationType="fade"
      extraInsets={{ bottom: SIZE.tabBar + SPACE.sm }}
      defaultStyle={{
        pressable: { backgroundColor: theme.colors.heading, borderRadius: RADIUS.cell },
        text: textStyle(theme, { variant: 'label', color: 'card' }),
        indicator: { display: 'none' },
      }}
    />
  );
}
