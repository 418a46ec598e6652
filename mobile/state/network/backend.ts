import { z } from 'zod';

import { type BackendConfig, backendConfigSchema } from '@/core/backend';
import { type JsonRequest, RequestError, requestJson } from '@/core/http';
import { createOpenMeteo } from '@/core/open-meteo/client';
import type { Access } from '@/core/open-meteo/endpoints';
import { HOUR } from '@/core/time';

import { createPersistedStore } from '../storage/persisted-store';
import { clearWeatherCache } from '../weather/cache';

import { BACKEND_URL, IS_SERVED_BY_BACKEND } from './backend-address';
import { queryClient } from './query-client';

const useLastKnown = createPersistedStore(
  'backend',
  z.object({ config: backendConfigSchema.nullable().catch(null) }),
);

export async function requestBackend<Reply>(
  path: string,
  schema: z.ZodType<Reply>,
  request?: JsonRequest,
): Promise<Reply> {
  if (BACKEND_URL === null) throw new RequestError('unreachable', 'This build has no backend');
  return requestJson(BACKEND_URL + path, schema, request);
}

async function fetchConfig(): Promise<BackendConfig> {
  const config = await requestBackend('/config', backendConfigSchema);
  await useLastKnown.restored;
  const before = useLastKnown.getState().config;
  useLastKnown.setState({ config });
  // The demo and the live backend can share an address, but must not share their weather.
  if (before && before.demo !== config.demo) await clearWeatherCache();
  return config;
}

/** Null when the backend doesn't answer. */
export function refreshConfig(): Promise<BackendConfig | null> {
  return queryClient
    .fetchQuery({
      queryKey: ['backend-config'],
      queryFn: fetchConfig,
      staleTime: HOUR,
      networkMode: 'always',
    })
    .catch(() => null);
}

async function openMeteoAccess(): Promise<Access> {
  await useLastKnown.restored;
  const known = useLastKnown.getState().config;
  const latest = refreshConfig();
  const config = IS_SERVED_BY_BACKEND ? ((await latest) ?? known) : (known ?? (await latest));
  if (!config && IS_SERVED_BY_BACKEND) {
    throw new RequestError('unreachable', 'The server could not be reached');
  }
  const address = config?.openMeteoUrl;
  return {
    baseUrl: address?.startsWith('/') ? BACKEND_URL + address : address,
    geocodingUrl: config?.geocodingUrl,
  };
}

export const openMeteo = createOpenMeteo({ access: openMeteoAccess });

export function useIsDemo(): boolean {
  return useLastKnown(({ config }) => config?.demo ?? false);
}
