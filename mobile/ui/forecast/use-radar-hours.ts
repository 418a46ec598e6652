import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import type { Place } from '@/core/places';
import { hourByRadar } from '@/core/radar/present';
import { reviseHours } from '@/core/weather/days';
import { hoursFrom } from '@/core/weather/forecast';
import type { Snapshot } from '@/core/weather/snapshot';
import { useNow } from '@/state/clock';
import { useFreshRadar } from '@/state/radar/queries';

/** The hour under way, and the two that the nowcast reaches into. */
const HOURS_IN_REACH = 3;

/** The snapshot with fresh radar's view of the next hours. Every list of hours or days reads it. */
export function useRadarHours(place: Place, snapshot: Snapshot): Snapshot {
  const now = useNow();
  const radar = useFreshRadar(place, useIsFocused());
  return useMemo(() => {
    if (!radar) return snapshot;
    const hours = hoursFrom(snapshot, now, HOURS_IN_REACH);
    return reviseHours(
      snapshot,
      hours.map((hour) => hourByRadar(hour, radar, now)),
    );
  }, [snapshot, radar, now]);
}
