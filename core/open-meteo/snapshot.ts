/** Turns a whole reply into what the app keeps, or refuses it if that would be worse than nothing. */

import { HOUR, SECOND, spanOfDate } from '../time';
import { AIR_FIELDS, type AirQuality } from '../weather/air';
import { summarizeDays } from '../weather/days';
import {
  byField,
  type Columns,
  DAY_FIELDS,
  HOUR_FIELDS,
  QUARTER_FIELDS,
  type Snapshot,
  STATE_FIELDS,
} from '../weather/snapshot';

import {
  dateOf,
  readColumns,
  readCurrent,
  readHours,
  type Reply,
  unreadable,
  zoneOf,
} from './reply';
import { correctHours, correctQuarters } from './stamps';
import { AIR_VARIABLES, DAY_VARIABLES, HOUR_VARIABLES } from './variables';

/** Day and night are calculated, so they come even when the weather model has failed. */
const MODELLED_FIELDS = HOUR_FIELDS.filter((field) => field !== 'isDay');

function hasValues<Field extends string>(
  hourly: Columns<Field>,
  fields: readonly Field[],
  from = 0,
): boolean {
  return hourly.time.some(
    (time, row) => time + HOUR > from && fields.some((field) => hourly[field][row] !== null),
  );
}

/** More hours are asked for than the days have, so that their last hour has its rain too. */
function trimToDays(snapshot: Snapshot): Snapshot {
  const { hourly, daily, zone } = snapshot;
  const edges = daily.date.flatMap((date) => spanOfDate(date, zone));
  const [start, end] = [Math.min(...edges), Math.max(...edges)];
  const rows = hourly.time.flatMap((time, row) => (time >= start && time < end ? row : []));
  const columns = byField(HOUR_FIELDS, (field) => rows.map((row) => hourly[field][row] ?? null));
  return { ...snapshot, hourly: { time: rows.map((row) => hourly.time[row] ?? 0), ...columns } };
}

/**
 * Takes a snapshot with the provider's own stamps and days. Its days go by the stamps, and have 24
 * hours even when the clocks change, so they are summed up again from the corrected hours.
 */
export function correctSnapshot(stamped: Snapshot, utcOffset: number): Snapshot {
  const hourly = correctHours(stamped.hourly, HOUR_FIELDS, utcOffset);
  const quarters = correctQuarters(stamped.quarters, hourly);
  return summarizeDays(trimToDays({ ...stamped, hourly, quarters }));
}

export function readSnapshot(reply: Reply, fetchedAt: number): Snapshot {
  const hourly = readColumns(reply, 'hourly', HOUR_VARIABLES, HOUR_FIELDS);
  const { time: dayStarts, ...days } = readColumns(reply, 'daily', DAY_VARIABLES, DAY_FIELDS);
  const current = readCurrent(reply, HOUR_VARIABLES, STATE_FIELDS);
  if (!hasValues(hourly, MODELLED_FIELDS, current?.time)) {
    throw unreadable('it has no hourly forecast');
  }
  if (dayStarts.length === 0) throw unreadable('it has no daily forecast');
  const stamped = {
    fetchedAt,
    zone: zoneOf(reply),
    current,
    hourly,
    quarters: readColumns(reply, 'minutely_15', HOUR_VARIABLES, QUARTER_FIELDS),
    daily: { date: dayStarts.map((start) => dateOf(start, reply)), ...days },
  };
  return correctSnapshot(stamped, reply.utc_offset_seconds * SECOND);
}

export function readAirQuality(reply: Reply, fetchedAt: number): AirQuality {
  const current = readCurrent(reply, AIR_VARIABLES, AIR_FIELDS);
  const hourly = readHours(reply, AIR_VARIABLES, AIR_FIELDS);
  const hasReading = current !== null && AIR_FIELDS.some((field) => current[field] !== null);
  if (!hasReading && !hasValues(hourly, AIR_FIELDS, current?.time)) {
    throw unreadable('it has no air quality');
  }
  return { fetchedAt, current, hourly };
}
