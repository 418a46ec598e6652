/** Storage format 1 kept the provider's own stamps and days, which are now corrected on arrival. */

import { correctSnapshot } from '@/core/open-meteo/snapshot';
import { HOUR, offsetAt } from '@/core/time';
import type { AirQuality } from '@/core/weather/air';
import type { Snapshot } from '@/core/weather/snapshot';

import type { CacheEntry } from './weather-cache';

export function upgradeSnapshot({ data }: CacheEntry<Snapshot>): Snapshot {
  return correctSnapshot(data, offsetAt(data.fetchedAt, data.zone));
}

/** It has no zone. Rows are truly of a full UTC hour: the next in the east, the last in the west. */
export function upgradeAirQuality({ data, origin }: CacheEntry<AirQuality>): AirQuality {
  const toWhole = origin.lon > 0 ? Math.ceil : Math.floor;
  const time = data.hourly.time.map((stamp) => toWhole(stamp / HOUR) * HOUR);
  return { ...data, hourly: { ...data.hourly, time } };
}
