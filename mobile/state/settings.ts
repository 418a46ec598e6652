import { useMemo } from 'react';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

import type { Clock } from '@/core/time';
import { type Measures, measuresFor, type Units, unitsSchema } from '@/core/units';

import { createPersistedStore } from './persisted-store';

const settingsSchema = unitsSchema.extend({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  useCurrentLocation: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettings = createPersistedStore('settings', settingsSchema);

export function changeSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}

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
