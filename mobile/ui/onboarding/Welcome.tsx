import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { useTheme } from '../kit/theme';

const CLOUD = 'M62 128a24 24 0 0 1 3-48 36 36 0 0 1 69-6 27 27 0 0 1 2 54Z';

/** A shower passing over radar rings, with the sun behind it. */
export function Welcome(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={220} viewBox="0 0 200 200">
      <Circle cx={100} cy={100} r={98} fill={colors.accent} opacity={0.1} />
      <Circle cx={100} cy={100} r={76} fill={colors.accent} opacity={0.16} />
      <Circle cx={136} cy={66} r={27} fill={colors.sunGlyph} />
      <Path d={CLOUD} fill={colors.onSky} />
      <G stroke={colors.rain} strokeWidth={6} strokeLinecap="round">
        {[78, 102, 126].map((x) => (
          <Line key={x} x1={x} y1={141} x2={x - 6} y2={157} />
        ))}
      </G>
    </Svg>
  );
}
