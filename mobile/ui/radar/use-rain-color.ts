import { classify } from '@/core/numbers';
import { RAIN_BANDS } from '@/core/radar/rain/palette';
import { MAP_COLORS } from '@/theme/map';
import { rainColor } from '@/theme/rain';

import { useTheme } from '../kit/theme';

/** Gives the colour that a rate has on the map, over land. */
export function useRainColor(): (mmPerHour: number) => string {
  const { land } = MAP_COLORS[useTheme().scheme];
  return (mmPerHour) => rainColor(classify(RAIN_BANDS, mmPerHour).rgba, land);
}
