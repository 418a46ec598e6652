import { useIsFocused } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Place, sharedCoordinates } from '@/core/places';
import { graphSamples } from '@/core/radar/rain';
import { reelOf } from '@/core/radar/reel';
import { rainSentence } from '@/core/radar/sentence';
import { isKnownZone } from '@/core/time';
import { useNow } from '@/state/clock';
import { useSelectedPlace } from '@/state/places';
import { useIsForeground, useIsOnline } from '@/state/queries';
import { useRadar } from '@/state/radar/queries';
import { usePlayback } from '@/state/radar/use-playback';
import { useForecast } from '@/state/weather';
import { SPACE } from '@/theme/metrics';

import { layout, useTabBarRoom } from '../kit/layout';
import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

import { MapCard } from './MapCard';
import { MapCredit } from './MapCredit';
import { RadarStatus, statusOf } from './RadarStatus';
import { detailOf } from './RainCard';
import { TimelineCard } from './TimelineCard';
import { useFullScreen } from './use-full-screen';

export function RadarScreen(): ReactNode {
  const place = useSelectedPlace();
  return place ? <PlaceRadar place={place} /> : <NoPlacesScreen title="Radar" />;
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

  const snapshot = useForecast(place, { cachedOnly: !active }).data;
  const radar = useRadar(sharedCoordinates(place), active);
  const { list, point } = radar.data ?? {};
  const frames = useMemo(() => (list ? reelOf(list) : []), [list]);
  const samples = useMemo(() => graphSamples(point, snapshot), [point, snapshot]);
  const [playback, send] = usePlayback(frames, active);

  const zone = snapshot?.zone ?? (isKnownZone(place.timezone) ? place.timezone : 'UTC');
  const source = list?.source ?? null;
  const sentence = useMemo(
    () => rainSentence({ point, snapshot, zone }, now),
    [point, snapshot, zone, now],
  );
  // Until the radar has answered, the forecast's sentence might be contradicted a moment later.
  const answer = radar.isLoading ? null : sentence;
  const status = statusOf({
    online,
    failed: radar.errorUpdatedAt > radar.dataUpdatedAt,
    list,
    mapless: playback.mapless,
  });

  return (
    <ScrollView
      role="main"
      style={styles.screen}
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        expanded
          ? { paddingBottom: insets.bottom + SPACE.sm }
          : [
              layout.column,
              { paddingTop: insets.top + SPACE.lg, paddingBottom: tabBarRoom - SPACE.xs },
            ],
        styles.tight,
      ]}
    >
      {!expanded && (
        <View style={styles.answer}>
          <Text testID="rain-sentence" variant="subtitle" role="heading" aria-level={1}>
            {answer?.headline ?? 'Radar'}
          </Text>
          <Text variant="label" weight="medium" color="muted" maxScale={1.5}>
            {[place.name, answer && detailOf(answer)].filter(Boolean).join(' · ')}
          </Text>
        </View>
      )}
      <MapCard
        place={place}
        zone={zone}
        source={source}
        playback={playback}
        send={send}
        active={active}
        expanded={expanded}
        onExpand={setExpanded}
      >
        {status && <RadarStatus status={status} onRetry={() => void radar.refetch()} />}
      </MapCard>
      <View style={[expanded && layout.column, styles.tight]}>
        <TimelineCard
          playback={playback}
          send={send}
          samples={samples}
          source={source}
          zone={zone}
        />
        <MapCredit source={source} />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
  tight: { gap: SPACE.sm },
  answer: { gap: SPACE.xxs, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
}));
