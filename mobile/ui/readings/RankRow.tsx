import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/core/places';
import { type Moment, momentAt, momentOf, sampleAt } from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';
import { sayHour } from '@/core/readings/speech';
import { speakVerdict, verdictOf } from '@/core/readings/summary';
import { useForecast } from '@/state/weather';
import { RADIUS, SPACE } from '@/theme/metrics';

import { percent } from '../chart/geometry';
import { colorAt } from '../chart/plot';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

import { useHasLargeText } from './columns';
import { ReadingValue } from './ReadingValue';

interface RankRowProps {
  place: Place;
  share: number | null;
  reading: Reading;
  /** That of the place whose sheet this is. */
  present: Moment;
  time: number;
  own: boolean;
  /** Only rows on screen are fetched. */
  visible: boolean;
}

export const RankRow = memo(function RankRow({
  place,
  share,
  reading,
  present,
  time,
  own,
  visible,
}: RankRowProps): ReactNode {
  const { scheme } = useTheme();
  const hasBar = !useHasLargeText();
  const { data, name, problem } = useForecast(place, { cachedOnly: !visible });
  const at = data && momentOf(momentAt(data, present.time, present.measures), sampleAt(data, time));
  const verdict = at && verdictOf(reading, at);
  const absence = problem ? 'Unavailable' : 'Loading…';
  // The places are compared at one instant, which may be night in another zone.
  const hour = at && sayHour(at, time);
  const there = hour && hour !== sayHour(present, time) && `${hour} there`;
  const notes = verdict ? [verdict.word, verdict.estimated && 'estimated', there] : [absence];

  return (
    <View
      testID="rank"
      accessible
      role="group"
      aria-label={[name, at ? speakVerdict(reading, at) : absence, there]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
    >
      <View style={[layout.growsOrWraps, hasBar && styles.besideBar]}>
        <Text weight={own ? 'bold' : 'medium'} color="heading">
          {name}
        </Text>
        <Text variant="caption">{notes.filter(Boolean).join(' · ')}</Text>
      </View>
      {hasBar && share !== null && typeof verdict?.value === 'number' && (
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              {
                width: percent(100 * share),
                backgroundColor: colorAt(reading.chart, verdict.value, scheme),
              },
            ]}
          />
        </View>
      )}
      <View style={styles.value}>
        <ReadingValue reading={reading} verdict={verdict} variant="figure" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  besideBar: { flexBasis: '40%' },
  track: { width: '20%' },
  bar: { minWidth: 6, height: 6, borderRadius: RADIUS.pill },
  value: { minWidth: 78, alignItems: 'flex-end' },
});
