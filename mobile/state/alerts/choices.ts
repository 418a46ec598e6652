import { z } from 'zod';

import {
  type AlertPrefs,
  areQuietHoursEmpty,
  CATEGORIES,
  clockTimeSchema,
  watchedPlaceSchema,
} from '@/core/alerts/api';
import { deviceZone } from '@/core/time';
import type { Units } from '@/core/units';
import { byField } from '@/core/weather/snapshot';

import { createPersistedStore } from '../storage/persisted-store';

const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };
const NEVER_QUIET = { quietStart: null, quietEnd: null };

const categoriesSchema = z.object(byField(CATEGORIES, () => z.boolean().catch(true)));

export const useAlertChoices = createPersistedStore(
  'alerts',
  z
    .object({
      enabled: z.boolean().catch(false),
      categories: categoriesSchema.catch(categoriesSchema.parse({})),
      quietStart: clockTimeSchema.nullable().catch(null),
      quietEnd: clockTimeSchema.nullable().catch(null),
      /** The quiet hours as they were when last switched off. */
      lastQuiet: z
        .object({ quietStart: clockTimeSchema, quietEnd: clockTimeSchema })
        .optional()
        .catch(undefined),
      /** Only until `install-id.ts` has moved it to the secrets. */
      installId: z.uuid().optional().catch(undefined),
      /** The current location as the backend knows it. */
      sentLocation: watchedPlaceSchema.nullable().catch(null),
    })
    // Such hours could once be stored, and were never quiet.
    .overwrite((choices) =>
      areQuietHoursEmpty(choices) ? { ...choices, ...NEVER_QUIET } : choices,
    ),
);

export function switchQuietHours(on: boolean): void {
  useAlertChoices.setState(({ quietStart, quietEnd, lastQuiet = NIGHT }) => {
    const hours = quietStart && quietEnd ? { quietStart, quietEnd } : lastQuiet;
    if (!on) return { ...NEVER_QUIET, lastQuiet: hours };
    return areQuietHoursEmpty(hours) ? NIGHT : hours;
  });
}

/** False when that is refused, because the hours would end as they start. */
export function moveQuietHours(edge: 'quietStart' | 'quietEnd', time: string): boolean {
  if (areQuietHoursEmpty({ ...useAlertChoices.getState(), [edge]: time })) return false;
  useAlertChoices.setState({ [edge]: time });
  return true;
}

export function prefsOf(
  { enabled, categories, quietStart, quietEnd }: Omit<AlertPrefs, 'zone' | 'units'>,
  units: Units,
): AlertPrefs {
  return { enabled, categories, quietStart, quietEnd, units, zone: deviceZone() };
}
