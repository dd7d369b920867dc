import type { LocationFix } from '@gabarit/core/schemas/locationFix';
import type { Platform } from '../../platform/platform';
import type { DeviceContext } from '../accountContext';
import { createSerialExecutor } from '../storage/serialExecutor';

export type LocationAccess = 'background' | 'foregroundOnly' | 'none';

export interface LocationFeed {
  /** Starts or restarts the best source of fixes that the permissions allow. Call it in the foreground. */
  startFeed(): Promise<LocationAccess>;
  stopFeed(): Promise<void>;
}

export async function getLocationAccess({ location, tripLocation }: Platform): Promise<LocationAccess> {
  if ((await location.getPermission()) !== 'granted') return 'none';
  return (await tripLocation.getBackgroundPermission()) === 'granted' ? 'background' : 'foregroundOnly';
}

/** Asks for each permission that a trip uses, in the order that Android requires. */
export async function requestTripPermissions({ platform, i18n }: DeviceContext): Promise<LocationAccess> {
  if ((await platform.location.requestPermission()) !== 'granted') return 'none';
  await platform.tripLocation.requestBackgroundPermission();
  await platform.notifications.requestPermission({
    status: i18n.t('guidance.notifications.active'),
    alert: i18n.t('guidance.notifications.interrupted'),
  });
  return getLocationAccess(platform);
}

/** Background fixes arrive through the guidance task. Without that permission, `onForegroundFix` receives them. */
export function createLocationFeed(
  { platform, i18n }: DeviceContext,
  onForegroundFix: (fix: LocationFix) => void,
): LocationFeed {
  const runSerially = createSerialExecutor();
  let stopWatching: (() => void) | undefined;

  function stopForegroundFixes(): void {
    stopWatching?.();
    stopWatching = undefined;
  }

  async function stopFeed(): Promise<void> {
    stopForegroundFixes();
    await platform.tripLocation.stopUpdates();
  }

  async function startFeed(): Promise<LocationAccess> {
    const access = await getLocationAccess(platform);
    if (access === 'background') {
      stopForegroundFixes();
      await platform.tripLocation.startUpdates({
        title: i18n.t('guidance.notifications.active'),
        body: i18n.t('guidance.notifications.activeDetail'),
      });
    } else {
      await stopFeed();
      if (access === 'foregroundOnly') stopWatching = await platform.location.watchFixes(onForegroundFix);
    }
    return access;
  }

  return {
    // The updates refuse to start while location is switched off for the whole phone.
    startFeed: () => runSerially(startFeed).catch(() => 'none'),
    stopFeed: () => runSerially(stopFeed),
  };
}
