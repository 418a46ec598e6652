import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Moment } from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';
import { capitalized, nameHour, nameTime, sayHour } from '@/core/readings/speech';
import { verdictOf } from '@/core/readings/summary';
import { HOUR } from '@/core/time';
import { hoursFrom } from '@/core/weather/forecast';
import { SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';

import { useHasLargeText } from './columns';
import { Figure, warmthOf } from './Figure';

/** Keeps a line's height, so that the chart doesn't jump under the finger. */
const BLANK = '\u00A0';

interface ReadoutProps {
  reading: Reading;
  present: Moment;
  at: Moment;
}

/** `Today 14:00–15:00`: an amount is that of a whole hour. */
function nameWholeHour(time: number, present: Moment): string {
  const start = hoursFrom(present.snapshot, time, 1)[0]?.time ?? time;
  return `${nameHour(start, present)}–${sayHour(present, start + HOUR)}`;
}

/** The reading under the cursor. */
export function Readout({ reading, present, at }: ReadoutProps): ReactNode {
  const stacked = useHasLargeText();
  const verdict = verdictOf(reading, at);
  return (
    <View testID="readout" style={stacked ? styles.stack : styles.row}>
      <Figure shown={verdict.shown} warmth={warmthOf(reading, verdict.value)} variant="display" />
      <View style={!stacked && styles.words}>
        <Text variant="caption" maxScale={1.4}>
          {(reading.totalOver ? nameWholeHour : nameTime)(at.time, present)}
          {verdict.estimated && ' · estimated'}
        </Text>
        <Text variant="row" maxScale={1.4}>
          {verdict.word ?? BLANK}
        </Text>
        {reading.details && (
          <Text variant="caption" color="body" maxScale={1.4}>
            {capitalized(verdict.details.join(' · ')) || BLANK}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  stack: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
