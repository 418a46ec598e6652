import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/core/places';
import { isStalled } from '@/core/radar/playback';
import { statusOf } from '@/core/radar/status';
import { useSelectedPlace } from '@/state/places';
import { useIsForeground, useIsOnline } from '@/state/queries';
import { refreshRadar } from '@/state/radar/queries';
import { useTap } from '@/state/radar/tapped-spot';
import { usePlayback } from '@/state/radar/use-playback';
import { useRadarView } from '@/state/radar/use-radar-view';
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

function PlaceRadar({ place }: { place: Place }): ReactNode {
  const online = useIsOnline();
  const focused = useIsFocused();
  const active = useIsForeground() && focused;
  const { margins, padding, panel, isCramped, setFolded } = useScreenLayout();
  const map = useRef<RadarMapControls>(null);

  const [range, setRange] = useRange(place, focused);
  const tap = useTap(place, focused);
  const view = useRadarView(place, tap, range, active);
  const [playback, send] = usePlayback(view, `${place.id} ${range}`, active);
  const { list, loading } = view;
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
  const rangeSwitch = <RangeSwitch range={range} onChange={setRange} floating={panel.isNarrow} />;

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
          <View style={styles.labels}>
            {panel.isNarrow && rangeSwitch}
            <SourceLabels view={view} />
            {tap.name !== null && <BackButton place={place} onPress={recentre} />}
          </View>
          <MapButtons
            view={view}
            hasMap={!mapless}
            inRow={isCramped}
            onRecentre={recentre}
            onZoom={(levels) => map.current?.zoomBy(levels)}
          />
        </View>
        {status && <RadarStatus status={status} onRetry={retry} />}
        <View style={styles.dock}>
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
  labels: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  dock: { gap: SPACE.xs, pointerEvents: 'box-none' },
});
