import { LinearGradient } from 'expo-linear-gradient';
import { createContext, type ReactNode, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { conditionOf } from '@/core/weather/codes';
import type { Conditions } from '@/core/weather/forecast';
import { SPACE } from '@/theme/metrics';
import { skyGradient } from '@/theme/skies';

import { layout, useTabBarRoom } from '../kit/layout';
import { useTheme } from '../kit/theme';

import { Refresher } from './Refresher';
import { TOP_PILL_ROOM } from './TopPill';

/** Scrolled this far, the place's name has left the screen. */
const HEADER_GONE = 28;

/** Told, as a page scrolls, whether its header is out of sight. */
export const HeaderWatcher = createContext((_gone: boolean): void => {});

interface SkyScrollProps {
  conditions: Conditions | null;
  onRefresh: () => Promise<unknown>;
  /** White text on the sky. */
  header: ReactNode;
  /** Cards only: the sky fades into the page behind them, where no text colour would read. */
  horizon: ReactNode;
  children: ReactNode;
}

/** A place's page, under the sky of its weather and time of day. It scrolls below the pill. */
export function SkyScroll({
  conditions,
  onRefresh,
  header,
  horizon,
  children,
}: SkyScrollProps): ReactNode {
  const { scheme, colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const tabBarRoom = useTabBarRoom();
  const watchHeader = use(HeaderWatcher);
  const { sky } = conditionOf(conditions?.code ?? null);
  const isDay = conditions?.isDay !== 0;
  const [zenith, haze] = skyGradient(sky, isDay, scheme);

  return (
    <View style={[layout.fill, { backgroundColor: zenith, paddingTop: top + TOP_PILL_ROOM }]}>
      <View style={[styles.lowerHalf, { backgroundColor: colors.page }]} />
      <ScrollView
        style={styles.scroll}
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => watchHeader(nativeEvent.contentOffset.y > HEADER_GONE)}
        refreshControl={<Refresher onRefresh={onRefresh} />}
      >
        <LinearGradient testID={`sky-${sky}-${isDay ? 'day' : 'night'}`} colors={[zenith, haze]}>
          <View style={[layout.column, styles.header]}>{header}</View>
        </LinearGradient>
        <LinearGradient colors={[haze, colors.page]} style={styles.seam}>
          <View style={[layout.column, styles.horizon]}>{horizon}</View>
        </LinearGradient>
        <View
          style={[
            styles.ground,
            styles.seam,
            { backgroundColor: colors.page, paddingBottom: tabBarRoom },
          ]}
        >
          <View style={layout.column}>{children}</View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Leaves sideways swipes in a browser to the pager.
  scroll: { touchAction: 'pan-y' },
  content: { flexGrow: 1 },
  header: { paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  horizon: { paddingBottom: SPACE.gap },
  // Without an overlap, the sky shows through as a hairline at some pixel densities.
  seam: { marginTop: -1 },
  ground: { flexGrow: 1 },
  // What shows when the page bounces: sky at its top, and ground at its end.
  lowerHalf: { ...StyleSheet.absoluteFill, top: '50%' },
});
