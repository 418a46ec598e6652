import { onlineManager } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { useEffect } from 'react';
import { create } from 'zustand';

import { type Coordinates, distanceKm } from '@/core/geo';
import { UNNAMED } from '@/core/places';
import { deviceZone, SECOND } from '@/core/time';

import { notify } from '../app/notices';
import { useSession } from '../app/session';
import { townName } from '../map/towns';
import { useIsForeground } from '../network/query-client';
import { changeSettings, useSettings } from '../settings';

import { reserveSelection, setCurrentPlace, usePlaceStore } from '.';

const FIX_TIMEOUT = 15 * SECOND;

/** A smaller move is the fix's own jitter, and not worth reading the towns for. */
const NOTICEABLE_MOVE_KM = 0.3;

export type LocateOutcome = 'found' | 'denied' | 'unavailable';

export const LOCATE_PROBLEMS = {
  denied: 'Location is not allowed for this app. You can still search for a city.',
  unavailable: "Couldn't find your location. Try again, or search for a city.",
};

/** True after the position couldn't be renewed, as when "Allow once" has lapsed. */
export const useIsPositionOld = create<boolean>()(() => false);

/** Only the user's own tap may open one of the system's dialogs. */
interface Attempt {
  mayAsk: boolean;
}

function fix({ mayAsk }: Attempt): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, FIX_TIMEOUT);
    const options = {
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: mayAsk,
      // In a browser the library would otherwise accept a position of any age.
      maximumAge: 0,
    };
    Location.getCurrentPositionAsync(options)
      .then(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }), reject)
      .finally(() => clearTimeout(timer));
  });
}

async function isAllowed({ mayAsk }: Attempt): Promise<boolean> {
  const { granted, status } = await (mayAsk
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  // "Allow once" lapses to undetermined, which is no refusal.
  useSession.setState({ locationDenied: status === Location.PermissionStatus.DENIED });
  return granted;
}

/** A browser can't read the towns while it is offline, so a name can come later than its spot. */
async function nameIfUnnamed(): Promise<void> {
  const { current } = usePlaceStore.getState();
  if (current?.name !== UNNAMED) return;
  const name = await townName(current, deviceZone());
  if (name && usePlaceStore.getState().current === current) setCurrentPlace({ ...current, name });
}

async function renewPosition(attempt: Attempt): Promise<LocateOutcome> {
  if (!(await isAllowed(attempt))) return 'denied';
  const position = await fix(attempt);
  const { current } = usePlaceStore.getState();
  if (!current || distanceKm(current, position) > NOTICEABLE_MOVE_KM) {
    const name = (await townName(position, deviceZone())) ?? UNNAMED;
    setCurrentPlace({ ...position, name, admin1: null, country: '', timezone: deviceZone() });
  }
  return 'found';
}

let latest: Promise<LocateOutcome> | undefined;

function locate(attempt: Attempt): Promise<LocateOutcome> {
  const own: Promise<LocateOutcome> = renewPosition(attempt)
    .catch((): LocateOutcome => 'unavailable')
    .then((outcome) => {
      // An older attempt's failure says nothing of the position that a newer one found.
      if (outcome === 'found' || own === latest) useIsPositionOld.setState(outcome !== 'found');
      return outcome;
    });
  latest = own;
  return own;
}

/** Waits for the latest attempt to find the user, if one is under way. */
export async function positionSettled(): Promise<void> {
  await latest;
}

/** Asks for permission if need be, then switches the current location on and selects it. */
export async function chooseCurrentLocation(): Promise<LocateOutcome> {
  const select = reserveSelection();
  const outcome = await locate({ mayAsk: true });
  const { current } = usePlaceStore.getState();
  if (outcome === 'found' && current) {
    changeSettings({ useCurrentLocation: true });
    select(current.id);
  }
  return outcome;
}

/** Finds the user again, without a prompt. The weather and the alerts follow the place. */
export async function followPosition(): Promise<void> {
  const wasDenied = useSession.getState().locationDenied;
  await Promise.all([locate({ mayAsk: false }), nameIfUnnamed()]);
  if (!wasDenied && useSession.getState().locationDenied) notify(LOCATE_PROBLEMS.denied);
}

function followIfWanted(): void {
  if (useSettings.getState().useCurrentLocation) void followPosition();
  else if (useSession.getState().locationDenied) isAllowed({ mayAsk: false }).catch(() => {});
}

/** Follows the position and the permission at launch, on each return and on reconnecting. */
export function useLocationTracking(): void {
  const foreground = useIsForeground();
  useEffect(() => {
    if (!foreground) return;
    followIfWanted();
    return onlineManager.subscribe((online) => online && followIfWanted());
  }, [foreground]);
}
