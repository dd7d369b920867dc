import type { LocationProvider, PermissionStatus } from '@gabarit/mobile/src/platform/location';
import { simulator } from '../simulator';

async function getPermission(): Promise<PermissionStatus> {
  return simulator.getState().hasLocationPermission ? 'granted' : 'denied';
}

function assertPermission(): void {
  if (!simulator.getState().hasLocationPermission) throw new Error('Location permission is denied');
}

export function createPreviewLocation(): LocationProvider {
  return {
    getPermission,
    requestPermission: getPermission,
    async getCurrentFix() {
      assertPermission();
      return simulator.getState().fix;
    },
    async watchFixes(listener) {
      assertPermission();
      listener(simulator.getState().fix);
      return simulator.subscribe(({ fix, isForeground }, previousState) => {
        if (isForeground && fix !== previousState.fix) listener(fix);
      });
    },
  };
}
