/** Boots a release bundle on a stand-in phone, for the length of one test. */

import { readFileSync, rmSync } from 'node:fs';

import { expect, onTestFinished, vi } from 'vitest';

import { write } from '../../../scripts/files';
import { bundleFile } from '../../../scripts/phone-bundles';
import { scratchFolder } from '../../support/process';

import { auditScreen } from './audit';
import { type Device, LARGE } from './device';
import { createEngine } from './engine';
import { installExpoModules, runTask } from './native/expo';
import { fileModules } from './native/files';
import { createMap } from './native/map';
import { createNetwork, fetchModule } from './native/network';
import { createNotifications } from './native/notifications';
import { installReactNativeModules } from './native/react-native';
import { changeAppState, createSystem, emitDeviceEvent, type System } from './native/system';
import { drawScreen } from './picture';
import { createRenderer, ROOT_TAG } from './renderer';
import { createScreen } from './screen';

const PICTURES = 'test-results/phones';

/** Some views take their size from an earlier layout, a few renders later. */
const SETTLING = { timeout: 5000, interval: 25 };

export interface Launch extends Pick<Device, 'platform'>, Partial<Omit<Device, 'platform'>> {
  backendUrl: string;
  system?: Partial<System>;
}

export type Phone = ReturnType<typeof launchPhone>;

export function launchPhone({ backendUrl, system: given = {}, ...chosen }: Launch) {
  const device: Device = { ...LARGE, fontScale: 1, scheme: 'light', ...chosen };
  const system = createSystem(given);
  const engine = createEngine(device.platform);
  const renderer = createRenderer(engine, device);
  const screen = createScreen(renderer);
  const send = createNetwork(engine, system, backendUrl);
  const map = createMap(engine, renderer, send);
  const notifications = createNotifications(engine, system, device);
  const cache = scratchFolder();

  onTestFinished(() => {
    engine.stop();
    rmSync(cache, { recursive: true });
    expect(engine.faults).toEqual([]);
  });

  installReactNativeModules({ engine, device, system, renderer }, map.modules);
  installExpoModules(
    { engine, device, system },
    { ...fileModules(cache, system), ...notifications.modules, ExpoFetchModule: fetchModule(send) },
  );
  const bundle = bundleFile(device.platform);
  engine.run(readFileSync(bundle, 'utf8'), bundle);
  engine.global.RN$AppRegistry.runApplication(
    'main',
    engine.adopt({ rootTag: ROOT_TAG, initialProps: {}, fabric: true }),
  );

  return {
    ...screen,
    system,
    map,
    warnings: engine.warnings,
    notifications,
    frameOf: renderer.frameOf,
    setAppState: (state: System['appState']) => changeAppState(engine, system, state),
    runTask: (name: string) => runTask(engine, name),
    openLink: (path: string) => emitDeviceEvent(engine, 'url', { url: `weatheralerts://${path}` }),

    /** The window keeps its size on both systems, as Android's is edge to edge. */
    showKeyboard(height: number) {
      const endCoordinates = {
        screenX: 0,
        screenY: device.height - height,
        width: device.width,
        height,
      };
      const name = device.platform === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
      emitDeviceEvent(engine, name, { endCoordinates, duration: 0, easing: 'keyboard' });
    },

    /** Audits the screen as it stands, and leaves a picture of it. */
    async inspect(name: string) {
      const { platform, width, fontScale, scheme } = device;
      const audit = () => auditScreen(screen, renderer, device);
      await vi.waitUntil(() => audit().length === 0, SETTLING).catch(() => {});
      expect.soft(audit(), name).toEqual([]);
      write(
        `${PICTURES}/${platform}-${width}-${fontScale}x-${scheme}/${name}.png`,
        drawScreen(screen, renderer, device, map.shown().picture),
      );
    },
  };
}
