/** Checks the scans of one grid, and makes a timeline with a nowcast of them. Feeds, replay and demo all use it. */

import type { RadarSource } from '@/core/radar/api';
import { OLDEST_USABLE_SCAN } from '@/core/radar/rain/series';

import { forecastGridOf, forecastJob } from '../frames/forecast';
import { idOf, makeFrame, type Timeline } from '../frames/frame';
import type { StoredScan } from '../frames/image';
import type { Grid } from '../grid/geometry';
import { pickHistory } from '../nowcast';

import type { CheckReport } from './check-report';
import { createChecker } from './checker';
import { frameTimes, usualStepMinutes } from './frame-times';
import { describeSource, isStale, REACH, type SourceContext } from './source';

type Nowcast = Pick<Timeline, 'nowcast' | 'forecast'>;

const NO_NOWCAST: Nowcast = { nowcast: [], forecast: undefined };

export interface Sequence {
  /** Takes scans, oldest first, and serves the sound ones with their nowcast. One call at a time. */
  publish: (scans: readonly StoredScan[]) => Promise<void>;
  timeline: () => Timeline | null;
  /** The time of the newest sound scan that was served, however old. */
  newest: () => number | undefined;
  checks: () => CheckReport;
}

export function createSequence(
  grid: Grid,
  about: Pick<RadarSource, 'kind' | 'credit'>,
  { workers, frameCache, now }: SourceContext,
  warn: (text: string) => void,
): Sequence {
  const forecastGrid = forecastGridOf(grid);
  const checker = createChecker(grid, workers, warn);
  let newest: number | undefined;
  let served: Timeline | undefined;
  let latest: { basis: string; result: Nowcast } | undefined;

  async function forecastFrom(scans: readonly StoredScan[]): Promise<Nowcast> {
    const job = isStale(scans, now()) ? null : forecastJob(grid, [...scans]);
    if (!job) return NO_NOWCAST;
    const history = scans.filter(({ time }) => job.history.some((used) => used.time === time));
    const basis = idOf(history.map(({ time, image }) => [time, image.digest]));
    if (basis !== latest?.basis) {
      const { steps, ...forecast } = await workers.makeForecast(job);
      const nowcast = steps.map(({ time, image, ...odds }) =>
        makeFrame({ time, image, odds }, forecastGrid, basis),
      );
      latest = { basis, result: { nowcast, forecast } };
    }
    return latest.result;
  }

  async function publish(unchecked: readonly StoredScan[]): Promise<void> {
    const times = await checker.judge(unchecked);
    const shown = frameTimes(times);
    const scans = await checker.repaired([...shown, ...pickHistory(times)]);
    const past = scans.flatMap((scan) => (shown.includes(scan.time) ? makeFrame(scan, grid) : []));
    const stepMinutes = usualStepMinutes(unchecked.map(({ time }) => time));
    const source = describeSource(grid, { ...about, stepMinutes });
    let ahead = NO_NOWCAST;
    try {
      ahead = await forecastFrom(scans);
    } finally {
      // The scans are served even where their nowcast failed.
      frameCache.keep([...(served?.past ?? []), ...(served?.nowcast ?? [])], now);
      frameCache.keep(ahead.nowcast, () => times.at(-1)! + OLDEST_USABLE_SCAN);
      frameCache.keep(past, ({ time }) => time + REACH);
      served = { source, past, ...ahead };
      newest = times.at(-1) ?? newest;
    }
  }

  function timeline(): Timeline | null {
    const past = served?.past.filter(({ time }) => time >= now() - REACH) ?? [];
    if (!served || past.length === 0) return null;
    return { ...served, past, ...(isStale(past, now()) && NO_NOWCAST) };
  }

  return { publish, timeline, newest: () => newest, checks: checker.report };
}
