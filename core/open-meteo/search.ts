import { z } from 'zod';

import type { Locality } from '../places';

export const MIN_SEARCH_LENGTH = 2;
export const MOST_MATCHES = 10;

/** A row of the geocoder's reply. */
export interface Match extends Locality {
  population: number;
}

/** The same text for every way of typing it, so that equal searches share one request. */
export function normalizeSearch(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Without case and accents, as the geocoder compares names. */
export function foldName(text: string): string {
  return normalizeSearch(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

// The geocoder leaves out empty and zero fields, coordinates included.
const resultSchema = z
  .object({
    name: z.string(),
    admin1: z.string().nullish(),
    admin2: z.string().nullish(),
    population: z.number().catch(0),
    country: z.string().nullish(),
    latitude: z.number().min(-90).max(90).default(0),
    longitude: z.number().min(-180).max(180).default(0),
    timezone: z.string().nullish(),
  })
  .transform((result): Match => ({
    name: result.name,
    admin1: result.admin1 ?? null,
    admin2: result.admin2 ?? undefined,
    population: result.population,
    country: result.country ?? '',
    lat: result.latitude,
    lon: result.longitude,
    timezone: result.timezone ?? 'UTC',
  }));

/** No match comes without `results`. An unreadable row costs only that row. */
export const searchSchema = z
  .object({ results: z.array(resultSchema.nullable().catch(null)).default([]) })
  .transform(({ results }) => results.filter((result) => result !== null));
