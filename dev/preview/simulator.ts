import { toLatLng } from '@gabarit/core/geometry/position';
import type { LocationFix } from '@gabarit/core/schemas/locationFix';
import type { DeviceStatus } from '@gabarit/mobile/src/platform/deviceStatus';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DEMO_DEVICE_POSITION } from '../demo/demoLocations';

export interface SimulatorState extends DeviceStatus {
  hasLocationPermission: boolean;
  hasBackgroundLocationPermission: boolean;
  hasCameraPermission: boolean;
  /** Set by the app while it navigates. */
  isDrivingMode: boolean;
  fix: LocationFix;
}

const INITIAL_STATE: SimulatorState = {
  isOnline: true,
  isForeground: true,
  hasLocationPermission: true,
  hasBackgroundLocationPermission: true,
  hasCameraPermission: true,
  isDrivingMode: false,
  fix: { ...toLatLng(DEMO_DEVICE_POSITION), timestampMs: Date.now(), accuracyM: 5, speedMps: 0, headingDeg: null },
};

/** The simulated phone. Its state survives a page reload, as a phone's survives an app restart. */
export const simulator = createStore<SimulatorState>()(
  persist(() => INITIAL_STATE, { name: 'simulator', storage: createJSONStorage(() => sessionStorage) }),
);
