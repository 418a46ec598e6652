import { z } from 'zod';

import { notify } from '../app/notices';
import { unitsOf, useSettings } from '../settings';
import { createPersistedStore } from '../storage/persisted-store';

import { prefsOf, useAlertChoices } from './choices';
import { notifier } from './notifier';
import { enqueue } from './outbox';
import { watchPlaces } from './watched';

export const REFUSAL = 'Alerts are off because notifications are not allowed.';

/** Whether the system's refusal is why alerts are off. */
export const usePermission = createPersistedStore(
  'alerts-permission',
  z.object({ refused: z.boolean().catch(false) }),
);

/** The backend then deletes this install's places. */
function switchOff(): void {
  const choices = useAlertChoices.getState();
  if (!choices.enabled) return;
  const prefs = prefsOf({ ...choices, enabled: false }, unitsOf(useSettings.getState()));
  void enqueue({ prefs, places: null, registration: { token: null } });
  useAlertChoices.setState({ enabled: false });
  watchPlaces([]);
}

export async function switchAlerts(on: boolean): Promise<void> {
  if (!on) return switchOff();
  const granted = await notifier.ask();
  usePermission.setState({ refused: !granted });
  if (granted) useAlertChoices.setState({ enabled: true });
}

/** Alerts that can't be shown must not look as though they were on. It never prompts. */
export async function followPermission(): Promise<void> {
  await Promise.all([useAlertChoices.restored, usePermission.restored]);
  if (!useAlertChoices.getState().enabled && !usePermission.getState().refused) return;
  const refused = !(await notifier.isAllowed());
  usePermission.setState({ refused });
  if (!refused || !useAlertChoices.getState().enabled) return;
  switchOff();
  notify(REFUSAL);
}
