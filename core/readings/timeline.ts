import { DAY, dayName, formatClock, HOUR, localDate } from '../time';
import { hoursFrom } from '../weather/forecast';

import type { Moment } from './moment';

const PAST_HOURS = 24;
const COMING_HOURS = 48;

/** The moments of a reading's chart: each hour from yesterday on, and the present itself. */
export function timelineAround(present: Moment): Moment[] {
  const hours = hoursFrom(present.snapshot, present.time - DAY, PAST_HOURS + COMING_HOURS + 1)
    // An hour right beside the present would put a kink in the line.
    .filter(({ time }) => Math.abs(time - present.time) > HOUR / 4)
    .map((hour): Moment => ({ ...present, time: hour.time, values: hour, isPresent: false }));
  return [...hours, present].sort((a, b) => a.time - b.time);
}

/** `Now`, or `Tomorrow 14:00`. */
export function nameMoment({ time, isPresent, snapshot: { zone } }: Moment, now: number): string {
  if (isPresent) return 'Now';
  return `${dayName(localDate(time, zone), localDate(now, zone))} ${formatClock(time, zone)}`;
}
