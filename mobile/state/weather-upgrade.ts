/** Storage format 1 kept the provider's own stamps and days, which are now corrected on arrival. */

import { z } from 'zod';

import { correctSnapshot } from '@/core/open-meteo/snapshot';
import { HOUR, offsetAt } from '@/core/time';
import { airQualitySchema } from '@/core/weather/air';
import { snapshotSchema } from '@/core/weather/snapshot';

// Format 1 had today's shapes. When one changes, its old schema has to be written out here.
const firstForecast = z.looseObject({ data: snapshotSchema });
const firstAir = z.looseObject({
  origin: z.looseObject({ lon: z.number() }),
  data: airQualitySchema,
});

export function upgradeSnapshot(stored: unknown): unknown {
  const { data, ...entry } = firstForecast.parse(stored);
  return { ...entry, data: correctSnapshot(data, offsetAt(data.fetchedAt, data.zone)) };
}

/** It has no zone. Rows are truly of a full UTC hour: the next in the east, the last in the west. */
export function upgradeAirQuality(stored: unknown): unknown {
  const { data, ...entry } = firstAir.parse(stored);
  const toWhole = entry.origin.lon > 0 ? Math.ceil : Math.floor;
  const time = data.hourly.time.map((stamp) => toWhole(stamp / HOUR) * HOUR);
  return { ...entry, data: { ...data, hourly: { ...data.hourly, time } } };
}
