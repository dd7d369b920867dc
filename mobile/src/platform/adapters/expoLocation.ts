import type { LocationFix } from '@gabarit/core/schemas/locationFix';
import * as Location from 'expo-location';
import type { LocationProvider } from '../location';

/** iOS reports an unknown speed, course or accuracy as a negative value. */
function toNonNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

export function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timestampMs: timestamp,
    accuracyM: toNonNegative(coords.accuracy),
    speedMps: toNonNegative(coords.speed),
    headingDeg: toNonNegative(coords.heading),
  };
}

export const expoLocation: LocationProvider = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  getCurrentFix: async () =>
    toLocationFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1_000, distanceInterval: 0 },
      (location) => listener(toLocationFix(location)),
    );
    return () => subscription.remove();
  },
};
