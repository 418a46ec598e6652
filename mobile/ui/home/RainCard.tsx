import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Outlook } from '@/core/outlook';
import { CHECKING } from '@/core/radar/frames/status';
import { MODEL_LABEL } from '@/core/radar/frames/words';
import type { Clock } from '@/core/time';
import { useNow } from '@/state/app/clock';
import type { PlaceWeather } from '@/state/weather/place-weather';
import { SPACE } from '@/theme/metrics';

import { useCardStyle } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { RainBars } from '../radar/graph/RainBars';
import { timeScale } from '../radar/graph/scales';
import { TimeAxis } from '../radar/graph/TimeAxis';

/** On a narrower screen the longest headline needs the caret's room to keep to one line. */
const CARET_FROM = 360;

interface SmallGraphProps {
  outlook: Outlook;
  clock: Clock | null;
}

/** The rain ahead, as bars over a clock. The card's spoken text tells the same. */
const SmallGraph = memo(function SmallGraph({
  outlook: { ahead, basis },
  clock,
}: SmallGraphProps): ReactNode {
  const now = useNow();
  const { x } = useMemo(() => timeScale(ahead, basis), [ahead, basis]);
  return (
    <View aria-hidden testID="small-rain-graph" style={styles.graph}>
      <View style={styles.bars}>
        <RainBars steps={ahead} basis={basis} x={x} />
      </View>
      <TimeAxis x={x} now={now} clock={clock} />
    </View>
  );
});

/** The rain sentence, with a graph when something falls. Nothing, if too little is known. */
export function RainCard({ weather }: { weather: PlaceWeather }): ReactNode {
  const card = useCardStyle();
  const { width } = useWindowDimensions();
  const { outlook, pending, clock } = weather;
  if (!outlook && !pending) return null;
  const isModel = outlook?.basis === 'model';
  return (
    <Touchable
      testID={outlook ? 'rain-card' : 'rain-card-pending'}
      spoken={[outlook?.spoken ?? CHECKING, isModel && MODEL_LABEL].filter(Boolean).join('. ')}
      accessibilityHint="Opens the radar"
      onPress={() => router.navigate('/radar')}
      style={[card, styles.card]}
    >
      <View style={styles.row}>
        <View style={styles.words}>
          <View style={styles.headline}>
            <Text testID="rain-headline" variant="figure" style={styles.shrinks}>
              {outlook?.headline ?? CHECKING}
            </Text>
            {isModel && <Text variant="micro">{MODEL_LABEL}</Text>}
          </View>
          {/* The line is kept while waiting, so that the page doesn't jump. */}
          {(outlook?.detail || !outlook) && (
            <Text variant="label" weight="medium" color="muted">
              {outlook?.detail ?? '\u00A0'}
            </Text>
          )}
        </View>
        {width >= CARET_FROM && (
          <Icon glyph={CaretRightIcon} size={16} color="link" weight="bold" />
        )}
      </View>
      {outlook?.falls && <SmallGraph outlook={outlook} clock={clock} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md, paddingHorizontal: SPACE.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1, gap: SPACE.xxs },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  shrinks: { flexShrink: 1 },
  graph: { gap: SPACE.xs, marginHorizontal: SPACE.md },
  bars: { height: 32 },
});
