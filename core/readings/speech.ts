/** The pieces that sentences are made of, in a moment's units, clock and voice. */

import { type Clock, dayName, formatHour, HOUR, localDate, shortWeekday } from '../time';
import { amount, type Measure } from '../units';

import type { Moment } from './moment';

/** Further off than this, a time of day alone could be taken for today's. */
const UNAMBIGUOUS = 12 * HOUR;

export function clockOf({ snapshot, measures }: Moment): Clock {
  return { zone: snapshot.zone, timeFormat: measures.timeFormat };
}

export function say(at: Moment, metric: number, measure: Measure): string {
  return amount(metric, measure)[at.voice];
}

/** Leaves out a unit that the eye has just seen. */
export function sayDigits(at: Moment, metric: number, measure: Measure): string {
  return amount(metric, measure)[at.voice === 'text' ? 'digits' : 'spoken'];
}

/** The gap between two numbers as they are shown, so that the user's own sum comes out the same. */
export function sayGap(at: Moment, from: number, to: number, measure: Measure): string {
  const shown = Math.abs(amount(to, measure).value - amount(from, measure).value);
  const gap = amount(shown, { ...measure, factor: 1, offset: 0 });
  if (at.voice === 'spoken') return gap.spoken;
  return gap.symbol === '°' ? gap.text : gap.digits;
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
  const { zone } = at.snapshot;
  const [date, today] = [localDate(time, zone), localDate(at.time, zone)];
  const hour = sayHour(at, time);
  if (time - at.time <= UNAMBIGUOUS || date === today) return hour;
  return at.voice === 'text'
    ? `${shortWeekday(date)} ${hour}`
    : `${hour} ${dayName(date, today).toLowerCase()}`;
}

/** `now`, `at 16:00` or `Thu 16:00`. */
export function sayWhen(at: Moment, time: number): string {
  if (time === at.time) return 'now';
  const words = sayTime(at, time);
  return /^\d/.test(words) ? `at ${words}` : words;
}

export const capitalized = (words: string): string =>
  words.charAt(0).toUpperCase() + words.slice(1);
