import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/core/readings/reading';
import { RADIUS, SPACE } from '@/theme/metrics';
import { TONES } from '@/theme/tones';

import { Dot } from '../../chart/marks';
import { Text } from '../../kit/Text';

/** A ring nearer to the dot than this share of the width would only smudge it. */
const APART = 0.12;

/** A reading's classes, with a dot on now and a ring on what the tile's line speaks of. */
export function ToneScale({
  tones,
  ends,
  now,
  coming,
}: Extract<Drawing, { kind: 'scale' }>): ReactNode {
  const colorAt = (position: number): string =>
    TONES[tones[Math.floor(position * tones.length)] ?? 'neutral'];
  return (
    <View style={styles.scale}>
      <View style={styles.bands}>
        {tones.map((tone) => (
          <View key={tone} style={[styles.band, { backgroundColor: TONES[tone] }]} />
        ))}
        {coming !== null && Math.abs(coming - now) >= APART && (
          <Dot x={100 * coming} color={colorAt(coming)} size={13} hollow />
        )}
        <Dot x={100 * now} color={colorAt(now)} size={22} />
      </View>
      <View style={styles.ends}>
        {ends.map((end) => (
          <Text key={end} variant="micro" weight="medium" maxScale={1.3}>
            {end}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: SPACE.sm, paddingTop: SPACE.md },
  bands: { flexDirection: 'row', gap: SPACE.xxs },
  band: { flex: 1, height: 7, borderRadius: RADIUS.pill },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
