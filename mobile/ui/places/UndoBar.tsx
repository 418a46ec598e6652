import type { ReactNode } from 'react';
import { View } from 'react-native';

import { undoRemovals, useRemovals } from '@/state/places/removals';
import { RADIUS, SHADOW, SPACE } from '@/theme/metrics';

import { Button } from '../kit/Button';
import { layout, useTabBarRoom } from '../kit/layout';
import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';
import { useAnnouncement } from '../kit/use-announcement';

export function UndoBar(): ReactNode {
  const styles = useStyles();
  const removed = useRemovals((removals) => removals.removed);
  const what = removed.length > 1 ? `${removed.length} places` : removed[0]?.name;
  const message = what && `${what} deleted`;
  useAnnouncement(message);
  return (
    <View aria-live="polite" style={[layout.column, styles.dock, { bottom: useTabBarRoom() }]}>
      {message !== undefined && (
        <View style={styles.bar}>
          <Text variant="label" style={layout.fill}>
            {message}
          </Text>
          <Button
            label="Undo"
            aria-label={`Undo deleting ${what}`}
            kind="plain"
            onPress={undoRemovals}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: { position: 'absolute', pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.xs,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.cell,
    backgroundColor: colors.wash,
    boxShadow: SHADOW.floating,
  },
}));
