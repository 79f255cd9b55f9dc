import * as Location from 'expo-location';

import type { LocationPermission, TimedLocationReading, LocationService } from './location-service';

const LAST_POSITION_MAX_AGE_MS = 120_000;
const POSITION_TIMEOUT_MS = 5000;

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (!response.granted) {
    return response.canAskAgain ? 'prompt' : 'denied';
  }
  return response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

function convertReading({ coords, timestamp, mocked }: Location.LocationObject): TimedLocationReading {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy ?? 0,
    timestampMs: timestamp,
    isMocked: mocked === true,
  };
}

/** expo-location has no timeout option, and rejects while location services are off. */
function requestFix(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const nativeLocationService: LocationService = {
  async getPermission() {
    return convertPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    return convertPermission(await Location.requestForegroundPermissionsAsync());
  },

  async getCurrentPosition() {
    const fix =
      (await Location.getLastKnownPositionAsync({ maxAge: LAST_POSITION_MAX_AGE_MS })) ?? (await requestFix());
    return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  },

  watchPosition(onReading, onError) {
    // Android's default distance filter of 25 m would suppress the readings of a seated user.
    const options = { accuracy: Location.Accuracy.Highest, distanceInterval: 0 };
    return Location.watchPositionAsync(options, (fix) => onReading(convertReading(fix)), onError);
  },
};
