import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/core/numbers';
import type { Stretch } from '@/core/readings/moment';
import { extremesOf, type KnownPoint, knownOf } from '@/core/readings/series';
import { SPACE } from '@/theme/metrics';

import { shortValue } from '../chart/axes';
import { percent } from '../chart/geometry';
import { Dot } from '../chart/marks';
import { colorAt, percentDown, type Plot } from '../chart/plot';
import { Text } from '../kit/Text';
import { themedStyles, useTheme } from '../kit/theme';

const LABEL = { width: 96, above: -25, below: 10 };

/** In percent of the width. A label nearer to an edge than this would stick out. */
const EDGE = 9;

/** A low with less room under it than this has its label above. */
const ROOM_BELOW = 22;

interface PeaksProps {
  plot: Plot;
  samples: Stretch;
}

/** Labels a period's high and low, and its strongest gust. */
export function Peaks({ plot, samples }: PeaksProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { x, y, height, measure, style } = plot;
  const extremes = extremesOf(knownOf(samples, plot.field));
  if (!extremes || style.bars) return null;
  const { low, high } = extremes;

  const mark = (
    name: string,
    { time, value }: KnownPoint,
    shift: number,
    color: string,
  ): ReactNode => {
    const place = { left: percent(clamp(x(time), EDGE, 100 - EDGE)), top: y(value) + shift };
    return (
      <>
        <Dot x={x(time)} y={percentDown(plot, value)} color={color} size={11} />
        <View style={[styles.place, place]}>
          <Text variant="micro" weight="bold" color="heading" maxScale={1.2} style={styles.label}>
            {`${name} ${shortValue(value, measure)}`}
          </Text>
        </View>
      </>
    );
  };

  const isFlat = shortValue(low.value, measure) === shortValue(high.value, measure);
  const lowShift = height - y(low.value) < ROOM_BELOW ? LABEL.above : LABEL.below;
  const gust = style.bearing && extremesOf(knownOf(samples, 'gustKmh'))?.high;
  return (
    <View testID="peaks" aria-hidden style={StyleSheet.absoluteFill}>
      {mark('H', high, LABEL.above, colorAt(style, high.value, scheme))}
      {!isFlat &&
        low.value !== style.floor &&
        mark('L', low, lowShift, colorAt(style, low.value, scheme))}
      {gust &&
        y(high.value) - y(gust.value) >= -LABEL.above &&
        mark('Gusts', gust, LABEL.above, colors.muted)}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    width: LABEL.width,
    marginLeft: -LABEL.width / 2,
    alignItems: 'center',
  },
  // Covers the cursor and the dashed line.
  label: {
    paddingHorizontal: SPACE.xs,
    borderRadius: SPACE.sm,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
}));
