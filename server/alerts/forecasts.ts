import { setTimeout as sleep } from 'node:timers/promises';

import { type AlertHour, LOOK_AHEAD_HOURS } from '@/core/alerts/rules';
import type { Coordinates } from '@/core/geo';
import { RequestError } from '@/core/http';
import { chunks } from '@/core/lists';
import { readColumns, type Reply, zoneOf } from '@/core/open-meteo/reply';
import { AIR_VARIABLES, HOUR_VARIABLES, variableList } from '@/core/open-meteo/variables';
import { MINUTE } from '@/core/time';
import { byField } from '@/core/weather/snapshot';

import type { Context } from '../service';

const BATCH = 100;

/** Shorter than the time between runs, so that each run has a new forecast. */
const REUSED_FOR = 20 * MINUTE;

const VARIABLES = { ...HOUR_VARIABLES, ...AIR_VARIABLES };
const FIELDS = {
  forecast: ['precipMm', 'snowCm', 'code', 'feelsC'],
  airQuality: ['usAqi'],
} as const;

export type Feed = keyof typeof FIELDS;

export interface CellForecast {
  zone: string;
  hours: AlertHour[];
}

/** `refused` lasts, as for a bad coordinate. A cell that is absent is worth another try. */
export type Forecasts = Map<string, CellForecast | 'refused'>;

type Cell = [key: string, spot: Coordinates];

function read(feed: Feed, reply: Reply): CellForecast {
  const fields: readonly (keyof typeof VARIABLES)[] = FIELDS[feed];
  const columns = readColumns(reply, 'hourly', VARIABLES, fields);
  const hours = columns.time.map((time, row) => ({
    time,
    ...byField(fields, (field) => columns[field][row] ?? null),
  }));
  return { zone: zoneOf(reply), hours };
}

export type FetchForecasts = (
  feed: Feed,
  cells: Cell[],
  spend: (calls: number) => Promise<boolean>,
) => Promise<Forecasts>;

export function createForecaster(
  { openMeteo, settings, now }: Context,
  signal: AbortSignal,
): FetchForecasts {
  const perMinute = settings.ALERT_CALLS_PER_MINUTE;
  let recent = {
    since: -Infinity,
    forecast: new Map() as Forecasts,
    airQuality: new Map() as Forecasts,
  };
  let minute = { start: -Infinity, calls: 0 };

  async function pace(calls: number): Promise<void> {
    const left = minute.start + MINUTE - performance.now();
    if (left > 0 && minute.calls + calls > perMinute) await sleep(left, null, { signal });
    if (left <= 0 || minute.calls + calls > perMinute)
      minute = { start: performance.now(), calls: 0 };
    minute.calls += calls;
  }

  return async (feed, cells, spend) => {
    if (Math.abs(now() - recent.since) > REUSED_FOR)
      recent = { since: now(), forecast: new Map(), airQuality: new Map() };
    const known = recent[feed];
    const query = {
      hourly: variableList(VARIABLES, FIELDS[feed]),
      forecast_hours: LOOK_AHEAD_HOURS + 2,
      timezone: 'auto',
      timeformat: 'unixtime',
    };

    /** False when the provider is in trouble, and further batches would fare no better. */
    async function fetchBatch(batch: Cell[]): Promise<boolean> {
      if (!(await spend(batch.length))) return true;
      await pace(batch.length);
      try {
        const replies = await openMeteo.batch(
          feed,
          batch.map(([, spot]) => spot),
          query,
          { signal },
        );
        batch.forEach(([key], index) => known.set(key, read(feed, replies[index]!)));
        return true;
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;
        if (error.failure !== 'malformed' && error.status !== 400) return false;
        // One bad coordinate spoils its whole batch, so halve it until that one stands alone.
        if (batch.length === 1) known.set(batch[0]![0], 'refused');
        else
          for (const half of chunks(batch, Math.ceil(batch.length / 2)))
            if (!(await fetchBatch(half))) return false;
        return true;
      }
    }

    const missing = cells.filter(([key]) => !known.has(key));
    for (const batch of chunks(missing, Math.min(BATCH, perMinute))) {
      if (!(await fetchBatch(batch))) break;
    }
    return known;
  };
}
