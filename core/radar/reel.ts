import { MINUTE, SECOND } from '../time';

import type { Frame, FrameList, RadarSource } from './api';

const LATE_AFTER_MINUTES = 20;

export interface ReelFrame {
  time: number;
  /** A tile address with `{z}`, `{x}` and `{y}`. Frames that look the same may share one. */
  tiles: string;
  forecast: boolean;
}

/** The frames of a list, in one row of rising time. */
export function reelOf({ host, past, nowcast }: FrameList): ReelFrame[] {
  const convert = (forecast: boolean) => (frame: Frame) => ({
    time: frame.time * SECOND,
    tiles: `${host}${frame.path}/{z}/{x}/{y}.png`,
    forecast,
  });
  return [...past.map(convert(false)), ...nowcast.map(convert(true))].sort(
    (a, b) => a.time - b.time,
  );
}

/** The latest frame that is not a forecast. */
export function latestScanIndex(frames: readonly ReelFrame[]): number {
  return Math.max(0, frames.filter((frame) => !frame.forecast).length - 1);
}

export function isScanLate(source: RadarSource, scanTime: number, now: number): boolean {
  return (
    source.kind !== 'model' && now - scanTime > (source.stepMinutes + LATE_AFTER_MINUTES) * MINUTE
  );
}
