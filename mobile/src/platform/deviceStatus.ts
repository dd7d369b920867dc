export interface DeviceStatus {
  isOnline: boolean;
  /** False while the app is in the background or the screen is locked. */
  isForeground: boolean;
}

/** Readable with zustand's `useStore`. */
export interface DeviceStatusStore {
  getState(): DeviceStatus;
  getInitialState(): DeviceStatus;
  subscribe(listener: (status: DeviceStatus, previousStatus: DeviceStatus) => void): () => void;
}
