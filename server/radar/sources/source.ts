import type { FastifyBaseLogger } from 'fastify';

import type { RadarSource } from '@/core/radar/api';
import { OLDEST_USABLE_SCAN } from '@/core/radar/rain/series';
import { HOUR } from '@/core/time';

import type { FrameCache } from '../frames/cache';
import type { Timeline } from '../frames/frame';
import { MAX_ZOOM } from '../frames/tiles/plan';
import { boundsOf, type Grid } from '../grid/geometry';
import type { Workers } from '../workers';

import type { CheckReport } from './check-report';

/** How far a timeline reaches back, and ahead. */
export const REACH = 2 * HOUR;

/** A feed or a replay: one fixed area, kept up to date in the background. */
export interface FixedSource {
  /** For the health route. It holds no address, which could carry a password. */
  name: string;
  /** Settles once the first scans are served, or have failed to be. */
  ready: Promise<void>;
  timeline: () => Timeline | null;
  /** The time of the newest sound scan, however old. */
  newest: () => number | undefined;
  checks: () => CheckReport | undefined;
  stop: () => void;
}

/** What the sources share. */
export interface SourceContext {
  workers: Workers;
  frameCache: FrameCache;
  now: () => number;
  log: Pick<FastifyBaseLogger, 'warn'>;
  /** Prints a line for whoever started the backend. */
  announce: (line: string) => void;
}

/** True if the newest of the scans is too old to forecast from. */
export function isStale(scans: readonly { time: number }[], now: number): boolean {
  return now - (scans.at(-1)?.time ?? -Infinity) > OLDEST_USABLE_SCAN;
}

export function describeSource(
  grid: Grid,
  about: Pick<RadarSource, 'kind' | 'credit' | 'stepMinutes'>,
): RadarSource {
  return { ...about, bounds: boundsOf(grid), maxZoom: MAX_ZOOM };
}

/** One bounded line, since it can quote a provider's file or reply. */
export function reasonOf(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message.replace(/[\s\p{C}]+/gu, ' ').slice(0, 300);
}

/** Runs a step again and again, each time after the pause that it returns. */
export function repeat(step: () => Promise<number>): Pick<FixedSource, 'ready' | 'stop'> {
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;
  async function run(): Promise<void> {
    const pause = await step();
    if (!isStopped) timer = setTimeout(run, pause).unref();
  }
  return {
    ready: run(),
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
