import type { PermissionStatus } from './location';

/** Position updates that continue with the screen locked. They arrive at the task that the entry point registers. */
export interface TripLocation {
  getBackgroundPermission(): Promise<PermissionStatus>;
  /** Needs the foreground permission first. */
  requestBackgroundPermission(): Promise<PermissionStatus>;
  /** Must be called in the foreground. `notice` is the fixed text of Android's foreground service. */
  startUpdates(notice: { title: string; body: string }): Promise<void>;
  stopUpdates(): Promise<void>;
}
