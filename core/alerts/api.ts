/** What the app and the backend say to each other about alerts. */

import { z } from 'zod';

import { isKnownZone } from '../time';
import { unitsSchema } from '../units';
import { byField } from '../weather/snapshot';

export const CATEGORIES = ['heavyRain', 'thunderstorm', 'heat', 'cold', 'snow', 'poorAir'] as const;

export type Category = (typeof CATEGORIES)[number];

export const MOST_PLACES = 10_000;

/** Android files notifications under a channel, which the app creates and the backend names. */
export const ANDROID_CHANNEL = 'weather-alerts';

const LONGEST_NAME = 100;

const id = z.string().regex(/^[\w-]{1,64}$/);

/** Control characters and broken surrogates can be neither stored nor shown. */
const name = z.string().transform((text) =>
  text
    .slice(0, LONGEST_NAME)
    .replace(/[\p{Cc}\p{Cs}]/gu, ' ')
    .trim(),
);

export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm');

export const deviceTokenSchema = z.object({
  channel: z.enum(['apns', 'fcm']),
  value: z.string().regex(/^[\w:-]{1,4096}$/),
});

export const watchedPlaceSchema = z.object({
  id,
  name,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  isCurrent: z.boolean(),
});

export const EMPTY_QUIET_HOURS = "Quiet hours can't start and end at the same time.";

/** Such hours could mean never or always, and either would be someone's surprise. */
export function areQuietHoursEmpty(
  hours: Record<'quietStart' | 'quietEnd', string | null>,
): boolean {
  return hours.quietStart !== null && hours.quietStart === hours.quietEnd;
}

export const alertPrefsSchema = z
  .object({
    enabled: z.boolean(),
    categories: z.object(byField(CATEGORIES, () => z.boolean())),
    quietStart: clockTimeSchema.nullable(),
    quietEnd: clockTimeSchema.nullable(),
    /** The phone's, which is where its owner sleeps. */
    zone: z.string().max(64).refine(isKnownZone, 'must be a time zone'),
    units: unitsSchema,
  })
  .refine((prefs) => !prefs.enabled || !areQuietHoursEmpty(prefs), EMPTY_QUIET_HOURS);

export const registrationSchema = z.object({ token: deviceTokenSchema.nullable() });
export const placesSchema = z.object({ places: z.array(watchedPlaceSchema).max(MOST_PLACES) });

/** Asks for the pending alerts, and confirms those that have been shown. */
export const collectSchema = z.object({ shown: z.array(id).max(1000) });

/** What a notification is about. Release 0.1.0 sent only the place's id. */
export const subjectSchema = z.object({
  placeId: id,
  placeName: z.string().optional(),
  category: z.enum(CATEGORIES).optional(),
});

export const noticeSchema = subjectSchema.extend({ id, title: z.string(), body: z.string() });

export const collectionSchema = z.object({
  alerts: z.array(noticeSchema),
  /** The places that get no forecast, as when the provider's quota is full. */
  unwatched: z.array(id),
  /** Whether alerts reach this phone through its system's own channel. */
  pushed: z.boolean(),
  /** Since when the backend has had no forecast to check, once that is over an hour. */
  uncheckedSince: z.number().nullable().default(null),
});

export type DeviceToken = z.infer<typeof deviceTokenSchema>;
export type WatchedPlace = z.infer<typeof watchedPlaceSchema>;
export type AlertPrefs = z.infer<typeof alertPrefsSchema>;
export type AlertSubject = z.infer<typeof subjectSchema>;
export type AlertNotice = z.infer<typeof noticeSchema>;
export type Collection = z.infer<typeof collectionSchema>;

export interface PushGateway {
  register: (installId: string, token: DeviceToken | null) => Promise<void>;
  updatePlaces: (installId: string, places: WatchedPlace[]) => Promise<void>;
  setPrefs: (installId: string, prefs: AlertPrefs) => Promise<void>;
}
