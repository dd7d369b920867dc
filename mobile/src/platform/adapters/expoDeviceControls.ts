import type { DeviceControls } from '../deviceControls';

export function createExpoDeviceControls(): DeviceControls {
  return {};
}
