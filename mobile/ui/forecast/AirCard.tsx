import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONCENTRATION, DASH, format } from '@/core/units';
import { airAt, type AirQuality, aqiBand } from '@/core/weather/air';
import { useNow } from '@/state/app/clock';
import type { Weather } from '@/state/weather';
import { SPACE } from '@/theme/metrics';

import { Button } from '../kit/Button';
import { Card, Section } from '../kit/Card';
import { Text } from '../kit/Text';

import { AqiBadge } from './AqiBadge';
import { explainProblem } from './explain-problem';

export function AirCard({ air }: { air: Weather<AirQuality> }): ReactNode {
  const now = useNow();
  const reading = air.data && airAt(air.data, now);
  const usAqi = reading?.usAqi ?? null;
  const missing = air.loading ? 'Loading…' : 'Unavailable';
  // The header already says when the device is offline.
  const problem = air.loading || air.problem === 'offline' ? null : air.problem;

  return (
    <Section
      title="Air quality"
      accessory={<Text variant="caption">US AQI{reading?.estimated && ' · estimated'}</Text>}
    >
      <Card testID="air-quality" style={styles.card}>
        <View accessible style={styles.reading}>
          {usAqi === null ? <Text variant="value">{DASH}</Text> : <AqiBadge usAqi={usAqi} />}
          <View style={styles.words}>
            <Text variant="figure">{usAqi === null ? missing : aqiBand(usAqi).label}</Text>
            {reading && (
              <Text variant="caption">
                PM2.5 {format(reading.pm25, CONCENTRATION)} · NO₂{' '}
                {format(reading.no2, CONCENTRATION)} μg/m³
              </Text>
            )}
          </View>
        </View>
        {problem && (
          <>
            <Text variant="caption" aria-live="polite">
              {`Couldn't update the air quality. ${explainProblem(problem, air.retryAt, now)}`}
            </Text>
            <Button
              label="Retry"
              aria-label="Retry air quality"
              kind="secondary"
              onPress={air.refresh}
            />
          </>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  reading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  words: { flex: 1, gap: SPACE.xxs },
});
