import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  type AlertNotice,
  type AlertSubject,
  ANDROID_CHANNEL,
  type DeviceToken,
  subjectSchema,
} from '@/core/alerts/api';

import { isWanted } from './wanted';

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
  onTap: (open: (subject: AlertSubject) => void) => () => void;
}

function subjectOf({ request }: Notifications.Notification): AlertSubject | undefined {
  return subjectSchema.safeParse(request.content.data).data;
}

// Without a handler, an alert that comes while the app is open is dropped.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const subject = subjectOf(notification);
    const show = !subject || (await isWanted(subject));
    return {
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    };
  },
});

async function allows(
  permission: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<boolean> {
  // Android asks only once there is a channel. One that exists comes back as the user has set it.
  const channel =
    Platform.OS === 'android'
      ? await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
          name: 'Weather alerts',
          importance: Notifications.AndroidImportance.HIGH,
        })
      : null;
  const { granted, status } = await permission();
  // On Android, `granted` doesn't look at the switch for all of the app's notifications.
  return (
    granted && status !== 'denied' && channel?.importance !== Notifications.AndroidImportance.NONE
  );
}

export const notifier: Notifier = {
  caveat:
    Platform.OS === 'ios'
      ? 'The app fetches alerts in the background, so they can come late, and they stop once you or iOS close it.'
      : 'The app fetches alerts in the background, so they can come late.',

  ask: () => allows(Notifications.requestPermissionsAsync),
  isAllowed: () => allows(Notifications.getPermissionsAsync),

  async deviceToken() {
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { channel: type === 'ios' ? 'apns' : 'fcm', value: data };
  },

  async show({ id, title, body, ...subject }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: subject },
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL } : null,
    });
  },

  onTap(open) {
    const handle = (response: Notifications.NotificationResponse | null): void => {
      const subject = response && subjectOf(response.notification);
      if (!subject) return;
      Notifications.clearLastNotificationResponse();
      open(subject);
    };
    handle(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(handle);
    return () => taps.remove();
  },
};
