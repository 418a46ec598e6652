import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';

import { Icon, type IconProps } from '../kit/Icon';
import { useTheme } from '../kit/theme';

const MOST_GROWTH = 1.6;

/** Stands beside every danger, so that colour is not its only sign. It grows with the text. */
export function HazardMark({
  size = 14,
  color = 'warning',
}: Pick<IconProps, 'size' | 'color'>): ReactNode {
  const growth = Math.min(useTheme().fontScale, MOST_GROWTH);
  return <Icon glyph={WarningIcon} size={size * growth} color={color} weight="fill" />;
}
