import type { PermissionStatus } from '@gabarit/mobile/src/platform/location';
import type { TripLocation } from '@gabarit/mobile/src/platform/tripLocation';
import { simulator } from '../simulator';

async function getBackgroundPermission(): Promise<PermissionStatus> {
  return simulator.getState().hasBackgroundLocationPermission ? 'granted' : 'denied';
}

/** The simulator produces fixes at all times, so there is nothing to start or stop. */
export function createPreviewTripLocation(): TripLocation {
  return {
    getBackgroundPermission,
    requestBackgroundPermission: getBackgroundPermission,
    startUpdates: async () => {},
    stopUpdates: async () => {},
  };
}
