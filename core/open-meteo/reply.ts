/** Turns the provider's sections into our columns of instants and metric values. */

import { z } from 'zod';

import { RequestError } from '../http';
import { fixedZone, isKnownZone, SECOND } from '../time';
import {
  byField,
  type Columns,
  QUARTER_FIELDS,
  type Value,
  type Values,
} from '../weather/snapshot';

import { correctHours, correctQuarters } from './stamps';
import { HOUR_VARIABLES, type Variable } from './variables';

const YEAR_3000 = 32_503_680_000;
const TIME_VARIABLES = ['sunrise', 'sunset'];

const cell = z.union([z.number(), z.string(), z.null()]);
const stamp = z.union([z.number(), z.string()]);
const units = z.record(z.string(), z.string()).optional();
const section = z
  .object({ time: z.array(stamp) })
  .catchall(z.array(cell))
  .optional();

export const replySchema = z.object({
  utc_offset_seconds: z.number().min(-86_399).max(86_399),
  timezone: z.string(),
  current: z.object({ time: stamp }).catchall(cell).optional(),
  current_units: units,
  minutely_15: section,
  minutely_15_units: units,
  hourly: section,
  hourly_units: units,
  daily: section,
  daily_units: units,
});

export type Reply = z.infer<typeof replySchema>;
type Section = 'minutely_15' | 'hourly' | 'daily';
type Cell = z.infer<typeof cell>;

export function unreadable(fault: string): RequestError {
  return new RequestError('malformed', `Unreadable reply: ${fault}`);
}

export function zoneOf({ timezone, utc_offset_seconds }: Reply): string {
  return isKnownZone(timezone) ? timezone : fixedZone(utc_offset_seconds * SECOND);
}

/** Labels carry the one offset of the whole reply, even past a clock change. */
function instantOf(time: number | string, reply: Reply): number {
  const instant =
    typeof time === 'number'
      ? time * SECOND
      : Date.parse(time.includes('T') ? `${time}Z` : time) - reply.utc_offset_seconds * SECOND;
  if (!(instant >= 0 && instant < YEAR_3000 * SECOND)) throw unreadable('a time is not a time');
  return instant;
}

/** Formatting a daily stamp by zone would repeat a date after a clock change. */
export function dateOf(dayStart: number, reply: Reply): string {
  return new Date(dayStart + reply.utc_offset_seconds * SECOND).toISOString().slice(0, 10);
}

function cellReader(
  reply: Reply,
  name: Section | 'current',
  [variable, unit]: Variable,
): (cell: Cell | undefined) => Value {
  const stated = reply[`${name}_units`]?.[variable];
  // A variable that a model lacks comes as nulls in the unit "undefined".
  if (unit && stated && stated !== unit && stated !== 'undefined') {
    throw unreadable(`${variable} is in ${stated}, not ${unit}`);
  }
  if (TIME_VARIABLES.includes(variable)) return (cell) => (cell ? instantOf(cell, reply) : null);
  return (cell) => (typeof cell === 'number' ? cell : null);
}

/** With the provider's own stamps. A variable that is absent or cut short has missing values. */
export function readColumns<Field extends string>(
  reply: Reply,
  name: Section,
  variables: Record<Field, Variable>,
  fields: readonly Field[],
): Columns<Field> {
  const time = reply[name]?.time.map((time) => instantOf(time, reply)) ?? [];
  const columns = byField(fields, (field) => {
    const read = cellReader(reply, name, variables[field]);
    const cells = reply[name]?.[variables[field][0]];
    return time.map((_, row) => read(cells?.[row]));
  });
  return { time, ...columns };
}

/** Each row at its true time, with the weather of the hour that starts then. */
export function readHours<Field extends string>(
  reply: Reply,
  variables: Record<Field, Variable>,
  fields: readonly Field[],
): Columns<Field> {
  const stamped = readColumns(reply, 'hourly', variables, fields);
  return correctHours(stamped, fields, reply.utc_offset_seconds * SECOND);
}

/** What falls in the 15 minutes from each time. Ask for the hourly sums too. */
export function readQuarters(reply: Reply): Columns<'precipMm'> {
  return correctQuarters(
    readColumns(reply, 'minutely_15', HOUR_VARIABLES, QUARTER_FIELDS),
    readHours(reply, HOUR_VARIABLES, QUARTER_FIELDS),
  );
}

export function readCurrent<Field extends string>(
  reply: Reply,
  variables: Record<Field, Variable>,
  fields: readonly Field[],
): ({ time: number } & Values<Field>) | null {
  const { current } = reply;
  if (!current) return null;
  const values = byField(fields, (field) =>
    cellReader(reply, 'current', variables[field])(current[variables[field][0]]),
  );
  return { time: instantOf(current.time, reply), ...values };
}
