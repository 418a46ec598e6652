import { router } from 'expo-router';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Place } from '@/core/places';
import { radarChance, type Sample } from '@/core/radar/rain';
import { formatClock } from '@/core/time';
import { format, PERCENT, speak } from '@/core/units';
import { conditionOf } from '@/core/weather/codes';
import { conditionsAt, type Hour, hoursFrom } from '@/core/weather/forecast';
import type { Snapshot } from '@/core/weather/snapshot';
import { useNow } from '@/state/clock';
import { useMeasures } from '@/state/settings';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';

import { Card } from '../kit/Card';
import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';
import { Touchable } from '../kit/Touchable';
import { WeatherGlyph } from '../kit/WeatherGlyph';

const HOURS = 24;
const CELL_WIDTH = 60;

interface HourStripProps {
  place: Place;
  snapshot: Snapshot;
  /** Where fresh radar covers an hour, its chance replaces the forecast's. */
  radar: Sample[];
}

export function HourStrip(props: HourStripProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  // The hours out of sight can follow a frame later.
  const later = useDeferredValue(props, null);
  const inSight = Math.ceil(Math.min(width, SIZE.column) / CELL_WIDTH);

  return (
    <Card flush role="group" aria-label="Next 24 hours" style={styles.card}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        <HourCells {...props} from={0} to={inSight} />
        {later && <HourCells {...later} from={inSight} to={HOURS} />}
      </ScrollView>
    </Card>
  );
}

const HourCells = memo(function HourCells({
  place,
  snapshot,
  radar,
  from,
  to,
}: HourStripProps & { from: number; to: number }): ReactNode {
  const now = useNow();
  const { tempC, code, isDay } = conditionsAt(snapshot, now);
  return hoursFrom(snapshot, now, to)
    .slice(from)
    .map((hour, index) => {
      const current = hour.time <= now;
      const precipProbPct = radarChance(radar, hour.time, now) ?? hour.precipProbPct;
      return (
        <HourCell
          key={index}
          hour={{ ...hour, precipProbPct, ...(current && { tempC, code, isDay }) }}
          label={current ? 'Now' : formatClock(hour.time, snapshot.zone)}
          current={current}
          onPress={() => router.push(`/hourly/${place.id}`)}
        />
      );
    });
});

interface HourCellProps {
  hour: Hour;
  label: string;
  current: boolean;
  onPress: () => void;
}

function HourCell({ hour, label, current, onPress }: HourCellProps): ReactNode {
  const styles = useStyles();
  const { temperature } = useMeasures();
  const spoken = [
    label,
    conditionOf(hour.code).label,
    speak(hour.tempC, temperature),
    `chance of precipitation ${speak(hour.precipProbPct, PERCENT)}`,
  ];
  return (
    <Touchable
      testID="hour"
      spoken={spoken.join(', ')}
      accessibilityHint="Opens the next 48 hours"
      onPress={onPress}
      style={[styles.cell, current && styles.current]}
    >
      <Text variant="caption">{label}</Text>
      <WeatherGlyph code={hour.code} isDay={hour.isDay} />
      <Text variant="figure">{format(hour.tempC, temperature)}</Text>
      <Text variant="caption" color={hour.precipProbPct ? 'link' : 'muted'}>
        {format(hour.precipProbPct, PERCENT)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { overflow: 'hidden' },
  strip: { gap: SPACE.xxs, padding: SPACE.sm },
  cell: {
    minWidth: CELL_WIDTH,
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS.cell,
  },
  current: { backgroundColor: colors.wash },
}));
