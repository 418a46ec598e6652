import { CATEGORIES, type WatchedPlace } from '@/core/alerts/api';
import { chunks } from '@/core/lists';
import { DAY, MINUTE } from '@/core/time';

import type { Context } from '../service';

import type { AlertEvent, Install } from './database/schema';
import type { Feed, FetchForecasts, Forecasts } from './forecasts';
import { type ForecastOf, review } from './review';
import type { AlertStore } from './store';
import { cellOf, distinctPlaces, rankCells } from './watchlist';

export const RUN_EVERY_MINUTES = 30;

const RUN_EVERY = RUN_EVERY_MINUTES * MINUTE;
const RUNS_PER_DAY = DAY / RUN_EVERY;
const CALLS_PER_CELL = 2;

/** The share of the quota for runs between the regular ones, which no install can overdraw. */
const CATCH_UP_SHARE = 0.1;

/** An install's further cells wait for the regular run, so that it holds up no other's catch-up. */
const CATCH_UP_CELLS = 100;

const INSTALLS_AT_ONCE = 500;

/** A regular run takes every install. A catch-up takes those that changed, or were missed. */
export type Run = 'regular' | 'catchUp';

const callsPerRun = (perDay: number): number => (perDay * (1 - CATCH_UP_SHARE)) / RUNS_PER_DAY;

/** The calls that may be spent by now. However a regular run fares, the later ones keep theirs. */
function allowanceOf(run: Run, perDay: number, now: number): number {
  const runsSoFar = Math.floor((now % DAY) / RUN_EVERY) + 1;
  return Math.floor(run === 'regular' ? callsPerRun(perDay) * runsSoFar : perDay * CATCH_UP_SHARE);
}

function cellsFor(run: Run, install: Install): string[] {
  const cells = [...new Set(distinctPlaces(install).map(cellOf))];
  return run === 'regular' ? cells : cells.slice(0, CATCH_UP_CELLS);
}

async function reviewAll(
  installs: Install[],
  store: AlertStore,
  forecastOf: ForecastOf,
  now: number,
): Promise<void> {
  // A category at a time, so that an install with thousands of places takes little memory.
  for (const category of CATEGORIES) {
    const events = new Map<string, AlertEvent[]>(installs.map(({ key }) => [key, []]));
    for (const event of await store.eventsOf([...events.keys()], category))
      events.get(event.installKey)?.push(event);
    const reviews = installs.map((install) =>
      review(install, category, events.get(install.key) ?? [], forecastOf, now),
    );
    await store.withdraw(reviews.flatMap(({ withdrawn }) => withdrawn));
    await store.record(reviews.flatMap(({ changed }) => changed));
  }
}

/** Brings the waiting alerts up to date. False when some forecasts couldn't be had. */
export async function evaluate(
  run: Run,
  store: AlertStore,
  fetchForecasts: FetchForecasts,
  context: Context,
): Promise<boolean> {
  const now = context.now();
  const perDay = context.settings.ALERT_CALLS_PER_DAY;
  const everyone = await store.enabledInstalls();
  const wanted = rankCells(everyone, now);
  const watched = new Map(wanted.slice(0, Math.floor(callsPerRun(perDay) / CALLS_PER_CELL)));
  await store.saveCoverage({ wanted: wanted.length, watched: watched.size });

  const due = everyone.filter(
    ({ checkedAt, changedAt }) =>
      run === 'regular' || checkedAt <= changedAt || now - checkedAt > RUN_EVERY,
  );
  let complete = true;
  const fetchFor = async (feed: Feed, needing: Install[]): Promise<Forecasts> => {
    const needed = new Set(needing.flatMap((install) => cellsFor(run, install)));
    const cells = [...watched].filter(([cell]) => needed.has(cell));
    const found = await fetchForecasts(feed, cells, (calls) =>
      store.spend(run, calls, allowanceOf(run, perDay, now), now),
    );
    complete &&= cells.every(([cell]) => found.has(cell));
    return found;
  };
  const weather = await fetchFor('forecast', due);
  const air = await fetchFor(
    'airQuality',
    due.filter(({ prefs }) => prefs?.categories.poorAir),
  );

  const forecastOf: ForecastOf = (place, category) => {
    const found = (category === 'poorAir' ? air : weather).get(cellOf(place));
    return found === 'refused' ? undefined : found;
  };
  const isUnwatched = (place: WatchedPlace): boolean =>
    !watched.has(cellOf(place)) || weather.get(cellOf(place)) === 'refused';
  for (const part of chunks(due, INSTALLS_AT_ONCE)) {
    // Fetching can take minutes, in which an app may have changed its places.
    const installs = await store.enabledInstalls(part.map(({ key }) => key));
    await reviewAll(installs, store, forecastOf, now);
    const checks = installs.map((install) => ({
      key: install.key,
      unwatched: distinctPlaces(install)
        .filter(isUnwatched)
        .map(({ id }) => id),
    }));
    // Left as they were, these installs stay due for the next catch-up.
    await store.markChecked(checks, complete ? now : null);
  }
  return complete;
}
