export interface DeviceControls {
  /** While enabled, the screen stays on and rotates freely. Otherwise the app is in portrait. */
  setDrivingMode(isEnabled: boolean): Promise<void>;
  vibrateAlert(): void;
  /** Opens the app's page in the phone's settings. */
  openSettings(): Promise<void>;
}
