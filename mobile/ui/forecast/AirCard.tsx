import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DASH, format, INDEX } from '@/core/units';
import { airAt, type AirQuality, aqiBand } from '@/core/weather/air';
import { useNow } from '@/state/clock';
import type { Weather } from '@/state/weather';
import { SPACE } from '@/theme/metrics';

import { Card, Section } from '../kit/Card';
import { Text } from '../kit/Text';

import { AqiBadge } from './AqiBadge';

export function AirCard({ air }: { air: Weather<AirQuality> }): ReactNode {
  const now = useNow();
  const reading = air.data && airAt(air.data, now);
  const usAqi = reading?.usAqi ?? null;
  const missing = air.loading ? 'Loading…' : 'Unavailable';

  return (
    <Section
      title="Air quality"
      accessory={<Text variant="caption">US AQI{reading?.estimated && ' · estimated'}</Text>}
    >
      <Card accessible testID="air-quality" style={styles.card}>
        {usAqi === null ? <Text variant="value">{DASH}</Text> : <AqiBadge usAqi={usAqi} />}
        <View style={styles.words}>
          <Text variant="figure">{usAqi === null ? missing : aqiBand(usAqi).label}</Text>
          {reading && (
            <Text variant="caption">
              PM2.5 {format(reading.pm25, INDEX)} · NO₂ {format(reading.no2, INDEX)} μg/m³
            </Text>
          )}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  words: { flex: 1, gap: SPACE.xxs },
});
