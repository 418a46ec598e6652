import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAP_COLORS } from '@/theme/map';
import { SPACE } from '@/theme/metrics';

import { Text } from '../../kit/Text';
import { useTheme } from '../../kit/theme';

interface MapNoteProps {
  text: string;
  testID?: string;
  /** Kept from screen readers. */
  isVisualOnly?: boolean;
  /** A drawing beside the text. */
  children?: ReactNode;
}

/** Small print that reads on land, water and rain. It doesn't grow, or it would cover them. */
export function MapNote({ text, testID, isVisualOnly, children }: MapNoteProps): ReactNode {
  const { town, halo } = MAP_COLORS[useTheme().scheme];
  return (
    <View
      testID={testID}
      aria-hidden={isVisualOnly}
      style={[styles.note, { backgroundColor: `${halo}CC` }]}
    >
      <Text variant="micro" weight="medium" color={town} maxScale={1}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
    borderRadius: SPACE.sm,
  },
});
