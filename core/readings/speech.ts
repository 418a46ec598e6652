/** The pieces that sentences are made of, in a moment's units, clock and voice. */

import {
  addDays,
  type Clock,
  dayName,
  formatDate,
  formatHour,
  HOUR,
  localDate,
  shortWeekday,
} from '../time';
import { amount, type Measure } from '../units';

import type { Moment } from './moment';
import type { Extremes, KnownPoint } from './series';

/** Further off than this, a time of day alone could be taken for today's. */
const UNAMBIGUOUS = 12 * HOUR;

export function clockOf({ snapshot, measures }: Moment): Clock {
  return { zone: snapshot.zone, timeFormat: measures.timeFormat };
}

export function say(at: Moment, metric: number, measure: Measure): string {
  return amount(metric, measure)[at.voice];
}

/** The gap between two numbers as they are shown, so that the user's own sum comes out the same. */
export function sayGap(at: Moment, from: number, to: number, measure: Measure): string {
  const shown = Math.abs(amount(to, measure).value - amount(from, measure).value);
  return say(at, shown, { ...measure, factor: 1, offset: 0 });
}

export function sayHours(at: Moment, hours: number): string {
  return `${hours} ${at.voice === 'text' ? 'h' : 'hours'}`;
}

/** `16:00`, where the day is known. */
export function sayHour(at: Moment, time: number): string {
  return formatHour(time, clockOf(at));
}

/** `16:00`, or `Thu 16:00`. */
export function sayTime(at: Moment, time: number): string {
  const hour = sayHour(at, time);
  if (at.isDayNamed || time - at.time <= UNAMBIGUOUS) return hour;
  const { zone } = at.snapshot;
  const [date, today] = [localDate(time, zone), localDate(at.time, zone)];
  if (date === today) return hour;
  if (at.voice === 'text') return `${shortWeekday(date)} ${hour}`;
  return `${hour} ${date === addDays(today, 1) ? 'tomorrow' : `on ${dayName(date, today)}`}`;
}

/** `now`, `at 16:00` or `Thu 16:00`. */
export function sayWhen(at: Moment, time: number): string {
  if (at.isDayNamed ? time === at.time : time <= at.time) return 'now';
  const words = sayTime(at, time);
  return /^\d/.test(words) ? `at ${words}` : words;
}

/** `Today`, `Friday`, or `Friday 15 January` once a weekday could mean two days. */
export function nameDate(date: string, present: Moment): string {
  const today = localDate(present.time, present.snapshot.zone);
  const name = dayName(date, today);
  return date < addDays(today, 6) ? name : `${name} ${formatDate(date)}`;
}

/** `Tomorrow 14:00` */
export function nameHour(time: number, present: Moment): string {
  return `${nameDate(localDate(time, present.snapshot.zone), present)} ${sayHour(present, time)}`;
}

export function nameTime(time: number, present: Moment): string {
  return time === present.time ? 'Now' : nameHour(time, present);
}

/** An instant in another place, where its clock differs: `18:00 there`, or `Thu 02:00 there`. */
export function sayThere(there: Moment, here: Moment, time: number): string | null {
  const hour = sayHour(there, time);
  const date = localDate(time, there.snapshot.zone);
  if (date !== localDate(time, here.snapshot.zone)) return `${shortWeekday(date)} ${hour} there`;
  return hour === sayHour(here, time) ? null : `${hour} there`;
}

/** `Low of 2° at 06:00, high of 9° at 15:00`, in order of time; or `Steady near 5°` within `least`. */
export function sayRange(
  at: Moment,
  { low, high }: Extremes,
  measure: Measure,
  least: number,
): string {
  if (high.value - low.value < least) {
    return `Steady near ${say(at, (low.value + high.value) / 2, measure)}`;
  }
  const sayTurn = (turn: KnownPoint): string =>
    `${turn === low ? 'low' : 'high'} of ${say(at, turn.value, measure)} ${sayWhen(at, turn.time)}`;
  return capitalized((low.time < high.time ? [low, high] : [high, low]).map(sayTurn).join(', '));
}

export const capitalized = (words: string): string =>
  words.charAt(0).toUpperCase() + words.slice(1);
