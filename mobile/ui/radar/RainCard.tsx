import { router } from 'expo-router';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { SnowflakeIcon } from 'phosphor-react-native/src/icons/Snowflake';
import { UmbrellaSimpleIcon } from 'phosphor-react-native/src/icons/UmbrellaSimple';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasRain, type RainAnswer } from '@/core/radar/answer';
import { MODEL_LABEL } from '@/core/radar/labels';
import type { Clock } from '@/core/time';
import { useNow } from '@/state/clock';
import { SPACE } from '@/theme/metrics';

import { useCardStyle } from '../kit/Card';
import { Row } from '../kit/Row';
import { Touchable } from '../kit/Touchable';

import { SmallGraph } from './graph/SmallGraph';

const GLYPHS = { rain: CloudRainIcon, freezingRain: CloudRainIcon, snow: SnowflakeIcon };

interface RainCardProps {
  /** Null while the radar is being asked. */
  answer: RainAnswer | null;
  clock: Clock;
}

/** The radar's answer, on Home. */
export function RainCard({ answer, clock }: RainCardProps): ReactNode {
  const now = useNow();
  const { headline = 'Checking for rain…', detail, falls, basis } = answer?.sentence ?? {};
  return (
    <Touchable
      testID={answer ? 'rain-card' : 'rain-card-pending'}
      accessibilityHint="Opens the radar"
      onPress={() => router.navigate('/radar')}
      style={[useCardStyle(), styles.card]}
    >
      <Row
        label={headline}
        caption={[detail, basis === 'model' && MODEL_LABEL].filter(Boolean).join(' · ')}
        glyph={falls ? GLYPHS[falls] : UmbrellaSimpleIcon}
        glyphLook={falls ? { size: 28, color: 'rain', weight: 'fill' } : { size: 28 }}
        opens
      />
      {answer && hasRain(answer) && (
        <View style={styles.graph}>
          <SmallGraph answer={answer} now={now} clock={clock} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  graph: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
