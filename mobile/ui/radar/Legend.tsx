import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RAIN_BANDS } from '@/core/radar/palette';
import { amount } from '@/core/units';
import { useMeasures } from '@/state/settings';
import { SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

import { MapChip } from './MapChip';

const STEP = { width: 17, height: 7 };
const HATCH = Array.from({ length: 10 }, (_, line) => `M${5 * line - 3} 8l8-9`).join('');

/** `gap` names the hatched areas. */
export const Legend = memo(function Legend({ gap }: { gap: string }): ReactNode {
  const { colors } = useTheme();
  const { rainRate } = useMeasures();
  const marks = RAIN_BANDS.filter((_, index) => index % 2 === 0).map(({ from }) =>
    amount(from, rainRate),
  );

  return (
    <MapChip
      accessible
      role="img"
      aria-label={`Legend: blue is light to moderate rain, and yellow to violet heavy rain, from ${marks[2]?.spoken}. Hatching means ${gap}.`}
      style={styles.legend}
    >
      <View>
        <View style={styles.row}>
          {RAIN_BANDS.map(({ from, rgba }) => (
            <View
              key={from}
              style={[STEP, { backgroundColor: `rgb(${rgba.slice(0, 3).join()})` }]}
            />
          ))}
        </View>
        <View style={styles.row}>
          {marks.map(({ value, digits, text }, index) => (
            <Text key={index} variant="micro" color="body" maxScale={1} style={styles.mark}>
              {index === marks.length - 1 ? text : value > 0 && digits}
            </Text>
          ))}
        </View>
      </View>
      <View>
        <Svg width={44} height={STEP.height}>
          <Path d={HATCH} stroke={colors.cloud} />
        </Svg>
        <Text variant="micro" color="body" maxScale={1} style={styles.mark}>
          {gap}
        </Text>
      </View>
    </MapChip>
  );
});

const styles = StyleSheet.create({
  legend: { paddingBottom: SPACE.xs },
  row: { flexDirection: 'row' },
  mark: { minWidth: 2 * STEP.width, marginTop: SPACE.xxs },
});
