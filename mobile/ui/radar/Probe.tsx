import type { ReactNode } from 'react';

import type { Coordinates } from '@/core/geo';
import { describeRate, sampleAt, samplesOf } from '@/core/radar/rain';
import { usePointSeries } from '@/state/radar/queries';
import { useMeasures } from '@/state/settings';

import { Text } from '../kit/Text';

import { MAP_TEXT_SCALE, MapChip } from './MapChip';

/** The rain at a tapped spot, in the frame that the map shows. */
export function Probe({
  spot,
  time,
  active,
}: {
  spot: Coordinates;
  time: number;
  active: boolean;
}): ReactNode {
  const { rainRate } = useMeasures();
  const point = usePointSeries(spot, active);
  const rate = sampleAt(samplesOf(point), time)?.mmPerHour ?? null;
  return (
    <MapChip>
      <Text testID="radar-probe" variant="caption" color="body" maxScale={MAP_TEXT_SCALE}>
        At the ring: {point ? describeRate(rate, rainRate, 'text') : '…'}
      </Text>
    </MapChip>
  );
}
