/**
 * A place has one "now". Fresh radar decides whether anything falls there, and how hard; the
 * forecast still says whether that is rain, snow, freezing rain or thunder.
 */

import { round } from '../numbers';
import { HOUR } from '../time';
import { conditionOf } from '../weather/codes';
import type { Conditions, Hour } from '../weather/forecast';
import { isFallingCode } from '../weather/precipitation';
import type { Value } from '../weather/snapshot';

import { outlookOf } from './outlook';
import {
  intensityOf,
  knownFrom,
  RAIN_MM_PER_HOUR,
  type RainSeries,
  sampleAt,
  TRACE_MM_PER_HOUR,
} from './rain';
import { fallsIn } from './sentence-falls';

const OVERCAST = 3;

/** The weather code for each thing that can fall, by its strength. */
const CODES = {
  rain: { Trace: 51, Light: 61, Moderate: 63, Heavy: 65 },
  freezingRain: { Trace: 56, Light: 66, Moderate: 66, Heavy: 67 },
  snow: { Trace: 71, Light: 71, Moderate: 73, Heavy: 75 },
};

const LEAST_RATE = { dry: 0, possible: 0, drizzle: TRACE_MM_PER_HOUR, wet: RAIN_MM_PER_HOUR };

function codeFor(mmPerHour: number, forecast: Conditions | Hour): Value {
  const { sky } = conditionOf(forecast.code);
  if (mmPerHour < TRACE_MM_PER_HOUR) {
    return isFallingCode(forecast.code) ? OVERCAST : forecast.code;
  }
  if (mmPerHour < RAIN_MM_PER_HOUR) return CODES[fallsIn(forecast)].Trace;
  return sky === 'thunder' ? forecast.code : CODES[fallsIn(forecast)][intensityOf(mmPerHour)];
}

/** The present conditions, as the radar sees them. */
export function conditionsByRadar(
  conditions: Conditions,
  radar: RainSeries | null,
  now: number,
): Conditions {
  const outlook = radar && outlookOf(radar, now);
  if (!outlook) return conditions;
  // The words bridge a lone dry frame, and so does the sky.
  const rate = Math.max(outlook.rateNow, LEAST_RATE[outlook.spells[0].kind]);
  return { ...conditions, code: codeFor(rate, conditions) };
}

/** The code, amount and chance for what is left of an hour, where the radar sees all of that. */
export function hourByRadar(hour: Hour, radar: RainSeries | null, now: number): Hour {
  const end = hour.time + HOUR;
  if (!radar || end <= now || hour.time > (radar.samples.at(-1)?.time ?? 0)) return hour;
  const onward = knownFrom(radar.samples, Math.max(hour.time, now));
  if (!sampleAt(onward, end)) return hour;
  const known = onward.filter(({ time }, index) => index === 0 || time < end);
  const rates = known.map(({ mmPerHour }) => mmPerHour);
  const [peak, mean] = [Math.max(...rates), rates.reduce((sum, rate) => sum + rate) / rates.length];
  // A few passing drops don't make a wet hour.
  const isWet = peak >= RAIN_MM_PER_HOUR || mean >= TRACE_MM_PER_HOUR;
  return {
    ...hour,
    code: codeFor(isWet ? peak : 0, hour),
    precipMm: isWet ? (mean * (end - Math.max(hour.time, now))) / HOUR : 0,
    precipProbPct: round(100 * Math.max(...known.map(({ chance }) => chance ?? 0))),
  };
}
