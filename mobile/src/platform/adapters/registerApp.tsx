import { registerRootComponent, reloadAppAsync } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';
import { App } from '../../App';
import type { Services } from '../../services/createServices';
import { logFailure } from '../../services/logFailure';
import { deleteCachedImages } from './expoPhotos';

/**
 * Android can destroy the Activity and keep the JavaScript running, as when the app is swiped away during a trip.
 * expo-speech then shuts its engine down and never starts it again, so the next Activity reloads the app.
 */
let hasUnmounted = false;

function RootComponent({ services }: { services: Services }): ReactElement | null {
  const [needsReload] = useState(hasUnmounted);

  useEffect(() => {
    if (needsReload) void reloadAppAsync('The Activity was recreated');
    return () => {
      hasUnmounted = true;
    };
  }, [needsReload]);

  return needsReload ? null : <App services={services} />;
}

export function registerApp(services: Services): void {
  services.session.subscribe(({ user }, previousState) => {
    if (previousState.user && !user) void logFailure('Deleting the cached images', deleteCachedImages());
  });
  registerRootComponent(() => <RootComponent services={services} />);
}
