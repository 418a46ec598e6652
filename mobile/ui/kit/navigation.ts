import { router } from 'expo-router';

import { selectPlace } from '@/state/places';

/** A reload or a link leaves nothing to go back to, so Home stands in. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Leaves a page that stands over the tabs, or in their place, so that Back doesn't reopen it. */
export function closeToHome(): void {
  router.dismissTo('/');
}

/** Closes whatever stands over the tabs, and shows Home on a place. */
export function openHome(placeId?: string): void {
  if (placeId) selectPlace(placeId);
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
