/** What falls in an hour. The amount says whether and how hard, and the code says what. */

import { round } from '../numbers';

import { conditionOf } from './codes';
import type { Value, Values } from './snapshot';
import {
  FREEZING_C,
  HEAVY_RAIN_MM_PER_HOUR,
  HEAVY_SNOW_CM_PER_HOUR,
  MODERATE_RAIN_MM_PER_HOUR,
  RAIN_FROM_MM_PER_HOUR,
} from './thresholds';

export type PrecipitationKind =
  'none' | 'drizzle' | 'rain' | 'snow' | 'freezingDrizzle' | 'freezingRain' | 'thunder';

/** An hour, or any moment with its amounts as rates per hour. Without amounts, the code decides. */
export type Falling = Partial<Values<'code' | 'precipMm' | 'snowCm' | 'tempC'>>;

export interface Precipitation {
  kind: PrecipitationKind;
  /** The water that arrives as water. The provider's amount has melted snow in it too. */
  liquidMm: Value;
  snowCm: Value;
}

/** The provider's own ratio. */
export const SNOW_CM_PER_MM = 0.7;
const MODERATE_SNOW_CM_PER_HOUR = 0.2;
export const OVERCAST = 3;

const DRIZZLE_CODES = [51, 53, 55, 56, 57];
const RAIN_SHOWER_CODES = [80, 81, 82];
const SNOW_SHOWER_CODES = [85, 86];

const isAmong = (codes: number[], code: Value = null): boolean => codes.includes(code ?? NaN);

/** Whether a code tells of something that falls, rather than of cloud or fog. */
export function isFallingCode(code: Value): boolean {
  return ['rain', 'ice', 'snow', 'thunder'].includes(conditionOf(code).sky);
}

const isFreezing = ({ tempC = null }: Falling): boolean => tempC !== null && tempC < FREEZING_C;

function kindOf(hour: Falling): PrecipitationKind {
  const { code = null, precipMm = null } = hour;
  const snowCm = hour.snowCm ?? 0;
  const { sky } = conditionOf(code);
  if (sky === 'thunder') return 'thunder';
  if (snowCm <= 0 && (precipMm === null ? !isFallingCode(code) : precipMm <= 0)) return 'none';

  const isMostlyLiquid = (precipMm ?? 0) > (2 * snowCm) / SNOW_CM_PER_MM;
  const isCodedLiquid = sky === 'rain' || sky === 'ice';
  // A few flakes in an ice storm don't make it harmless.
  const isIceStorm = sky === 'ice' && isMostlyLiquid;
  const isSnow =
    snowCm > 0
      ? !isIceStorm && (isFreezing(hour) || sky !== 'rain')
      : !isCodedLiquid && isFreezing(hour);
  if (isSnow || sky === 'snow') return 'snow';

  const isFine =
    precipMm === null ? isAmong(DRIZZLE_CODES, code) : precipMm < RAIN_FROM_MM_PER_HOUR;
  if (sky === 'ice' || isFreezing(hour)) return isFine ? 'freezingDrizzle' : 'freezingRain';
  return isFine ? 'drizzle' : 'rain';
}

export function precipitationOf(hour: Falling): Precipitation {
  const { precipMm = null, snowCm = null } = hour;
  const kind = kindOf(hour);
  if (precipMm === null) return { kind, liquidMm: null, snowCm };
  const isAllSnow = kind === 'snow' && (!snowCm || isFreezing(hour));
  if (kind === 'none' || isAllSnow) return { kind, liquidMm: 0, snowCm };
  const liquidMm = Math.max(0, round(precipMm - (snowCm ?? 0) / SNOW_CM_PER_MM, 2));
  return { kind, liquidMm, snowCm };
}

type Strengths = readonly [light: number, moderate: number, heavy: number];

const byRain = (mm: number, [light, moderate, heavy]: Strengths): number =>
  mm >= HEAVY_RAIN_MM_PER_HOUR ? heavy : mm >= MODERATE_RAIN_MM_PER_HOUR ? moderate : light;

const bySnow = (cm: number, [light, moderate, heavy]: Strengths): number =>
  cm >= HEAVY_SNOW_CM_PER_HOUR ? heavy : cm >= MODERATE_SNOW_CM_PER_HOUR ? moderate : light;

/** The weather code that agrees with the amounts. `sky` is for a wet code with nothing to show. */
export function agreedCode(hour: Falling, sky: Value = OVERCAST): Value {
  const { code = null, precipMm = null } = hour;
  const { kind, liquidMm, snowCm } = precipitationOf(hour);
  const isUnmeasured = precipMm === null && !snowCm;
  const codedAs = conditionOf(code).sky;
  switch (kind) {
    case 'none':
      return isFallingCode(code) ? sky : code;
    case 'thunder':
      return code;
    case 'drizzle':
      return isAmong(DRIZZLE_CODES, code) && isUnmeasured ? code : 51;
    case 'freezingDrizzle':
      return 56;
    case 'rain':
      if (liquidMm === null) return code;
      return byRain(liquidMm, isAmong(RAIN_SHOWER_CODES, code) ? [80, 81, 82] : [61, 63, 65]);
    case 'freezingRain':
      return liquidMm === null && codedAs === 'ice' ? code : byRain(liquidMm ?? 0, [66, 66, 67]);
    case 'snow':
      if (isUnmeasured) return code;
      return bySnow(
        snowCm || (precipMm ?? 0) * SNOW_CM_PER_MM,
        isAmong(SNOW_SHOWER_CODES, code) ? [85, 85, 86] : [71, 73, 75],
      );
  }
}
