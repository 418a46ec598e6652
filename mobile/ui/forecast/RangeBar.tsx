import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Value } from '@/core/weather/snapshot';
import { RADIUS } from '@/theme/metrics';
import { warmthTint } from '@/theme/temperature';

import type { Span } from '../chart/geometry';
import { Gradient } from '../kit/Gradient';
import { themedStyles } from '../kit/theme';

interface RangeBarProps {
  low: Value;
  high: Value;
  span: Span;
}

/** Where one day's temperatures lie among those of all the days. */
export function RangeBar({ low, high, span: [coldest, warmest] }: RangeBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {low !== null && high !== null && (
        <>
          <View style={{ flexGrow: low - coldest }} />
          <Gradient
            // The brighter set suits a fill on either ground.
            from={warmthTint(low, 'dark')}
            to={warmthTint(high, 'dark')}
            towards="right"
            style={[styles.range, { flexGrow: Math.max(0, high - low) }]}
          />
          <View style={{ flexGrow: warmest - high }} />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexGrow: 1,
    minWidth: 32,
    height: 6,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  range: { minWidth: 6, borderRadius: RADIUS.pill },
}));
