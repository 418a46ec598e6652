import { HttpError } from '../http-error';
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

async function healthOf({ store, connection }: Engine): Promise<object> {
  const [lastRun, areas] = await Promise.all([store.lastCheck(), store.coverage()]).catch(
    (error: Error) => Promise.reject(new Error(connection.fault() ?? causeOf(error))),
  );
  if (connection.fault()) throw new Error(connection.fault());
  return {
    lastRun: lastRun ? new Date(lastRun).toISOString() : null,
    areas,
    quotaFull: areas.wanted > areas.watched,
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

  const unavailable = new HttpError(503, 'Alerts are unavailable just now.');
  addAlertRoutes(
    app,
    () => engine().catch(() => Promise.reject(unavailable)),
    channels,
    context.now,
  );
  return {
    health: async () =>
      hasDatabase() || supervisor?.isDown() ? healthOf(await engine()) : NOTHING_WATCHED,
  };
};
