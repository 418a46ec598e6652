import { QueryClientProvider } from '@tanstack/react-query';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useStartup } from '@/state/app/startup';
import { queryClient } from '@/state/network/query-client';

import { AlertBridge } from '../alerts/AlertBridge';
import { layout } from '../kit/layout';
import { ThemeProvider } from '../kit/theme';

import { useFontsSettled } from './fonts';
import { RootStack } from './RootStack';
import { ToastHost } from './ToastHost';

void preventAutoHideAsync();

export function AppRoot(): ReactNode {
  const restored = useStartup();
  const fontsSettled = useFontsSettled();
  const ready = restored && fontsSettled;

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={layout.fill}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <RootStack />
          <AlertBridge />
          <ToastHost />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
