import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { memo, type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { chunks } from '@/core/lists';
import { momentAt } from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';
import { clockOf } from '@/core/readings/speech';
import { listHazards, summarize, type Summary } from '@/core/readings/summary';
import { shownInOrder } from '@/core/readings/tile-order';
import { formatTime } from '@/core/time';
import { type Snapshot, STATE_FIELDS } from '@/core/weather/snapshot';
import { useNow } from '@/state/clock';
import { useMeasures } from '@/state/settings';
import { useTileOrder } from '@/state/tile-order';
import { SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';
import { Section } from '../kit/Card';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

import { ArrangeSheet } from './ArrangeSheet';
import { columnCount, TILE_GAP } from './columns';
import { HazardList } from './HazardList';
import { ReadingSheet } from './ReadingSheet';
import { Tile, type TileProps } from './Tile';

interface TileRowsProps extends Omit<TileProps, 'summary'> {
  summaries: Summary[];
  columns: number;
}

/** A short last row keeps its empty slots, so that tiles never stretch. */
const TileRows = memo(function TileRows({ summaries, columns, ...tile }: TileRowsProps): ReactNode {
  return chunks(summaries, columns).map((row, index) => (
    <View key={index} style={styles.row}>
      {Array.from({ length: columns }, (_, column) => {
        const summary = row[column];
        return (
          <View key={summary?.reading.id ?? column} style={styles.slot}>
            {summary && <Tile summary={summary} {...tile} />}
          </View>
        );
      })}
    </View>
  ));
});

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
  const tileOrder = useTileOrder();
  const columns = columnCount(useWindowDimensions().width, useTheme().fontScale);
  const [open, setOpen] = useState<Reading | null>(null);
  const close = useCallback(() => setOpen(null), []);
  const [arranging, setArranging] = useState(false);

  const present = useMemo(() => momentAt(snapshot, now, measures), [snapshot, now, measures]);
  const readings = useMemo(() => shownInOrder(tileOrder), [tileOrder]);
  const summaries = useMemo(() => summarize(readings, present), [readings, present]);
  const hazards = listHazards(summaries);
  const allEstimated = present.estimated.length === STATE_FIELDS.length;
  const rows = { columns, marksEstimate: !allEstimated, onOpen: setOpen };

  return (
    <Section
      title="Right now"
      accessory={
        <View style={styles.accessory}>
          <Text variant="caption">
            {formatTime(present.readAt, clockOf(present))}
            {allEstimated && ' · estimated'}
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
        {hazards && <HazardList hazards={hazards} />}
        <TileRows {...rows} summaries={summaries} />
      </View>
      {open && (
        <ReadingSheet
          readings={readings}
          first={open}
          place={{ id: placeId, name }}
          present={present}
          onClose={close}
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
