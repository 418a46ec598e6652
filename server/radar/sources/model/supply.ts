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
const LATTICE_FRESH_FOR = 3 * HOUR;
/** As long as the app keeps the same forecast. */
const OWN_FRESH_FOR = 15 * MINUTE;
/** Past its freshness, a forecast still serves when no new one can be had. */
const USABLE_FOR = 6 * HOUR;
const MOST_REGIONS = 200;
const MOST_PLACES = 5000;
/** Asking for one place costs one call, so it can be tried often. */
const PROVIDER_PAUSES = { first: 5 * SECOND, longest: MINUTE };
const LATTICE_PAUSES = { first: MINUTE, longest: 15 * MINUTE };

export type Unavailable = NonNullable<FramesReply['unavailable']>;

/** Nothing, where it went well. */
type Outcome = Promise<Unavailable | undefined>;

export interface Forecasts {
  grid: Grid;
  lattice: Lattice;
  /** The spot's own forecast. It stays in memory, since it tells where somebody is. */
  own?: { fetchedAt: number; rates: Rates };
}

export interface Supply {
  /** Never calls the provider. */
  find: (spot: Coordinates) => Promise<Forecasts | undefined>;
  /** Fetches whatever of a spot's forecasts is not fresh. Says why, if its lattice stays so. */
  renew: (spot: Coordinates, caller: string) => Outcome;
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
  const places = new LRUCache<string, NonNullable<Forecasts['own']>>({ max: MOST_PLACES });
  const underWay = new Map<string, Outcome>();

  function isWithin(age: number, forecast?: { fetchedAt: number }): boolean {
    return forecast !== undefined && Math.abs(now() - forecast.fetchedAt) < age;
  }

  async function regionAt(spot: Coordinates): Promise<Region> {
    const centre = regionCentre(spot, SPACING_KM);
    const name = `lattice-${regionKey(centre)}`;
    const region = regions.get(name) ?? {
      name,
      grid: createGrid(squareAround(centre, SIDE_KM, CELLS)),
      backoff: createBackoff(LATTICE_PAUSES, now),
    };
    regions.set(name, region);
    if (isWithin(LATTICE_FRESH_FOR, region.lattice)) return region;
    // An earlier run or another backend may have fetched it.
    const saved = latticeSchema.safeParse(await store.read(name)).data;
    if (saved && saved.fetchedAt > (region.lattice?.fetchedAt ?? 0)) region.lattice = saved;
    return region;
  }

  function once(name: string, work: () => Outcome): Outcome {
    const outcome = underWay.get(name) ?? work().finally(() => underWay.delete(name));
    underWay.set(name, outcome);
    return outcome;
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

  async function renewOwn(spot: Coordinates, caller: string): Outcome {
    const name = regionKey(spot);
    if (isWithin(OWN_FRESH_FOR, places.get(name))) return undefined;
    return once(name, () =>
      spend(caller, 1, provider, async () => {
        // In the place's zone, as the app asks, since a half-hour zone shifts the provider's sums.
        const [rates] = await fetchRates(openMeteo, [spot], now(), 'auto');
        places.set(name, { fetchedAt: now(), rates: rates! });
        return undefined;
      }),
    );
  }

  function renewLattice(region: Region, spot: Coordinates, caller: string): Outcome {
    const spots = latticeSpots(region.grid, side);
    return spend(caller, spots.length, region.backoff, async () => {
      // One call shows whether the provider works, before a hundred are spent on it.
      if ((await renewOwn(spot, caller)) === 'provider') return 'provider';
      region.lattice = latticeOf(await fetchRates(openMeteo, spots, now()), side, now());
      await store.write(region.name, region.lattice, now() + USABLE_FOR);
      return undefined;
    });
  }

  return {
    callsToday: budget.callsToday,

    async find(spot) {
      const { grid, lattice } = await regionAt(spot);
      if (!lattice || !isWithin(USABLE_FOR, lattice)) return undefined;
      const own = places.get(regionKey(spot));
      return { grid, lattice, own: isWithin(USABLE_FOR, own) ? own : undefined };
    },

    async renew(spot, caller) {
      const region = await regionAt(spot);
      const unavailable = isWithin(LATTICE_FRESH_FOR, region.lattice)
        ? undefined
        : await once(region.name, () => renewLattice(region, spot, caller));
      if (isWithin(USABLE_FOR, region.lattice)) await renewOwn(spot, caller);
      return unavailable;
    },
  };
}
