/** When rain will begin at a dry spot, from the chance that it is raining at each step. */

import { MINUTE } from '../time';

import type { KnownSample } from './rain';

/** The share of rain at one step that is the same rain as at the step before. */
const PERSISTENCE = 0.9;
/** A window grows until it is this likely to hold the rain's start, */
const AMPLE = 0.85;
/** and is stated only if it is at least this likely. */
const FIRM = 0.55;

const STEP = 5 * MINUTE;
const WIDTHS = [10, 15, 20, 25].map((minutes) => minutes * MINUTE);
/** However sharp the chances, timing is doubted by this share of the time since the scan. */
const LEAST_DOUBT = 0.4;

export interface Window {
  from: number;
  to: number;
}

/** For each sample, the chance that the rain begins with it. */
function startChances(samples: readonly KnownSample[]): number[] {
  let stillDry = 1;
  return samples.map(({ chance }, index) => {
    if (index === 0) return 0;
    const carried = index === 1 ? 0 : PERSISTENCE * (samples[index - 1]?.chance ?? 0);
    const starts = (stillDry * Math.max(0, (chance ?? 0) - carried)) / (1 - carried);
    stillDry -= starts;
    return starts;
  });
}

/**
 * The narrowest window that is likely enough to hold the start of the rain, or null if none is.
 * The first sample is the present. `drawn` is when the map has the rain arrive.
 */
export function arrivalWindow(
  samples: readonly KnownSample[],
  drawn: number,
  scanTime: number,
): Window | null {
  const chances = startChances(samples);
  const first = samples[0]?.time ?? drawn;
  const chanceOf = ({ from, to }: Window): number =>
    samples.reduce((sum, { time }, at) => sum + (time >= from && time <= to ? chances[at]! : 0), 0);
  // Of windows that are about as likely, the one around the map's own time is best.
  const merit = (window: Window): number =>
    chanceOf(window) - (0.05 * Math.abs((window.from + window.to) / 2 - drawn)) / STEP;

  const widest = Math.max(...WIDTHS);
  const narrowest = Math.min(widest, LEAST_DOUBT * (drawn - scanTime));
  const windows = WIDTHS.filter((width) => width >= narrowest).map((width) =>
    Array.from({ length: width / STEP + 1 }, (_, steps) => Math.max(first, drawn - steps * STEP))
      .map((from) => ({ from, to: from + width }))
      .reduce((best, window) => (merit(window) > merit(best) ? window : best)),
  );
  const window = windows.find((each) => chanceOf(each) >= AMPLE) ?? windows.at(-1);
  return window && chanceOf(window) >= FIRM ? window : null;
}

/** The window around a turn in rain that is already falling, which has no chances of its own. */
export function windowAround(drawn: number, scanTime: number): Window {
  const doubt = STEP * Math.max(1, Math.round((LEAST_DOUBT * (drawn - scanTime)) / 2 / STEP));
  return { from: drawn - doubt, to: drawn + doubt };
}
