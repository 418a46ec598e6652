/** The backend's replies as the app holds them: one row of frames, and the rain in them. */

import { MINUTE } from '../../time';
import type { FramesReply, PointReply, RadarSource } from '../api';
import { LATE_AFTER, OLDEST_USABLE_SCAN, type RainSeries, sampleAt } from '../rain/series';

export interface MapFrame {
  time: number;
  /**
   * A tile address with `{z}`, `{x}` and `{y}`. Frames that look the same may share one. Null for
   * a moment of which only the graph knows.
   */
  tiles: string | null;
  forecast: boolean;
}

export interface FrameList extends Pick<FramesReply, 'id' | 'source' | 'unavailable'> {
  /** In rising time. */
  frames: MapFrame[];
  /** The rain at the spot that was asked for, with a sample for each frame. */
  series: RainSeries | null;
}

export function seriesOf({ source, scanTime, series, motion }: PointReply): RainSeries | null {
  if (scanTime === undefined || series.length === 0) return null;
  return { basis: source?.kind === 'model' ? 'model' : 'radar', samples: series, scanTime, motion };
}

export function frameListOf(reply: FramesReply): FrameList {
  const { id, source, unavailable, host, past, nowcast } = reply;
  const frames = [...past, ...nowcast].map(({ time, path }, index) => ({
    time,
    tiles: `${host}${path}/{z}/{x}/{y}.png`,
    forecast: index >= past.length,
  }));
  frames.sort((a, b) => a.time - b.time);
  return { id, source, unavailable, frames, series: seriesOf(reply) };
}

/** The latest frame that is not a forecast. */
function latestScanIndex(frames: readonly MapFrame[]): number {
  return Math.max(0, frames.filter((frame) => !frame.forecast).length - 1);
}

export function scanTimeOf(frames: readonly MapFrame[]): number {
  return frames[latestScanIndex(frames)]?.time ?? 0;
}

/** Too old to say anything about the present. */
export function isScanExpired(scanTime: number, now: number): boolean {
  return now - scanTime > OLDEST_USABLE_SCAN;
}

/** Older than its source should be. */
export function isScanLate(source: RadarSource, scanTime: number, now: number): boolean {
  const late = now - scanTime > source.stepMinutes * MINUTE + LATE_AFTER;
  return late || isScanExpired(scanTime, now);
}

/** The list's series, if it is from a radar that sees the spot at this instant. */
export function freshRadar(frameList: FrameList | undefined, now: number): RainSeries | null {
  const series = frameList?.series;
  if (series?.basis !== 'radar' || isScanExpired(series.scanTime, now)) return null;
  return typeof sampleAt(series.samples, now)?.mmPerHour === 'number' ? series : null;
}
