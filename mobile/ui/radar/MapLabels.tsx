import { Link } from 'expo-router';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/core/places';
import { scanTimeOf } from '@/core/radar/frames/list';
import { caveatOf, MODEL_LABEL } from '@/core/radar/frames/words';
import { useNow } from '@/state/app/clock';
import { usePlaceName } from '@/state/places';
import type { RadarView } from '@/state/radar/use-radar-view';
import { SIZE } from '@/theme/metrics';

import { PROVIDER_SITE } from '../forecast/ProviderCredit';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

import { MAP_TEXT_SCALE, MapChip } from './MapChip';

/** Says so on the map when its rain, or the sentence, is anything but a recent radar's. */
export function SourceLabels({ view }: { view: RadarView }): ReactNode {
  const now = useNow();
  const { list, basis, frames, outlook } = view;
  const caveat = list?.source && caveatOf(list.source, scanTimeOf(list.frames), now);
  const isModel = (basis === 'model' && frames.length > 0) || outlook?.basis === 'model';
  return (
    <>
      {caveat && (
        <View style={styles.untouchable}>
          <MapChip>
            <Text
              testID="map-caveat"
              variant="caption"
              weight="semibold"
              color="body"
              maxScale={MAP_TEXT_SCALE}
            >
              {caveat}
            </Text>
          </MapChip>
        </View>
      )}
      {isModel && (
        <Link href={PROVIDER_SITE} target="_blank" rel="noreferrer" asChild>
          <Touchable role="link" style={styles.slot}>
            <MapChip>
              <Text variant="caption" weight="semibold" color="body" maxScale={MAP_TEXT_SCALE}>
                {MODEL_LABEL}
              </Text>
              <Text variant="caption" color="link" maxScale={MAP_TEXT_SCALE} style={styles.link}>
                Open-Meteo.com
              </Text>
            </MapChip>
          </Touchable>
        </Link>
      )}
    </>
  );
}

export function BackButton({ place, onPress }: { place: Place; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.slot}>
      <MapChip style={styles.oneLine}>
        <Icon glyph={ArrowUUpLeftIcon} size={16} color="link" weight="bold" />
        <Text
          variant="label"
          color="link"
          maxScale={MAP_TEXT_SCALE}
          numberOfLines={1}
          style={styles.shrinks}
        >
          Back to {usePlaceName(place)}
        </Text>
      </MapChip>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { maxWidth: '100%', minHeight: SIZE.touch, justifyContent: 'flex-end' },
  untouchable: { pointerEvents: 'none' },
  link: { textDecorationLine: 'underline' },
  oneLine: { flexWrap: 'nowrap' },
  shrinks: { flexShrink: 1 },
});
