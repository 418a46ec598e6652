import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

// Left alone, NetInfo pings a third party to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);

focusManager.setEventListener((setFocused) => {
  const follow = (state: AppStateStatus): void => setFocused(state !== 'background');
  // The system can start the app in the background, and then reports no change.
  follow(AppState.currentState);
  const appState = AppState.addEventListener('change', follow);
  return () => appState.remove();
});

/** Failed requests are not retried at once: that would only spend the provider's quota. */
export const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
