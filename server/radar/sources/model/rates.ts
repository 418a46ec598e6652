/** Asks the provider for modelled rain at some spots. */

import type { Coordinates } from '@/core/geo';
import type { OpenMeteo } from '@/core/open-meteo/client';
import type { Query } from '@/core/open-meteo/endpoints';
import { readHours, readQuarters, type Reply, unreadable } from '@/core/open-meteo/reply';
import { HOUR_VARIABLES, variableList } from '@/core/open-meteo/variables';
import { HOUR, MINUTE } from '@/core/time';
import type { Columns } from '@/core/weather/snapshot';

export const QUARTER = 15 * MINUTE;

/** The mm/h in each quarter of an hour and in each hour, by its start. Null is unknown. */
export type Rates = Record<'quarters' | 'hours', Map<number, number | null>>;

const FIELDS = ['precipMm'] as const;
/** A spot costs one call however many hours it has, so this serves both ranges while it is kept. */
const QUERY: Query = {
  minutely_15: variableList(HOUR_VARIABLES, FIELDS),
  hourly: variableList(HOUR_VARIABLES, FIELDS),
  past_minutely_15: 12,
  forecast_minutely_15: 40,
  past_hours: 3,
  forecast_hours: 33,
  timezone: 'GMT',
  timeformat: 'unixtime',
};
/** Keeps the address short enough for any server. */
const SPOTS_PER_REQUEST = 100;

function byStart({ time, precipMm }: Columns<'precipMm'>, step: number): Rates['hours'] {
  return new Map(precipMm.map((mm, row) => [time[row]!, mm === null ? null : mm * (HOUR / step)]));
}

function readRates(reply: Reply): Rates {
  return {
    quarters: byStart(readQuarters(reply), QUARTER),
    hours: byStart(readHours(reply, HOUR_VARIABLES, FIELDS), HOUR),
  };
}

export async function fetchRates(
  openMeteo: OpenMeteo,
  spots: Coordinates[],
  now: number,
): Promise<Rates[]> {
  const all: Rates[] = [];
  for (let from = 0; from < spots.length; from += SPOTS_PER_REQUEST) {
    const some = spots.slice(from, from + SPOTS_PER_REQUEST);
    const replies = await openMeteo
      .batch('forecast', some, QUERY, { urgent: true })
      .catch((error: unknown) => {
        // The parts before it were billed, so it must count as an answer.
        throw from > 0 ? unreadable('it broke off') : error;
      });
    all.push(...replies.map(readRates));
  }
  const start = Math.floor(now / QUARTER) * QUARTER;
  if (all.some(({ quarters }) => typeof quarters.get(start) === 'number')) return all;
  throw unreadable('it has no rain for the present');
}
