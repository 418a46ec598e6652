/** A place's weather, from its forecast and its radar. Every screen reads it here, so they agree. */

import { useCallback, useMemo } from 'react';

import { sharesWeather } from '@/core/geo';
import { type Outlook, outlookOf } from '@/core/outlook';
import { type MergedWeather, mergeWeather, seriesSpells } from '@/core/outlook/merge';
import { afterwards, againstMap } from '@/core/outlook/notes';
import type { Place } from '@/core/places';
import { isScanExpired } from '@/core/radar/frames/list';
import type { RainSeries } from '@/core/radar/rain/series';
import { type Clock, isKnownZone } from '@/core/time';
import type { Snapshot } from '@/core/weather/snapshot';

import { useNow } from '../app/clock';
import { useFreshRadar, useIsRadarPending } from '../radar/queries';
import { useClock, useMeasures } from '../settings';

import { useForecast, type Weather } from '.';

export interface PlaceWeatherOptions {
  /** While false, nothing is fetched. A model map never is. */
  active: boolean;
  /** For the place that the user is looking at. */
  urgent?: boolean;
  /**
   * After a move, the forecast is the old town's until the new one is in. A page under the
   * forecast's name keeps it, with that town's radar. The map, whose pin has moved, goes without.
   */
  onMap?: boolean;
  /** The rain that a model map draws at the place, so that the detail can say where it differs. */
  modelMap?: RainSeries | null;
}

export interface PlaceWeather extends Omit<MergedWeather, 'spells'> {
  forecast: Weather<Snapshot>;
  /** Null while the radar is being asked, and when too little is known. */
  outlook: Outlook | null;
  /** The outlook is still to come. */
  pending: boolean;
  /** Null until the place's zone is known: this phone may not know the one it was saved with. */
  clock: Clock | null;
  /** The outlook of a spot nearby, of which only the map's frames know how much falls. */
  outlookAt: (series: RainSeries | null | undefined, itsClock?: Clock | null) => Outlook | null;
}

const merges = new WeakMap<
  Snapshot,
  { radar: RainSeries | null; now: number; merged: MergedWeather }
>();

/** A place that is shown again keeps its merged snapshot, and so all that was found in that. */
function mergeOnce(
  forecast: Snapshot | null,
  radar: RainSeries | null,
  now: number,
): MergedWeather {
  const last = forecast && merges.get(forecast);
  if (last?.radar === radar && last.now === now) return last.merged;
  const merged = mergeWeather(forecast, radar, now);
  if (forecast) merges.set(forecast, { radar, now, merged });
  return merged;
}

export function usePlaceWeather(place: Place, options: PlaceWeatherOptions): PlaceWeather {
  const { active, urgent, modelMap } = options;
  const onMap = options.onMap ?? modelMap !== undefined;
  const now = useNow();
  const { rainRate } = useMeasures();
  const forecast = useForecast(place, { urgent, cachedOnly: !active });
  const own = onMap && !sharesWeather(forecast.spot, place) ? null : forecast.data;
  const spot = onMap ? place : { ...place, lat: forecast.spot.lat, lon: forecast.spot.lon };
  const radar = useFreshRadar(spot, active);
  const isRadarPending = useIsRadarPending(spot, active);
  const zoneClock = useClock(own?.zone ?? place.timezone);
  const clock = useMemo(() => (isKnownZone(zoneClock.zone) ? zoneClock : null), [zoneClock]);

  const { spells, ...merged } = useMemo(() => mergeOnce(own, radar, now), [own, radar, now]);
  const outlook = useMemo(() => {
    if (!spells || !clock || isRadarPending) return null;
    const notes = [
      modelMap && spells.basis === 'model' && againstMap(spells, modelMap),
      own && afterwards(spells, own),
    ];
    return outlookOf(spells, { clock, rainRate }, notes);
  }, [spells, clock, isRadarPending, modelMap, own, rainRate]);

  const outlookAt = useCallback<PlaceWeather['outlookAt']>(
    (series, itsClock = clock) => {
      if (!series || !itsClock || isScanExpired(series.scanTime, now)) return null;
      const there = seriesSpells(series, own, now).spells;
      return there && outlookOf(there, { clock: itsClock, rainRate });
    },
    [clock, own, rainRate, now],
  );

  const pending = !outlook && (isRadarPending || forecast.loading);
  return { ...merged, forecast, outlook, pending, clock, outlookAt };
}
