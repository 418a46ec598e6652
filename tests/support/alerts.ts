import { randomUUID } from 'node:crypto';

import { type AlertPrefs, CATEGORIES } from '@/core/alerts/api';
import { METRIC } from '@/core/units';
import { byField } from '@/core/weather/snapshot';

export const PREFS: AlertPrefs = {
  enabled: true,
  categories: byField(CATEGORIES, () => true),
  quietStart: null,
  quietEnd: null,
  zone: 'Europe/Lisbon',
  units: METRIC,
};

/** Weather that triggers nothing. */
export const CALM = { precipMm: 0, snowCm: 0, code: 1, tempC: 15, feelsC: 15, usAqi: 20 };

export const watched = (name: string, lat: number, lon: number, isCurrent = false) => ({
  id: name.replace(/\W/g, ''),
  name,
  lat,
  lon,
  isCurrent,
});

/** Places that share no weather. */
export const spread = (count: number) =>
  Array.from({ length: count }, (_, n) => watched(`P${n}`, Math.floor(n / 100) / 4, (n % 100) / 4));

/** One install's side of the API. A backend behind a proxy takes `address` for the caller's. */
export function installAt(backend: { url: string }, id: string = randomUUID(), address = '::1') {
  async function call(method: string, name: string, body: object) {
    const response = await fetch(`${backend.url}/alerts/${name}`, {
      method,
      headers: {
        authorization: `Bearer ${id}`,
        'content-type': 'application/json',
        'x-forwarded-for': address,
      },
      body: JSON.stringify(body),
    });
    const reply = await response.json();
    if (!response.ok) throw new Error(`${response.status} ${reply.message}`);
    return reply;
  }
  return {
    id,
    put: (name: string, body: object) => call('PUT', name, body),
    collect: (shown: string[] = []) => call('POST', 'collect', { shown }),
    async register(places: object[], prefs = {}, token: object | null = null) {
      await call('PUT', 'registration', { token });
      await call('PUT', 'prefs', { ...PREFS, ...prefs });
      await call('PUT', 'places', { places });
    },
  };
}

/** A backend creates its database for the first call, which on a busy machine outlasts an app's patience. */
export const openAlerts = (backend: { url: string }) => installAt(backend).collect();
