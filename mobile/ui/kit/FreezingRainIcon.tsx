import type { IconProps } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

const CLOUD = 'M72 140a46 46 0 0 1 0-92q9 0 17 3A66 66 0 1 1 156 140Z';
const STREAKS = 'M70 166l-14 24M196 166l-14 24';
const CRYSTAL = 'M126 164v72M95 182l62 36M95 218l62-36';

/** Rain around an ice crystal, on the icon set's own grid. The set has no such icon. */
export function FreezingRainIcon({ size, color }: IconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 256 256">
      <Path d={CLOUD} fill={color} />
      <Path d={STREAKS + CRYSTAL} stroke={color} strokeWidth={16} strokeLinecap="round" />
    </Svg>
  );
}
