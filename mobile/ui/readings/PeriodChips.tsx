import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Moment } from '@/core/readings/moment';
import { namePeriod, type Period } from '@/core/readings/periods';
import type { Reading } from '@/core/readings/reading';
import { warningIn } from '@/core/readings/story';
import { shortWeekday } from '@/core/time';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';
import { Touchable } from '../kit/Touchable';

import { HazardMark } from './HazardMark';

interface PeriodChipProps {
  reading: Reading;
  present: Moment;
  period: Period;
  chosen: boolean;
  onPick: (period: Period) => void;
}

function PeriodChip({ reading, present, period, chosen, onPick }: PeriodChipProps): ReactNode {
  const styles = useStyles();
  const { date, span } = period;
  const isLater = date !== null && span[0] > present.time;
  const warning = date !== null && span[1] > present.time ? warningIn(reading, period) : undefined;
  const name = namePeriod(period, present);
  const ink = chosen ? 'onButton' : warning ? 'warning' : 'body';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      spoken={warning ? `${name}, with a warning: ${warning.name.toLowerCase()}` : name}
      haptic
      onPress={() => onPick(period)}
      style={styles.target}
    >
      <View
        style={[styles.chip, warning?.level === 'danger' && styles.tinted, chosen && styles.chosen]}
      >
        {warning?.level === 'danger' && <HazardMark size={13} color={ink} />}
        {warning?.level === 'caution' && <View style={[styles.dot, chosen && styles.chosenDot]} />}
        <Text variant="label" maxScale={1.5} color={ink}>
          {isLater ? `${shortWeekday(date)} ${Number(date.slice(-2))}` : name}
        </Text>
      </View>
    </Touchable>
  );
}

interface PeriodChipsProps extends Pick<PeriodChipProps, 'reading' | 'present' | 'onPick'> {
  periods: readonly Period[];
  shown: Period;
}

/** A day with this reading's danger has the mark, and one with its caution a dot. */
export function PeriodChips({ periods, shown, ...chip }: PeriodChipsProps): ReactNode {
  const styles = useStyles();
  const isPast = ({ span }: Period): boolean => span[1] <= chip.present.time;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {[...periods.filter(isPast), ...periods.filter((each) => !isPast(each))].map((period) => (
        <PeriodChip key={period.date} period={period} chosen={period === shown} {...chip} />
      ))}
    </ScrollView>
  );
}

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
  tinted: { backgroundColor: colors.warningWash },
  chosen: { backgroundColor: colors.button },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.warning },
  chosenDot: { backgroundColor: colors.onButton },
}));
