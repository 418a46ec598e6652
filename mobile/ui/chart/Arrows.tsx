import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path } from 'react-native-svg';

import { radians } from '@/core/geo';
import { sampleAt } from '@/core/readings/moment';
import type { ChartStyle } from '@/core/readings/reading';
import { SIZE } from '@/theme/metrics';

import { useTheme } from '../kit/theme';

import { Canvas } from './marks';
import type { Plot } from './plot';

const COUNT = 12;
const HEIGHT = 22;

/** The share of its column that a chart takes, roughly. It only keeps the arrows in shape. */
const CHART_SHARE = 0.8;

const OUTLINE = [
  [0, -7],
  [5, 6],
  [0, 3],
  [-5, 6],
] as const;

function arrowPath(x: number, towards: number): string {
  const [sin, cos] = [Math.sin(radians(towards)), Math.cos(radians(towards))];
  const corners = OUTLINE.map(
    ([dx, dy]) => `${x + dx * cos - dy * sin} ${HEIGHT / 2 + dx * sin + dy * cos}`,
  );
  return `M${corners.join('L')}Z`;
}

interface ArrowsProps {
  plot: Plot;
  bearing: NonNullable<ChartStyle['bearing']>;
}

/** A row of arrows over a chart, each pointing where the wind of its time goes. */
export function Arrows({ plot: { x, present }, bearing }: ArrowsProps): ReactNode {
  const { colors } = useTheme();
  const width = CHART_SHARE * Math.min(useWindowDimensions().width, SIZE.column);
  const arrows = Array.from({ length: COUNT }, (_, index) => {
    const share = (index + 0.5) / COUNT;
    const towards = bearing(sampleAt(present.snapshot, x.invert(100 * share)).values);
    return towards === null ? '' : arrowPath(share * width, towards);
  });
  return (
    <View aria-hidden style={styles.row}>
      <Canvas width={width} height={HEIGHT}>
        <Path testID="wind-arrows" d={arrows.join('')} fill={colors.muted} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({ row: { height: HEIGHT } });
