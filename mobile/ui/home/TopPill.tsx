import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '@/core/places';
import { SIZE, SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';
import { FloatingBar } from '../kit/FloatingBar';
import { useTheme } from '../kit/theme';

import { LocateButton } from './LocateButton';
import { PillName } from './PillName';
import { PlaceDots } from './PlaceDots';
import { REFRESHER_ROOM } from './Refresher';

/** The room that the pill takes below the status bar. */
export const TOP_PILL_ROOM = SIZE.touch + 2 * SPACE.sm;

const MARGIN = SPACE.md + REFRESHER_ROOM;

/** The width that the pill needs for five dots, and for three dots beside a name. */
const FITS = { fiveDots: 230, nameAndDots: 245 };

interface TopPillProps {
  places: Place[];
  selected: Place;
  /** Stands in for a header that has scrolled away. */
  named: boolean;
}

export function TopPill({ places, selected, named }: TopPillProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const room = useWindowDimensions().width - 2 * MARGIN;
  const { fontScale } = useTheme();
  const hasDots = places.length > 1 && (!named || room >= FITS.nameAndDots * fontScale);
  const most = !named && room >= FITS.fiveDots ? 5 : 3;
  return (
    <View style={[styles.dock, { top: top + SPACE.sm }]}>
      <FloatingBar style={[styles.pill, { maxWidth: room }]}>
        <IconButton
          label="Search"
          glyph={MagnifyingGlassIcon}
          onPress={() => router.push('/search')}
        />
        {named ? <PillName place={selected} /> : <LocateButton active={selected.isCurrent} />}
        {hasDots && <PlaceDots places={places} selected={selected} most={most} />}
      </FloatingBar>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', zIndex: 1, alignSelf: 'center' },
  pill: { paddingHorizontal: SPACE.xs },
});
