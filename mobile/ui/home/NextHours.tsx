import { useIsFocused } from 'expo-router';
import { memo, type ReactNode, useMemo } from 'react';

import type { Place } from '@/core/places';
import { placeAnswer } from '@/core/radar/answer';
import { conditionsByRadar } from '@/core/radar/present';
import { conditionsAt } from '@/core/weather/forecast';
import type { Snapshot } from '@/core/weather/snapshot';
import { useNow } from '@/state/clock';
import { useFreshRadar, useIsRadarPending } from '@/state/radar/queries';
import { useClock, useMeasures } from '@/state/settings';

import { ComingHours } from '../forecast/ComingHours';
import { useRadarHours } from '../forecast/use-radar-hours';
import { RainCard } from '../radar/RainCard';

/** The rain sentence and the hours after it, from the same radar so that they agree. */
export const NextHours = memo(function NextHours({
  place,
  snapshot,
}: {
  place: Place;
  snapshot: Snapshot;
}): ReactNode {
  const now = useNow();
  const visible = useIsFocused();
  const clock = useClock(snapshot.zone);
  const { rainRate } = useMeasures();
  const radar = useFreshRadar(place, visible);
  const pending = useIsRadarPending(place, visible);
  const answer = useMemo(
    () => (pending ? null : placeAnswer(radar, { snapshot, clock, rainRate }, now)),
    [pending, radar, snapshot, clock, rainRate, now],
  );
  const revised = useRadarHours(place, snapshot);
  const conditions = useMemo(
    () => conditionsByRadar(conditionsAt(snapshot, now), radar, now),
    [snapshot, radar, now],
  );
  return (
    <>
      {(pending || answer) && <RainCard answer={answer} clock={clock} />}
      <ComingHours placeId={place.id} snapshot={revised} conditions={conditions} />
    </>
  );
});
