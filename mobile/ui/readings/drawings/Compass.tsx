import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Drawing } from '@/core/readings/reading';
import { SPACE } from '@/theme/metrics';
import { TONES } from '@/theme/tones';

import { Text } from '../../kit/Text';
import { useTheme } from '../../kit/theme';

/** N, E, S and W as strokes: they keep their place at any text size, and need no font. */
const LETTERS = [
  'M-2.4-22v-6.5l4.8 6.5v-6.5',
  'M27.5-3.2h-4.2v6.4h4.2M23.3 0h3.6',
  'M2.2 23c-1-1.5-4.4-1.4-4.4.6 0 2.2 4.6 1 4.6 3.2 0 2.1-3.8 2.2-4.8.5',
  'M-29.2-3.2l1.9 6.4 1.9-5.6 1.9 5.6 1.9-6.4',
].join('');

/** Three ticks between each two letters. */
const TICKS = [22.5, 45, 67.5]
  .flatMap((angle) => [0, 90, 180, 270].map((quarter) => ((angle + quarter) * Math.PI) / 180))
  .map((angle) => {
    const at = (radius: number): string =>
      `${radius * Math.sin(angle)} ${radius * Math.cos(angle)}`;
    return `M${at(23.5)}L${at(27)}`;
  })
  .join('');

type CompassProps = Extract<Drawing, { kind: 'compass' }> & { size: number };

/** The arrow points where the wind goes. */
export function Compass({ towards, notes, size }: CompassProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Svg width={size} height={size} viewBox="-30.5 -30.5 61 61">
        <Circle r={19} fill={colors.wash} />
        <Path d={TICKS} stroke={colors.disabled} strokeWidth={1.3} strokeLinecap="round" />
        <Path
          d={LETTERS}
          fill="none"
          stroke={colors.muted}
          strokeWidth={1.3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {towards === null ? (
          <Circle r={4} fill="none" stroke={TONES.blue} strokeWidth={2} />
        ) : (
          <Path
            testID="wind-arrow"
            d="M0-16 9 12 0 6.5-9 12Z"
            fill={TONES.blue}
            transform={`rotate(${towards})`}
          />
        )}
      </Svg>
      {notes.length > 0 && (
        <View>
          {notes.map((note) => (
            <Text key={note} variant="caption" color="body" maxScale={1.6}>
              {note}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
});
