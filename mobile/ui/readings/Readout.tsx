import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Moment } from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';
import { capitalized } from '@/core/readings/speech';
import { verdictOf } from '@/core/readings/summary';
import { SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';

import { useHasLargeText } from './columns';
import { ReadingValue } from './ReadingValue';

/** Keeps a line's height, so that the chart doesn't jump under the finger. */
const BLANK = '\u00A0';

interface ReadoutProps {
  reading: Reading;
  at: Moment;
  when: string;
}

/** The reading under the cursor. */
export function Readout({ reading, at, when }: ReadoutProps): ReactNode {
  const stacked = useHasLargeText();
  const verdict = verdictOf(reading, at);
  return (
    <View testID="readout" style={!stacked && styles.row}>
      <ReadingValue reading={reading} verdict={verdict} variant="display" />
      <View style={!stacked && styles.words}>
        <Text variant="caption" maxScale={1.4}>
          {when}
          {verdict.estimated && ' · estimated'}
        </Text>
        <Text variant="row" maxScale={1.4}>
          {verdict.word ?? BLANK}
        </Text>
        {reading.details && (
          <Text variant="caption" color="body" maxScale={1.4}>
            {capitalized(verdict.details.join(', ')) || BLANK}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
