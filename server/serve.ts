import { startAlerts } from './alerts';
import { createBackend } from './app';
import { startRadar } from './radar';
import { readSettings, SetupError } from './settings';

/** Runs the backend until it is told to stop. */
export async function serve({ demo }: { demo: boolean }): Promise<void> {
  const settings = readSettings(process.env);
  // The address comes first, however soon a service has something to say.
  let early: string[] | undefined = [];
  const { app, context } = await createBackend({
    settings,
    demo,
    services: { alerts: startAlerts, radar: startRadar },
    announce: (line) => (early ? early.push(line) : console.log(line)),
    logger: { base: null, level: 'warn' },
  });

  const { HOST: host, PORT: port } = settings;
  const address = await app.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    throw new SetupError(`Can't listen on HOST ${host} and PORT ${port}: ${error.code}.`);
  });
  console.log(`Weather Forecast Alerts${demo ? ' (demo data)' : ''} is running at ${address}`);
  early.forEach((line) => console.log(line));
  early = undefined;

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close().then(() => process.exit()));
  }

  if (demo) return;
  await context.openMeteo.forecast({ lat: 0, lon: 0 }).catch((error: Error) => {
    console.error(
      `Open-Meteo isn't answering (${error.message}). Still serving; \`npm run demo\` needs no network.`,
    );
  });
}
