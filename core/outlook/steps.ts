/** Radar and quarter hours say how much falls. The forecast's hour says what it is. */

import {
  type Intensity,
  intensityOf,
  RAIN_MM_PER_HOUR,
  type Sample,
  TRACE_MM_PER_HOUR,
} from '../radar/rain/series';
import { HOUR } from '../time';
import { conditionOf } from '../weather/codes';
import { type Hour, hoursFrom } from '../weather/forecast';
import { agreedCode, isFallingCode, precipitationOf } from '../weather/precipitation';
import type { Snapshot, Value } from '../weather/snapshot';

/** From this chance, in percent, the forecast is believed where radar sees nothing. */
const CONFIDENT_PCT = 70;
/** In air this dry, in percent, light rain tends to evaporate on its way down. */
const PARCHED_PCT = 30;

export type Falls = 'rain' | 'snow' | 'freezingRain' | 'thunder';

/** `Fine` is drizzle, or the least of snow. */
export type Strength = 'Fine' | Intensity;

/** What falls, as words can name it. */
export interface Fall {
  falls: Falls;
  /** Null where it varies or isn't known, so that none is promised. */
  strength: Strength | null;
}

export interface Step extends Sample {
  /** What falls, or on a dry step what would. */
  falls: Falls;
  /** Null when the step is dry or unknown. */
  strength: Strength | null;
  /** The weather code of what falls. Null when nothing does. */
  code: Value;
  /** What the forecast is confident of in this hour, if it is something that radar can miss. */
  expected: Fall | null;
  /** The forecast has thunder in this hour. */
  isStormy: boolean;
  /** The air is too dry for this little rain to be sure of reaching the ground. */
  mayEvaporate: boolean;
}

const FALLS = {
  none: 'rain',
  drizzle: 'rain',
  rain: 'rain',
  snow: 'snow',
  freezingDrizzle: 'freezingRain',
  freezingRain: 'freezingRain',
  thunder: 'thunder',
} as const;

/** Snow is graded by its depth, as in the forecast's own hours. */
const SNOW_STRENGTHS: Record<number, Intensity> = { 73: 'Moderate', 75: 'Heavy', 86: 'Heavy' };

export const isStormy = ({ code = null }: { code?: Value }): boolean =>
  conditionOf(code).sky === 'thunder';

/** The hour's kind of weather, at another rate. */
export function atRate(hour: Partial<Hour>, mmPerHour: number): Partial<Hour> {
  const { precipMm, snowCm } = hour;
  // A few drops under a storm cloud are no storm yet.
  const isFringe = mmPerHour < RAIN_MM_PER_HOUR && isStormy(hour);
  return {
    ...hour,
    code: isFringe ? null : hour.code,
    precipMm: mmPerHour,
    snowCm: snowCm && (precipMm ? (snowCm * mmPerHour) / precipMm : snowCm),
  };
}

function expectedIn(hour: Partial<Hour>): Fall | null {
  const { kind } = precipitationOf(hour);
  const isConfident = (hour.precipProbPct ?? 0) >= CONFIDENT_PCT;
  if (!isConfident || ['none', 'rain', 'thunder'].includes(kind)) return null;
  return {
    falls: FALLS[kind],
    strength: kind === 'drizzle' || kind === 'freezingDrizzle' ? 'Fine' : null,
  };
}

function stepOf(sample: Sample, hour: Partial<Hour>): Step {
  const rate = sample.mmPerHour ?? 0;
  const isFalling = rate >= TRACE_MM_PER_HOUR;
  const falling = atRate(hour, isFalling ? rate : RAIN_MM_PER_HOUR);
  const falls = FALLS[precipitationOf(falling).kind];
  const code = isFalling ? agreedCode(falling) : null;
  const ofRain = rate < RAIN_MM_PER_HOUR ? 'Fine' : intensityOf(rate);
  const ofSnow = SNOW_STRENGTHS[code ?? 0] ?? 'Light';
  return {
    ...sample,
    falls,
    strength: isFalling ? (falls === 'snow' ? ofSnow : ofRain) : null,
    code,
    expected: expectedIn(hour),
    isStormy: isStormy(hour),
    mayEvaporate:
      isFalling && intensityOf(rate) === 'Light' && (hour.humidityPct ?? 100) <= PARCHED_PCT,
  };
}

/** The current reading can know what falls where its hour doesn't. */
function withReading(hour: Hour, { current }: Snapshot): Hour {
  if (!current || current.time < hour.time || current.time >= hour.time + HOUR) return hour;
  const knowsBetter =
    isStormy(current) || (isFallingCode(current.code) && !isFallingCode(hour.code));
  return knowsBetter ? { ...hour, code: current.code } : hour;
}

/** Without a forecast, whatever falls is rain. */
export function stepsOf(samples: readonly Sample[], snapshot: Snapshot | null): Step[] {
  const [from = 0, to = 0] = [samples[0]?.time, samples.at(-1)?.time];
  const hours = snapshot
    ? hoursFrom(snapshot, from, (to - from) / HOUR + 1).map((hour) => withReading(hour, snapshot))
    : [];
  return samples.map((sample) => {
    const hour = hours.find(({ time }) => time <= sample.time && sample.time < time + HOUR);
    return stepOf(sample, hour ?? {});
  });
}

/** The forecast's own hours as steps, from the one under way to the same hour tomorrow. */
export function hourSteps(snapshot: Snapshot, now: number): Step[] {
  return hoursFrom(snapshot, now, 25).map((hour) => {
    const { time, precipMm, precipProbPct } = hour;
    const chance = precipProbPct === null ? null : precipProbPct / 100;
    return { ...stepOf({ time, mmPerHour: precipMm, chance }, hour), expected: null };
  });
}
