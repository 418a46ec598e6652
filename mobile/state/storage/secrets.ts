/** Values that stay on this phone: in iOS's keychain, or under a key of Android's keystore. */

import * as SecureStore from 'expo-secure-store';

/** Rejects when the phone won't say, as on iOS before its first unlock. */
export function readSecret(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(key);
}

export function writeSecret(key: string, value: string): Promise<void> {
  // A background task reads it while the phone is locked, and no other phone may inherit it.
  return SecureStore.setItemAsync(key, value, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}
