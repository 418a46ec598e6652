import { type ReactNode, useEffect } from 'react';

import { useTheme } from '../../kit/theme';
import { MAP_TEXT_SCALE } from '../MapChip';

import { MapCanvas } from './MapCanvas';
import type { RainMapProps } from './plan';
import { useMarksWithNamesake } from './use-namesake';
import { setMapView } from './view';

/** The base map, with the rain's frames and the marks on it. It fills its parent. */
export function RainMap(props: RainMapProps): ReactNode {
  const { scheme, fontScale } = useTheme();
  const textScale = Math.min(fontScale, MAP_TEXT_SCALE);
  const marks = useMarksWithNamesake(props.marks);

  useEffect(() => () => setMapView(null), []);

  // A new look makes a new map: on phones, a change of style would drop the marks.
  return (
    <MapCanvas
      key={`${scheme}-${textScale}`}
      {...props}
      marks={marks}
      look={{ scheme, textScale }}
    />
  );
}
