import { memo, type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Pattern, Rect } from 'react-native-svg';

import { NO_RADAR_RGBA } from '@/core/radar/rain/palette';

const [RED, GREEN, BLUE] = NO_RADAR_RGBA;

/** Fills its parent with the stripes that mean "not known", as the map's tiles have them. */
export const Hatching = memo(function Hatching({ gap }: { gap: number }): ReactNode {
  const id = `hatching${useId().replace(/\W/g, '')}`;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Pattern id={id} width={gap} height={gap} patternUnits="userSpaceOnUse">
        <Path d={`M0 ${gap}L${gap} 0`} stroke={`rgb(${RED},${GREEN},${BLUE})`} opacity={0.7} />
      </Pattern>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
});
