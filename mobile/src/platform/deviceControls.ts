export type DeviceControls = object;
