import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

import { regionalUnits } from '@/core/regional-units';
import { type Clock, deviceZone } from '@/core/time';
import { type Measures, measuresFor, type Units, unitsSchema } from '@/core/units';

import { hasEntries } from '../storage/entries';
import { createPersistedStore } from '../storage/persisted-store';

const settingsSchema = unitsSchema.extend({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  useCurrentLocation: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettings = createPersistedStore('settings', settingsSchema);

export function changeSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}

/**
 * A new install starts with its region's units, which are then stored like any choice. One that is
 * in use may have no stored settings, and keeps the metric units that it has been showing.
 */
export const settingsReady: Promise<void> = Promise.all([
  hasEntries('settings', 'session', 'place:'),
  useSettings.restored,
]).then(([inUse]) => {
  if (inUse) return;
  const [locale] = getLocales();
  const chosen = Platform.OS === 'ios' ? locale : undefined;
  changeSettings(regionalUnits({ regionCode: locale.regionCode, zone: deviceZone(), chosen }));
});

export function unitsOf(settings: Settings): Units {
  const { tempUnit, windUnit, pressureUnit, distanceUnit, timeFormat } = settings;
  return { tempUnit, windUnit, pressureUnit, distanceUnit, timeFormat };
}

export function useUnits(): Units {
  return useSettings(useShallow(unitsOf));
}

export function useMeasures(): Measures {
  const units = useUnits();
  return useMemo(() => measuresFor(units), [units]);
}

/** Tells a zone's time in the format that the user chose. */
export function useClock(zone: string): Clock {
  const timeFormat = useSettings((settings) => settings.timeFormat);
  return useMemo(() => ({ zone, timeFormat }), [zone, timeFormat]);
}
