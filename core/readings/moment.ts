import { HOUR } from '../time';
import type { Measures } from '../units';
import { type Episode, episodesAhead } from '../weather/episodes';
import {
  conditionsAt,
  type Hour,
  hoursFrom,
  isEstimated,
  rowAt,
  valueAt,
} from '../weather/forecast';
import {
  byField,
  type HourField,
  type Snapshot,
  STATE_FIELDS,
  type Values,
} from '../weather/snapshot';

/** How far a tile looks ahead. */
export const AHEAD_HOURS = 24;

export type Span = readonly [from: number, to: number];

/** What an hour brings in all. Every instant within the hour has the same. */
const AMOUNT_FIELDS = ['precipMm', 'precipProbPct', 'snowCm'] as const;

/** The air at one time, and what falls in that hour. */
export interface HourValues {
  time: number;
  values: Values<HourField>;
}

/** Samples in order of time: the coming hours, or one day. */
export type Stretch = readonly HourValues[];

/** One instant of a place's forecast, and the manner in which to word it. */
export interface Moment extends HourValues {
  snapshot: Snapshot;
  /** False for another hour on the chart. */
  isPresent: boolean;
  /** When the values held. The present ones can be up to an hour old. */
  readAt: number;
  /** The present values that come from the forecast. */
  estimated: readonly HourField[];
  /** The present, and the 24 hours after it. */
  ahead: Stretch;
  /** Those that are under way at present, or start within 24 hours. */
  episodes: readonly Episode[];
  measures: Measures;
  /** Sentences are made twice: short for the eye, and in full words for the ear. */
  voice: 'text' | 'spoken';
  /** The words are about one named day, so their times need no weekday. */
  isDayNamed?: boolean;
}

export const sampleOf = (hour: Hour): HourValues => ({ time: hour.time, values: hour });

function amountsAt({ hourly }: Snapshot, time: number): Values<(typeof AMOUNT_FIELDS)[number]> {
  const row = rowAt(hourly.time, time, HOUR);
  return byField(AMOUNT_FIELDS, (field) => hourly[field][row] ?? null);
}

/** A sample, and so many of the hours after it. */
export function stretchFrom(snapshot: Snapshot, first: HourValues, hours: number): Stretch {
  return [first, ...hoursFrom(snapshot, first.time + HOUR, hours).map(sampleOf)];
}

export function momentAt(snapshot: Snapshot, now: number, measures: Measures): Moment {
  const conditions = conditionsAt(snapshot, now);
  const sample = { time: now, values: { ...conditions, ...amountsAt(snapshot, now) } };
  return {
    ...sample,
    snapshot,
    isPresent: true,
    readAt: conditions.time,
    estimated: STATE_FIELDS.filter((field) => isEstimated(conditions, field)),
    ahead: stretchFrom(snapshot, sample, AHEAD_HOURS),
    episodes: episodesAhead(snapshot, now),
    measures,
    voice: 'text',
  };
}

/** Another time at the same place. */
export function momentOf(present: Moment, { time, values }: HourValues): Moment {
  if (time === present.time) return present;
  return { ...present, time, values, isPresent: false, readAt: time, estimated: [] };
}

/** Any instant of a forecast, between its hours too. */
export function sampleAt(snapshot: Snapshot, time: number): HourValues {
  const air = byField(STATE_FIELDS, (field) => valueAt(snapshot, field, time));
  return { time, values: { ...air, ...amountsAt(snapshot, time) } };
}

export const aloud = (at: Moment): Moment => ({ ...at, voice: 'spoken' });
