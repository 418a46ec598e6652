import { round } from '@/core/numbers';
import { MINUTE } from '@/core/time';

import type { StartService } from '../service';

import { createFrameCache } from './frames/cache';
import { createCatalog, forgetFirstFormat } from './frames/catalog';
import { createTileDrawer } from './frames/tiles';
import { isoSeconds } from './readers/time';
import { addRadarRoutes } from './routes';
import { addTileRoute } from './routes/tiles';
import { startSources } from './sources';
import { type FixedSource, isStale } from './sources/source';
import { createWorkers } from './workers';

function sourceHealth({ name, newest, timeline, checks }: FixedSource, now: number): object {
  const time = newest();
  return {
    name,
    newestScan: time === undefined ? null : isoSeconds(time),
    ageMinutes: time === undefined ? null : round((now - time) / MINUTE, 1),
    stale: isStale(timeline()?.past ?? [], now),
    ...checks(),
  };
}

export const startRadar: StartService = async (app, context) => {
  const { now, settings, sharedStore, announce } = context;
  await forgetFirstFormat(sharedStore);
  const workers = createWorkers();
  const frameCache = createFrameCache(now);
  const catalog = createCatalog(frameCache, sharedStore, now);
  const sourceContext = { workers, frameCache, now, announce, log: app.log };
  const sources = await startSources(context, sourceContext, catalog).catch(
    async (error: unknown) => {
      await workers.close();
      throw error;
    },
  );
  app.addHook('onClose', async () => {
    sources.stop();
    await workers.close();
  });

  addRadarRoutes(app, sources, catalog, settings.PUBLIC_URL);
  addTileRoute(app, catalog, createTileDrawer(workers.draw));

  return {
    health: async () => ({
      feeds: sources.fixedSources.map((source) => sourceHealth(source, now())),
      modelCallsToday: await sources.modelCallsToday(),
    }),
  };
};
