import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MINUTE } from '@/core/time';

const listeners = new Set<() => void>();
let stop: (() => void) | undefined;

function thisMinute(): number {
  return Math.floor(Date.now() / MINUTE) * MINUTE;
}

function start(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, thisMinute() + MINUTE - Date.now());
    listeners.forEach((listener) => listener());
  };
  tick();
  // Timers stand still in the background.
  const appState = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) stop = start();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stop?.();
  };
}

/** The start of the present minute. Everything that ages reads this one clock. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, thisMinute);
}
