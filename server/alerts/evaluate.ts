import { createHash } from 'node:crypto';

import { CATEGORIES, type WatchedPlace } from '@/core/alerts/api';
import { decide, findSpells, isQuiet } from '@/core/alerts/rules';
import { chunks } from '@/core/lists';
import { DAY, MINUTE } from '@/core/time';

import type { Context } from '../service';

import type { AlertEvent, Install, NewAlertEvent } from './database/schema';
import type { Feed, FetchForecasts, Forecasts } from './forecasts';
import type { AlertStore } from './store';
import { cellOf, chooseCells, distinctPlaces } from './watchlist';

export const RUN_EVERY_MINUTES = 30;

const RUNS_PER_DAY = DAY / (RUN_EVERY_MINUTES * MINUTE);
const CALLS_PER_CELL = 2;

/** The share of the quota for runs between the regular ones, which no install can overdraw. */
const CATCH_UP_SHARE = 0.1;

const INSTALLS_AT_ONCE = 500;

/** A regular run takes every install. A catch-up takes those that changed, or were missed. */
export type Run = 'regular' | 'catchUp';

const topicOf = (installKey: string, placeId: string, category: string): string =>
  `${installKey} ${placeId} ${category}`;

/** Follows from the alert before it, so that two backends which see the same weather write one row. */
function eventId(topic: string, last: AlertEvent | undefined): string {
  return createHash('sha256').update(`${topic} ${last?.id}`).digest('hex').slice(0, 32);
}

function eventsFor(
  { key, prefs }: Install,
  place: WatchedPlace,
  forecasts: Record<Feed, Forecasts>,
  history: Map<string, AlertEvent>,
  now: number,
): NewAlertEvent[] {
  return CATEGORIES.flatMap((category) => {
    const forecast = forecasts[category === 'poorAir' ? 'airQuality' : 'forecast'].get(
      cellOf(place),
    );
    if (!prefs?.categories[category] || typeof forecast !== 'object') return [];
    const topic = topicOf(key, place.id, category);
    const last = history.get(topic);
    // An alert that lapsed without reaching the phone has told nobody anything.
    const heard = last && (last.deliveredAt !== null || last.end > now) ? last : undefined;
    const { announce, prolonged } = decide(findSpells(category, forecast.hours, now), heard, now);

    if (announce && !isQuiet(prefs, now)) {
      const subject = { installKey: key, placeId: place.id, category, zone: forecast.zone };
      return { id: eventId(topic, last), ...subject, ...announce, sentAt: now };
    }
    return last && prolonged ? { ...last, end: prolonged.end } : [];
  });
}

/** Records the alerts that are due. False when some forecasts couldn't be had. */
export async function evaluate(
  run: Run,
  store: AlertStore,
  fetchForecasts: FetchForecasts,
  context: Context,
): Promise<boolean> {
  const now = context.now();
  const perDay = context.settings.ALERT_CALLS_PER_DAY;
  const watchers = (await store.enabledInstalls()).map((install) => ({
    install,
    places: distinctPlaces(install),
  }));
  const affordable = Math.floor((perDay * (1 - CATCH_UP_SHARE)) / RUNS_PER_DAY / CALLS_PER_CELL);
  const chosen = chooseCells(
    watchers.map(({ places }) => places),
    affordable,
  );

  const due = watchers.filter(
    ({ install: { checkedAt, seenAt } }) =>
      run === 'regular' || checkedAt <= seenAt || now - checkedAt > RUN_EVERY_MINUTES * MINUTE,
  );
  const allowance = Math.floor(perDay * (run === 'regular' ? 1 - CATCH_UP_SHARE : CATCH_UP_SHARE));
  let complete = true;
  const fetchFor = async (feed: Feed, needing: typeof due): Promise<Forecasts> => {
    const needed = new Set(needing.flatMap(({ places }) => places.map(cellOf)));
    const cells = [...chosen].filter(([cell]) => needed.has(cell));
    const found = await fetchForecasts(feed, cells, (calls) =>
      store.spend(run, calls, allowance, now),
    );
    complete &&= cells.every(([cell]) => found.has(cell));
    return found;
  };
  const forecasts = {
    forecast: await fetchFor('forecast', due),
    airQuality: await fetchFor(
      'airQuality',
      due.filter(({ install }) => install.prefs?.categories.poorAir),
    ),
  };

  const isUnwatched = (place: WatchedPlace): boolean =>
    !chosen.has(cellOf(place)) || forecasts.forecast.get(cellOf(place)) === 'refused';
  for (const part of chunks(due, INSTALLS_AT_ONCE)) {
    const past = await store.eventsOf(part.map(({ install }) => install.key));
    const history = new Map(
      past.map((event) => [topicOf(event.installKey, event.placeId, event.category), event]),
    );
    const events = part.flatMap(({ install, places }) =>
      places.flatMap((place) => eventsFor(install, place, forecasts, history, now)),
    );
    // A place that is listed twice would give the same event twice.
    await store.record([...new Map(events.map((event) => [event.id, event])).values()]);
    const checks = part.map(({ install, places }) => ({
      key: install.key,
      unwatched: places.filter(isUnwatched).map(({ id }) => id),
    }));
    // Left as they were, these installs stay due for the next catch-up.
    await store.markChecked(checks, complete ? now : null);
  }
  return complete;
}
