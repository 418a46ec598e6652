import { z } from 'zod';

import { classify, round, type Scale } from '../numbers';
import { HOUR } from '../time';

import { isOutdated, rowAt } from './forecast';
import { byField, columnSchema, timesSchema, type Values, valueSchema } from './snapshot';

export const AIR_FIELDS = ['usAqi', 'pm25', 'no2'] as const;

export type AirField = (typeof AIR_FIELDS)[number];

/** Modelled, so there is no station to name. Concentrations are in μg/m³. */
export const airQualitySchema = z.object({
  fetchedAt: z.number(),
  current: z.object({ time: z.number(), ...byField(AIR_FIELDS, () => valueSchema) }).nullable(),
  hourly: z.object({ time: timesSchema, ...byField(AIR_FIELDS, () => columnSchema) }),
});

export type AirQuality = z.infer<typeof airQualitySchema>;

export interface AqiBand {
  from: number;
  id: 'good' | 'moderate' | 'sensitive' | 'unhealthy' | 'veryUnhealthy' | 'hazardous';
  label: string;
}

export const AQI_BANDS: Scale<AqiBand> = [
  { from: 0, id: 'good', label: 'Good' },
  { from: 51, id: 'moderate', label: 'Moderate' },
  { from: 101, id: 'sensitive', label: 'Unhealthy for sensitive groups' },
  { from: 151, id: 'unhealthy', label: 'Unhealthy' },
  { from: 201, id: 'veryUnhealthy', label: 'Very unhealthy' },
  { from: 301, id: 'hazardous', label: 'Hazardous' },
];

export function aqiBand(usAqi: number): AqiBand {
  return classify(AQI_BANDS, round(usAqi));
}

export interface AirNow extends Values<AirField> {
  estimated: boolean;
}

export function airAt({ current, hourly, fetchedAt }: AirQuality, now: number): AirNow {
  // The provider stamps `current` with the start of its hour, so its age counts from the fetch.
  const reading = isOutdated(fetchedAt, now) ? null : current;
  const row = rowAt(hourly.time, now, HOUR);
  const values = byField(AIR_FIELDS, (field) => reading?.[field] ?? hourly[field][row] ?? null);
  const isForecast = (field: AirField): boolean => values[field] !== (reading?.[field] ?? null);
  return { ...values, estimated: AIR_FIELDS.some(isForecast) };
}
