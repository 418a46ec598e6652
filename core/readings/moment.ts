import { HOUR } from '../time';
import type { Measures } from '../units';
import { conditionsAt, type Hour, hoursFrom, isEstimated, valueAt } from '../weather/forecast';
import {
  byField,
  type Snapshot,
  STATE_FIELDS,
  type StateField,
  type Values,
} from '../weather/snapshot';

/** How far a tile looks ahead. */
export const AHEAD_HOURS = 24;

/** The air at one time. */
export interface Sample {
  time: number;
  values: Values<StateField>;
}

/** Samples in order of time: the coming hours, or one day. */
export type Stretch = readonly Sample[];

/** One instant of a place's forecast, and the manner in which to word it. */
export interface Moment extends Sample {
  snapshot: Snapshot;
  /** False for another hour on the chart. */
  isPresent: boolean;
  /** When the values held. The present ones can be up to an hour old. */
  readAt: number;
  /** The present values that come from the forecast. */
  estimated: readonly StateField[];
  measures: Measures;
  /** Sentences are made twice: short for the eye, and in full words for the ear. */
  voice: 'text' | 'spoken';
}

export function momentAt(snapshot: Snapshot, now: number, measures: Measures): Moment {
  const values = conditionsAt(snapshot, now);
  return {
    snapshot,
    time: now,
    isPresent: true,
    values,
    readAt: values.time,
    estimated: STATE_FIELDS.filter((field) => isEstimated(values, field)),
    measures,
    voice: 'text',
  };
}

/** Another time at the same place. */
export function momentOf(present: Moment, { time, values }: Sample): Moment {
  if (time === present.time) return present;
  return { ...present, time, values, isPresent: false, readAt: time, estimated: [] };
}

/** Any instant of a forecast, between its hours too. */
export function sampleAt(snapshot: Snapshot, time: number): Sample {
  return { time, values: byField(STATE_FIELDS, (field) => valueAt(snapshot, field, time)) };
}

export const aloud = (at: Moment): Moment => ({ ...at, voice: 'spoken' });

export const sampleOf = (hour: Hour): Sample => ({ time: hour.time, values: hour });

/** The present, and the hours after it. */
export function stretchAhead(present: Moment, hours = AHEAD_HOURS): Stretch {
  return [present, ...hoursFrom(present.snapshot, present.time + HOUR, hours).map(sampleOf)];
}
