import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/core/readings/reading';
import { RADIUS, SPACE } from '@/theme/metrics';
import { TONES } from '@/theme/tones';

import { Dot } from '../../chart/marks';

/** A ring nearer to the dot than this share of the width would only smudge it. */
const APART = 0.12;

/** A reading's classes, with a dot on now and a ring on what the tile's line speaks of. */
export function ToneScale({ tones, now, coming }: Extract<Drawing, { kind: 'scale' }>): ReactNode {
  const colorAt = (position: number): string =>
    TONES[tones[Math.floor(position * tones.length)] ?? 'neutral'];
  return (
    <View style={styles.bands}>
      {tones.map((tone) => (
        <View key={tone} style={[styles.band, { backgroundColor: TONES[tone] }]} />
      ))}
      {coming !== null && Math.abs(coming - now) >= APART && (
        <Dot x={100 * coming} color={colorAt(coming)} size={11} hollow />
      )}
      <Dot x={100 * now} color={colorAt(now)} size={19} />
    </View>
  );
}

const styles = StyleSheet.create({
  bands: { flexDirection: 'row', gap: SPACE.xxs },
  band: { flex: 1, height: 7, borderRadius: RADIUS.pill },
});
