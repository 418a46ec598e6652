import { router } from 'expo-router';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { SnowflakeIcon } from 'phosphor-react-native/src/icons/Snowflake';
import { UmbrellaSimpleIcon } from 'phosphor-react-native/src/icons/UmbrellaSimple';
import type { ReactNode } from 'react';

import { MODEL_LABEL } from '@/core/radar/labels';
import type { RainSentence } from '@/core/radar/sentence';

import { Card } from '../kit/Card';
import { Row } from '../kit/Row';

const GLYPHS = { rain: CloudRainIcon, snow: SnowflakeIcon, dry: UmbrellaSimpleIcon };

export function detailOf({ detail, basis }: RainSentence): string {
  return [detail, basis === 'model' && MODEL_LABEL].filter(Boolean).join(' · ');
}

/** The radar's answer, on Home. */
export function RainCard({ sentence }: { sentence: RainSentence }): ReactNode {
  return (
    <Card flush testID="rain-card">
      <Row
        label={sentence.headline}
        caption={detailOf(sentence)}
        glyph={GLYPHS[sentence.falls ?? 'dry']}
        glyphLook={sentence.falls ? { size: 28, color: 'rain', weight: 'fill' } : { size: 28 }}
        opens
        onPress={() => router.navigate('/radar')}
      />
    </Card>
  );
}
