import { useMemo } from 'react';

import { sharesWeather } from '@/core/geo';
import type { Outlook } from '@/core/outlook';
import { hourSteps, stepsOf } from '@/core/outlook/steps';
import type { Place } from '@/core/places';
import type { FrameRange, Motion } from '@/core/radar/api';
import { type FrameList, isScanExpired } from '@/core/radar/frames/list';
import { type Playlist, playlistOf } from '@/core/radar/playback/playlist';
import { type Clock, isKnownZone } from '@/core/time';

import { useNow } from '../app/clock';
import { useClock } from '../settings';
import { usePlaceWeather } from '../weather/place-weather';

import { useDayList, useFrameList, useSpotSeries } from './queries';
import type { Tap } from './tapped-spot';

export interface RadarView extends Playlist {
  range: FrameRange;
  /** The range's list. */
  list: FrameList | undefined;
  /** The next two hours in words, in either range. */
  outlook: Outlook | null;
  motion: Motion | null;
  /** Null until the zone is known: this phone may not know the one that a place was saved with. */
  clock: Clock | null;
  /** The map's frames are still to come. */
  loading: boolean;
  /** The words are still to come. */
  pending: boolean;
  failed: boolean;
}

/** All that the radar screen knows of a place, or of a spot that was tapped on its map. */
export function useRadarView(
  place: Place,
  tap: Tap,
  range: FrameRange,
  active: boolean,
): RadarView {
  const now = useNow();
  const isDay = range === '24h';
  const near = useFrameList(place, active);
  const day = useDayList(place, active && isDay);
  const nearAtSpot = useSpotSeries(tap.position, near.list, active);
  const dayAtSpot = useSpotSeries(isDay ? tap.position : null, day.list, active);
  const [{ list, loading, failed }, atSpot] = isDay ? [day, dayAtSpot] : [near, nearAtSpot];

  const modelMap = near.list?.series?.basis === 'model' ? near.list.series : null;
  const weather = usePlaceWeather(place, { active, onMap: true, modelMap });
  const { steps, pending, outlookAt } = weather;
  const snapshot = sharesWeather(weather.forecast.spot, place) ? weather.forecast.data : null;

  const isElsewhere = tap.position !== null;
  const spotClock = useClock(tap.zone);
  const clock = isKnownZone(tap.zone) ? spotClock : weather.clock;
  const series = isElsewhere ? atSpot.series : list?.series;

  const playlist = useMemo(() => {
    const drawn = stepsOf(series?.samples ?? [], snapshot);
    // Quarter hours wait for the radar, which may be about to overrule them.
    const own = isDay ? snapshot && hourSteps(snapshot, now) : !pending && steps;
    return playlistOf({ range, list, drawn, own: own || [], isElsewhere }, now);
  }, [range, isDay, list, series, snapshot, steps, pending, isElsewhere, now]);

  const spotOutlook = useMemo(
    () => (isElsewhere ? outlookAt(nearAtSpot.series, clock) : null),
    [isElsewhere, outlookAt, nearAtSpot.series, clock],
  );

  return {
    ...playlist,
    range,
    list,
    outlook: isElsewhere ? spotOutlook : weather.outlook,
    motion: series && !isScanExpired(series.scanTime, now) ? (series.motion ?? null) : null,
    clock,
    loading,
    pending: isElsewhere ? nearAtSpot.loading || atSpot.loading : pending,
    failed: failed || atSpot.failed,
  };
}
