import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { nearestIndex } from '@/core/lists';
import type { Place } from '@/core/places';
import { hasRain } from '@/core/radar/answer';
import { isScanExpired, scanTimeOf } from '@/core/radar/frame-list';
import { gapLabel } from '@/core/radar/labels';
import { isStalled } from '@/core/radar/playback';
import { statusOf } from '@/core/radar/status';
import { useNow } from '@/state/clock';
import { useSelectedPlace } from '@/state/places';
import { useIsForeground, useIsOnline } from '@/state/queries';
import { refreshRadar } from '@/state/radar/queries';
import { useTap } from '@/state/radar/tapped-spot';
import { usePlayback } from '@/state/radar/use-playback';
import { type RadarView, useRadarView } from '@/state/radar/use-radar-view';
import { SPACE } from '@/theme/metrics';

import { Card } from '../kit/Card';
import { layout, useTabBarRoom } from '../kit/layout';
import { themedStyles } from '../kit/theme';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

import { AnswerHeader } from './AnswerHeader';
import { SmallGraph } from './graph/SmallGraph';
import { MapCard } from './MapCard';
import { MapCredit } from './MapCredit';
import { RadarStatus } from './RadarStatus';
import { TimelineCard, TimelinePlaceholder } from './TimelineCard';
import { useFullScreen } from './use-full-screen';

export function RadarScreen(): ReactNode {
  const place = useSelectedPlace();
  return place ? <PlaceRadar place={place} /> : <NoPlacesScreen title="Radar" />;
}

function whyNoAnswer({ scene, pending, frames, frameList }: RadarView, now: number): string {
  if (pending) return 'Checking for rain…';
  if (frames.length > 0 && isScanExpired(scanTimeOf(frames), now)) return 'Radar is out of date';
  const isHatched =
    scene.samples.find(({ time }) => time === scanTimeOf(frames))?.mmPerHour === null;
  return isHatched ? `${gapLabel(frameList?.source ?? null)} here` : 'Rain outlook unavailable';
}

function PlaceRadar({ place }: { place: Place }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarRoom = useTabBarRoom();
  const now = useNow();
  const online = useIsOnline();
  const focused = useIsFocused();
  const active = useIsForeground() && focused;
  const [expanded, setExpanded] = useFullScreen();

  const tap = useTap(place, focused);
  const view = useRadarView(place, tap.position, active);
  const [playback, send] = usePlayback(
    {
      frames: view.frames,
      nowIndex: nearestIndex(
        view.frames.map(({ time }) => time),
        now,
      ),
    },
    place.id,
    active,
  );
  const { frameList, loading, scene, clock } = view;
  const { answer } = scene;

  const stalled = isStalled(playback);
  // Tiles also stop coming when the backend has dropped the list's frames.
  useEffect(() => {
    if (stalled) void refreshRadar();
  }, [stalled]);

  const failed = view.failed || stalled;
  const status = statusOf({ online, failed, loading, frameList, mapless: playback.mapless });
  const waiting = status?.remedy === 'wait';
  const retry = (): Promise<void> => {
    send({ type: 'timedOut' });
    return refreshRadar();
  };

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView
        role="main"
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: expanded ? insets.bottom + SPACE.sm : tabBarRoom - SPACE.xs },
        ]}
      >
        <View style={layout.column}>
          <AnswerHeader
            place={place}
            spot={tap.spot}
            fallback={whyNoAnswer(view, now)}
            sentence={answer?.sentence}
          />
          {scene.isApart && !waiting && answer && hasRain(answer) && (
            <Card style={styles.apart}>
              <SmallGraph answer={answer} now={now} clock={clock} />
            </Card>
          )}
        </View>
        <View style={[styles.map, !expanded && layout.column]}>
          <MapCard
            place={place}
            view={view}
            tap={tap}
            playback={playback}
            send={send}
            expanded={expanded}
            onExpand={setExpanded}
          >
            {status && <RadarStatus status={status} onRetry={retry} />}
          </MapCard>
        </View>
        <View style={[layout.column, styles.tight]}>
          {waiting && <TimelinePlaceholder />}
          <TimelineCard view={view} playback={playback} send={send} expanded={expanded} />
          <MapCredit source={frameList?.source ?? null} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: SPACE.sm },
  map: { flexGrow: 1 },
  apart: { paddingVertical: SPACE.sm },
  tight: { gap: SPACE.xs },
}));
