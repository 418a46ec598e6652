/** Modelled rain for wherever no radar reaches: a lattice that neighbours share, true at the pin. */

import { setTimeout as delay } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';

import type { Coordinates } from '@/core/geo';
import { MINUTE, SECOND } from '@/core/time';

import type { Context } from '../../../service';
import { idOf, makeFrame, type RainFrame, type Timeline } from '../../frames/frame';
import { storeScan } from '../../frames/image';
import { toCells } from '../../grid/cells';
import { describeSource, REACH, type SourceContext } from '../source';

import { rainField } from './field';
import type { Lattice } from './lattice';
import { QUARTER } from './rates';
import { createSupply, type Forecasts, type Unavailable } from './supply';

/** The app gives up after 10 s, and would then blame the connection. The download goes on. */
const PATIENCE = 6 * SECOND;
const MOST_FRAMES = 4000;
const ABOUT = { kind: 'model', credit: 'Open-Meteo', stepMinutes: QUARTER / MINUTE } as const;

export interface Model {
  /** Never calls the provider. */
  cached: (spot: Coordinates) => Promise<Timeline | null>;
  fetch: (spot: Coordinates, caller: string) => Promise<Timeline | Unavailable>;
  callsToday: () => Promise<number>;
}

export function createModel(context: Context, { frameCache, now, log }: SourceContext): Model {
  const supply = createSupply(context, log);
  const made = new LRUCache<string, RainFrame>({ max: MOST_FRAMES });

  function frameFor(
    spot: Coordinates,
    { grid, lattice, own }: Forecasts,
    { time, rates }: Lattice['quarters'][number],
  ): RainFrame {
    const mmPerHour = own?.rates.get(time) ?? null;
    const ownRate = mmPerHour === null ? undefined : { ...grid.locate(spot), mmPerHour };
    const key = idOf(grid.key, lattice.fetchedAt, time, ownRate);
    const frame =
      made.get(key) ??
      makeFrame(storeScan(time, toCells(rainField(rates, grid, ownRate)), grid), grid);
    made.set(key, frame);
    return frame;
  }

  async function cached(spot: Coordinates): Promise<Timeline | null> {
    const forecasts = await supply.find(spot);
    if (!forecasts) return null;
    const present = Math.floor(now() / QUARTER) * QUARTER;
    const frames = forecasts.lattice.quarters
      .filter(({ time }) => Math.abs(time - present) <= REACH)
      .map((quarter) => frameFor(spot, forecasts, quarter));
    frameCache.keep(frames, () => present + QUARTER);
    return {
      source: describeSource(forecasts.grid, ABOUT),
      past: frames.filter(({ time }) => time <= present),
      nowcast: frames.filter(({ time }) => time > present),
    };
  }

  return {
    cached,
    callsToday: supply.callsToday,
    async fetch(spot, caller) {
      const late = delay(PATIENCE, 'provider' as const, { ref: false });
      const unavailable = await Promise.race([supply.renew(spot, caller), late]);
      return (await cached(spot)) ?? unavailable ?? 'provider';
    },
  };
}
