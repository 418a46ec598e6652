import { selectionAsync } from 'expo-haptics';

export function tick(): void {
  // Not every device can vibrate, and nothing depends on it.
  selectionAsync().catch(() => {});
}
