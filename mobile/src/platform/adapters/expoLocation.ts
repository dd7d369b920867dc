import type { LocationFix } from '@gabarit/core/schemas/locationFix';
import * as Location from 'expo-location';
import type { LocationProvider, PermissionStatus } from '../location';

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

async function requestPermission(): Promise<PermissionStatus> {
  const { status } = await Location.requestForegroundPermissionsAsync();
  // Android offers to switch location on. After a refusal, the next request for a position fails and is reported.
  if (status === 'granted' && !(await Location.hasServicesEnabledAsync())) {
    await Location.enableNetworkProviderAsync().catch(() => undefined);
  }
  return status;
}

/**
 * Android's dialog puts the app in the background. Watching restarts at each return to the foreground, so a refused
 * dialog would reopen without end.
 */
const WITHOUT_SETTINGS_DIALOG = { mayShowUserSettingsDialog: false };

export const expoLocation: LocationProvider = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission,
  getCurrentFix: async () =>
    toLocationFix(
      await Location.getCurrentPositionAsync({ ...WITHOUT_SETTINGS_DIALOG, accuracy: Location.Accuracy.High }),
    ),
  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(
      {
        ...WITHOUT_SETTINGS_DIALOG,
        accuracy: Location.Accuracy.BestForNavigation,
        timeInterval: 1_000,
        distanceInterval: 0,
      },
      (location) => listener(toLocationFix(location)),
    );
    return () => subscription.remove();
  },
};
