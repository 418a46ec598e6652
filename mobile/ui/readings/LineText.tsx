import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Line } from '@/core/readings/lines';
import { SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';

import { HazardMark } from './HazardMark';

const INKS = { notable: 'heading', caution: 'warning', danger: 'warning' } as const;

/** Keeps `Thu 10:00`, `to −3°` and `86 km/h` on one line each. */
export const unbroken = (text: string): string =>
  text
    .replace(/\b(to|of|by|Mon|Tue|Wed|Thu|Fri|Sat|Sun) (?=[−<\d])/g, '$1\u00A0')
    .replace(/(\d) (?=(k?m|[cm]m|mi|ft|in|mph|kn|hPa|inHg|mmHg|h)\b)/g, '$1\u00A0');

/** A tile's line. The weightier it is, the more it stands out, and only a danger has the mark. */
export function LineText({ line }: { line: Line | null }): ReactNode {
  const { weight = 'quiet', text = '' } = line ?? {};
  const ink = weight === 'quiet' || weight === 'usual' ? undefined : INKS[weight];
  return (
    <View
      testID={ink === 'warning' ? `line-${weight}` : undefined}
      style={[styles.line, weight === 'danger' && styles.marked]}
    >
      {weight === 'danger' && <HazardMark size={13} />}
      <Text
        variant="caption"
        weight={ink && 'bold'}
        color={ink}
        align={weight === 'danger' ? 'left' : 'center'}
        style={styles.words}
      >
        {unbroken(text)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
  },
  marked: { paddingHorizontal: SPACE.xs },
  words: { flexShrink: 1 },
});
