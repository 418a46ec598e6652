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
import type { ReactNode } from 'react';

import { conditionOf, type Sky } from '@/core/weather/codes';
import type { Value } from '@/core/weather/snapshot';

import { type Glyph, Icon, type IconProps } from './Icon';

const LOOKS: Record<Sky, IconProps & { night?: Glyph }> = {
  clear: { glyph: SunIcon, night: MoonIcon, color: 'sunGlyph' },
  partlyCloudy: { glyph: CloudSunIcon, night: CloudMoonIcon, color: 'cloud' },
  overcast: { glyph: CloudIcon, color: 'cloud' },
  fog: { glyph: CloudFogIcon, color: 'cloud' },
  rain: { glyph: CloudRainIcon, color: 'rain' },
  ice: { glyph: CloudRainIcon, color: 'ice' },
  snow: { glyph: SnowflakeIcon, color: 'low', weight: 'bold' },
  thunder: { glyph: CloudLightningIcon, color: 'sun' },
  unknown: { glyph: MinusIcon, color: 'disabled', weight: 'bold' },
};

interface WeatherGlyphProps {
  code: Value;
  /** The provider's flag: 0 at night. */
  isDay?: Value;
  size?: number;
}

export function WeatherGlyph({ code, isDay, size = 26 }: WeatherGlyphProps): ReactNode {
  const { glyph, night = glyph, color, weight = 'fill' } = LOOKS[conditionOf(code).sky];
  return <Icon glyph={isDay === 0 ? night : glyph} size={size} color={color} weight={weight} />;
}
