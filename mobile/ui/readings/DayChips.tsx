import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { type ChartDay, describeDay, nameDate } from '@/core/readings/days';
import type { Moment } from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';
import { addDays, dayName, localDate, shortWeekday } from '@/core/time';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';
import { Touchable } from '../kit/Touchable';

import { HazardMark } from './HazardMark';

interface ChipProps {
  reading: Reading;
  present: Moment;
  day: ChartDay;
  chosen: boolean;
  /** Null for the present. */
  onPick: (time: number | null) => void;
}

const DayChip = memo(function DayChip({
  reading,
  present,
  day,
  chosen,
  onPick,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { date } = day;
  const today = localDate(present.time, present.snapshot.zone);
  const { hazard, focus } = describeDay(reading, present, day);
  const marked = hazard && date >= today;
  const label =
    date < addDays(today, 1)
      ? dayName(date, today)
      : `${shortWeekday(date)} ${Number(date.slice(-2))}`;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      spoken={nameDate(date, present) + (marked ? ', with a warning' : '')}
      haptic
      onPress={() => onPick(date === today ? null : focus.time)}
      style={styles.target}
    >
      <View style={[styles.chip, marked && styles.marked, chosen && styles.chosen]}>
        {marked && <HazardMark size={13} color={chosen ? 'onButton' : 'warning'} />}
        <Text
          variant="label"
          maxScale={1.5}
          color={chosen ? 'onButton' : marked ? 'warning' : 'body'}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

interface DayChipsProps extends Pick<ChipProps, 'reading' | 'present' | 'onPick'> {
  days: ChartDay[];
  shown: ChartDay;
}

/** The days to choose from. A mark shows which of them bring this reading's hazard. */
export const DayChips = memo(function DayChips({ days, shown, ...chip }: DayChipsProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {days.map((day) => (
        <DayChip key={day.date} day={day} chosen={day === shown} {...chip} />
      ))}
    </ScrollView>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { marginHorizontal: -SPACE.lg },
  chips: { gap: SPACE.xs + SPACE.xxs, paddingHorizontal: SPACE.lg },
  target: { minHeight: SIZE.touch, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.page,
  },
  marked: { backgroundColor: colors.warningWash },
  chosen: { backgroundColor: colors.button },
}));
