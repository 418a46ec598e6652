/** Modelled rain, for where no radar reaches and for the next day: a lattice that neighbours share. */

import { setTimeout as delay } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';

import type { Coordinates } from '@/core/geo';
import type { FrameRange } from '@/core/radar/api';
import { DAY, HOUR, MINUTE, SECOND } from '@/core/time';

import type { Context } from '../../../service';
import { idOf, makeFrame, type RainFrame, type Timeline } from '../../frames/frame';
import { storeScan } from '../../frames/image';
import { toCells } from '../../grid/cells';
import { describeSource, REACH, type SourceContext } from '../source';

import { rainField } from './field';
import type { LatticeStep } from './lattice';
import { QUARTER } from './rates';
import { createSupply, type StoredLattice, type Unavailable } from './supply';

/** The app gives up after 10 s, and would then blame the connection. The download goes on. */
const PATIENCE = 6 * SECOND;
const MOST_FRAMES = 4000;

/** The lattice's steps that each range plays, and how far it reaches from the present one. */
const RANGES = {
  '2h': { steps: 'quarters', length: QUARTER, back: REACH, ahead: REACH },
  '24h': { steps: 'hours', length: HOUR, back: 0, ahead: DAY },
} as const satisfies Record<FrameRange, unknown>;

export interface ModelMaps {
  /** Never calls the provider. */
  cached: (spot: Coordinates, range: FrameRange) => Promise<Timeline | null>;
  fetch: (spot: Coordinates, range: FrameRange, caller: string) => Promise<Timeline | Unavailable>;
  callsToday: () => Promise<number>;
}

export function createModel(context: Context, { frameCache, now, log }: SourceContext): ModelMaps {
  const supply = createSupply(context, log);
  const made = new LRUCache<string, RainFrame>({ max: MOST_FRAMES });

  function frameFor(
    { grid, lattice }: StoredLattice,
    range: FrameRange,
    { time, rates }: LatticeStep,
  ): RainFrame {
    const key = idOf(grid.key, lattice.fetchedAt, range, time);
    const frame =
      made.get(key) ?? makeFrame(storeScan(time, toCells(rainField(rates, grid)), grid), grid);
    made.set(key, frame);
    return frame;
  }

  async function cached(spot: Coordinates, range: FrameRange): Promise<Timeline | null> {
    const { steps, length, back, ahead } = RANGES[range];
    const forecasts = await supply.find(spot, steps);
    if (!forecasts) return null;
    const current = Math.floor(now() / length) * length;
    const frames = forecasts.lattice[steps]
      .filter(({ time }) => time >= current - back && time <= current + ahead)
      .map((step) => frameFor(forecasts, range, step));
    frameCache.keep(frames, () => current + length);
    const about = { kind: 'model', credit: 'Open-Meteo', stepMinutes: length / MINUTE } as const;
    return {
      source: describeSource(forecasts.grid, about),
      past: frames.filter(({ time }) => time <= current),
      nowcast: frames.filter(({ time }) => time > current),
    };
  }

  return {
    cached,
    callsToday: supply.callsToday,
    async fetch(spot, range, caller) {
      const late = delay(PATIENCE, 'provider' as const, { ref: false });
      const unavailable = await Promise.race([
        supply.renew(spot, RANGES[range].steps, caller),
        late,
      ]);
      return (await cached(spot, range)) ?? unavailable ?? 'provider';
    },
  };
}
