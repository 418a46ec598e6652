/** Keeps the model's forecasts fresh, within the budget and without pressing a failing provider. */

import { LRUCache } from 'lru-cache';

import type { Coordinates } from '@/core/geo';
import { RequestError } from '@/core/http';
import type { FramesReply } from '@/core/radar/api';
import { HOUR, MINUTE, SECOND } from '@/core/time';

import { type Backoff, createBackoff } from '../../../backoff';
import { createBudget, mayHaveCounted } from '../../../budget';
import type { Context } from '../../../service';
import { createGrid, type Grid } from '../../grid/geometry';
import { regionCentre, regionKey, squareAround } from '../region';
import type { SourceContext } from '../source';

import { type Lattice, latticeOf, latticeSchema, latticeSpots } from './lattice';
import { fetchRates, type Rates } from './rates';

const SPACING_KM = 100;
const SIDE_KM = 400;
const CELLS = 100;
const FRESH_FOR = 3 * HOUR;
/** Past its freshness, a forecast still serves when no new one can be had. */
const USABLE_FOR = 6 * HOUR;
const MOST_REGIONS = 200;
/** Asking for one point costs one call, so it can be tried often. */
const PROVIDER_PAUSES = { first: 5 * SECOND, longest: MINUTE };
const LATTICE_PAUSES = { first: MINUTE, longest: 15 * MINUTE };

export type Unavailable = NonNullable<FramesReply['unavailable']>;

/** Nothing, where it went well. */
type Outcome = Promise<Unavailable | undefined>;

export interface StoredLattice {
  grid: Grid;
  lattice: Lattice;
}

export interface Supply {
  /** Never calls the provider. */
  find: (spot: Coordinates, steps: keyof Rates) => Promise<StoredLattice | undefined>;
  /** Fetches the spot's lattice, unless it is fresh and has those steps. Says why, if it can't. */
  renew: (spot: Coordinates, steps: keyof Rates, caller: string) => Outcome;
  callsToday: () => Promise<number>;
}

interface Region {
  name: string;
  grid: Grid;
  /** The provider can spoil the replies for one region alone. */
  backoff: Backoff;
  lattice?: Lattice;
}

export function createSupply(
  { settings, openMeteo, store, now }: Context,
  log: SourceContext['log'],
): Supply {
  const side = Math.floor(Math.sqrt(settings.RADAR_MODEL_POINTS));
  const limits = {
    perDay: settings.RADAR_MODEL_CALLS_PER_DAY,
    perMinute: settings.RADAR_MODEL_CALLS_PER_MINUTE,
    basicCalls: side * side,
  };
  const budget = createBudget('model', limits, store, now);
  const provider = createBackoff(PROVIDER_PAUSES, now);
  const regions = new LRUCache<string, Region>({ max: MOST_REGIONS });
  const fetches = new LRUCache<
    string,
    { unavailable?: Unavailable },
    { region: Region; caller: string }
  >({
    max: MOST_REGIONS,
    ignoreFetchAbort: true,
    fetchMethod: async (_name, _last, { context: { region, caller } }) => ({
      unavailable: await fetchLattice(region, caller),
    }),
  });

  function serves(lattice: Lattice | undefined, steps: keyof Rates, age: number): boolean {
    return (
      lattice !== undefined &&
      lattice[steps].length > 0 &&
      Math.abs(now() - lattice.fetchedAt) < age
    );
  }

  async function regionAt(spot: Coordinates, steps: keyof Rates): Promise<Region> {
    const centre = regionCentre(spot, SPACING_KM);
    const name = `lattice-${regionKey(centre)}`;
    const region = regions.get(name) ?? {
      name,
      grid: createGrid(squareAround(centre, SIDE_KM, CELLS)),
      backoff: createBackoff(LATTICE_PAUSES, now),
    };
    regions.set(name, region);
    if (serves(region.lattice, steps, FRESH_FOR)) return region;
    // An earlier run or another backend may have fetched it.
    const saved = latticeSchema.safeParse(await store.read(name)).data;
    if (saved && saved.fetchedAt > (region.lattice?.fetchedAt ?? 0)) region.lattice = saved;
    return region;
  }

  async function spend(
    caller: string,
    calls: number,
    backoff: Backoff,
    work: () => Outcome,
  ): Outcome {
    if (provider.isWaiting() || backoff.isWaiting()) return 'provider';
    const refund = await budget.take(caller, calls);
    if (!refund) return 'budget';
    try {
      const unavailable = await work();
      if (unavailable) await refund();
      else backoff.succeeded();
      return unavailable;
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const isCounted = mayHaveCounted(error);
      if (!isCounted) await refund();
      (isCounted ? backoff : provider).failed(error.retryAt);
      // Its own words can quote the coordinates.
      log.warn(`Radar model: no forecast from Open-Meteo (${error.failure})`);
      return 'provider';
    }
  }

  function fetchLattice(region: Region, caller: string): Outcome {
    const spots = latticeSpots(region.grid, side);
    return spend(caller, spots.length - 1, region.backoff, async () => {
      const answers: Rates[] = [];
      // One call shows whether the provider works, before a hundred are spent on it.
      const unavailable = await spend(caller, 1, provider, async () => {
        answers.push(...(await fetchRates(openMeteo, spots.slice(0, 1), now())));
        return undefined;
      });
      if (unavailable) return unavailable;
      answers.push(...(await fetchRates(openMeteo, spots.slice(1), now())));
      region.lattice = latticeOf(answers, side, now());
      await store.write(region.name, region.lattice, now() + USABLE_FOR);
      return undefined;
    });
  }

  return {
    callsToday: budget.callsToday,

    async find(spot, steps) {
      const { grid, lattice } = await regionAt(spot, steps);
      return lattice && serves(lattice, steps, USABLE_FOR) ? { grid, lattice } : undefined;
    },

    async renew(spot, steps, caller) {
      const region = await regionAt(spot, steps);
      if (serves(region.lattice, steps, FRESH_FOR)) return undefined;
      // Callers that come during a fetch share it, and the first one pays.
      const context = { region, caller };
      return (await fetches.forceFetch(region.name, { context, forceRefresh: true })).unavailable;
    },
  };
}
