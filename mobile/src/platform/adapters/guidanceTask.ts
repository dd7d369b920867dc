import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Services } from '../../services/createServices';
import { deliverTripFixes } from '../../services/guidance/deliverTripFixes';
import { toLocationFix } from './expoLocation';
import { GUIDANCE_TASK_NAME } from './expoTripLocation';

/** Must be called at module scope: when the system launches the app for a fix, it mounts no view. */
export function registerGuidanceTask(services: Services): void {
  defineTask<{ locations: LocationObject[] }>(GUIDANCE_TASK_NAME, async ({ data, error }) => {
    // iOS reports each moment without a position as an error. A lasting one raises the interruption notification.
    if (!error) await deliverTripFixes(services, data.locations.map(toLocationFix));
  });
}
