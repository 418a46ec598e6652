/** What the phone around the app holds and does. A test sets and reads it. */

import type { Engine } from '../engine';

export interface System {
  appState: 'active' | 'background';
  storage: Map<string, string>;
  secrets: Map<string, { value: string; needsUnlock: boolean; isBackedUp: boolean }>;
  locked: boolean;
  /** Null while Location is switched off in the system's settings. */
  position: { latitude: number; longitude: number } | null;
  positionRequests: number;
  /** How often Android has offered to switch Location on. The answer is always "No thanks". */
  locationOffers: number;
  /** The notifications that the user has seen. */
  notifications: { title: string; body: string }[];
  /** Answers a request in the backend's place, or returns nothing to let it through. */
  intercept: (url: URL, init?: RequestInit) => Promise<Response> | Response | undefined;
  requests: URL[];
  isOnMobileData: boolean;
  /** The type of each bundled asset that the app has asked to have copied out. */
  assetRequests: string[];
}

export function createSystem(given: Partial<System>): System {
  return {
    appState: 'active',
    storage: new Map(),
    secrets: new Map(),
    locked: false,
    position: null,
    positionRequests: 0,
    locationOffers: 0,
    notifications: [],
    intercept: () => undefined,
    requests: [],
    isOnMobileData: false,
    assetRequests: [],
    ...given,
  };
}

export function emitDeviceEvent(engine: Engine, name: string, payload: object): void {
  engine.enter(() => engine.global.__rctDeviceEventEmitter.emit(name, engine.adopt(payload)));
}

export function changeAppState(engine: Engine, system: System, state: System['appState']): void {
  system.appState = state;
  emitDeviceEvent(engine, 'appStateDidChange', { app_state: state });
}
