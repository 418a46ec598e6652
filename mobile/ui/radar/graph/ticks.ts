import { type Clock, DAY, formatHour, HOUR, localDate, offsetAt, shortWeekday } from '@/core/time';

import type { Axis } from '../../chart/geometry';

const HALF_HOUR = HOUR / 2;
const INTERVALS = [HALF_HOUR, HOUR, 2 * HOUR, 3 * HOUR, 6 * HOUR];

/** Labels read as a row of separate times when they stand this many widths apart. */
const SPACING = 1.1;

export const NOW_LABEL = 'Now';

export interface TimeTick {
  label: string;
  /** Where the label's middle stands, in percent. */
  at: number;
}

/** Round times on the place's own clock, as close together as `room` allows. */
function clockTicks(x: Axis, clock: Clock, room: number): TimeTick[] {
  const [from, to] = [Math.round(x.invert(0)), Math.round(x.invert(100))];
  const interval = INTERVALS.find((each) => x(from + each) >= SPACING * room) ?? DAY / 2;
  const isRound = (time: number, unit: number): boolean =>
    (time + offsetAt(time, clock.zone)) % unit === 0;

  const offset = offsetAt(from, clock.zone);
  const first = Math.ceil((from + offset) / HALF_HOUR) * HALF_HOUR - offset;
  return Array.from(
    { length: Math.floor((to - first) / HALF_HOUR) + 1 },
    (_, n) => first + n * HALF_HOUR,
  )
    .filter((time) => isRound(time, interval))
    .map((time) => {
      const at = x(time);
      if (interval > 2 * HOUR && isRound(time, DAY)) {
        return { at, label: shortWeekday(localDate(time, clock.zone)) };
      }
      // The hours on either side of a half hour say whether it is AM or PM.
      const label = formatHour(time, clock);
      return { at, label: isRound(time, HOUR) ? label : label.replace(/\s\w+$/, '') };
    });
}

/** "Now" and the clock's times, no two of them less than `room` percent apart. */
export function labelledTicks(x: Axis, now: number, clock: Clock | null, room: number): TimeTick[] {
  const ticks = clock ? clockTicks(x, clock, room) : [];
  const present = { label: NOW_LABEL, at: x(now) };
  if (present.at < -room || present.at > 100 + room / 4) return ticks;
  present.at = Math.max(0, present.at);
  const clear = ticks.filter(({ at }) => Math.abs(at - present.at) >= room);
  return [...clear, present].sort((a, b) => a.at - b.at);
}
