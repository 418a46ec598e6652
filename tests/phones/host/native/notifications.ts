/** expo-notifications' modules, with the system's notification centre behind them. */

import type { Device } from '../device';
import type { Engine } from '../engine';

import { GRANTED } from './expo';
import type { System } from './system';

interface Content {
  title: string;
  body: string;
  data: object;
}

export function createNotifications(engine: Engine, system: System, { platform }: Device) {
  /** Those that the app's handler has yet to decide on, by identifier. */
  const undecided = new Map<string, Content>();

  const emit = (module: string, event: string, payload: object) =>
    engine.enter(() => engine.global.expo.modules[module].emit(event, engine.adopt(payload)));

  function notificationOf(identifier: string, { data, ...words }: Content, trigger: object | null) {
    const payload = platform === 'android' ? { dataString: JSON.stringify(data) } : { data };
    return {
      date: Date.now(),
      request: { identifier, trigger, content: { ...words, ...payload } },
    };
  }

  /** While the app is open, a notification is shown only if its handler says so. */
  function arrive(id: string, content: Content, trigger: object | null) {
    const notification = notificationOf(id, content, trigger);
    emit('ExpoNotificationsEmitter', 'onDidReceiveNotification', notification);
    undecided.set(id, content);
    emit('ExpoNotificationsHandlerModule', 'onHandleNotification', { id, notification });
  }

  return {
    modules: {
      ExpoNotificationPermissionsModule: {
        getPermissionsAsync: GRANTED,
        requestPermissionsAsync: GRANTED,
      },
      ExpoNotificationChannelManager: {
        setNotificationChannelAsync: async (id: string, channel: object) => ({ id, ...channel }),
      },
      ExpoPushTokenManager: {
        getDevicePushTokenAsync: () => Promise.reject(new Error('No push service is set up')),
      },
      ExpoNotificationScheduler: {
        async scheduleNotificationAsync(id: string, content: Content, trigger: object | null) {
          engine.later(() => arrive(id, content, trigger));
          return id;
        },
      },
      ExpoNotificationsHandlerModule: {
        async handleNotificationAsync(id: string, { shouldShowBanner = false }) {
          const { title, body } = undecided.get(id);
          if (shouldShowBanner) system.notifications.push({ title, body });
        },
      },
    },

    push: (id: string, content: Content) => arrive(id, content, { type: 'push' }),

    tap(data: object) {
      emit('ExpoNotificationsEmitter', 'onDidReceiveNotificationResponse', {
        actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
        notification: notificationOf('tapped', { title: '', body: '', data }, null),
      });
    },
  };
}
