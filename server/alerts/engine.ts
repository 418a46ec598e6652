import type { FastifyBaseLogger } from 'fastify';
import { PgBoss } from 'pg-boss';

import { SECOND } from '@/core/time';

import type { Context } from '../service';

import type { Channels } from './channels';
import type { Connection } from './database/connection';
import { causeOf } from './database/faults';
import { pushPending } from './deliver';
import { evaluate, type Run, RUN_EVERY_MINUTES } from './evaluate';
import { createForecaster } from './forecasts';
import { AlertStore } from './store';

const RETRY_SECONDS = 120;

/** For the jobs under way. What they leave undone is taken up after the next start. */
const STOP_WITHIN = 5 * SECOND;

type Job = Run | 'push';

export interface Engine {
  connection: Connection;
  store: AlertStore;
  /** Has the installs that changed looked at soon. */
  catchUp: () => Promise<void>;
  stop: () => Promise<void>;
}

/** Runs the alert jobs. Of several backends on one database, whichever is free takes the next. */
export async function startEngine(
  connection: Connection,
  channels: Channels,
  context: Context,
  log: FastifyBaseLogger,
): Promise<Engine> {
  const store = new AlertStore(connection.db);
  const stopping = new AbortController();
  const fetchForecasts = createForecaster(context, stopping.signal);
  const boss = new PgBoss(connection.jobs);
  const report = (error: Error): void => {
    if (!stopping.signal.aborted) log.error(`An alert job failed: ${causeOf(error)}`);
  };
  boss.on('error', report);

  let leftOut = 0;
  /** After each regular run, and as soon as it becomes so. */
  async function warnOfFullQuota(run: Run): Promise<void> {
    const { wanted, watched } = await store.coverage();
    if (wanted > watched && (run === 'regular' || leftOut === 0)) {
      log.warn(`The quota is full: ALERT_CALLS_PER_DAY pays for ${watched} of ${wanted} areas.`);
    }
    leftOut = wanted - watched;
  }

  async function check(run: Run): Promise<void> {
    const complete = await evaluate(run, store, fetchForecasts, context).catch(report);
    if (stopping.signal.aborted) return;
    await boss.send('push');
    await warnOfFullQuota(run);
    if (complete) return;
    log.warn('Some places could not be checked for alerts. They are tried again shortly.');
    await boss.send('catchUp', null, { startAfter: RETRY_SECONDS, singletonKey: 'retry' });
  }

  const work: Record<Job, () => Promise<void>> = {
    regular: () => check('regular').then(() => store.purge(context.now())),
    catchUp: () => check('catchUp'),
    async push() {
      if (!(await pushPending(store, channels, context.now(), log))) await boss.send('push');
    },
  };

  const catchUp = async (): Promise<void> => void (await boss.send('catchUp'));

  async function stop(): Promise<void> {
    stopping.abort();
    // It records its own end, which a failed database can't take.
    await boss.stop({ timeout: STOP_WITHIN }).catch(report);
    await connection.close();
  }

  try {
    await boss.start();
    // One waiting job of a kind is enough, and a job cut off by a crash must not block the next.
    for (const job of Object.keys(work))
      await boss.createQueue(job, { policy: 'short', deleteAfterSeconds: 3600 });
    for (const [job, perform] of Object.entries(work)) {
      await boss.work(job, { pollingIntervalSeconds: 1 }, () => perform().catch(report));
    }
    await boss.schedule('regular', `*/${RUN_EVERY_MINUTES} * * * *`);
    await boss.schedule('push', '* * * * *');
    await catchUp();
  } catch (error) {
    await stop();
    throw new Error(connection.fault() ?? causeOf(error as Error));
  }
  return { connection, store, catchUp, stop };
}
