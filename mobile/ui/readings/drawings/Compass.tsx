import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Drawing } from '@/core/readings/reading';
import { SPACE } from '@/theme/metrics';
import { TONES } from '@/theme/tones';

import { Text } from '../../kit/Text';
import { useTheme } from '../../kit/theme';

/** A tick for each of the sixteen points, and a longer one for north. */
const TICKS = Array.from({ length: 16 }, (_, point) => {
  const angle = (point * Math.PI) / 8;
  const at = (radius: number): string =>
    `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
  return `M${at(point === 0 ? 20 : 24.5)}L${at(29)}`;
}).join('');

type CompassProps = Extract<Drawing, { kind: 'compass' }> & { size: number };

/** The arrow points where the wind goes. */
export function Compass({ towards, notes, size }: CompassProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Svg width={size} height={size} viewBox="-30.5 -30.5 61 61">
        <Path d={TICKS} stroke={colors.cloud} strokeWidth={2} strokeLinecap="round" />
        {towards === null ? (
          <Circle r={6} fill="none" stroke={TONES.blue} strokeWidth={3} />
        ) : (
          <Path
            testID="wind-arrow"
            d="M0-18 11 14 0 7.5-11 14Z"
            fill={TONES.blue}
            transform={`rotate(${towards})`}
          />
        )}
      </Svg>
      <Text variant="caption" color="body" style={styles.notes}>
        {notes.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + SPACE.xxs,
  },
  notes: { flexShrink: 1 },
});
