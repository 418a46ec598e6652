/** The rain at one spot through a timeline's frames. */

import type { Coordinates } from '@/core/geo';
import type { PointReply, RainSample } from '@/core/radar/api';
import { RAIN_MM_PER_HOUR } from '@/core/radar/rain';

import { forecastAt } from '../frames/forecast';
import type { RainFrame, Timeline } from '../frames/frame';
import { rateAt } from '../frames/rate';

type Rain = Pick<PointReply, 'series' | 'motion'>;

/** A model's rate comes with no chance of its own. */
function modelSample(frame: RainFrame, spot: Coordinates): RainSample {
  return { time: frame.time, mmPerHour: rateAt(frame, spot), chance: null };
}

/** A scan is certain. */
function scanSample(frame: RainFrame, spot: Coordinates): RainSample {
  const mmPerHour = rateAt(frame, spot);
  const chance = mmPerHour === null ? null : Number(mmPerHour >= RAIN_MM_PER_HOUR);
  return { time: frame.time, mmPerHour, chance };
}

function modelRain({ past, nowcast }: Timeline, spot: Coordinates): Rain {
  return { series: [...past, ...nowcast].map((frame) => modelSample(frame, spot)), motion: null };
}

function radarRain({ past, nowcast, forecast }: Timeline, spot: Coordinates): Rain {
  const seen = past.map((frame) => scanSample(frame, spot));
  if (!forecast || !nowcast[0]) return { series: seen, motion: null };
  const steps = nowcast.map(({ time, image, odds }) => ({ time, image, ...odds! }));
  const { samples, motion } = forecastAt({ ...forecast, steps }, nowcast[0].grid, spot);
  return { series: [...seen, ...samples], motion };
}

export function rainAt(timeline: Timeline | null, spot: Coordinates | undefined): PointReply {
  const about = { source: timeline?.source ?? null, scanTime: timeline?.past.at(-1)?.time };
  if (!timeline || !spot) return { ...about, series: [], motion: null };
  return {
    ...about,
    ...(timeline.source.kind === 'model' ? modelRain : radarRain)(timeline, spot),
  };
}
