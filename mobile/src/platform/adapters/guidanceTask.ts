import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Services } from '../../services/createServices';
import { deliverTripFixes } from '../../services/guidance/deliverTripFixes';
import { toLocationFix } from './expoLocation';
import { GUIDANCE_TASK_NAME } from './expoTripLocation';

/**
 * In the background, Android runs timers only on the frames that fall within a task, and a fix can take less than a
 * frame. Waiting for one lets every overdue timer fire, such as the queue's backoff. A delay of 0 would skip the frame.
 */
function waitForTimerFrame(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 1));
}

/** Must be called at module scope: when the system launches the app for a fix, it mounts no view. */
export function registerGuidanceTask(services: Services): void {
  defineTask<{ locations: LocationObject[] }>(GUIDANCE_TASK_NAME, async ({ data, error }) => {
    // iOS reports each moment without a position as an error. A lasting one raises the interruption notification.
    if (!error) await deliverTripFixes(services, data.locations.map(toLocationFix));
    await waitForTimerFrame();
  });
}
