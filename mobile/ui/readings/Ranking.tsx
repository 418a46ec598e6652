import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Place } from '@/core/places';
import type { Reading } from '@/core/readings/reading';
import { usePlaces } from '@/state/places';
import { useRanking } from '@/state/ranking';
import { SPACE } from '@/theme/metrics';

import { Divider } from '../kit/Card';
import { Text } from '../kit/Text';
import { useVisibleRows } from '../kit/use-visible-rows';

import { RankRow } from './RankRow';

const NONE: Place[] = [];

interface RankingProps {
  reading: Reading;
  ownId: string;
  /** Scrolls with the list, above it. */
  header: ReactElement;
}

/** One reading across all the user's places. */
export function Ranking({ reading, ownId, header }: RankingProps): ReactNode {
  const places = usePlaces();
  const compared = places.length > 1 ? places : NONE;
  // The chart comes first: reading hundreds of cached forecasts can wait a frame.
  const ranked = useRanking(useDeferredValue(compared, NONE), reading.field);
  const [visible, visibility] = useVisibleRows();

  return (
    <FlatList
      data={ranked}
      keyExtractor={(place) => place.id}
      renderItem={({ item }) => (
        <RankRow
          place={item}
          reading={reading}
          own={item.id === ownId}
          visible={visible.has(item.id)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          {header}
          {compared.length > 0 && (
            <Text variant="section" role="heading" aria-level={3} style={styles.heading}>
              Your places
            </Text>
          )}
        </>
      }
      initialNumToRender={6}
      windowSize={3}
      contentContainerStyle={styles.list}
      {...visibility}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  heading: { marginTop: SPACE.xl, marginBottom: SPACE.xs },
});
