import { round } from '../numbers';
import { HOUR, spanOfDate } from '../time';

import type { Day, Hour } from './forecast';
import type { DayField, HourField } from './snapshot';

const total = (...sums: number[]): number =>
  round(
    sums.reduce((sum, each) => sum + each),
    2,
  );

/** Which of its hours' values each figure of a day comes from. A higher code is worse weather. */
const FIGURES: [DayField, HourField, (...values: number[]) => number][] = [
  ['minC', 'tempC', Math.min],
  ['maxC', 'tempC', Math.max],
  ['precipSumMm', 'precipMm', total],
  ['precipProbMaxPct', 'precipProbPct', Math.max],
  ['windMaxKmh', 'windKmh', Math.max],
  ['uvMax', 'uv', Math.max],
  ['code', 'code', Math.max],
];

/**
 * A day with the figures of its own hours. Where hours are missing, the figure that it came with
 * stays, unless the hours that are there go beyond it.
 */
export function summarizeDay(day: Day, hours: readonly Hour[], zone: string): Day {
  const [start, end] = spanOfDate(day.date, zone);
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
