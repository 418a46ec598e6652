import type { AlertSubject } from '@/core/alerts/api';

import { notify } from '../app/notices';

import type { Notifier } from './notifier';

const isSupported = 'Notification' in window;

let openPlace: ((subject: AlertSubject) => void) | undefined;

export const notifier: Notifier = {
  caveat: 'In a browser, alerts come only while this page is open.',
  ask: async () => isSupported && (await Notification.requestPermission()) === 'granted',
  isAllowed: async () => isSupported && Notification.permission === 'granted',
  deviceToken: async () => null,

  async show({ id, title, body, ...subject }) {
    try {
      new Notification(title, { body, tag: id }).onclick = () => {
        window.focus();
        openPlace?.(subject);
      };
    } catch {
      // Browsers on phones grant the permission, yet let no page show a notification.
      notify(`${title}: ${body}`);
    }
  },

  onTap(open) {
    openPlace = open;
    return () => (openPlace = undefined);
  },
};
