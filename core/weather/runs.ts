/** Runs of hours in which a value is past a limit. Episodes and alerts are both found this way. */

import { HOUR } from '../time';

import type { Value } from './snapshot';

export interface Limit<Row> {
  /** An hour's value if it is past the limit, null if it is past it by an unknown amount, else false. */
  measure: (hour: Row, before?: Row) => Value | false;
  /** The way in which values get worse. */
  worse: 'up' | 'down';
  /** A break of up to this many hours doesn't end a run. */
  lullHours: number;
}

export interface RunHour<Row> {
  time: number;
  end: number;
  value: Value;
  row: Row;
}

export interface Run<Row> {
  start: number;
  /** The end of its last hour. */
  end: number;
  /** The first of its worst hours. */
  worst: RunHour<Row>;
  /** Those that are past the limit, so without its lulls. */
  hours: RunHour<Row>[];
}

/** The first of the worst. A known value is worse than an unknown one. */
export function worseOf<Row>(
  { worse }: Pick<Limit<Row>, 'worse'>,
  first: RunHour<Row>,
  second: RunHour<Row>,
): RunHour<Row> {
  if (second.value === null) return first;
  if (first.value === null) return second;
  return (worse === 'up' ? second.value > first.value : second.value < first.value)
    ? second
    : first;
}

/** Takes rows in order of time. Each holds for an hour, or until the next if that comes sooner. */
export function findRuns<Row extends { time: number }>(
  rows: readonly Row[],
  limit: Limit<Row>,
): Run<Row>[] {
  const runs: Run<Row>[] = [];
  rows.forEach((row, index) => {
    const value = limit.measure(row, rows[index - 1]);
    if (value === false) return;
    const { time } = row;
    const end = Math.min(time + HOUR, rows[index + 1]?.time ?? Infinity);
    const hour = { time, end, value, row };
    const open = runs.at(-1);
    if (open && time - open.end <= limit.lullHours * HOUR) {
      open.end = end;
      open.worst = worseOf(limit, open.worst, hour);
      open.hours.push(hour);
    } else {
      runs.push({ start: time, end, worst: hour, hours: [hour] });
    }
  });
  return runs;
}
