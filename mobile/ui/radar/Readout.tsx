import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

const MAX_SCALE = 1.5;
const SIDE_BY_SIDE_FROM = 300;

interface ReadoutProps {
  when: string;
  source: string | null;
  isLate: boolean;
  rate: string | null;
  odds: string | null;
}

/** The timeline's moment, and the rain then. */
export function Readout({ when, source, isLate, rate, odds }: ReadoutProps): ReactNode {
  const { fontScale } = useTheme();
  // Decided once, since lines that wrapped by their content would shake the map during playback.
  const stacked = useWindowDimensions().width / fontScale < SIDE_BY_SIDE_FROM;
  return (
    <View style={[styles.readout, !stacked && styles.row]}>
      <View style={styles.time}>
        <Text testID="timeline-time" variant="row" weight="bold" maxScale={MAX_SCALE}>
          {when}
        </Text>
        <Text variant="caption" color={isLate ? 'danger' : 'muted'} maxScale={MAX_SCALE}>
          {source}
        </Text>
      </View>
      {rate && (
        <View style={stacked ? styles.row : styles.rain}>
          <Text testID="radar-rate" variant="row" weight="bold" maxScale={MAX_SCALE}>
            {rate}
          </Text>
          <Text testID="radar-odds" variant="caption" maxScale={MAX_SCALE} numberOfLines={1}>
            {odds}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'baseline', columnGap: SPACE.sm },
  time: { flexGrow: 1, flexShrink: 1 },
  rain: { alignItems: 'flex-end' },
});
