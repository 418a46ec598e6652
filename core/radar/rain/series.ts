/** The rain at one place through time, from radar or from the place's own forecast. */

import { nearestIndex } from '../../lists';
import { classify, type Scale } from '../../numbers';
import { MINUTE } from '../../time';
import { quartersOf } from '../../weather/forecast';
import type { Snapshot } from '../../weather/snapshot';
import { HEAVY_RAIN_MM_PER_HOUR } from '../../weather/thresholds';
import type { Motion, RainSample } from '../api';

/** From here the map shows colour. */
export const TRACE_MM_PER_HOUR = 0.1;
/** From here it is called rain. */
export const RAIN_MM_PER_HOUR = 0.5;

/** A scan is fresh for its feed's step and this long. After that it is late. */
export const LATE_AFTER = 20 * MINUTE;
/** An older scan gives no nowcast. */
export const OLDEST_USABLE_SCAN = 45 * MINUTE;

/** A sample further than this from an instant says nothing about it. */
const NEAR = 8 * MINUTE;

export type Intensity = 'Light' | 'Moderate' | 'Heavy';

export const INTENSITIES: Scale<{ from: number; word: Intensity }> = [
  { from: TRACE_MM_PER_HOUR, word: 'Light' },
  { from: 2.5, word: 'Moderate' },
  { from: HEAVY_RAIN_MM_PER_HOUR, word: 'Heavy' },
];

export type Sample = RainSample;

export type Known<Item extends Sample> = Item & { mmPerHour: number };

export interface RainSeries {
  basis: 'radar' | 'model';
  samples: Sample[];
  /** The latest scan, or a model's present step. Samples after it are forecasts. */
  scanTime: number;
  motion?: Motion | null;
}

export function intensityOf(mmPerHour: number): Intensity {
  return classify(INTENSITIES, mmPerHour).word;
}

/** Each sample stands at the start of its quarter of an hour. */
export function forecastSamples(snapshot: Snapshot): Sample[] {
  return quartersOf(snapshot).map((quarter) => ({ ...quarter, chance: null }));
}

export function sampleAt<Item extends Sample>(
  samples: readonly Item[],
  instant: number,
): Item | undefined {
  const times = samples.map(({ time }) => time);
  const sample = samples[nearestIndex(times, instant)];
  return sample && Math.abs(sample.time - instant) <= NEAR ? sample : undefined;
}

/** From the sample for the instant up to the first unknown one. */
export function knownFrom<Item extends Sample>(
  samples: readonly Item[],
  instant: number,
): Known<Item>[] {
  const first = sampleAt(samples, instant);
  const known: Known<Item>[] = [];
  for (const sample of first ? samples.slice(samples.indexOf(first)) : []) {
    if (sample.mmPerHour === null) break;
    known.push({ ...sample, mmPerHour: sample.mmPerHour });
  }
  return known;
}
