import type { FastifyBaseLogger } from 'fastify';
import { PgBoss } from 'pg-boss';

import type { Context } from '../service';

import type { Channels } from './channels';
import type { Connection } from './database/connection';
import { pushPending } from './deliver';
import { evaluate, type Run, RUN_EVERY_MINUTES } from './evaluate';
import { createForecaster } from './forecasts';
import { AlertStore } from './store';

const RETRY_SECONDS = 120;

type Job = Run | 'push';

export interface Engine {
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
    // A query's error quotes its values. Its cause doesn't.
    const { message } = error.cause instanceof Error ? error.cause : error;
    if (!stopping.signal.aborted) log.error(`An alert job failed: ${message}`);
  };
  boss.on('error', report);

  async function check(run: Run): Promise<void> {
    const complete = await evaluate(run, store, fetchForecasts, context).catch(report);
    await boss.send('push');
    if (complete) return;
    log.warn('Some places could not be checked for alerts. They are tried again shortly.');
    await boss.send('catchUp', null, { startAfter: RETRY_SECONDS, singletonKey: 'retry' });
  }

  const work: Record<Job, () => Promise<void>> = {
    regular: () => check('regular').then(() => store.purge(context.now())),
    catchUp: () => check('catchUp'),
    push: () => pushPending(store, channels, context.now(), log),
  };

  await boss.start();
  // One waiting job of a kind is enough, and a job cut off by a crash must not block the next.
  for (const job of Object.keys(work))
    await boss.createQueue(job, { policy: 'short', deleteAfterSeconds: 3600 });
  for (const [job, perform] of Object.entries(work)) {
    await boss.work(job, { pollingIntervalSeconds: 1 }, () => perform().catch(report));
  }
  await boss.schedule('regular', `*/${RUN_EVERY_MINUTES} * * * *`);
  await boss.schedule('push', '* * * * *');

  const catchUp = async (): Promise<void> => void (await boss.send('catchUp'));
  await catchUp();
  return {
    store,
    catchUp,
    async stop() {
      stopping.abort();
      await boss.stop();
      await connection.close();
    },
  };
}
