import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '@/core/readings/series';
import { SPACE } from '@/theme/metrics';

import { useTheme } from '../kit/theme';

import { Arrows } from './Arrows';
import { Backdrop, GUTTER } from './Backdrop';
import { percent } from './geometry';
import { Dot } from './marks';
import { colorAt, percentDown, type Plot } from './plot';

export const CHART_HEIGHT = 190;

interface TimeChartProps {
  plot: Plot;
  /** The hours between two ticks. */
  tickHours: number;
  cursor: Point;
  /** Drawn over the plot, in its coordinates: labels, bars, and the `Scrub`. */
  children: ReactNode;
}

export function TimeChart({ plot, tickHours, cursor, children }: TimeChartProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { x, height, style } = plot;
  const left = x(cursor.time);
  return (
    <View style={styles.chart}>
      {style.bearing && <Arrows plot={plot} bearing={style.bearing} />}
      <View style={{ height }}>
        <Backdrop plot={plot} tickHours={tickHours} />
        <View style={[styles.cursor, { left: percent(left), backgroundColor: colors.link }]} />
        {children}
        {cursor.value !== null && !style.bars && (
          <Dot
            x={left}
            y={percentDown(plot, cursor.value)}
            color={colorAt(style, cursor.value, scheme)}
            size={16}
            hollow
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.xxs, paddingRight: GUTTER, paddingBottom: SPACE.xl },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1.5, marginLeft: -0.75 },
});
