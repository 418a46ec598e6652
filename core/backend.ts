import { z } from 'zod';

/** The reply of `GET /config`: what the app must know of the backend that it talks to. */
export const backendConfigSchema = z.object({
  demo: z.boolean(),
  /** Replaces Open-Meteo's three hosts: an address, or a path on the backend. */
  openMeteoUrl: z.string().nullable(),
  /** Replaces the search host alone. */
  geocodingUrl: z.string().nullish(),
});

export type BackendConfig = z.infer<typeof backendConfigSchema>;
