import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { MapPinPlusIcon } from 'phosphor-react-native/src/icons/MapPinPlus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePlaces, useSelectedPlace } from '@/state/places';

import { Button } from '../kit/Button';
import { layout } from '../kit/layout';
import { Notice } from '../kit/Notice';
import { Page } from '../kit/Page';

import { PlacePager } from './PlacePager';
import { TopPill } from './TopPill';

export function HomeScreen(): ReactNode {
  const places = usePlaces();
  const selected = useSelectedPlace();
  const focused = useIsFocused();

  if (!selected) {
    return (
      <Page title="Weather" tab>
        <Notice glyph={MapPinPlusIcon} title="No places yet" message="Add one to see its weather.">
          <Button label="Search a city" onPress={() => router.push('/search')} />
        </Notice>
      </Page>
    );
  }

  return (
    <View role="main" style={layout.fill}>
      {focused && <StatusBar style="light" />}
      <TopPill places={places} selected={selected} />
      <PlacePager places={places} selected={selected} />
    </View>
  );
}
