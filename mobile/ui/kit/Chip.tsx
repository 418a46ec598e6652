import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';

import { Text } from './Text';
import { themedStyles } from './theme';

/** A short status that reads on any ground. */
export function Chip({ children }: { children: string }): ReactNode {
  return (
    <View style={useStyles().chip}>
      <Text variant="caption" color="body" align="center">
        {children}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexShrink: 1,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.bar,
  },
}));
