/** Works out, from the newest forecast, which alerts should be waiting for an install. */

import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { type Category, type WatchedPlace } from '@/core/alerts/api';
import { findThreats, latestEnd, type Threat, threatToAnnounce } from '@/core/alerts/rules';

import { EventsByArea } from './areas';
import type { AlertEvent, Install } from './database/schema';
import type { CellForecast } from './forecasts';
import { distinctPlaces } from './watchlist';

/** Undefined where there is none to be had just now. */
export type ForecastOf = (place: WatchedPlace, category: Category) => CellForecast | undefined;

export interface Review {
  /** New alerts, waiting ones as the forecast now has them, and delivered ones that last longer. */
  changed: AlertEvent[];
  /** The ids of the waiting alerts that are no longer true or wanted. */
  withdrawn: string[];
}

/** Two backends that see the same weather after the same alerts write one row. */
function eventId(
  key: string,
  category: Category,
  place: WatchedPlace,
  threat: Threat,
  past: AlertEvent[],
): string {
  const cause = [
    key,
    category,
    place.lat,
    place.lon,
    threat.start,
    ...past.map(({ id }) => id).sort(),
  ];
  return createHash('sha256').update(cause.join()).digest('hex').slice(0, 32);
}

/** `events` are the install's, of that category. */
export function review(
  install: Install,
  category: Category,
  events: AlertEvent[],
  forecastOf: ForecastOf,
  now: number,
): Review {
  // An alert that lapsed without reaching the phone has told nobody anything.
  const isWaiting = ({ deliveredAt, end }: AlertEvent): boolean =>
    deliveredAt === null && end > now;
  const byArea = new EventsByArea(events);
  const changed = new Map<string, AlertEvent>();
  const upheld = new Set<string>();

  for (const place of install.prefs?.categories[category] ? distinctPlaces(install) : []) {
    const forecast = forecastOf(place, category);
    if (!forecast) {
      // Nothing speaks against its own alert.
      for (const { id, placeId } of byArea.about(place)) if (placeId === place.id) upheld.add(id);
      continue;
    }
    const threats = findThreats(category, forecast.hours, now);
    if (threats.length === 0) continue;

    const nearby = byArea.about(place);
    const past = nearby.filter(({ deliveredAt }) => deliveredAt !== null);
    for (const event of past) {
      const end = latestEnd(event, threats, now);
      if (end > (changed.get(event.id) ?? event).end) changed.set(event.id, { ...event, end });
    }

    const threat = threatToAnnounce(threats, past, now);
    if (!threat || nearby.some((event) => isWaiting(event) && upheld.has(event.id))) continue;
    // One that is waiting keeps its id: the phone may have shown it, and not said so yet.
    const waiting = nearby.find(isWaiting);
    const event: AlertEvent = {
      id: eventId(install.key, category, place, threat, past),
      installKey: install.key,
      category,
      spot: { lat: place.lat, lon: place.lon },
      sealedSpot: null,
      zone: forecast.zone,
      sentAt: now,
      deliveredAt: null,
      attempts: 0,
      nextTryAt: 0,
      ...waiting,
      ...threat,
      placeId: place.id,
    };
    upheld.add(event.id);
    if (isDeepStrictEqual(event, waiting)) continue;
    byArea.add(event);
    changed.set(event.id, event);
  }

  const withdrawn = events.filter((event) => isWaiting(event) && !upheld.has(event.id));
  return { changed: [...changed.values()], withdrawn: withdrawn.map(({ id }) => id) };
}
