/** Modelled rain for wherever no radar reaches, fetched on demand and shared by neighbours. */

import path from 'node:path';

import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import type { Coordinates } from '@/core/geo';
import { RequestError } from '@/core/http';
import type { FrameList } from '@/core/radar/api';
import { HOUR, MINUTE } from '@/core/time';

import type { Context } from '../../../service';
import { makeFrame, type RainFrame } from '../../frames/cache';
import { makeFrameImage } from '../../frames/image';
import { createGrid, type Grid } from '../../grid/geometry';
import { toCells } from '../../readers/composite';
import { regionCentre, regionKey, squareAround } from '../region';
import { describeSource, REACH, type Timeline, type SourceContext } from '../source';

import { createBudget, spendingSchema } from './budget';
import { openJsonFolder } from './json-folder';
import { fetchLattice, type Lattice, latticeSchema, QUARTER, smoothRates } from './lattice';

const SPACING_KM = 100;
const SIDE_KM = 400;
const CELLS = 100;
const FRESH_FOR = 3 * HOUR;
/** Past its freshness, a map still serves when no new one can be had. */
const USABLE_FOR = 6 * HOUR;
const MOST_MAPS = 200;
const SPENDING_FILE = 'spending';

type Unavailable = NonNullable<FrameList['unavailable']>;

interface RainMap {
  grid: Grid;
  lattice: Lattice;
  frames: Map<number, RainFrame>;
}

export interface Model {
  /** Never calls the provider. */
  cached: (spot: Coordinates) => Promise<Timeline | null>;
  fetch: (spot: Coordinates, caller: string) => Promise<Timeline | Unavailable>;
  callsToday: () => number;
}

export async function createModel(
  { settings, openMeteo }: Context,
  tools: SourceContext,
): Promise<Model> {
  const { frameCache, now, log } = tools;
  const side = Math.floor(Math.sqrt(settings.RADAR_MODEL_POINTS));
  const disk = openJsonFolder(path.join(settings.DATA_DIR, 'radar-model'));
  const writes = new PQueue({ concurrency: 1 });
  const budget = createBudget(
    {
      perDay: settings.RADAR_MODEL_CALLS_PER_DAY,
      perMinute: settings.RADAR_MODEL_CALLS_PER_MINUTE,
    },
    now,
    await disk.read(SPENDING_FILE, spendingSchema),
  );
  const maps = new LRUCache<string, RainMap>({ max: MOST_MAPS });
  const fetching = new Map<string, Promise<RainMap | Unavailable>>();

  const gridAround = (centre: Coordinates): Grid =>
    createGrid(squareAround(centre, SIDE_KM, CELLS));
  const ageOf = ({ lattice }: RainMap): number => Math.abs(now() - lattice.fetchedAt);

  function save(name: string, value: unknown): Promise<void> {
    return writes
      .add(() => disk.write(name, value))
      .catch((error: NodeJS.ErrnoException) => log.warn(`Radar model: not saved: ${error.code}`));
  }

  function hold(centre: Coordinates, lattice: Lattice): RainMap {
    const map = { grid: gridAround(centre), lattice, frames: new Map() };
    maps.set(regionKey(centre), map);
    return map;
  }

  async function find(centre: Coordinates): Promise<RainMap | undefined> {
    const key = regionKey(centre);
    const saved = maps.has(key) ? undefined : await disk.read(key, latticeSchema);
    const map = maps.get(key) ?? (saved && hold(centre, saved));
    return map && ageOf(map) < USABLE_FOR ? map : undefined;
  }

  async function download(centre: Coordinates, caller: string): Promise<RainMap | Unavailable> {
    const refund = budget.take(caller, side * side);
    if (!refund) return 'budget';
    try {
      const lattice = await fetchLattice(openMeteo, gridAround(centre), side, now());
      await save(regionKey(centre), lattice);
      return hold(centre, lattice);
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      // The provider may well have counted a request that it answered slowly or badly.
      if (error.failure !== 'timeout' && error.failure !== 'malformed') refund();
      // Its own words can quote the coordinates.
      log.warn(`Radar model: no map from Open-Meteo (${error.failure})`);
      return 'provider';
    } finally {
      await save(SPENDING_FILE, budget.today());
    }
  }

  function timelineOf({ grid, lattice, frames }: RainMap): Timeline {
    const present = Math.floor(now() / QUARTER) * QUARTER;
    const listed = lattice.quarters
      .filter(({ time }) => Math.abs(time - present) <= REACH)
      .map(({ time, rates }) => {
        const frame =
          frames.get(time) ??
          makeFrame(time, grid, makeFrameImage(toCells(smoothRates(rates, CELLS)), grid));
        frames.set(time, frame);
        return frame;
      });
    frameCache.keep(listed, ({ time }) => time + REACH + QUARTER);
    const about = { kind: 'model', credit: 'Open-Meteo', stepMinutes: QUARTER / MINUTE } as const;
    return {
      source: describeSource(grid, about),
      grid,
      past: listed.filter(({ time }) => time <= present),
      nowcast: listed.filter(({ time }) => time > present),
      isStale: false,
    };
  }

  return {
    async cached(spot) {
      const map = await find(regionCentre(spot, SPACING_KM));
      return map ? timelineOf(map) : null;
    },

    async fetch(spot, caller) {
      const centre = regionCentre(spot, SPACING_KM);
      const known = await find(centre);
      if (known && ageOf(known) < FRESH_FOR) return timelineOf(known);
      const key = regionKey(centre);
      const pending =
        fetching.get(key) ?? download(centre, caller).finally(() => fetching.delete(key));
      fetching.set(key, pending);
      const result = await pending;
      if (typeof result !== 'string') return timelineOf(result);
      return known ? timelineOf(known) : result;
    },

    callsToday: () => budget.today().calls,
  };
}
