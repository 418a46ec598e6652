import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, localDate, shortWeekday, startOfDate } from '@/core/time';
import { SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';

import type { Span } from './geometry';

/** A day with less of the axis than this has no room for its name. */
const LEAST_SHARE = 0.14;

/** The parts of a span that fall on each local date. */
export function daysOf([from, to]: Span, zone: string): { date: string; span: Span }[] {
  const days = [];
  for (let date = localDate(from, zone); startOfDate(date, zone) < to; date = addDays(date, 1)) {
    const end = Math.min(to, startOfDate(addDays(date, 1), zone));
    days.push({ date, span: [Math.max(from, startOfDate(date, zone)), end] as const });
  }
  return days;
}

export function DayAxis({ span, zone, now }: { span: Span; zone: string; now: number }): ReactNode {
  return (
    <View style={styles.axis}>
      {daysOf(span, zone).map(({ date, span: [from, to] }) => {
        const share = (to - from) / (span[1] - span[0]);
        return (
          <Text key={date} variant="micro" align="center" maxScale={1.2} style={{ flex: share }}>
            {share >= LEAST_SHARE && (date === localDate(now, zone) ? 'Today' : shortWeekday(date))}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ axis: { flexDirection: 'row', marginTop: SPACE.sm } });
