import type { ReactNode } from 'react';

import { formatDayAndTime } from '@/core/time';
import type { Snapshot } from '@/core/weather/snapshot';
import { useNow } from '@/state/clock';
import { useMeasures } from '@/state/settings';
import type { Weather } from '@/state/weather';

import { Chip } from '../kit/Chip';

export function UpdatedChip({ forecast }: { forecast: Weather<Snapshot> }): ReactNode {
  const now = useNow();
  const { timeFormat } = useMeasures();
  const { data: snapshot, behind } = forecast;
  if (!snapshot || !behind) return null;

  const when = formatDayAndTime(snapshot.fetchedAt, now, { zone: snapshot.zone, timeFormat });
  return <Chip>{`Updated ${when} · offline`}</Chip>;
}
