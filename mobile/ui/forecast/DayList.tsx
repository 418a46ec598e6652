import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dayName, formatDate, localDate, shortWeekday } from '@/core/time';
import { format, PERCENT, speak } from '@/core/units';
import { type DayName, nameDay } from '@/core/weather/day-names';
import { type Day, daysFrom } from '@/core/weather/forecast';
import type { Snapshot } from '@/core/weather/snapshot';
import { useNow } from '@/state/app/clock';
import { useMeasures } from '@/state/settings';
import { SPACE } from '@/theme/metrics';

import type { Span } from '../chart/geometry';
import { Section } from '../kit/Card';
import { Rows } from '../kit/Row';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';
import { Touchable } from '../kit/Touchable';
import { WeatherGlyph } from '../kit/WeatherGlyph';

import { chanceColor } from './chance-color';
import { RangeBar } from './RangeBar';

const DAYS = 10;
/** Without a basis, a phone measures the growing bar as a whole row wide, and wraps it. */
const RANGE_WIDTH = 112;

interface DayListProps {
  placeId: string;
  snapshot: Snapshot;
}

export const DayList = memo(function DayList({ placeId, snapshot }: DayListProps): ReactNode {
  const now = useNow();
  const today = localDate(now, snapshot.zone);
  const days = daysFrom(snapshot, now).slice(0, DAYS);
  const extremes = days.flatMap((day) => [day.minC, day.maxC]).filter((value) => value !== null);
  const span: Span = [Math.min(...extremes), Math.max(...extremes)];
  if (days.length === 0) return null;

  return (
    <Section title={days.length === 1 ? '1 day' : `${days.length} days`}>
      <Rows>
        {/* By position, so that a place on another date fills the same rows. */}
        {days.map((day, index) => (
          <DayRow
            key={index}
            day={day}
            name={nameDay(snapshot, day)}
            today={today}
            span={span}
            onPress={() => router.push(`/day/${placeId}/${day.date}`)}
          />
        ))}
      </Rows>
    </Section>
  );
});

interface DayRowProps {
  day: Day;
  name: DayName;
  today: string;
  span: Span;
  onPress: () => void;
}

function DayRow({ day, name, today, span, onPress }: DayRowProps): ReactNode {
  const { fontScale } = useTheme();
  const { temperature } = useMeasures();
  const width = (points: number): object => ({ minWidth: points * fontScale });
  const spoken = [
    `${dayName(day.date, today)} ${formatDate(day.date)}`,
    name.label,
    `low ${speak(day.minC, temperature)}`,
    `high ${speak(day.maxC, temperature)}`,
    `chance of precipitation ${speak(day.precipProbMaxPct, PERCENT)}`,
  ];

  return (
    <Touchable testID="day" spoken={spoken.join(', ')} onPress={onPress} style={styles.row}>
      <View style={styles.group}>
        <Text variant="row" style={width(56)}>
          {day.date === today ? 'Today' : `${shortWeekday(day.date)} ${Number(day.date.slice(8))}`}
        </Text>
        <WeatherGlyph symbol={name.symbol} />
        <Text
          variant="caption"
          color={chanceColor(day.precipProbMaxPct, name.symbol)}
          style={width(35)}
        >
          {format(day.precipProbMaxPct, PERCENT)}
        </Text>
      </View>
      <View style={[styles.group, styles.range, { flexBasis: RANGE_WIDTH * fontScale }]}>
        <Text variant="row" color="low" align="right" style={width(32)}>
          {format(day.minC, temperature)}
        </Text>
        <RangeBar low={day.minC} high={day.maxC} span={span} />
        <Text variant="row" color="high" align="right" style={width(32)}>
          {format(day.maxC, temperature)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xs,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  range: { flexGrow: 1 },
});
