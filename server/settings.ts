import envPaths from 'env-paths';
import { z } from 'zod';

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http(s) address' })
  .transform((address) => address.replace(/\/+$/, ''));

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const list = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  PROXY_HOPS: wholeNumber(0, 10).default(0),
  PUBLIC_URL: webAddress.optional(),
  DATA_DIR: z.string().default(envPaths('weather-forecast-alerts', { suffix: '' }).data),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' })
    .optional(),

  OPEN_METEO_URL: webAddress.optional(),
  OPEN_METEO_API_KEY: z.string().optional(),

  RADAR_FEEDS: list.default([]),
  RADAR_REPLAY: z.string().optional(),
  RADAR_MODEL_CALLS_PER_DAY: wholeNumber(0, 1e9).default(4000),
  RADAR_MODEL_CALLS_PER_MINUTE: wholeNumber(0, 1e9).default(400),
  RADAR_MODEL_POINTS: wholeNumber(16, 1000).default(100),

  ALERT_CALLS_PER_DAY: wholeNumber(0, 1e9).default(5000),
  ALERT_CALLS_PER_MINUTE: wholeNumber(1, 1e9).default(180),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_TOPIC: z.string().optional(),
  APNS_URL: webAddress.default('https://api.push.apple.com'),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
  FCM_URL: webAddress.default('https://fcm.googleapis.com'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A mistake in the operator's set-up. The command prints its message alone and stops. */
export class SetupError extends Error {}

/** A blank value counts as unset, as it does in most deployment tools. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new SetupError(`${issue?.path.join('.')} ${issue?.message}.`);
}
