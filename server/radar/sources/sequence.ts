/** Turns the scans of one grid into a timeline with a nowcast. Feeds, replay and demo all use it. */

import type { RadarSource } from '@/core/radar/api';
import { OLDEST_USABLE_SCAN } from '@/core/radar/rain';
import { MINUTE } from '@/core/time';

import { makeFrame, type RainFrame } from '../frames/cache';
import type { StoredScan } from '../frames/image';
import { coarserGrid, type Grid } from '../grid/geometry';
import { pickHistory } from '../nowcast';

import { describeSource, type PastFrame, REACH, type Timeline, type SourceContext } from './source';

const NOWCAST_STEP_MINUTES = 5;
const LEADS_MINUTES = Array.from(
  { length: REACH / MINUTE / NOWCAST_STEP_MINUTES },
  (_, step) => (step + 1) * NOWCAST_STEP_MINUTES,
);
/** Four minutes, less the seconds by which scans' stamps wander. */
const CLOSEST_FRAMES = 3.75 * MINUTE;
/** Scans between the frames serve only the nowcast, which looks no further back than this. */
const HISTORY = 45 * MINUTE;
const USUAL_STEP_MINUTES = 5;
/** A larger grid is forecast from every other cell, which is the size the nowcast works at anyway. */
const MOST_FORECAST_CELLS = 9_000_000;

export interface Sequence {
  grid: Grid;
  has: (time: number) => boolean;
  newest: () => number | undefined;
  add: (scan: StoredScan) => void;
  /** Serves the scans added so far, together with their nowcast. One call at a time. */
  publish: () => Promise<void>;
  timeline: () => Timeline | null;
}

/** The lower median, which missed scans don't stretch. */
export function usualStepMinutes(times: readonly number[]): number {
  const gaps = times.slice(1).map((time, index) => time - times[index]!);
  const median = gaps.sort((a, b) => a - b)[(gaps.length - 1) >> 1];
  return median === undefined ? USUAL_STEP_MINUTES : Math.max(1, Math.round(median / MINUTE));
}

export function createSequence(
  grid: Grid,
  about: Pick<RadarSource, 'kind' | 'credit'>,
  { workers, frameCache, now }: SourceContext,
): Sequence {
  const stride = grid.width * grid.height > MOST_FORECAST_CELLS ? 2 : 1;
  const forecastGrid = coarserGrid(grid, stride);
  let scans: (StoredScan & { frame?: PastFrame })[] = [];
  let served: Pick<Timeline, 'source' | 'past' | 'nowcast'> | undefined;
  let servedHistory = '';

  const newest = (): number | undefined => scans.at(-1)?.time;

  /** Newest first, so that the latest scan is a frame. A frame, once chosen, stays one. */
  function chooseFrames(): PastFrame[] {
    for (const scan of [...scans].reverse()) {
      if (scans.some(({ frame, time }) => frame && Math.abs(time - scan.time) < CLOSEST_FRAMES)) {
        continue;
      }
      scan.frame = { ...makeFrame(scan.time, grid, scan.image), exact: scan.exact };
    }
    const recent = (newest() ?? 0) - HISTORY;
    scans = scans.filter(({ frame, time }) => time >= (frame ? now() - REACH : recent));
    return scans.flatMap(({ frame }) => frame ?? []);
  }

  async function forecastFrom(start: number): Promise<RainFrame[]> {
    const times = pickHistory(scans.map(({ time }) => time).filter((time) => time <= start));
    if (times.length < 2 || now() - start > OLDEST_USABLE_SCAN) return [];
    if (served && times.join() === servedHistory) return served.nowcast;
    const { width, height, cellKm } = forecastGrid;
    const images = await workers.forecast({
      shape: { width, height, cellKm },
      history: scans.flatMap(({ time, exact }) => (times.includes(time) ? { time, exact } : [])),
      stride,
      leadsMinutes: LEADS_MINUTES,
    });
    servedHistory = times.join();
    return images.map((image, step) =>
      makeFrame(start + LEADS_MINUTES[step]! * MINUTE, forecastGrid, image),
    );
  }

  async function publish(): Promise<void> {
    const past = chooseFrames();
    const start = past.at(-1)?.time;
    if (start === undefined) return;
    const stepMinutes = usualStepMinutes(scans.map(({ time }) => time));
    let nowcast: RainFrame[] = [];
    try {
      nowcast = await forecastFrom(start);
    } finally {
      // The scans are served even where their nowcast failed.
      if (nowcast.length === 0) servedHistory = '';
      frameCache.keep(served?.nowcast ?? [], now);
      frameCache.keep(nowcast, () => start + OLDEST_USABLE_SCAN);
      frameCache.keep(past, ({ time }) => time + REACH);
      served = { source: describeSource(grid, { ...about, stepMinutes }), past, nowcast };
    }
  }

  function timeline(): Timeline | null {
    const past = served?.past.filter(({ time }) => time >= now() - REACH) ?? [];
    const start = past.at(-1)?.time;
    if (!served || start === undefined) return null;
    const isStale = now() - start > OLDEST_USABLE_SCAN;
    return { source: served.source, grid, past, nowcast: isStale ? [] : served.nowcast, isStale };
  }

  return {
    grid,
    newest,
    publish,
    timeline,
    has: (time) => scans.some((scan) => scan.time === time),
    add(scan) {
      scans = [...scans, { ...scan }].sort((a, b) => a.time - b.time);
    },
  };
}
