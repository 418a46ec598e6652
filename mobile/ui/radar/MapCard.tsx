import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/core/geo';
import type { Place } from '@/core/places';
import { scanTimeOf } from '@/core/radar/frame-list';
import { caveatOf, describeMotion, gapLabel, isMoving } from '@/core/radar/labels';
import { awaited, isMapWhole, type Playback, type PlaybackEvent } from '@/core/radar/playback';
import { SECOND } from '@/core/time';
import { useNow } from '@/state/clock';
import { selectPlace, usePlaceName, usePlaces } from '@/state/places';
import type { Tap } from '@/state/radar/tapped-spot';
import type { RadarView } from '@/state/radar/use-radar-view';
import { useMeasures } from '@/state/settings';
import { MAP_COLORS } from '@/theme/map';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';

import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';
import { Touchable } from '../kit/Touchable';

import { FrameLabel } from './FrameLabel';
import { Hatching } from './Hatching';
import { Legend } from './Legend';
import { MapFoot } from './map/MapFoot';
import { marksOf, tappedPlace } from './map/marks';
import { type MapControls, rainLayers } from './map/plan';
import { RainMap } from './map/RainMap';
import { MapButtons } from './MapButtons';
import { MAP_TEXT_SCALE, MapChip } from './MapChip';
import { useLasted } from './use-lasted';

/** For a backend that doesn't name its deepest zoom. */
const USUAL_TILE_ZOOM = 7;

/** Tiles usually come sooner, and a veil would flash at every pan. */
const VEIL_AFTER = 1.5 * SECOND;

function BackButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.back}>
      <MapChip style={styles.oneLine}>
        <Icon glyph={ArrowUUpLeftIcon} size={16} color="link" weight="bold" />
        <Text
          variant="label"
          color="link"
          maxScale={MAP_TEXT_SCALE}
          numberOfLines={1}
          style={styles.shrinks}
        >
          Back to {name}
        </Text>
      </MapChip>
    </Touchable>
  );
}

interface MapCardProps {
  place: Place;
  view: RadarView;
  tap: Tap;
  playback: Playback;
  send: (event: PlaybackEvent) => void;
  expanded: boolean;
  onExpand: (expanded: boolean) => void;
  /** A message that stands over the map. */
  children: ReactNode;
}

export function MapCard({
  place,
  view: { frameList, frames, scene, clock },
  tap: { position, spot, choose, clear },
  playback,
  send,
  expanded,
  onExpand,
  children,
}: MapCardProps): ReactNode {
  const { water, land } = MAP_COLORS[useTheme().scheme];
  const { wind } = useMeasures();
  const now = useNow();
  const places = usePlaces();
  const name = usePlaceName(place);
  const map = useRef<MapControls>(null);
  const veiled = useLasted(!isMapWhole(playback) && !playback.mapless, VEIL_AFTER);

  const { answer, motion } = scene;
  const marks = useMemo(
    () => marksOf(places, place, position, isMoving(motion) ? motion : null),
    [places, place, position, motion],
  );
  const source = frameList?.source ?? null;
  const frame = playback.shown ?? playback.frames[playback.index];
  const spoken = [
    `Rain around ${spot?.name ?? name}`,
    motion && describeMotion(motion, wind, 'spoken'),
    answer?.sentence.summary,
  ];

  const { lat, lon } = place;
  useEffect(() => {
    map.current?.flyTo({ lat, lon });
  }, [lat, lon]);

  const recentre = useCallback(() => {
    clear();
    map.current?.flyTo({ lat, lon });
  }, [clear, lat, lon]);
  const zoom = useCallback((levels: number) => map.current?.zoomBy(levels), []);

  const onPress = (pressed: Coordinates, level: number): void => {
    const tapped = tappedPlace(places, pressed, level);
    if (tapped) {
      selectPlace(tapped.id);
      clear();
    } else if (frameList?.id) void choose(pressed, frameList);
  };

  return (
    <View
      testID="map-card"
      style={[styles.card, expanded && styles.expanded, { backgroundColor: water }]}
    >
      <RainMap
        ref={map}
        label={spoken.filter(Boolean).join('. ')}
        start={place}
        layers={rainLayers(playback)}
        tileZoom={source?.maxZoom ?? USUAL_TILE_ZOOM}
        marks={marks}
        onEvent={send}
        onPress={onPress}
      />
      {/* Where rain is missing, a clear map would pass for a dry one. */}
      {veiled && (
        <View testID="map-veil" style={[styles.veil, { backgroundColor: `${land}80` }]}>
          <Hatching gap={10} />
        </View>
      )}
      <View style={styles.overlay}>
        <View style={styles.corners}>
          <View style={styles.labels}>
            {frame && (
              <FrameLabel
                frame={frame}
                clock={clock}
                caveat={source && caveatOf(source, scanTimeOf(frames), now)}
                buffering={awaited(playback) !== undefined}
              />
            )}
            {spot && <BackButton name={name} onPress={recentre} />}
          </View>
          {!playback.mapless && (
            <MapButtons
              expanded={expanded}
              onExpand={onExpand}
              onRecentre={recentre}
              onZoom={zoom}
            />
          )}
        </View>
        <View style={styles.keys}>
          {!playback.mapless && <MapFoot />}
          {children ?? <Legend gap={gapLabel(source)} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 200, overflow: 'hidden', borderRadius: RADIUS.card },
  expanded: { borderRadius: 0 },
  veil: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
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
  labels: { flex: 1, alignItems: 'flex-start', gap: SPACE.xxs, pointerEvents: 'box-none' },
  keys: { gap: SPACE.xs, pointerEvents: 'box-none' },
  back: { maxWidth: '100%', minHeight: SIZE.touch, justifyContent: 'center' },
  oneLine: { flexWrap: 'nowrap' },
  shrinks: { flexShrink: 1 },
});
