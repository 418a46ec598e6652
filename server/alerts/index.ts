import type { StartService } from '../service';
import { SetupError } from '../settings';

import { openChannels } from './channels';
import { hasEmbeddedDatabase, lockDataDir, openEmbedded } from './database/embedded';
import { causeOf } from './database/faults';
import { connectPostgres } from './database/postgres';
import { type Engine, startEngine } from './engine';
import { addAlertRoutes } from './routes';
import { supervise, type Supervisor } from './supervisor';

const NOTHING_WATCHED = { lastRun: null, areas: { wanted: 0, watched: 0 }, quotaFull: false };

const stamp = (instant: number): string => new Date(instant).toISOString();

async function healthOf({ store: { runs }, connection }: Engine, now: number): Promise<object> {
  const [{ checkedAt, ...areas }, uncheckedSince] = await Promise.all([
    runs.coverage(),
    runs.uncheckedSince(now),
  ]).catch((error: Error) => Promise.reject(new Error(connection.fault() ?? causeOf(error))));
  if (connection.fault()) throw new Error(connection.fault());
  return {
    lastRun: checkedAt ? stamp(checkedAt) : null,
    areas,
    quotaFull: areas.wanted > areas.watched,
    ...(uncheckedSince !== null && {
      error: `No place has been checked since ${stamp(uncheckedSince)}: no forecast has come from the provider.`,
    }),
  };
}

export const startAlerts: StartService = async (app, context) => {
  const { DATABASE_URL, DATA_DIR } = context.settings;
  const channels = openChannels(context);
  const unlock = DATABASE_URL ? undefined : await lockDataDir(DATA_DIR);
  const hasDatabase = (): boolean => DATABASE_URL !== undefined || hasEmbeddedDatabase(DATA_DIR);

  async function start(): Promise<Engine> {
    const connection = await (DATABASE_URL
      ? connectPostgres(DATABASE_URL)
      : openEmbedded(DATA_DIR));
    return startEngine(connection, channels, context, app.log);
  }

  function report(error: Error): void {
    // The command prints that one itself, and stops.
    if (!(error instanceof SetupError)) app.log.error(causeOf(error));
  }

  let supervisor: Supervisor | undefined;
  const engine = (): Promise<Engine> => (supervisor ??= supervise(start, report)).engine();

  app.addHook('onClose', async () => {
    await supervisor?.stop();
    await unlock?.();
  });

  // The embedded database is heavy: it is made for the first install, and nothing waits for it to open.
  if (DATABASE_URL) await engine();
  else if (hasDatabase()) engine().catch(() => {});

  addAlertRoutes(app, engine, channels, context.now);
  return {
    health: async () =>
      hasDatabase() || supervisor?.isDown()
        ? healthOf(await engine(), context.now())
        : NOTHING_WATCHED,
  };
};
