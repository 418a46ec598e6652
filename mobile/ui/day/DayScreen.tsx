import { useLocalSearchParams } from 'expo-router';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { type Clock, formatDate, formatTime, weekdayName } from '@/core/time';
import { DASH, format, INDEX, PERCENT } from '@/core/units';
import { nameDay } from '@/core/weather/day-names';
import { gustsAndSnowOf } from '@/core/weather/days';
import { type Day, daylightOf, dayOn, hoursOn, POLAR_WORDS } from '@/core/weather/forecast';
import type { Snapshot } from '@/core/weather/snapshot';
import { useNow } from '@/state/app/clock';
import { useClock, useMeasures } from '@/state/settings';

import { ForecastPage } from '../forecast/ForecastPage';
import { HourRows } from '../forecast/HourRows';
import { Section } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { Row, Rows } from '../kit/Row';
import { Text } from '../kit/Text';
import { NotFoundScreen } from '../shell/NotFoundScreen';

type Figure = [label: string, value: string];

function sunFigures(day: Day, clock: Clock): Figure[] {
  const daylight = daylightOf(day);
  if (daylight.kind === 'unknown') return [['Sun', DASH]];
  if (daylight.kind !== 'normal') return [['Sun', POLAR_WORDS[daylight.kind]]];
  return [
    ['Sunrise', formatTime(daylight.sunrise, clock)],
    ['Sunset', formatTime(daylight.sunset, clock)],
  ];
}

function DayDetail({ snapshot, date }: { snapshot: Snapshot; date: string }): ReactNode {
  const { temperature, rain, snow, wind } = useMeasures();
  const clock = useClock(snapshot.zone);
  const day = dayOn(snapshot, date, useNow());
  if (!day) {
    return (
      <Notice
        glyph={CalendarXIcon}
        title="No forecast for this day"
        message="The forecast reaches from yesterday to nine days ahead."
      />
    );
  }

  const hours = hoursOn(snapshot, date);
  const { gustMaxKmh, snowSumCm } = gustsAndSnowOf(hours);
  const snowfall: Figure[] = snowSumCm ? [['Snowfall', format(snowSumCm, snow)]] : [];
  const figures: Figure[] = [
    ['Weather', nameDay(snapshot, day).label],
    ['High', format(day.maxC, temperature)],
    ['Low', format(day.minC, temperature)],
    ['Precipitation', format(day.precipSumMm, rain)],
    ...snowfall,
    ['Chance of precipitation', format(day.precipProbMaxPct, PERCENT)],
    ['Strongest wind', format(day.windMaxKmh, wind)],
    ['Strongest gusts', format(gustMaxKmh, wind)],
    ['Highest UV index', format(day.uvMax, INDEX)],
    ...sunFigures(day, clock),
  ];
  return (
    <>
      <Rows>
        {figures.map(([label, value]) => (
          <Row key={label} label={label}>
            <Text>{value === DASH ? `${DASH} Unavailable` : value}</Text>
          </Row>
        ))}
      </Rows>
      <Section title="Hour by hour">
        <HourRows hours={hours} zone={snapshot.zone} />
      </Section>
    </>
  );
}

export function DayScreen(): ReactNode {
  const { data: date } = z.iso.date().safeParse(useLocalSearchParams().date);
  if (!date) return <NotFoundScreen message="This link names no date." />;
  return (
    <ForecastPage title={`${weekdayName(date)} ${formatDate(date)}`}>
      {(snapshot) => <DayDetail snapshot={snapshot} date={date} />}
    </ForecastPage>
  );
}
