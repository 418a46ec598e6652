import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { shownInOrder } from '@/core/readings/arrangement';
import { momentAt } from '@/core/readings/moment';
import { summarize } from '@/core/readings/summary';
import { formatClock } from '@/core/time';
import { conditionsAt } from '@/core/weather/forecast';
import type { Snapshot } from '@/core/weather/snapshot';
import { useArrangement } from '@/state/arrangement';
import { useNow } from '@/state/clock';
import { useMeasures } from '@/state/settings';
import { SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';
import { Section } from '../kit/Card';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

import { ArrangeSheet } from './ArrangeSheet';
import { columnCount, TILE_GAP } from './columns';
import { ReadingSheet } from './ReadingSheet';
import { Tile } from './Tile';

interface ReadingsGridProps {
  placeId: string;
  name: string;
  snapshot: Snapshot;
}

export const ReadingsGrid = memo(function ReadingsGrid({
  placeId,
  name,
  snapshot,
}: ReadingsGridProps): ReactNode {
  const now = useNow();
  const measures = useMeasures();
  const arrangement = useArrangement();
  const columns = columnCount(useWindowDimensions().width, useTheme().fontScale);
  const [openId, setOpenId] = useState<string | null>(null);
  const [arranging, setArranging] = useState(false);

  const { time, estimated } = conditionsAt(snapshot, now);
  const present = useMemo(() => momentAt(snapshot, now, measures), [snapshot, now, measures]);
  const summaries = useMemo(
    () => shownInOrder(arrangement).map((reading) => summarize(reading, present, estimated)),
    [arrangement, present, estimated],
  );
  const rows = Array.from({ length: Math.ceil(summaries.length / columns) }, (_, row) =>
    Array.from({ length: columns }, (_, column) => summaries[row * columns + column]),
  );

  return (
    <Section
      title="Right now"
      accessory={
        <View style={styles.accessory}>
          <Text variant="caption">
            {formatClock(time, snapshot.zone)}
            {estimated && ' · estimated'}
          </Text>
          <IconButton
            label="Edit readings"
            glyph={PencilSimpleIcon}
            size={17}
            color="muted"
            onPress={() => setArranging(true)}
            style={styles.pencil}
          />
        </View>
      }
    >
      <View style={styles.grid}>
        {rows.map((row, index) => (
          <View key={index} style={styles.row}>
            {row.map((summary, column) => (
              <View key={summary?.reading.id ?? column} style={styles.slot}>
                {summary && <Tile summary={summary} onOpen={setOpenId} />}
              </View>
            ))}
          </View>
        ))}
      </View>
      {openId !== null && (
        <ReadingSheet
          summaries={summaries}
          firstId={openId}
          place={{ id: placeId, name }}
          present={present}
          estimated={estimated}
          onClose={() => setOpenId(null)}
        />
      )}
      {arranging && <ArrangeSheet onClose={() => setArranging(false)} />}
    </Section>
  );
});

const styles = StyleSheet.create({
  accessory: { flexDirection: 'row', alignItems: 'center' },
  // A full-size target that takes no more room than the heading.
  pencil: { margin: -SPACE.sm, marginLeft: -SPACE.xs },
  grid: { gap: TILE_GAP },
  row: { flexDirection: 'row', gap: TILE_GAP },
  slot: { flex: 1, flexDirection: 'row' },
});
