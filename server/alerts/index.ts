import type { StartService } from '../service';

import { openChannels } from './channels';
import { hasEmbeddedDatabase, lockDataDir, openEmbedded } from './database/embedded';
import { connectPostgres } from './database/postgres';
import { type Engine, startEngine } from './engine';
import { addAlertRoutes } from './routes';

export const startAlerts: StartService = async (app, context) => {
  const { DATABASE_URL, DATA_DIR } = context.settings;
  const channels = openChannels(context);
  const unlock = DATABASE_URL ? undefined : await lockDataDir(DATA_DIR);

  let running: Promise<Engine> | undefined;
  const engine = (): Promise<Engine> =>
    (running ??= (DATABASE_URL ? connectPostgres(DATABASE_URL) : openEmbedded(DATA_DIR))
      .then((connection) => startEngine(connection, channels, context, app.log))
      .catch((error: unknown) => {
        running = undefined;
        throw error;
      }));
  const started = async (): Promise<Engine | undefined> => running?.catch(() => undefined);

  app.addHook('onClose', async () => {
    await (await started())?.stop();
    await unlock?.();
  });

  // The embedded database is heavy: it is made for the first install, and nothing waits for it to open.
  if (DATABASE_URL) await engine();
  else if (hasEmbeddedDatabase(DATA_DIR)) {
    engine().catch((error: Error) =>
      app.log.error(`The database can't be opened: ${error.message}`),
    );
  }

  addAlertRoutes(app, engine, channels, context.now);
  return {
    async health() {
      const lastRun = await (await started())?.store.lastCheck();
      return { lastRun: lastRun ? new Date(lastRun).toISOString() : null };
    },
  };
};
