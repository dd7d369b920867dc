import { showToast } from '@gabarit/mobile/src/components/ui/Toast';
import type { DeviceControls } from '@gabarit/mobile/src/platform/deviceControls';

export function createPreviewDeviceControls(): DeviceControls {
  return {
    setDrivingMode: async () => {},
    vibrateAlert: () => {},
    openSettings: async () => showToast('In the preview, permissions are set beside the phone.', 'neutral'),
  };
}
