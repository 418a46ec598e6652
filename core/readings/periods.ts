/** What a reading's sheet pages through: the next 24 hours, and each day. */

import { addDays, DAY, HOUR, localDate, startOfDate } from '../time';
import { type Episode, episodesOn } from '../weather/episodes';
import { hoursFrom } from '../weather/forecast';

import { AHEAD_HOURS, type Moment, momentOf, sampleOf, type Span, type Stretch } from './moment';
import { nameDate, sayHours } from './speech';

/** Today and the nine after it. */
const COMING_DAYS = 10;

/** How far back the chart of the next 24 hours starts. */
const PAST_HOURS = 6;

export interface Period {
  /** Null for the next 24 hours. */
  date: string | null;
  /** What its chart shows. */
  span: Span;
  /** The hours on its chart, with the present if that lies among them. */
  samples: Stretch;
  /** The part of `span` that its words and totals are about. */
  told: Span;
  /** On today, those that are not over. */
  episodes: readonly Episode[];
}

/** The next 24 hours first, then the days from yesterday on, as far as the snapshot reaches. */
export function periodsOf(present: Moment): [Period, ...Period[]] {
  const { snapshot, time: now } = present;
  const today = localDate(now, snapshot.zone);
  const hours = hoursFrom(snapshot, now - 3 * DAY, (COMING_DAYS + 4) * 24);
  const all = [...hours.filter(({ time }) => time !== now).map(sampleOf), present].sort(
    (a, b) => a.time - b.time,
  );

  const days = Array.from({ length: COMING_DAYS + 1 }, (_, index): Period => {
    const date = addDays(today, index - 1);
    const from = startOfDate(date, snapshot.zone);
    const to = startOfDate(addDays(date, 1), snapshot.zone);
    return {
      date,
      span: [from, to],
      samples: all.filter(({ time }) => time >= from && time < to),
      told: [from, to],
      episodes: episodesOn(snapshot, date, now),
    };
    // A clock change can leave one stray hour of a day that was not fetched.
  }).filter(({ date, samples }) => date === today || samples.length > 1);

  const [from, to] = [now - PAST_HOURS * HOUR, now + AHEAD_HOURS * HOUR];
  const next: Period = {
    date: null,
    span: [from, to],
    samples: all.filter(({ time }) => time >= from && time <= to),
    told: [now, to],
    episodes: present.episodes,
  };
  return [next, ...days];
}

export function toldSamples({ samples, told: [from] }: Period): Stretch {
  return samples.filter(({ time }) => time >= from);
}

/** `Next 24 h`, `Today` or `Friday`. */
export function namePeriod({ date }: Period, present: Moment): string {
  return date === null ? `Next ${sayHours(present, AHEAD_HOURS)}` : nameDate(date, present);
}

/** What the user has picked in a sheet. Null is the next 24 hours, or the present. */
export interface Cursor {
  date: string | null;
  time: number | null;
}

/** The period and moment under the cursor. Once those have dropped off, it is back at the present. */
export function underCursor(
  periods: readonly [Period, ...Period[]],
  present: Moment,
  cursor: Cursor,
): { period: Period; at: Moment } {
  const period = periods.find(({ date }) => date === cursor.date);
  const sample = period?.samples.find(({ time }) => time === cursor.time);
  if (period && sample) return { period, at: momentOf(present, sample) };
  return { period: period?.samples.includes(present) ? period : periods[0], at: present };
}
