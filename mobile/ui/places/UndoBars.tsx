import type { ReactNode } from 'react';
import { View } from 'react-native';

import { undoRemoval, useRemovals } from '@/state/removals';
import { RADIUS, SHADOW, SPACE } from '@/theme/metrics';

import { Button } from '../kit/Button';
import { layout, useTabBarRoom } from '../kit/layout';
import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';

/** A bar for each deletion that can still be undone. */
export function UndoBars(): ReactNode {
  const styles = useStyles();
  const { removed } = useRemovals();
  return (
    <View aria-live="polite" style={[layout.column, styles.dock, { bottom: useTabBarRoom() }]}>
      {removed.map((place) => (
        <View key={place.id} style={styles.bar}>
          <Text variant="label" style={layout.fill}>
            {place.name} deleted
          </Text>
          <Button
            label="Undo"
            aria-label={`Undo deleting ${place.name}`}
            kind="plain"
            onPress={() => undoRemoval(place)}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: { position: 'absolute', gap: SPACE.sm, pointerEvents: 'box-none' },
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
