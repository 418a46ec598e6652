import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { format, INDEX } from '@/core/units';
import { aqiBand } from '@/core/weather/air';
import { AQI_COLORS } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';

interface AqiBadgeProps {
  usAqi: number;
  /** For a list row, where it also has to say what the number is. */
  small?: boolean;
}

export function AqiBadge({ usAqi, small }: AqiBadgeProps): ReactNode {
  const { fill, ink } = AQI_COLORS[aqiBand(usAqi).id];
  const digits = format(usAqi, INDEX);
  return (
    <View
      testID="aqi-badge"
      style={[small ? styles.small : styles.large, { backgroundColor: fill }]}
    >
      <Text variant={small ? 'micro' : 'value'} color={ink} align="center">
        {small ? `AQI ${digits}` : digits}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  large: { minWidth: 60, padding: SPACE.md, borderRadius: RADIUS.cell },
  small: { paddingVertical: SPACE.xxs, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.pill },
});
