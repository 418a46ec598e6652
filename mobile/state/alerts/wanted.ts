import type { AlertSubject } from '@/core/alerts/api';
import { isQuiet } from '@/core/alerts/rules';
import { fixedZone, MINUTE } from '@/core/time';

import { useAlertChoices } from './choices';
import { placeOf } from './watched';

/** The backend asks the same, but may not have heard of the user's latest change. */
export async function isWanted(subject: AlertSubject): Promise<boolean> {
  const place = await placeOf(subject);
  const { enabled, categories, quietStart, quietEnd } = useAlertChoices.getState();
  // Hermes rejects some zones by name.
  const zone = fixedZone(-new Date().getTimezoneOffset() * MINUTE);
  return (
    enabled &&
    (!subject.category || categories[subject.category]) &&
    !isQuiet({ quietStart, quietEnd, zone }, Date.now()) &&
    place?.alertsEnabled === true
  );
}
