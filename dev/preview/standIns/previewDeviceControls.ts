import type { DeviceControls } from '@gabarit/mobile/src/platform/deviceControls';

export function createPreviewDeviceControls(): DeviceControls {
  return {};
}
