/** Turns a whole reply into what the app keeps, or refuses it if that would be worse than nothing. */

import { HOUR, SECOND, spanOfDate } from '../time';
import { AIR_FIELDS, type AirField, type AirQuality } from '../weather/air';
import { summarizeDays } from '../weather/days';
import { conditionsAt, hoursFrom } from '../weather/forecast';
import {
  byField,
  DAY_FIELDS,
  HOUR_FIELDS,
  QUARTER_FIELDS,
  type Snapshot,
  STATE_FIELDS,
} from '../weather/snapshot';

import { agreeCodes } from './codes';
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
const BESIDES_TEMPERATURE = HOUR_FIELDS.filter((field) => field !== 'isDay' && field !== 'tempC');

/** A few holes in the coming day are bridged. */
const LEAST_HOURS_OF_24 = 18;

/** The air's reading is stamped with the start of its hour, and a proxy can hold it past that. */
const OLDEST_AIR_READING = 2 * HOUR;

/** Why a snapshot would be worse than the one that it replaces, if it would. */
function faultOf(snapshot: Snapshot): string | null {
  const { fetchedAt, daily } = snapshot;
  if (daily.date.length === 0) return 'it has no daily forecast';
  const coming = hoursFrom(snapshot, fetchedAt + HOUR, 24);
  const known = coming.filter(({ tempC }) => tempC !== null);
  const hasMore = known.some((hour) => BESIDES_TEMPERATURE.some((field) => hour[field] !== null));
  if (known.length < LEAST_HOURS_OF_24 || !hasMore)
    return 'it has no hourly forecast for the coming day';
  return conditionsAt(snapshot, fetchedAt).tempC === null ? 'it has no present temperature' : null;
}

/** More hours are asked for than the days have, so that their last hour has its rain too. */
export function trimToDays(snapshot: Snapshot): Snapshot {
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
function correctSnapshot(stamped: Snapshot, utcOffset: number): Snapshot {
  const hourly = correctHours(stamped.hourly, HOUR_FIELDS, utcOffset);
  const quarters = correctQuarters(stamped.quarters, hourly);
  return summarizeDays(trimToDays(agreeCodes({ ...stamped, hourly, quarters })));
}

/** Whatever the reply has, however little. */
export function toSnapshot(reply: Reply, fetchedAt: number): Snapshot {
  const hourly = readColumns(reply, 'hourly', HOUR_VARIABLES, HOUR_FIELDS);
  const { time: dayStarts, ...days } = readColumns(reply, 'daily', DAY_VARIABLES, DAY_FIELDS);
  const current = readCurrent(reply, HOUR_VARIABLES, STATE_FIELDS);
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

export function readSnapshot(reply: Reply, fetchedAt: number): Snapshot {
  const snapshot = toSnapshot(reply, fetchedAt);
  const fault = faultOf(snapshot);
  if (fault) throw unreadable(fault);
  return snapshot;
}

export function readAirQuality(reply: Reply, fetchedAt: number): AirQuality {
  const current = readCurrent(reply, AIR_VARIABLES, AIR_FIELDS);
  const hourly = readHours(reply, AIR_VARIABLES, AIR_FIELDS);
  const reading = current && fetchedAt - current.time < OLDEST_AIR_READING ? current : null;
  const isKnown = (field: AirField): boolean =>
    (reading?.[field] ?? null) !== null ||
    hourly.time.some((time, row) => time + HOUR > fetchedAt && hourly[field][row] !== null);
  if (!AIR_FIELDS.some(isKnown)) throw unreadable('it has no air quality');
  return { fetchedAt, current: reading, hourly };
}
