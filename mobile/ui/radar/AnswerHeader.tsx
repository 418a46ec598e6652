import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Place } from '@/core/places';
import { MODEL_LABEL } from '@/core/radar/labels';
import type { RainSentence } from '@/core/radar/sentence';
import { saveSpot, type TappedSpot } from '@/state/radar/tapped-spot';
import { SIZE, SPACE } from '@/theme/metrics';

import { Button } from '../kit/Button';
import { Text } from '../kit/Text';

import { PlaceSwitcher } from './PlaceSwitcher';

/** On a narrower screen the headline is a size smaller, to keep to one line. */
const FULL_SIZE_FROM = 360;

interface AnswerHeaderProps {
  place: Place;
  spot: TappedSpot | null;
  sentence: RainSentence | undefined;
  /** The headline while there is no sentence. */
  fallback: string;
}

/** Whose rain this is, and the answer in words. It keeps its height, so that the map stays put. */
export const AnswerHeader = memo(function AnswerHeader({
  place,
  spot,
  sentence,
  fallback,
}: AnswerHeaderProps): ReactNode {
  const isNarrow = useWindowDimensions().width < FULL_SIZE_FROM;
  return (
    <View style={styles.header}>
      <View style={styles.whose}>
        {spot ? (
          <Text
            testID="spot-name"
            variant="row"
            maxScale={1.5}
            numberOfLines={1}
            style={styles.name}
          >
            {spot.name}
          </Text>
        ) : (
          <PlaceSwitcher place={place} />
        )}
        {sentence?.basis === 'model' && (
          <Text
            variant="label"
            weight="medium"
            color="muted"
            maxScale={1.2}
            numberOfLines={1}
            style={styles.name}
          >
            {`· ${MODEL_LABEL}`}
          </Text>
        )}
        {spot && (
          <Button
            label="Save"
            glyph={PlusIcon}
            kind="plain"
            accessibilityHint="Adds this spot to your places"
            onPress={() => void saveSpot(spot)}
            style={styles.save}
          />
        )}
      </View>
      <View aria-live="polite" style={styles.words}>
        <Text
          testID="rain-sentence"
          variant={isNarrow ? 'value' : 'subtitle'}
          maxScale={1.5}
          role="heading"
          aria-level={1}
        >
          {sentence?.headline ?? fallback}
        </Text>
        <Text testID="rain-detail" variant="label" weight="medium" color="muted" maxScale={1.5}>
          {sentence?.detail ?? '\u00A0'}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingLeft: SPACE.xs, paddingBottom: SPACE.xxs },
  whose: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  name: { flexShrink: 1 },
  save: { marginLeft: 'auto', paddingVertical: 0 },
  // Closes up the air of the button's target above, without taking its touches.
  words: { gap: SPACE.xxs, marginTop: -SPACE.md + SPACE.xxs, pointerEvents: 'none' },
});
