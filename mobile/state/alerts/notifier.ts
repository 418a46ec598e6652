import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { type AlertNotice, ANDROID_CHANNEL, type DeviceToken } from '@/core/alerts/api';

/** The device's notifications. */
export interface Notifier {
  /** What to expect when no push channel reaches this device. */
  caveat: string;
  ask: () => Promise<boolean>;
  isAllowed: () => Promise<boolean>;
  /** Null where the device has none. Rejects when that can't be told just now. */
  deviceToken: () => Promise<DeviceToken | null>;
  show: (notice: AlertNotice) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the way to stop listening. */
  onTap: (open: (placeId: string) => void) => () => void;
}

// Without a handler, an alert that comes while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  caveat:
    Platform.OS === 'ios'
      ? 'The app fetches alerts in the background, so they can come late, and they stop after you force-quit it.'
      : 'The app fetches alerts in the background, so they can come late.',

  async ask() {
    // Android asks only once there is a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
        name: 'Weather alerts',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async deviceToken() {
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { channel: type === 'ios' ? 'apns' : 'fcm', value: data };
  },

  async show({ id, placeId, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { placeId } },
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL } : null,
    });
  },

  onTap(open) {
    const handle = (response: Notifications.NotificationResponse | null): void => {
      const placeId = response?.notification.request.content.data?.placeId;
      if (typeof placeId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(placeId);
    };
    handle(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(handle);
    return () => taps.remove();
  },
};
