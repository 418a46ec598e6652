/** Reads a snapshot as of a given instant, so that "now" moves on while the data stands still. */

import { lerp } from '../numbers';
import { DAY, HOUR, localDate, spanOfDate } from '../time';

import {
  byField,
  DAY_FIELDS,
  type DayField,
  HOUR_FIELDS,
  type HourField,
  type Snapshot,
  STATE_FIELDS,
  type StateField,
  type Value,
  type Values,
} from './snapshot';

/** These hold for their hour: halfway between two codes or bearings is neither. */
const STEPPED: readonly HourField[] = ['code', 'gustKmh', 'uv', 'isDay', 'windDirDeg'];

export interface Conditions extends Values<StateField> {
  time: number;
  /** True when the values come from the forecast, because the current reading is too old. */
  estimated: boolean;
  /** The holes in the current reading that the forecast has filled. */
  filled: readonly StateField[];
}

/** The hour that starts at `time`: the air at its start, and its weather, gusts and rain. */
export interface Hour extends Values<HourField> {
  time: number;
}

export interface Day extends Values<DayField> {
  date: string;
}

export function isOutdated(readingTime: number, now: number): boolean {
  return Math.abs(now - readingTime) > HOUR;
}

/** The index of the row whose period holds the instant, or -1. */
export function rowAt(times: readonly number[], instant: number, period: number): number {
  return times.findIndex((time) => time <= instant && instant < time + period);
}

/** The hourly forecast's value at any instant, between its hours too. */
export function valueAt({ hourly }: Snapshot, field: HourField, instant: number): Value {
  const row = rowAt(hourly.time, instant, HOUR);
  const start = hourly.time[row];
  const before = hourly[field][row] ?? null;
  const after = hourly[field][row + 1] ?? null;
  if (start === undefined || before === null) return null;
  if (after === null || STEPPED.includes(field)) return before;
  return lerp(before, after, (instant - start) / HOUR);
}

export function conditionsAt(snapshot: Snapshot, now: number): Conditions {
  const { current } = snapshot;
  if (!current || isOutdated(current.time, now)) {
    const values = byField(STATE_FIELDS, (field) => valueAt(snapshot, field, now));
    return { ...values, time: now, estimated: true, filled: [] };
  }
  const values = byField(STATE_FIELDS, (field) => current[field] ?? valueAt(snapshot, field, now));
  const filled = STATE_FIELDS.filter((field) => values[field] !== current[field]);
  return { ...values, time: current.time, estimated: false, filled };
}

/** Whether a value comes from the forecast, and is to be marked so. */
export function isEstimated({ estimated, filled }: Conditions, field: StateField): boolean {
  return estimated || filled.includes(field);
}

/** The rain of the next few hours, for each quarter of an hour from its `time` on. */
export function quartersOf({ quarters }: Snapshot): { time: number; mmPerHour: Value }[] {
  return quarters.time.map((time, row) => {
    const mm = quarters.precipMm[row] ?? null;
    return { time, mmPerHour: mm === null ? null : 4 * mm };
  });
}

/** A page reads the same hours dozens of times, so each is put together once. */
const madeHours = new WeakMap<Snapshot['hourly'], Hour[]>();

function hoursWhere({ hourly }: Snapshot, wanted: (time: number) => boolean): Hour[] {
  const made = madeHours.get(hourly) ?? [];
  madeHours.set(hourly, made);
  const hours: Hour[] = [];
  hourly.time.forEach((time, row) => {
    if (!wanted(time)) return;
    made[row] ??= { time, ...byField(HOUR_FIELDS, (field) => hourly[field][row] ?? null) };
    hours.push(made[row]);
  });
  return hours;
}

/** Every hour that the snapshot has, past ones too. */
export function allHours(snapshot: Snapshot): Hour[] {
  return hoursWhere(snapshot, () => true);
}

/** Up to `count` hours, from the one under way. */
export function hoursFrom(snapshot: Snapshot, now: number, count: number): Hour[] {
  return hoursWhere(snapshot, (time) => time > now - HOUR && time <= now + (count - 1) * HOUR);
}

/** The hours of a local date: 23 or 25 when the clocks change. */
export function hoursOn(snapshot: Snapshot, date: string): Hour[] {
  const [start, end] = spanOfDate(date, snapshot.zone);
  return hoursWhere(snapshot, (time) => time >= start && time < end);
}

/** Every day that the snapshot has, past ones too. */
export function allDays({ daily }: Snapshot): Day[] {
  return daily.date.map((date, row) => ({
    date,
    ...byField(DAY_FIELDS, (field) => daily[field][row] ?? null),
  }));
}

/** The present lies between the hours, so it can pass their high or low. */
function includePresent(day: Day, { tempC }: Conditions): Day {
  if (tempC === null) return day;
  return {
    ...day,
    minC: day.minC === null ? null : Math.min(day.minC, tempC),
    maxC: day.maxC === null ? null : Math.max(day.maxC, tempC),
  };
}

/** Every day that the snapshot has, as it stands at the present. */
function daysAsOf(snapshot: Snapshot, now: number): Day[] {
  const today = localDate(now, snapshot.zone);
  return allDays(snapshot).map((day) =>
    day.date === today ? includePresent(day, conditionsAt(snapshot, now)) : day,
  );
}

/** Today and the days after it. */
export function daysFrom(snapshot: Snapshot, now: number): Day[] {
  const today = localDate(now, snapshot.zone);
  return daysAsOf(snapshot, now).filter(({ date }) => date >= today);
}

export function dayOn(snapshot: Snapshot, date: string, now: number): Day | undefined {
  return daysAsOf(snapshot, now).find((day) => day.date === date);
}

export function todayAt(snapshot: Snapshot, now: number): Day | undefined {
  return dayOn(snapshot, localDate(now, snapshot.zone), now);
}

export type Daylight =
  | { kind: 'normal'; sunrise: number; sunset: number }
  | { kind: 'alwaysUp' | 'alwaysDown' | 'unknown' };

/** The provider marks polar night with equal times, and polar day with times a day apart. */
export function daylightOf({ sunrise, sunset }: Pick<Day, 'sunrise' | 'sunset'>): Daylight {
  if (sunrise === null || sunset === null) return { kind: 'unknown' };
  if (sunset === sunrise) return { kind: 'alwaysDown' };
  if (sunset - sunrise >= DAY) return { kind: 'alwaysUp' };
  return { kind: 'normal', sunrise, sunset };
}

export const POLAR_WORDS = { alwaysUp: 'Sun stays up', alwaysDown: 'Sun stays down' } as const;
