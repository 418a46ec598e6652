import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactNode } from 'react';

import { selectPlace, usePlaces } from '@/state/places';
import { useLocate } from '@/state/places/use-locate';

import { IconButton } from '../kit/Button';

export function LocateButton({ active }: { active: boolean }): ReactNode {
  const [locating, locate] = useLocate();
  const [first] = usePlaces();
  return (
    <IconButton
      label="Use my location"
      glyph={NavigationArrowIcon}
      color={active ? 'link' : 'muted'}
      weight={active ? 'fill' : 'bold'}
      disabled={locating}
      onPress={() => {
        // The last position shows at once, while a new fix is on its way.
        if (first?.isCurrent) selectPlace(first.id);
        void locate();
      }}
    />
  );
}
