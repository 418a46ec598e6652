import { ArrowsInIcon } from 'phosphor-react-native/src/icons/ArrowsIn';
import { ArrowsOutIcon } from 'phosphor-react-native/src/icons/ArrowsOut';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { memo, type ReactNode, type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { coarsen, type Coordinates, wrapLongitude } from '@/core/geo';
import type { Place } from '@/core/places';
import type { RadarSource } from '@/core/radar/api';
import { awaited, type Playback, type PlaybackEvent } from '@/core/radar/playback';
import { selectPlace, usePlaces } from '@/state/places';
import { MAP_COLORS } from '@/theme/map';
import { RADIUS, SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';
import { useTheme } from '../kit/theme';

import { FrameLabel } from './FrameLabel';
import { Legend } from './Legend';
import { type MapControls, marksOf, rainLayers, tappedPlace } from './map/plan';
import { RainMap } from './map/RainMap';
import { Probe } from './Probe';

/** For a backend that doesn't name its deepest zoom. */
const USUAL_TILE_ZOOM = 7;

interface MapButtonsProps {
  map: RefObject<MapControls | null>;
  place: Place;
  expanded: boolean;
  onExpand: (expanded: boolean) => void;
}

const MapButtons = memo(function MapButtons({
  map,
  place,
  expanded,
  onExpand,
}: MapButtonsProps): ReactNode {
  return (
    <View style={styles.stack}>
      <IconButton
        label={expanded ? 'Leave full screen' : 'Full screen'}
        glyph={expanded ? ArrowsInIcon : ArrowsOutIcon}
        floating
        onPress={() => onExpand(!expanded)}
      />
      <IconButton
        label="Zoom in"
        glyph={PlusIcon}
        floating
        onPress={() => map.current?.zoomBy(1)}
      />
      <IconButton
        label="Zoom out"
        glyph={MinusIcon}
        floating
        onPress={() => map.current?.zoomBy(-1)}
      />
      <IconButton
        label="Recentre"
        glyph={CrosshairIcon}
        floating
        onPress={() => map.current?.flyTo(place)}
      />
    </View>
  );
});

interface MapCardProps extends Omit<MapButtonsProps, 'map'> {
  zone: string;
  source: RadarSource | null;
  playback: Playback;
  send: (event: PlaybackEvent) => void;
  active: boolean;
  /** A message that stands over the map. */
  children: ReactNode;
}

export function MapCard({
  place,
  zone,
  source,
  playback,
  send,
  active,
  expanded,
  onExpand,
  children,
}: MapCardProps): ReactNode {
  const { scheme } = useTheme();
  const { top } = useSafeAreaInsets();
  const places = usePlaces();
  const map = useRef<MapControls>(null);
  const [tap, setTap] = useState<{ placeId: string; spot: Coordinates }>();
  const probe = tap?.placeId === place.id ? tap.spot : null;
  const marks = useMemo(() => marksOf(places, place, probe), [places, place, probe]);
  const frame = playback.shown ?? playback.frames[playback.index];

  const { lat, lon } = place;
  useEffect(() => {
    map.current?.flyTo({ lat, lon });
  }, [lat, lon]);

  const onPress = (pressed: Coordinates, zoom: number): void => {
    const spot = coarsen({ lat: pressed.lat, lon: wrapLongitude(pressed.lon) });
    const tapped = tappedPlace(places, spot, zoom);
    if (tapped) selectPlace(tapped.id);
    setTap(tapped ? undefined : { placeId: place.id, spot });
  };

  return (
    <View
      style={[
        styles.card,
        expanded && styles.expanded,
        { backgroundColor: MAP_COLORS[scheme].water },
      ]}
    >
      <RainMap
        ref={map}
        start={place}
        layers={rainLayers(playback)}
        tileZoom={source?.maxZoom ?? USUAL_TILE_ZOOM}
        marks={marks}
        onEvent={send}
        onPress={onPress}
      />
      <View style={[styles.overlay, expanded && { marginTop: top }]}>
        <View style={styles.corners}>
          <View style={[styles.stack, styles.labels]}>
            {frame && (
              <FrameLabel frame={frame} zone={zone} buffering={awaited(playback) !== undefined} />
            )}
            {frame && probe && <Probe spot={probe} time={frame.time} active={active} />}
          </View>
          {!playback.mapless && (
            <MapButtons map={map} place={place} expanded={expanded} onExpand={onExpand} />
          )}
        </View>
        {children ?? (frame && <Legend gap={source?.kind === 'model' ? 'no data' : 'no radar'} />)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 340, overflow: 'hidden', borderRadius: RADIUS.card },
  expanded: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  overlay: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACE.sm,
    padding: SPACE.md,
    pointerEvents: 'box-none',
  },
  corners: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  stack: { gap: SPACE.sm, pointerEvents: 'box-none' },
  labels: { flex: 1 },
});
