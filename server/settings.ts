import envPaths from 'env-paths';
import { z } from 'zod';

import {
  list,
  localPath,
  unquote,
  webAddress,
  webAddressWithoutLogin,
  wholeNumber,
} from './setting-types';

/** The provider's docs show whole endpoints, and those get pasted. */
const openMeteoAddress = webAddress.transform((address) =>
  address.replace(/\/v1(\/(forecast|air-quality|search))?$/, ''),
);

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  PROXY_HOPS: wholeNumber(0, 10).default(0),
  PUBLIC_URL: webAddressWithoutLogin.optional(),
  DATA_DIR: localPath.default(envPaths('weather-forecast-alerts', { suffix: '' }).data),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' })
    .optional(),

  OPEN_METEO_URL: openMeteoAddress.optional(),
  GEOCODING_URL: openMeteoAddress.optional(),
  OPEN_METEO_API_KEY: z.string().optional(),
  PROXY_CALLS_PER_DAY: wholeNumber(0, 1e9).default(20_000),

  RADAR_FEEDS: list.default([]),
  RADAR_REPLAY: localPath.optional(),
  RADAR_MODEL_CALLS_PER_DAY: wholeNumber(0, 1e9).default(4000),
  RADAR_MODEL_CALLS_PER_MINUTE: wholeNumber(0, 1e9).default(400),
  RADAR_MODEL_POINTS: wholeNumber(16, 1000).default(100),

  ALERT_CALLS_PER_DAY: wholeNumber(0, 1e9).default(5000),
  ALERT_CALLS_PER_MINUTE: wholeNumber(1, 1e9).default(180),
  APNS_KEY_FILE: localPath.optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_TOPIC: z.string().optional(),
  APNS_URL: webAddressWithoutLogin.default('https://api.push.apple.com'),
  FCM_SERVICE_ACCOUNT_FILE: localPath.optional(),
  FCM_URL: webAddressWithoutLogin.default('https://fcm.googleapis.com'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A mistake in the operator's set-up. The command prints its message alone and stops. */
export class SetupError extends Error {}

/** A model map is a square of points, and each costs a call. A limit of 0 turns the model off. */
function checkModelMapFits(settings: Settings): void {
  const limits = ['RADAR_MODEL_CALLS_PER_MINUTE', 'RADAR_MODEL_CALLS_PER_DAY'] as const;
  const calls = Math.floor(Math.sqrt(settings.RADAR_MODEL_POINTS)) ** 2;
  const tooLow = limits.find((limit) => settings[limit] < calls);
  if (!tooLow || limits.some((limit) => settings[limit] === 0)) return;
  throw new SetupError(
    `RADAR_MODEL_POINTS makes one map cost ${calls} calls, but ${tooLow} is ${settings[tooLow]}.`,
  );
}

/** A blank value counts as unset, as it does in most deployment tools. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env)
    .map(([name, value]) => [name, unquote(value ?? '')])
    .filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    // The value is never repeated, since it could hold a password.
    const [issue] = result.error.issues;
    throw new SetupError(`${issue?.path.join('.')} ${issue?.message}.`);
  }
  checkModelMapFits(result.data);
  return result.data;
}
