import type { ReactNode } from 'react';

import { momentAt } from '@/core/readings/moment';
import { dayName, formatDate, localDate } from '@/core/time';
import { hoursFrom } from '@/core/weather/forecast';
import { useNow } from '@/state/app/clock';
import { useMeasures } from '@/state/settings';

import { ForecastPage } from '../forecast/ForecastPage';
import { HourRows } from '../forecast/HourRows';
import { Section } from '../kit/Card';

import { HourlyChart } from './HourlyChart';

const HOURS = 48;

export function HourlyScreen(): ReactNode {
  const now = useNow();
  const measures = useMeasures();
  return (
    <ForecastPage title={`Next ${HOURS} hours`}>
      {(snapshot) => {
        const hours = hoursFrom(snapshot, now, HOURS);
        const dateOf = (time: number): string => localDate(time, snapshot.zone);
        return (
          <>
            <HourlyChart hours={hours} present={momentAt(snapshot, now, measures)} />
            {[...new Set(hours.map(({ time }) => dateOf(time)))].map((date) => (
              <Section key={date} title={`${dayName(date, dateOf(now))} ${formatDate(date)}`}>
                <HourRows
                  hours={hours.filter(({ time }) => dateOf(time) === date)}
                  zone={snapshot.zone}
                />
              </Section>
            ))}
          </>
        );
      }}
    </ForecastPage>
  );
}
