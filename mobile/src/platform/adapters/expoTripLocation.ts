import * as Location from 'expo-location';
import { LIGHT_THEME } from '../../constants/theme';
import type { TripLocation } from '../tripLocation';

export const GUIDANCE_TASK_NAME = 'guidance';

export function createExpoTripLocation(): TripLocation {
  return {
    getBackgroundPermission: async () => (await Location.getBackgroundPermissionsAsync()).status,
    requestBackgroundPermission: async () => (await Location.requestBackgroundPermissionsAsync()).status,
    startUpdates: ({ title, body }) =>
      Location.startLocationUpdatesAsync(GUIDANCE_TASK_NAME, {
        accuracy: Location.Accuracy.BestForNavigation,
        timeInterval: 1_000,
        // A stopped convoy needs fixes too: they time the repetition of a red alert.
        distanceInterval: 0,
        activityType: Location.ActivityType.AutomotiveNavigation,
        // iOS otherwise stops the updates during a long halt and never resumes them in the background.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: LIGHT_THEME.tones.brand.solid,
          // Android shuts speech down with the Activity. A service that outlived it would guide in silence.
          killServiceOnDestroy: true,
        },
      }),
    async stopUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(GUIDANCE_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(GUIDANCE_TASK_NAME);
      }
    },
  };
}
