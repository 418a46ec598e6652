import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/core/places';
import type { FrameRange } from '@/core/radar/api';
import { statusOf } from '@/core/radar/frames/status';
import { isStalled } from '@/core/radar/playback';
import { useIsForeground, useIsOnline } from '@/state/network/query-client';
import { useSelectedPlace } from '@/state/places';
import { refreshRadar } from '@/state/radar/queries';
import { type Tap, useTap } from '@/state/radar/tapped-spot';
import { usePlayback } from '@/state/radar/use-playback';
import { type RadarView, useRadarView } from '@/state/radar/use-radar-view';
import { useRange } from '@/state/radar/use-range';
import { SPACE } from '@/theme/metrics';

import { layout } from '../kit/layout';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

import { AnswerCard } from './AnswerCard';
import { MapFoot } from './map/MapFoot';
import { MapButtons } from './MapButtons';
import { BackButton, SourceLabels } from './MapLabels';
import { PlaybackPanel } from './panel/PlaybackPanel';
import { RangeSwitch } from './panel/RangeSwitch';
import { RadarMap, type RadarMapControls } from './RadarMap';
import { RadarStatus } from './RadarStatus';
import { useScreenLayout } from './use-screen-layout';

export function RadarScreen(): ReactNode {
  const place = useSelectedPlace();
  return place ? <PlaceRadar place={place} /> : <NoPlacesScreen title="Radar" />;
}

/** Holds what a step of playback leaves unchanged, so that a step redraws only map and panel. */
function PlaceRadar({ place }: { place: Place }): ReactNode {
  const focused = useIsFocused();
  const active = useIsForeground() && focused;
  const [range, setRange] = useRange(place, focused);
  const tap = useTap(place, focused);
  const view = useRadarView(place, tap, range, active);
  return (
    <Player
      place={place}
      view={view}
      tap={tap}
      focused={focused}
      active={active}
      onRange={setRange}
    />
  );
}

interface PlayerProps {
  place: Place;
  view: RadarView;
  tap: Tap;
  /** The tab is open. It is `active` while the app is in front too. */
  focused: boolean;
  active: boolean;
  onRange: (range: FrameRange) => void;
}

function Player({ place, view, tap, focused, active, onRange }: PlayerProps): ReactNode {
  const online = useIsOnline();
  const { margins, padding, panel, isCramped, setFolded } = useScreenLayout();
  const map = useRef<RadarMapControls>(null);
  const { range, list, loading } = view;
  const [playback, send] = usePlayback(view, `${place.id} ${range}`, active);
  const { mapless } = playback;

  const stalled = isStalled(playback);
  // Tiles also stop coming when the backend has dropped the list's frames.
  useEffect(() => {
    if (stalled) void refreshRadar();
  }, [stalled]);

  const status = statusOf({ online, failed: view.failed || stalled, loading, list, mapless });
  const retry = (): Promise<void> => {
    send({ type: 'timedOut' });
    return refreshRadar();
  };
  const recentre = (): void => {
    tap.clear();
    map.current?.recentre();
  };
  const zoom = (levels: number): void => map.current?.zoomBy(levels);

  const back = tap.name !== null && <BackButton place={place} onPress={recentre} />;
  const rangeSwitch = <RangeSwitch range={range} onChange={onRange} floating={panel.isNarrow} />;

  return (
    <View role="main" testID="map-card" style={layout.fill}>
      <RadarMap
        ref={map}
        place={place}
        view={view}
        tap={tap}
        playback={playback}
        send={send}
        padding={padding}
        focused={focused}
      />
      <View style={[layout.column, styles.overlay, margins]}>
        <AnswerCard place={place} view={view} tap={tap} />
        <View style={styles.tools}>
          <View style={styles.corner}>{panel.isNarrow ? rangeSwitch : back}</View>
          <MapButtons
            view={view}
            hasMap={!mapless}
            inRow={isCramped}
            onRecentre={recentre}
            onZoom={zoom}
          />
        </View>
        {status && <RadarStatus status={status} onRetry={retry} />}
        <View style={styles.dock}>
          <View style={styles.chips}>
            {panel.isNarrow && back}
            <SourceLabels view={view} />
          </View>
          {!mapless && <MapFoot />}
          <PlaybackPanel
            view={view}
            playback={playback}
            send={send}
            size={panel}
            onFold={setFolded}
            accessory={!panel.isNarrow && rangeSwitch}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, gap: SPACE.sm, pointerEvents: 'box-none' },
  tools: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  corner: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACE.xs,
    pointerEvents: 'box-none',
  },
  dock: { gap: SPACE.xs, pointerEvents: 'box-none' },
});
