import { round } from '@/core/numbers';
import { MINUTE } from '@/core/time';

import type { StartService } from '../service';

import { createFrameCache } from './frames/cache';
import { createTiles } from './frames/tiles';
import { isoSeconds } from './readers/event-folder';
import { addRadarRoutes } from './routes';
import { addTileRoute } from './routes/tiles';
import { startSources } from './sources';
import type { FixedSource } from './sources/source';
import { createWorkers } from './workers';

function sourceHealth({ name, newest, timeline }: FixedSource, now: number): object {
  const time = newest();
  return {
    name,
    newestScan: time === undefined ? null : isoSeconds(time),
    ageMinutes: time === undefined ? null : round((now - time) / MINUTE, 1),
    stale: timeline()?.isStale ?? true,
  };
}

export const startRadar: StartService = async (app, context) => {
  const { now, settings } = context;
  const workers = createWorkers();
  const frameCache = createFrameCache(now);
  const sources = await startSources(context, { workers, frameCache, now, log: app.log }).catch(
    async (error: unknown) => {
      await workers.close();
      throw error;
    },
  );
  app.addHook('onClose', async () => {
    sources.stop();
    await workers.close();
  });

  addRadarRoutes(app, sources, settings.PUBLIC_URL);
  addTileRoute(app, frameCache, createTiles(workers));

  return {
    health: () => ({
      feeds: sources.fixedSources.map((fixedSource) => sourceHealth(fixedSource, now())),
      modelCallsToday: sources.modelCallsToday(),
    }),
  };
};
