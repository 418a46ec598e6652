import { useState } from 'react';

import type { Place } from '@/core/places';
import type { FrameRange } from '@/core/radar/api';

/** Leaving the place or the screen returns to two hours, so that no day map is fetched unasked. */
export function useRange(
  place: Place,
  focused: boolean,
): [FrameRange, (range: FrameRange) => void] {
  const [dayPlaceId, setDayPlaceId] = useState<string | null>(null);
  const isDay = focused && dayPlaceId === place.id;
  if (dayPlaceId !== null && !isDay) setDayPlaceId(null);
  return [isDay ? '24h' : '2h', (range) => setDayPlaceId(range === '24h' ? place.id : null)];
}
