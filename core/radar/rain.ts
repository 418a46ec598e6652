/** The rain at one place through time, from radar or from the place's own forecast. */

import { nearestIndex } from '../lists';
import { classify, round, type Scale } from '../numbers';
import { HOUR, MINUTE, SECOND } from '../time';
import { amount, type Measure } from '../units';
import { quartersOf } from '../weather/forecast';
import type { Snapshot } from '../weather/snapshot';
import { HEAVY_RAIN_MM_PER_HOUR } from '../weather/thresholds';

import type { PointSeries, RainSample } from './api';

/** From here the map shows colour. */
export const TRACE_MM_PER_HOUR = 0.1;
/** From here it is called rain. */
export const RAIN_MM_PER_HOUR = 0.5;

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

/** As on the wire, but with its time as an instant. */
export type Sample = RainSample;

export interface RainSeries {
  basis: 'radar' | 'model';
  samples: Sample[];
  /** The latest scan, or a model's present step. Samples after it are forecasts. */
  scanTime: number;
}

export type KnownSample = Sample & { mmPerHour: number };

export function intensityOf(mmPerHour: number): Intensity {
  return classify(INTENSITIES, mmPerHour).word;
}

export function samplesOf(point: PointSeries | undefined): Sample[] {
  return point?.series.map((sample) => ({ ...sample, time: sample.time * SECOND })) ?? [];
}

/** Empty unless the series is from radar, and recent enough to forecast from. */
export function freshRadarSamples(point: PointSeries | undefined, now: number): Sample[] {
  const age = now - (point?.scanTime ?? 0) * SECOND;
  return point?.source?.kind !== 'model' && age <= OLDEST_USABLE_SCAN ? samplesOf(point) : [];
}

/** Each sample stands at the start of its quarter of an hour. */
export function forecastSamples(snapshot: Snapshot): Sample[] {
  return quartersOf(snapshot).map((quarter) => ({ ...quarter, chance: null }));
}

/**
 * A model map is coarse, so under one the graph shows the place's own forecast, as the sentence
 * does. Null without a series.
 */
export function graphSamples(
  point: PointSeries | undefined,
  snapshot: Snapshot | null,
): Sample[] | null {
  if (!point) return null;
  const samples = samplesOf(point);
  if (point.source?.kind !== 'model' || !snapshot) return samples;
  const own = forecastSamples(snapshot);
  return samples.map((sample) => ({
    ...sample,
    mmPerHour: sampleAt(own, sample.time)?.mmPerHour ?? sample.mmPerHour,
  }));
}

export function sampleAt(samples: readonly Sample[], instant: number): Sample | undefined {
  const sample =
    samples[
      nearestIndex(
        samples.map(({ time }) => time),
        instant,
      )
    ];
  return sample && Math.abs(sample.time - instant) <= NEAR ? sample : undefined;
}

/** From the sample for the instant up to the first unknown one. */
export function knownFrom(samples: readonly Sample[], instant: number): KnownSample[] {
  const first = sampleAt(samples, instant);
  const known: KnownSample[] = [];
  for (const sample of first ? samples.slice(samples.indexOf(first)) : []) {
    if (sample.mmPerHour === null) break;
    known.push({ ...sample, mmPerHour: sample.mmPerHour });
  }
  return known;
}

/** The radar's chance in percent for what is left of an hour; null unless it covers all of that. */
export function radarChance(
  samples: readonly Sample[],
  hourStart: number,
  now: number,
): number | null {
  const end = hourStart + HOUR;
  if (hourStart > (samples.at(-1)?.time ?? 0)) return null;
  const known = knownFrom(samples, Math.max(hourStart, now)).filter(({ time }) => time <= end);
  if (end - (known.at(-1)?.time ?? 0) > NEAR) return null;
  return round(100 * Math.max(...known.map(({ chance }) => chance ?? 0)));
}

/** Dry and unknown are different things, and neither is a number. */
export function describeRate(
  mmPerHour: number | null,
  measure: Measure,
  voice: 'text' | 'spoken',
): string {
  if (mmPerHour === null) return 'No radar here';
  if (mmPerHour < TRACE_MM_PER_HOUR) return 'Dry';
  const shown = amount(mmPerHour, measure);
  return shown.value === 0 ? 'A trace' : shown[voice];
}
