import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import type { Sample } from '@/core/radar/rain';
import type { Point } from '@/core/readings/reading';
import { HEAVY_RAIN_MM_PER_HOUR } from '@/core/weather/thresholds';
import { SPACE } from '@/theme/metrics';

import { areaPath, type Axis, linePath, percent, upward } from '../chart/geometry';
import { Canvas, Stroke, Wash } from '../chart/marks';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

const LEAST_CEILING = 4;

/** A square-root scale, so that drizzle shows beside a downpour. */
export function rateAxis(samples: readonly Sample[]): (mmPerHour: number) => number {
  const ceiling = Math.max(
    LEAST_CEILING,
    ...samples.map(({ mmPerHour, high }) => high ?? mmPerHour ?? 0),
  );
  const y = upward([0, Math.sqrt(ceiling)]).range([97, 8]);
  return (mmPerHour) => y(Math.sqrt(mmPerHour));
}

interface RainGraphProps {
  samples: readonly Sample[];
  x: Axis;
  /** Where the forecast begins. Null when there is none. */
  forecastFrom: number | null;
  now: number;
}

export const RainGraph = memo(function RainGraph({
  samples,
  x,
  forecastFrom,
  now,
}: RainGraphProps): ReactNode {
  const { colors } = useTheme();
  const height = rateAxis(samples);
  const y = upward([100, 0]);
  const series = (pick: (sample: Sample) => number | null): Point[] =>
    samples.map((sample) => {
      const rate = pick(sample);
      return { time: sample.time, value: rate === null ? null : height(rate) };
    });
  const rates = series(({ mmPerHour }) => mmPerHour);
  const doubt = areaPath(
    series(({ high, mmPerHour }) => high ?? mmPerHour),
    x,
    y,
    series(({ low, mmPerHour }) => low ?? mmPerHour),
  );
  const heavy = height(HEAVY_RAIN_MM_PER_HOUR);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Canvas>
        {forecastFrom !== null && (
          <Rect
            testID="radar-forecast-part"
            x={x(forecastFrom)}
            width={100 - x(forecastFrom)}
            height={100}
            fill={colors.wash}
          />
        )}
        {heavy > 0 && <Stroke path={`M0 ${heavy}H100`} color={colors.disabled} width={1} dashed />}
        {x(now) >= 0 && x(now) <= 100 && (
          <Stroke path={`M${x(now)} 0V100`} color={colors.disabled} width={1} />
        )}
        <Path d={doubt} fill={colors.rain} opacity={0.22} />
        <Wash path={areaPath(rates, x, y)} color={colors.rain} />
        <Stroke path={linePath(rates, x, y)} color={colors.accent} />
      </Canvas>
      {heavy > 0 && (
        <Text variant="micro" maxScale={1} style={[styles.note, { bottom: percent(100 - heavy) }]}>
          heavy
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ note: { position: 'absolute', right: SPACE.xs } });
