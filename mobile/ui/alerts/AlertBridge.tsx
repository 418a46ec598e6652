import { useEffect } from 'react';

import type { AlertSubject } from '@/core/alerts/api';
import { notifier } from '@/state/alerts/notifier';
import { useAlertSync } from '@/state/alerts/use-alert-sync';
import { placeOf } from '@/state/alerts/watched';
import { notify } from '@/state/app/notices';

import { openHome } from '../kit/navigation';

async function openPlace(subject: AlertSubject): Promise<void> {
  const place = await placeOf(subject);
  if (!place) notify(`${subject.placeName ?? 'That place'} is no longer among your places.`);
  openHome(place?.id);
}

/** Runs alerts for as long as the app does, and opens Home on the place of a tapped one. */
export function AlertBridge(): null {
  useAlertSync();
  useEffect(() => notifier.onTap(openPlace), []);
  return null;
}
