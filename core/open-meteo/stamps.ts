/** Corrects the provider's time stamps, so that each row tells of the period that starts at it. */

import { HOUR } from '../time';
import { byField, type Columns, PERIOD_FIELDS, type Value } from '../weather/snapshot';

const QUARTER = HOUR / 4;

function byTime(times: readonly number[], values: readonly Value[]): Map<number, Value> {
  return new Map(times.map((time, row) => [time, values[row] ?? null]));
}

/** For each hour, the value that is stamped with its end. */
export function movedToStart(times: readonly number[], values: readonly Value[]): Value[] {
  const byEnd = byTime(times, values);
  return times.map((start) => byEnd.get(start + HOUR) ?? null);
}

/**
 * The provider stamps what happened during an hour with that hour's end. And in a zone such as
 * India's it labels its rows with the local full hours, though 12:00 holds the weather of 12:30.
 */
export function correctHours<Field extends string>(
  stamped: Columns<Field>,
  fields: readonly Field[],
  utcOffset: number,
): Columns<Field> {
  const columns = byField(fields, (field): Value[] =>
    PERIOD_FIELDS.some((each) => each === field)
      ? movedToStart(stamped.time, stamped[field])
      : stamped[field],
  );
  return { time: stamped.time.map((time) => time + (utcOffset % HOUR)), ...columns };
}

/**
 * Quarters of an hour are stamped with their end too. In most of the world they are an hour's
 * sum cut in four and rounded, which loses drizzle, so that is put back from the corrected hours.
 */
export function correctQuarters(
  stamped: Columns<'precipMm'>,
  hours: Columns<'precipMm'>,
): Columns<'precipMm'> {
  const time = stamped.time.map((end) => end - QUARTER);
  const sums = byTime(time, stamped.precipMm);
  hours.time.forEach((hour, row) => {
    const starts = [0, 1, 2, 3].map((quarter) => hour + quarter * QUARTER);
    if (starts.some((start) => sums.get(start) !== 0)) return;
    for (const start of starts) sums.set(start, (hours.precipMm[row] ?? 0) / 4);
  });
  return { time, precipMm: time.map((start) => sums.get(start) ?? null) };
}
