import { useMemo } from 'react';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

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

export function unitsOf({ tempUnit, windUnit, pressureUnit, distanceUnit }: Settings): Units {
  return { tempUnit, windUnit, pressureUnit, distanceUnit };
}

export function useUnits(): Units {
  return useSettings(useShallow(unitsOf));
}

export function useMeasures(): Measures {
  const units = useUnits();
  return useMemo(() => measuresFor(units), [units]);
}
