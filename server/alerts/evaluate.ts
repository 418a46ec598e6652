import { CATEGORIES, type WatchedPlace } from '@/core/alerts/api';
import { chunks } from '@/core/lists';

import type { Context } from '../service';

import type { Channels } from './channels';
import type { AlertEvent, Install } from './database/schema';
import type { FetchForecasts, Forecasts, Dataset } from './forecasts';
import {
  affordableCells,
  catchUpSpending,
  regularSpending,
  type RunKind,
  RUN_EVERY,
} from './quota';
import { type ForecastOf, review } from './review';
import type { AlertStore } from './store';
import { callerOf, cellOf, distinctPlaces, rankCells } from './watchlist';

/** An install's further cells wait for the regular run, so that it holds up no other's catch-up. */
const CATCH_UP_CELLS = 100;

const INSTALLS_AT_ONCE = 500;

interface Means {
  store: AlertStore;
  channels: Channels;
  fetchForecasts: FetchForecasts;
}

function cellsFor(run: RunKind, install: Install): string[] {
  const cells = [...new Set(distinctPlaces(install).map(cellOf))];
  return run === 'regular' ? cells : cells.slice(0, CATCH_UP_CELLS);
}

/** The cells that the installs need, each with the caller who asked for it last. */
function askersOf(run: RunKind, installs: Install[]): Map<string, string> {
  return new Map(
    installs
      .toSorted((a, b) => a.changedAt - b.changedAt)
      .flatMap((install) => cellsFor(run, install).map((cell) => [cell, callerOf(install)])),
  );
}

const wantsAir = ({ prefs }: Install): boolean => prefs?.categories.poorAir === true;

async function reviewAll(
  installs: Install[],
  store: AlertStore,
  forecastOf: ForecastOf,
  now: number,
): Promise<void> {
  // A category at a time, so that an install with thousands of places takes little memory.
  for (const category of CATEGORIES) {
    const events = new Map<string, AlertEvent[]>(installs.map(({ key }) => [key, []]));
    for (const event of await store.events.of([...events.keys()], category))
      events.get(event.installKey)?.push(event);
    const reviews = installs.map((install) =>
      review(install, category, events.get(install.key) ?? [], forecastOf, now),
    );
    await store.events.withdraw(reviews.flatMap(({ withdrawn }) => withdrawn));
    await store.events.record(reviews.flatMap(({ changed }) => changed));
  }
}

/** Brings the waiting alerts up to date. False when some forecasts couldn't be had. */
export async function evaluate(
  run: RunKind,
  { store, channels, fetchForecasts }: Means,
  context: Pick<Context, 'settings' | 'now'>,
): Promise<boolean> {
  const now = context.now();
  const perDay = context.settings.ALERT_CALLS_PER_DAY;
  const affordable = affordableCells(perDay);
  const everyone = await store.installs.enabled();
  const wanted = rankCells(everyone, affordable, channels, now);
  const watched = new Map(wanted.slice(0, affordable));
  await store.runs.saveCoverage({ wanted: wanted.length, watched: watched.size }, now);

  const due = everyone.filter(
    ({ checkedAt, changedAt }) =>
      run === 'regular' || checkedAt <= changedAt || now - checkedAt > RUN_EVERY,
  );
  const fetchFor = (dataset: Dataset, needing: Install[]): Promise<Forecasts> => {
    const askers = askersOf(run, needing);
    const spend =
      run === 'regular'
        ? regularSpending(store.runs, perDay, now)
        : catchUpSpending(store.runs, perDay, now, askers);
    return fetchForecasts(
      dataset,
      [...watched].filter(([cell]) => askers.has(cell)),
      spend,
    );
  };
  const weather = await fetchFor('forecast', due);
  const air = await fetchFor('airQuality', due.filter(wantsAir));

  const forecastOf: ForecastOf = (place, category) => {
    const found = (category === 'poorAir' ? air : weather).get(cellOf(place));
    return found === 'refused' ? undefined : found;
  };
  const isUnwatched = (place: WatchedPlace): boolean =>
    !watched.has(cellOf(place)) || weather.get(cellOf(place)) === 'refused';
  const isAnswered = (install: Install): boolean =>
    cellsFor(run, install).every(
      (cell) => !watched.has(cell) || (weather.has(cell) && (air.has(cell) || !wantsAir(install))),
    );
  // They stay due for the next catch-up.
  const missed = new Set(due.filter((install) => !isAnswered(install)).map(({ key }) => key));

  for (const part of chunks(due, INSTALLS_AT_ONCE)) {
    // Fetching can take minutes, in which an app may have changed its places.
    const installs = await store.installs.enabled(part.map(({ key }) => key));
    await reviewAll(installs, store, forecastOf, now);
    await store.installs.markChecked(
      installs.map((install) => ({
        key: install.key,
        unwatched: distinctPlaces(install)
          .filter(isUnwatched)
          .map(({ id }) => id),
        at: missed.has(install.key) ? undefined : now,
      })),
    );
  }
  if (watched.size === 0 || [...weather.values()].some((found) => found !== 'refused'))
    await store.runs.markChecked(now);
  return missed.size === 0;
}
