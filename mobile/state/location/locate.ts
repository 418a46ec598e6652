import * as Location from 'expo-location';
import { useEffect } from 'react';

import towns from '@/assets/generated/towns.txt';
import { type Coordinates, distanceKm } from '@/core/geo';
import { deviceZone, SECOND } from '@/core/time';
import { nameOfPosition } from '@/core/towns';

import { readAsset } from '../assets';
import { selectPlace, setCurrentPlace, usePlaceStore } from '../places';
import { useIsForeground } from '../queries';
import { useSession } from '../session';
import { changeSettings, useSettings } from '../settings';

const FIX_TIMEOUT = 15 * SECOND;

/** A smaller move is the fix's own jitter, and not worth reading the towns for. */
const NOTICEABLE_MOVE_KM = 0.3;

export type LocateOutcome = 'found' | 'denied' | 'unavailable';

export const LOCATE_PROBLEMS = {
  denied: 'Location is not allowed for this app. You can still search for a city.',
  unavailable: "Couldn't find your location. Try again, or search for a city.",
};

function fix(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, FIX_TIMEOUT);
    // In a browser the library would otherwise accept a position of any age.
    const options = { accuracy: Location.Accuracy.Balanced, maximumAge: 0 };
    Location.getCurrentPositionAsync(options)
      .then(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }), reject)
      .finally(() => clearTimeout(timer));
  });
}

async function locate(
  permission: () => Promise<Location.LocationPermissionResponse>,
): Promise<LocateOutcome> {
  try {
    const { granted, status } = await permission();
    // "Allow once" lapses to undetermined, which is no refusal.
    useSession.setState({ locationDenied: status === Location.PermissionStatus.DENIED });
    if (!granted) return 'denied';

    const position = await fix();
    const { current } = usePlaceStore.getState();
    if (!current || distanceKm(current, position) > NOTICEABLE_MOVE_KM) {
      const name = nameOfPosition(position, await readAsset(towns).catch(() => ''));
      setCurrentPlace({ ...position, name, admin1: null, country: '', timezone: deviceZone() });
    }
    return 'found';
  } catch {
    return 'unavailable';
  }
}

/** Asks for permission if need be, then switches the current location on and selects it. */
export async function chooseCurrentLocation(): Promise<LocateOutcome> {
  const outcome = await locate(Location.requestForegroundPermissionsAsync);
  const { current } = usePlaceStore.getState();
  if (outcome === 'found' && current) {
    changeSettings({ useCurrentLocation: true });
    selectPlace(current.id);
  }
  return outcome;
}

/** Follows the position and the permission at launch and on each return. It never prompts. */
export function useLocationTracking(): void {
  const foreground = useIsForeground();
  useEffect(() => {
    if (!foreground) return;
    if (useSettings.getState().useCurrentLocation) {
      void locate(Location.getForegroundPermissionsAsync);
    } else if (useSession.getState().locationDenied) {
      Location.getForegroundPermissionsAsync().then(
        ({ granted }) => useSession.setState({ locationDenied: !granted }),
        () => {},
      );
    }
  }, [foreground]);
}
