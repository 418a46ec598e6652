import type { ReactNode } from 'react';

import { Text, type TextProps } from '../../kit/Text';
import { useTheme } from '../../kit/theme';

/** A graph can't grow with its words. A screen reader hears all that they say. */
export const GRAPH_TEXT_SCALE = 1.15;

export function GraphText(props: TextProps): ReactNode {
  return <Text variant="micro" maxScale={GRAPH_TEXT_SCALE} numberOfLines={1} {...props} />;
}

/** How much larger than usual a graph's words are. */
export function useGraphTextScale(): number {
  return Math.min(useTheme().fontScale, GRAPH_TEXT_SCALE);
}
