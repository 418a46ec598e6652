/** Where times and rates lie on a rain graph, in percent of its box. */

import { scaleLinear } from 'd3-scale';

import { clamp } from '@/core/numbers';
import type { RainSeries } from '@/core/radar/rain';

import { across, type Axis, type Span } from '../../chart/geometry';

/** The past is there for context, so it gets at most this much of the width. */
const PAST_WIDTH = 25;

/** How far the outer bars may reach beyond the axis. */
const OVERHANG = 1.5;

/** Light, moderate and heavy get about a third each, whatever the day, so that a height means something. */
export const rateHeight: Axis = scaleLinear(
  [0, 0.1, 0.5, 1, 2.5, 7.6, 15, 30, 60, 100],
  [0, 6, 14, 22, 33, 64, 77, 88, 96, 100],
).clamp(true);

/** Squeezes the time before the latest scan, to leave room for what is to come. */
export function timeAxis([from, to]: Span, scanTime: number): Axis {
  if (scanTime <= from || scanTime >= to) return across([from, to]);
  const pastWidth = Math.min(PAST_WIDTH, across([from, to])(scanTime));
  return scaleLinear([from, scanTime, to], [0, pastWidth, 100]);
}

/**
 * The stretch that each position stands for. Radar's is an instant, so it reaches halfway to its
 * neighbours. A model's begins a step, and lasts until the next.
 */
export function slotsOf(positions: readonly number[], basis: RainSeries['basis']): Span[] {
  const within = (edge: number): number => clamp(edge, -OVERHANG, 100 + OVERHANG);
  return positions.map((at, index) => {
    const [before = -Infinity, after = Infinity] = [positions[index - 1], positions[index + 1]];
    return basis === 'model'
      ? [at, within(after)]
      : [within((at + before) / 2), within((at + after) / 2)];
  });
}
