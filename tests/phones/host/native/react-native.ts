/** The native modules of React Native itself, and of the libraries that aren't Expo's. */

import type { Device } from '../device';
import type { Engine } from '../engine';
import type { Renderer } from '../renderer';

import { lenient } from './lenient';
import type { System } from './system';

/** Libraries look for these to tell Expo Go, a development build or an old runtime. */
const ABSENT =
  /^(ExpoGo|EXDev|Exponent|NativeUnimoduleProxy|UIManager|RNAsync|RNC_Async|PlatformLocal|NativePerformance)/;

const constants = (values: object) => ({ getConstants: () => values });

function asyncStorage({ storage }: System, { adopt, later }: Engine) {
  type Done = (error: null, result?: unknown) => void;
  const answer = (done: Done, result: unknown = null) => later(() => done(null, adopt(result)));
  return {
    getAllKeys: (done: Done) => answer(done, [...storage.keys()]),
    multiGet: (keys: string[], done: Done) =>
      answer(
        done,
        keys.map((key) => [key, storage.get(key) ?? null]),
      ),
    multiSet(entries: [string, string][], done: Done) {
      for (const [key, value] of entries) storage.set(key, value);
      answer(done);
    },
    multiRemove(keys: string[], done: Done) {
      for (const key of keys) storage.delete(key);
      answer(done);
    },
  };
}

/** Worklets are accepted and never run, as there is no second runtime here. */
function animation({ global, adopt }: Engine) {
  const worklets = lenient({}, (method) => {
    if (method === 'createSynchronizable') return adopt({ __synchronizableRef: true });
    return /^(create|make|getUI)/.test(method) ? adopt({ __serializableRef: true }) : undefined;
  });
  const reanimated = lenient({ getSettledUpdates: () => [] });
  return {
    WorkletsModule: { installTurboModule: () => (global.__workletsModuleProxy = worklets) },
    ReanimatedModule: { installTurboModule: () => (global.__reanimatedModuleProxy = reanimated) },
    RNGestureHandlerModule: { install: () => true },
  };
}

export function installReactNativeModules(
  {
    engine,
    device,
    system,
    renderer,
  }: { engine: Engine; device: Device; system: System; renderer: Renderer },
  others: Record<string, object>,
): void {
  const { platform, width, height, fontScale, insets } = device;
  const window = { width, height, scale: 3, fontScale };
  const modules: Record<string, object> = {
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      Version: 36,
      osVersion: '27.0',
      interfaceIdiom: 'phone',
    }),
    SourceCode: constants({
      scriptURL:
        platform === 'ios' ? 'file:///App.app/main.jsbundle' : 'assets://index.android.bundle',
    }),
    DeviceInfo: constants({ Dimensions: { window, screen: window } }),
    StatusBarManager: constants({ HEIGHT: insets.top }),
    I18nManager: constants({ isRTL: false }),
    AppState: { getConstants: () => ({ initialAppState: system.appState }) },
    Appearance: { getColorScheme: () => device.scheme },
    ExceptionsManager: { reportException: ({ message }: Error) => engine.faults.push(message) },
    IntentAndroid: { getInitialURL: async () => null },
    LinkingManager: { getInitialURL: async () => null },
    NativeDOMCxx: renderer.dom,
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (work: (deadline: object) => void) =>
        engine.later(work, 0, { didTimeout: false, timeRemaining: () => 50 }),
      cancelIdleCallback: clearTimeout,
    },
    NativeMicrotasksCxx: {
      queueMicrotask: (task: () => void) => queueMicrotask(() => engine.enter(task)),
    },
    RNCAsyncStorage: asyncStorage(system, engine),
    RNCNetInfo: {
      getCurrentState: async () => ({
        type: system.isOnMobileData ? 'cellular' : 'wifi',
        isConnected: true,
        details: { isConnectionExpensive: system.isOnMobileData },
      }),
    },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: { insets, frame: { x: 0, y: 0, width, height } },
    }),
    ...animation(engine),
    ...others,
  };

  engine.global.nativeModuleProxy = new Proxy(
    {},
    {
      get: (made, name: string) =>
        (made[name] ??= ABSENT.test(name) ? null : lenient({ ...constants({}), ...modules[name] })),
    },
  );
}
