import { useEffect } from 'react';

import { notifier } from '@/state/alerts/notifier';
import { useAlertSync } from '@/state/alerts/use-alert-sync';

import { openHome } from '../kit/navigation';

/** Runs alerts for as long as the app does, and opens Home on the place of a tapped one. */
export function AlertBridge(): null {
  useAlertSync();
  useEffect(() => notifier.onTap(openHome), []);
  return null;
}
