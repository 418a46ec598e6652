import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/core/places';
import {
  aloud,
  type Moment,
  momentAt,
  momentOf,
  sampleAt,
  type Span,
} from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';
import { sayThere } from '@/core/readings/speech';
import { speakVerdict, standingOf } from '@/core/readings/summary';
import { useForecast } from '@/state/weather';
import { RADIUS, SPACE } from '@/theme/metrics';

import { percent } from '../chart/geometry';
import { colorAt } from '../chart/plot';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

import { useHasLargeText } from './columns';
import { Figure, warmthOf } from './Figure';

interface RankRowProps {
  place: Place;
  share: number | null;
  reading: Reading;
  /** That of the place whose sheet this is. */
  present: Moment;
  time: number;
  /** What a reading that adds up is summed over. */
  span: Span;
  own: boolean;
  /** Only rows on screen are fetched. */
  visible: boolean;
}

export function RankRow({
  place,
  share,
  reading,
  present,
  time,
  span,
  own,
  visible,
}: RankRowProps): ReactNode {
  const { scheme } = useTheme();
  const hasBar = !useHasLargeText();
  const { data, name, problem } = useForecast(place, { cachedOnly: !visible });
  const at = data && momentOf(momentAt(data, present.time, present.measures), sampleAt(data, time));
  const verdict = at && standingOf(reading, at, span);
  const absence = problem ? 'Unavailable' : 'Loading…';
  const there = at && !reading.totalOver && sayThere(at, present, time);
  const notes = verdict ? [verdict.word, verdict.estimated && 'estimated', there] : [absence];

  return (
    <View
      testID="rank"
      accessible
      role="group"
      aria-label={[name, at ? speakVerdict(standingOf(reading, aloud(at), span)) : absence, there]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
    >
      <View style={[layout.growsOrWraps, hasBar && styles.besideBar]}>
        <Text weight={own ? 'bold' : 'medium'} color="heading">
          {name}
        </Text>
        {notes.some(Boolean) && <Text variant="caption">{notes.filter(Boolean).join(' · ')}</Text>}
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
        <Figure
          shown={verdict?.shown}
          warmth={warmthOf(reading, verdict?.value)}
          variant="figure"
        />
      </View>
    </View>
  );
}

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
  value: { minWidth: 72, alignItems: 'flex-end' },
});
