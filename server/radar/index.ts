import { round } from '@/core/numbers';
import { MINUTE } from '@/core/time';

import type { StartService } from '../service';

import { isoSeconds } from './event';
import { addRadarRoutes } from './routes';
import { startSources } from './sources';
import type { Station } from './sources/source';
import { createShelf } from './store/shelf';
import { createTiles } from './tiles';
import { addTileRoute } from './tiles/route';
import { createWorkers } from './workers';

function stationHealth({ name, newest, timeline }: Station, now: number): object {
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
  const shelf = createShelf(now);
  const sources = await startSources(context, { workers, shelf, now, log: app.log }).catch(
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
  addTileRoute(app, shelf, createTiles(workers));

  return {
    health: () => ({
      feeds: sources.stations.map((station) => stationHealth(station, now())),
      modelCallsToday: sources.modelCallsToday(),
    }),
  };
};
