import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Linking, Vibration } from 'react-native';
import type { DeviceControls } from '../deviceControls';

const KEEP_AWAKE_TAG = 'guidance';

/** Android reads pauses and pulses in turn. iOS reads each value as the pause before a pulse of fixed length. */
const ALERT_PATTERN_MS = [0, 500, 400, 500];

export function createExpoDeviceControls(): DeviceControls {
  return {
    async setDrivingMode(isEnabled) {
      await Promise.all([
        isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
        lockAsync(isEnabled ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP),
      ]);
    },
    vibrateAlert: () => Vibration.vibrate(ALERT_PATTERN_MS),
    openSettings: () => Linking.openSettings(),
  };
}
