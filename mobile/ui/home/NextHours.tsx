
import { type Place, sharedCoordinates } from '@/core/places';
import { rainSentence } from '@/core/radar/sentence';
import type { Snapshot } from '@/core/weather/snapshot';
import { useIsFocused } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { useNow } from '@/state/clock';
import { usePointSeries } from '@/state/radar/queries';

import { HourStrip } from '../forecast/HourStrip';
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
  const point = usePointSeries(sharedCoordinates(place), useIsFocused());
  const sentence = rainSentence({ point, snapshot, zone: snapshot.zone }, now);
  return (
    <>
      {sentence && <RainCard sentence={sentence} />}
      <HourStrip place={place} snapshot={snapshot} />
    </>
  );
});
