import { createContext, type ReactNode, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { conditionOf } from '@/core/weather/codes';
import type { Conditions } from '@/core/weather/forecast';
import { RADIUS, SPACE } from '@/theme/metrics';
import { skyGradient } from '@/theme/skies';

import { Gradient } from '../kit/Gradient';
import { layout, useTabBarRoom } from '../kit/layout';
import { useTheme } from '../kit/theme';

import { Refresher } from './Refresher';
import { TOP_PILL_ROOM } from './TopPill';

/** Scrolled this far, the place's name has left the screen. */
const HEADER_GONE = 28;

/** How far the first card reaches up into the sky. */
const OVERLAP = SPACE.xxl;

/** Told, as a page scrolls, whether its header is out of sight. */
export const HeaderWatcher = createContext((_gone: boolean): void => {});

interface SkyScrollProps {
  conditions: Conditions | null;
  onRefresh: () => Promise<unknown>;
  /** White text on the sky. */
  header: ReactNode;
  /** Stands under the header, and is read before it. */
  banner: ReactNode;
  /** The first must be a card: it can lie across the sky's edge, where no text colour would read. */
  children: ReactNode;
}

/** A place's page, under the sky of its weather and time of day. It scrolls below the pill. */
export function SkyScroll({
  conditions,
  onRefresh,
  header,
  banner,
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
        contentContainerStyle={[
          styles.content,
          { backgroundColor: colors.page, paddingBottom: tabBarRoom },
        ]}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => watchHeader(nativeEvent.contentOffset.y > HEADER_GONE)}
        refreshControl={<Refresher onRefresh={onRefresh} />}
      >
        <View style={styles.top}>
          <View style={[layout.column, styles.banner]}>{banner}</View>
          <View style={styles.sky}>
            <Gradient
              testID={`sky-${sky}-${isDay ? 'day' : 'night'}`}
              from={zenith}
              to={haze}
              towards="bottom"
            >
              <View style={[layout.column, styles.header]}>{header}</View>
            </Gradient>
          </View>
        </View>
        <View style={[layout.column, styles.cards]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Leaves sideways swipes in a browser to the pager.
  scroll: { touchAction: 'pan-y' },
  content: { flexGrow: 1 },
  // The banner is the first child, so that screen readers come to it first.
  top: { flexDirection: 'column-reverse' },
  banner: { zIndex: 1 },
  sky: {
    // Without an overlap, the page shows through as a hairline at some pixel densities.
    marginTop: -1,
    marginBottom: -OVERLAP,
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS.sky,
    borderBottomRightRadius: RADIUS.sky,
  },
  header: { paddingBottom: OVERLAP + SPACE.gap },
  cards: { gap: SPACE.md },
  // What shows when the page bounces: sky at its top, and ground at its end.
  lowerHalf: { ...StyleSheet.absoluteFill, top: '50%' },
});
