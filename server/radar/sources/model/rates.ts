/** Asks the provider for modelled rain at some spots. */

import type { Coordinates } from '@/core/geo';
import type { OpenMeteo } from '@/core/open-meteo/client';
import type { Query } from '@/core/open-meteo/endpoints';
import { readQuarters, type Reply, unreadable } from '@/core/open-meteo/reply';
import { HOUR_VARIABLES, variableList } from '@/core/open-meteo/variables';
import { HOUR, MINUTE } from '@/core/time';

export const QUARTER = 15 * MINUTE;

/** The mm/h in each quarter of an hour, by its start. Null is unknown. */
export type Rates = Map<number, number | null>;

const FIELDS = ['precipMm'] as const;
/** A spot costs one call however many hours it has, so this covers the whole time it is kept. */
const QUERY: Query = {
  minutely_15: variableList(HOUR_VARIABLES, FIELDS),
  hourly: variableList(HOUR_VARIABLES, FIELDS),
  past_minutely_15: 12,
  forecast_minutely_15: 40,
  past_hours: 3,
  forecast_hours: 12,
  timeformat: 'unixtime',
};
/** Keeps the address short enough for any server. */
const SPOTS_PER_REQUEST = 100;

function readRates(reply: Reply): Rates {
  const { time, precipMm } = readQuarters(reply);
  return new Map(
    precipMm.map((mm, row) => [time[row]!, mm === null ? null : mm * (HOUR / QUARTER)]),
  );
}

export async function fetchRates(
  openMeteo: OpenMeteo,
  spots: Coordinates[],
  now: number,
  timezone = 'GMT',
): Promise<Rates[]> {
  const all: Rates[] = [];
  for (let from = 0; from < spots.length; from += SPOTS_PER_REQUEST) {
    const some = spots.slice(from, from + SPOTS_PER_REQUEST);
    const query = { ...QUERY, timezone };
    const replies = await openMeteo
      .batch('forecast', some, query, { urgent: true })
      .catch((error: unknown) => {
        // The parts before it were billed, so it must count as an answer.
        throw from > 0 ? unreadable('it broke off') : error;
      });
    all.push(...replies.map(readRates));
  }
  const present = Math.floor(now / QUARTER) * QUARTER;
  if (all.some((rates) => typeof rates.get(present) === 'number')) return all;
  throw unreadable('it has no rain for the present');
}
