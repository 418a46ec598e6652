import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePlaces, useSelectedPlace } from '@/state/places';

import { layout } from '../kit/layout';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

import { PlacePager } from './PlacePager';
import { TopPill } from './TopPill';

export function HomeScreen(): ReactNode {
  const places = usePlaces();
  const selected = useSelectedPlace();
  const focused = useIsFocused();

  if (!selected) return <NoPlacesScreen title="Weather" />;

  return (
    <View role="main" style={layout.fill}>
      {focused && <StatusBar style="light" />}
      <TopPill places={places} selected={selected} />
      <PlacePager places={places} selected={selected} />
    </View>
  );
}
