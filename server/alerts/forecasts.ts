import { setTimeout as sleep } from 'node:timers/promises';

import { type AlertHour, LOOK_AHEAD_HOURS } from '@/core/alerts/rules';
import { RequestError } from '@/core/http';
import { chunks } from '@/core/lists';
import { readHours, type Reply, unreadable, zoneOf } from '@/core/open-meteo/reply';
import { AIR_VARIABLES, HOUR_VARIABLES, variableList } from '@/core/open-meteo/variables';
import { MINUTE } from '@/core/time';
import { byField } from '@/core/weather/snapshot';

import type { Context } from '../service';
import type { Counters } from '../store/store';

import { createPacer } from './pacer';
import type { Cell, Spend } from './quota';

const BATCH = 100;

/** Shorter than the time between runs, so that each run has a new forecast. */
const REUSED_FOR = 20 * MINUTE;

const LONGEST_PAUSE = 8 * MINUTE;

const VARIABLES = { ...HOUR_VARIABLES, ...AIR_VARIABLES };
const FIELDS = {
  forecast: ['precipMm', 'snowCm', 'code', 'tempC', 'feelsC'],
  airQuality: ['usAqi'],
} as const;

export type Dataset = keyof typeof FIELDS;

export interface CellForecast {
  zone: string;
  hours: AlertHour[];
}

/** `refused` lasts, as for a bad coordinate. A cell that is absent is worth another try. */
export type Forecasts = Map<string, CellForecast | 'refused'>;

function read(dataset: Dataset, reply: Reply): CellForecast {
  const fields: readonly (keyof typeof VARIABLES)[] = FIELDS[dataset];
  const columns = readHours(reply, VARIABLES, fields);
  if (fields.every((field) => columns[field].every((value) => value === null)))
    throw unreadable('it has no values');
  const hours = columns.time.map((time, row) => ({
    time,
    ...byField(fields, (field) => columns[field][row] ?? null),
  }));
  return { zone: zoneOf(reply), hours };
}

export type FetchForecasts = (dataset: Dataset, cells: Cell[], spend: Spend) => Promise<Forecasts>;

const mayBeOneCoordinate = (error: unknown): boolean =>
  error instanceof RequestError && (error.failure === 'malformed' || error.status === 400);

export function createForecaster(
  {
    openMeteo,
    settings,
    store,
    now,
  }: Pick<Context, 'openMeteo' | 'settings' | 'now'> & { store: Counters },
  signal: AbortSignal,
): FetchForecasts {
  const paced = createPacer(settings.ALERT_CALLS_PER_MINUTE, store, {
    now,
    sleep: (time) => sleep(time, undefined, { signal }),
  });
  const batchSize = Math.min(BATCH, settings.ALERT_CALLS_PER_MINUTE);

  function fetcherFor(dataset: Dataset): (cells: Cell[], spend: Spend) => Promise<Forecasts> {
    const query = {
      hourly: variableList(VARIABLES, FIELDS[dataset]),
      // Sums come with the next row, and a half-hour zone's rows lie up to an hour either way.
      past_hours: 1,
      forecast_hours: LOOK_AHEAD_HOURS + 3,
      timezone: 'auto',
      timeformat: 'unixtime',
    };
    let recent = { since: -Infinity, known: new Map() as Forecasts };
    let outage: { failures: number; until: number } | undefined;
    /** One call for a cell that has worked tells a bad coordinate from a provider in trouble. */
    let probe: Cell = ['', { lat: 0, lon: 0 }];
    /** They have spoilt a batch before, so they are asked for alone. */
    const suspects = new Set<string>();

    return async (cells, spend) => {
      if (Math.abs(now() - recent.since) > REUSED_FOR) recent = { since: now(), known: new Map() };
      const { known } = recent;

      /** False when the quota can pay for none of them. */
      async function ask(wanted: Cell[]): Promise<boolean> {
        const batch = await spend(wanted);
        if (batch.length === 0) return false;
        const spots = batch.map(([, spot]) => spot);
        const replies = await paced(batch.length, () =>
          openMeteo.batch(dataset, spots, query, { signal }),
        );
        batch.forEach((cell, index) => {
          known.set(cell[0], read(dataset, replies[index]!));
          suspects.delete(cell[0]);
          probe = cell;
        });
        outage = undefined;
        return true;
      }

      /** One bad coordinate spoils its whole batch, so halve it until that one stands alone. */
      async function askOrHalve(batch: Cell[]): Promise<void> {
        try {
          await ask(batch);
        } catch (error) {
          if (!mayBeOneCoordinate(error)) throw error;
          if (!(await ask([probe]))) return;
          if (batch.length > 1) {
            for (const half of chunks(batch, Math.ceil(batch.length / 2))) await askOrHalve(half);
          } else {
            known.set(batch[0]![0], 'refused');
            suspects.add(batch[0]![0]);
          }
        }
      }

      const missing = cells.filter(([key]) => !known.has(key));
      if (missing.length === 0 || (outage && now() < outage.until)) return known;
      const together = missing.filter(([key]) => !suspects.has(key));
      const alone = missing.filter(([key]) => suspects.has(key));
      try {
        if (outage && !(await ask([probe]))) return known;
        for (const batch of [...chunks(together, batchSize), ...chunks(alone, 1)])
          await askOrHalve(batch);
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;
        const failures = (outage?.failures ?? 0) + 1;
        const pause = Math.min(MINUTE * 2 ** (failures - 1), LONGEST_PAUSE);
        outage = { failures, until: Math.max(now() + pause, error.retryAt ?? 0) };
        // In case the probe itself has gone bad.
        probe = missing[failures % missing.length]!;
      }
      return known;
    };
  }

  const fetchers = { forecast: fetcherFor('forecast'), airQuality: fetcherFor('airQuality') };
  return (dataset, cells, spend) => fetchers[dataset](cells, spend);
}
