/** The rain at one spot through a timeline's frames. */

import type { Coordinates } from '@/core/geo';
import type { PointReply, RainSample } from '@/core/radar/api';
import { RAIN_MM_PER_HOUR } from '@/core/radar/rain/series';

import { forecastReader } from '../frames/forecast';
import type { RainFrame, Timeline } from '../frames/frame';
import { fitToTiles, rateAt } from '../frames/rate';
import { missingTimes } from '../sources/frame-times';

type Rain = Pick<PointReply, 'series' | 'motion'>;

function fitted(sample: RainSample, frame: RainFrame, spot: Coordinates): RainSample {
  const { mmPerHour } = sample;
  return mmPerHour === null ? sample : { ...sample, mmPerHour: fitToTiles(mmPerHour, frame, spot) };
}

/** A rate without a chance, which is all that the model gives. */
function plainSample(frame: RainFrame, spot: Coordinates): RainSample {
  const rate = rateAt(frame, spot);
  return fitted({ time: frame.time, mmPerHour: rate, chance: null }, frame, spot);
}

/** A scan is certain. */
function scanSample(frame: RainFrame, spot: Coordinates): RainSample {
  const { time, mmPerHour } = plainSample(frame, spot);
  return {
    time,
    mmPerHour,
    chance: mmPerHour === null ? null : Number(mmPerHour >= RAIN_MM_PER_HOUR),
  };
}

function modelRain({ past, nowcast }: Timeline, spot: Coordinates): Rain {
  return { series: [...past, ...nowcast].map((frame) => plainSample(frame, spot)), motion: null };
}

/** A gap in the scans has no frames, and a sample that says unknown for each one that it lacks. */
function seenRain({ past, source }: Timeline, spot: Coordinates): RainSample[] {
  const missing = missingTimes(
    past.map(({ time }) => time),
    source.stepMinutes,
  );
  return [
    ...past.map((frame) => scanSample(frame, spot)),
    ...missing.map((time) => ({ time, mmPerHour: null, chance: null })),
  ].sort((a, b) => a.time - b.time);
}

function radarRain(timeline: Timeline, spot: Coordinates): Rain {
  const { nowcast, forecast } = timeline;
  const seen = seenRain(timeline, spot);
  if (!forecast || !nowcast[0]) return { series: seen, motion: null };
  const steps = nowcast.map(({ time, image, odds }) => ({ time, image, ...odds! }));
  const { samples, motion } = forecastReader({ ...forecast, steps }, nowcast[0].grid)(spot);
  const ahead = samples.map((sample, step) => fitted(sample, nowcast[step]!, spot));
  return { series: [...seen, ...ahead], motion };
}

export function rainAt(timeline: Timeline | null, spot: Coordinates | undefined): PointReply {
  const about = { source: timeline?.source ?? null, scanTime: timeline?.past.at(-1)?.time };
  if (!timeline || !spot) return { ...about, series: [], motion: null };
  return {
    ...about,
    ...(timeline.source.kind === 'model' ? modelRain : radarRain)(timeline, spot),
  };
}
