/** When rain will begin at a dry spot, from the chance that it is raining at each step. */

import { clamp } from '../numbers';
import type { Sample } from '../radar/rain/series';
import { MINUTE } from '../time';

/** A window is stated only if it is at least this likely to hold the start of the rain. */
const FIRM = 0.55;
/** It is narrowed as long as it stays this likely, and nearly as likely as the widest. */
const AMPLE = 0.75;
const NEARLY = 0.025;

const STEP = 5 * MINUTE;
const WIDTHS = [10, 15, 20, 25, 30].map((minutes) => minutes * MINUTE);
/** However sharp the chances, a window spans this share of the time from the scan to the rain. */
const LEAST_SPREAD = 0.4;
/** Lasting rain tends to begin a little after the map's first colour. */
const LAG = 2 * MINUTE;
/** What a window loses in merit for each step that it lies off that time. */
const OFF_CENTRE = 0.03;

export interface Window {
  from: number;
  to: number;
}

/**
 * A window that is likely to hold the start of the rain, or null if none is. The first sample is
 * of now, and `drawn` is when the map has the rain arrive.
 */
export function arrivalWindow(
  [current, ...ahead]: readonly Sample[],
  drawn: number,
  scanTime: number,
): Window | null {
  // The chance that rain has begun is taken as the highest chance of rain so far.
  const begunBy = (instant: number): number =>
    Math.max(0, ...ahead.map(({ time, chance }) => (time <= instant ? (chance ?? 0) : 0)));
  const chanceOf = ({ from, to }: Window): number => begunBy(to) - begunBy(from - STEP);
  const merit = (window: Window): number =>
    chanceOf(window) - (OFF_CENTRE * Math.abs((window.from + window.to) / 2 - drawn - LAG)) / STEP;

  const narrowest = Math.min(Math.max(...WIDTHS), LEAST_SPREAD * (drawn - scanTime));
  const windows = WIDTHS.filter((width) => width >= narrowest).map((width) =>
    Array.from({ length: width / STEP + 1 }, (_, steps) => drawn - steps * STEP)
      .map((from) => Math.max(from, current?.time ?? from))
      .map((from) => ({ from, to: from + width }))
      .reduce((best, window) => (merit(window) > merit(best) ? window : best)),
  );
  const widest = windows.at(-1)!;
  const enough = Math.max(AMPLE, chanceOf(widest) - NEARLY);
  const window = windows.find((each) => chanceOf(each) >= enough) ?? widest;
  return chanceOf(window) >= FIRM ? window : null;
}

/** The window around a turn in rain that is already falling, which has no chances of its own. */
export function windowAround(drawn: number, scanTime: number): Window {
  const steps = Math.round((LEAST_SPREAD * (drawn - scanTime)) / 2 / STEP);
  const reach = clamp(steps * STEP, STEP, Math.max(...WIDTHS) / 2);
  return { from: drawn - reach, to: drawn + reach };
}
