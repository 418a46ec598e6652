/** How the backend and its apps reach Open-Meteo. */

import type { BackendConfig } from '@/core/backend';
import { type Access, type Endpoint, ENDPOINTS, endpointUrl } from '@/core/open-meteo/endpoints';

import { hasLogin } from './logins';
import type { Settings } from './settings';

/** Where the stand-in or the proxy answers in Open-Meteo's place. */
export const OPEN_METEO_PATH = '/open-meteo';

export interface AppAccess {
  config: BackendConfig;
  isProxied: boolean;
  /** The addresses beyond the backend that apps call. */
  direct: string[];
}

export function backendAccess(settings: Settings): Access {
  const { OPEN_METEO_URL, GEOCODING_URL, OPEN_METEO_API_KEY } = settings;
  return { baseUrl: OPEN_METEO_URL, geocodingUrl: GEOCODING_URL, apiKey: OPEN_METEO_API_KEY };
}

/** Anyone can read what apps are told, so with a key or a login they go through the proxy. */
export function appAccess(access: Access, demo: boolean): AppAccess {
  const { baseUrl = null, geocodingUrl, apiKey } = access;
  const hasSecret = Boolean(apiKey) || [baseUrl, geocodingUrl].some((url) => url && hasLogin(url));
  if (demo || hasSecret) {
    return { config: { demo, openMeteoUrl: OPEN_METEO_PATH }, isProxied: !demo, direct: [] };
  }
  return {
    config: { demo, openMeteoUrl: baseUrl, geocodingUrl },
    isProxied: false,
    direct: (Object.keys(ENDPOINTS) as Endpoint[]).map((name) => endpointUrl(name, {}, access)),
  };
}
