import { z } from 'zod';

import { isKnownZone } from '../time';

/** What the air is doing. The current reading and every hour have these. */
export const STATE_FIELDS = [
  'tempC',
  'feelsC',
  'humidityPct',
  'windKmh',
  'windDirDeg',
  'gustKmh',
  'uv',
  'visibilityM',
  'dewPointC',
  'pressureHpa',
  'code',
  'isDay',
] as const;

export const HOUR_FIELDS = [...STATE_FIELDS, 'precipMm', 'precipProbPct', 'snowCm'] as const;

/**
 * These tell of the whole hour that starts at a row's time, and the others of that instant. So does
 * the code of a dry hour.
 */
export const PERIOD_FIELDS = [
  'code',
  'gustKmh',
  'uv',
  'precipMm',
  'precipProbPct',
  'snowCm',
] as const;

export const QUARTER_FIELDS = ['precipMm'] as const;
export const DAY_FIELDS = [
  'minC',
  'maxC',
  'precipSumMm',
  'precipProbMaxPct',
  'windMaxKmh',
  'uvMax',
  'code',
  'sunrise',
  'sunset',
] as const;

export type StateField = (typeof STATE_FIELDS)[number];
export type HourField = (typeof HOUR_FIELDS)[number];
export type DayField = (typeof DAY_FIELDS)[number];

/** Any value can be missing. */
export type Value = number | null;
export type Values<Field extends string> = Record<Field, Value>;
export type Columns<Field extends string> = { time: number[] } & Record<Field, Value[]>;

export function byField<Field extends string, Item>(
  fields: readonly Field[],
  make: (field: Field) => Item,
): Record<Field, Item> {
  const record = {} as Record<Field, Item>;
  for (const field of fields) record[field] = make(field);
  return record;
}

export const valueSchema = z.number().nullable();
export const timesSchema = z.array(z.number());
export const columnSchema = z.array(valueSchema);

/** One forecast for one place, in metric: from yesterday to ten days ahead. */
export const snapshotSchema = z.object({
  fetchedAt: z.number(),
  zone: z.string().refine(isKnownZone),
  current: z.object({ time: z.number(), ...byField(STATE_FIELDS, () => valueSchema) }).nullable(),
  hourly: z.object({ time: timesSchema, ...byField(HOUR_FIELDS, () => columnSchema) }),
  /** What falls in the 15 minutes from each time, for the next few hours. */
  quarters: z.object({ time: timesSchema, ...byField(QUARTER_FIELDS, () => columnSchema) }),
  daily: z.object({ date: z.array(z.iso.date()), ...byField(DAY_FIELDS, () => columnSchema) }),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
