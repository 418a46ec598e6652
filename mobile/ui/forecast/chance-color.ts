import type { WeatherSymbol } from '@/core/weather/day-names';
import type { Value } from '@/core/weather/snapshot';
import type { ColorName } from '@/theme/colors';

const STANDS_OUT_FROM_PCT = 30;

/** A small chance stays quiet, so that the wet hours and days can be picked out at a glance. */
export function chanceColor(chance: Value, symbol: WeatherSymbol): ColorName {
  if (symbol === 'ice') return 'ice';
  return (chance ?? 0) >= STANDS_OUT_FROM_PCT ? 'link' : 'muted';
}
