import { HOUR, MINUTE } from '../time';

export const QUARTER = 15 * MINUTE;

/** The provider's sums of rain in mm, each stamped at the end of the time that it covers. */
export interface RainSums {
  time: readonly number[];
  precipMm: readonly (number | null)[];
}

function byEnd({ time, precipMm }: RainSums): Map<number, number | null> {
  return new Map(time.map((end, row) => [end, precipMm[row] ?? null]));
}

/** A forecast's mm/h in each quarter of an hour, by its start. Null is unknown. */
export function quarterRates(forecast: {
  quarters: RainSums;
  hourly: RainSums;
}): Map<number, number | null> {
  const [quarters, hours] = [byEnd(forecast.quarters), byEnd(forecast.hourly)];
  return new Map(
    [...quarters].map(([end, mm]) => {
      const hourEnd = Math.ceil(end / HOUR) * HOUR;
      // Where the provider quarters an hour's sum, its rounding loses drizzle.
      const isLost = [0, 1, 2, 3].every((back) => quarters.get(hourEnd - back * QUARTER) === 0);
      const rate = isLost ? (hours.get(hourEnd) ?? 0) : mm === null ? null : mm * (HOUR / QUARTER);
      return [end - QUARTER, rate];
    }),
  );
}
