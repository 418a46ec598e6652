import { clamp } from '@/core/numbers';
import { SIZE, SPACE } from '@/theme/metrics';

import { useTheme } from '../kit/theme';

export const TILE_GAP = SPACE.md;

const TILE_WIDTH = 165;

/** Two columns are worth a squeeze, down to this. */
const SQUEEZED_WIDTH = 140;

export function columnCount(windowWidth: number, fontScale: number): number {
  const width = Math.min(windowWidth, SIZE.column) - 2 * SPACE.lg;
  const fitting = (tile: number): number =>
    Math.floor((width + TILE_GAP) / (tile * Math.max(1, fontScale) + TILE_GAP));
  return fitting(SQUEEZED_WIDTH) < 2 ? 1 : clamp(fitting(TILE_WIDTH), 2, 4);
}

/** From this text size on, what stood side by side is stacked or left out. */
const LARGE_TEXT = 1.3;

export function useHasLargeText(): boolean {
  return useTheme().fontScale >= LARGE_TEXT;
}
