import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/theme/metrics';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /**
   * The growing part of a row that wraps. It must not shrink too: Yoga measures a row's only
   * flexible child as empty, so that on a phone nothing would ever wrap.
   */
  growsOrWraps: { flexGrow: 1, maxWidth: '100%' },
  /** The centred column that every screen's content stands in. */
  column: {
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    gap: SPACE.gap,
  },
});

/** How far the tab bar floats above the screen's lower edge. */
export function useTabBarLift(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACE.md);
}

/** The room that a tab's content leaves free at the bottom. */
export function useTabBarRoom(): number {
  return useTabBarLift() + SIZE.tabBar + SPACE.md;
}
