/** What a tile may say of the coming hours. A reading lists its candidates; the weightiest wins. */

import { HOUR } from '../time';
import type { Measure } from '../units';
import type { Episode } from '../weather/episodes';
import type { StateField } from '../weather/snapshot';

import { AHEAD_HOURS, type Moment, type Stretch } from './moment';
import { best, isComplete, knownOf, type Point, pointsAround } from './series';
import { say, sayHours, sayTime, sayWhen } from './speech';

const WEIGHTS = ['quiet', 'usual', 'notable', 'caution', 'danger'] as const;

/** A high or low has to hold its own for this long on both sides. */
const STANDS_OUT_FOR = 5 * HOUR;
const LEAST_TURN_C = 1;

export interface Line {
  text: string;
  weight: (typeof WEIGHTS)[number];
  /** What the line speaks of, which the drawing marks. */
  focus?: Point;
  /** The one that its name, hours and value come from. */
  episode?: Episode;
}

/** Of equal weights, the first one listed. */
export function weightiest(candidates: readonly (Line | null)[]): Line | null {
  const lines = candidates.filter((line) => line !== null);
  return best(lines, ({ weight }) => WEIGHTS.indexOf(weight)) ?? null;
}

export function steady(at: Moment, ahead: Stretch, field: StateField): Line | null {
  if (!isComplete(ahead, field)) return null;
  return { weight: 'quiet', text: `Little change for ${sayHours(at, AHEAD_HOURS)}` };
}

/** The furthest that a reading moves, if that is at least `least`; else that it stays. */
export function trend(
  at: Moment,
  ahead: Stretch,
  field: StateField,
  measure: Measure,
  least: number,
): Line | null {
  const present = at.values[field];
  if (present === null) return null;
  const focus = best(knownOf(ahead, field), ({ value }) => Math.abs(value - present));
  if (!focus || Math.abs(focus.value - present) < least) return steady(at, ahead, field);
  const way = focus.value > present ? 'Up' : 'Down';
  const text = `${way} to ${say(at, focus.value, measure)} by ${sayTime(at, focus.time)}`;
  return { weight: 'usual', text, focus };
}

/** The next high or low of a temperature. */
export function nextTurn(at: Moment, field: StateField): Line | null {
  const present = at.values[field];
  if (present === null) return null;
  const until = at.time + AHEAD_HOURS * HOUR;
  const points = pointsAround(at, field, at.time - STANDS_OUT_FOR, until + STANDS_OUT_FOR);
  for (const [index, focus] of points.entries()) {
    const { time, value } = focus;
    const flanked = [index - 1, index + 1].every((side) => typeof points[side]?.value === 'number');
    if (value === null || !flanked || time <= at.time || time > until) continue;

    const around = points.flatMap((point) =>
      Math.abs(point.time - time) <= STANDS_OUT_FOR ? (point.value ?? []) : [],
    );
    const isHigh = value > present;
    const isTurn = value === (isHigh ? Math.max(...around) : Math.min(...around));
    if (isTurn && Math.abs(value - present) >= LEAST_TURN_C) {
      const turn = `${isHigh ? 'High' : 'Low'} of ${say(at, value, at.measures.temperature)}`;
      return { weight: 'usual', text: `${turn} ${sayWhen(at, time)}`, focus };
    }
  }
  return null;
}
