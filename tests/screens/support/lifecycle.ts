import 'expo-router/testing-library';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { useSession } from '@/state/app/session';
import { queryClient } from '@/state/network/query-client';
import { usePlaceStore } from '@/state/places';
import { useRemovals } from '@/state/places/removals';
import { useSettings } from '@/state/settings';

import { airReply, forecastReply } from '../../support/weather';

import './abort-signal';
import { network } from './network';

/** Every test starts here. `jest.setSystemTime` moves it. */
const NOW = Date.parse('2026-06-10T09:00:00Z');

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  network.reset();
  network.answer('/config', () => ({ demo: false, openMeteoUrl: null }));
  network.answer('/v1/forecast', () => forecastReply());
  network.answer('/v1/air-quality', () => airReply());
  globalThis.fetch = network.fetch;
  onlineManager.setOnline(true);
  usePlaceStore.setState(usePlaceStore.getInitialState());
  useSession.setState(useSession.getInitialState());
  useSettings.setState(useSettings.getInitialState());
  useRemovals.setState(useRemovals.getInitialState());
  await AsyncStorage.clear();
});

afterEach(() => queryClient.clear());
