import { GUIDANCE_TASK_NAME } from '@gabarit/mobile/src/platform/adapters/expoTripLocation';
import type { Services } from '@gabarit/mobile/src/services/createServices';
import { deliverTripFixes } from '@gabarit/mobile/src/services/guidance/deliverTripFixes';
import { defineTask } from 'expo-task-manager';
import { DEFAULT_DRIVE_OPTIONS, startSimulatedDrive } from '../device/simulatedDrive';

/** Drives each trip from a desk. The real updates still run, which keeps a locked iPhone awake, but are ignored. */
export function registerSimulatedGuidanceTask(services: Services): void {
  defineTask(GUIDANCE_TASK_NAME, async () => {});
  startSimulatedDrive(
    services,
    () => DEFAULT_DRIVE_OPTIONS,
    (fix) => void deliverTripFixes(services, [fix]),
  );
}
