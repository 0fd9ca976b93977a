import * as Location from 'expo-location';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import type { LocationResult, LocationService } from './types/radar';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_LAST_POSITION_AGE_MS = 10 * MINUTE_MS;
const MAX_PRECISE_ACCURACY_METERS = 500;

/** `getCurrentPositionAsync` has no timeout of its own and can stay pending on Android. */
async function readPosition(): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const currentPosition = await Promise.race([
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }).catch(() => null),
    new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    }),
  ]);
  clearTimeout(timer);
  return (
    currentPosition ?? Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_POSITION_AGE_MS })
  );
}

async function readLocation(canPrompt: boolean): Promise<LocationResult> {
  // With location services off, iOS reports the permission as denied, so this check comes first.
  if (!(await Location.hasServicesEnabledAsync())) return { failure: 'servicesOff' };
  const permission = await (canPrompt
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!permission.granted) return { failure: permission.canAskAgain ? 'denied' : 'blocked' };

  const coords = (await readPosition())?.coords;
  if (!coords) return { failure: 'unavailable' };
  return {
    position: { lat: coords.latitude, lon: coords.longitude },
    isApproximate:
      permission.ios?.accuracy === 'reduced' ||
      permission.android?.accuracy === 'coarse' ||
      (coords.accuracy ?? 0) > MAX_PRECISE_ACCURACY_METERS,
  };
}

export const locationService: LocationService = {
  getLocation: ({ canPrompt }) => readLocation(canPrompt).catch(() => ({ failure: 'unavailable' })),
};
