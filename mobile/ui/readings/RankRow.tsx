import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/core/places';
import { momentAt } from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';
import { speakVerdict, verdictOf } from '@/core/readings/summary';
import { conditionsAt } from '@/core/weather/forecast';
import { useNow } from '@/state/clock';
import { useMeasures } from '@/state/settings';
import { useForecast } from '@/state/weather';
import { SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';

import { ReadingValue } from './ReadingValue';

interface RankRowProps {
  place: Place;
  reading: Reading;
  /** The place whose sheet this is. */
  own: boolean;
  /** Only rows on screen are fetched. */
  visible: boolean;
}

export const RankRow = memo(function RankRow({
  place,
  reading,
  own,
  visible,
}: RankRowProps): ReactNode {
  const now = useNow();
  const measures = useMeasures();
  const { data, name, problem } = useForecast(place, { cachedOnly: !visible });
  const at = data && momentAt(data, now, measures);
  const absent = { shown: null, word: problem ? 'Unavailable' : 'Loading…' };
  const { shown, word } = at ? verdictOf(reading, at) : absent;
  const estimate = data && shown && conditionsAt(data, now).estimated && 'estimated';

  return (
    <View
      testID="rank"
      accessible
      role="group"
      aria-label={[name, at ? speakVerdict(reading, at) : word, estimate]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text weight={own ? 'bold' : 'medium'} color="heading">
          {name}
        </Text>
        <Text variant="caption">{[word, estimate].filter(Boolean).join(' · ')}</Text>
      </View>
      <ReadingValue reading={reading} shown={shown} variant="figure" />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
