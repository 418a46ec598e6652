/** Keeps each day's figures in step with the hours that it shows. */

import { round } from '../numbers';
import { HOUR, localDate, spanOfDate } from '../time';

import { allDays, type Day, type Hour, hoursOn } from './forecast';
import {
  byField,
  DAY_FIELDS,
  type DayField,
  HOUR_FIELDS,
  type HourField,
  type Snapshot,
  type Value,
  type Values,
} from './snapshot';

const total = (...sums: number[]): number =>
  round(
    sums.reduce((sum, each) => sum + each),
    2,
  );

/** Which of its hours' values each figure of a day comes from. */
const FIGURES: [DayField, HourField, (...values: number[]) => number][] = [
  ['minC', 'tempC', Math.min],
  ['maxC', 'tempC', Math.max],
  ['precipSumMm', 'precipMm', total],
  ['precipProbMaxPct', 'precipProbPct', Math.max],
  ['windMaxKmh', 'windKmh', Math.max],
  ['uvMax', 'uv', Math.max],
];

/**
 * A day with the figures of its own hours. Where hours are missing, the figure that it came with
 * stays, unless the hours that are there go beyond it.
 */
function summarizeDay(day: Day, snapshot: Snapshot): Day {
  const hours = hoursOn(snapshot, day.date);
  const [start, end] = spanOfDate(day.date, snapshot.zone);
  const summary = { ...day };
  for (const [figure, field, combine] of FIGURES) {
    const values = hours.flatMap((hour) => hour[field] ?? []);
    const given = day[figure];
    if (values.length >= Math.floor((end - start) / HOUR)) summary[figure] = combine(...values);
    else if (given !== null && values.length > 0) {
      summary[figure] = (figure === 'minC' ? Math.min : Math.max)(given, combine(...values));
    }
  }
  return summary;
}

export function summarizeDays(snapshot: Snapshot, dates = snapshot.daily.date): Snapshot {
  const days = allDays(snapshot).map((day) =>
    dates.includes(day.date) ? summarizeDay(day, snapshot) : day,
  );
  const figures = byField(DAY_FIELDS, (field) => days.map((day) => day[field]));
  return { ...snapshot, daily: { ...snapshot.daily, ...figures } };
}

/** The figures of a day that only its hours have. */
export function gustsAndSnowOf(hours: readonly Hour[]): Values<'gustMaxKmh' | 'snowSumCm'> {
  const over = (field: HourField, combine: (...values: number[]) => number): Value => {
    const values = hours.flatMap((hour) => hour[field] ?? []);
    return values.length > 0 ? combine(...values) : null;
  };
  return { gustMaxKmh: over('gustKmh', Math.max), snowSumCm: over('snowCm', total) };
}

/** The snapshot with some of its hours replaced, and their days summed up again. */
export function reviseHours(snapshot: Snapshot, hours: readonly Hour[]): Snapshot {
  const { hourly, zone } = snapshot;
  const revised = hourly.time.map((time) => hours.find((hour) => hour.time === time));
  const columns = byField(HOUR_FIELDS, (field) =>
    revised.map((hour, row) => (hour ? hour[field] : (hourly[field][row] ?? null))),
  );
  const dates = hours.map(({ time }) => localDate(time, zone));
  return summarizeDays({ ...snapshot, hourly: { ...hourly, ...columns } }, dates);
}
