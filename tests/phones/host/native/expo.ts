/** Expo's native modules. */

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Device } from '../device';
import type { Engine } from '../engine';

import { Emitter } from './emitter';
import { lenient } from './lenient';
import { secureStore } from './secure-store';
import { changeAppState, type System } from './system';

/** Only Expo Go and development builds have these. */
const ABSENT = /^(ExpoGo|ExpoUpdates|EXDev|ExpoDev|ExpoObserve|NativeModulesProxy)/;

const TASK_EVENT = 'TaskManager.executeTask';

export const GRANTED = async () => ({ granted: true, status: 'granted', canAskAgain: true });

function location(engine: Engine, system: System, { platform }: Device) {
  return {
    getForegroundPermissionsAsync: GRANTED,
    requestForegroundPermissionsAsync: GRANTED,
    async getCurrentPositionAsync({ mayShowUserSettingsDialog = true }) {
      system.positionRequests++;
      if (system.position) return { coords: system.position };
      if (platform === 'android' && mayShowUserSettingsDialog) {
        // The dialog is an activity of its own, so it sends the app to the background.
        system.locationOffers++;
        changeAppState(engine, system, 'background');
        await sleep(50);
        changeAppState(engine, system, 'active');
      }
      throw new Error('Location services are off');
    },
  };
}

function expoModule(name: string, members: object = {}) {
  const emitter = new Emitter();
  const events = ['addListener', 'removeListener', 'removeAllListeners', 'emit'].map((method) => [
    method,
    emitter[method].bind(emitter),
  ]);
  return lenient(
    { __expo_module_name__: name, ...Object.fromEntries(events), ...members },
    (method) => (method.endsWith('Async') ? Promise.resolve() : undefined),
  );
}

/** As the system starts a background task. */
export function runTask(engine: Engine, taskName: string): void {
  const event = engine.adopt({ executionInfo: { taskName, eventId: randomUUID() } });
  engine.enter(() => engine.global.expo.modules.ExpoTaskManager.emit(TASK_EVENT, event));
}

export function installExpoModules(
  { engine, device, system }: { engine: Engine; device: Device; system: System },
  others: Record<string, object>,
): void {
  const modules: Record<string, object> = {
    ExponentConstants: {
      manifest: JSON.stringify(JSON.parse(readFileSync('mobile/app.json', 'utf8')).expo),
      executionEnvironment: 'bare',
    },
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: { EncryptionKey: Emitter, SealedData: Emitter },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoGlassEffect: { isLiquidGlassAvailable: true, isGlassEffectAPIAvailable: true },
    ExpoLinking: { getLinkingURL: () => null },
    ExpoLocalization: {
      getLocales: () => [
        {
          languageTag: 'en-NL',
          languageCode: 'en',
          regionCode: 'NL',
          measurementSystem: 'metric',
          temperatureUnit: 'celsius',
        },
      ],
      getCalendars: () => [{ timeZone: 'Europe/Amsterdam', uses24hourClock: true }],
    },
    ExpoLocation: location(engine, system, device),
    ExpoSecureStore: secureStore(system, device),
    ExpoTaskManager: { EVENT_NAME: TASK_EVENT },
    ...others,
  };

  engine.global.expo = {
    EventEmitter: Emitter,
    NativeModule: Emitter,
    SharedObject: Emitter,
    SharedRef: Emitter,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: { colors: true }, directEventTypes: {} }),
    modules: new Proxy(
      {},
      {
        get: (made, name: string) =>
          ABSENT.test(name) ? undefined : (made[name] ??= expoModule(name, modules[name])),
      },
    ),
  };
}
