/** The days that a reading's sheet pages through. */

import { addDays, DAY, dayName, formatDate, localDate, startOfDate } from '../time';
import type { Measure } from '../units';
import { hoursFrom } from '../weather/forecast';

import { type Moment, momentOf, sampleOf, type Stretch } from './moment';
import type { DaySentence, Reading } from './reading';
import { type Extremes, extremesOf, type Known, knownOf } from './series';
import { say, sayHour } from './speech';

/** Today and the nine after it. */
const COMING_DAYS = 10;

export interface ChartDay {
  date: string;
  /** From its midnight to the next. */
  span: readonly [from: number, to: number];
  /** Its hours, and on today the present as well. */
  samples: Stretch;
}

/** From yesterday to the tenth day, as far as the snapshot reaches. Today is always among them. */
export function chartDays(present: Moment): ChartDay[] {
  const { snapshot, time: now } = present;
  const today = localDate(now, snapshot.zone);
  const hours = hoursFrom(snapshot, now - 3 * DAY, (COMING_DAYS + 4) * 24);
  const all = [...hours.filter(({ time }) => time !== now).map(sampleOf), present].sort(
    (a, b) => a.time - b.time,
  );
  return Array.from({ length: COMING_DAYS + 1 }, (_, index): ChartDay => {
    const date = addDays(today, index - 1);
    const [from, to] = [
      startOfDate(date, snapshot.zone),
      startOfDate(addDays(date, 1), snapshot.zone),
    ];
    return { date, span: [from, to], samples: all.filter(({ time }) => time >= from && time < to) };
    // A clock change can leave one stray hour of a day that was not fetched.
  }).filter(({ date, samples }) => date === today || samples.length > 1);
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

export function describeDay(reading: Reading, at: Moment, day: ChartDay): DaySentence {
  const extremes = extremesOf(knownOf(day.samples, reading.field));
  if (extremes) return reading.day(at, day.samples, extremes);
  const focus = { time: day.samples[0]?.time ?? at.time, value: null };
  return { text: 'No forecast for this day', hazard: false, focus };
}

/** `low of 2° at 06:00, high of 9° at 15:00`, in the order of the day; or `near 5°` within `least`. */
export function sayRange(
  at: Moment,
  { low, high }: Extremes,
  measure: Measure,
  least: number,
): string {
  if (high.value - low.value < least) {
    return `steady near ${say(at, (low.value + high.value) / 2, measure)}`;
  }
  const sayTurn = (turn: Known): string =>
    `${turn === low ? 'low' : 'high'} of ${say(at, turn.value, measure)} at ${sayHour(at, turn.time)}`;
  return (low.time < high.time ? [low, high] : [high, low]).map(sayTurn).join(', ');
}

/** The day and moment of a picked hour. With none, or one that has dropped off, the present. */
export function cursorOn(
  days: readonly ChartDay[],
  present: Moment,
  picked: number | null,
): { day: ChartDay; at: Moment } {
  for (const wanted of [picked, present.time]) {
    for (const day of days) {
      const sample = day.samples.find(({ time }) => time === wanted);
      if (sample) return { day, at: momentOf(present, sample) };
    }
  }
  throw new Error('The days must include the present');
}
