import type { Icon as Glyph, IconWeight } from 'phosphor-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { type Color, resolveColor, useTheme } from './theme';

export type { Glyph };

export interface IconProps {
  /** From `phosphor-react-native/src/icons/<Name>`. */
  glyph: Glyph;
  size?: number;
  color?: Color;
  weight?: IconWeight;
}

/** Always decoration: the text or button beside it carries the name. */
export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 20,
  color = 'muted',
  weight,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing size={size} color={resolveColor(colors, color)} weight={weight} />
    </View>
  );
});
