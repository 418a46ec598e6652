import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { usePlaces, useSelectedPlace } from '@/state/places';

import { layout } from '../kit/layout';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

import { PlacePager } from './PlacePager';
import { HeaderWatcher } from './SkyScroll';
import { TopPill } from './TopPill';

export function HomeScreen(): ReactNode {
  const places = usePlaces();
  const selected = useSelectedPlace();
  const focused = useIsFocused();
  const [headerGone, setHeaderGone] = useState(false);

  if (!selected) return <NoPlacesScreen title="Weather" />;

  return (
    <View role="main" style={layout.fill}>
      {focused && <StatusBar style="light" />}
      <TopPill places={places} selected={selected} named={headerGone} />
      <HeaderWatcher value={setHeaderGone}>
        <PlacePager places={places} selected={selected} />
      </HeaderWatcher>
    </View>
  );
}
