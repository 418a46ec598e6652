/** The steps that bring cached weather from one storage format to the next. */

import { z } from 'zod';

import { agreeCodes } from '@/core/open-meteo/codes';
import { trimToDays } from '@/core/open-meteo/snapshot';
import { correctHours, correctQuarters, movedToStart } from '@/core/open-meteo/stamps';
import { HOUR, offsetAt } from '@/core/time';
import { airQualitySchema } from '@/core/weather/air';
import { summarizeDays } from '@/core/weather/days';
import { HOUR_FIELDS, snapshotSchema } from '@/core/weather/snapshot';

// Formats 1 and 2 had today's shapes. When one changes, its old schema has to be written out here.
const storedForecast = z.looseObject({ data: snapshotSchema });
const storedAir = z.looseObject({
  origin: z.looseObject({ lon: z.number() }),
  data: airQualitySchema,
});

/** Format 1 kept the provider's own stamps. Format 2 corrected them, for all but UV. */
export function forecastToFormat2(stored: unknown): unknown {
  const { data, ...entry } = storedForecast.parse(stored);
  const corrected = correctHours(data.hourly, HOUR_FIELDS, offsetAt(data.fetchedAt, data.zone));
  const hourly = { ...corrected, uv: data.hourly.uv };
  const quarters = correctQuarters(data.quarters, hourly);
  return { ...entry, data: trimToDays({ ...data, hourly, quarters }) };
}

/** It has no zone. Rows are truly of a full UTC hour: the next in the east, the last in the west. */
export function airToFormat2(stored: unknown): unknown {
  const { data, ...entry } = storedAir.parse(stored);
  const toWhole = entry.origin.lon > 0 ? Math.ceil : Math.floor;
  const time = data.hourly.time.map((stamp) => toWhole(stamp / HOUR) * HOUR);
  return { ...entry, data: { ...data, hourly: { ...data.hourly, time } } };
}

/** Format 2 had UV an hour late, fog and cloud an hour early, and codes at odds with amounts. */
export function forecastToFormat3(stored: unknown): unknown {
  const { data, ...entry } = storedForecast.parse(stored);
  const hourly = { ...data.hourly, uv: movedToStart(data.hourly.time, data.hourly.uv) };
  return { ...entry, data: summarizeDays(agreeCodes({ ...data, hourly })) };
}
