import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { CloudFogIcon } from 'phosphor-react-native/src/icons/CloudFog';
import { CloudLightningIcon } from 'phosphor-react-native/src/icons/CloudLightning';
import { CloudMoonIcon } from 'phosphor-react-native/src/icons/CloudMoon';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { SnowflakeIcon } from 'phosphor-react-native/src/icons/Snowflake';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { ThermometerColdIcon } from 'phosphor-react-native/src/icons/ThermometerCold';
import { ThermometerHotIcon } from 'phosphor-react-native/src/icons/ThermometerHot';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import type { ReactNode } from 'react';

import { conditionOf } from '@/core/weather/codes';
import type { WeatherSymbol } from '@/core/weather/day-names';
import type { Value } from '@/core/weather/snapshot';

import { FreezingRainIcon } from './FreezingRainIcon';
import { type Glyph, Icon, type IconProps } from './Icon';

const LOOKS: Record<WeatherSymbol, IconProps & { night?: Glyph }> = {
  clear: { glyph: SunIcon, night: MoonIcon, color: 'sunGlyph' },
  partlyCloudy: { glyph: CloudSunIcon, night: CloudMoonIcon, color: 'cloud' },
  overcast: { glyph: CloudIcon, color: 'cloud' },
  fog: { glyph: CloudFogIcon, color: 'cloud' },
  rain: { glyph: CloudRainIcon, color: 'rain' },
  ice: { glyph: FreezingRainIcon, color: 'ice' },
  snow: { glyph: SnowflakeIcon, color: 'low', weight: 'bold' },
  thunder: { glyph: CloudLightningIcon, color: 'sun' },
  gale: { glyph: WindIcon, color: 'warning', weight: 'bold' },
  heat: { glyph: ThermometerHotIcon, color: 'high' },
  cold: { glyph: ThermometerColdIcon, color: 'low' },
  unknown: { glyph: MinusIcon, color: 'disabled', weight: 'bold' },
};

/** An hour has a weather code, and a day has a symbol. */
type WeatherGlyphProps = ({ code: Value } | { symbol: WeatherSymbol }) & {
  /** The provider's flag: 0 at night. */
  isDay?: Value;
  size?: number;
};

export function WeatherGlyph({ isDay, size = 26, ...weather }: WeatherGlyphProps): ReactNode {
  const symbol = 'symbol' in weather ? weather.symbol : conditionOf(weather.code).sky;
  const { glyph, night = glyph, color, weight = 'fill' } = LOOKS[symbol];
  return <Icon glyph={isDay === 0 ? night : glyph} size={size} color={color} weight={weight} />;
}
