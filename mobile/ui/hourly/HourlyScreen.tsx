import type { ReactNode } from 'react';

import { momentAt } from '@/core/readings/moment';
import { hoursFrom } from '@/core/weather/forecast';
import { useNow } from '@/state/clock';
import { useMeasures } from '@/state/settings';

import { ForecastPage } from '../forecast/ForecastPage';
import { HourRows } from '../forecast/HourRows';

import { HourlyChart } from './HourlyChart';

const HOURS = 48;

export function HourlyScreen(): ReactNode {
  const now = useNow();
  const measures = useMeasures();
  return (
    <ForecastPage title={`Next ${HOURS} hours`}>
      {(snapshot) => {
        const hours = hoursFrom(snapshot, now, HOURS);
        return (
          <>
            <HourlyChart hours={hours} present={momentAt(snapshot, now, measures)} />
            <HourRows hours={hours} zone={snapshot.zone} />
          </>
        );
      }}
    </ForecastPage>
  );
}
