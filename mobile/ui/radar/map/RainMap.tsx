import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';

import { clamp } from '@/core/numbers';

import { useTheme } from '../../kit/theme';
import { MAP_TEXT_SCALE } from '../MapChip';

import { MapCanvas } from './MapCanvas';
import { pinColorOf } from './pin-fill';
import type { MapCamera, MapPadding, RainMapProps } from './plan';
import { useMarksWithNamesake } from './use-namesake';
import {
  closestZoom,
  forgetView,
  type MapView,
  noteDestination,
  openingView,
  restingView,
  WORLD_ZOOM,
} from './view';

const UNCOVERED: MapPadding = { top: 0, bottom: 0 };

/** The base map, with the rain's frames and the marks on it. It fills its parent. */
export function RainMap({
  ref,
  padding = UNCOVERED,
  pinMmPerHour = null,
  ...props
}: RainMapProps): ReactNode {
  const { scheme, fontScale } = useTheme();
  const look = { scheme, textScale: Math.min(fontScale, MAP_TEXT_SCALE) };
  const marks = useMarksWithNamesake(props.marks);
  const camera = useRef<MapCamera>(null);

  const moveTo = (view: MapView): void => {
    noteDestination(view);
    camera.current?.moveTo(view);
  };

  useImperativeHandle(ref, () => ({
    flyTo: (center) => moveTo(openingView(center)),
    zoomBy(levels) {
      const view = restingView(props.start);
      moveTo({ ...view, zoom: clamp(view.zoom + levels, WORLD_ZOOM, closestZoom(props.start)) });
    },
  }));

  useEffect(() => forgetView, []);

  // A new look makes a new map: on phones, a change of style would drop the marks.
  return (
    <MapCanvas
      key={`${scheme}-${look.textScale}`}
      {...props}
      ref={camera}
      look={look}
      padding={{ top: Math.round(padding.top), bottom: Math.round(padding.bottom) }}
      marks={marks}
      pinColor={pinMmPerHour === null ? null : pinColorOf(pinMmPerHour, look)}
    />
  );
}
