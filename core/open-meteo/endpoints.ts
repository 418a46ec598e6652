export const ENDPOINTS = {
  forecast: { host: 'api.open-meteo.com', path: '/v1/forecast' },
  airQuality: { host: 'air-quality-api.open-meteo.com', path: '/v1/air-quality' },
  search: { host: 'geocoding-api.open-meteo.com', path: '/v1/search' },
} as const;

export type Endpoint = keyof typeof ENDPOINTS;
export type Query = Record<string, string | number>;

export interface Access {
  /** One address that replaces all three hosts. */
  baseUrl?: string | null;
  /** Replaces the search host alone, since a self-hosted Open-Meteo has no search. */
  geocodingUrl?: string | null;
  /** Selects the paid hosts. */
  apiKey?: string;
}

export function endpointUrl(endpoint: Endpoint, query: Query, access: Access): string {
  const { baseUrl, geocodingUrl, apiKey } = access;
  const { host, path } = ENDPOINTS[endpoint];
  const named = endpoint === 'search' ? (geocodingUrl ?? baseUrl) : baseUrl;
  const base = named ?? `https://${apiKey ? 'customer-' : ''}${host}`;
  const pairs = Object.entries(apiKey ? { ...query, apikey: apiKey } : query);
  const search = new URLSearchParams(pairs.map(([name, value]) => [name, String(value)]));
  return `${base}${path}?${search.toString().replaceAll('%2C', ',')}`;
}
