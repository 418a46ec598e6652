import { type Clock, formatHour, HOUR, offsetAt } from '@/core/time';

import type { Axis } from '../../chart/geometry';

const HALF_HOUR = HOUR / 2;

export const NOW_LABEL = 'Now';

export interface Tick {
  label: string;
  /** Where the label's middle stands, in percent. */
  at: number;
}

/** The whole and half hours along an axis, on the place's own clock. */
export function halfHours(x: Axis, zone: string): number[] {
  const [from, to] = [Math.round(x.invert(0)), Math.round(x.invert(100))];
  const offset = offsetAt(from, zone);
  const first = Math.ceil((from + offset) / HALF_HOUR) * HALF_HOUR - offset;
  const count = Math.floor((to - first) / HALF_HOUR) + 1;
  return Array.from({ length: count }, (_, index) => first + index * HALF_HOUR);
}

/** Whole hours before half hours, and later before earlier. */
function clockTicks(x: Axis, clock: Clock): Tick[] {
  const times = halfHours(x, clock.zone).reverse();
  const isWhole = (time: number): boolean => (time + offsetAt(time, clock.zone)) % HOUR === 0;
  return [...times.filter(isWhole), ...times.filter((time) => !isWhole(time))].map((time) => {
    const label = formatHour(time, clock);
    // The hours on either side say whether it is AM or PM.
    return { at: x(time), label: isWhole(time) ? label : label.replace(/\s\w+$/, '') };
  });
}

/** As many labels as stay `room` percent apart. */
export function labelledTicks(x: Axis, now: number, clock: Clock | null, room: number): Tick[] {
  const candidates = clock ? clockTicks(x, clock) : [];
  const ticks: Tick[] = [];
  const present = x(now);
  if (present >= 0 && present <= 100 + room / 4) {
    // "Now" leans aside a little for the next half hour, which is the one that people plan by.
    const furthest = Math.max(0, present - room / 2);
    const clear = candidates.map(({ at }) => at - room).filter((at) => at >= furthest);
    ticks.push({ label: NOW_LABEL, at: Math.min(present, ...clear) });
  }
  for (const tick of candidates) {
    if (ticks.every(({ at }) => Math.abs(at - tick.at) > 0.999 * room)) ticks.push(tick);
  }
  return ticks.sort((a, b) => a.at - b.at);
}
