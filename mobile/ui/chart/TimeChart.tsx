import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import type { Point } from '@/core/readings/reading';
import { SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

import { DayAxis, daysOf } from './DayAxis';
import { areaPath, linePath, percent } from './geometry';
import { Canvas, Dot, Stroke, Wash } from './marks';
import type { Plot } from './plot';

const HEIGHT = 190;
const GUTTER = 40;

/** Everything that stands still while the cursor moves. */
const Backdrop = memo(function Backdrop({ plot }: { plot: Plot }): ReactNode {
  const { colors, scheme } = useTheme();
  const { x, y, span, zone, main, companion, bands, nights, ticks, now } = plot;
  const rules = ticks.map(({ value }) => `M0 ${y(value)}H100`);
  const midnights = daysOf(span, zone)
    .slice(1)
    .map((day) => `M${x(day.span[0])} 0V100`);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Canvas>
        {bands.map(({ top, bottom, color }) => (
          <Rect key={top} y={top} width={100} height={bottom - top} fill={color} opacity={0.11} />
        ))}
        {nights.map(([from, to]) => (
          <Rect
            key={from}
            x={x(from)}
            width={x(to) - x(from)}
            height={100}
            fill={scheme === 'dark' ? '#000' : colors.heading}
            opacity={scheme === 'dark' ? 0.24 : 0.055}
          />
        ))}
        <Stroke path={[...rules, ...midnights].join('')} color={colors.divider} width={1} />
        {bands.length === 0 && <Wash path={areaPath(main.points, x, y)} color={main.color} />}
        {companion && (
          <Stroke path={linePath(companion, x, y)} color={colors.muted} width={1.5} dashed />
        )}
        <Stroke path={`M${x(now)} 0V100`} color={colors.muted} width={1} />
        <Stroke path={linePath(main.points, x, y)} color={main.color} />
      </Canvas>
      {bands.map(({ top, word, wordAt }) =>
        wordAt === null ? null : (
          <Text
            key={top}
            variant="micro"
            maxScale={1}
            style={[styles.word, { top: percent(top), left: percent(wordAt) }]}
          >
            {word}
          </Text>
        ),
      )}
      {ticks.map(({ value, label }) => (
        <View key={value} style={[styles.tick, { top: percent(y(value)) }]}>
          <Text variant="micro" maxScale={1.1}>
            {label}
          </Text>
        </View>
      ))}
      <View style={[styles.now, { left: percent(x(now)) }]}>
        <Text variant="micro" maxScale={1.1} align="center">
          Now
        </Text>
      </View>
    </View>
  );
});

const Days = memo(DayAxis);

interface TimeChartProps {
  plot: Plot;
  cursor: Point;
  /** Drawn over the plot, in its coordinates: bars, and the `Scrub`. */
  children: ReactNode;
}

export function TimeChart({ plot, cursor, children }: TimeChartProps): ReactNode {
  const { x, y, main } = plot;
  return (
    <View style={styles.chart}>
      <View style={styles.plot}>
        <Backdrop plot={plot} />
        <View
          style={[styles.cursor, { left: percent(x(cursor.time)), backgroundColor: main.color }]}
        />
        {cursor.value !== null && (
          <Dot x={x(cursor.time)} y={y(cursor.value)} color={main.color} size={16} hollow />
        )}
        {children}
      </View>
      <Days span={plot.span} zone={plot.zone} now={plot.now} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: SPACE.xl, paddingRight: GUTTER },
  plot: { height: HEIGHT },
  word: { position: 'absolute', marginLeft: SPACE.xs, marginTop: SPACE.xxs },
  tick: {
    position: 'absolute',
    left: '100%',
    width: GUTTER + SPACE.sm,
    paddingLeft: SPACE.sm,
    marginTop: -7,
  },
  now: {
    position: 'absolute',
    bottom: '100%',
    width: 32,
    marginLeft: -16,
    marginBottom: SPACE.xxs,
  },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1.5, marginLeft: -0.75 },
});
