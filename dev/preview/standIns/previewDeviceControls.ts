import { showToast } from '@gabarit/mobile/src/components/ui/Toast';
import type { DeviceControls } from '@gabarit/mobile/src/platform/deviceControls';
import { simulator } from '../simulator';

export function createPreviewDeviceControls(): DeviceControls {
  return {
    setDrivingMode: async (isEnabled) => void simulator.setState({ isDrivingMode: isEnabled }),
    vibrateAlert: () => {},
    openSettings: async () => showToast('In the preview, permissions are set beside the phone.', 'neutral'),
  };
}
