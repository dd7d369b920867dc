import { toPosition } from '@gabarit/core/geometry/position';
import type { Position } from '@gabarit/core/schemas/geometry';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../../components/ui/Toast';
import type { PermissionStatus } from '../../platform/location';
import { useServices } from '../useServices';

interface UserPosition {
  /** Null without permission, and until the first fix. */
  position: Position | null;
  /** Null until it has been read. */
  permission: PermissionStatus | null;
  /** Asks for permission if needed. On a refusal or a failure, explains it in a toast and resolves to null. */
  requestPosition(): Promise<Position | null>;
}

/** Follows the phone's position while the screen is visible. `shouldPrompt` asks a user who has never been asked. */
export function useUserPosition({ shouldPrompt = false } = {}): UserPosition {
  const { t } = useTranslation();
  const { location, deviceStatus, deviceControls } = useServices().platform;
  const isForeground = useStore(deviceStatus, (status) => status.isForeground);
  const isVisible = useIsFocused() && isForeground;
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const [position, setPosition] = useState<Position | null>(null);

  // The permission can change in the phone's settings, so it is read on each return to the screen.
  useEffect(() => {
    if (!isVisible) return;
    void location
      .getPermission()
      .then((status) => (status === 'undetermined' && shouldPrompt ? location.requestPermission() : status))
      .then(setPermission);
  }, [location, isVisible, shouldPrompt]);

  useEffect(() => {
    if (!isVisible || permission !== 'granted') return;
    // Watching fails while the phone's location service is off. `requestPosition` reports that to the user.
    const subscription = location.watchFixes((fix) => setPosition(toPosition(fix))).catch(() => null);
    return () => {
      setPosition(null);
      void subscription.then((stopWatching) => stopWatching?.());
    };
  }, [location, isVisible, permission]);

  async function requestPosition(): Promise<Position | null> {
    if (position) return position;
    const status = await location.requestPermission();
    setPermission(status);
    if (status !== 'granted') {
      const action = { label: t('map.openSettings'), onPress: () => void deviceControls.openSettings() };
      showToast(t('map.locationDenied'), 'neutral', action);
      return null;
    }
    try {
      return toPosition(await location.getCurrentFix());
    } catch {
      showToast(t('map.locationUnavailable'), 'error');
      return null;
    }
  }

  return { position, permission, requestPosition };
}
