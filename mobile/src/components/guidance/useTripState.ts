import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../hooks/useServices';
import type { ActiveTrip, ActiveTripState } from '../../services/guidance/ActiveTrip';

/** Follows a trip while the app is visible. Behind a locked screen, a render on every fix would only drain the battery. */
export function useTripState({ store }: ActiveTrip): ActiveTripState {
  const { deviceStatus } = useServices().platform;
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromTrip = store.subscribe(() => deviceStatus.getState().isForeground && listener());
      const unsubscribeFromStatus = deviceStatus.subscribe((status) => status.isForeground && listener());
      return () => {
        unsubscribeFromTrip();
        unsubscribeFromStatus();
      };
    },
    [store, deviceStatus],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
