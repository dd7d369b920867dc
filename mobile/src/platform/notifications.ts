export interface LocalNotification {
  /** A notification replaces the shown or scheduled one with the same ID. */
  id: string;
  /** `status` is silent and stays until cancelled. `alert` sounds. */
  kind: 'status' | 'alert';
  title: string;
  body: string;
  /** The system delivers a delayed notification even if the app is no longer running. */
  delayS?: number;
}

export interface Notifications {
  /** `channelNames` label each kind in Android's settings. */
  requestPermission(channelNames: Record<LocalNotification['kind'], string>): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}
