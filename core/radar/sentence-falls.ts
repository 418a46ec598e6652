/** Radar says how much falls. The forecast says what it is. */

import { conditionOf } from '../weather/codes';
import { conditionsAt, hoursFrom } from '../weather/forecast';
import type { Snapshot, Value } from '../weather/snapshot';

export type Falls = 'rain' | 'snow' | 'freezingRain';

const FREEZING_CODES = [56, 57, 66, 67];
/** Radar can see a shower that the forecast lacks. Below this, that is snow. */
const HARD_FROST_C = -2;

export function fallsIn(hour: { code: Value; tempC: Value; snowCm?: Value }): Falls {
  if (FREEZING_CODES.includes(hour.code ?? 0)) return 'freezingRain';
  const { sky } = conditionOf(hour.code);
  const isFrozen = sky !== 'rain' && (hour.tempC ?? 0) < HARD_FROST_C;
  return sky === 'snow' || (hour.snowCm ?? 0) > 0 || isFrozen ? 'snow' : 'rain';
}

export function fallsAt(snapshot: Snapshot | null, instant: number): Falls {
  const [hour] = snapshot ? hoursFrom(snapshot, instant, 1) : [];
  return hour ? fallsIn(hour) : 'rain';
}

/** A drizzle can be too fine to show in a quarter hour's sum, and still be the present weather. */
export function isNamedFalling(snapshot: Snapshot | null, now: number): boolean {
  const sky = snapshot && conditionOf(conditionsAt(snapshot, now).code).sky;
  return sky === 'rain' || sky === 'ice' || sky === 'snow';
}
