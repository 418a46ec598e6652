import { clamp } from '@/core/numbers';
import type { Reading } from '@/core/readings/reading';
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

/**
 * A reading that adds up has a row to itself, after the row that is being filled. A short last
 * row keeps its empty slots, so that tiles never stretch.
 */
export function rowsOf(readings: readonly Reading[], columns: number): (Reading | null)[][] {
  const rows: (Reading | null)[][] = [];
  let filling: (Reading | null)[] = [];
  for (const reading of readings) {
    if (reading.totalOver) {
      rows.push([reading]);
      continue;
    }
    if (!filling.includes(null)) {
      filling = Array<Reading | null>(columns).fill(null);
      rows.push(filling);
    }
    filling[filling.indexOf(null)] = reading;
  }
  return rows;
}

/** From this text size on, what stood side by side is stacked or left out. */
const LARGE_TEXT = 1.3;

export function useHasLargeText(): boolean {
  return useTheme().fontScale >= LARGE_TEXT;
}
