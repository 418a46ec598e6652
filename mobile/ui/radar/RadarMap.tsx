import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/core/geo';
import { type Place, sharedCoordinates } from '@/core/places';
import { describeMotion, isMoving } from '@/core/radar/frames/words';
import { isMapWhole, type Playback, type PlaybackEvent } from '@/core/radar/playback';
import { SECOND } from '@/core/time';
import { selectPlace, usePlaceName, usePlaces } from '@/state/places';
import type { Tap } from '@/state/radar/tapped-spot';
import type { RadarView } from '@/state/radar/use-radar-view';
import { useMeasures } from '@/state/settings';
import { MAP_COLORS } from '@/theme/map';

import { useTheme } from '../kit/theme';

import { Hatching } from './Hatching';
import { marksOf, tappedPlace } from './map/marks';
import { type MapControls, rainLayers } from './map/plan';
import { RainMap } from './map/RainMap';
import { useLasted } from './use-lasted';
import type { ScreenLayout } from './use-screen-layout';

/** For a backend that doesn't name its deepest zoom. */
const USUAL_TILE_ZOOM = 7;

/** Tiles usually come sooner, and a veil would flash at every pan. */
const VEIL_AFTER = 1.5 * SECOND;

export interface RadarMapControls extends Pick<MapControls, 'zoomBy'> {
  recentre: () => void;
}

interface RadarMapProps {
  ref: Ref<RadarMapControls>;
  place: Place;
  view: RadarView;
  tap: Tap;
  playback: Playback;
  send: (event: PlaybackEvent) => void;
  padding: ScreenLayout['padding'];
  focused: boolean;
}

/** The current location is read at rounded coordinates, and a pin stands where it is read. */
const pinned = (place: Place): Place => ({ ...place, ...sharedCoordinates(place) });

/** The map behind the whole screen, with the user's places on it. */
export function RadarMap({
  ref,
  place,
  view: { list, basis, steps, outlook, motion },
  tap,
  playback,
  send,
  padding,
  focused,
}: RadarMapProps): ReactNode {
  const { water, land } = MAP_COLORS[useTheme().scheme];
  const { wind } = useMeasures();
  const places = usePlaces();
  const name = usePlaceName(place);
  const map = useRef<MapControls>(null);
  const { shown, mapless } = playback;
  const isLate = useLasted(!isMapWhole(playback), VEIL_AFTER);

  const { lat, lon } = sharedCoordinates(place);
  const ring = tap.name === null ? null : tap.position;
  const marks = useMemo(
    () => marksOf(places.map(pinned), pinned(place), ring, isMoving(motion) ? motion : null),
    [places, place, ring, motion],
  );

  const recentre = (): void => map.current?.flyTo({ lat, lon });
  useImperativeHandle(ref, () => ({ recentre, zoomBy: (levels) => map.current?.zoomBy(levels) }));

  // A spot that has just been saved is in sight already, at a zoom that the user chose.
  const arrive = useEffectEvent(() => tap.position ?? recentre());
  useEffect(() => {
    if (focused) arrive();
  }, [lat, lon, focused]);

  const onPress = (pressed: Coordinates, zoom: number): void => {
    const tapped = tappedPlace(places.map(pinned), pressed, zoom);
    if (tapped) {
      selectPlace(tapped.id);
      tap.clear();
    } else if (list?.id) void tap.choose(pressed, list);
  };

  const spoken = [
    `Rain around ${tap.name ?? name}`,
    motion && describeMotion(motion, wind, 'spoken'),
    outlook?.spoken,
  ];
  const atPin = basis === 'model' && !ring ? steps.find(({ time }) => time === shown?.time) : null;

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: water }]}>
      <RainMap
        ref={map}
        label={spoken.filter(Boolean).join('. ')}
        start={{ lat, lon }}
        padding={padding}
        layers={rainLayers(playback)}
        tileZoom={list?.source?.maxZoom ?? USUAL_TILE_ZOOM}
        marks={marks}
        pinMmPerHour={atPin?.mmPerHour}
        onEvent={send}
        onPress={onPress}
      />
      {/* Where rain is missing, a clear map would pass for a dry one. */}
      {!mapless && (isLate || (shown?.tiles === null && list)) && (
        <View testID="map-veil" style={[styles.veil, { backgroundColor: `${land}80` }]}>
          <Hatching gap={10} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ veil: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
