import type { ReactNode } from 'react';

import { useIsPositionOld } from '@/state/places/locate';

import { Chip } from '../kit/Chip';

/** Says that the current location may be a town that the user has left. */
export function LastKnownChip(): ReactNode {
  return useIsPositionOld() && <Chip>Last known location · tap the arrow to update</Chip>;
}
