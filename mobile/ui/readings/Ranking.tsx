import type { ReactElement, ReactNode } from 'react';
import { FlatList, type ListRenderItem, StyleSheet } from 'react-native';

import type { Moment } from '@/core/readings/moment';
import { namePeriod, type Period } from '@/core/readings/periods';
import type { Reading } from '@/core/readings/reading';
import { nameTime } from '@/core/readings/speech';
import { type Rank, rank, type Rivals } from '@/state/weather/ranking';
import { SPACE } from '@/theme/metrics';

import { Divider } from '../kit/Card';
import { Text } from '../kit/Text';
import { useVisibleRows } from '../kit/use-visible-rows';

import { RankRow } from './RankRow';

const keyOf = ({ id }: Rank): string => id;

interface RankingProps {
  rivals: Rivals;
  reading: Reading;
  present: Moment;
  period: Period;
  /** The cursor's. */
  time: number;
  ownId: string;
  /** Scrolls with the list, above it. */
  header: ReactElement;
}

/** One reading across all the user's places, at one instant or as a total over the period. */
export function Ranking({
  rivals,
  header,
  ownId,
  reading,
  present,
  period,
  time,
}: RankingProps): ReactNode {
  const [visible, visibility] = useVisibleRows();
  const ranks = rank(rivals, reading, { now: present.time, time, span: period.told });

  const renderRow: ListRenderItem<Rank> = ({ item: { id, place, share } }) => (
    <RankRow
      place={place}
      share={share}
      reading={reading}
      present={present}
      time={time}
      span={period.told}
      own={place.id === ownId}
      visible={visible.has(id)}
    />
  );

  return (
    <FlatList
      data={ranks}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          {header}
          <Text variant="caption" style={styles.explanation}>
            {reading.explanation}
          </Text>
          {rivals.places.length > 0 && (
            <Text variant="section" role="heading" aria-level={3} style={styles.heading}>
              {`Your places · ${reading.totalOver ? namePeriod(period, present) : nameTime(time, present)}`}
            </Text>
          )}
        </>
      }
      initialNumToRender={4}
      windowSize={3}
      contentContainerStyle={styles.list}
      {...visibility}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  explanation: { marginTop: SPACE.sm },
  heading: { marginTop: SPACE.lg, marginBottom: SPACE.xs },
});
