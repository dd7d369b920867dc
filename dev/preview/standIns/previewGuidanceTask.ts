import type { Services } from '@gabarit/mobile/src/services/createServices';
import { deliverTripFixes } from '@gabarit/mobile/src/services/guidance/deliverTripFixes';
import { simulator } from '../simulator';

/** Delivers the simulator's fixes as the system does: with the screen locked too, given both permissions. */
export function registerPreviewGuidanceTask(services: Services): void {
  simulator.subscribe(({ fix, hasLocationPermission, hasBackgroundLocationPermission }, previousState) => {
    const isPermitted = hasLocationPermission && hasBackgroundLocationPermission;
    if (isPermitted && fix !== previousState.fix) void deliverTripFixes(services, [fix]);
  });
}
