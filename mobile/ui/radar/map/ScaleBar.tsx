import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { kmPerPoint } from '@/core/base-map';
import { amount, fromMetric, type Measure, toMetric } from '@/core/units';
import { useMeasures } from '@/state/settings';
import { MAP_COLORS } from '@/theme/map';

import { useTheme } from '../../kit/theme';

import { MapNote } from './MapNote';
import { type MapView, useMapView } from './view';

const LONGEST_POINTS = 84;

/** The longest round distance that fits, and its length on the screen. */
function scaleOf({ zoom, lat }: MapView, distance: Measure): { metres: number; points: number } {
  const metresPerPoint = 1000 * kmPerPoint(zoom, lat);
  const most = fromMetric(LONGEST_POINTS * metresPerPoint, distance);
  const power = 10 ** Math.floor(Math.log10(most));
  const shown = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  const metres = toMetric(shown, distance);
  return { metres, points: Math.round(metres / metresPerPoint) };
}

export function ScaleBar(): ReactNode {
  const { town } = MAP_COLORS[useTheme().scheme];
  const { distance } = useMeasures();
  const scale = useMapView(useShallow(({ view }) => view && scaleOf(view, distance)));
  if (!scale) return null;

  const { value, symbol } = amount(scale.metres, distance);
  return (
    <MapNote isVisualOnly testID="map-scale" text={`${value} ${symbol}`}>
      <View
        testID="map-scale-bar"
        style={[styles.bar, { width: scale.points, borderColor: town }]}
      />
    </MapNote>
  );
}

const styles = StyleSheet.create({ bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 } });
