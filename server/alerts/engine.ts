import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import { MINUTE, SECOND } from '@/core/time';

import type { Context } from '../service';

import type { Channels } from './channels';
import type { Connection } from './database/connection';
import { causeOf } from './database/faults';
import { pushPending } from './deliver';
import { evaluate } from './evaluate';
import { createForecaster } from './forecasts';
import { createJob } from './job';
import { type RunKind, RUN_EVERY } from './quota';
import { AlertStore } from './store';

/** How often the clock is read, for a regular run, a retry or a push that has become due. */
const TICK = 20 * SECOND;

const RETRY_AFTER = 2 * MINUTE;

/** An app sends its choices, places and token in three calls, which are worth one catch-up. */
const CATCH_UP_DELAY = SECOND / 2;

/** For the jobs under way. What they leave undone is taken up after the next start. */
const STOP_WITHIN = 5 * SECOND;

export interface Engine {
  connection: Connection;
  store: AlertStore;
  /** Has the installs that changed looked at soon. */
  catchUp: () => void;
  stop: () => Promise<void>;
}

/**
 * Runs the alert jobs. What is left to do follows from the tables, so there is no queue to keep:
 * of several backends on one database, the first to claim a regular run or a push makes it.
 */
export function startEngine(
  connection: Connection,
  channels: Channels,
  context: Context,
  log: FastifyBaseLogger,
): Engine {
  const { now } = context;
  const store = new AlertStore(connection.db);
  const stopping = new AbortController();
  const { signal } = stopping;
  const fetchForecasts = createForecaster(context, signal);
  const onError = (error: Error): void => {
    if (!signal.aborted) log.error(`An alert job failed: ${causeOf(error)}`);
  };

  let leftOut = 0;
  /** After each regular run, and as soon as it becomes so. */
  async function warnOfFullQuota(run: RunKind): Promise<void> {
    const { wanted, watched } = await store.runs.coverage();
    if (wanted > watched && (run === 'regular' || leftOut === 0)) {
      log.warn(`The quota is full: ALERT_CALLS_PER_DAY pays for ${watched} of ${wanted} areas.`);
    }
    leftOut = wanted - watched;
  }

  let retryAt = Infinity;
  async function check(run: RunKind): Promise<void> {
    const complete = await evaluate(run, { store, channels, fetchForecasts }, context).catch(
      onError,
    );
    if (signal.aborted) return;
    if (!complete) {
      log.warn('Some places could not be checked for alerts. They are tried again shortly.');
      retryAt = Math.min(retryAt, now() + RETRY_AFTER);
    }
    push.wake();
    await warnOfFullQuota(run);
  }

  const regular = createJob(
    async () => {
      if (!(await store.runs.claim(now() - (now() % RUN_EVERY)))) return;
      await check('regular');
      await store.purge(now());
    },
    { signal, onError },
  );
  const catchUp = createJob(
    () => {
      retryAt = Infinity;
      return check('catchUp');
    },
    { delay: CATCH_UP_DELAY, signal, onError },
  );
  const push = createJob(
    async () => {
      if (!(await pushPending(store, channels, now, log))) push.wake();
    },
    { signal, onError },
  );

  const ticks = setInterval(() => {
    regular.wake();
    push.wake();
    if (now() >= retryAt) catchUp.wake();
  }, TICK);
  catchUp.wake();

  return {
    connection,
    store,
    catchUp: catchUp.wake,
    async stop() {
      clearInterval(ticks);
      stopping.abort();
      const finished = Promise.all([regular, catchUp, push].map((job) => job.idle()));
      await Promise.race([finished, sleep(STOP_WITHIN, null, { ref: false })]);
      await connection.close();
    },
  };
}
