/** Whose weather comes from where no radar sees. Such a place is unknown, and never called dry. */

import type { Analysis } from './analysis';
import { beyond, distancesTo, mapField, nearest } from './field';
import { atLevel, TOP_LEVEL } from './pyramid';

/**
 * A gap begins where there is less coverage than this around, some 5 km in from its rim. Rain
 * that is nearer shows at the rim, so specks and spokes without data hide nothing.
 */
const LEAST_COVERAGE = 0.13;
/** A grid's frame often cuts through covered ground, so what it shows holds a little beyond it. */
const BEYOND_GRID_KM = 20;
/** Only rain shows the wind. With less log rain than this within some 70 km, the wind is a guess, */
const TELLING_RAIN = 0.002;
/** and the weather may come from any side at this speed. */
const ANY_WIND_KMH = 30;

/** Positions are in cells of level 1. */
export type IsUnseen = (fromX: number, fromY: number) => boolean;

export function createUnseen(analysis: Analysis): (leadMinutes: number) => IsUnseen {
  const { levels, nodeKm, coverage, trackedRain } = analysis;
  const toGap = distancesTo(coverage(1), (share) => share < LEAST_COVERAGE);
  const guessed = mapField(trackedRain(TOP_LEVEL), (log) => Math.max(0, 1 - log / TELLING_RAIN));
  const windGuessed = atLevel(guessed, TOP_LEVEL, 1, levels);
  const margin = BEYOND_GRID_KM / nodeKm;

  return (lead) => {
    const stray = (ANY_WIND_KMH * (lead / 60)) / nodeKm;
    return (x, y) => {
      if (beyond(toGap, x, y) > margin) return true;
      const distance = nearest(toGap, x, y);
      return distance <= stray && distance <= stray * nearest(windGuessed, x, y);
    };
  };
}
