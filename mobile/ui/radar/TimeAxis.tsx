import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatClock } from '@/core/time';

import { type Axis, percent } from '../chart/geometry';
import { Text } from '../kit/Text';

/** Nearer to an end than this, "Now" takes the place of that end's time. */
const CROWDED = 18;
const NOW_WIDTH = 40;

export const TimeAxis = memo(function TimeAxis({
  x,
  now,
  zone,
}: {
  x: Axis;
  now: number;
  zone: string;
}): ReactNode {
  const at = x(now);
  const showsNow = at >= 0 && at <= 102;
  return (
    <View aria-hidden style={styles.axis}>
      {[0, 100].map((end) => (
        <Text key={end} variant="micro" maxScale={1.2}>
          {showsNow && Math.abs(at - end) < CROWDED ? ' ' : formatClock(x.invert(end), zone)}
        </Text>
      ))}
      {showsNow && (
        <Text
          variant="micro"
          color="heading"
          align="center"
          maxScale={1.2}
          style={[styles.now, { left: percent(at) }]}
        >
          Now
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  now: { position: 'absolute', width: NOW_WIDTH, marginLeft: -NOW_WIDTH / 2 },
});
