import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '@/theme/metrics';

import { themedStyles } from '../kit/theme';

/** Text on the map grows only this far, or it would cover the rain. */
export const MAP_TEXT_SCALE = 1.3;

export function MapChip({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().chip, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'flex-start',
    columnGap: SPACE.sm,
    paddingVertical: SPACE.xs + SPACE.xxs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.cell,
    backgroundColor: colors.card,
    boxShadow: SHADOW.floating,
  },
}));
