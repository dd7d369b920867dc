import type { LocationFix } from '@gabarit/core/schemas/locationFix';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The device's position while the app is in the foreground. */
export interface LocationProvider {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getCurrentFix(): Promise<LocationFix>;
  /** Resolves to a function that stops the updates. */
  watchFixes(listener: (fix: LocationFix) => void): Promise<() => void>;
}
