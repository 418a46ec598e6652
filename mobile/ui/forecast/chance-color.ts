import type { WeatherSymbol } from '@/core/weather/day-names';
import type { ColorName } from '@/theme/colors';

const WET: Partial<Record<WeatherSymbol, ColorName>> = {
  rain: 'link',
  snow: 'link',
  thunder: 'link',
  ice: 'ice',
};

/** A chance or an amount stands out where the icon beside it shows something falling. */
export const chanceColor = (symbol: WeatherSymbol): ColorName => WET[symbol] ?? 'muted';
