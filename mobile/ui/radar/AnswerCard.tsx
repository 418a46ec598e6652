import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Place } from '@/core/places';
import { isScanExpired, scanTimeOf } from '@/core/radar/frames/list';
import { CHECKING, NO_OUTLOOK } from '@/core/radar/frames/status';
import { gapLabel } from '@/core/radar/frames/words';
import { useNow } from '@/state/app/clock';
import type { Tap } from '@/state/radar/tapped-spot';
import type { RadarView } from '@/state/radar/use-radar-view';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/theme/metrics';

import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { themedStyles, useTheme } from '../kit/theme';
import { Touchable } from '../kit/Touchable';

import { PlaceSwitcher } from './PlaceSwitcher';

/** Larger words would leave no map. */
export const CARD_TEXT_SCALE = 1.5;

/** On a narrower screen the headline is a size smaller, to keep to one line. */
const FULL_SIZE_FROM = 360;

function whyNoAnswer(
  { pending, list, range, frames, steps, nowIndex }: RadarView,
  now: number,
): string {
  if (pending) return CHECKING;
  if (range === '2h' && list?.frames.length && isScanExpired(scanTimeOf(list.frames), now)) {
    return 'Radar is out of date';
  }
  const isHatched = steps.find(({ time }) => time === frames[nowIndex]?.time)?.mmPerHour === null;
  return isHatched ? `${gapLabel(list?.source ?? null)} here` : NO_OUTLOOK;
}

interface AnswerCardProps {
  place: Place;
  view: RadarView;
  tap: Tap;
}

/** Whose rain this is, and the answer in words. Short of room, it scrolls, and the panel stays. */
export function AnswerCard({ place, view, tap }: AnswerCardProps): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const { width } = useWindowDimensions();
  const { fontScale } = useTheme();
  const maxScale = CARD_TEXT_SCALE;
  return (
    <View testID="answer-card" style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.whose}>
          {tap.name === null ? (
            <PlaceSwitcher place={place} />
          ) : (
            <>
              <Text
                testID="spot-name"
                variant="label"
                maxScale={maxScale}
                numberOfLines={1}
                style={styles.name}
              >
                {tap.name}
              </Text>
              <Touchable
                accessibilityHint="Adds this spot to your places"
                onPress={() => void tap.save(view.clock?.zone)}
                style={styles.save}
              >
                <Icon glyph={PlusIcon} size={14} color="link" weight="bold" />
                <Text variant="label" color="link" maxScale={maxScale}>
                  Save
                </Text>
              </Touchable>
            </>
          )}
        </View>
        <View aria-live="polite" style={styles.words}>
          <Text
            testID="rain-sentence"
            variant={width / fontScale < FULL_SIZE_FROM ? 'figure' : 'value'}
            maxScale={maxScale}
            role="heading"
            aria-level={1}
          >
            {view.outlook?.headline ?? whyNoAnswer(view, now)}
          </Text>
          {view.outlook?.detail && (
            <Text
              testID="rain-detail"
              variant="label"
              weight="medium"
              color="muted"
              maxScale={maxScale}
            >
              {view.outlook.detail}
            </Text>
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexShrink: 1,
    minHeight: SIZE.touch,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.floating,
  },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  whose: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flex: 1 },
  save: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  // Closes up the air of the button's target above, without taking its touches.
  words: { gap: SPACE.xxs, marginTop: -SPACE.md + SPACE.xxs, pointerEvents: 'none' },
}));
