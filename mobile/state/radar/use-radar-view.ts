import { useMemo } from 'react';

import { type Coordinates, sharesWeather } from '@/core/geo';
import type { Place } from '@/core/places';
import { isScanExpired, type FrameList, type MapFrame, scanTimeOf } from '@/core/radar/frame-list';
import { placeScene, type Scene, spotScene } from '@/core/radar/scene';
import { type Clock, isKnownZone } from '@/core/time';

import { useNow } from '../clock';
import { useClock, useMeasures } from '../settings';
import { useForecast } from '../weather';

import { useIsRadarPending, useFrameList, useSpotSeries } from './queries';

const NO_FRAMES: MapFrame[] = [];

export interface RadarView {
  frameList: FrameList | undefined;
  frames: MapFrame[];
  scene: Scene;
  /** Null until the place's zone is known: this phone may not know the one it was saved with. */
  clock: Clock | null;
  /** The map's frames are still to come. */
  loading: boolean;
  /** The answer is still to come. */
  pending: boolean;
  failed: boolean;
}

/** A list's frames, without a forecast that was made too long ago. */
function useFrames(frameList: FrameList | undefined, now: number): MapFrame[] {
  const all = frameList?.frames ?? NO_FRAMES;
  const expired = isScanExpired(scanTimeOf(all), now);
  return useMemo(() => (expired ? all.filter(({ forecast }) => !forecast) : all), [all, expired]);
}

/** All that the radar screen knows of a place, or of a spot that was tapped on its map. */
export function useRadarView(place: Place, spot: Coordinates | null, active: boolean): RadarView {
  const now = useNow();
  const { rainRate } = useMeasures();
  const forecast = useForecast(place, { cachedOnly: !active });
  const { frameList, loading, failed } = useFrameList(place, active);
  const tapped = useSpotSeries(spot, frameList, active);
  const isRadarPending = useIsRadarPending(place, active);

  // After a move, the forecast is the old town's until the new one is in.
  const snapshot = sharesWeather(forecast.spot, place) ? forecast.data : null;
  const zone = snapshot?.zone ?? place.timezone;
  const zoneClock = useClock(zone);
  const clock = useMemo(() => (isKnownZone(zoneClock.zone) ? zoneClock : null), [zoneClock]);

  const scene = useMemo(() => {
    const context = clock && { snapshot, clock, rainRate };
    return spot
      ? spotScene(tapped.series, context, now)
      : placeScene(frameList, isRadarPending ? null : context, now);
  }, [spot, tapped.series, frameList, isRadarPending, snapshot, clock, rainRate, now]);

  return {
    frameList,
    frames: useFrames(frameList, now),
    scene,
    clock,
    loading,
    pending: spot ? tapped.loading : isRadarPending || forecast.loading,
    failed: failed || tapped.failed,
  };
}
