import { toast } from '@backpackapp-io/react-native-toast';

const SHOWN_FOR_MS = 4000;

/** A toast. Repeating a message renews it instead of stacking another. */
export function notify(message: string): void {
  toast(message, { id: message, duration: SHOWN_FOR_MS, accessabilityMessage: message });
}
