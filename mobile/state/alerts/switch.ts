import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { unitsOf, useSettings } from '../settings';

import { prefsOf, useAlertChoices } from './choices';
import { notifier } from './notifier';
import { enqueue } from './outbox';

/** Whether the system's refusal is why alerts are off. */
export const useNotificationsRefused = create<boolean>()(() => false);

/** The backend then deletes this install's places. */
function switchOff(): void {
  const choices = useAlertChoices.getState();
  if (!choices.enabled) return;
  useAlertChoices.setState({ enabled: false, sentLocation: null });
  const prefs = prefsOf({ ...choices, enabled: false }, unitsOf(useSettings.getState()));
  void enqueue({ prefs, places: null, registration: { token: null } });
}

export async function switchAlerts(on: boolean): Promise<void> {
  if (!on) return switchOff();
  const granted = await notifier.ask();
  useNotificationsRefused.setState(!granted, true);
  if (!granted) return;
  useAlertChoices.setState(({ installId }) => ({
    enabled: true,
    installId: installId ?? randomUUID(),
  }));
}

/** Alerts that can't be shown must not look as though they were on. */
export async function switchOffIfRevoked(): Promise<void> {
  if (await notifier.isAllowed()) return;
  useNotificationsRefused.setState(true, true);
  switchOff();
}
