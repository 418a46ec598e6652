import type { ReactNode } from 'react';

import { formatDayAndTime } from '@/core/time';
import type { Snapshot } from '@/core/weather/snapshot';
import { useNow } from '@/state/app/clock';
import { useIsOnline } from '@/state/network/query-client';
import { useMeasures } from '@/state/settings';
import type { Weather } from '@/state/weather';

import { Chip } from '../kit/Chip';

import { explainProblem } from './explain-problem';

/** The age of weather that can't be renewed and, unless the device is offline, the cause. */
export function UpdatedChip({ forecast }: { forecast: Weather<Snapshot> }): ReactNode {
  const now = useNow();
  const online = useIsOnline();
  const { timeFormat } = useMeasures();
  const { data: snapshot, behind, problem, retryAt } = forecast;
  if (!snapshot || !behind) return null;

  const when = formatDayAndTime(snapshot.fetchedAt, now, { zone: snapshot.zone, timeFormat });
  return (
    <>
      <Chip>{`Updated ${when} · offline`}</Chip>
      {online && problem && <Chip>{explainProblem(problem, retryAt, now)}</Chip>}
    </>
  );
}
