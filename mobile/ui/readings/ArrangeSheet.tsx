import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { allInOrder, shownInOrder } from '@/core/readings/tile-order';
import {
  moveReading,
  resetTileOrder,
  setReadingShown,
  useTileOrder,
} from '@/state/settings/tile-order';
import { SPACE } from '@/theme/metrics';

import { Button } from '../kit/Button';
import { Grip } from '../kit/Grip';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { ReorderList } from '../kit/ReorderList';
import { Sheet, SheetTitle } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';
import { Touchable } from '../kit/Touchable';

export function ArrangeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const tileOrder = useTileOrder();
  const readings = allInOrder(tileOrder);
  const shown = shownInOrder(tileOrder);

  return (
    <Sheet
      label="Edit readings"
      tall
      onClose={onClose}
      header={
        <SheetTitle title="Readings" subtitle="Drag to reorder, tap to hide">
          <Button label="Reset" kind="plain" onPress={resetTileOrder} />
          <Button label="Done" onPress={onClose} />
        </SheetTitle>
      }
    >
      <ReorderList
        data={readings}
        onMove={moveReading}
        renderItem={({ item, index }) => {
          const on = shown.includes(item);
          return (
            <View style={styles.row}>
              <Grip name={item.title} index={index} count={readings.length} onMove={moveReading} />
              <Touchable
                role="checkbox"
                aria-checked={on}
                disabled={on && shown.length === 1}
                haptic
                onPress={() => setReadingShown(item.id, !on)}
                style={styles.choice}
              >
                <Text variant="row" color={on ? 'heading' : 'muted'} style={layout.fill}>
                  {item.title}
                </Text>
                <Icon
                  glyph={on ? CheckCircleIcon : CircleIcon}
                  size={26}
                  color={on ? 'accent' : 'muted'}
                  weight={on ? 'fill' : 'regular'}
                />
              </Touchable>
            </View>
          );
        }}
      />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    paddingLeft: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  choice: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.lg,
  },
}));
