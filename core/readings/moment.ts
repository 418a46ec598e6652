import { formatClock, HOUR, localDate } from '../time';
import { amount, type Measure, type Measures } from '../units';
import { conditionsAt, type Hour, hoursFrom } from '../weather/forecast';
import type { Snapshot, StateField, Values } from '../weather/snapshot';

/** Further off than this, a time of day alone could be taken for today's. */
const UNAMBIGUOUS = 12 * HOUR;

/** One instant of a place's forecast, and the manner in which to word it. */
export interface Moment {
  snapshot: Snapshot;
  time: number;
  /** False for another hour on the chart. */
  isPresent: boolean;
  values: Values<StateField>;
  measures: Measures;
  /** Sentences are made twice: short for the eye, and in full words for the ear. */
  voice: 'text' | 'spoken';
}

export function momentAt(snapshot: Snapshot, now: number, measures: Measures): Moment {
  const values = conditionsAt(snapshot, now);
  return { snapshot, time: now, isPresent: true, values, measures, voice: 'text' };
}

export function say(at: Moment, metric: number, measure: Measure): string {
  return amount(metric, measure)[at.voice];
}

export function sayHours(at: Moment, hours: number): string {
  return `${hours} ${at.voice === 'text' ? 'h' : 'hours'}`;
}

/** `16:00`, or `16:00 tomorrow`. */
export function sayTime({ snapshot: { zone }, time: now }: Moment, time: number): string {
  const tomorrow = time - now > UNAMBIGUOUS && localDate(time, zone) !== localDate(now, zone);
  return formatClock(time, zone) + (tomorrow ? ' tomorrow' : '');
}

/** The next whole hours. */
export function hoursAhead({ snapshot, time }: Moment, count: number): Hour[] {
  return hoursFrom(snapshot, time + HOUR, count);
}

/** Whether all `count` hours have the field, as a claim about all of them needs. */
export function isComplete(hours: Hour[], field: StateField, count: number): boolean {
  return hours.filter((hour) => hour[field] !== null).length >= count;
}
