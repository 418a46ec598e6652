import type { ReactNode } from 'react';

import type { Place } from '@/core/places';
import { format } from '@/core/units';
import { conditionsAt } from '@/core/weather/forecast';
import type { Snapshot } from '@/core/weather/snapshot';
import { useNow } from '@/state/clock';
import { useMeasures } from '@/state/settings';

import { Card, Section } from '../kit/Card';
import { Text } from '../kit/Text';

interface ReadingsGridProps {
  place: Place;
  name: string;
  snapshot: Snapshot;
}

export function ReadingsGrid({ snapshot }: ReadingsGridProps): ReactNode {
  const { temperature } = useMeasures();
  const { tempC } = conditionsAt(snapshot, useNow());
  return (
    <Section title="Right now">
      <Card testID="reading-temperature">
        <Text variant="value">{format(tempC, temperature)}</Text>
      </Card>
    </Section>
  );
}
