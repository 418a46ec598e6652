import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { formatHour } from '@/core/time';
import { format, PERCENT, speak } from '@/core/units';
import { conditionOf } from '@/core/weather/codes';
import { type Conditions, hoursFrom } from '@/core/weather/forecast';
import type { Snapshot } from '@/core/weather/snapshot';
import { useNow } from '@/state/app/clock';
import { useClock, useMeasures } from '@/state/settings';
import { RADIUS, SPACE } from '@/theme/metrics';

import { Card } from '../kit/Card';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { WeatherGlyph } from '../kit/WeatherGlyph';

import { chanceColor } from './chance-color';

const HOURS = 24;
const LEAST_HOUR_WIDTH = 54;

interface ComingHoursProps {
  placeId: string;
  snapshot: Snapshot;
  /** What the header shows, which the first hour repeats. */
  conditions: Conditions;
}

export const ComingHours = memo(function ComingHours({
  placeId,
  snapshot,
  conditions,
}: ComingHoursProps): ReactNode {
  const now = useNow();
  const clock = useClock(snapshot.zone);
  const { temperature } = useMeasures();

  return (
    <Card flush role="group" aria-label="Next 24 hours" style={styles.card}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {hoursFrom(snapshot, now, HOURS).map((hour, index) => {
          const isNow = hour.time <= now;
          const { tempC, code, isDay } = isNow ? conditions : hour;
          const time = isNow ? 'Now' : formatHour(hour.time, clock);
          const { label, sky } = conditionOf(code);
          const chance = `chance of precipitation ${speak(hour.precipProbPct, PERCENT)}`;
          return (
            <Touchable
              key={index}
              testID="hour"
              spoken={[time, label, speak(tempC, temperature), chance].join(', ')}
              accessibilityHint="Opens the next 48 hours"
              onPress={() => router.push(`/hourly/${placeId}`)}
              style={styles.hour}
            >
              <Text variant="caption">{time}</Text>
              <WeatherGlyph code={code} isDay={isDay} />
              <Text variant="row">{format(tempC, temperature)}</Text>
              <Text variant="caption" color={chanceColor(hour.precipProbPct, sky)}>
                {format(hour.precipProbPct, PERCENT)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  strip: { padding: SPACE.xs },
  hour: {
    minWidth: LEAST_HOUR_WIDTH,
    alignItems: 'center',
    gap: SPACE.xxs,
    padding: SPACE.sm,
    borderRadius: RADIUS.cell,
  },
});
