import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '@/core/places';
import { SIZE, SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';
import { FloatingBar } from '../kit/FloatingBar';

import { LocateButton } from './LocateButton';
import { PlaceDots } from './PlaceDots';

/** The room that the pill takes below the status bar. */
export const TOP_PILL_ROOM = SIZE.touch + 2 * SPACE.sm;

interface TopPillProps {
  places: Place[];
  selected: Place;
}

export function TopPill({ places, selected }: TopPillProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.dock, { top: top + SPACE.sm }]}>
      <FloatingBar style={styles.pill}>
        <IconButton
          label="Search"
          glyph={MagnifyingGlassIcon}
          onPress={() => router.push('/search')}
        />
        <LocateButton active={selected.isCurrent} />
        {places.length > 1 && <PlaceDots places={places} selected={selected} />}
      </FloatingBar>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', zIndex: 1, alignSelf: 'center' },
  pill: { paddingHorizontal: SPACE.xs },
});
