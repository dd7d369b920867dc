import * as Location from 'expo-location';
import { isTaskRegisteredAsync } from 'expo-task-manager';
import { LIGHT_THEME } from '../../constants/theme';
import type { TripLocation } from '../tripLocation';

export const GUIDANCE_TASK_NAME = 'guidance';

export function createExpoTripLocation(): TripLocation {
  return {
    getBackgroundPermission: async () => (await Location.getBackgroundPermissionsAsync()).status,
    requestBackgroundPermission: async () => (await Location.requestBackgroundPermissionsAsync()).status,
    async startUpdates({ title, body }) {
      // Android would accept the call and deliver nothing, even after location is switched on.
      if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are disabled');
      await Location.startLocationUpdatesAsync(GUIDANCE_TASK_NAME, {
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
      });
    },
    async stopUpdates() {
      // `hasStartedLocationUpdatesAsync` rejects on Android without the background permission.
      if (await isTaskRegisteredAsync(GUIDANCE_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(GUIDANCE_TASK_NAME);
      }
    },
  };
}
