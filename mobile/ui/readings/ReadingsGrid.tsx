import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Moment } from '@/core/readings/moment';
import { clockOf } from '@/core/readings/speech';
import { shownInOrder } from '@/core/readings/tile-order';
import { formatTime } from '@/core/time';
import { STATE_FIELDS } from '@/core/weather/snapshot';
import { useTileOrder } from '@/state/settings/tile-order';
import { SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';
import { Section } from '../kit/Card';
import { useTheme } from '../kit/theme';

import { ArrangeSheet } from './ArrangeSheet';
import { columnCount, rowsOf, TILE_GAP } from './columns';
import { Tile } from './Tile';

export function ReadingsGrid({ present }: { present: Moment }): ReactNode {
  const columns = columnCount(useWindowDimensions().width, useTheme().fontScale);
  const tileOrder = useTileOrder();
  const [arranging, setArranging] = useState(false);
  const rows = rowsOf(shownInOrder(tileOrder), columns);
  const allEstimated = present.estimated.length === STATE_FIELDS.length;
  const time = formatTime(present.readAt, clockOf(present));

  return (
    <Section
      title={`Right now · ${time}${allEstimated ? ' · estimated' : ''}`}
      accessory={
        <IconButton
          label="Edit readings"
          glyph={PencilSimpleIcon}
          size={17}
          color="muted"
          onPress={() => setArranging(true)}
          style={styles.pencil}
        />
      }
    >
      <View style={styles.grid}>
        {rows.map((row, index) => (
          <View key={index} style={styles.row}>
            {row.map((reading, column) => (
              <View key={reading?.id ?? column} style={styles.slot}>
                {reading && (
                  <Tile reading={reading} present={present} marksEstimate={!allEstimated} />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      {arranging && <ArrangeSheet onClose={() => setArranging(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  // A full-size target that takes no more room than the heading.
  pencil: { marginVertical: -SPACE.md, marginRight: -SPACE.sm, marginLeft: 'auto' },
  grid: { gap: TILE_GAP },
  row: { flexDirection: 'row', gap: TILE_GAP },
  slot: { flex: 1, flexDirection: 'row' },
});
