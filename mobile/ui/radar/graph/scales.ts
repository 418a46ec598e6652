/** Where times and rates lie on a rain graph, in percent of its box. */

import { scaleSqrt } from 'd3-scale';

import { clamp } from '@/core/numbers';
import type { Step } from '@/core/outlook/steps';
import { INTENSITIES, type Intensity, type RainSeries } from '@/core/radar/rain/series';
import { MINUTE } from '@/core/time';

import { across, type Axis, type Span } from '../../chart/geometry';

/** For a series of one. */
const USUAL_STEP = 5 * MINUTE;

/** The scale ends at the first of these rates that holds the peak. */
const CEILINGS = [1, 2.5, 7.6, 30, 100];

/** With nothing to show, all three words stand there, so that the graph explains itself. */
const DRY_CEILING = 30;

/** Snow counts as heavy from about a fifth of the water that rain needs. */
const SNOW_WEIGHT = 5;

type Timed = readonly { time: number }[];

/**
 * The stretch of time that each item stands for. Radar's is an instant, so it reaches halfway to
 * its neighbours. A model's begins a step.
 */
export function slotsOf(items: Timed, basis: RainSeries['basis']): Span[] {
  const gapAfter = (index: number): number | undefined => {
    const [from, to] = [items[index], items[index + 1]];
    return from && to && to.time - from.time;
  };
  const lastGap = gapAfter(items.length - 2) ?? USUAL_STEP;
  return items.map(({ time }, index) => {
    const after = gapAfter(index) ?? lastGap;
    const before = gapAfter(index - 1) ?? after;
    return basis === 'model'
      ? [time, time + Math.min(after, lastGap)]
      : [time - before / 2, time + after / 2];
  });
}

export interface TimeScale {
  /** Even, from the start of the first slot to the end of the last, so that no bar is cut. */
  x: Axis;
  slots: Span[];
  /** Where each item's mark stands: at a radar's instant, or in the middle of a model's step. */
  positions: number[];
}

export function timeScale(items: Timed, basis: RainSeries['basis']): TimeScale {
  const spans = slotsOf(items, basis);
  const x = across([spans[0]?.[0] ?? 0, spans.at(-1)?.[1] ?? 0]);
  const slots = spans.map(([from, to]): Span => [x(from), x(to)]);
  const positions =
    basis === 'model'
      ? slots.map(([from, to]) => (from + to) / 2)
      : items.map(({ time }) => x(time));
  return { x, slots, positions };
}

/** The rate that a step is drawn at. Snow is graded by its depth, and must end beside that word. */
export function drawnRate({ mmPerHour, falls, strength }: Step): number {
  const index = INTENSITIES.findIndex(({ word }) => word === strength);
  const [band, next] = [INTENSITIES[index], INTENSITIES[index + 1]];
  if (falls !== 'snow' || !band || !mmPerHour) return mmPerHour ?? 0;
  return clamp(SNOW_WEIGHT * mmPerHour, band.from, 0.95 * (next?.from ?? Infinity));
}

export interface RateScale {
  y: (mmPerHour: number) => number;
  /** Each word with the stretch of the height that it names, from the foot up. */
  rows: { word: Intensity; span: Span }[];
}

/** The strengths up to the heaviest rain's share the height equally, so that drizzle shows too. */
export function rateScale(steps: readonly Step[]): RateScale {
  const peak = Math.max(0, ...steps.map(drawnRate));
  const isDry = peak < INTENSITIES[0].from;
  const ceiling = isDry ? DRY_CEILING : (CEILINGS.find((rate) => peak < rate) ?? peak);
  const words = INTENSITIES.filter(({ from }) => from < ceiling);
  const edge = (index: number): number => (100 * index) / words.length;
  const rates = [0, ...words.slice(1).map(({ from }) => from), ceiling];
  return {
    y: scaleSqrt(
      rates,
      rates.map((_, index) => edge(index)),
    ).clamp(true),
    rows: words.map(({ word }, index) => ({ word, span: [edge(index), edge(index + 1)] })),
  };
}
