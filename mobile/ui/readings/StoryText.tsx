import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Moment } from '@/core/readings/moment';
import type { Period } from '@/core/readings/periods';
import type { Reading } from '@/core/readings/reading';
import { storyOf } from '@/core/readings/story';
import { SPACE } from '@/theme/metrics';

import { layout } from '../kit/layout';
import { Text } from '../kit/Text';

import { HazardMark } from './HazardMark';
import { unbroken } from './LineText';

interface StoryTextProps {
  reading: Reading;
  present: Moment;
  period: Period;
}

/** The chart in words: what matters most, and then the rest. */
export function StoryText({ reading, present, period }: StoryTextProps): ReactNode {
  const { headline, notes } = storyOf(reading, present, period);
  const isWarning = headline.weight === 'danger' || headline.weight === 'caution';
  return (
    <View testID="day-sentence" style={styles.story}>
      <View style={styles.headline}>
        {headline.weight === 'danger' && <HazardMark size={19} />}
        <Text variant="figure" color={isWarning ? 'warning' : 'heading'} style={layout.fill}>
          {unbroken(headline.text)}
        </Text>
      </View>
      {notes.length > 0 && (
        <Text variant="label" weight="medium">
          {unbroken(notes.join('\n'))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  story: { gap: SPACE.xs, marginTop: SPACE.xs },
  headline: { flexDirection: 'row', gap: SPACE.sm },
});
