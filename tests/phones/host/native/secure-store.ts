/** expo-secure-store, after its `SecureStoreModule.swift` and `SecureStoreModule.kt`. */

import type { Device } from '../device';

import type { System } from './system';

/** Only iOS has these. An item is by default readable only while the phone is unlocked. */
const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK: 0,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  WHEN_UNLOCKED: 5,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
};

export function secureStore(system: System, { platform }: Device) {
  const isIos = platform === 'ios';
  return {
    ...Object.fromEntries(
      Object.entries(ACCESSIBLE).map(([name, code]) => [name, isIos ? code : undefined]),
    ),

    async getValueWithKeyAsync(key: string) {
      const secret = system.secrets.get(key);
      if (system.locked && secret?.needsUnlock) throw new Error('User interaction is not allowed');
      return secret?.value ?? null;
    },

    async setValueWithKeyAsync(value: string, key: string, options) {
      const { keychainAccessible = ACCESSIBLE.WHEN_UNLOCKED } = options;
      const [name] = Object.entries(ACCESSIBLE).find(([, code]) => code === keychainAccessible);
      system.secrets.set(key, {
        value,
        needsUnlock: isIos && name.startsWith('WHEN_UNLOCKED'),
        isBackedUp: isIos && !name.endsWith('THIS_DEVICE_ONLY'),
      });
    },
  };
}
