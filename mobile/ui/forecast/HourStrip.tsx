import { router, useIsFocused } from 'expo-router';
import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Place } from '@/core/places';
import { conditionsByRadar } from '@/core/radar/present';
import { formatHour } from '@/core/time';
import { format, PERCENT, speak } from '@/core/units';
import { conditionOf } from '@/core/weather/codes';
import { type Conditions, conditionsAt, type Hour, hoursFrom } from '@/core/weather/forecast';
import type { Snapshot } from '@/core/weather/snapshot';
import { useNow } from '@/state/clock';
import { useFreshRadar } from '@/state/radar/queries';
import { useClock, useMeasures } from '@/state/settings';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';

import { Card } from '../kit/Card';
import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';
import { Touchable } from '../kit/Touchable';
import { WeatherGlyph } from '../kit/WeatherGlyph';

import { useRadarHours } from './use-radar-hours';

const HOURS = 24;
const CELL_WIDTH = 60;

interface HourStripProps {
  place: Place;
  snapshot: Snapshot;
}

export function HourStrip({ place, snapshot: forecast }: HourStripProps): ReactNode {
  const snapshot = useRadarHours(place, forecast);
  const now = useNow();
  const radar = useFreshRadar(place, useIsFocused());
  const present = useMemo(
    () => conditionsByRadar(conditionsAt(forecast, now), radar, now),
    [forecast, radar, now],
  );
  const props = useMemo(
    () => ({ placeId: place.id, snapshot, present }),
    [place.id, snapshot, present],
  );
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

interface HourCellsProps {
  placeId: string;
  snapshot: Snapshot;
  /** What the header shows. */
  present: Conditions;
  from: number;
  to: number;
}

const HourCells = memo(function HourCells({
  placeId,
  snapshot,
  present: { tempC, code, isDay },
  from,
  to,
}: HourCellsProps): ReactNode {
  const now = useNow();
  const clock = useClock(snapshot.zone);
  return hoursFrom(snapshot, now, to)
    .slice(from)
    .map((hour, index) => {
      const current = hour.time <= now;
      return (
        <HourCell
          key={index}
          hour={current ? { ...hour, tempC, code, isDay } : hour}
          label={current ? 'Now' : formatHour(hour.time, clock)}
          current={current}
          onPress={() => router.push(`/hourly/${placeId}`)}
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
